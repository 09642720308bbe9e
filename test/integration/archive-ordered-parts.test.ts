import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import {
  buildApproval,
  buildDelivery,
  createSentOrder,
  listActiveLines,
  proposeRestock,
} from '../support/orders';
import {
  buildPurchaseOrder,
  createApprovedLines,
  createPurchaseOrder,
  createSupplier,
  getOrderOfLine,
} from '../support/purchasing';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange, readCurrentRow } from '../support/units';

/** A proposal for this bin is 10. */
const EMPTY_BIN = { quantity: 0, min_level: 3, max_level: 10 };

const test = baseTest.extend({
  bin: async ({ organization }, provide) =>
    provide(await organization.createBin({ ...EMPTY_BIN, name: 'Valve' })),
});

const buildArchival = ({ product_id }, archived = true) => ({
  kind: 'archive_product',
  product_id,
  archived,
});

async function createPickLine(organization, { product_id }) {
  const [line] = await createApprovedLines(organization, [{ product_id, qty: 10 }]);
  await organization.manager.applyCommand({
    kind: 'pick_from_warehouse',
    warehouse_id: organization.warehouseId,
    order_line_ids: [line.id],
  });
  return line;
}

describe('archiving a part', () => {
  test('removes it from its proposal', async ({ organization, bin }) => {
    const otherBin = await organization.createBin(EMPTY_BIN);
    await proposeRestock(organization);

    await organization.manager.applyCommand(buildArchival(bin));

    expect(await listActiveLines(organization)).toMatchObject([{ bin_id: otherBin.id }]);
  });

  test('removes it from an approved order', async ({ organization, bin }) => {
    await organization.manager.applyCommand(buildApproval(await proposeRestock(organization)));

    await organization.manager.applyCommand(buildArchival(bin));

    expect(await listActiveLines(organization)).toEqual([]);
  });

  test('keeps it off the purchase order of a manager who has not synced', async ({ organization, bin }) => {
    const supplierId = await createSupplier(organization, [{ product_id: bin.product_id }]);
    const lines = await createApprovedLines(organization, [{ product_id: bin.product_id, qty: 10 }]);

    await organization.admin.applyCommand(buildArchival(bin));

    expect(await organization.manager.pushCommand(buildPurchaseOrder(supplierId, lines))).toMatchObject({
      reason: 'That part is no longer on an order',
    });
  });

  test('closes a pick order at what was handed over', async ({ organization, bin, clock }) => {
    const { manager, warehouseId } = organization;
    const sourceBin = await organization.createBin({
      location_id: warehouseId,
      product_id: bin.product_id,
      quantity: 4,
    });
    const line = await createPickLine(organization, bin);
    await manager.applyCommand({
      kind: 'hand_over_order',
      order_id: line.order_id,
      lines: [{ order_line_id: line.id, from_bin_id: sourceBin.id, qty: 4, seen_remaining_qty: 10 }],
    });
    clock.advanceTime({ minutes: 1 });
    await manager.applyCommand(buildIssue(bin, 4));

    await manager.applyCommand(buildArchival(bin));

    expect(await organization.getRow('order_lines', line.id)).toMatchObject({
      qty_ordered: 4,
      qty_received: 4,
    });
    expect(await getOrderOfLine(organization, line)).toMatchObject({ status: 'closed' });
  });

  test('is refused while its purchase order waits to be mailed', async ({ organization }) => {
    const { number, line } = await createPurchaseOrder(organization, { productFields: { name: 'Tee' } });

    expect(await organization.manager.pushCommand(buildArchival(line))).toMatchObject({
      reason: `Tee is on ${number}, which has not been sent. Send or withdraw it first.`,
    });
  });

  test('leaves a sent order to be received', async ({ organization, bin }) => {
    const [line] = await createSentOrder(organization, [bin], 10);
    await organization.manager.applyCommand(buildArchival(bin));

    await organization.technician.applyCommand(buildDelivery(line, 10));

    expect(await organization.getQuantity(bin)).toBe(10);
  });

  test('rejects a proposal line that an offline phone added', async ({ organization, bin }) => {
    const { location_id, product_id } = bin;
    const device = await createSyncedDevice(organization.technician);
    await device.queueCommand({ kind: 'add_proposal_line', location_id, product_id, qty: 4 });
    await organization.manager.applyCommand(buildArchival(bin));

    await device.synchronize();

    expect(await organization.findRows('command_results', { status: 'rejected' })).toMatchObject([
      { reason: 'Valve is archived, so it cannot be ordered' },
    ]);
  });
});

test("archiving a bin removes its line, and leaves the part's other shelf", async ({ organization, bin }) => {
  const otherBin = await organization.createBin({ ...EMPTY_BIN, product_id: bin.product_id, code: 'B' });
  await proposeRestock(organization);

  await organization.manager.applyCommand({ kind: 'archive_bin', bin_id: bin.id, archived: true });

  expect(await listActiveLines(organization)).toMatchObject([{ bin_id: otherBin.id }]);
});

describe('restoring a part', () => {
  test('lets its bins be proposed again', async ({ organization, bin }) => {
    await organization.manager.pushCommands([buildArchival(bin), buildArchival(bin, false)]);

    expect(await proposeRestock(organization)).toMatchObject({
      lines: [{ bin_id: bin.id, qty_ordered: 10 }],
    });
  });

  test('restores its bins after two managers archived it', async ({ organization, bin }) => {
    await organization.admin.applyCommand(buildArchival(bin));

    await organization.manager.pushCommands([buildArchival(bin), buildArchival(bin, false)]);

    expect(await organization.getRow('bins', bin.id)).toMatchObject({ archived: false });
  });

  test('leaves a bin that was archived by itself', async ({ organization, bin }) => {
    await organization.manager.pushCommands([
      buildArchival(bin),
      buildArchival(bin, false),
      { kind: 'archive_bin', bin_id: bin.id, archived: true },
      buildArchival(bin),
      buildArchival(bin, false),
    ]);

    expect(await organization.getRow('bins', bin.id)).toMatchObject({ archived: true });
  });
});

describe('a proposal whose last line is removed', () => {
  async function emptyProposal(organization, bin) {
    const proposal = await proposeRestock(organization);
    await organization.technician.applyCommand({ kind: 'remove_proposal_line', bin_id: bin.id });
    return proposal;
  }

  test('no longer waits for approval', async ({ organization, bin }) => {
    await emptyProposal(organization, bin);

    expect(await organization.findRows('orders', { status: 'proposed' })).toEqual([]);
  });

  test('is not a past order', async ({ organization, bin }) => {
    await emptyProposal(organization, bin);

    expect((await organization.manager.request('GET', '/api/past-orders')).json().orders).toEqual([]);
  });

  test('stays open when a colleague added a line before the removal synced', async ({
    organization,
    bin,
  }) => {
    const proposal = await proposeRestock(organization);
    const device = await createSyncedDevice(organization.technician);
    await device.queueCommand({ kind: 'remove_proposal_line', bin_id: bin.id });
    await organization.createBin(EMPTY_BIN);
    await proposeRestock(organization);

    await device.synchronize();

    expect(device.snapshot.getRow('orders', proposal.id)).toMatchObject({ status: 'proposed' });
  });
});

describe('a warehouse with an open pick list', () => {
  test.for([{ kind: 'archive_location' }, { kind: 'update_location', location_kind: 'van' }])(
    'refuses $kind',
    async (command, { organization, bin }) => {
      await createPickLine(organization, bin);

      const result = await organization.admin.pushCommand({
        ...command,
        location_id: organization.warehouseId,
      });

      expect(result.reason).toBe('1 order is still on its pick list. Finish that under Orders first.');
    },
  );
});

describe('the bins of an archived part come back', () => {
  test('when it is restored after a change of unit', async ({ organization }) => {
    const { id, product_id } = await organization.createBin({ quantity: 0 });
    const { manager } = organization;
    await manager.applyCommand({ kind: 'archive_product', product_id, archived: true });
    await manager.applyCommand(buildUnitChange({ product_id }));

    await manager.applyCommand({ kind: 'archive_product', product_id, archived: false });

    expect(await readCurrentRow(organization, 'bins', id)).toMatchObject({ archived: false });
  });

  test('when another part is merged into it', async ({ organization }) => {
    const { id, product_id } = await organization.createBin({ quantity: 0 });
    const { manager } = organization;
    await manager.applyCommand({ kind: 'archive_product', product_id, archived: true });

    await manager.applyCommand({
      kind: 'merge_products',
      product_id,
      duplicate_product_id: await organization.createProduct(),
    });

    expect(await organization.getRow('bins', id)).toMatchObject({ archived: false });
  });
});
