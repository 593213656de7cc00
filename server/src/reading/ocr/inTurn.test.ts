import {setImmediate as nextTurn} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {sharing, together} from './inTurn';

test('each job has an engine to itself, also after a failure', async () => {
  const withEngine = sharing([{jobs: 0}, {jobs: 0}]);
  await expect(withEngine(() => Promise.reject(new Error('crashed')))).rejects.toThrow('crashed');
  const jobsOnItsEngine = await together([1, 2, 3, 4, 5], () =>
    withEngine(async engine => {
      engine.jobs++;
      await nextTurn();
      return engine.jobs--;
    }),
  );
  expect(jobsOnItsEngine).toEqual([1, 1, 1, 1, 1]);
});

test('a failure is reported only when nothing is running', async () => {
  let finished = false;
  const jobs = [
    () => Promise.reject(new Error('crashed')),
    () => nextTurn().then(() => (finished = true)),
  ];
  await expect(together(jobs, job => job())).rejects.toThrow('crashed');
  expect(finished).toBe(true);
});
