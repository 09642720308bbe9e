import { expect } from 'vitest';
import { inviteMember } from '../support/accounts';
import { test as baseTest } from './support/fixtures';
import { startSilentProxy } from './support/silent-proxy';

const test = baseTest.extend({
  async proxy({ deployment }, provide) {
    const proxy = await startSilentProxy(deployment.cluster.port);
    await provide(proxy);
    proxy.stop();
  },
  async server({ deployment, proxy }, provide) {
    const DATABASE_URL = deployment.cluster.databaseUrl.replace(
      `:${deployment.cluster.port}/`,
      `:${proxy.port}/`,
    );
    await provide(await deployment.startServer({ DATABASE_URL }));
  },
});

const getHealthStatus = async (server) => (await fetch(`${server.url}/health`)).status;
/** More requests than the pool has connections. */
const occupyPool = (server) => Promise.all(Array.from({ length: 20 }, () => getHealthStatus(server)));

test('requests and jobs recover from a failover that leaves the old sockets silent', async ({
  deployment,
  proxy,
  server,
  organization,
}) => {
  await occupyPool(server);
  proxy.failOver();

  expect(await occupyPool(server)).toContain(503);

  expect(await getHealthStatus(server)).toBe(200);
  await inviteMember(organization.admin);
  await expect
    .poll(() => deployment.query('select from invitations where sent_at is not null'))
    .toHaveLength(1);
});

test('SIGTERM stops a process whose sockets are silent', async ({ proxy, server }) => {
  await occupyPool(server);
  proxy.failOver();

  expect(await server.sendSignal('SIGTERM')).toBe(0);
});
