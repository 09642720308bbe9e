import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { buildReversal } from '../support/movement-commands';
import { buildDelivery, createSentOrder } from '../support/orders';
import {
  buildFlagResolution,
  buildLaterCount,
  createValveReceipt,
  readReportTotals,
  test as baseTest,
} from '../support/purchases';
import { buildAcceptReceipt, createPhoto } from '../support/receipts';
import { queueDiscard, queueResend } from '../support/rejections';
import { createSyncedDevice } from '../support/test-device';

const test = baseTest.extend({
  /** An order of 6 for `bin`. */
  line: async ({ organization, bin }, provide) => provide((await createSentOrder(organization, [bin], 6))[0]),
  /** Offline, the technician enters `command` and counts. Then the manager enters theirs. Returns the synced device. */
  recordTwice: ({ technician, manager, bin, clock }, provide) =>
    provide(async (command, counted, managerCommand) => {
      const device = await createSyncedDevice(technician);
      await device.queueCommand(command);
      await device.queueCommand(buildLaterCount(clock, bin, counted));
      await manager.applyCommand(managerCommand);
      await device.synchronize();
      return device;
    }),
  getStock: ({ organization, bin }, provide) =>
    provide(async () => {
      const { quantity, last_count_variance: variance } = await organization.getRow('bins', bin.id);
      return { quantity, variance };
    }),
});

function buildOrderAnswers({ order_id }, answer, seen_received_qty) {
  return { order_answers: [{ order_id, answer, seen_received_qty }] };
}

describe('a rejected delivery of 2, which the manager received after a count,', () => {
  test('counts once when its write-off is resent', async ({ line, recordTwice, getStock }) => {
    const writeOff = { write_off_reason: 'short shipped' };
    const device = await recordTwice(buildDelivery(line, 2, writeOff), 7, buildDelivery(line, 2));

    await queueResend(device, buildDelivery(line, 0, writeOff));
    await device.synchronize();

    expect(await getStock()).toEqual({ quantity: 7, variance: 0 });
  });

  test.for([7, 5])(
    'counts once when it is discarded, with %d counted',
    async (counted, { line, recordTwice, getStock }) => {
      const device = await recordTwice(buildDelivery(line, 2), counted, buildDelivery(line, 2));

      await queueDiscard(device);
      await device.synchronize();

      expect(await getStock()).toEqual({ quantity: 7, variance: 0 });
    },
  );

  test('adds to it when it is resent as other parts', async ({ line, recordTwice, getStock }) => {
    const device = await recordTwice(buildDelivery(line, 2), 7, buildDelivery(line, 2));

    await queueResend(device, buildDelivery(line, 2));
    await device.synchronize();

    expect(await getStock()).toEqual({ quantity: 9, variance: 0 });
  });
});

test('a delivery, a count and then its invoice count once', async ({
  line,
  receipt,
  recordTwice,
  getStock,
}) => {
  const invoice = buildAcceptReceipt(receipt, buildOrderAnswers(line, 'outstanding', 0));
  const device = await recordTwice(buildDelivery(line, 3), 8, invoice);

  await queueDiscard(device);
  await device.synchronize();

  expect(await getStock()).toEqual({ quantity: 8, variance: 0 });
});

describe('an invoice, a count and then its delivery', () => {
  test('count once', async ({ line, receipt, recordTwice, getStock }) => {
    const device = await recordTwice(
      buildAcceptReceipt(receipt, { order_answers: [] }),
      8,
      buildDelivery(line, 3),
    );

    await queueResend(device, buildOrderAnswers(line, 'delivered', 3));
    await device.synchronize();

    expect(await getStock()).toEqual({ quantity: 8, variance: 0 });
  });

  test('leave nothing in stock when a job used the parts', async ({
    organization,
    line,
    receipt,
    recordTwice,
    getStock,
  }) => {
    const invoice = buildAcceptReceipt(receipt, { order_answers: [], property_id: organization.propertyId });
    const device = await recordTwice(invoice, 5, buildDelivery(line, 3));

    await queueResend(device, buildOrderAnswers(line, 'delivered', 3));
    await device.synchronize();

    expect(await getStock()).toEqual({ quantity: 5, variance: 0 });
  });
});

describe('a receipt that the manager also accepted, after a count,', () => {
  test('counts once', async ({ organization, receipt, recordTwice, getStock }) => {
    const device = await recordTwice(buildAcceptReceipt(receipt), 8, buildAcceptReceipt(receipt));

    await queueDiscard(device);
    await device.synchronize();

    expect(await getStock()).toEqual({ quantity: 8, variance: 0 });
    expect(await readReportTotals(organization)).toEqual({ purchases: 29.91, usage: 0 });
  });

  test('can still be returned', async ({ organization, manager, receipt, recordTwice }) => {
    const device = await recordTwice(buildAcceptReceipt(receipt), 8, buildAcceptReceipt(receipt));
    await queueDiscard(device);
    await device.synchronize();
    const purchase = (await organization.findRows('movements', { type: 'receipt_scan', qty_delta: 3 })).at(
      -1,
    );

    await manager.applyCommand(buildReversal(purchase, 3, { reason: 'returned to supplier' }));

    expect(await organization.findRows('receipt_lines')).toMatchObject([{ qty_reversed: 3 }]);
  });

  test('leaves nothing in stock once its job is charged', async ({
    organization,
    receipt,
    recordTwice,
    getStock,
  }) => {
    const acceptance = buildAcceptReceipt(receipt, { property_id: organization.propertyId });
    const device = await recordTwice(acceptance, 5, buildAcceptReceipt(receipt));

    await queueResend(device, {
      kind: 'issue_receipt',
      lines: [{ receipt_line_id: receipt.lines[0].id, qty: 3 }],
    });
    await device.synchronize();

    expect(await getStock()).toEqual({ quantity: 5, variance: 0 });
    expect(await readReportTotals(organization)).toEqual({ purchases: 29.91, usage: 29.91 });
  });

  test('counts once when each accepted a copy of its photo', async ({
    organization,
    recordTwice,
    getStock,
  }) => {
    const photo = await createPhoto();
    const original = await createValveReceipt(organization, 3, { photo });
    const copy = await createValveReceipt(organization, 3, { photo });
    const device = await recordTwice(buildAcceptReceipt(original), 8, buildAcceptReceipt(copy));

    await queueResend(device, { duplicate_answer: 'same' });
    await device.synchronize();

    expect(await getStock()).toEqual({ quantity: 8, variance: 0 });
  });
});

describe('a flag reverses the record after the count', () => {
  test('when that is the unflagged look-alike', async ({
    organization,
    manager,
    receipt,
    recordTwice,
    getStock,
  }) => {
    const copy = await createValveReceipt(organization);
    await recordTwice(buildAcceptReceipt(receipt), 8, buildAcceptReceipt(copy));

    await manager.applyCommand(buildFlagResolution(receipt, copy.id));

    expect(await getStock()).toEqual({ quantity: 8, variance: 0 });
  });

  test.for([0, 7])(
    'when that is the invoice, with %d issued before the count',
    async (issuedQuantity, { technician, manager, bin, line, receipt, clock, getStock }) => {
      await technician.applyCommand(buildDelivery(line, 3));
      if (issuedQuantity > 0) await technician.applyCommand(buildIssue(bin, issuedQuantity));
      await technician.applyCommand(buildLaterCount(clock, bin, 8 - issuedQuantity));
      await technician.applyCommand(buildAcceptReceipt(receipt));

      await manager.applyCommand(buildFlagResolution(receipt, line.order_id));

      expect(await getStock()).toEqual({ quantity: 8 - issuedQuantity, variance: 0 });
    },
  );
});
