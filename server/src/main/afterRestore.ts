import {z} from 'zod';
import {resumeAfterRestore} from '../sync/resumeAfterRestore';
import {runProcess} from './runProcess';
import {CannotStart} from './settings';

await runProcess(async services => {
  const {data: deletedIds} = z.array(z.uuid()).safeParse(process.argv.slice(2));
  if (!deletedIds) {
    throw new CannotStart('each argument must be the id of a deleted account');
  }
  const {resumed, erased} = await resumeAfterRestore(services, deletedIds);
  console.log(`Accounts ready for their devices: ${resumed}. Erased again: ${erased}.`);
});
