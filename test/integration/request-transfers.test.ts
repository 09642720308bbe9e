import { describe, expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { buildDispute, buildSettlement, loadVan } from '../support/handovers';
import { buildApproval, findOrder, listActiveLines } from '../support/orders';
import { buildRequest, readRequests } from '../support/requests';
import { buildUnitChange } from '../support/units';

/** Van 1 has requested 5 of the part in `source`, a warehouse bin that holds 20. */
const test = baseTest.extend({
  async source({ organization, clock }, provide) {
    const bin = await organization.createBin({ location_id: organization.warehouseId, quantity: 20 });
    await organization.technician.applyCommand(buildRequest({ ...bin, location_id: organization.vanId }, 5));
    clock.advanceTime({ minutes: 5 });
    await provide(bin);
  },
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

describe('a direct transfer', () => {
  test('of enough ends the request and its proposal', async ({ organization, source }) => {
    await loadVan(organization, source, 8);

    await expectProgress(organization, { stage: 'arrived', arrivedQuantity: 5 }, []);
  });

  test('of a part of it leaves the rest on the proposal', async ({ organization, source }) => {
    await loadVan(organization, source, 2);

    await expectProgress(organization, { stage: 'asked', arrivedQuantity: 2, openQuantity: 3 }, [3]);
  });

  test('leaves an approved line as it is', async ({ organization, source }) => {
    await organization.manager.applyCommand(
      buildApproval(await findOrder(organization, { status: 'proposed' })),
    );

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
    const [{ id: request_id }] = await readRequests(organization);
    const { location_id, product_id } = movement;
    await organization.technician.applyCommand({
      kind: 'close_request',
      request_id,
      location_id,
      product_id,
      outcome: 'cancelled',
    });

    await organization.manager.applyCommand(buildUndo(movement));

    await expectProgress(organization, { stage: 'cancelled' }, []);
  });
});
