import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { runSimulation } from './run-simulation';

test.for([1, 2, 3])(
  'seed %i applies or flags every confirmed action once, and all devices converge',
  async (seed, { server }) => {
    expect(await runSimulation(server, seed)).toBeGreaterThan(0);
  },
);
