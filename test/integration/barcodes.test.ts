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

test('a technician cannot unlink', async ({ organization, productId }) => {
  const result = await organization.technician.pushCommand({
    kind: 'unlink_barcode',
    product_id: productId,
    barcode: UPC,
  });

  expect(result).toMatchObject({ status: 'rejected', reason: 'Only a manager can do this' });
});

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
