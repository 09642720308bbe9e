import { onTestFinished, test as baseTest, vi } from 'vitest';
import { buildPrintedReceipt, drawReceipt } from '../../../dev/draw-receipt';
import { createSyncedDevice } from '../../support/test-device';
import { createTestOrganization } from '../../support/test-organization';
import { createDeployment } from './deployment';

const LOCK_WAIT_TIMEOUT_MS = 30_000;

export const RECEIPT_PHOTO = await drawReceipt(
  buildPrintedReceipt('Harbor Plumbing Supply', [{ description: 'BALL VALVE 3/4', qty: 3, unit_cost: 12.5 }]),
);

/** Gives each test a `deployment`. `server` is a process on it that runs both the API and the worker. */
export const test = baseTest.extend({
  async deployment({}, provide) {
    const deployment = await createDeployment();
    await provide(deployment);
    await deployment.destroy();
  },
  server: async ({ deployment }, provide) => provide(await deployment.startServer()),
  organization: async ({ deployment, server: _server }, provide) =>
    provide(await createTestOrganization(deployment)),
});

/** Returns a synced device that keeps syncing by itself until the test ends. */
export async function startDevice(member, platformOverrides) {
  const device = await createSyncedDevice(member, platformOverrides);
  device.client.scheduler.start();
  onTestFinished(() => device.client?.close());
  return device;
}

/** Calls `startWrite`, then `injectFault` while the write's transaction waits for a lock on `table`. */
export function interruptWrite(deployment, table, startWrite, injectFault) {
  const blockedWriteSql = `select from pg_locks where relation = '${table}'::regclass and not granted`;
  return deployment.database.runAsOwner(async (connection) => {
    await connection.query(`lock table ${table} in share mode`);
    await startWrite();
    await vi.waitUntil(
      async () => (await connection.query(blockedWriteSql)).length > 0,
      LOCK_WAIT_TIMEOUT_MS,
    );
    await injectFault();
  });
}

/** Calls `startPush`, then `injectFault` when the server has sent the push's write and COMMIT but has no reply. */
export function interruptPush(deployment, startPush, injectFault) {
  return interruptWrite(deployment, 'movements', startPush, injectFault);
}
