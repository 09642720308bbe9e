import { randomUUID } from 'node:crypto';
import { listOwnOpenRejections } from '@fti/mobile/data/queries/rejections';
import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import {
  buildApproval,
  buildDelivery,
  buildProposal,
  createSentOrder,
  listActiveLines,
  LOW_BIN,
  proposeRestock,
} from '../support/orders';
import { createSyncedDevice } from '../support/test-device';

const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin(LOW_BIN)),
  proposal: async ({ organization, bin: _bin }, provide) => provide(await proposeRestock(organization)),
});

const buildEdit = (bin, qty) => ({ kind: 'edit_proposal_line', bin_id: bin.id, qty });
const buildRemoval = (bin) => ({ kind: 'remove_proposal_line', bin_id: bin.id });
const buildAddition = ({ location_id, product_id }, qty) => ({
  kind: 'add_proposal_line',
  location_id,
  product_id,
  qty,
});

describe('proposing', () => {
  test('a second run adds no duplicate', async ({ organization, bin, proposal }) => {
    await proposeRestock(organization);

    expect(await listActiveLines(organization)).toMatchObject([
      { order_id: proposal.id, bin_id: bin.id, qty_ordered: 8 },
    ]);
  });

  test('a newly low bin joins the waiting proposal', async ({ organization, proposal }) => {
    await organization.createBin(LOW_BIN);

    expect(await proposeRestock(organization)).toMatchObject({ id: proposal.id, lines: { length: 2 } });
  });

  test('a quantity of 0 creates no order', async ({ organization }) => {
    await organization.createBin({ quantity: 3, min_level: 3, max_level: 3 });

    expect(await proposeRestock(organization)).toBeUndefined();
  });

  test('a bin on an open external order is skipped', async ({ organization, bin }) => {
    await createSentOrder(organization, [bin], 1);

    expect(await proposeRestock(organization)).toBeUndefined();
  });

  test('a settled line frees its bin while its order is still open', async ({ organization, bin }) => {
    await organization.createBin(LOW_BIN);
    const order = await proposeRestock(organization);
    await organization.manager.pushCommands([
      buildApproval(order),
      { kind: 'mark_order_sent', order_id: order.id },
    ]);
    const line = order.lines.find(({ bin_id }) => bin_id === bin.id);

    await organization.technician.pushCommands([buildDelivery(line, 8), buildIssue(bin, 9)]);

    expect((await proposeRestock(organization)).lines).toMatchObject([{ bin_id: bin.id, qty_ordered: 9 }]);
  });

  test('a rejection frees its bins within the same push', async ({ organization, proposal }) => {
    await organization.manager.pushCommands([
      { kind: 'reject_order', order_id: proposal.id },
      buildProposal(organization.vanId),
    ]);

    const lines = await listActiveLines(organization);
    expect(lines).toMatchObject([{ qty_ordered: 8 }]);
    expect(lines[0].order_id).not.toBe(proposal.id);
  });

  test("bin_ids cannot name another location's bin", async ({ organization }) => {
    const warehouseBin = await organization.createBin({ ...LOW_BIN, location_id: organization.warehouseId });

    await organization.technician.applyCommand({
      ...buildProposal(organization.vanId),
      bin_ids: [warehouseBin.id],
    });

    expect(await listActiveLines(organization)).toEqual([]);
  });

  test('the database refuses a second open proposal line for a bin', async ({ server, proposal }) => {
    const duplicateLine = JSON.stringify({ ...proposal.lines[0], id: randomUUID() });

    await expect(
      server.query('insert into order_lines select * from json_populate_record(null::order_lines, $1)', [
        duplicateLine,
      ]),
    ).rejects.toThrow('order_lines_one_open_proposal_per_bin');
  });
});

describe('editing', () => {
  test('adding a part that the van has never held creates its bin', async ({ organization }) => {
    const product_id = await organization.createProduct();

    await organization.technician.applyCommand(
      buildAddition({ location_id: organization.vanId, product_id }, 4),
    );

    const [bin] = await organization.findRows('bins');
    expect(await listActiveLines(organization)).toMatchObject([{ bin_id: bin.id, qty_ordered: 4 }]);
  });

  test('adding a part that is already proposed increases its line', async ({
    organization,
    bin,
    proposal,
  }) => {
    await organization.technician.applyCommand(buildAddition(bin, 2));

    expect(await listActiveLines(organization)).toMatchObject([{ order_id: proposal.id, qty_ordered: 10 }]);
  });

  test.for([0, -1, 1.005])(
    'a quantity of %s is refused',
    async (qty, { organization, bin, proposal: _proposal }) => {
      expect(await organization.technician.pushCommand(buildEdit(bin, qty))).toMatchObject({
        code: 'invalid',
      });
    },
  );

  test("an offline edit finds its line on the server's own proposal", async ({ organization, bin }) => {
    const device = await createSyncedDevice(organization.technician);
    await device.queueCommand(buildProposal(organization.vanId));
    await device.queueCommand(buildEdit(bin, 12));
    const serverProposal = await proposeRestock(organization);

    await device.synchronize();

    expect(await listActiveLines(organization)).toMatchObject([
      { order_id: serverProposal.id, qty_ordered: 12 },
    ]);
    expect(device.snapshot.findRows('orders', { status: 'proposed' })).toHaveLength(1);
  });

  test('a removed line stays gone after a stale device syncs an edit of it', async ({
    organization,
    bin,
    proposal,
  }) => {
    const device = await createSyncedDevice(organization.technician);
    await device.queueCommand(buildEdit(bin, 12));
    await organization.manager.applyCommand(buildRemoval(bin));

    await device.synchronize();

    expect(device.snapshot.findRows('order_lines', { order_id: proposal.id })).toMatchObject([
      { removed: true },
    ]);
    expect(listOwnOpenRejections(device.snapshot)).toHaveLength(1);
  });

  test('removing a line twice is not flagged', async ({ organization, bin, proposal: _proposal }) => {
    await organization.manager.applyCommand(buildRemoval(bin));

    expect(await organization.technician.pushCommand(buildRemoval(bin))).toMatchObject({ status: 'applied' });
  });

  test('an approved line can no longer be changed', async ({ organization, bin, proposal }) => {
    await organization.manager.applyCommand(buildApproval(proposal));

    const results = await organization.technician.pushCommands([
      buildEdit(bin, 1),
      buildAddition(bin, 1),
      buildRemoval(bin),
    ]);

    expect(results.map((result) => result.code)).toEqual(['conflict', 'conflict', 'conflict']);
  });

  test.for(['otherVanId', 'warehouseId'])(
    'a technician cannot propose or edit for %s',
    async (name, { organization }) => {
      const bin = await organization.createBin({ ...LOW_BIN, location_id: organization[name] });
      await organization.manager.applyCommand(buildProposal(bin.location_id));

      const results = await organization.technician.pushCommands([
        buildProposal(bin.location_id),
        buildEdit(bin, 1),
        buildAddition(bin, 1),
        buildRemoval(bin),
      ]);

      expect(results.map((result) => result.code)).toEqual(Array(4).fill('location_unavailable'));
    },
  );
});

describe('approving', () => {
  test('a technician cannot approve, reject, send or enter an order', async ({
    organization,
    bin,
    proposal,
  }) => {
    const results = await organization.technician.pushCommands([
      buildApproval(proposal),
      { kind: 'reject_order', order_id: proposal.id },
      { kind: 'mark_order_sent', order_id: proposal.id },
      {
        kind: 'create_external_order',
        order_id: randomUUID(),
        location_id: bin.location_id,
        lines: [{ product_id: bin.product_id, qty: 1 }],
      },
    ]);

    expect(results.map((result) => result.code)).toEqual(Array(4).fill('forbidden'));
  });

  test('fails when a quantity changed after it was seen', async ({ organization, bin, proposal }) => {
    await organization.technician.applyCommand(buildEdit(bin, 80));

    expect(await organization.manager.pushCommand(buildApproval(proposal))).toMatchObject({
      code: 'conflict',
    });
  });

  test('fails when a line was added after it was seen', async ({ organization, proposal }) => {
    await organization.technician.applyCommand(buildAddition(await organization.createBin(), 1));

    expect(await organization.manager.pushCommand(buildApproval(proposal))).toMatchObject({
      code: 'conflict',
    });
  });

  test('fails for a proposal without lines', async ({ organization, bin, proposal }) => {
    await organization.technician.applyCommand(buildRemoval(bin));

    expect(await organization.manager.pushCommand(buildApproval({ ...proposal, lines: [] }))).toMatchObject({
      reason: 'Every part was removed from this order',
    });
  });

  test('must precede sending', async ({ organization, proposal }) => {
    const result = await organization.manager.pushCommand({ kind: 'mark_order_sent', order_id: proposal.id });

    expect(result.reason).toBe('This order has not been approved yet');
  });

  test('a sent order cannot be rejected', async ({ organization, bin }) => {
    const [{ order_id }] = await createSentOrder(organization, [bin], 1);

    const result = await organization.manager.pushCommand({ kind: 'reject_order', order_id });

    expect(result.reason).toBe('This order has already been sent');
  });
});
