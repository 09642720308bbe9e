import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import {
  buildInvoiceDecision,
  createAttachedInvoice,
  createInvoice,
  createTwoVanPurchaseOrder,
  readOpenInvoices,
} from '../support/documents';
import { test } from '../support/document-fixtures';
import { readAttentionItems } from '../support/fleet';
import { buildReversal } from '../support/movement-commands';
import { buildDelivery } from '../support/orders';
import { buildLaterCount } from '../support/purchases';
import { buildAcceptReceipt, sumMovementValues } from '../support/receipts';
import { buildUnitChange } from '../support/units';

async function readLatestCheck(organization) {
  const [{ flags, overcharge }] = await readOpenInvoices(organization);
  return { flags, overcharge };
}

function buildOrderAcceptance(receipt, { order_id }, answer) {
  return buildAcceptReceipt(receipt, { order_answers: [{ order_id, answer, seen_received_qty: 0 }] });
}

describe('with 60 ordered at $2', () => {
  test.for([
    [60, 60, 2, [], 0],
    [60, 60, 1.9, [], 0],
    [60, 60, 2.25, ['price'], 15],
    [60, 60, 2.0001, [], 0],
    [40, 40, 2, [], 0],
    [0, 60, 2, ['unreceived'], 120],
    [50, 60, 2.25, ['unreceived', 'price'], 35],
    [60, 70, 2, ['unreceived'], 20],
  ])(
    '%d received and %d billed at $%d raises %j for $%d',
    async ([receivedQty, billedQty, price, flags, overcharge], { organization, technician, line }) => {
      if (receivedQty > 0) await technician.applyCommand(buildDelivery(line, receivedQty));

      await createAttachedInvoice(organization, billedQty, price);

      expect(await readLatestCheck(organization)).toEqual({ flags, overcharge });
    },
  );

  test('a later delivery clears the flag', async ({ organization, technician, line }) => {
    await createAttachedInvoice(organization, 60, 2);

    await technician.applyCommand(buildDelivery(line, 60));

    expect((await readLatestCheck(organization)).flags).toEqual([]);
  });

  test('a surplus that was recorded as found counts as received', async ({
    organization,
    technician,
    line,
  }) => {
    await technician.applyCommand(buildDelivery(line, 60, { surplus_qty: 10 }));

    await createAttachedInvoice(organization, 70, 2);

    expect((await readLatestCheck(organization)).flags).toEqual([]);
  });

  test('a line that is no part of the order is billed and not received', async ({
    organization,
    line: _line,
  }) => {
    await createAttachedInvoice(organization, 0, 0, {
      lines: [{ description: 'TORCH KIT', qty: 1, unit_cost: 45 }],
    });

    expect(await readLatestCheck(organization)).toEqual({ flags: ['unreceived'], overcharge: 45 });
  });

  test('a change of unit changes no amount', async ({ organization, technician, manager, bin, line }) => {
    await technician.applyCommand(buildDelivery(line, 50));
    await createAttachedInvoice(organization, 60, 2.25);

    await manager.applyCommand(buildUnitChange(bin));

    expect((await readLatestCheck(organization)).overcharge).toBe(35);
  });

  test('a merge changes no amount', async ({ organization, technician, manager, bin, line }) => {
    await technician.applyCommand(buildDelivery(line, 50));
    await createAttachedInvoice(organization, 60, 2.25);
    const product_id = await organization.createProduct({ name: 'Elbow' });

    await manager.applyCommand({ kind: 'merge_products', duplicate_product_id: bin.product_id, product_id });

    expect((await readLatestCheck(organization)).overcharge).toBe(35);
  });

  test('an invoice that came with the goods is checked too', async ({ organization, technician, line }) => {
    await technician.applyCommand(
      buildOrderAcceptance(await createInvoice(organization, 70, 2.1), line, 'outstanding'),
    );

    expect(await readLatestCheck(organization)).toEqual({ flags: ['price'], overcharge: 7 });
  });
});

describe('a second invoice', () => {
  test.beforeEach(({ technician, line }) =>
    technician.applyCommand(buildDelivery(line, 60)).then(() => undefined),
  );

  test('for the same goods is flagged, and the first is not', async ({ organization }) => {
    await createAttachedInvoice(organization, 60, 2, { invoice_number: 'A1' });
    await createAttachedInvoice(organization, 60, 2, { invoice_number: 'A2' });

    expect(await readOpenInvoices(organization)).toMatchObject([
      { invoice_number: 'A2', flags: ['repeated'], overcharge: 120 },
      { invoice_number: 'A1', flags: [] },
    ]);
  });

  test.for([
    ['A2', []],
    ['A1', ['repeated']],
  ])(
    'for the other half, numbered %s after A1, raises %j',
    async ([invoice_number, flags], { organization }) => {
      await createAttachedInvoice(organization, 30, 2, { invoice_number: 'A1' });
      await createAttachedInvoice(organization, 30, 2, { invoice_number });

      expect((await readLatestCheck(organization)).flags).toEqual(flags);
    },
  );

  test('is flagged 45 days after the first was accepted', async ({ organization, manager, clock }) => {
    await manager.applyCommand(
      buildInvoiceDecision(await createAttachedInvoice(organization, 60, 2), 'accepted'),
    );
    clock.advanceTime({ days: 45 });

    await createAttachedInvoice(organization, 60, 2);

    expect((await readLatestCheck(organization)).flags).toEqual(['repeated']);
  });

  test('is flagged after a store receipt for the order', async ({ organization, technician, line }) => {
    const receipt = await createInvoice(organization, 60, 2, { document_kind: 'receipt' });
    await technician.applyCommand(buildOrderAcceptance(receipt, line, 'delivered'));

    await createAttachedInvoice(organization, 60, 2);

    expect((await readLatestCheck(organization)).flags).toEqual(['repeated']);
  });

  test('is not flagged once the first is cancelled', async ({ organization, manager }) => {
    await manager.applyCommand(
      buildInvoiceDecision(await createAttachedInvoice(organization, 60, 3), 'cancelled'),
    );

    await createAttachedInvoice(organization, 60, 2);

    expect((await readLatestCheck(organization)).flags).toEqual([]);
  });

  test('buys nothing again when it is accepted too', async ({ organization, manager }) => {
    for (const price of [2, 3])
      await manager.applyCommand(
        buildInvoiceDecision(await createAttachedInvoice(organization, 60, price), 'accepted'),
      );

    expect(await sumMovementValues(organization, 'receipt_scan')).toBe(120);
  });
});

describe('accepting an invoice', () => {
  test('gives the delivered goods its price, and adds none', async ({
    organization,
    technician,
    manager,
    bin,
    line,
  }) => {
    await technician.applyCommand(buildDelivery(line, 50));

    await manager.applyCommand(
      buildInvoiceDecision(await createAttachedInvoice(organization, 60, 2.25), 'accepted'),
    );

    expect(await organization.getQuantity(bin)).toBe(50);
    expect(await sumMovementValues(organization, 'receipt_scan')).toBe(112.5);
    expect(await sumMovementValues(organization, 'receive')).toBe(0);
  });

  test('leaves the rest to be received', async ({ organization, technician, manager, bin, line }) => {
    await technician.applyCommand(buildDelivery(line, 50));
    await manager.applyCommand(
      buildInvoiceDecision(await createAttachedInvoice(organization, 60, 2), 'accepted'),
    );

    await technician.applyCommand({
      ...buildDelivery(line, 10, { seen_received_qty: 50 }),
      receipt_answers: [],
    });

    expect(await organization.getQuantity(bin)).toBe(60);
  });

  test('makes a billed surplus a purchase', async ({ organization, technician, manager, line }) => {
    await technician.applyCommand(buildDelivery(line, 60, { surplus_qty: 10 }));

    await manager.applyCommand(
      buildInvoiceDecision(await createAttachedInvoice(organization, 70, 2), 'accepted'),
    );

    expect(await sumMovementValues(organization, 'receipt_scan')).toBe(140);
    expect(await sumMovementValues(organization, 'adjust')).toBe(0);
  });

  test('changes nothing that an issue and a count have settled', async ({
    organization,
    technician,
    manager,
    bin,
    line,
    clock,
  }) => {
    await technician.applyCommand(buildDelivery(line, 60));
    await technician.applyCommand(buildIssue(bin, 55));
    await technician.applyCommand(buildLaterCount(clock, { ...bin, quantity: 5 }, 4));

    await manager.applyCommand(
      buildInvoiceDecision(await createAttachedInvoice(organization, 60, 3), 'accepted'),
    );

    expect(await organization.getQuantity(bin)).toBe(4);
    expect(await sumMovementValues(organization, 'count_adjust')).toBe(-2);
  });

  test('a second time is rejected', async ({ organization, manager, line: _line }) => {
    const invoice = await createAttachedInvoice(organization, 60, 2);
    await manager.applyCommand(buildInvoiceDecision(invoice, 'accepted'));

    const result = await manager.pushCommand(buildInvoiceDecision(invoice, 'accepted'));

    expect(result.reason).toBe('A manager has already settled this invoice');
  });
});

describe('a purchase order for two vans', () => {
  /** Both vans have received their share, and Van 1's technician has attached the invoice for 60 at $2.50. */
  const vansTest = test.extend({
    purchaseOrder: async ({ organization }, provide) =>
      provide(await createTwoVanPurchaseOrder(organization)),
    invoice: async ({ organization, purchaseOrder: { lines, number } }, provide) => {
      await organization.technician.applyCommand(buildDelivery(lines[0], 40));
      await organization.otherTechnician.applyCommand(buildDelivery(lines[1], 20));
      await provide(await createAttachedInvoice(organization, 60, 2.5, { po_number: number }));
    },
  });

  vansTest('is checked as a whole', async ({ organization, invoice: _invoice }) => {
    expect(await readLatestCheck(organization)).toEqual({ flags: ['price'], overcharge: 30 });
  });

  vansTest(
    'keeps the stock of each van when its invoice is accepted',
    async ({ organization, manager, invoice }) => {
      await manager.applyCommand(buildInvoiceDecision(invoice, 'accepted'));

      expect(await organization.findRows('bins', { location_id: organization.otherVanId })).toMatchObject([
        { quantity: 20 },
      ]);
      expect(await sumMovementValues(organization, 'receipt_scan')).toBe(150);
    },
  );

  vansTest(
    "reopens the other van's order when its purchase is reversed",
    async ({ organization, manager, purchaseOrder, invoice }) => {
      await manager.applyCommand(buildInvoiceDecision(invoice, 'accepted'));
      const [purchase] = await organization.findRows('movements', {
        type: 'receipt_scan',
        location_id: organization.otherVanId,
      });

      await manager.applyCommand(buildReversal(purchase, 5));

      const lines = await Promise.all(
        purchaseOrder.lines.map(({ id }) => organization.getRow('order_lines', id)),
      );
      expect(lines.map((line) => line.qty_received)).toEqual([40, 15]);
    },
  );

  vansTest(
    "reopens the first van's order when its purchase is reversed",
    async ({ organization, manager, purchaseOrder, invoice }) => {
      await manager.applyCommand(buildInvoiceDecision(invoice, 'accepted'));
      const [purchase] = await organization.findRows('movements', {
        type: 'receipt_scan',
        location_id: organization.vanId,
      });

      await manager.applyCommand(buildReversal(purchase, 5));

      const lines = await Promise.all(
        purchaseOrder.lines.map(({ id }) => organization.getRow('order_lines', id)),
      );
      expect(lines.map((line) => line.qty_received)).toEqual([35, 20]);
    },
  );
});

describe('a disputed invoice', () => {
  test.beforeEach(async ({ organization, technician, manager, line }) => {
    await technician.applyCommand(buildDelivery(line, 60));
    await manager.applyCommand(
      buildInvoiceDecision(await createAttachedInvoice(organization, 60, 2.25), 'disputed', 'Quoted $2'),
    );
  });

  test('changes no price', async ({ organization }) => {
    expect(await sumMovementValues(organization, 'receipt_scan')).toBe(0);
  });

  test('stays on the attention list after devices have dropped it', async ({ organization, clock }) => {
    clock.advanceTime({ days: 45 });

    expect(await readAttentionItems(organization, 'disputed_invoices')).toMatchObject([{ value: 15 }]);
  });

  test('stays among the open invoices, with its overcharge', async ({ organization }) => {
    expect(await readOpenInvoices(organization)).toMatchObject([{ overcharge: 15 }]);
  });
});
