import { randomUUID } from 'node:crypto';
import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { PHOTO_LIMITS } from '@fti/domain/receipts/photo';
import { deleteAbandonedUploads } from '@fti/server/features/receipts/partial-uploads';
import { DateTime } from 'luxon';
import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { BLANK_PHOTO, uploadPhoto } from '../support/receipts';

const HALF_SIZE = Math.floor(BLANK_PHOTO.length / 2);

function buildUpload(organization, fields) {
  return { receipt_id: randomUUID(), photo_id: randomUUID(), location_id: organization.vanId, ...fields };
}

/** Sends the bytes of `photo` from `offset` to `end`, and returns the reply's body with its `status`. */
async function sendChunk(member, upload, { offset = 0, end, photo = BLANK_PHOTO, size = photo.length } = {}) {
  const query = new URLSearchParams({ ...upload, size, offset });
  const response = await member.request(
    'POST',
    `/receipts/upload/chunks?${query}`,
    photo.subarray(offset, end),
  );
  return { status: response.statusCode, ...response.json() };
}

async function listPartialFiles({ config }, organization) {
  const directory = join(config.dataDirectory, 'partial-uploads', organization.id);
  const entries = await readdir(directory, { recursive: true, withFileTypes: true }).catch(() => []);
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

function setFileAge(path, duration) {
  const time = DateTime.now().minus(duration).toJSDate();
  return utimes(path, time, time);
}

/** The server holds the first half of `upload`. */
const test = baseTest.extend({
  upload: async ({ organization }, provide) => {
    const upload = buildUpload(organization);
    await sendChunk(organization.technician, upload, { end: HALF_SIZE });
    await provide(upload);
  },
});

test('the last chunk creates the receipt that a multipart upload of the photo creates', async ({
  organization,
  upload,
}) => {
  const { technician, vanId } = organization;
  await uploadPhoto(technician, { location_id: vanId, photo: BLANK_PHOTO });

  const { image_url } = await sendChunk(technician, upload, { offset: HALF_SIZE });

  const receipts = await organization.findRows('receipts');
  expect(receipts).toContainEqual(expect.objectContaining({ id: upload.receipt_id, image_url }));
  expect(receipts[0].photo_digest).toBe(receipts[1].photo_digest);
});

test('a finished upload leaves no partial file', async ({ server, organization, upload }) => {
  await sendChunk(organization.technician, upload, { offset: HALF_SIZE });

  expect(await listPartialFiles(server, organization)).toEqual([]);
});

test('a device that starts over is told where to resume', async ({ organization, upload }) => {
  const reply = await sendChunk(organization.technician, upload, { end: 10 });

  expect(reply).toEqual({ status: 200, next_offset: HALF_SIZE });
});

test('a chunk that would leave a gap is not stored', async ({ organization, upload }) => {
  const reply = await sendChunk(organization.technician, upload, { offset: HALF_SIZE + 1 });

  expect(reply).toEqual({ status: 200, next_offset: HALF_SIZE });
});

test('any chunk of a finished upload is answered with its image_url', async ({ organization, upload }) => {
  const { image_url } = await sendChunk(organization.technician, upload, { offset: HALF_SIZE });

  expect(await sendChunk(organization.technician, upload, { end: 10 })).toMatchObject({ image_url });
});

test('the last chunk sent twice at once makes one receipt', async ({ organization, upload }) => {
  const sendLastChunk = () => sendChunk(organization.technician, upload, { offset: HALF_SIZE });

  const replies = await Promise.all([sendLastChunk(), sendLastChunk()]);

  expect(replies.map(({ status }) => status)).toEqual([200, 200]);
  expect(await organization.findRows('receipts')).toHaveLength(1);
});

test("one member cannot finish another's upload", async ({ organization, upload }) => {
  const reply = await sendChunk(organization.manager, upload, { offset: HALF_SIZE });

  expect(reply).toEqual({ status: 200, next_offset: 0 });
});

test('an unassigned location is refused at the first chunk', async ({ server, organization }) => {
  const upload = buildUpload(organization, { location_id: randomUUID() });

  expect(await sendChunk(organization.technician, upload, { end: 10 })).toMatchObject({ status: 403 });
  expect(await listPartialFiles(server, organization)).toEqual([]);
});

test('a file that is not a photo is refused and deleted', async ({ server, organization }) => {
  const photo = Buffer.from('Not a photo');

  const reply = await sendChunk(organization.technician, buildUpload(organization), { photo });

  expect(reply).toMatchObject({ status: 415 });
  expect(await listPartialFiles(server, organization)).toEqual([]);
});

test.for([
  ['a chunk that ends after the photo', { size: 10 }, 400],
  ['a photo over the size limit', { size: PHOTO_LIMITS.megabytes * 1024 * 1024 + 1 }, 413],
  ['a chunk over the size limit', { photo: Buffer.alloc(PHOTO_LIMITS.chunkBytes + 1) }, 413],
])('%s is refused', async ([, options, status], { organization }) => {
  const reply = await sendChunk(organization.technician, buildUpload(organization), options);

  expect(reply).toMatchObject({ status });
});

test('one partial upload too many replaces the least recent one', async ({
  server,
  organization,
  upload,
}) => {
  const [oldestPath] = await listPartialFiles(server, organization);
  await setFileAge(oldestPath, { minutes: 1 });

  for (let count = 0; count < PHOTO_LIMITS.partialUploadsPerMember; count++)
    await sendChunk(organization.technician, { ...upload, photo_id: randomUUID() }, { end: 10 });

  const paths = await listPartialFiles(server, organization);
  expect(paths).toHaveLength(PHOTO_LIMITS.partialUploadsPerMember);
  expect(paths).not.toContain(oldestPath);
});

test.for([
  [6, HALF_SIZE],
  [8, 10],
])(
  'after %i idle days, an upload resumes at byte %i',
  async ([days, next_offset], { server, organization, upload }) => {
    const [path] = await listPartialFiles(server, organization);
    await setFileAge(path, { days });

    await deleteAbandonedUploads(server.config);

    expect(await sendChunk(organization.technician, upload, { end: 10 })).toMatchObject({ next_offset });
  },
);
