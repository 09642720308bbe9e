import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { buildDelivery, buildProposal, findOrder, LOW_BIN } from '../support/orders';
import {
  buildPurchaseOrder,
  createApprovedLines,
  createSupplier,
  getOrderOfLine,
  readPageTexts,
} from '../support/purchasing';

function buildPick({ warehouseId }, lines) {
  return {
    kind: 'pick_from_warehouse',
    warehouse_id: warehouseId,
    order_line_ids: lines.map(({ id }) => id),
  };
}

/** Puts a line of 8 for Van 1, which holds 2, on the pick list of a warehouse that holds `quantity`. */
async function createPickLine(organization, quantity = 20) {
  const vanBin = await organization.createBin(LOW_BIN);
  const { product_id } = vanBin;
  const warehouseBin = await organization.createBin({
    location_id: organization.warehouseId,
    product_id,
    quantity,
  });
  const [line] = await createApprovedLines(organization, [{ product_id, qty: 8 }]);
  await organization.manager.applyCommand(buildPick(organization, [line]));
  return { line, vanBin, warehouseBin };
}

function buildHandover({ line, warehouseBin }, qty, seen_remaining_qty = 8) {
  return {
    kind: 'hand_over_order',
    order_id: line.order_id,
    lines: [{ order_line_id: line.id, from_bin_id: warehouseBin.id, qty, seen_remaining_qty }],
  };
}

function buildRelease({ line }, qty, seen_remaining_qty = 8) {
  return { kind: 'release_pick_lines', lines: [{ order_line_id: line.id, qty, seen_remaining_qty }] };
}

async function getQuantities(organization, { vanBin, warehouseBin }) {
  return {
    van: await organization.getQuantity(vanBin),
    warehouse: await organization.getQuantity(warehouseBin),
  };
}

async function reverseHandover(organization, qty) {
  const [{ id }] = await organization.findRows('movements', { type: 'transfer_in' });
  await organization.manager.applyCommand({
    kind: 'reverse_movement',
    movement_id: id,
    qty,
    reason: 'mistake',
  });
}

test('a handover posts a transfer pair against the line and closes the order', async ({ organization }) => {
  const pick = await createPickLine(organization);

  const clientId = await organization.manager.applyCommand(buildHandover(pick, 8));

  expect(await getQuantities(organization, pick)).toEqual({ van: 10, warehouse: 12 });
  expect(
    await organization.findRows('movements', { order_line_id: pick.line.id, transfer_group: clientId }),
  ).toHaveLength(2);
  expect(await getOrderOfLine(organization, pick.line)).toMatchObject({ status: 'closed' });
});

test('a line can be picked from two shelves', async ({ organization }) => {
  const pick = await createPickLine(organization, 5);
  const secondBin = await organization.createBin({
    location_id: organization.warehouseId,
    product_id: pick.line.product_id,
    code: 'B',
  });
  const handover = buildHandover(pick, 5);
  handover.lines.push({ ...handover.lines[0], from_bin_id: secondBin.id, qty: 3 });

  await organization.manager.applyCommand(handover);

  expect(await getQuantities(organization, pick)).toEqual({ van: 10, warehouse: 0 });
  expect(await organization.getQuantity(secondBin)).toBe(2);
});

test.for([
  [5, 6, 'Only 5 on hand'],
  [20, 9, 'Only 8 left to hand over of 1/2 in. PEX elbow'],
])(
  'with %d in the warehouse, handing over %d is refused',
  async ([quantity, qty, expectedReason], { organization }) => {
    const pick = await createPickLine(organization, quantity);
    expect((await organization.manager.pushCommand(buildHandover(pick, qty))).reason).toBe(expectedReason);
  },
);

test("another part's bin is refused as the source", async ({ organization }) => {
  const { line } = await createPickLine(organization);
  const warehouseBin = await organization.createBin({ location_id: organization.warehouseId });
  expect((await organization.manager.pushCommand(buildHandover({ line, warehouseBin }, 1))).code).toBe(
    'invalid',
  );
});

test('two managers who confirm the same partial handover move it once', async ({ organization }) => {
  const pick = await createPickLine(organization);
  await Promise.all(
    [organization.manager, organization.admin].map((member) => member.pushCommand(buildHandover(pick, 3))),
  );
  expect(await getQuantities(organization, pick)).toEqual({ van: 5, warehouse: 17 });
});

test.for([0, 3])(
  'after %d are handed over, the order cannot be sent or received',
  async (qty, { organization }) => {
    const pick = await createPickLine(organization);
    if (qty > 0) await organization.manager.applyCommand(buildHandover(pick, qty));

    const results = await organization.manager.pushCommands([
      { kind: 'mark_order_sent', order_id: pick.line.order_id },
      buildDelivery(pick.line, 1),
    ]);

    expect(results).toMatchObject([{ code: 'conflict' }, { code: 'conflict' }]);
  },
);

test('a warehouse cannot fill its own order', async ({ organization }) => {
  const lines = await createApprovedLines(
    organization,
    [{ product_id: await organization.createProduct(), qty: 1 }],
    organization.warehouseId,
  );
  expect((await organization.manager.pushCommand(buildPick(organization, lines))).reason).toBe(
    'Warehouse cannot be restocked from itself',
  );
});

test('a shortfall goes on to a supplier, which closes the handed-over order', async ({ organization }) => {
  const pick = await createPickLine(organization, 5);
  const supplierId = await createSupplier(organization, [{ product_id: pick.line.product_id }]);
  await organization.manager.applyCommand(buildHandover(pick, 5));

  await organization.manager.applyCommand(buildRelease(pick, 3, 3));
  const { lines } = await findOrder(organization, { status: 'approved' });
  await organization.manager.applyCommand(buildPurchaseOrder(supplierId, lines));

  expect(await organization.findRows('purchase_order_lines')).toMatchObject([{ qty: 3 }]);
  expect(await findOrder(organization, { id: pick.line.order_id })).toMatchObject({
    status: 'closed',
    lines: [{ qty_ordered: 5, qty_received: 5 }],
  });
});

test('a shortfall is released once, and its bin is not proposed again', async ({ organization }) => {
  const pick = await createPickLine(organization, 5);

  await organization.manager.pushCommands([
    buildRelease(pick, 3),
    buildRelease(pick, 3),
    buildProposal(organization.vanId),
  ]);

  const lines = await organization.findRows('order_lines', { bin_id: pick.vanBin.id, qty_received: 0 });
  expect(lines.map((line) => line.qty_ordered).sort()).toEqual([3, 5]);
});

test('an order taken off the pick list is an ordinary approved order again', async ({ organization }) => {
  const pick = await createPickLine(organization);
  await organization.manager.applyCommand(buildRelease(pick, 8));
  expect(await organization.findRows('orders', { status: 'approved' })).toMatchObject([
    { id: pick.line.order_id, warehouse_id: null, reference: null },
  ]);
});

test.for([
  [3, 'partially_received'],
  [8, 'approved'],
])(
  'reversing %d of a handover leaves the order %s on the pick list',
  async ([qty, status], { organization }) => {
    const pick = await createPickLine(organization);
    await organization.manager.applyCommand(buildHandover(pick, 8));

    await reverseHandover(organization, qty);

    expect(await getQuantities(organization, pick)).toEqual({ van: 10 - qty, warehouse: 12 + qty });
    expect(await findOrder(organization, { warehouse_id: organization.warehouseId })).toMatchObject({
      status,
      closed_at: null,
      lines: [{ qty_received: 8 - qty, closed_at: null }],
    });
  },
);

test('the printed pick list is in shelf order, and shares scarce stock between vans', async ({
  organization,
}) => {
  const { manager, warehouseId: location_id } = organization;
  const bins = [
    await organization.createBin({ location_id, code: 'A10', name: 'Ball valve', quantity: 20 }),
    await organization.createBin({ location_id, code: 'A2', name: 'Wax ring', quantity: 5 }),
  ];
  const parts = bins.map(({ product_id }) => ({ product_id, qty: 4 }));
  for (const vanId of [organization.vanId, organization.otherVanId]) {
    await manager.applyCommand(
      buildPick(organization, await createApprovedLines(organization, parts, vanId)),
    );
  }

  const { rawPayload } = await manager.request('GET', `/api/locations/${location_id}/pick-list`);

  expect((await readPageTexts(rawPayload))[0]).toMatch(
    /all locations.*A2 Wax ring \S+ 5 each _+ A10 Ball valve \S+ 8 each.*Shortfalls for Van 2.*Wax ring \S+ 3 each/,
  );
});
