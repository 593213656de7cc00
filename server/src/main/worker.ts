import {startWorker} from '../worker';
import {runUntilSignal} from './runProcess';

await runUntilSignal('worker', async services => {
  const runner = await startWorker(services);
  // The queue stops itself after a long outage. Exiting lets the supervisor start a fresh worker.
  function giveUp() {
    services.log.fatal('the job queue gave up');
    process.exit(1);
  }
  runner.events.once('stop', giveUp);
  return {
    stop() {
      runner.events.off('stop', giveUp);
      return runner.stop();
    },
  };
});
