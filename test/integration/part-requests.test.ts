import { listAttentionItems } from '@fti/domain/fleet/attention';
import { listPartRequests } from '@fti/domain/orders/part-requests';
import { buildLineRevision, findStaleLine } from '@fti/domain/orders/stale-lines';
import { proposeDailyRestock } from '@fti/server/features/orders/daily-restock';
import { describe, expect } from 'vitest';
import { unassignVan } from '../support/assignments';
import { test as baseTest } from '../support/fixtures';
import { readAttentionItems, readAttentionSources } from '../support/fleet';
import {
  buildApproval,
  buildDelivery,
  createSentOrder,
  findOrder,
  listActiveLines,
  LOW_BIN,
  proposeRestock,
} from '../support/orders';
import { createApprovedLines, createSupplier } from '../support/purchasing';
import { buildRequest, readRequests } from '../support/requests';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange } from '../support/units';

/** `bin` has no levels, so it is never restocked. A restock of `lowBin` is 8. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 0 })),
  lowBin: async ({ organization }, provide) =>
    provide(await organization.createBin({ ...LOW_BIN, name: 'Tee' })),
  technician: ({ organization }, provide) => provide(organization.technician),
  manager: ({ organization }, provide) => provide(organization.manager),
});

const findProposal = (organization) => findOrder(organization, { status: 'proposed' });

async function listLineQuantities(organization) {
  return (await listActiveLines(organization))
    .map((line) => line.qty_ordered)
    .sort((left, right) => left - right);
}

async function readStages(organization) {
  return (await readRequests(organization)).map(({ stage }) => stage);
}

function buildClosure({ location_id, product_id }, request_id, outcome, note) {
  return { kind: 'close_request', request_id, location_id, product_id, outcome, note };
}

/** Returns the command that "Update" sends for the one stale line on `device`. */
function buildRefresh({ snapshot }) {
  const [staleLine] = snapshot.listRows('order_lines').flatMap((line) => findStaleLine(snapshot, line) ?? []);
  return { kind: 'revise_order_lines', lines: [buildLineRevision(staleLine, staleLine.neededQuantity)] };
}

function fillBin({ technician }, bin) {
  return technician.applyCommand({ kind: 'adjust', bin_id: bin.id, qty_delta: 8, reason: 'found' });
}

describe('joining an order', () => {
  test('a part that the van has never held starts a proposal', async ({ organization, technician }) => {
    const address = { location_id: organization.vanId, product_id: await organization.createProduct() };

    await technician.applyCommand(buildRequest(address, 2, { job_number: ' j-17 ', is_urgent: true }));

    expect((await findProposal(organization)).lines).toMatchObject([{ ...address, qty_ordered: 2 }]);
    expect(await readRequests(organization)).toMatchObject([
      { stage: 'asked', qty: 2, job_number: 'J-17', is_urgent: true, member_id: technician.id },
    ]);
  });

  test.for(['before', 'after'])(
    'a request %s the daily restock is added to it',
    async (order, { server, organization, technician, lowBin }) => {
      if (order === 'after') await proposeDailyRestock(server.database, organization.id);
      await technician.applyCommand(buildRequest(lowBin, 3));
      await proposeDailyRestock(server.database, organization.id);

      expect(await listLineQuantities(organization)).toEqual([11]);
    },
  );

  test('a request joins an approved line without changing it', async ({ organization, technician, bin }) => {
    await createApprovedLines(organization, [{ product_id: bin.product_id, qty: 8 }]);

    await technician.applyCommand(buildRequest(bin, 3));

    expect(await listLineQuantities(organization)).toEqual([8]);
    expect(await readStages(organization)).toEqual(['approved']);
  });

  test('what an approved line cannot cover goes to the proposal', async ({
    organization,
    technician,
    bin,
  }) => {
    await createApprovedLines(organization, [{ product_id: bin.product_id, qty: 2 }]);

    await technician.applyCommand(buildRequest(bin, 5));

    expect(await listLineQuantities(organization)).toEqual([2, 3]);
    expect(await readRequests(organization)).toMatchObject([{ stage: 'asked', qty: 5, openQuantity: 5 }]);
  });

  test('two requests do not claim the same units of a sent line', async ({
    organization,
    technician,
    manager,
    bin,
  }) => {
    await createSentOrder(organization, [bin], 4);

    await technician.applyCommand(buildRequest(bin, 3));
    await manager.applyCommand(buildRequest(bin, 3));

    expect((await findProposal(organization)).lines).toMatchObject([{ qty_ordered: 2 }]);
  });

  test("a request joins the open line of the part's other shelf", async ({
    organization,
    technician,
    bin,
  }) => {
    const otherBin = await organization.createBin({ product_id: bin.product_id, code: 'B', quantity: 0 });
    await createSentOrder(organization, [otherBin], 4);

    await technician.applyCommand(buildRequest(bin, 3));

    expect(await readStages(organization)).toEqual(['on_the_way']);
  });

  test('a request that is sent twice is added once', async ({ organization, technician, bin }) => {
    const client_id = await technician.applyCommand(buildRequest(bin, 2));

    await technician.pushCommand(buildRequest(bin, 2, { client_id }));

    expect(await listLineQuantities(organization)).toEqual([2]);
  });

  test.for([0, -1, 1.005])('a quantity of %d is refused', async (qty, { technician, bin }) => {
    expect(await technician.pushCommand(buildRequest(bin, qty))).toMatchObject({
      status: 'rejected',
      code: 'invalid',
    });
  });
});

describe('offline', () => {
  test('a request shows at once, and joins the line that was sent meanwhile', async ({
    organization,
    technician,
    bin,
  }) => {
    const device = await createSyncedDevice(technician);
    const listStages = () =>
      listPartRequests(device.snapshot, device.snapshot.listRows('order_lines')).map(({ stage }) => stage);
    await device.queueCommand(buildRequest(bin, 2));
    expect(listStages()).toEqual(['asked']);
    await createSentOrder(organization, [bin], 4);

    await device.synchronize();

    expect(listStages()).toEqual(['on_the_way']);
  });

  test('a manager can apply a request that a reassignment rejected', async ({
    organization,
    technician,
    manager,
    bin,
  }) => {
    await unassignVan(organization);
    const { client_id } = await technician.pushCommand(buildRequest(bin, 2));

    await manager.applyCommand({ kind: 'apply_rejection', rejected_client_id: client_id });

    expect(await readRequests(organization)).toMatchObject([{ stage: 'asked', member_id: technician.id }]);
  });

  test('a request in the unit from before a change is converted', async ({
    organization,
    technician,
    manager,
    bin,
  }) => {
    await manager.applyCommand(buildUnitChange(bin));

    await technician.applyCommand(buildRequest(bin, 2));

    expect(await readRequests(organization)).toMatchObject([{ qty: 200, openQuantity: 200 }]);
  });
});

describe('progress', () => {
  test('a request is asked, approved, on the way and then arrived', async ({
    organization,
    technician,
    manager,
    bin,
  }) => {
    await technician.applyCommand(buildRequest(bin, 2));
    const proposal = await findProposal(organization);
    const stages = await readStages(organization);

    for (const command of [
      buildApproval(proposal),
      { kind: 'mark_order_sent', order_id: proposal.id },
      buildDelivery(proposal.lines[0], 2),
    ]) {
      await manager.applyCommand(command);
      stages.push(...(await readStages(organization)));
    }

    expect(stages).toEqual(['asked', 'approved', 'on_the_way', 'arrived']);
  });

  test('a delivery from before a request does not fill it', async ({ organization, technician, bin }) => {
    const [line] = await createSentOrder(organization, [bin], 8);
    await technician.applyCommand(buildDelivery(line, 3));
    await technician.applyCommand(buildRequest(bin, 2));

    await technician.applyCommand(buildDelivery(line, 1));

    expect(await readRequests(organization)).toMatchObject([
      { stage: 'on_the_way', arrivedQuantity: 1, openQuantity: 1 },
    ]);
  });

  test('a reversed delivery reopens the request', async ({ organization, technician, manager, bin }) => {
    const [line] = await createSentOrder(organization, [bin], 2);
    await technician.applyCommand(buildRequest(bin, 2));
    const client_id = await technician.applyCommand(buildDelivery(line, 2));
    const [{ id }] = await organization.findRows('movements', { client_id });

    await manager.applyCommand({ kind: 'reverse_movement', movement_id: id, qty: 2, reason: 'mistake' });

    expect(await readStages(organization)).toEqual(['on_the_way']);
  });

  test('a rejected order declines its request with the reason', async ({
    organization,
    technician,
    manager,
    bin,
  }) => {
    await technician.applyCommand(buildRequest(bin, 2));

    await manager.applyCommand({
      kind: 'reject_order',
      order_id: (await findProposal(organization)).id,
      reason: 'Use the 40',
    });

    expect(await readRequests(organization)).toMatchObject([{ stage: 'declined', reason: 'Use the 40' }]);
  });

  test('an archived part declines its request', async ({ organization, technician, manager, bin }) => {
    await technician.applyCommand(buildRequest(bin, 2));

    await manager.applyCommand({ kind: 'archive_product', product_id: bin.product_id, archived: true });

    expect(await readStages(organization)).toEqual(['declined']);
  });

  test('a removed request stays declined when its bin is proposed again', async ({
    organization,
    technician,
    manager,
    bin,
    lowBin,
  }) => {
    await technician.applyCommand({
      kind: 'add_proposal_line',
      location_id: bin.location_id,
      product_id: bin.product_id,
      qty: 1,
    });
    const id = await technician.applyCommand(buildRequest(lowBin, 2));
    await manager.applyCommand({ kind: 'remove_proposal_line', bin_id: lowBin.id, seen_request_ids: [id] });

    await proposeRestock(organization);

    expect(await listLineQuantities(organization)).toEqual([1, 8]);
    expect(await readStages(organization)).toEqual(['declined']);
  });

  test('a request that a manager lowered does not take the units of a later one', async ({
    organization,
    clock,
    technician,
    manager,
    bin,
  }) => {
    const id = await technician.applyCommand(buildRequest(bin, 5));
    await manager.applyCommand({
      kind: 'edit_proposal_line',
      bin_id: bin.id,
      qty: 1,
      seen_request_ids: [id],
    });
    clock.advanceTime({ minutes: 1 });

    await technician.applyCommand(buildRequest(bin, 3));

    expect(await readRequests(organization)).toMatchObject([{ openQuantity: 1 }, { openQuantity: 3 }]);
  });
});

describe('the requested quantity', () => {
  test('keeps a line from being out of date when its bin is filled', async ({
    organization,
    technician,
    bin,
  }) => {
    await technician.applyCommand(buildRequest(bin, 3));
    await fillBin(organization, bin);

    const { snapshot } = await createSyncedDevice(technician);

    expect(findStaleLine(snapshot, snapshot.listRows('order_lines')[0])).toBeUndefined();
  });

  test('stays when a refresh drops the restock', async ({ organization, technician, lowBin }) => {
    await technician.applyCommand(buildRequest(lowBin, 3));
    await fillBin(organization, lowBin);

    await technician.applyCommand(buildRefresh(await createSyncedDevice(technician)));

    expect(await listLineQuantities(organization)).toEqual([3]);
  });

  test('is rounded up when a refresh keeps whole packs', async ({ organization, technician, lowBin }) => {
    await createSupplier(organization, [{ product_id: lowBin.product_id, pack_size: 10 }]);
    await technician.applyCommand(buildRequest(lowBin, 12));
    await technician.applyCommand({
      kind: 'add_proposal_line',
      location_id: lowBin.location_id,
      product_id: lowBin.product_id,
      qty: 10,
    });
    await fillBin(organization, lowBin);

    await technician.applyCommand(buildRefresh(await createSyncedDevice(technician)));

    expect(await listLineQuantities(organization)).toEqual([20]);
  });

  test('survives a refresh that was queued before it', async ({
    organization,
    technician,
    manager,
    lowBin,
  }) => {
    await proposeRestock(organization);
    await fillBin(organization, lowBin);
    const refresh = buildRefresh(await createSyncedDevice(manager));
    await technician.applyCommand(buildRequest(lowBin, 3));

    await manager.applyCommand(refresh);

    expect(await listLineQuantities(organization)).toEqual([3]);
  });

  test.for([
    [{ kind: 'edit_proposal_line', qty: 5 }, 8],
    [{ kind: 'remove_proposal_line' }, 3],
  ])(
    'survives %o that was queued before it',
    async ([command, expectedQuantity], { organization, technician, manager, lowBin }) => {
      await proposeRestock(organization);
      const device = await createSyncedDevice(manager);
      await device.queueCommand({ ...command, bin_id: lowBin.id });
      await technician.applyCommand(buildRequest(lowBin, 3));

      await device.synchronize();

      expect(await listLineQuantities(organization)).toEqual([expectedQuantity]);
    },
  );

  test('is removed by somebody who saw it', async ({ organization, technician, manager, bin }) => {
    await technician.applyCommand(buildRequest(bin, 3));
    const device = await createSyncedDevice(manager);

    await device.queueCommand({ kind: 'remove_proposal_line', bin_id: bin.id });
    await device.synchronize();

    expect(await readStages(organization)).toEqual(['declined']);
  });

  test('follows its bin to another shelf', async ({ organization, technician, manager, bin }) => {
    await technician.applyCommand(buildRequest(bin, 3));

    await manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'Z' });

    expect(await readRequests(organization)).toMatchObject([{ stage: 'asked', openQuantity: 3 }]);
  });

  test('survives a merge of two requested parts', async ({
    organization,
    clock,
    technician,
    manager,
    bin,
    lowBin,
  }) => {
    await technician.applyCommand(buildRequest(bin, 3));
    clock.advanceTime({ minutes: 1 });
    await technician.applyCommand(buildRequest(lowBin, 2));

    await manager.applyCommand({
      kind: 'merge_products',
      duplicate_product_id: bin.product_id,
      product_id: lowBin.product_id,
    });

    expect(await readRequests(organization)).toMatchObject([
      { stage: 'asked', openQuantity: 3, productId: lowBin.product_id },
      { stage: 'asked', openQuantity: 2, productId: lowBin.product_id },
    ]);
  });

  test('is converted by a change of unit after a partial delivery', async ({
    organization,
    technician,
    manager,
    bin,
  }) => {
    const [line] = await createSentOrder(organization, [bin], 8);
    await technician.applyCommand(buildRequest(bin, 3));
    await technician.applyCommand(buildDelivery(line, 1));

    await manager.applyCommand(buildUnitChange(bin));

    expect(await readRequests(organization)).toMatchObject([
      { qty: 300, arrivedQuantity: 100, openQuantity: 200 },
    ]);
  });

  test("is counted once when a pick list's shortfall is released", async ({
    organization,
    technician,
    manager,
    bin,
  }) => {
    const [line] = await createApprovedLines(organization, [{ product_id: bin.product_id, qty: 8 }]);
    await technician.applyCommand(buildRequest(bin, 5));
    await manager.applyCommand({
      kind: 'pick_from_warehouse',
      warehouse_id: organization.warehouseId,
      order_line_ids: [line.id],
    });

    await manager.applyCommand({
      kind: 'release_pick_lines',
      lines: [{ order_line_id: line.id, qty: 6, seen_remaining_qty: 8 }],
    });

    expect(await readRequests(organization)).toMatchObject([{ stage: 'approved', openQuantity: 5 }]);
  });
});

describe('closing', () => {
  test('a cancelled request leaves the restock on the proposal', async ({
    organization,
    technician,
    lowBin,
  }) => {
    const id = await technician.applyCommand(buildRequest(lowBin, 3));

    await technician.applyCommand(buildClosure(lowBin, id, 'cancelled'));

    expect(await listLineQuantities(organization)).toEqual([8]);
    expect(await readStages(organization)).toEqual(['cancelled']);
  });

  test('a request that two people close is taken off once', async ({
    organization,
    technician,
    manager,
    lowBin,
  }) => {
    const id = await technician.applyCommand(buildRequest(lowBin, 3));
    await manager.applyCommand(buildClosure(lowBin, id, 'declined', 'Use the 40'));

    await technician.applyCommand(buildClosure(lowBin, id, 'cancelled'));

    expect(await listLineQuantities(organization)).toEqual([8]);
    expect(await readRequests(organization)).toMatchObject([{ stage: 'declined', reason: 'Use the 40' }]);
  });

  test('cancelling the only request ends the proposal', async ({ organization, technician, bin }) => {
    const id = await technician.applyCommand(buildRequest(bin, 3));

    await technician.applyCommand(buildClosure(bin, id, 'cancelled'));

    expect(await findProposal(organization)).toBeUndefined();
    expect(await readStages(organization)).toEqual(['cancelled']);
  });

  test('cancelling does not change a sent order', async ({ organization, technician, bin }) => {
    await createSentOrder(organization, [bin], 4);
    const id = await technician.applyCommand(buildRequest(bin, 3));

    await technician.applyCommand(buildClosure(bin, id, 'cancelled'));

    expect(await listLineQuantities(organization)).toEqual([4]);
  });

  test('a technician cannot decline', async ({ technician, bin }) => {
    const id = await technician.applyCommand(buildRequest(bin, 3));

    expect(await technician.pushCommand(buildClosure(bin, id, 'declined'))).toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('attention', () => {
  test('only an urgent request leads the list, whatever its value', async ({
    organization,
    technician,
    bin,
  }) => {
    const heaterBin = await organization.createBin({ name: 'Heater', unit_cost: 780 });
    await technician.applyCommand(buildRequest(heaterBin, 1));
    const id = await technician.applyCommand(buildRequest(bin, 1, { is_urgent: true }));

    const [firstItem, secondItem] = listAttentionItems(await readAttentionSources(organization));

    expect(firstItem).toMatchObject({ kind: 'urgent_request', recordId: id, value: 2 });
    expect(secondItem.kind).not.toBe('urgent_request');
  });

  test('an urgent request that is on the way leaves the list after a day', async ({
    organization,
    clock,
    technician,
    bin,
  }) => {
    await createSentOrder(organization, [bin], 4);
    await technician.applyCommand(buildRequest(bin, 1, { is_urgent: true }));
    expect(await readAttentionItems(organization, 'urgent_request')).toHaveLength(1);

    clock.advanceTime({ days: 1 });

    expect(await readAttentionItems(organization, 'urgent_request')).toEqual([]);
  });
});
