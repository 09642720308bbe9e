import { test as baseTest } from 'vitest';
import { ManualClock } from '../../dev/stand-ins/manual-clock';
import { createTestOrganization } from './test-organization';
import { startTestServer } from './test-server';

/** Gives each test file a server with a manual clock, and each test an organization of its own. */
export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ clock: new ManualClock(new Date('2027-03-01T15:00:00.000Z')) });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  clock: ({ server }, provide) => provide(server.clock),
  organization: async ({ server }, provide) => provide(await createTestOrganization(server)),
});
