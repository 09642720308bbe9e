import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { listReceiptLines } from '@fti/domain/receipts/receipt';
import { startServer } from '@fti/server/server';
import { expect, vi } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import {
  buildAcceptReceipt,
  createLargePhoto,
  createPhoto,
  uploadPhoto,
  waitForReceiptStatus,
} from '../support/receipts';
import { createSyncedDevice } from '../support/test-device';

const test = baseTest.extend({
  device: async ({ organization }, provide) => provide(await createSyncedDevice(organization.technician)),
});

async function startAndStopProcess({ services }) {
  const server = await startServer({ ...services, config: { ...services.config, processRole: 'api' } });
  await server.stop();
}

async function restartWithoutData(server) {
  await rm(server.config.dataDirectory, { recursive: true });
  await startAndStopProcess(server);
}

async function synchronizeAndUpload(device) {
  await device.synchronize();
  await device.uploadPhotos();
}

/** Returns the receipt, with its lines, as `device` holds it once it has `status`. */
async function sendReceipt(organization, device, { photo, status = 'review' } = {}) {
  const upload = await device.queuePhoto(photo ?? (await createPhoto()), { location_id: organization.vanId });
  await device.uploadPhotos();
  const receipt = await waitForReceiptStatus(organization, upload.receipt_id, status);
  await device.synchronize();
  return { ...receipt, lines: listReceiptLines(device.snapshot, receipt) };
}

async function getJson({ admin }, path) {
  return (await admin.request('GET', path)).json();
}

async function getPhotoStatusCode({ manager }, { image_url }) {
  return (await manager.request('GET', image_url)).statusCode;
}

test.for([
  ['whole', 2000],
  ['in chunks', 100_000],
])('a phone sends a wiped photo again %s', async ([, byteCount], { server, organization, device }) => {
  const receipt = await sendReceipt(organization, device, { photo: await createLargePhoto(byteCount) });
  await restartWithoutData(server);

  await synchronizeAndUpload(device);

  expect(await getPhotoStatusCode(organization, receipt)).toBe(200);
});

test('another photo is refused in place of a lost one', async ({ server, organization, device }) => {
  const receipt = await sendReceipt(organization, device);
  const { id, photo_id, location_id } = receipt;
  await restartWithoutData(server);

  const { status } = await uploadPhoto(organization.technician, { receipt_id: id, photo_id, location_id });

  expect(status).toBe(409);
  expect(await getPhotoStatusCode(organization, receipt)).toBe(404);
});

test('a lost photo of version 1.0.0, which has no digest, comes back', async ({
  server,
  organization,
  device,
}) => {
  const receipt = await sendReceipt(organization, device);
  await server.query('update receipts set photo_digest = null where id = $1', [receipt.id]);
  await restartWithoutData(server);

  await synchronizeAndUpload(device);

  expect(await getPhotoStatusCode(organization, receipt)).toBe(200);
});

test('the server listens while the receipts are still being read', async ({
  server,
  organization: _organization,
  onTestFinished,
}) => {
  const { services } = server;
  const config = { ...services.config, processRole: 'api' };

  const startedServer = await services.database.runAsOwner(async (connection) => {
    await connection.query('lock table receipts');
    return startServer({ ...services, config });
  });
  onTestFinished(() => startedServer.stop());

  expect((await fetch(`${startedServer.url}/health`)).status).toBe(200);
});

test('a photo that came back is not sent a third time', async ({ server, organization, device }) => {
  await sendReceipt(organization, device);
  await restartWithoutData(server);
  await synchronizeAndUpload(device);

  await device.synchronize();

  expect(device.listPhotoStatuses()).toMatchObject([{ state: 'uploaded' }]);
});

test('an accepted receipt is neither read nor added again', async ({ server, organization, device }) => {
  const receipt = await sendReceipt(organization, device);
  const { product_id } = await organization.createBin({ quantity: 1 });
  await organization.technician.applyCommand(buildAcceptReceipt(receipt, {}, [{ product_id }]));
  const acceptedReceipt = await organization.getRow('receipts', receipt.id);
  const movements = await organization.findRows('movements');
  await restartWithoutData(server);

  await synchronizeAndUpload(device);

  expect(await getPhotoStatusCode(organization, receipt)).toBe(200);
  expect(await organization.findRows('receipts')).toEqual([
    { ...acceptedReceipt, version: expect.anything() },
  ]);
  expect(await organization.findRows('movements')).toEqual(movements);
});

test('a receipt that could not be read is read once its photo is back', async ({
  server,
  organization,
  device,
}) => {
  vi.spyOn(server.receiptReader, 'readReceipt').mockResolvedValueOnce({ vendor_text: null, lines: [] });
  const { id } = await sendReceipt(organization, device, { status: 'failed' });
  await restartWithoutData(server);

  await synchronizeAndUpload(device);

  await expect.poll(() => organization.getRow('receipts', id)).toMatchObject({ status: 'review' });
});

test('a phone that was offline for 8 days sends its photo instead of deleting it', async ({
  server,
  organization,
  device,
  clock,
}) => {
  const receipt = await sendReceipt(organization, device);
  clock.advanceTime({ days: 8 });
  await restartWithoutData(server);

  await synchronizeAndUpload(device);

  expect(await getPhotoStatusCode(organization, receipt)).toBe(200);
});

test('the admin sees recent photos as awaited and older ones as lost', async ({
  server,
  organization,
  device,
  clock,
}) => {
  const oldReceipt = await sendReceipt(organization, device);
  clock.advanceTime({ days: 8 });
  await sendReceipt(organization, device);

  await restartWithoutData(server);

  expect((await getJson(organization, '/api/server-status')).photos).toEqual({
    awaited_count: 1,
    lost_count: 1,
  });
  expect((await getJson(organization, '/api/lost-photos')).receipts).toMatchObject([{ id: oldReceipt.id }]);
});

test('a photo that is copied back is no longer missing', async ({ server, organization, device }) => {
  await sendReceipt(organization, device);
  const directory = join(server.config.dataDirectory, 'receipts');
  await rename(directory, `${directory}.backup`);
  await startAndStopProcess(server);

  await rename(`${directory}.backup`, directory);
  await startAndStopProcess(server);

  expect((await getJson(organization, '/api/server-status')).photos).toEqual({
    awaited_count: 0,
    lost_count: 0,
  });
});

test('the request for a missing photo says what happened', async ({ server, organization, device }) => {
  const { image_url } = await sendReceipt(organization, device);
  await restartWithoutData(server);
  expect((await getJson(organization, image_url)).message).toContain('The server lost this photo');
});
