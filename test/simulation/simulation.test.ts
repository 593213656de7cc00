import {expect, onTestFinished, test, vi} from 'vitest';
import {serverForFile} from '../support/serverForFile';
import {simulate} from './simulate';

const server = await serverForFile();

test.each([1, 2, 3, 4, 5, 6])(
  'devices converge and keep every promise with seed %i',
  async seed => {
    await expect(simulate(server, seed)).resolves.toHaveProperty('entries');
  },
);

test('a seed plays the same way twice', async () => {
  // On a slow machine the half-minute sync could otherwise fall inside one of the two runs.
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  onTestFinished(() => vi.useRealTimers());
  expect(await simulate(server, 7)).toEqual(await simulate(server, 7));
});
