import { parseArgs } from 'node:util';
import { COMMAND_KINDS } from '@fti/domain/commands/registry';
import Joi from 'joi';
import { runSimulation, startSimulationServer } from './run-simulation';
import { runShelfSimulation } from './shelf/run-shelf-simulation';

const DEFAULT_RUN_COUNT = 10;
const MODELS = { commands: runSimulation, shelf: runShelfSimulation };
const USAGE =
  'Usage: npm run simulate -- [--model commands | shelf] [--runs N] [--minutes N] [--seed N] [--steps N] [--trace]';

const optionsSchema = Joi.object({
  model: Joi.valid(...Object.keys(MODELS)),
  runs: Joi.number().integer().positive(),
  minutes: Joi.number().positive(),
  seed: Joi.number().integer().default(1),
  steps: Joi.number().integer().positive(),
  trace: Joi.boolean(),
});

function readOptions() {
  const text = { type: 'string' };
  try {
    const { values } = parseArgs({
      options: {
        model: text,
        runs: text,
        minutes: text,
        seed: text,
        steps: text,
        trace: { type: 'boolean' },
      },
    });
    const { value, error } = optionsSchema.validate({ ...values });
    if (error) throw error;
    return value;
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(2);
  }
}

function printSummary({ runCount, eventCounts, appliedKinds }, elapsedMs) {
  console.table(Object.fromEntries([...eventCounts].toSorted()));
  console.log(
    `${runCount} runs passed in ${Math.round(elapsedMs / 1000)} s.`,
    `They applied ${appliedKinds.size} of ${COMMAND_KINDS.length} command kinds.`,
  );
}

/** Runs consecutive seeds until `runs` or `minutes` is reached, or `abortSignal` is aborted. */
async function runSeeds(server, options, abortSignal) {
  const { minutes = Infinity, runs = options.minutes ? Infinity : DEFAULT_RUN_COUNT } = options;
  const totals = { runCount: 0, eventCounts: new Map(), appliedKinds: new Set() };
  const startMs = Date.now();
  while (totals.runCount < runs && Date.now() - startMs < minutes * 60_000 && !abortSignal.aborted) {
    const seed = options.seed + totals.runCount;
    for (const model of options.model ? [options.model] : Object.keys(MODELS)) {
      const { trace, appliedKinds = [] } = await MODELS[model](server, seed, {
        stepCount: options.steps,
        onTraceLine: options.trace ? console.log : undefined,
      });
      for (const kind of appliedKinds) totals.appliedKinds.add(kind);
      for (const [eventName, count] of trace.eventCounts) {
        totals.eventCounts.set(eventName, (totals.eventCounts.get(eventName) ?? 0) + count);
      }
    }
    console.log(`Seed ${seed} passed.`);
    totals.runCount++;
  }
  printSummary(totals, Date.now() - startMs);
}

const options = readOptions();
// Finishing the current run lets `server.stop` drop the database.
const abortController = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => abortController.abort());
const server = await startSimulationServer();
try {
  await runSeeds(server, options, abortController.signal);
} catch (error) {
  console.error(options.trace ? error : error.message);
  process.exitCode = 1;
} finally {
  await server.stop();
}
