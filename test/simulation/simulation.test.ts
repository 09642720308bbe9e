import { COMMAND_KINDS } from '@fti/domain/commands/registry';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { GENERATORS } from './generators';
import { runSimulation, startSimulationServer } from './run-simulation';

/** A change to the product changes every schedule, so coverage may need more than the first seeds. */
const MAX_COVERAGE_SEED = 12;
const SIMULATION_TIMEOUT_MS = 240_000;
const REPLAY_STEP_COUNT = 150;

const FAULT_NAMES = [
  'lost_request',
  'lost_reply',
  'repeated_request',
  'delayed_request',
  'delayed_reply',
  'late_request',
  'crash_before_flush',
  'crash_after_flush',
  'clock_jump',
  'time_skip',
  'refused_jwt',
  'refused_sign_in_token',
  'van_reassignment',
  'page_boundary',
  'catalog_backlog',
  'second_sync',
  'restore',
];

let server;
const runsBySeed = new Map();

beforeAll(async () => {
  server = await startSimulationServer();
});
afterAll(() => server.stop());

function getRun(seed) {
  if (!runsBySeed.has(seed)) runsBySeed.set(seed, runSimulation(server, seed));
  return runsBySeed.get(seed);
}

/** Returns the `names` that no run covers. */
async function listUncoveredNames(names, isCovered) {
  let uncoveredNames = names;
  for (let seed = 1; seed <= MAX_COVERAGE_SEED && uncoveredNames.length > 0; seed++) {
    const run = await getRun(seed);
    uncoveredNames = uncoveredNames.filter((name) => !isCovered(run, name));
  }
  return uncoveredNames;
}

test('every command kind has a generator', () => {
  expect(Object.keys(GENERATORS).toSorted()).toEqual(COMMAND_KINDS.toSorted());
});

test.for([1, 2, 3])(
  'seed %i passes every check of the model',
  { timeout: SIMULATION_TIMEOUT_MS },
  async (seed) => {
    const { trace } = await getRun(seed);
    expect(trace.eventCounts.get('command_applied')).toBeGreaterThan(50);
  },
);

test('the runs apply every command kind', { timeout: SIMULATION_TIMEOUT_MS }, async () => {
  expect(await listUncoveredNames(COMMAND_KINDS, (run, kind) => run.appliedKinds.has(kind))).toEqual([]);
});

test('the runs inject every fault', { timeout: SIMULATION_TIMEOUT_MS }, async () => {
  expect(await listUncoveredNames(FAULT_NAMES, (run, name) => run.trace.eventCounts.has(name))).toEqual([]);
});

test('a seed replays the same events on a new server', { timeout: SIMULATION_TIMEOUT_MS }, async () => {
  const { trace } = await getRun(2);
  const newServer = await startSimulationServer();
  onTestFinished(() => newServer.stop());
  const { lines } = (await runSimulation(newServer, 2, { stepCount: REPLAY_STEP_COUNT })).trace;
  const lineCount = lines.findIndex((line) => line.endsWith('stop_faults'));
  expect(lines.slice(0, lineCount)).toEqual(trace.lines.slice(0, lineCount));
});
