import {parseArgs} from 'node:util';
import {startTestServer} from '../support/testServer';
import {simulate} from './simulate';

const {values} = parseArgs({
  options: {seeds: {type: 'string', default: '20'}, from: {type: 'string', default: '1'}},
});
const [seeds, from] = [Number(values.seeds), Number(values.from)];
if (!Number.isInteger(from) || !Number.isInteger(seeds) || seeds < 1) {
  console.error('usage: npm run -s simulate -- --seeds N [--from SEED]');
  process.exit(2);
}

const server = await startTestServer();
const total = {seeds, entries: 0, conflicts: 0, refusals: 0};
let seed = from;
try {
  for (; seed < from + seeds; seed++) {
    const {entries, conflicts, refusals} = await simulate(server, seed);
    total.entries += entries;
    total.conflicts += conflicts;
    total.refusals += refusals;
  }
  console.log(JSON.stringify(total));
} catch (error) {
  console.error(`Seed ${seed} failed. Repeat it with --from ${seed} --seeds 1.\n`, error);
  process.exitCode = 1;
}
await server.close();
