import { randomUUID } from 'node:crypto';
import { findCodeMatches } from '@fti/domain/codes/barcode-lookup';
import { encodeShelfLabel } from '@fti/domain/codes/shelf-label';
import { MAX_BARCODES_PER_PRODUCT } from '@fti/domain/commands/barcodes/link-barcode';
import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { createSyncedDevice } from '../support/test-device';

const UPC = '042100005264';

const test = baseTest.extend({
  productId: async ({ organization }, provide) => provide(await organization.createProduct({ barcode: UPC })),
});

function buildLink(product_id, barcode, pack_quantity = 1) {
  return { kind: 'link_barcode', product_id, barcode, pack_quantity };
}

function buildUnlink(product_id, barcode) {
  return { kind: 'unlink_barcode', product_id, barcode };
}

test('a link made offline scans at once', async ({ organization, productId }) => {
  const device = await createSyncedDevice(organization.technician);

  await device.queueCommand(buildLink(productId, 'BOX', 25));

  expect(findCodeMatches(device.snapshot, 'BOX')).toMatchObject([
    { product: { id: productId }, quantity: 25 },
  ]);
});

test('two technicians who link one code make one link', async ({ organization, productId }) => {
  await organization.technician.applyCommand(buildLink(productId, 'BOX', 25));
  await organization.otherTechnician.applyCommand(buildLink(productId, 'BOX', 25));

  expect((await organization.getRow('products', productId)).extra_barcodes).toEqual([
    { barcode: 'BOX', pack_quantity: 25 },
  ]);
});

test('a GS1 code is linked without its lot number', async ({ organization }) => {
  const productId = await organization.createProduct();

  await organization.technician.applyCommand(buildLink(productId, `(01)00${UPC}(10)L7`));

  expect((await organization.getRow('products', productId)).barcode).toBe(`00${UPC}`);
});

test.for([
  ['a blank code', ' ', 1, /Enter a barcode/],
  ['a pack of 0', 'BOX', 0, /0/],
  ['another pack quantity for a linked code', `0${UPC}`, 10, /already counts as 1/],
  ['a shelf label', encodeShelfLabel('0b7e4c52-91af-4d3e-8a60-5f2c1d9e7b34', 'A'), 1, /shelf label/],
])(
  'linking %s is rejected',
  async ([, barcode, packQuantity, expectedReason], { organization, productId }) => {
    const result = await organization.technician.pushCommand(buildLink(productId, barcode, packQuantity));

    expect(result).toMatchObject({ status: 'rejected', reason: expect.stringMatching(expectedReason) });
  },
);

test('a link past the limit is rejected', async ({ organization, productId }) => {
  const links = Array.from({ length: MAX_BARCODES_PER_PRODUCT }, (_, index) =>
    buildLink(productId, `C${index}`),
  );

  const results = await organization.technician.pushCommands(links);

  expect(results.slice(-2).map(({ status }) => status)).toEqual(['applied', 'rejected']);
});

test.for([
  ['a manager', UPC],
  ['a colleague', 'BOX'],
])(
  'linking it again does not let a technician unlink the barcode of %s',
  async ([, barcode], { organization, productId }) => {
    await organization.otherTechnician.applyCommand(buildLink(productId, 'BOX'));
    await organization.technician.applyCommand(buildLink(productId, barcode));

    const result = await organization.technician.pushCommand(buildUnlink(productId, barcode));

    expect(result).toMatchObject({
      status: 'rejected',
      reason: 'Only a manager can unlink a barcode that someone else added',
    });
  },
);

test("a technician unlinks another part's barcode that they linked", async ({ organization, productId }) => {
  const wrongProductId = await organization.createProduct();
  await organization.technician.applyCommand(buildLink(wrongProductId, UPC));
  const device = await createSyncedDevice(organization.technician);

  await device.queueCommand(buildUnlink(wrongProductId, UPC));
  await device.synchronize();

  expect(findCodeMatches(device.snapshot, UPC)).toMatchObject([{ product: { id: productId } }]);
});

test('a technician unlinks the barcode of a part that they created', async ({ organization }) => {
  const product_id = randomUUID();
  const fields = { product_id, name: 'Wax ring', barcode: UPC, unit_cost: 0, off_catalog: true };
  await organization.technician.applyCommand({ kind: 'create_product', ...fields });

  await organization.technician.applyCommand(buildUnlink(product_id, UPC));

  expect((await organization.getRow('products', product_id)).barcode).toBeNull();
});

test('an unlink that a manager has already made is not rejected', async ({ organization, productId }) => {
  await organization.technician.applyCommand(buildLink(productId, 'BOX'));
  await organization.manager.applyCommand(buildUnlink(productId, 'BOX'));

  const result = await organization.technician.pushCommand(buildUnlink(productId, 'BOX'));

  expect(result.status).toBe('applied');
});

test.for([
  ['follows a barcode that the merge moved', 'BOX', 'applied'],
  ["leaves the kept part's own barcode", UPC, 'rejected'],
])(
  "after a merge, a technician's unlink %s",
  async ([, barcode, expectedStatus], { organization, productId }) => {
    const duplicate_product_id = await organization.createProduct();
    await organization.technician.applyCommand(buildLink(duplicate_product_id, barcode));
    await organization.manager.applyCommand({
      kind: 'merge_products',
      duplicate_product_id,
      product_id: productId,
    });

    const result = await organization.technician.pushCommand(buildUnlink(duplicate_product_id, barcode));

    expect(result.status).toBe(expectedStatus);
    expect(await organization.getRow('products', productId)).toMatchObject({
      barcode: UPC,
      extra_barcodes: [],
    });
  },
);

test('a manager unlinks one code and the others stay', async ({ organization, productId }) => {
  await organization.technician.applyCommand(buildLink(productId, 'BOX', 25));

  await organization.manager.applyCommand({
    kind: 'unlink_barcode',
    product_id: productId,
    barcode: `0${UPC}`,
  });

  expect(await organization.getRow('products', productId)).toMatchObject({
    barcode: null,
    extra_barcodes: [{ barcode: 'BOX' }],
  });
});
