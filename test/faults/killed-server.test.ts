import { expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { interruptPush, startDevice, test } from './support/fixtures';
import { startLoad } from './support/load';

test('a server killed in the middle of a push loses and doubles nothing', async ({
  deployment,
  server,
  organization,
}) => {
  const load = await startLoad(organization);

  await interruptPush(
    deployment,
    () => load.devices[0].client.scheduler.requestSync(),
    () => server.kill(),
  );
  await deployment.startServer();

  await load.expectEachIssueOnce(deployment.database);
});

test('a push that committed just before the server was killed applies once', async ({
  deployment,
  server,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 5 });
  const device = await startDevice(organization.technician, {
    async fetch(url, options) {
      const response = await fetch(url, options);
      if (!url.endsWith('/sync/push') || !server.isRunning()) return response;
      await server.kill();
      throw new TypeError('The connection closed before the reply');
    },
  });

  await device.queueCommand(buildIssue(bin, 2));
  await server.exitStatus;
  await deployment.startServer();

  await expect.poll(() => device.snapshot.pendingCommands).toEqual([]);
  expect([device.getQuantity(bin), await organization.getQuantity(bin)]).toEqual([3, 3]);
});
