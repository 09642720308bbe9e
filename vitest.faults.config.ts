import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/*.test.ts'],
    globalSetup: 'test/faults/support/copy-build.ts',
    // These tests mostly wait for timers and child processes.
    maxWorkers: 4,
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 45_000, interval: 100 } },
  },
});
