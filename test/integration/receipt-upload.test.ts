import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';
import {
  buildAcceptReceipt,
  createImage,
  createPhoto,
  createReadReceipt,
  uploadPhoto,
} from '../support/receipts';
import { createTestOrganization } from '../support/test-organization';

const READING = { lines: [{ description: 'WAX RING', qty: 1, unit_cost: 4 }] };

const getPhotoDirectory = (server, organization) =>
  join(server.config.dataDirectory, 'receipts', organization.id);
const uploadToVan = ({ technician, vanId }, fields) =>
  uploadPhoto(technician, { location_id: vanId, ...fields });

async function readStoredMetadata(organization, photo) {
  const { body } = await uploadToVan(organization, { photo });
  return sharp((await organization.technician.request('GET', body.image_url)).rawPayload).metadata();
}

async function createTruncatedPhoto() {
  const photo = await createImage(1200, 1600).jpeg().toBuffer();
  return photo.subarray(0, photo.length / 2);
}

describe('an upload', () => {
  test("stores a file in the organization's directory and returns the receipt's image_url", async ({
    server,
    organization,
  }) => {
    const { body } = await uploadToVan(organization);

    expect(await organization.findRows('receipts')).toMatchObject([
      { image_url: body.image_url, member_id: organization.technician.id },
    ]);
    expect(await readdir(getPhotoDirectory(server, organization))).toHaveLength(1);
  });

  test('sent twice at once makes one receipt and one file', async ({ server, organization }) => {
    const ids = { receipt_id: crypto.randomUUID(), photo_id: crypto.randomUUID() };

    const results = await Promise.all([uploadToVan(organization, ids), uploadToVan(organization, ids)]);

    expect(results.map(({ status }) => status)).toEqual([200, 200]);
    expect(await organization.findRows('receipts')).toHaveLength(1);
    expect(await readdir(getPhotoDirectory(server, organization))).toHaveLength(1);
  });

  test('loses its GPS position', async ({ organization }) => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } };
    const photo = await createImage().withExif(exif).jpeg().toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();

    expect((await readStoredMetadata(organization, photo)).exif).toBeUndefined();
  });

  test('is stored upright when its metadata says that it is sideways', async ({ organization }) => {
    const photo = await createImage(80, 60).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await readStoredMetadata(organization, photo)).toMatchObject({ width: 60, height: 80 });
  });

  test.for([
    ['text', 415, async () => Buffer.from('not a photo')],
    ['an empty file', 415, async () => Buffer.alloc(0)],
    [
      'an SVG',
      415,
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a truncated JPEG', 422, createTruncatedPhoto],
    ['over 10 MB', 413, async () => Buffer.alloc(10 * 1024 * 1024 + 1)],
    [
      'an interlaced PNG of 36 megapixels',
      413,
      () => createImage(6000, 6000).png({ progressive: true }).toBuffer(),
    ],
    [
      'a progressive JPEG of 36 megapixels',
      413,
      () => createImage(6000, 6000).jpeg({ progressive: true }).toBuffer(),
    ],
    ['too long to be scaled down', 413, () => createImage(800, 40_000).jpeg().toBuffer()],
    [
      'a large photo that is cut off',
      422,
      async () => (await createImage(4000, 3000).png().toBuffer()).subarray(0, 5000),
    ],
    ['over 40 megapixels', 413, () => createImage(7000, 6000).png({ compressionLevel: 1 }).toBuffer()],
  ])('of %s is refused with status %i', async ([, expectedStatus, createFile], { organization }) => {
    const { status } = await uploadToVan(organization, { photo: await createFile() });

    expect(status).toBe(expectedStatus);
    expect(await organization.findRows('receipts')).toEqual([]);
  });

  test('with an id that is not a UUID is refused', async ({ organization }) => {
    expect(await uploadToVan(organization, { photo_id: '../photo' })).toMatchObject({
      status: 400,
      body: { message: 'photo_id must be a lower-case UUID' },
    });
  });

  test('that cannot be written to disk is a server error and creates no receipt', async ({
    server,
    organization,
  }) => {
    // A file in place of the directory fails the write, as a full disk does.
    const directory = getPhotoDirectory(server, organization);
    await mkdir(dirname(directory), { recursive: true });
    await writeFile(directory, '');

    expect((await uploadToVan(organization)).status).toBe(500);
    expect(await organization.findRows('receipts')).toEqual([]);
  });

  test('sent again restores a file that is missing', async ({ server, organization }) => {
    const photo = await createPhoto();
    const { upload, body } = await uploadToVan(organization, { photo });
    await rm(getPhotoDirectory(server, organization), { recursive: true });

    await uploadToVan(organization, { ...upload, photo });

    expect((await organization.technician.request('GET', body.image_url)).statusCode).toBe(200);
  });

  test('of another file under a stored photo_id writes nothing', async ({ server, organization }) => {
    const { upload, body } = await uploadToVan(organization);
    await rm(getPhotoDirectory(server, organization), { recursive: true });

    await uploadToVan(organization, { ...upload, photo: await createPhoto() });

    expect((await organization.technician.request('GET', body.image_url)).statusCode).toBe(404);
  });

  test.for([
    ['stored', createPhoto],
    ['refused', async () => Buffer.alloc(10 * 1024 * 1024 + 1)],
  ])('that is %s leaves no temporary file', async ([, createFile], { server, organization }) => {
    await uploadToVan(organization, { photo: await createFile() });

    const entries = await readdir(join(server.config.dataDirectory, 'partial-uploads'), {
      withFileTypes: true,
    });
    expect(entries.filter((entry) => entry.isFile())).toEqual([]);
  });

  test.for(['otherVanId', 'warehouseId'])(
    'to the unassigned %s is refused and leaves no file',
    async (idName, { server, organization }) => {
      const { status } = await uploadToVan(organization, { location_id: organization[idName] });

      expect(status).toBe(403);
      expect(existsSync(getPhotoDirectory(server, organization))).toBe(false);
    },
  );
});

describe('a retake', () => {
  test('keeps the time of the first upload', async ({ organization, clock }) => {
    const receipt = await createReadReceipt(organization, { lines: [] });
    clock.advanceTime({ hours: 30 });

    const retaken = await createReadReceipt(organization, READING, { receipt_id: receipt.id });

    expect(retaken.uploaded_at).toBe(receipt.uploaded_at);
  });

  test('replaces the lines of the earlier photo', async ({ organization }) => {
    const receipt = await createReadReceipt(organization, { lines: [...READING.lines, ...READING.lines] });

    const retaken = await createReadReceipt(organization, READING, { receipt_id: receipt.id });

    expect(retaken.lines).toHaveLength(1);
  });

  test('is not undone by a repeat of the first upload', async ({ organization }) => {
    const { upload } = await uploadToVan(organization);
    const retake = await uploadToVan(organization, { receipt_id: upload.receipt_id });

    expect((await uploadToVan(organization, upload)).body.image_url).toBe(retake.body.image_url);
  });

  test('of an accepted receipt is refused', async ({ organization }) => {
    const receipt = await createReadReceipt(organization, READING);
    await organization.technician.applyCommand(buildAcceptReceipt(receipt));

    expect((await uploadToVan(organization, { receipt_id: receipt.id })).status).toBe(409);
  });

  test("of another van's receipt is refused", async ({ organization }) => {
    const { upload } = await uploadPhoto(organization.otherTechnician, {
      location_id: organization.otherVanId,
    });

    expect((await uploadToVan(organization, { receipt_id: upload.receipt_id })).status).toBe(403);
  });
});

describe('a photo and its receipt', () => {
  async function fetchStatuses(member, { receipt_id, image_url }) {
    const responses = await Promise.all(
      [image_url, `/api/receipts/${receipt_id}`].map((url) => member.request('GET', url)),
    );
    return responses.map((response) => response.statusCode);
  }

  test.for([
    ['technician', 200],
    ['manager', 200],
    ['otherTechnician', 404],
  ])('answer the %s with status %i', async ([memberName, expectedStatus], { organization }) => {
    const { body } = await uploadToVan(organization);

    expect(await fetchStatuses(organization[memberName], body)).toEqual([expectedStatus, expectedStatus]);
  });

  test('of a drop-off location are hidden from an unassigned technician', async ({ organization }) => {
    const { body } = await uploadPhoto(organization.manager, { location_id: organization.warehouseId });

    expect(await fetchStatuses(organization.technician, body)).toEqual([404, 404]);
  });

  test("are hidden from another organization's manager", async ({ server, organization }) => {
    const { body } = await uploadToVan(organization);

    expect(await fetchStatuses((await createTestOrganization(server)).manager, body)).toEqual([404, 404]);
  });

  test('need a sign-in', async ({ server, organization }) => {
    const { body } = await uploadToVan(organization);

    expect((await server.app.inject(body.image_url)).statusCode).toBe(401);
  });
});
