import { afterAll, beforeAll, beforeEach } from '@jest/globals';
import { network } from '../native/network';

/** The real server and worker of this test file. */
export let server;
/** The organization of this test, from `createTestOrganization`. */
export let organization;

beforeAll(async () => {
  const { startTestServer } = await host.importSource('test/support/test-server.ts');
  server = await startTestServer();
});

beforeEach(async () => {
  const { createTestOrganization } = await host.importSource('test/support/test-organization.ts');
  organization = await createTestOrganization(server);
  network.reachableOrigin = server.url;
});

afterAll(() => server.stop());
