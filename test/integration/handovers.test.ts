import { listHandovers } from '@fti/mobile/data/queries/handovers';
import { describe, expect } from 'vitest';
import { unassignVan } from '../support/assignments';
import { test as baseTest } from '../support/fixtures';
import { readAttentionItems } from '../support/fleet';
import { buildConfirmation, buildDispute, buildSettlement, loadVan } from '../support/handovers';
import { createApprovedLines } from '../support/purchasing';
import { buildRequest, readRequests } from '../support/requests';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange, readCurrentRow } from '../support/units';

/** Van 1 holds 10 and the warehouse 20, at $2 each. `movement` then moves 4 onto the van. */
const test = baseTest.extend({
  vanBin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 10 })),
  warehouseBin: async ({ organization, vanBin: { product_id } }, provide) =>
    provide(
      await organization.createBin({ location_id: organization.warehouseId, product_id, quantity: 20 }),
    ),
  async movement({ organization, clock, warehouseBin }, provide) {
    clock.advanceTime({ minutes: 1 });
    const movement = await loadVan(organization, warehouseBin, 4);
    clock.advanceTime({ minutes: 1 });
    await provide(movement);
  },
  technician: ({ organization }, provide) => provide(organization.technician),
  readQuantities: ({ organization, vanBin, warehouseBin }, provide) =>
    provide(async () => ({
      van: (await readCurrentRow(organization, 'bins', vanBin.id)).quantity,
      warehouse: (await readCurrentRow(organization, 'bins', warehouseBin.id)).quantity,
    })),
});

async function readHandovers(member) {
  return listHandovers((await createSyncedDevice(member)).snapshot);
}

async function readAnswer(organization) {
  return (await organization.findRows('handover_answers'))[0];
}

async function settleHandover(organization, settlement) {
  return organization.manager.pushCommand(buildSettlement(await readAnswer(organization), settlement));
}

/** Returns the value of the adjustments that cost each location points. */
async function readAdjustedValues({ manager, vanId, warehouseId }) {
  const readValue = async (id) =>
    (await manager.request('GET', `/api/locations/${id}/score`)).json().adjusted_value;
  return { van: await readValue(vanId), warehouse: await readValue(warehouseId) };
}

function buildCount({ id, location_id }, counted, system, counted_at) {
  return { kind: 'count', location_id, lines: [{ bin_id: id, counted, system, counted_at }] };
}

function assignColleague({ admin, vanId, otherTechnician }) {
  return admin.applyCommand({
    kind: 'update_location',
    location_id: vanId,
    add_member_ids: [otherTechnician.id],
  });
}

describe("a technician's handovers", () => {
  test("list another member's transfer onto the van", async ({ technician, movement }) => {
    expect(await readHandovers(technician)).toMatchObject([
      { lines: [{ movement_id: movement.id, qty: 4 }], answer: undefined },
    ]);
  });

  test('leave out a move to another shelf', async ({ organization, technician, vanBin }) => {
    await organization.manager.applyCommand({ kind: 'move_bin', bin_id: vanBin.id, code: 'Z' });

    expect(await readHandovers(technician)).toEqual([]);
  });

  test('leave out a transfer that was reversed', async ({ organization, technician, movement }) => {
    await organization.manager.applyCommand({
      kind: 'reverse_movement',
      movement_id: movement.id,
      qty: 4,
      reason: 'mistake',
    });

    expect(await readHandovers(technician)).toEqual([]);
  });

  test('leave out what came before the van changed hands', async ({ organization, movement }) => {
    const { admin, otherTechnician } = organization;

    await admin.applyCommand({
      kind: 'update_location',
      location_id: movement.location_id,
      assigned_member_ids: [otherTechnician.id],
    });

    expect(await readHandovers(otherTechnician)).toEqual([]);
  });
});

describe('answering', () => {
  test('a confirmation needs no manager', async ({ organization, technician, movement }) => {
    await technician.applyCommand(buildConfirmation(movement));

    expect(await readAttentionItems(organization, 'disputed_handover')).toEqual([]);
  });

  test('a dispute that was queued offline reaches the managers, and moves no stock', async ({
    organization,
    technician,
    movement,
    readQuantities,
  }) => {
    const device = await createSyncedDevice(technician);

    await device.queueCommand(buildDispute(movement, 1));
    await device.synchronize();

    expect(await readAttentionItems(organization, 'disputed_handover')).toMatchObject([
      { locationId: organization.vanId, value: 6 },
    ]);
    expect(await readQuantities()).toEqual({ van: 14, warehouse: 16 });
  });

  test('a technician who finds the parts withdraws the dispute', async ({
    organization,
    technician,
    movement,
  }) => {
    await technician.applyCommand(buildDispute(movement, 0));

    await technician.applyCommand(buildConfirmation(movement));

    expect(await readAttentionItems(organization, 'disputed_handover')).toEqual([]);
  });

  test("a colleague's confirmation does not withdraw a dispute", async ({
    organization,
    technician,
    movement,
  }) => {
    await assignColleague(organization);
    await technician.applyCommand(buildDispute(movement, 0));

    await organization.otherTechnician.applyCommand(buildConfirmation(movement));

    expect(await readAttentionItems(organization, 'disputed_handover')).toHaveLength(1);
  });

  test('a manager can apply a dispute that a reassignment rejected', async ({
    organization,
    technician,
    movement,
  }) => {
    await unassignVan(organization);
    const { client_id } = await technician.pushCommand(buildDispute(movement, 0));

    await organization.manager.applyCommand({ kind: 'apply_rejection', rejected_client_id: client_id });

    expect(await readAnswer(organization)).toMatchObject({ member_id: technician.id, closed_at: null });
  });
});

describe('settling 3 missing of 4', () => {
  test.for([
    ['never_left', { van: 11, warehouse: 19 }, { van: 0, warehouse: 0 }],
    ['lost', { van: 11, warehouse: 16 }, { van: 0, warehouse: 6 }],
    ['arrived', { van: 14, warehouse: 16 }, { van: 0, warehouse: 0 }],
  ])(
    'as %s',
    async (
      [settlement, quantities, adjustedValues],
      { organization, technician, movement, readQuantities },
    ) => {
      await technician.applyCommand(buildDispute(movement, 1));

      await settleHandover(organization, settlement);

      expect(await readQuantities()).toEqual(quantities);
      expect(await readAdjustedValues(organization)).toEqual(adjustedValues);
    },
  );

  test.for([
    ['never_left', 19, 0],
    ['lost', 16, 6],
  ])(
    'as %s explains the counts since',
    async (
      [settlement, warehouse, warehouseLoss],
      { organization, clock, technician, movement, vanBin, warehouseBin, readQuantities },
    ) => {
      const now = clock.now().toISOString();
      await technician.applyCommand(buildCount(vanBin, 11, 14, now));
      await organization.manager.applyCommand(buildCount(warehouseBin, warehouse, 16, now));
      await technician.applyCommand(buildDispute(movement, 1));
      clock.advanceTime({ minutes: 1 });

      await settleHandover(organization, settlement);

      expect(await readQuantities()).toEqual({ van: 11, warehouse });
      expect(await readAdjustedValues(organization)).toEqual({ van: 0, warehouse: warehouseLoss });
    },
  );

  test('as lost agrees with an earlier count that syncs afterwards', async ({
    organization,
    clock,
    technician,
    movement,
    warehouseBin,
    readQuantities,
  }) => {
    const count = buildCount(warehouseBin, 16, 16, clock.now().toISOString());
    await technician.applyCommand(buildDispute(movement, 1));
    clock.advanceTime({ minutes: 1 });
    await settleHandover(organization, 'lost');

    await organization.admin.applyCommand(count);

    expect(await readQuantities()).toEqual({ van: 11, warehouse: 16 });
    expect(await readAdjustedValues(organization)).toEqual({ van: 0, warehouse: 6 });
  });

  test("tells the source neither the van's name nor the note for its technician", async ({
    organization,
    technician,
    movement,
  }) => {
    await technician.applyCommand(buildDispute(movement, 1));
    const settlement = buildSettlement(await readAnswer(organization), 'lost');

    await organization.manager.applyCommand({ ...settlement, note: 'Secret note' });

    const movements = await organization.findRows('movements', { location_id: organization.warehouseId });
    expect(JSON.stringify(movements)).not.toMatch(/Van 1|Secret note/);
  });

  test('takes back only what a reversal has left', async ({
    organization,
    technician,
    movement,
    readQuantities,
  }) => {
    await technician.applyCommand(buildDispute(movement, 1));
    await organization.manager.applyCommand({
      kind: 'reverse_movement',
      movement_id: movement.id,
      qty: 2,
      reason: 'mistake',
    });

    await settleHandover(organization, 'never_left');

    expect(await readQuantities()).toEqual({ van: 11, warehouse: 19 });
  });

  test('follows a change of unit', async ({ organization, technician, movement, readQuantities }) => {
    await technician.applyCommand(buildDispute(movement, 1));
    await organization.manager.applyCommand(buildUnitChange(movement));

    await settleHandover(organization, 'lost');

    expect(await readQuantities()).toEqual({ van: 1100, warehouse: 1600 });
  });

  test('a second time is refused', async ({ organization, technician, movement }) => {
    await technician.applyCommand(buildDispute(movement, 1));
    await settleHandover(organization, 'arrived');

    expect(await settleHandover(organization, 'lost')).toMatchObject({
      status: 'rejected',
      code: 'conflict',
    });
  });

  test('is refused when the answer has changed', async ({ organization, clock, technician, movement }) => {
    await technician.applyCommand(buildDispute(movement, 1));
    const settlement = buildSettlement(await readAnswer(organization), 'lost');
    clock.advanceTime({ minutes: 1 });
    await technician.applyCommand(buildDispute(movement, 0));

    expect(await organization.manager.pushCommand(settlement)).toMatchObject({
      status: 'rejected',
      code: 'conflict',
    });
  });

  test('is refused when the van has issued the parts', async ({
    organization,
    technician,
    movement,
    vanBin,
  }) => {
    await technician.applyCommand(buildDispute(movement, 1));
    await technician.applyCommand({
      kind: 'issue',
      property_id: null,
      lines: [{ bin_id: vanBin.id, qty: 13 }],
    });

    expect(await settleHandover(organization, 'never_left')).toMatchObject({ code: 'insufficient_stock' });
  });
});

test("a pick list's handover that never left reopens its line and its request", async ({
  organization,
  technician,
  vanBin,
  warehouseBin,
}) => {
  const { manager, warehouseId } = organization;
  const [line] = await createApprovedLines(organization, [{ product_id: vanBin.product_id, qty: 4 }]);
  await technician.applyCommand(buildRequest(vanBin, 4));
  await manager.applyCommand({
    kind: 'pick_from_warehouse',
    warehouse_id: warehouseId,
    order_line_ids: [line.id],
  });
  const lines = [{ order_line_id: line.id, from_bin_id: warehouseBin.id, qty: 4, seen_remaining_qty: 4 }];
  await manager.applyCommand({ kind: 'hand_over_order', order_id: line.order_id, lines });
  const [{ movement }] = await readHandovers(technician);
  await technician.applyCommand(buildDispute(movement, 1));

  await settleHandover(organization, 'never_left');

  expect(await organization.getRow('order_lines', line.id)).toMatchObject({
    qty_received: 1,
    closed_at: null,
  });
  expect(await readRequests(organization)).toMatchObject([
    { stage: 'approved', arrivedQuantity: 1, openQuantity: 3 },
  ]);
});
