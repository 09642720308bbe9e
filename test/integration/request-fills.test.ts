import { describe, expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { buildDispute, buildSettlement, loadVan } from '../support/handovers';
import { buildReversal } from '../support/movement-commands';
import { buildApproval, buildDelivery, createSentOrder, findOrder, listActiveLines } from '../support/orders';
import { createApprovedLines } from '../support/purchasing';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { buildRequest, readRequests } from '../support/requests';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange } from '../support/units';

/** Van 1 has requested 5 of the part in `source`, a warehouse bin that holds 20. */
const test = baseTest.extend({
  async source({ organization, clock }, provide) {
    const bin = await organization.createBin({ location_id: organization.warehouseId, quantity: 20 });
    await organization.technician.applyCommand(buildRequest({ ...bin, location_id: organization.vanId }, 5));
    clock.advanceTime({ minutes: 5 });
    await provide(bin);
  },
  /** A warehouse bin of 20, of which nothing has been requested. */
  stock: async ({ organization }, provide) =>
    provide(await organization.createBin({ location_id: organization.warehouseId, quantity: 20 })),
});

async function expectProgress(organization, request, lineQuantities) {
  expect(await readRequests(organization)).toMatchObject([request]);
  expect((await listActiveLines(organization)).map((line) => line.qty_ordered)).toEqual(lineQuantities);
}

function buildTransfer(bin, to_location_id, qty, fields = {}) {
  return { kind: 'transfer', to_location_id, lines: [{ bin_id: bin.id, qty }], ...fields };
}

function buildUndo({ client_id, paired_movement_id }) {
  return { kind: 'undo_transfer', transfer_id: client_id, movement_ids: [paired_movement_id] };
}

async function approveProposal(organization) {
  const proposal = await findOrder(organization, { status: 'proposed' });
  await organization.manager.applyCommand(buildApproval(proposal));
  return proposal.lines[0];
}

function pickLine({ manager, warehouseId }, line) {
  return manager.applyCommand({
    kind: 'pick_from_warehouse',
    warehouse_id: warehouseId,
    order_line_ids: [line.id],
  });
}

async function pickProposal(organization) {
  const line = await approveProposal(organization);
  await pickLine(organization, line);
  return line;
}

function handOver({ manager }, { id, order_id, qty_ordered }, bin, qty) {
  const lines = [{ order_line_id: id, from_bin_id: bin.id, qty, seen_remaining_qty: qty_ordered }];
  return manager.applyCommand({ kind: 'hand_over_order', order_id, lines });
}

async function listPickQuantities(organization) {
  return (await organization.findRows('pick_lines')).map(({ qty }) => qty).filter((qty) => qty > 0);
}

function uploadReceipt(organization, qty) {
  return createReadReceipt(organization, { lines: [{ description: '1/2in PEX elbow', qty, unit_cost: 3 }] });
}

async function buyAtStore(organization, qty, fields = {}) {
  await organization.technician.applyCommand(
    buildAcceptReceipt(await uploadReceipt(organization, qty), fields),
  );
}

async function getVanBin(organization, { product_id }) {
  return (await organization.findRows('bins', { product_id, location_id: organization.vanId }))[0];
}

async function cancelRequest(organization) {
  const [{ id: request_id, productId: product_id }] = await readRequests(organization);
  const location_id = organization.vanId;
  await organization.technician.applyCommand({
    kind: 'close_request',
    request_id,
    location_id,
    product_id,
    outcome: 'cancelled',
  });
}

describe('a direct transfer', () => {
  test('of enough ends the request and its proposal', async ({ organization, source }) => {
    await loadVan(organization, source, 8);

    await expectProgress(organization, { stage: 'arrived', arrivedQuantity: 5 }, []);
  });

  test('of a part of it leaves the rest on the proposal', async ({ organization, source }) => {
    await loadVan(organization, source, 2);

    await expectProgress(organization, { stage: 'asked', arrivedQuantity: 2, openQuantity: 3 }, [3]);
  });

  test('shrinks a line on the pick list', async ({ organization, source }) => {
    await pickProposal(organization);

    await loadVan(organization, source, 2);

    await expectProgress(organization, { stage: 'approved', arrivedQuantity: 2, openQuantity: 3 }, [3]);
    expect(await listPickQuantities(organization)).toEqual([3]);
  });

  test('of enough takes the order off the pick list', async ({ organization, source }) => {
    await pickProposal(organization);

    await loadVan(organization, source, 5);

    await expectProgress(organization, { stage: 'arrived' }, []);
    expect(await listPickQuantities(organization)).toEqual([]);
  });

  test('of the rest closes an order that was partly handed over', async ({ organization, source }) => {
    const line = await pickProposal(organization);
    await handOver(organization, line, source, 2);

    await loadVan(organization, source, 3);

    await expectProgress(organization, { stage: 'arrived', arrivedQuantity: 5 }, []);
    expect(await organization.getRow('orders', line.order_id)).toMatchObject({ status: 'closed' });
  });

  test('of a merged part shrinks the pick list', async ({ organization, source, clock }) => {
    const twin = await organization.createBin({
      location_id: source.location_id,
      name: 'Elbow',
      quantity: 9,
    });
    await pickProposal(organization);
    await organization.manager.applyCommand({
      kind: 'merge_products',
      duplicate_product_id: source.product_id,
      product_id: twin.product_id,
    });
    clock.advanceTime({ minutes: 1 });

    await loadVan(organization, twin, 2);

    await expectProgress(organization, { arrivedQuantity: 2, openQuantity: 3 }, [3]);
  });

  test('leaves a sent line as it is', async ({ organization, source }) => {
    const { order_id } = await approveProposal(organization);
    await organization.manager.applyCommand({ kind: 'mark_order_sent', order_id });

    await loadVan(organization, source, 5);

    await expectProgress(organization, { stage: 'arrived' }, [5]);
  });

  test('fills a request for today before an older one', async ({ organization, source }) => {
    const address = { ...source, location_id: organization.vanId };
    await organization.technician.applyCommand(buildRequest(address, 2, { is_urgent: true }));

    await loadVan(organization, source, 3);

    expect(await readRequests(organization)).toMatchObject([
      { stage: 'asked', openQuantity: 4 },
      { stage: 'arrived', is_urgent: true },
    ]);
  });

  test('counts when a colleague drops the part off', async ({ organization, source: { product_id } }) => {
    const { admin, otherTechnician, vanId, otherVanId } = organization;
    await admin.applyCommand({ kind: 'update_location', location_id: vanId, accepts_drop_offs: true });
    const bin = await organization.createBin({ location_id: otherVanId, product_id, quantity: 8 });

    await otherTechnician.applyCommand(buildTransfer(bin, vanId, 5));

    await expectProgress(organization, { stage: 'arrived' }, []);
  });

  test('does not count between two shelves of the van', async ({ organization, source: { product_id } }) => {
    const bin = await organization.createBin({ product_id, code: 'Z', quantity: 1 });

    await organization.technician.applyCommand(buildTransfer(bin, organization.vanId, 1, { to_code: 'Y' }));

    await expectProgress(organization, { openQuantity: 5 }, [5]);
  });

  test('does not count when it was made before the request', async ({ organization, source, clock }) => {
    const occurred_at = new Date(clock.now().getTime() - 60_000).toISOString();
    const address = { ...source, location_id: organization.otherVanId };
    await organization.otherTechnician.applyCommand(buildRequest(address, 1));

    await organization.manager.applyCommand(buildTransfer(source, address.location_id, 1, { occurred_at }));

    expect(await readRequests(organization)).toMatchObject([{ stage: 'asked' }, { stage: 'asked' }]);
  });
});

describe('a request that a transfer filled', () => {
  test('reopens when the transfer is undone', async ({ organization, source }) => {
    const movement = await loadVan(organization, source, 5);

    await organization.manager.applyCommand(buildUndo(movement));

    await expectProgress(organization, { stage: 'asked', arrivedQuantity: 0, openQuantity: 5 }, [5]);
  });

  test('reopens for what a reversal takes beyond the surplus', async ({ organization, source }) => {
    const { id: movement_id } = await loadVan(organization, source, 8);

    await organization.manager.applyCommand({
      kind: 'reverse_movement',
      movement_id,
      qty: 4,
      reason: 'mistake',
    });

    await expectProgress(organization, { arrivedQuantity: 4, openQuantity: 1 }, [1]);
  });

  test('reopens for what never arrived', async ({ organization, source }) => {
    await organization.technician.applyCommand(buildDispute(await loadVan(organization, source, 5), 3));
    const [answer] = await organization.findRows('handover_answers');

    await organization.manager.applyCommand(buildSettlement(answer, 'lost'));

    await expectProgress(organization, { arrivedQuantity: 3, openQuantity: 2 }, [2]);
  });

  test('reopens in the new unit of its part', async ({ organization, source, clock }) => {
    const movement = await loadVan(organization, source, 2);
    clock.advanceTime({ minutes: 1 });
    await organization.manager.applyCommand(buildUnitChange(source));
    clock.advanceTime({ minutes: 1 });

    await organization.manager.applyCommand(buildUndo(movement));

    await expectProgress(organization, { qty: 500, arrivedQuantity: 0, openQuantity: 500 }, [500]);
  });

  test('stays cancelled when the transfer is undone', async ({ organization, source }) => {
    const movement = await loadVan(organization, source, 2);
    await cancelRequest(organization);

    await organization.manager.applyCommand(buildUndo(movement));

    await expectProgress(organization, { stage: 'cancelled' }, []);
  });
});

describe('a store purchase', () => {
  test('fills a request and shrinks its proposal', async ({ organization, source: _source }) => {
    await buyAtStore(organization, 2);

    await expectProgress(organization, { arrivedQuantity: 2, openQuantity: 3 }, [3]);
  });

  test.for([
    ['j-17', 'arrived'],
    [null, 'arrived'],
    ['J-18', 'asked'],
  ])(
    'that is used on job %s leaves a request for J-17 %s',
    async ([job_number, stage], { organization, stock }) => {
      const address = { ...stock, location_id: organization.vanId };
      await organization.technician.applyCommand(buildRequest(address, 1, { job_number: 'J-17' }));

      await buyAtStore(organization, 1, { property_id: organization.propertyId, job_number });

      expect(await readRequests(organization)).toMatchObject([{ stage }]);
    },
  );

  test('fills no request that was made after its receipt was sent', async ({
    organization,
    stock,
    clock,
  }) => {
    const receipt = await uploadReceipt(organization, 2);
    clock.advanceTime({ minutes: 5 });
    await organization.technician.applyCommand(
      buildRequest({ ...stock, location_id: organization.vanId }, 2),
    );

    await organization.technician.applyCommand(buildAcceptReceipt(receipt));

    await expectProgress(organization, { stage: 'asked' }, [2]);
  });

  test("counts once when it is the request's order", async ({ organization, source: _source }) => {
    const { order_id } = await approveProposal(organization);
    await organization.manager.applyCommand({ kind: 'mark_order_sent', order_id });

    await buyAtStore(organization, 2, {
      order_answers: [{ order_id, answer: 'outstanding', seen_received_qty: 0 }],
    });

    await expectProgress(organization, { arrivedQuantity: 2, openQuantity: 3 }, [5]);
  });

  test('reopens the request when it is reversed', async ({ organization, source: _source }) => {
    await buyAtStore(organization, 5);
    const [purchase] = await organization.findRows('movements', { type: 'receipt_scan' });

    await organization.manager.applyCommand(buildReversal(purchase, 2));

    await expectProgress(organization, { arrivedQuantity: 3, openQuantity: 2 }, [2]);
  });
});

describe('an external order', () => {
  test('takes a request off the proposal, as far as it covers it', async ({ organization, source }) => {
    await createSentOrder(organization, [await getVanBin(organization, source)], 3);

    expect(await findOrder(organization, { status: 'proposed' })).toMatchObject({
      lines: [{ qty_ordered: 2 }],
    });
    expect(await readRequests(organization)).toMatchObject([{ openQuantity: 5 }]);
  });

  test('ends the request when it is delivered', async ({ organization, source }) => {
    const [line] = await createSentOrder(organization, [await getVanBin(organization, source)], 5);

    await organization.technician.applyCommand(buildDelivery(line, 5));

    await expectProgress(organization, { stage: 'arrived', arrivedQuantity: 5 }, []);
  });

  test('takes the rest of the request when its quantity is raised', async ({ organization, source }) => {
    const [{ id, order_id }] = await createSentOrder(
      organization,
      [await getVanBin(organization, source)],
      3,
    );

    await organization.manager.applyCommand({
      kind: 'edit_external_order',
      order_id,
      changed_lines: [{ order_line_id: id, qty: 8 }],
    });

    await expectProgress(organization, { stage: 'on_the_way', openQuantity: 5 }, [8]);
  });

  test('gives back what a lowered quantity no longer covers', async ({ organization, source }) => {
    const [{ id, order_id }] = await createSentOrder(
      organization,
      [await getVanBin(organization, source)],
      5,
    );

    await organization.manager.applyCommand({
      kind: 'edit_external_order',
      order_id,
      changed_lines: [{ order_line_id: id, qty: 1 }],
    });

    expect(await findOrder(organization, { status: 'proposed' })).toMatchObject({
      lines: [{ qty_ordered: 4 }],
    });
    expect(await readRequests(organization)).toMatchObject([{ openQuantity: 5 }]);
  });

  test('gives the request back to the proposal when it is cancelled', async ({ organization, source }) => {
    const [{ order_id }] = await createSentOrder(organization, [await getVanBin(organization, source)], 5);

    await organization.manager.applyCommand({ kind: 'cancel_external_order', order_id });

    await expectProgress(organization, { stage: 'asked', openQuantity: 5 }, [5]);
  });
});

describe('a request that syncs late', () => {
  async function queueRequest({ technician, vanId }, stock, qty) {
    const device = await createSyncedDevice(technician);
    await device.queueCommand(buildRequest({ ...stock, location_id: vanId }, qty));
    technician.server.clock.advanceTime({ minutes: 5 });
    return device;
  }

  test('is filled by a transfer that came meanwhile', async ({ organization, stock }) => {
    const device = await queueRequest(organization, stock, 5);
    await loadVan(organization, stock, 2);

    await device.synchronize();

    await expectProgress(organization, { arrivedQuantity: 2, openQuantity: 3 }, [3]);
  });

  test('is filled by a store purchase that came meanwhile', async ({ organization, stock }) => {
    const device = await queueRequest(organization, stock, 5);
    await buyAtStore(organization, 5);

    await device.synchronize();

    await expectProgress(organization, { stage: 'arrived' }, []);
  });

  test('is filled by a handover that came meanwhile', async ({ organization, stock }) => {
    const [line] = await createApprovedLines(organization, [{ product_id: stock.product_id, qty: 8 }]);
    await pickLine(organization, line);
    const device = await queueRequest(organization, stock, 5);
    await handOver(organization, line, stock, 8);

    await device.synchronize();

    await expectProgress(organization, { stage: 'arrived', arrivedQuantity: 5 }, []);
  });

  test('gets only what another request left of a transfer', async ({ organization, source }) => {
    const device = await queueRequest(organization, source, 4);
    await loadVan(organization, source, 6);

    await device.synchronize();

    expect(await readRequests(organization)).toMatchObject([
      { arrivedQuantity: 5 },
      { arrivedQuantity: 1, openQuantity: 3 },
    ]);
  });

  test('is filled by a transfer from before a change of unit', async ({ organization, stock, clock }) => {
    const device = await queueRequest(organization, stock, 2);
    await loadVan(organization, stock, 1);
    clock.advanceTime({ minutes: 1 });
    await organization.manager.applyCommand(buildUnitChange(stock));

    await device.synchronize();

    await expectProgress(organization, { qty: 200, arrivedQuantity: 100 }, [100]);
  });

  test('is not filled by a transfer that was undone', async ({ organization, stock }) => {
    const device = await queueRequest(organization, stock, 5);
    await organization.manager.applyCommand(buildUndo(await loadVan(organization, stock, 5)));

    await device.synchronize();

    await expectProgress(organization, { stage: 'asked' }, [5]);
  });
});

describe('a request whose parts never arrived, and were bought at a store instead,', () => {
  async function buyAndSettle(organization, movement) {
    await organization.technician.applyCommand(buildDispute(movement, 0));
    await buyAtStore(organization, 5, { property_id: organization.propertyId });
    const [answer] = await organization.findRows('handover_answers');
    await organization.manager.applyCommand(buildSettlement(answer, 'never_left'));
  }

  test('does not return to the pick list', async ({ organization, source }) => {
    await handOver(organization, await pickProposal(organization), source, 5);
    const [movement] = await organization.findRows('movements', { type: 'transfer_in' });

    await buyAndSettle(organization, movement);

    await expectProgress(organization, { stage: 'arrived', arrivedQuantity: 5 }, []);
    expect(await listPickQuantities(organization)).toEqual([]);
  });

  test('does not return to the proposal', async ({ organization, source }) => {
    await buyAndSettle(organization, await loadVan(organization, source, 5));

    await expectProgress(organization, { stage: 'arrived', arrivedQuantity: 5 }, []);
  });
});

describe('cancelling a request', () => {
  test('takes what it added off the pick list', async ({ organization, source: _source }) => {
    await pickProposal(organization);

    await cancelRequest(organization);

    expect(await listPickQuantities(organization)).toEqual([]);
  });

  test('leaves the restock that it joined on the pick list', async ({ organization, stock }) => {
    const [line] = await createApprovedLines(organization, [{ product_id: stock.product_id, qty: 8 }]);
    await pickLine(organization, line);
    await organization.technician.applyCommand(buildRequest(line, 5));

    await cancelRequest(organization);

    expect(await listPickQuantities(organization)).toEqual([8]);
  });
});
