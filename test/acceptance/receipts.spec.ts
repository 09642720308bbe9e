import { createOcrReader } from '@fti/receipt-ocr/ocr-reader';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { buildPrintedReceipt, drawReceipt } from '../../dev/draw-receipt';
import { buildCount } from '../support/commands';
import { BLANK_PHOTO, buildAcceptReceipt, createImage, createReadReceipt } from '../support/receipts';
import { getButton, getField, getText, signIn, signInAndOpen } from './support/actions';
import { PHONE_VIEWPORTS, test as baseTest } from './support/fixtures';

const ELBOW_LINE = { description: '1/2in PEX elbow', qty: 4, unit_cost: 1.25 };

/** A test that names `ocrReader` has its photos read by the real reader. */
const test = baseTest.extend({
  async ocrReader({ server }, provide) {
    const reader = createOcrReader();
    const readings = [];
    server.receiptReader.readReceipt = async (files) => {
      readings.push(await reader.readReceipt(files));
      return readings.at(-1);
    };
    await provide({ readings });
    delete server.receiptReader.readReceipt;
    await reader.close();
  },
});

const getReviewHeading = (page) => page.getByRole('heading', { name: 'Review receipt' });

async function choosePhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (await fileChooser).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
}

async function openScanReceipt(page, organization) {
  await signIn(page, organization.technician);
  await getButton(page, 'Scan Receipt').click();
}

async function openReceipt(page, organization, receipt) {
  await signInAndOpen(page, organization.technician, `/receipts/${receipt.id}`);
}

async function addLineByHand(page, description, costText) {
  await getButton(page, 'Add a line by hand').click();
  await getField(page, 'Description').fill(description);
  await getField(page, 'Unit cost as printed (USD)').fill(costText);
  await getButton(page, 'Save line').click();
}

async function renameStore(page, name) {
  await getButton(page, 'Edit store name').click();
  await getField(page, 'Store name').fill(name);
  await getButton(page, 'Save name').click();
}

test('acceptance 7: a scanned receipt adds a matched line and a new off-catalog product to stock', async ({
  page,
  organization,
  camera,
  ocrReader,
}) => {
  const bin = await organization.createBin();
  const lines = [
    { description: 'COUNTER SPECIAL', qty: 4, unit_cost: 1.25 },
    { description: 'SINK STRAINER', qty: 2, unit_cost: 11.48 },
  ];
  await camera.showImage(await drawReceipt(buildPrintedReceipt('Supply Depot', lines)));
  await openScanReceipt(page, organization);

  await getButton(page, 'Take photo').click();
  await getButton(page, 'Send receipt').click();
  await expect(getText(page, 'That matches the printed subtotal.')).toBeVisible({ timeout: 60_000 });
  await getButton(page.getByRole('group', { name: /SPECIAL/ }), /^New off-catalog part/).click();
  await getButton(page, 'Search the catalog').click();
  await getButton(page.getByRole('dialog'), /PEX elbow/).click();
  await getButton(page, 'Accept 2 lines into Van 1').click();

  await expect(page.getByRole('status')).toContainText('Accepted 2 lines into Van 1');
  await expect.poll(() => organization.getQuantity(bin)).toBe(9);
  const [newProduct] = await organization.findRows('products', { off_catalog: true });
  expect(newProduct).toMatchObject({ name: 'SINK STRAINER', unit_cost: 11.48 });
  expect(await organization.findRows('bins', { product_id: newProduct.id })).toMatchObject([{ quantity: 2 }]);
  expect(ocrReader.readings).toHaveLength(1);
});

for (const viewport of PHONE_VIEWPORTS) {
  test(`a receipt is sent in 3 taps in the lower half of ${viewport.width}×${viewport.height}`, async ({
    page,
    organization,
  }) => {
    await page.setViewportSize(viewport);
    await signIn(page, organization.technician);

    for (const name of ['Scan Receipt', 'Take photo', 'Send receipt']) {
      const button = getButton(page, name);
      await expect(button).toBeInViewport({ ratio: 1 });
      expect((await button.boundingBox()).y).toBeGreaterThanOrEqual(viewport.height / 2);
      await button.click();
    }

    await expect.poll(() => organization.findRows('receipts')).toHaveLength(1);
  });
}

test('a turned and cropped long receipt arrives 800 px wide', async ({ page, organization }) => {
  await openScanReceipt(page, organization);
  await choosePhoto(page, await createImage(4000, 1000).jpeg().toBuffer());

  await getButton(page, 'Turn').click();
  await getButton(page, 'Crop').click();
  await getButton(page, 'Top').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Send receipt').click();

  await expect(getReviewHeading(page)).toBeVisible();
  const [receipt] = await organization.findRows('receipts');
  const { rawPayload } = await organization.technician.request('GET', receipt.image_url);
  expect(await sharp(rawPayload).metadata()).toMatchObject({ width: 800, height: 3043 });
});

test('a photo taken offline survives a reload, with the job that it was used on', async ({
  page,
  organization,
}) => {
  await openScanReceipt(page, organization);
  await page.route(/\/(sync|session|receipts\/upload)/, (route) => route.abort());
  await choosePhoto(page, BLANK_PHOTO);
  await page.getByRole('checkbox', { name: 'Used on this job' }).click();
  await getButton(page.getByRole('dialog'), /Unit 4B/).click();
  await getButton(page, 'Send receipt').click();
  await getButton(page, 'Review later').click();

  await page.goto('/');
  await expect(getButton(page, '1 pending')).toBeVisible();
  await page.unrouteAll();

  await expect(getButton(page, '1 pending')).toBeHidden();
  expect(await organization.findRows('receipts')).toMatchObject([{ property_id: organization.propertyId }]);
});

test('a large photo shows how much has arrived, and resumes after a reload', async ({
  page,
  organization,
}) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const photo = await sharp({ create: { width: 900, height: 1200, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  await openScanReceipt(page, organization);
  await page.route(/chunks.*offset=[1-9]\d{5}/, (route) => route.abort());
  await choosePhoto(page, photo);
  await getButton(page, 'Send receipt').click();
  await expect(getText(page, /^[1-9]\d% uploaded$/)).toBeVisible();

  await page.unrouteAll();
  await page.reload();

  await expect(getReviewHeading(page)).toBeVisible();
});

test('the review posts only what the reviewer kept, in stock units', async ({ page, organization }) => {
  const bin = await organization.createBin();
  const lines = [
    { description: '1/2 PEX ELBOW 10PK', qty: 2, unit_cost: 15 },
    { description: 'SANDWICH', qty: 1, unit_cost: 6 },
    { description: 'BLADE', qty: -1, unit_cost: 4 },
  ];
  await openReceipt(page, organization, await createReadReceipt(organization, { lines }));
  await expect(getButton(page, 'Choose the part for 1 line')).toBeDisabled();

  await getButton(page, /^1\/2 in\. PEX elbow/).click();
  await page.getByRole('checkbox', { name: 'Pack of 10' }).click();
  await page.getByRole('checkbox', { name: 'SANDWICH' }).click();
  await expect(getText(page, 'Paid $1.50. Catalog cost stays $2.00.')).toBeVisible();
  await expect(getText(page, 'Return, adds no stock')).toBeVisible();
  await getButton(page, 'Accept 1 line into Van 1').click();

  await expect.poll(() => organization.findRows('bins')).toMatchObject([{ id: bin.id, quantity: 25 }]);
});

test.describe('a receipt for two parts that a count found', () => {
  const getQuantities = async (organization) =>
    Object.fromEntries((await organization.findRows('bins')).map(({ code, quantity }) => [code, quantity]));

  test.beforeEach(async ({ page, organization }) => {
    const lines = [];
    for (const [code, name] of [
      ['A', 'Wax ring'],
      ['B', 'Sink strainer'],
    ]) {
      const bin = await organization.createBin({ code, name, quantity: 5 });
      await organization.technician.applyCommand(buildCount(bin, 9, new Date().toISOString()));
      lines.push({ description: name, qty: 4, unit_cost: 2 });
    }
    await openReceipt(page, organization, await createReadReceipt(organization, { lines }));
    await getButton(page, 'Accept 2 lines into Van 1').click();
  });

  test('takes one answer for both', async ({ page, organization }) => {
    await getButton(page, 'Yes, they were').click();

    await expect.poll(() => organization.findRows('receipts')).toMatchObject([{ status: 'accepted' }]);
    expect(await getQuantities(organization)).toEqual({ A: 9, B: 9 });
  });

  test('takes an answer for each part', async ({ page, organization }) => {
    await getButton(page, 'Answer for each part').click();
    await getButton(page, 'Yes, it was').click();
    await getButton(page, 'No, it came after').click();

    await expect.poll(() => getQuantities(organization)).toEqual({ A: 9, B: 13 });
  });
});

test('Back asks before it discards an unsent photo', async ({ page, organization }) => {
  await openScanReceipt(page, organization);
  await choosePhoto(page, BLANK_PHOTO);
  await expect(getButton(page, 'Send receipt')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Send receipt')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard photo').click();
  await getButton(page, 'Scan Receipt').click();
  await expect(getButton(page, 'Take photo')).toBeVisible();
});

test('a receipt that devices no longer keep is read online with its photo', async ({
  page,
  server,
  organization,
}) => {
  const receipt = await createReadReceipt(organization, { lines: [] });
  await organization.technician.applyCommand(buildAcceptReceipt(receipt, { reason: 'Sent twice' }));
  await server.query("update receipts set accepted_at = accepted_at - interval '40 days' where id = $1", [
    receipt.id,
  ]);

  await openReceipt(page, organization, receipt);

  await expect(getText(page, 'Sent twice')).toBeVisible();
  await getButton(page, 'Photo').click();
  await expect(page.getByRole('img', { name: 'Receipt photo' })).toBeVisible();
});

test('the lines of a failed receipt can be entered by hand', async ({ page, organization }) => {
  await openReceipt(page, organization, await createReadReceipt(organization, { lines: [] }));

  await addLineByHand(page, 'Wax ring', '4,20');
  await getButton(page, 'Accept 1 line into Van 1').click();

  await expect
    .poll(() => organization.findRows('products'))
    .toMatchObject([{ name: 'Wax ring', unit_cost: 4.2 }]);
});

test('a failed receipt can be retaken', async ({ page, server, organization }) => {
  const receipt = await createReadReceipt(organization, { lines: [] });
  await openReceipt(page, organization, receipt);
  server.receiptReader.reading = { vendor_text: 'Supply Depot', lines: [ELBOW_LINE] };

  await getButton(page, 'Retake photo').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Send receipt').click();

  await expect(getButton(page, 'Accept 1 line into Van 1')).toBeVisible();
  expect(await organization.findRows('receipts')).toMatchObject([{ id: receipt.id }]);
});

test('a retake keeps the line entered by hand, the job and the corrected store', async ({
  page,
  server,
  organization,
}) => {
  await openReceipt(page, organization, await createReadReceipt(organization, { lines: [] }));
  server.receiptReader.reading = { vendor_text: 'THE TOME DEPOT', lines: [ELBOW_LINE] };
  await addLineByHand(page, 'Wax ring', '4.20');
  await page.getByRole('checkbox', { name: 'Used on this job' }).click();
  await getButton(page.getByRole('dialog'), /Unit 4B/).click();
  await renameStore(page, 'The Home Depot');

  for (const name of ['Retake photo', 'Take photo', 'Send receipt', 'Accept 2 lines, used at Unit 4B']) {
    await getButton(page, name).click();
  }

  await expect
    .poll(() => organization.findRows('receipts'))
    .toMatchObject([{ status: 'accepted', vendor_text: 'The Home Depot' }]);
});

test("an accepted receipt's store can be corrected", async ({ page, organization }) => {
  const receipt = await createReadReceipt(organization, {
    vendor_text: 'THE TOME DEPOT',
    lines: [ELBOW_LINE],
  });
  await organization.technician.applyCommand(buildAcceptReceipt(receipt));
  await openReceipt(page, organization, receipt);

  await renameStore(page, 'The Home Depot');

  await expect
    .poll(() => organization.findRows('receipts'))
    .toMatchObject([{ vendor_text: 'The Home Depot' }]);
});

test('an unsent photo survives a reload, with its rotation and its job', async ({ page, organization }) => {
  await openScanReceipt(page, organization);
  await choosePhoto(page, await createImage(600, 400).jpeg().toBuffer());
  await getButton(page, 'Turn').click();
  await page.getByRole('checkbox', { name: 'Used on this job' }).click();
  await getButton(page.getByRole('dialog'), /Unit 4B/).click();

  await page.reload();
  await getButton(page, 'Send receipt').click();

  await expect(getReviewHeading(page)).toBeVisible();
  const [receipt] = await organization.findRows('receipts');
  const { rawPayload } = await organization.technician.request('GET', receipt.image_url);
  const { width, height } = await sharp(rawPayload).metadata();
  expect(height / width).toBeCloseTo(1.5);
  expect(receipt.property_id).toBe(organization.propertyId);
});

test('a part that is stocked by the pack is not offered in pieces', async ({ page, organization }) => {
  await organization.createBin({ name: 'Wire nuts 10pk', unit_cost: 10 });
  const lines = [{ description: 'WIRE NUTS 10PK', qty: 1, unit_cost: 10 }];

  await openReceipt(page, organization, await createReadReceipt(organization, { lines }));

  await expect(getText(page, 'Stocked by the pack of 10')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Pack of 10' })).toBeHidden();
});

test('a rejected acceptance reopens with its edits and is replaced', async ({ page, organization }) => {
  const bin = await organization.createBin();
  const receipt = await createReadReceipt(organization, { lines: [ELBOW_LINE] });
  const command = buildAcceptReceipt(receipt, { property_id: crypto.randomUUID() }, [{ qty: 7 }]);
  const { client_id } = await organization.technician.pushCommand(command);
  await signIn(page, organization.technician);

  await page.goto(`/receipts?replaces=${client_id}`);
  await getButton(page, 'Accept 1 line into Van 1').click();

  await expect.poll(() => organization.getQuantity(bin)).toBe(12);
  expect((await organization.getRow('command_results', client_id)).resolution).toBe('replaced');
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('Scan Receipt prompts for settings and refuses a file that is not a photo', async ({
    page,
    organization,
  }) => {
    await openScanReceipt(page, organization);
    await expect(getButton(page, 'Open settings')).toBeVisible();

    await choosePhoto(page, Buffer.from('not a photo'));

    await expect(page.getByRole('alert')).toContainText("That file can't be opened as a photo");
  });
});
