import {reseal} from '../db/sealedData';
import {runProcess} from './runProcess';

await runProcess(async services => {
  console.log(`Values now sealed under DATA_SECRET: ${await reseal(services)}.`);
});
