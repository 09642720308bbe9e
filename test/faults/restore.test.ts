import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { compareTimestamps } from '@fti/domain/primitives/time';
import { listOwnOpenRejections } from '@fti/mobile/data/queries/rejections';
import { verifyLedger } from '@fti/server/features/ledger/verify-ledger';
import { expect } from 'vitest';
import { runProgram } from '../support/child-process';
import { buildIssue } from '../support/commands';
import { buildTransfer } from '../support/movement-commands';
import { BLANK_PHOTO, buildAcceptReceipt, waitForReceiptStatus } from '../support/receipts';
import { BUILD_DIRECTORY } from './support/deployment';
import { RECEIPT_PHOTO, startDevice, test } from './support/fixtures';
import { readCodeBlock } from './support/operating-guide';

/** Lets `npm run` work in `directory`, so the backup files are not written into the build. */
async function linkBuild(directory) {
  for (const name of ['package.json', 'admin.js'])
    await symlink(join(BUILD_DIRECTORY, name), join(directory, name));
}

function runShellBlock({ directory, environment }, heading) {
  return runProgram('sh', ['-eu', '-c', readCodeBlock(heading, 'sh')], { cwd: directory, env: environment });
}

async function queueAndSettle(device, command) {
  await device.queueCommand(command);
  await expect.poll(() => device.snapshot.pendingCommands).toEqual([]);
}

async function acceptNewReceipt(organization, device) {
  const { receipt_id } = await device.queuePhoto(RECEIPT_PHOTO, { location_id: organization.vanId });
  await waitForReceiptStatus(organization, receipt_id, 'review');
  const { receipt, lines } = await device.client.api.request(`/api/receipts/${receipt_id}`);
  await queueAndSettle(device, buildAcceptReceipt({ ...receipt, lines }));
}

async function readBooks(organization) {
  const readColumns = async (table, columns) =>
    (await organization.findRows(table)).map((row) => columns.map((name) => row[name]).join()).toSorted();
  const movements = await organization.findRows('movements');
  return {
    bins: await readColumns('bins', ['id', 'quantity']),
    movements: await readColumns('movements', ['id', 'type', 'qty_delta', 'member_id']),
    // A pull during a push can correct the device's copy of a command by milliseconds, so only the order is exact.
    commandOrder: movements
      .toSorted((left, right) => compareTimestamps(left.occurred_at, right.occurred_at))
      .map(({ client_id }) => client_id),
    receipts: await readColumns('receipts', ['id', 'photo_id', 'accepted_by']),
  };
}

test('after a backup is restored into a new cluster, a phone resends its work and photos since the backup', async ({
  deployment,
  organization,
}) => {
  await linkBuild(deployment.directory);
  const bin = await organization.createBin({ quantity: 20 });
  const device = await startDevice(organization.technician);
  await device.queuePhoto(BLANK_PHOTO, { location_id: organization.vanId });
  await queueAndSettle(device, buildIssue(bin, 1));
  await expect.poll(() => organization.findRows('receipts')).toHaveLength(1);
  await runShellBlock(deployment, 'Back up');
  await queueAndSettle(device, buildIssue(bin, 2));
  await queueAndSettle(device, buildTransfer(bin, 4, organization.warehouseId));
  await acceptNewReceipt(organization, device);
  const expectedBooks = await readBooks(organization);

  await deployment.replaceHost();
  const { stdout } = await runShellBlock(deployment, 'Restore');
  const restoredAt = new Date().toISOString();
  await deployment.startServer();

  expect(stdout).toContain(organization.admin.email);
  await expect.poll(() => device.sessionEndReason).toBe('refused');
  expect(await organization.getQuantity(bin)).toBe(19);

  await device.signIn(organization.technician);
  device.client.scheduler.start();

  await expect.poll(() => readBooks(organization)).toEqual(expectedBooks);
  await expect.poll(() => device.snapshot.pendingCommands).toEqual([]);
  expect(device.getQuantity(bin)).toBe(13);
  const movements = await organization.findRows('movements');
  expect(movements.filter(({ occurred_at }) => occurred_at >= restoredAt)).toEqual([]);
  expect(listOwnOpenRejections(device.snapshot)).toEqual([]);
  expect(await verifyLedger(deployment.database)).toEqual([]);
  for (const { image_url } of await organization.findRows('receipts')) {
    const contentType = await device.client.api.request(image_url, {
      parseBody: (_bytes, headers) => headers.get('content-type'),
    });
    expect(contentType).toBe('image/jpeg');
  }
});
