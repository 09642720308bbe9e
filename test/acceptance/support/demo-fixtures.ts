import { seedDemo } from '../../../dev/demo/seed-demo';
import { TEST_PASSWORD } from '../../support/test-member';
import { startTestServer } from '../../support/test-server';
import { test as baseTest, WEB_DIRECTORY } from './fixtures';

/** Uses the demo company, so that no screen is empty. */
export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ config: { webDirectory: WEB_DIRECTORY } });
      await seedDemo(server.services, TEST_PASSWORD);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});
