import { listLateCountQuestions } from '@fti/domain/ledger/late-count-questions';
import { SYNCED_TABLES } from '@fti/domain/rows/tables';
import { describe, expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { buildProposal, createSentOrder } from '../support/orders';
import { createApprovedLines, readPageTexts } from '../support/purchasing';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange } from '../support/units';

/** Values that appear in no row of the warehouse, so a search of a reply's text finds a leak. */
const VAN_BIN = { code: 'VANSHELF', quantity: 4321.5, min_level: 5432.5, max_level: 6543.5 };

/** Van 1 waits for 8 from a warehouse that holds 20. The technician of Van 2 is also its `clerk`. */
const test = baseTest.extend({
  async clerk({ organization }, provide) {
    const { admin, warehouseId, otherTechnician } = organization;
    await admin.applyCommand({
      kind: 'update_location',
      location_id: warehouseId,
      add_member_ids: [otherTechnician.id],
    });
    await provide(otherTechnician);
  },
  async pick({ organization, clerk: _clerk }, provide) {
    const vanBin = await organization.createBin(VAN_BIN);
    const { product_id } = vanBin;
    const warehouseBin = await organization.createBin({
      location_id: organization.warehouseId,
      product_id,
      quantity: 20,
    });
    const [line] = await createApprovedLines(organization, [{ product_id, qty: 8 }]);
    await organization.manager.applyCommand(buildPick(organization.warehouseId, line));
    await provide({ line, vanBin, warehouseBin });
  },
});

function buildPick(warehouse_id, line) {
  return { kind: 'pick_from_warehouse', warehouse_id, order_line_ids: [line.id] };
}

function buildHandover({ line, warehouseBin }, qty = 8, seen_remaining_qty = 8) {
  return {
    kind: 'hand_over_order',
    order_id: line.order_id,
    lines: [{ order_line_id: line.id, from_bin_id: warehouseBin.id, qty, seen_remaining_qty }],
  };
}

/** Lists an order of 3 more for `locationId`, and returns one handover of it and of `pick`. */
async function buildHandoverWithSecondOrder(organization, pick, locationId) {
  const product_id = await organization.createProduct({ name: 'Run capacitor' });
  const warehouseBin = await organization.createBin({
    location_id: organization.warehouseId,
    product_id,
    quantity: 3,
  });
  const [line] = await createApprovedLines(organization, [{ product_id, qty: 3 }], locationId);
  await organization.manager.applyCommand(buildPick(organization.warehouseId, line));
  const command = buildHandover(pick);
  return { ...command, lines: [...command.lines, ...buildHandover({ line, warehouseBin }, 3, 3).lines] };
}

function buildRelease({ line }, qty) {
  return { kind: 'release_pick_lines', lines: [{ order_line_id: line.id, qty, seen_remaining_qty: 8 }] };
}

async function listPickLines(device) {
  await device.synchronize();
  return device.snapshot.listRows('pick_lines').filter(({ qty }) => qty > 0);
}

describe("the clerk's pick list", () => {
  test('has the recipient, the part and the quantity', async ({ clerk, pick }) => {
    expect(await listPickLines(await createSyncedDevice(clerk))).toMatchObject([
      { recipient_name: 'Van 1', product_id: pick.vanBin.product_id, qty: 8 },
    ]);
  });

  test('is not sent to a technician who can only drop off there', async ({ organization, pick: _pick }) => {
    expect(await listPickLines(await createSyncedDevice(organization.technician))).toEqual([]);
  });

  test('loses a line that moves to another warehouse', async ({ organization, clerk, pick }) => {
    const device = await createSyncedDevice(clerk);
    const depotId = await organization.createLocation('Depot', [], 'warehouse');

    await organization.manager.pushCommands([buildRelease(pick, 8), buildPick(depotId, pick.line)]);

    expect(await listPickLines(device)).toEqual([]);
  });

  test('loses a rejected order', async ({ organization, clerk, pick }) => {
    const device = await createSyncedDevice(clerk);

    await organization.manager.applyCommand({ kind: 'reject_order', order_id: pick.line.order_id });

    expect(await listPickLines(device)).toEqual([]);
  });

  test('keeps what is left after a shortfall is ordered', async ({ organization, clerk, pick }) => {
    const device = await createSyncedDevice(clerk);

    await organization.manager.applyCommand(buildRelease(pick, 3));

    expect(await listPickLines(device)).toMatchObject([{ qty: 5 }]);
  });

  test("follows the van's new name", async ({ organization, clerk, pick: _pick }) => {
    const device = await createSyncedDevice(clerk);

    await organization.admin.applyCommand({
      kind: 'update_location',
      location_id: organization.vanId,
      name: 'Van 9',
    });

    expect(await listPickLines(device)).toMatchObject([{ recipient_name: 'Van 9' }]);
  });

  test("follows a change of the part's unit", async ({ organization, clerk, pick }) => {
    const device = await createSyncedDevice(clerk);

    await organization.manager.applyCommand(buildUnitChange(pick.vanBin));

    expect(await listPickLines(device)).toMatchObject([{ qty: 800 }]);
  });

  test('gets back what a manager reverses', async ({ organization, clerk, pick }) => {
    await clerk.applyCommand(buildHandover(pick));
    const device = await createSyncedDevice(clerk);
    const [{ id }] = await organization.findRows('movements', { type: 'transfer_in' });

    await organization.manager.applyCommand({
      kind: 'reverse_movement',
      movement_id: id,
      qty: 2,
      reason: 'mistake',
    });

    expect(await listPickLines(device)).toMatchObject([{ qty: 2 }]);
  });

  test('prints', async ({ organization, clerk, pick: _pick }) => {
    const { rawPayload } = await clerk.request('GET', `/api/locations/${organization.warehouseId}/pick-list`);

    expect((await readPageTexts(rawPayload)).join()).toMatch(/Pick for Van 1.*PEX elbow.*8 each/i);
  });
});

describe("the clerk's handover", () => {
  test('moves the stock and closes the order', async ({ organization, clerk, pick }) => {
    const device = await createSyncedDevice(clerk);

    await device.submitCommand(buildHandover(pick));

    expect(await organization.getQuantity(pick.vanBin)).toBe(4329.5);
    expect(device.getQuantity(pick.warehouseBin)).toBe(12);
    expect(await organization.getRow('orders', pick.line.order_id)).toMatchObject({ status: 'closed' });
    expect(await listPickLines(device)).toEqual([]);
  });

  test('closes both orders of one van', async ({ organization, clerk, pick }) => {
    const command = await buildHandoverWithSecondOrder(organization, pick, organization.vanId);

    await (await createSyncedDevice(clerk)).submitCommand(command);

    expect(await organization.findRows('orders', { warehouse_id: organization.warehouseId })).toMatchObject([
      { status: 'closed' },
      { status: 'closed' },
    ]);
  });

  test("is refused with a line of another van's order", async ({ organization, clerk, pick }) => {
    const command = await buildHandoverWithSecondOrder(organization, pick, organization.otherVanId);

    expect(await clerk.pushCommand(command)).toMatchObject({ reason: 'That part is not on this order' });
  });

  test('is refused after a manager has confirmed the same one', async ({ organization, clerk, pick }) => {
    await organization.manager.applyCommand(buildHandover(pick));

    expect(await clerk.pushCommand(buildHandover(pick))).toMatchObject({
      reason: 'This order has already been received and closed',
    });
  });

  test('is refused once the clerk has left the warehouse', async ({ organization, clerk, pick }) => {
    const { admin, warehouseId } = organization;
    await admin.applyCommand({ kind: 'update_location', location_id: warehouseId, assigned_member_ids: [] });

    expect(await clerk.pushCommand(buildHandover(pick))).toMatchObject({ code: 'location_unavailable' });
  });

  test("is not open to the van's own technician", async ({ organization, pick }) => {
    expect(await organization.technician.pushCommand(buildHandover(pick))).toMatchObject({
      code: 'location_unavailable',
    });
  });

  test("asks about the warehouse's count that found the parts gone", async ({
    organization,
    clock,
    clerk,
    pick,
  }) => {
    clock.advanceTime({ minutes: 1 });
    await clerk.applyCommand(buildCount(pick.warehouseBin, 12, clock.now().toISOString()));
    clock.advanceTime({ minutes: 1 });
    const device = await createSyncedDevice(clerk);

    expect(await device.submitCommand(buildHandover(pick))).toMatchObject([{ variance: -8 }]);
    expect(await organization.getQuantity(pick.warehouseBin)).toBe(12);
    expect(await organization.findRows('count_lines')).toMatchObject([{ variance: 0 }]);
  });

  test("leaves the question about the van's count to whoever counted", async ({
    organization,
    clock,
    clerk,
    pick,
  }) => {
    clock.advanceTime({ minutes: 1 });
    await organization.technician.applyCommand(buildCount(pick.vanBin, 4329.5, clock.now().toISOString()));
    clock.advanceTime({ minutes: 1 });
    expect(await (await createSyncedDevice(clerk)).submitCommand(buildHandover(pick))).toEqual([]);
    const { snapshot } = await createSyncedDevice(organization.technician);

    const questions = listLateCountQuestions(
      snapshot,
      snapshot.listRows('movements'),
      snapshot.actor.memberId,
    );

    expect(questions).toMatchObject([[{ variance: 8 }]]);
  });
});

describe('of the van, the clerk', () => {
  test('receives nothing but its name and the listed line', async ({ organization, clock, clerk, pick }) => {
    const { technician, vanId } = organization;
    const otherBin = await organization.createBin({ ...VAN_BIN, name: 'Wax ring' });
    await createSentOrder(organization, [otherBin], 7654.5);
    await technician.pushCommands([
      buildIssue(pick.vanBin, 1),
      buildAdjust(otherBin, -1),
      buildProposal(vanId),
    ]);
    await technician.applyCommand(buildCount(pick.vanBin, 4321.5, clock.now().toISOString()));
    const replies = [];
    const device = await createSyncedDevice(clerk, {
      async fetch(...request) {
        const response = await fetch(...request);
        replies.push(await response.clone().text());
        return response;
      },
    });

    await expect(device.submitCommand(buildHandover(pick, 9))).rejects.toThrow('Only 8 left to hand over');
    await device.submitCommand(buildHandover(pick, 3));
    replies.push(JSON.stringify(await clerk.pullPage()));

    const vanRows = await Promise.all(
      ['bins', 'issues', 'cycle_counts', 'count_lines'].map((table) =>
        organization.findRows(table, { location_id: vanId }),
      ),
    );
    const secrets = [
      ...vanRows.flat().map(({ id }) => id),
      'VANSHELF',
      '4321.5',
      '4324.5',
      '5432.5',
      '6543.5',
      '7654.5',
    ];
    expect(replies.join()).toContain('Van 1');
    expect(secrets.filter((secret) => replies.join().includes(secret))).toEqual([]);
    const heldRows = SYNCED_TABLES.flatMap((table) => device.snapshot.listRows(table));
    expect(heldRows.filter((row) => [row.id, row.location_id].includes(vanId))).toEqual([]);
  });

  test('cannot read the order or print a list', async ({ organization, clerk, pick }) => {
    const paths = [`/api/orders/${pick.line.order_id}`, `/api/locations/${organization.vanId}/pick-list`];

    const responses = await Promise.all(paths.map((path) => clerk.request('GET', path)));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([404, 404]);
  });

  test('can change nothing else in the push of a handover', async ({ clerk, pick }) => {
    const results = await clerk.pushCommands([
      buildHandover(pick, 3),
      buildAdjust(pick.vanBin, -1),
      buildRelease(pick, 1),
    ]);

    expect(results.map(({ code }) => code)).toEqual([undefined, 'location_unavailable', 'forbidden']);
  });

  test("cannot take from the van's bin through a handover", async ({ clerk, pick }) => {
    const result = await clerk.pushCommand(buildHandover({ ...pick, warehouseBin: pick.vanBin }));

    expect(result.reason).toBe('That bin is not in a location assigned to you');
  });
});
