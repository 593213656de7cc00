import {Refusal} from '@choba/core/refusal';
import {parseCrontab, run, type Runner, type RunnerOptions, type TaskList} from 'graphile-worker';
import {FEATURES} from './features';
import type {Services} from './services';
import {jobLogger} from './support/log';

const CONCURRENT_JOBS = 4;

function taskList(services: Services): TaskList {
  const tasks = FEATURES.flatMap(feature => Object.entries(feature.tasks ?? {}));
  return Object.fromEntries(
    tasks.map(([name, task]) => [
      name,
      (payload: unknown) =>
        task(services, payload as never).catch((err: unknown) => {
          // The account was deleted while the job waited or ran.
          if (err instanceof Refusal && err.code === 'signedOut') {
            return;
          }
          services.log.error({err, task: name}, 'job failed');
          // The queue stores and logs what is thrown, and a message can quote the user's data.
          throw new Error('See the log');
        }),
    ]),
  );
}

export function queueOptions(services: Services): RunnerOptions {
  return {
    pgPool: services.db.pool,
    noHandleSignals: true,
    // Only in batches does the queue keep trying to record an outcome, and wait for it on stopping.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    logger: jobLogger(services.log),
    taskList: taskList(services),
  };
}

export function startWorker(services: Services): Promise<Runner> {
  return run({
    ...queueOptions(services),
    concurrency: CONCURRENT_JOBS,
    parsedCronItems: parseCrontab(FEATURES.flatMap(feature => feature.schedule ?? []).join('\n')),
  });
}
