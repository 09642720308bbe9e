import { availableParallelism } from 'node:os';
import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    exclude: [...configDefaults.exclude, 'test/faults/**', 'test/phone/**'],
    // Tests mock no modules, and importing the server once per file would take most of the run.
    isolate: false,
    // Each worker's server opens up to 20 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism() + 1, 5),
    globalSetup: 'test/support/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
  },
});
