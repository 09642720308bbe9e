import { expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { interruptPush, startDevice, test } from './support/fixtures';

// A stopped process keeps its sockets open, as a host that lost power appears to.
test('a server that freezes in the middle of a push gives up its write lock', async ({
  deployment,
  server,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 5 });
  const device = await startDevice(organization.technician);
  await expect.poll(() => deployment.query('select from graphile_worker.jobs')).toEqual([]);

  await interruptPush(
    deployment,
    () => device.queueCommand(buildIssue(bin, 2)),
    () => void server.sendSignal('SIGSTOP'),
  );
  deployment.url = (await deployment.startExtraServer('api')).url;

  await organization.admin.applyCommand(buildIssue(bin, 1));
  expect(await organization.getQuantity(bin)).toBe(4);
});
