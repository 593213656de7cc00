import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {twoAtATime} from './inTurn';

function watchedWork() {
  const seen = {running: 0, most: 0};
  async function work(ms: number) {
    seen.most = Math.max(seen.most, ++seen.running);
    await sleep(Math.abs(ms));
    seen.running--;
    if (ms < 0) {
      throw new Error('crashed');
    }
    return `${ms} ms`;
  }
  return {seen, work};
}

test('two items are under way, and results keep their order whichever ends first', async () => {
  const {seen, work} = watchedWork();
  expect(await twoAtATime([20, 1, 2, 3], work)).toEqual(['20 ms', '1 ms', '2 ms', '3 ms']);
  expect(seen.most).toBe(2);
});

test('a failure is reported only when nothing is running', async () => {
  const {seen, work} = watchedWork();
  await expect(twoAtATime([-1, 20, 1], work)).rejects.toThrow('crashed');
  expect(seen.running).toBe(0);
});
