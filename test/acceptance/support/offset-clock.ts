import { createTestOrganization } from '../../support/test-organization';
import { startTestServer } from '../../support/test-server';
import { test as baseTest, WEB_DIRECTORY } from './fixtures';

/** Runs at the normal speed from the time that was last set. */
class OffsetClock {
  offsetMs = 0;
  now = () => new Date(Date.now() + this.offsetMs);

  setTime(time) {
    this.offsetMs = time.toMillis() - Date.now();
  }
}

/** Its `server.clock` is an `OffsetClock`. */
export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({
        clock: new OffsetClock(),
        config: { webDirectory: WEB_DIRECTORY },
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  async organization({ server }, provide) {
    // An earlier test of this worker may have left the clock in the future.
    server.clock.offsetMs = 0;
    await provide(await createTestOrganization(server));
  },
});
