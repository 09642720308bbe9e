import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { buildDelivery, createSentOrder, findOrder } from '../support/orders';
import { createPurchaseOrder } from '../support/purchasing';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange } from '../support/units';

/** `line` is an external order's 80 for a `bin` of Van 1 that holds 5. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin()),
  line: async ({ organization, bin }, provide) =>
    provide((await createSentOrder(organization, [bin], 80))[0]),
});

function buildEdit({ order_id, id }, qty, fields = {}) {
  return { kind: 'edit_external_order', order_id, changed_lines: [{ order_line_id: id, qty }], ...fields };
}

function buildCancellation({ order_id }) {
  return { kind: 'cancel_external_order', order_id };
}

describe('editing', () => {
  test('80 to 8 lets a delivery of 8 close the order, with no write-off', async ({ organization, line }) => {
    await organization.manager.applyCommand(buildEdit(line, 8));
    await organization.technician.applyCommand(buildDelivery(line, 8));

    expect(await findOrder(organization, { id: line.order_id })).toMatchObject({
      status: 'closed',
      reference: 'PO 77',
      lines: [{ qty_ordered: 8, qty_written_off: 0 }],
    });
  });

  test('replaces a part and the number', async ({ organization, line }) => {
    const product_id = await organization.createProduct({ name: 'Wax ring', unit_cost: 3 });

    await organization.manager.applyCommand(
      buildEdit(line, 0, { reference: 'PO 78', added_lines: [{ product_id, qty: 2 }] }),
    );

    expect(await findOrder(organization, { id: line.order_id })).toMatchObject({
      reference: 'PO 78',
      lines: [{ product_id, qty_ordered: 2, unit_cost: 3 }],
    });
  });

  test('a part that is removed and added again has only its new quantity', async ({
    organization,
    bin,
    line,
  }) => {
    const added_lines = [{ product_id: bin.product_id, code: bin.code, qty: 2 }];

    await organization.manager.applyCommand(buildEdit(line, 0, { added_lines }));

    expect((await findOrder(organization, { id: line.order_id })).lines).toMatchObject([{ qty_ordered: 2 }]);
  });

  test('works offline on an order that has not synced yet', async ({ organization, bin }) => {
    const device = await createSyncedDevice(organization.manager);
    const order_id = randomUUID();
    const lines = [{ product_id: bin.product_id, qty: 80 }];
    await device.submitCommand({
      kind: 'create_external_order',
      order_id,
      location_id: bin.location_id,
      lines,
    });

    await device.submitCommand(buildEdit(device.snapshot.findRows('order_lines', { order_id })[0], 8));
    await device.synchronize();

    expect((await findOrder(organization, { id: order_id })).lines).toMatchObject([{ qty_ordered: 8 }]);
  });

  test('a queued edit follows a change of unit', async ({ organization, bin, line }) => {
    await organization.manager.applyCommand(buildUnitChange(bin));

    await organization.manager.applyCommand(buildEdit(line, 8));

    expect((await findOrder(organization, { id: line.order_id })).lines).toMatchObject([
      { qty_ordered: 800 },
    ]);
  });

  test.for([
    [0, 'That is the only part. Cancel the order instead.'],
    [-1, expect.any(String)],
    [1.234, expect.any(String)],
  ])('to %s is refused', async ([qty, reason], { organization, line }) => {
    expect(await organization.manager.pushCommand(buildEdit(line, qty))).toMatchObject({
      code: 'invalid',
      reason,
    });
  });
});

test.for([
  ['edited', (line) => buildEdit(line, 8)],
  ['cancelled', buildCancellation],
])('it cannot be %s once something is received', async ([, buildCommand], { organization, line }) => {
  await organization.technician.applyCommand(buildDelivery(line, 1));

  expect((await organization.manager.pushCommand(buildCommand(line))).reason).toBe(
    'Part of this order has already arrived',
  );
});

describe('cancelling', () => {
  test('is refused for an order that a supplier was emailed', async ({ organization }) => {
    const { id, line } = await createPurchaseOrder(organization);
    await organization.manager.applyCommand({ kind: 'mark_purchase_order_sent', purchase_order_id: id });

    expect((await organization.manager.pushCommand(buildCancellation(line))).reason).toBe(
      'This order has already been sent',
    );
  });

  test('ends the order without a movement', async ({ organization, line }) => {
    await organization.manager.applyCommand(buildCancellation(line));

    expect(await organization.getRow('orders', line.order_id)).toMatchObject({ status: 'rejected' });
    expect(await organization.findRows('movements', { order_line_id: line.id })).toEqual([]);
  });

  test('flags a delivery that was queued before it', async ({ organization, line }) => {
    await organization.manager.applyCommand(buildCancellation(line));

    expect((await organization.technician.pushCommand(buildDelivery(line, 8))).reason).toBe(
      'This order was cancelled',
    );
  });
});
