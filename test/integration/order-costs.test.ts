import { randomUUID } from 'node:crypto';
import { listOrderItems } from '@fti/domain/fleet/order-attention';
import { calculateOrderValue } from '@fti/domain/orders/order-lines';
import { describe, expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { buildDelivery, createSentOrder } from '../support/orders';
import {
  buildPurchaseOrder,
  createApprovedLines,
  createSupplier,
  getOrderOfLine,
  requestMail,
} from '../support/purchasing';
import { createSyncedDevice } from '../support/test-device';

// Every order is for 25. They are worth $56.25 at the first cost of $2.25, and $62.50 at $2.50.
const test = baseTest.extend({
  bin: async ({ organization }, provide) =>
    provide(await organization.createBin({ quantity: 0, unit_cost: 2.25 })),
  async approvedLine({ organization, bin }, provide) {
    const [line] = await createApprovedLines(organization, [{ product_id: bin.product_id, qty: 25 }]);
    await provide(line);
  },
});

function changeCost({ manager }, { product_id }, unit_cost = 2.5) {
  return manager.applyCommand({ kind: 'update_product', product_id, unit_cost });
}

async function getShownValue(organization, { id }) {
  const { snapshot } = await createSyncedDevice(organization.technician);
  return calculateOrderValue(snapshot, [snapshot.getRow('order_lines', id)]);
}

async function placeWithSupplier(organization, line) {
  const supplierId = await createSupplier(organization, [{ product_id: line.product_id }]);
  const command = buildPurchaseOrder(supplierId, [line]);
  await organization.manager.applyCommand(command);
  return command.purchase_order_id;
}

describe("an order's value after a cost change", () => {
  test('stays as mailed once the order is closed', async ({ organization, approvedLine }) => {
    await requestMail(organization.manager, await placeWithSupplier(organization, approvedLine));
    await expect.poll(() => getOrderOfLine(organization, approvedLine)).toMatchObject({ status: 'sent' });
    await organization.technician.applyCommand(buildDelivery(approvedLine, 25));

    await changeCost(organization, approvedLine);

    expect(await getShownValue(organization, approvedLine)).toBe(56.25);
  });

  test('follows the catalog until the order is placed', async ({ organization, approvedLine }) => {
    await changeCost(organization, approvedLine);

    expect(await getShownValue(organization, approvedLine)).toBe(62.5);
  });

  test('follows the catalog again after a withdrawal', async ({ organization, approvedLine }) => {
    const purchase_order_id = await placeWithSupplier(organization, approvedLine);
    await organization.manager.applyCommand({ kind: 'cancel_purchase_order', purchase_order_id });

    await changeCost(organization, approvedLine);

    expect(await getShownValue(organization, approvedLine)).toBe(62.5);
  });

  test.for(['mark_order_sent', 'reject_order'])(
    'stays as it was at %s',
    async (kind, { organization, approvedLine }) => {
      await organization.manager.applyCommand({ kind, order_id: approvedLine.order_id });

      await changeCost(organization, approvedLine);

      expect(await getShownValue(organization, approvedLine)).toBe(56.25);
    },
  );

  test('stays as it was at the handover', async ({ organization, approvedLine }) => {
    const { manager, warehouseId } = organization;
    const { id, order_id, product_id } = approvedLine;
    const sourceBin = await organization.createBin({ location_id: warehouseId, product_id, quantity: 25 });
    await manager.applyCommand({
      kind: 'pick_from_warehouse',
      warehouse_id: warehouseId,
      order_line_ids: [id],
    });
    await manager.applyCommand({
      kind: 'hand_over_order',
      order_id,
      lines: [{ order_line_id: id, from_bin_id: sourceBin.id, qty: 25, seen_remaining_qty: 25 }],
    });

    await changeCost(organization, approvedLine);

    expect(await getShownValue(organization, approvedLine)).toBe(56.25);
  });

  test('stays as it was for opening stock', async ({ organization }) => {
    const bin = await organization.createBin({ quantity: 25, unit_cost: 2.25 });

    await changeCost(organization, bin);

    const [line] = await organization.findRows('order_lines');
    expect(await getShownValue(organization, line)).toBe(56.25);
  });

  test('stays as entered for an external order that syncs later', async ({ organization, bin, clock }) => {
    const device = await createSyncedDevice(organization.manager);
    await device.queueCommand({
      kind: 'create_external_order',
      order_id: randomUUID(),
      location_id: bin.location_id,
      lines: [{ product_id: bin.product_id, qty: 25 }],
    });
    clock.advanceTime({ minutes: 5 });

    await changeCost(organization, bin);
    await device.synchronize();

    const [line] = await organization.findRows('order_lines');
    expect(await getShownValue(organization, line)).toBe(56.25);
  });

  test('stays as ordered in the item for a late order', async ({ organization, bin, clock }) => {
    await createSentOrder(organization, [bin], 25);
    clock.advanceTime({ days: 8 });

    await changeCost(organization, bin);

    const { snapshot } = await createSyncedDevice(organization.manager);
    expect(listOrderItems(snapshot, clock.now().toISOString())).toMatchObject([
      { kind: 'late_orders', value: 56.25 },
    ]);
  });
});

test("a merge into a part of another cost keeps a sent order's value", async ({ organization, bin }) => {
  const [line] = await createSentOrder(organization, [bin], 25);

  await organization.manager.applyCommand({
    kind: 'merge_products',
    duplicate_product_id: bin.product_id,
    product_id: await organization.createProduct({ unit_cost: 2.5 }),
  });

  expect(await getShownValue(organization, line)).toBe(56.25);
});

test("an order's value equals its purchase order's total of rounded lines", async ({ organization }) => {
  const parts = [];
  for (const name of ['Screw', 'Washer'])
    parts.push({ product_id: await organization.createProduct({ name, unit_cost: 0.125 }) });
  const lines = await createApprovedLines(
    organization,
    parts.map((part) => ({ ...part, qty: 1 })),
  );

  await organization.manager.applyCommand(
    buildPurchaseOrder(await createSupplier(organization, parts), lines),
  );

  const { snapshot } = await createSyncedDevice(organization.manager);
  expect(snapshot.listRows('purchase_orders')).toMatchObject([{ total: 0.26 }]);
  expect(calculateOrderValue(snapshot, snapshot.listRows('order_lines'))).toBe(0.26);
});

test('a delivery is posted at the ordered cost', async ({ organization, bin }) => {
  const [line] = await createSentOrder(organization, [bin], 25);
  await changeCost(organization, bin);

  await organization.technician.applyCommand(buildDelivery(line, 25));

  expect(await organization.findRows('movements')).toMatchObject([{ qty_delta: 25, unit_cost: 2.25 }]);
});

test('a delivery of a part that was unpriced when ordered is posted at its catalog cost', async ({
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 0, unit_cost: 0 });
  const [line] = await createSentOrder(organization, [bin], 25);
  await changeCost(organization, bin);

  await organization.technician.applyCommand(buildDelivery(line, 25));

  expect(await organization.findRows('movements')).toMatchObject([{ qty_delta: 25, unit_cost: 2.5 }]);
});
