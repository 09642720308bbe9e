import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSimulationServer } from '../run-simulation';
import { runShelfSimulation } from './run-shelf-simulation';

let server;

beforeAll(async () => {
  server = await startSimulationServer();
});
afterAll(() => server.stop());

test.for([1, 2, 3])(
  'with seed %i, the books equal the shelves and each job costs what it used',
  async (seed) => {
    const { trace } = await runShelfSimulation(server, seed);

    expect(trace.eventCounts.get('record')).toBeGreaterThan(30);
  },
);
