import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { BLANK_PHOTO, createLargePhoto } from '../support/receipts';
import { createSyncedDevice } from '../support/test-device';

const PHOTO = await createLargePhoto(944_000);
const CHUNK_PATH = '/receipts/upload/chunks';

/** What lies between the device and the server. A test sets `handleChunk` to disturb the chunks. */
class ChunkLink {
  chunkSizes = [];
  uptimeMs = 0;
  handleChunk = (_chunk, forwardChunk) => forwardChunk();

  get sentByteCount() {
    return this.chunkSizes.reduce((sum, size) => sum + size, 0);
  }

  async sendRequest(url, init) {
    const { pathname, searchParams } = new URL(url);
    if (pathname !== CHUNK_PATH) return fetch(url, init);
    const chunk = { size: init.body.length, offset: Number(searchParams.get('offset')) };
    return this.handleChunk(chunk, () => {
      if (chunk.size > 0) this.chunkSizes.push(chunk.size);
      return fetch(url, init);
    });
  }
}

/** `device` holds the large photo `upload`, and has not sent it. */
const test = baseTest.extend({
  link: ({}, provide) => provide(new ChunkLink()),
  device: async ({ organization, link }, provide) =>
    provide(
      await createSyncedDevice(organization.technician, {
        fetch: (url, init) => link.sendRequest(url, init),
        getUptimeMs: () => link.uptimeMs,
      }),
    ),
  upload: [
    async ({ organization, device }, provide) =>
      provide(await device.queuePhoto(PHOTO, { location_id: organization.vanId })),
    { auto: true },
  ],
});

const dropConnection = () => Promise.reject(new TypeError('Network request failed'));
const buildProxyError = (status) => new Response('<h1>nginx</h1>', { status });

/** Restarts the app before each attempt, as a background task does. */
async function attemptUploads(device, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await device.restart();
    await device.uploadPhotos();
  }
}

test('a fast link takes each byte once, in a few chunks', async ({ organization, device, link, upload }) => {
  await device.uploadPhotos();

  expect(await organization.findRows('receipts')).toMatchObject([{ id: upload.receipt_id }]);
  expect(link.sentByteCount).toBe(PHOTO.length);
  expect(link.chunkSizes.length).toBeLessThan(8);
});

test('at 50 kbit/s with a 2 s round trip, no chunk holds more than 4 s of data', async ({ device, link }) => {
  link.handleChunk = ({ size }, forwardChunk) => {
    link.uptimeMs += 2000 + (size * 8) / 50;
    return forwardChunk();
  };

  await device.uploadPhotos();

  expect(Math.max(...link.chunkSizes)).toBeLessThanOrEqual(25_000);
  expect(device.listPhotoStatuses()).toMatchObject([{ state: 'uploaded' }]);
});

test('an interrupted upload resumes after a restart, and sends no byte twice', async ({ device, link }) => {
  link.handleChunk = ({ offset }, forwardChunk) => (offset > 400_000 ? dropConnection() : forwardChunk());
  await device.uploadPhotos();
  link.handleChunk = (_chunk, forwardChunk) => forwardChunk();

  await attemptUploads(device, 1);

  expect(device.listPhotoStatuses()).toMatchObject([{ state: 'uploaded' }]);
  expect(link.sentByteCount).toBe(PHOTO.length);
});

test('losing every third reply does not stop an upload', async ({ device, link }) => {
  let replyCount = 0;
  link.handleChunk = (_chunk, forwardChunk) =>
    forwardChunk().then((response) => (++replyCount % 3 === 0 ? dropConnection() : response));

  await device.uploadPhotos();

  expect(device.listPhotoStatuses()).toMatchObject([{ state: 'uploaded' }]);
});

test("chunks shrink to fit a proxy's body limit", async ({ device, link }) => {
  link.handleChunk = ({ size }, forwardChunk) => (size > 10_000 ? buildProxyError(413) : forwardChunk());

  await device.uploadPhotos();

  expect(device.listPhotoStatuses()).toMatchObject([{ state: 'uploaded' }]);
});

test('a server without the chunk route gets the whole photo', async ({ device, link }) => {
  link.handleChunk = () => Response.json({ code: 'not_found', message: 'Not found' }, { status: 404 });

  await device.uploadPhotos();

  expect(device.listPhotoStatuses()).toMatchObject([{ state: 'uploaded' }]);
});

test('a server that never keeps a chunk ends the attempt', async ({ device, link }) => {
  link.handleChunk = () => Response.json({ next_offset: 0 });

  await device.uploadPhotos();

  expect(device.listPhotoStatuses()).toEqual([{ state: 'waiting' }]);
});

test('discarding a photo stops its upload', async ({ organization, device, link, upload }) => {
  link.handleChunk = (_chunk, forwardChunk) =>
    device.client.photoStore.deletePhoto(upload.photo_id).then(forwardChunk);

  await device.uploadPhotos();

  expect(link.sentByteCount).toBe(0);
  expect(await organization.findRows('receipts')).toEqual([]);
});

test('progress is the fraction that the server holds', async ({ device, link, upload }) => {
  link.handleChunk = ({ offset }, forwardChunk) => (offset > 0 ? dropConnection() : forwardChunk());

  await device.uploadPhotos();

  expect(device.client.photoUploader.progress.getValue()).toEqual({
    photoId: upload.photo_id,
    fraction: link.chunkSizes[0] / PHOTO.length,
  });
});

test.for([500, 413])('a photo that always gets a %i is flagged', async (status, { device, link }) => {
  link.handleChunk = () => buildProxyError(status);

  await attemptUploads(device, 5);

  expect(device.listPhotoStatuses()).toMatchObject([
    { state: 'refused', reason: expect.stringContaining('The server failed') },
  ]);
});

test.for([
  ['no connection', dropConnection],
  ['an outage', () => buildProxyError(503)],
])('%s never flags a photo', async ([, handleChunk], { device, link }) => {
  link.handleChunk = handleChunk;

  await attemptUploads(device, 6);

  expect(device.listPhotoStatuses()).toEqual([{ state: 'waiting' }]);
});

test('a flagged photo uploads by itself once the server recovers', async ({ device, link }) => {
  link.handleChunk = () => buildProxyError(500);
  await attemptUploads(device, 5);
  link.handleChunk = (_chunk, forwardChunk) => forwardChunk();

  await attemptUploads(device, 1);

  expect(device.listPhotoStatuses()).toMatchObject([{ state: 'uploaded' }]);
});

test('a flagged photo that is sent again does not wait for its backoff', async ({ device, link, upload }) => {
  link.handleChunk = () => buildProxyError(500);
  await attemptUploads(device, 5);
  link.handleChunk = (_chunk, forwardChunk) => forwardChunk();

  await device.client.photoUploader.requeuePhoto(upload);
  await device.uploadPhotos();

  expect(device.listPhotoStatuses()).toMatchObject([{ state: 'uploaded' }]);
});

test('a flagged photo neither blocks nor replaces its retake', async ({
  organization,
  device,
  link,
  upload,
}) => {
  link.handleChunk = () => buildProxyError(500);
  await attemptUploads(device, 5);
  const retake = await device.queuePhoto(BLANK_PHOTO, { ...upload, photo_id: crypto.randomUUID() });
  await device.uploadPhotos();
  link.handleChunk = (_chunk, forwardChunk) => forwardChunk();

  await attemptUploads(device, 1);

  expect(await organization.findRows('receipts')).toMatchObject([{ photo_id: retake.photo_id }]);
});
