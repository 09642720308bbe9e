import { describe, expect } from 'vitest';
import { test as baseTest } from '../support/document-fixtures';
import {
  buildAttachment,
  buildInvoiceDecision,
  createInvoice,
  createTwoVanPurchaseOrder,
  readOpenInvoices,
} from '../support/documents';
import { buildReversal } from '../support/movement-commands';
import { buildDelivery, createSentOrder } from '../support/orders';
import { buildLaterCount } from '../support/purchases';
import { buildAcceptReceipt, sumMovementValues } from '../support/receipts';
import { queueDiscard } from '../support/rejections';
import { readReportPreview } from '../support/reports';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange } from '../support/units';
import { waitForJobs } from '../support/worker';

/** Returns what Spend has at orders' costs and at invoices' prices, once late deliveries are priced. */
async function readSpend(organization) {
  await waitForJobs(organization.manager.server, 'price_late_deliveries');
  const { order_value, receipt_value } = (await readReportPreview(organization, 'spend')).totals;
  return { ordered: order_value, invoiced: receipt_value };
}

/** The office sends the invoice for `location_id`, which is not assigned to Van 1's technician. */
async function acceptOfficeInvoice(
  organization,
  qty,
  unitCost,
  { location_id = organization.otherVanId, ...fields } = {},
) {
  const { manager } = organization;
  const options = { member: manager, location_id };
  const invoice = await createInvoice(organization, qty, unitCost, fields, options);
  await manager.applyCommand(buildAttachment(invoice));
  await manager.applyCommand(buildInvoiceDecision(invoice, 'accepted'));
  manager.server.clock.advanceTime({ minutes: 1 });
  return invoice;
}

/** 50 of the 60 have arrived, and `invoice` for 60 at $3 is accepted. */
const test = baseTest.extend({
  invoice: [
    async ({ organization, technician, line }, provide) => {
      await technician.applyCommand(buildDelivery(line, 50));
      await provide(await acceptOfficeInvoice(organization, 60, 3));
    },
    { auto: true },
  ],
});

describe('goods that arrive after their invoice was accepted', () => {
  test('take its price', async ({ organization, technician, bin, line }) => {
    await technician.applyCommand(buildDelivery(line, 10));

    expect(await readSpend(organization)).toEqual({ ordered: 0, invoiced: 180 });
    expect(await organization.getQuantity(bin)).toBe(60);
  });

  test('take its price in another unit', async ({ organization, technician, manager, bin, line }) => {
    await manager.applyCommand(buildUnitChange(bin));

    await technician.applyCommand(buildDelivery(line, 10));

    expect(await readSpend(organization)).toEqual({ ordered: 0, invoiced: 180 });
  });

  test('take its price after a merge', async ({ organization, technician, manager, bin, line }) => {
    const product_id = await organization.createProduct({ name: 'Elbow' });
    await manager.applyCommand({ kind: 'merge_products', duplicate_product_id: bin.product_id, product_id });

    await technician.applyCommand(buildDelivery(line, 10));

    expect(await readSpend(organization)).toEqual({ ordered: 0, invoiced: 180 });
  });

  test('take its price after a mistaken delivery was reversed', async ({
    organization,
    technician,
    manager,
    line,
  }) => {
    const [purchase] = await organization.findRows('movements', { type: 'receipt_scan' });
    await manager.applyCommand(buildReversal(purchase, 20));

    await technician.applyCommand(buildDelivery(line, 30));

    expect(await readSpend(organization)).toEqual({ ordered: 0, invoiced: 180 });
  });

  test('count once when a count lies between two records of them', async ({
    organization,
    technician,
    manager,
    bin,
    line,
    clock,
  }) => {
    const device = await createSyncedDevice(technician);
    await device.queueCommand(buildDelivery(line, 10));
    await device.queueCommand(buildLaterCount(clock, { ...bin, quantity: 50 }, 60));
    await manager.applyCommand(buildDelivery(line, 10));
    await waitForJobs(manager.server, 'price_late_deliveries');
    await device.synchronize();

    await queueDiscard(device);
    await device.synchronize();

    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 60, last_count_variance: 0 });
    expect(await readSpend(organization)).toEqual({ ordered: 30, invoiced: 150 });
  });

  baseTest('take its price only as far as it bills them', async ({ organization, technician, line }) => {
    await acceptOfficeInvoice(organization, 40, 3);

    await technician.applyCommand(buildDelivery(line, 60));

    expect(await readSpend(organization)).toEqual({ ordered: 40, invoiced: 120 });
  });

  baseTest('take the prices of two invoices, the earlier first', async ({ organization, line }) => {
    await acceptOfficeInvoice(organization, 40, 3, { invoice_number: 'A1' });
    await acceptOfficeInvoice(organization, 20, 4, { invoice_number: 'A2' });

    await organization.technician.applyCommand(buildDelivery(line, 50));

    expect(await readSpend(organization)).toEqual({ ordered: 0, invoiced: 160 });
  });

  baseTest('take its price in each van', async ({ organization }) => {
    const { lines, number } = await createTwoVanPurchaseOrder(organization);
    await acceptOfficeInvoice(organization, 60, 2.5, { po_number: number });

    await organization.technician.applyCommand(buildDelivery(lines[0], 40));
    await organization.otherTechnician.applyCommand(buildDelivery(lines[1], 20));

    expect(await readSpend(organization)).toEqual({ ordered: 0, invoiced: 150 });
  });
});

describe('an accepted invoice that is reopened', () => {
  test("gives its goods the order's cost again", async ({ organization, manager, bin, invoice }) => {
    await manager.applyCommand(buildInvoiceDecision(invoice, 'disputed'));

    expect(await readSpend(organization)).toEqual({ ordered: 100, invoiced: 0 });
    expect(await organization.getQuantity(bin)).toBe(50);
  });

  test('changes no count', async ({ organization, technician, manager, bin, invoice, clock }) => {
    await technician.applyCommand(buildLaterCount(clock, { ...bin, quantity: 50 }, 49));

    await manager.applyCommand(buildInvoiceDecision(invoice, 'disputed'));

    expect(await organization.getQuantity(bin)).toBe(49);
    expect(await sumMovementValues(organization, 'count_adjust')).toBe(-2);
  });

  test('and accepted again prices what has arrived since', async ({
    organization,
    technician,
    manager,
    line,
    invoice,
  }) => {
    await manager.applyCommand(buildInvoiceDecision(invoice, 'disputed'));
    await technician.applyCommand(buildDelivery(line, 10));

    await manager.applyCommand(buildInvoiceDecision(invoice, 'accepted'));

    expect(await readSpend(organization)).toEqual({ ordered: 0, invoiced: 180 });
  });

  test('can have a misread price corrected', async ({ organization, manager, invoice }) => {
    await manager.applyCommand(buildInvoiceDecision(invoice, 'disputed'));

    await manager.applyCommand(buildAttachment(invoice, { is_correction: true }, [{ unit_cost: 2.1 }]));
    await manager.applyCommand(buildInvoiceDecision(invoice, 'accepted'));

    expect(await readSpend(organization)).toEqual({ ordered: 0, invoiced: 105 });
  });

  test('and cancelled leaves its goods to the invoice that replaces it', async ({
    organization,
    manager,
    invoice,
  }) => {
    await manager.applyCommand(buildInvoiceDecision(invoice, 'disputed'));
    await manager.applyCommand(buildInvoiceDecision(invoice, 'cancelled'));

    await acceptOfficeInvoice(organization, 60, 2.1);

    expect(await readSpend(organization)).toEqual({ ordered: 0, invoiced: 105 });
  });
});

baseTest.for(['warehouseId', 'otherVanId'])(
  'a receipt for goods that an invoice sent for %s has priced adds none',
  async (locationKey, { organization, technician, bin, line }) => {
    await technician.applyCommand(buildDelivery(line, 60));
    await acceptOfficeInvoice(organization, 60, 3, { location_id: organization[locationKey] });
    const receipt = await createInvoice(organization, 60, 3.1, { document_kind: 'receipt' });
    const order_answers = [{ order_id: line.order_id, answer: 'delivered', seen_received_qty: 60 }];

    await technician.pushCommand(buildAcceptReceipt(receipt, { order_answers }));

    expect(await organization.getQuantity(bin)).toBe(60);
    expect(await readSpend(organization)).toEqual({ ordered: 0, invoiced: 180 });
  },
);

baseTest('a cancelled invoice that came with its goods leaves a delivery', async ({ organization, line }) => {
  const invoice = await createInvoice(organization, 60, 3);
  const order_answers = [{ order_id: line.order_id, answer: 'outstanding', seen_received_qty: 0 }];
  await organization.technician.applyCommand(buildAcceptReceipt(invoice, { order_answers }));

  await organization.manager.applyCommand(buildInvoiceDecision(invoice, 'cancelled'));

  expect(await readSpend(organization)).toEqual({ ordered: 120, invoiced: 0 });
});

describe('one invoice for 60 of one order and 40 of another', () => {
  const ordersTest = baseTest.extend({
    otherLine: async ({ organization, bin, line: _line }, provide) =>
      provide((await createSentOrder(organization, [bin], 40, 'PO 78'))[0]),
  });

  ordersTest('adds no stock, and each delivery is spent once', async ({ organization, line, otherLine }) => {
    await acceptOfficeInvoice(organization, 100, 3);

    await organization.technician.pushCommands([buildDelivery(line, 60), buildDelivery(otherLine, 40)]);

    expect(await readSpend(organization)).toEqual({ ordered: 80, invoiced: 180 });
    expect(await organization.getQuantity({ id: line.bin_id })).toBe(100);
  });

  ordersTest('that came with the goods of both is not flagged', async ({ organization, line, otherLine }) => {
    const order_answers = [line, otherLine].map(({ order_id }) => ({
      order_id,
      answer: 'outstanding',
      seen_received_qty: 0,
    }));

    await organization.technician.applyCommand(
      buildAcceptReceipt(await createInvoice(organization, 100, 2), { order_answers }),
    );

    expect(await readOpenInvoices(organization)).toMatchObject([{ flags: [] }]);
  });
});
