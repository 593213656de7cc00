import {startWorker} from '../worker';
import {runProcess} from './runProcess';

await runProcess('worker', async services => {
  const runner = await startWorker(services);
  return () => runner.stop();
});
