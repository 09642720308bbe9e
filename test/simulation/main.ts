import { parseArgs } from 'node:util';
import { ManualClock } from '../../dev/stand-ins/manual-clock';
import { startTestServer } from '../support/test-server';
import { runSimulation } from './run-simulation';

const { values } = parseArgs({
  options: { runs: { type: 'string', default: '10' }, seed: { type: 'string', default: '1' } },
});
const firstSeed = Number(values.seed);
const server = await startTestServer({ clock: new ManualClock(new Date('2027-03-01T15:00:00.000Z')) });
let seed = firstSeed;
try {
  for (; seed < firstSeed + Number(values.runs); seed++) await runSimulation(server, seed);
  console.log(`${values.runs} runs passed.`);
} catch (error) {
  console.error(error, `\nReplay with: npm run simulate -- --runs 1 --seed ${seed}`);
  process.exitCode = 1;
} finally {
  await server.stop();
}
