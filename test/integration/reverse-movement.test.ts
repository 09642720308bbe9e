import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { applyMovement, buildReversal, buildTransfer, createIssuedBin } from '../support/movement-commands';
import { buildDelivery, createSentOrder } from '../support/orders';
import { waitForScore } from '../support/scores';

async function createLoss(organization) {
  const bin = await organization.createBin({ quantity: 100 });
  return { bin, movement: await applyMovement(organization, bin, buildAdjust(bin, -4)) };
}

async function createTransfer(organization) {
  const bin = await organization.createBin({ quantity: 5 });
  const outbound = await applyMovement(organization, bin, buildTransfer(bin, 4, organization.warehouseId));
  return { bin, outbound, inbound: await organization.getRow('movements', outbound.paired_movement_id) };
}

/** Orders 10 for an empty bin and receives them all. */
async function createDelivery(organization) {
  const bin = await organization.createBin({ quantity: 0 });
  const [line] = await createSentOrder(organization, [bin], 10);
  return { bin, line, movement: await applyMovement(organization, bin, buildDelivery(line, 10)) };
}

test('a reversal has the type and cost of the original, and a reason', async ({ organization, clock }) => {
  const { bin, movement } = await createLoss(organization);
  await organization.manager.applyCommand({
    kind: 'update_product',
    product_id: bin.product_id,
    unit_cost: 9,
  });
  clock.advanceTime({ hours: 1 });

  const reversal = await applyMovement(organization, bin, buildReversal(movement, 3), organization.manager);

  expect(reversal).toMatchObject({
    type: 'adjust',
    qty_delta: 3,
    unit_cost: 2,
    reason: 'mistake',
    reverses_movement_id: movement.id,
  });
  expect(await organization.getQuantity(bin)).toBe(99);
});

test('a technician cannot reverse', async ({ organization }) => {
  const { movement } = await createLoss(organization);

  expect(await organization.technician.pushCommand(buildReversal(movement, 1))).toMatchObject({
    code: 'forbidden',
  });
});

test.for([
  ['more than remains', { qty: 1.01 }, 'Only 1 left to reverse'],
  ['a stale view of what remains', { seen_qty: 4 }, 'Part of this was just reversed. Go back and check.'],
  ['a negative quantity', { qty: -1 }, 'The quantity must be greater than 0'],
  ['"other" without a note', { reason: 'other', note: ' ' }, 'Say what happened'],
])('a second reversal is refused for %s', async ([, fields, reason], { organization }) => {
  const { movement } = await createLoss(organization);
  await organization.admin.applyCommand(buildReversal(movement, 3));

  expect(await organization.manager.pushCommand(buildReversal(movement, 1, fields))).toMatchObject({
    reason,
  });
});

test('a reversal cannot be reversed', async ({ organization }) => {
  const { bin, movement } = await createLoss(organization);
  const reversal = await applyMovement(organization, bin, buildReversal(movement, 3), organization.manager);

  expect((await organization.manager.pushCommand(buildReversal(reversal, 1))).reason).toBe(
    'A reversal cannot be reversed',
  );
});

test('an issue cannot be reversed, which would avoid the late reduction penalty', async ({
  organization,
}) => {
  const { movement } = await createIssuedBin(organization);

  expect((await organization.manager.pushCommand(buildReversal(movement, 1))).reason).toBe(
    'An issue is corrected, not reversed',
  );
});

test("a count's adjustment cannot be reversed", async ({ organization, clock }) => {
  const bin = await organization.createBin({ quantity: 5 });
  const movement = await applyMovement(organization, bin, buildCount(bin, 3, clock.now().toISOString()));

  expect((await organization.manager.pushCommand(buildReversal(movement, 1))).reason).toMatch(
    /Count the bin again/,
  );
});

test.for(['outbound', 'inbound'])(
  'reversing the %s leg of a transfer reverses both',
  async (legName, { organization }) => {
    const transfer = await createTransfer(organization);
    const { outbound, inbound } = transfer;

    const transfer_group = await organization.manager.applyCommand(buildReversal(transfer[legName], 3));

    const legs = await organization.findRows('movements', { transfer_group });
    expect(legs.sort((left, right) => left.qty_delta - right.qty_delta)).toMatchObject([
      { type: 'transfer_out', qty_delta: -3, bin_id: inbound.bin_id, reverses_movement_id: inbound.id },
      { type: 'transfer_in', qty_delta: 3, bin_id: outbound.bin_id, reverses_movement_id: outbound.id },
    ]);
  },
);

test('a transfer whose parts have left the destination cannot be reversed', async ({ organization }) => {
  const { bin, outbound, inbound } = await createTransfer(organization);
  await organization.manager.applyCommand(buildIssue({ id: inbound.bin_id }, 3));

  expect((await organization.manager.pushCommand(buildReversal(outbound, 2))).reason).toBe('Only 1 on hand');
  expect(await organization.getQuantity(bin)).toBe(1);
});

test.for([
  [3, 'partially_received'],
  [10, 'sent'],
])('reversing %s of a delivery of 10 reopens its order as %s', async ([qty, status], { organization }) => {
  const { line, movement } = await createDelivery(organization);

  await organization.manager.applyCommand(buildReversal(movement, qty, { reason: 'returned to supplier' }));

  expect(await organization.getRow('order_lines', line.id)).toMatchObject({
    qty_received: 10 - qty,
    closed_at: null,
  });
  expect(await organization.getRow('orders', line.order_id)).toMatchObject({ status });
});

test('reversing a delivery that a count found missing explains the variance', async ({
  organization,
  clock,
}) => {
  const { bin, movement } = await createDelivery(organization);
  clock.advanceTime({ hours: 1 });
  const { count_line_id } = await applyMovement(
    organization,
    bin,
    buildCount(bin, 0, clock.now().toISOString()),
  );
  clock.advanceTime({ hours: 1 });

  await organization.manager.applyCommand(
    buildReversal(movement, 10, { already_counted_line_ids: [count_line_id] }),
  );

  expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 0, last_count_variance: 0 });
});

test('reversed opening stock is written off, so its order stays closed', async ({ organization }) => {
  const bin = await organization.createBin({ quantity: 50 });
  const [movement] = await organization.findRows('movements', { bin_id: bin.id });

  await organization.manager.applyCommand(buildReversal(movement, 45));

  expect(await organization.findRows('order_lines')).toMatchObject([
    { qty_received: 5, qty_written_off: 45 },
  ]);
  expect(await organization.findRows('orders')).toMatchObject([{ status: 'closed' }]);
});

test('reading a transfer leg online brings its pair and its reversal', async ({ organization }) => {
  const { bin, outbound, inbound } = await createTransfer(organization);
  const reversal = await applyMovement(organization, bin, buildReversal(outbound, 1), organization.manager);

  const { movements } = (await organization.manager.request('GET', `/api/movements/${outbound.id}`)).json();

  expect(movements.map(({ id }) => id).sort()).toEqual([outbound.id, inbound.id, reversal.id].sort());
});

test('the reversed part of an adjustment leaves the score', async ({ organization, server }) => {
  const bin = await organization.createBin({ quantity: 101 });
  const movement = await applyMovement(organization, bin, buildAdjust(bin, -20));

  await organization.manager.applyCommand(buildReversal(movement, 19));

  expect(await waitForScore(server, organization)).toMatchObject({ score: 99 });
});

test('a reversed purchase stays linked to its receipt', async ({ organization, server, clock }) => {
  const bin = await organization.createBin({ quantity: 5 });
  const receipt_id = randomUUID();
  await server.query(
    `insert into receipts
       (org_id, id, version, location_id, photo_id, image_url, status, member_id, uploaded_at, reading_updated_at)
     values ($1, $2, 1, $3, $2, '', 'review', $4, $5, $5)`,
    [organization.id, receipt_id, bin.location_id, organization.technician.id, clock.now()],
  );
  const lines = [{ description: 'Elbow', product_id: bin.product_id, qty: 4, unit_cost: 1.25 }];
  const movement = await applyMovement(organization, bin, { kind: 'accept_receipt', receipt_id, lines });

  const reversal = await applyMovement(organization, bin, buildReversal(movement, 1), organization.manager);

  expect(reversal).toMatchObject({ type: 'receipt_scan', qty_delta: -1, unit_cost: 1.25, receipt_id });
});

test('the transfer that moved a bin to another shelf cannot be reversed', async ({ organization }) => {
  const { manager } = organization;
  const bin = await organization.createBin();
  const movement = await applyMovement(
    organization,
    bin,
    { kind: 'move_bin', bin_id: bin.id, code: 'B' },
    manager,
  );

  expect((await manager.pushCommand(buildReversal(movement, 1))).reason).toMatch(/now the same bin/);
});

test("a reversed transfer returns to its bin's new shelf", async ({ organization }) => {
  const { bin, outbound } = await createTransfer(organization);
  await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B' });

  await organization.manager.applyCommand(buildReversal(outbound, 4));

  expect(await organization.findRows('bins', { code: 'B' })).toMatchObject([{ quantity: 5 }]);
});
