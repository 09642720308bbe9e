import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import {
  buildPurchaseOrder,
  createApprovedLines,
  createPurchaseOrder,
  createSupplier,
} from '../support/purchasing';

function buildAssignment(supplier_id, line) {
  return { kind: 'set_product_suppliers', supplier_id, lines: [line] };
}

async function createDuplicates(organization) {
  return {
    kind: 'merge_products',
    product_id: await organization.createProduct(),
    duplicate_product_id: await organization.createProduct(),
  };
}

test.for(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', ''])(
  'the email %j is refused',
  async (email, { organization }) => {
    await expect(createSupplier(organization, [], { email })).rejects.toThrow('Enter an email like');
  },
);

test('an edit changes only the fields that it carries', async ({ organization }) => {
  const supplier_id = await createSupplier(organization, [], { account_number: '007' });
  await organization.manager.applyCommand({
    kind: 'update_supplier',
    supplier_id,
    email: ' New@Example.com ',
  });
  expect(await organization.getRow('suppliers', supplier_id)).toMatchObject({
    name: 'Northside Pipe',
    email: 'new@example.com',
    account_number: '007',
  });
});

test.for([0, -10, 2.5, 100_001])('a pack size of %d is refused', async (pack_size, { organization }) => {
  const product_id = await organization.createProduct();
  await expect(createSupplier(organization, [{ product_id, pack_size }])).rejects.toThrow('whole number');
});

test('setting a pack size keeps the part number', async ({ organization }) => {
  const product_id = await organization.createProduct();
  const supplierId = await createSupplier(organization, [{ product_id, part_number: 'N-1' }]);
  await organization.manager.applyCommand(buildAssignment(supplierId, { product_id, pack_size: 5 }));
  expect(await organization.getRow('product_suppliers', product_id)).toMatchObject({
    part_number: 'N-1',
    pack_size: 5,
  });
});

test('a pack size for the parts of several suppliers changes nothing else', async ({ organization }) => {
  const elbowId = await organization.createProduct();
  const teeId = await organization.createProduct();
  const elbowSupplierId = await createSupplier(organization, [{ product_id: elbowId, part_number: 'N-1' }]);
  const teeSupplierId = await createSupplier(organization, [{ product_id: teeId, part_number: 'H-2' }]);

  await organization.manager.applyCommand({
    kind: 'set_product_suppliers',
    lines: [elbowId, teeId].map((product_id) => ({ product_id, pack_size: 25 })),
  });

  expect([
    await organization.getRow('product_suppliers', elbowId),
    await organization.getRow('product_suppliers', teeId),
  ]).toMatchObject([
    { supplier_id: elbowSupplierId, part_number: 'N-1', pack_size: 25 },
    { supplier_id: teeSupplierId, part_number: 'H-2', pack_size: 25 },
  ]);
});

test("a new supplier does not inherit the old one's part number and pack size", async ({ organization }) => {
  const product_id = await organization.createProduct();
  await createSupplier(organization, [{ product_id, part_number: 'N-1', pack_size: 5 }]);
  const supplier_id = await createSupplier(organization, [{ product_id }]);
  expect(await organization.getRow('product_suppliers', product_id)).toMatchObject({
    supplier_id,
    part_number: null,
    pack_size: null,
  });
});

test("a part is ordered from its merged duplicate's supplier", async ({ organization }) => {
  const merge = await createDuplicates(organization);
  const product_id = merge.duplicate_product_id;
  const supplierId = await createSupplier(organization, [{ product_id, part_number: 'N-1' }]);
  const lines = await createApprovedLines(organization, [{ product_id, qty: 3 }]);
  await organization.manager.applyCommand(merge);

  await organization.manager.applyCommand(buildPurchaseOrder(supplierId, lines));

  const { sku } = await organization.getRow('products', merge.product_id);
  expect(await organization.findRows('purchase_order_lines')).toMatchObject([{ sku, part_number: 'N-1' }]);
});

test('a queued assignment of a merged part applies to the part that stayed', async ({ organization }) => {
  const merge = await createDuplicates(organization);
  await organization.manager.applyCommand(merge);
  await createSupplier(organization, [{ product_id: merge.duplicate_product_id }]);
  expect(await organization.findRows('product_suppliers')).toMatchObject([{ id: merge.product_id }]);
});

test('a technician pulls pack sizes, but no suppliers or purchase orders', async ({ organization }) => {
  await createPurchaseOrder(organization);
  expect((await organization.technician.pullPage()).changes).toMatchObject({
    suppliers: [],
    purchase_orders: [],
    product_suppliers: [{ pack_size: 10 }],
  });
});

test('a technician is refused every purchasing command', async ({ organization }) => {
  const id = randomUUID();
  const results = await organization.technician.pushCommands([
    { kind: 'create_supplier', supplier_id: id, name: 'Mine', email: 'me@example.com' },
    { kind: 'update_supplier', supplier_id: id },
    buildAssignment(null, { product_id: id }),
    { kind: 'approve_orders', orders: [] },
    buildPurchaseOrder(id, []),
    { kind: 'mark_purchase_order_sent', purchase_order_id: id },
    { kind: 'cancel_purchase_order', purchase_order_id: id },
    { kind: 'pick_from_warehouse', warehouse_id: organization.warehouseId, order_line_ids: [] },
    { kind: 'release_pick_lines', lines: [] },
  ]);
  expect(new Set(results.map((result) => result.code))).toEqual(new Set(['forbidden']));
});

test("an edit of a merged part leaves the kept part's own supplier alone", async ({ organization }) => {
  const merge = await createDuplicates(organization);
  await createSupplier(organization, [{ product_id: merge.product_id, part_number: 'KEPT-1' }]);
  await organization.manager.applyCommand(merge);

  await organization.manager.pushCommand({
    kind: 'set_product_suppliers',
    lines: [{ product_id: merge.duplicate_product_id, part_number: 'DUP-1' }],
  });

  expect(await organization.findRows('product_suppliers')).toMatchObject([{ part_number: 'KEPT-1' }]);
});
