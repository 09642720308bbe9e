import { verifyLedger } from '@fti/server/features/ledger/verify-ledger';
import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { takeTimestamp } from '../support/counts';
import { buildReversal } from '../support/movement-commands';
import { buildDelivery, createSentOrder, findOrder } from '../support/orders';
import {
  buildFlagResolution,
  buildLaterCount,
  createValveReceipt,
  readReportTotals,
  test as baseTest,
} from '../support/purchases';
import { buildAcceptReceipt, sumMovementValues } from '../support/receipts';
import { buildUnitChange, readCurrentRow } from '../support/units';

const OPENING_VALUE = 37.25;

/** `line` orders the 3 valves of `receipt` at $7.45. `deliver` takes ten minutes. */
const test = baseTest.extend({
  line: async ({ organization, bin }, provide) => provide((await createSentOrder(organization, [bin], 3))[0]),
  deliver: ({ manager, line, clock }, provide) =>
    provide(async (qty = 3) => {
      await manager.applyCommand(buildDelivery(line, qty));
      takeTimestamp(clock);
    }),
  acceptInvoice: ({ technician, receipt, line: { order_id } }, provide) =>
    provide(({ seen_received_qty = 3, ...fields } = {}) =>
      technician.applyCommand(
        buildAcceptReceipt(receipt, {
          order_answers: [{ order_id, answer: 'delivered', seen_received_qty }],
          ...fields,
        }),
      ),
    ),
});

async function expectPurchasesAtPricePaid(organization) {
  expect(await sumMovementValues(organization, 'receive')).toBe(OPENING_VALUE);
  expect((await readReportTotals(organization)).purchases).toBe(29.91);
}

describe('the goods cost what their invoice says', () => {
  test.for([[[3]], [[1, 2]], [[1]]])(
    'after deliveries of %j',
    async ([quantities], { organization, bin, deliver, acceptInvoice }) => {
      for (const qty of quantities) await deliver(qty);

      await acceptInvoice({ seen_received_qty: quantities.reduce((sum, qty) => sum + qty) });

      await expectPurchasesAtPricePaid(organization);
      expect(await organization.getQuantity(bin)).toBe(8);
    },
  );

  test('when a manager settles the flag', async ({ organization, manager, receipt, line, deliver }) => {
    await deliver();
    await manager.applyCommand(buildAcceptReceipt(receipt));

    await manager.applyCommand(buildFlagResolution(receipt, line.order_id));

    await expectPurchasesAtPricePaid(organization);
  });

  test('after a change of unit', async ({ server, organization, manager, bin, deliver, acceptInvoice }) => {
    await deliver();
    await manager.applyCommand(buildUnitChange(bin));

    await acceptInvoice();

    await expectPurchasesAtPricePaid(organization);
    expect((await readCurrentRow(organization, 'bins', bin.id)).quantity).toBe(800);
    expect(await verifyLedger(server.database)).toEqual([]);
  });
});

test('a count between the delivery and its invoice gets no entry', async ({
  organization,
  technician,
  bin,
  clock,
  deliver,
  acceptInvoice,
}) => {
  await deliver();
  await technician.applyCommand(buildLaterCount(clock, bin, 8));

  await acceptInvoice();

  expect(await organization.findRows('movements', { type: 'count_adjust' })).toEqual([]);
});

test('an invoice for goods that are used up leaves their bin archived', async ({
  organization,
  manager,
  bin,
  deliver,
  acceptInvoice,
}) => {
  await deliver();
  await manager.applyCommand(buildIssue(bin, 8));
  await manager.applyCommand({ kind: 'archive_bin', bin_id: bin.id, archived: true });

  await acceptInvoice();

  expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 0, archived: true });
});

describe('after the invoice has charged a job', () => {
  test.beforeEach(async ({ organization, deliver, acceptInvoice }) => {
    await deliver();
    await acceptInvoice({ property_id: organization.propertyId });
  });

  test("reversing the delivery takes none of the van's stock", async ({
    organization,
    manager,
    bin,
    line,
  }) => {
    const [delivery] = await organization.findRows('movements', { order_line_id: line.id, qty_delta: 3 });

    const result = await manager.pushCommand(buildReversal(delivery, 3));

    expect(await organization.getQuantity(bin)).toBe(5);
    expect(result.reason).toBe('Its invoice has replaced this delivery. Reverse that store receipt.');
  });

  test('reversing the purchase credits the job and reopens the order', async ({
    organization,
    manager,
    bin,
    line,
  }) => {
    const [purchase] = await organization.findRows('movements', { type: 'receipt_scan' });

    await manager.applyCommand(buildReversal(purchase, 3));

    expect(await readReportTotals(organization)).toEqual({ purchases: 0, usage: 0 });
    expect(await organization.getQuantity(bin)).toBe(5);
    expect((await findOrder(organization, { id: line.order_id })).status).toBe('sent');
  });
});

test('a duplicate invoice that charged a job for two deliveries is reversed whole', async ({
  server,
  organization,
  manager,
  bin,
  receipt,
  deliver,
  acceptInvoice,
}) => {
  const original = await createValveReceipt(organization);
  await manager.applyCommand(buildAcceptReceipt(original, { property_id: organization.propertyId }));
  for (const qty of [1, 2]) await deliver(qty);
  await acceptInvoice({ property_id: organization.propertyId });

  await manager.applyCommand(buildFlagResolution(receipt, original.id));

  expect(await readReportTotals(organization)).toEqual({ purchases: 29.91, usage: 29.91 });
  expect(await organization.getQuantity(bin)).toBe(5);
  expect(await verifyLedger(server.database)).toEqual([]);
});

test('a job is charged later for goods that a delivery added', async ({
  organization,
  technician,
  bin,
  receipt,
  deliver,
  acceptInvoice,
}) => {
  await deliver();
  await acceptInvoice();

  await technician.applyCommand({
    kind: 'issue_receipt',
    receipt_id: receipt.id,
    property_id: organization.propertyId,
    lines: [{ receipt_line_id: receipt.lines[0].id, qty: 3 }],
  });

  expect((await readReportTotals(organization)).usage).toBe(29.91);
  expect(await organization.getQuantity(bin)).toBe(5);
});
