import { randomUUID } from 'node:crypto';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { ManualClock } from '../../dev/stand-ins/manual-clock';
import { TestDevice } from '../support/test-device';

const SERVER_URL = 'http://localhost';
const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const clock = new ManualClock(new Date('2027-03-01T15:00:00.000Z'));

const mockServer = setupServer(
  http.post(`${SERVER_URL}/session*`, () =>
    HttpResponse.json({ token: 'jwt', member: { id: 'member', role: 'technician' } }),
  ),
  http.get(`${SERVER_URL}/sync/pull`, () =>
    HttpResponse.json({ cursor: 'end', server_time: clock.now(), changes: {} }),
  ),
);

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));
afterAll(() => mockServer.close());

const buildSuccess = () => HttpResponse.json({ image_url: '/api/receipts/1/photos/1' });
const buildError = (status) => HttpResponse.json({ code: 'error', message: 'The reason' }, { status });

/** Returns a device that holds one photo, and the mock function that answers its uploads. */
async function setUpUpload(resolver) {
  const handleUpload = vi.fn(resolver);
  mockServer.use(http.post(`${SERVER_URL}/receipts/upload`, handleUpload));
  const device = new TestDevice(SERVER_URL, { clock });
  await device.signIn({ email: 'tech@example.com' });
  const upload = await device.queuePhoto(PHOTO_BYTES, {
    location_id: randomUUID(),
    property_id: randomUUID(),
  });
  return { device, upload, handleUpload };
}

test('a photo is sent as a multipart form with its fields', async () => {
  let parts;
  const { device, upload } = await setUpUpload(async ({ request }) => {
    parts = Object.fromEntries(await request.formData());
    return buildSuccess();
  });

  await device.uploadPhotos();

  expect(parts).toMatchObject(upload);
  expect(new Uint8Array(await parts.photo.arrayBuffer())).toEqual(PHOTO_BYTES);
});

test.for([
  ['a dropped connection', () => HttpResponse.error()],
  ['a server error', () => buildError(500)],
  ['a rate limit', () => buildError(429)],
  ["a captive portal's page", () => HttpResponse.html('<h1>Guest Wi-Fi</h1>')],
  ['a reply without an image_url', () => HttpResponse.json({})],
])('after %s the photo keeps waiting', async ([, resolver]) => {
  const { device } = await setUpUpload(resolver);

  await device.uploadPhotos();

  expect(device.listPhotoStatuses()).toEqual([{ state: 'waiting' }]);
});

test('the delay between attempts doubles', async () => {
  const startMs = clock.now().getTime();
  const attemptSeconds = [];
  const { device } = await setUpUpload(() => {
    attemptSeconds.push((clock.now().getTime() - startMs) / 1000);
    return buildError(503);
  });

  for (let second = 0; second < 20; second++) {
    await device.uploadPhotos();
    clock.advanceTime({ seconds: 1 });
  }

  expect(attemptSeconds).toEqual([0, 2, 6, 14]);
});

test.for([403, 413, 415, 422])('status %i flags the photo, which is not sent again', async (status) => {
  const { device, handleUpload } = await setUpUpload(() => buildError(status));
  await device.uploadPhotos();

  await device.restart();
  await device.uploadPhotos();

  expect(device.listPhotoStatuses()).toMatchObject([{ state: 'refused', reason: 'The reason' }]);
  expect(handleUpload).toHaveBeenCalledOnce();
});

test("a failing photo does not hold up another receipt's", async () => {
  const { device, upload, handleUpload } = await setUpUpload(buildSuccess);
  handleUpload.mockImplementationOnce(() => buildError(500));
  await device.queuePhoto(PHOTO_BYTES, { location_id: upload.location_id });

  await device.uploadPhotos();

  expect(device.listPhotoStatuses()).toMatchObject([{ state: 'waiting' }, { state: 'uploaded' }]);
});

test('a retake waits for the earlier photo of its receipt', async () => {
  const { device, upload, handleUpload } = await setUpUpload(() => buildError(500));
  await device.queuePhoto(PHOTO_BYTES, { ...upload, photo_id: randomUUID() });

  await device.uploadPhotos();

  expect(handleUpload).toHaveBeenCalledOnce();
});

test('a command is pushed while an upload hangs', async () => {
  const hungReply = new Promise((resolve) => onTestFinished(() => resolve(buildSuccess())));
  const { device, handleUpload } = await setUpUpload(() => hungReply);
  const handlePush = vi.fn(() => HttpResponse.json({ results: [{ status: 'applied' }] }));
  mockServer.use(http.post(`${SERVER_URL}/sync/push`, handlePush));
  onTestFinished(() => device.client.close());
  device.client.scheduler.start();
  await expect.poll(() => handleUpload.mock.calls).toHaveLength(1);

  await device.queueCommand({
    kind: 'create_property',
    property_id: randomUUID(),
    label: 'Unit 4B',
    address_text: '',
  });

  await expect.poll(() => handlePush.mock.calls).not.toHaveLength(0);
});
