import { expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { interruptPush, interruptWrite, startDevice, test as baseTest } from './support/fixtures';

// A stopped process keeps its sockets open, as a host that lost power appears to.

const test = baseTest.extend({
  async bin({ deployment, organization }, provide) {
    const bin = await organization.createBin({ quantity: 5 });
    // Otherwise the process could freeze while a job holds the write lock.
    await expect.poll(() => deployment.query('select from graphile_worker.jobs')).toEqual([]);
    await provide(bin);
  },
});

async function isWriteLockHeld(deployment) {
  return (await deployment.query('select from version_counters for update skip locked')).length === 0;
}

test('a push commits and frees the write lock although its server freezes', async ({
  deployment,
  server,
  organization,
  bin,
}) => {
  const device = await startDevice(organization.technician);

  await interruptPush(
    deployment,
    () => device.queueCommand(buildIssue(bin, 2)),
    () => void server.sendSignal('SIGSTOP'),
  );

  await expect.poll(() => organization.getQuantity(bin)).toBe(3);
  expect(await isWriteLockHeld(deployment)).toBe(false);
});

test('a server that freezes while it holds the write lock loses it', async ({
  deployment,
  server,
  organization,
  bin,
}) => {
  const { admin, technician } = organization;
  const startDeactivation = () =>
    void admin.request('POST', `/api/members/${technician.id}`, { active: false }).catch(() => undefined);
  await interruptWrite(deployment, 'members', startDeactivation, () => void server.sendSignal('SIGSTOP'));
  expect(await isWriteLockHeld(deployment)).toBe(true);
  deployment.url = (await deployment.startExtraServer('api')).url;

  await admin.applyCommand(buildIssue(bin, 1));

  expect(await organization.getQuantity(bin)).toBe(4);
});
