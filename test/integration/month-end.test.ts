import { expect } from 'vitest';
import { buildAdjust, buildIssue } from '../support/commands';
import {
  buildAttachment,
  buildInvoiceDecision,
  createAttachedInvoice,
  createTwoVanPurchaseOrder,
} from '../support/documents';
import { applyMovement, buildReversal, buildTransfer } from '../support/movement-commands';
import { buildDelivery, createSentOrder } from '../support/orders';
import { createPurchaseOrder, createSupplier } from '../support/purchasing';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { readReportPreview, readReportRows } from '../support/reports';
import { test } from '../support/return-fixtures';
import { buildCredit, buildReturn, buildReturnLoss } from '../support/returns';

const readSpend = (organization, query) =>
  readReportRows(organization, 'spend', { group_by: 'supplier', ...query });

/** Sends Northside Pipe a purchase order for 40 elbows at $2, and returns its line. */
async function sendPurchaseOrder(organization) {
  const { id, line } = await createPurchaseOrder(organization);
  await organization.manager.applyCommand({ kind: 'mark_purchase_order_sent', purchase_order_id: id });
  return organization.getRow('order_lines', line.id);
}

async function acceptInvoice(organization, line, answer) {
  const lines = [{ description: 'ELBOW', qty: 40, unit_cost: 1.5 }];
  const invoice = await createReadReceipt(organization, { vendor_text: 'NSP Wholesale', lines });
  const order_answers = [{ order_id: line.order_id, ...answer }];
  await organization.technician.applyCommand(
    buildAcceptReceipt(invoice, { order_answers }, [{ product_id: line.product_id }]),
  );
}

async function acceptStoreReceipt(organization, vendor_text, unit_cost) {
  const lines = [{ description: `PART ${unit_cost}`, qty: 1, unit_cost }];
  await organization.technician.applyCommand(
    buildAcceptReceipt(await createReadReceipt(organization, { vendor_text, lines })),
  );
}

/** Accepts a receipt from Supply Depot that refunds $780, and returns its id. */
async function acceptRefund(organization) {
  const lines = [{ description: 'WATER HEATER', qty: -1, unit_cost: 780 }];
  const receipt = await createReadReceipt(organization, { purchase_date: '2027-02-27', lines });
  await organization.technician.applyCommand(
    buildAcceptReceipt(receipt, { reason: 'A refund' }, [{ accepted: false }]),
  );
  return receipt.id;
}

test('spend splits an order into what has come and what is still on order', async ({
  organization,
  technician,
}) => {
  await technician.applyCommand(buildDelivery(await sendPurchaseOrder(organization), 30));

  expect(await readSpend(organization)).toEqual([
    {
      supplier: 'Northside Pipe',
      order_value: 60,
      receipt_value: 0,
      credit_value: 0,
      value: 60,
      open_order_value: 20,
    },
  ]);
});

test("an invoice after its delivery is spent once, with the order's supplier", async ({
  organization,
  technician,
}) => {
  const line = await sendPurchaseOrder(organization);
  await technician.applyCommand(buildDelivery(line, 40));

  await acceptInvoice(organization, line, { answer: 'delivered', seen_received_qty: 40 });

  expect(await readSpend(organization)).toMatchObject([
    { supplier: 'Northside Pipe', order_value: 0, value: 60 },
  ]);
});

test('an invoice in place of a delivery is spent once, and no longer on order', async ({ organization }) => {
  const line = await sendPurchaseOrder(organization);

  await acceptInvoice(organization, line, { answer: 'outstanding', seen_received_qty: 0 });

  expect(await readSpend(organization)).toMatchObject([
    { supplier: 'Northside Pipe', value: 60, open_order_value: 0 },
  ]);
});

test('a purchase order for two vans is one document', async ({ organization, manager }) => {
  const { id, number, lines } = await createTwoVanPurchaseOrder(organization);

  await manager.applyCommand(buildDelivery(lines[0], 40));

  expect(await readSpend(organization, { group_by: 'document' })).toMatchObject([
    { document_id: id, document: number, value: 80, open_order_value: 40 },
  ]);
});

test("one invoice for two vans' deliveries is spent once, at its prices", async ({
  organization,
  manager,
}) => {
  const { number, lines } = await createTwoVanPurchaseOrder(organization);
  await manager.pushCommands(lines.map((line) => buildDelivery(line, line.qty_ordered)));
  const invoice = await createAttachedInvoice(organization, 60, 2.5, { po_number: number });

  await manager.applyCommand(buildInvoiceDecision(invoice, 'accepted'));

  expect(await readSpend(organization, { group_by: undefined })).toMatchObject([
    { supplier: 'Northside Pipe', location: 'Van 1', document: `Invoice for ${number}`, value: 100 },
    { supplier: 'Northside Pipe', location: 'Van 2', document: `Invoice for ${number}`, value: 50 },
  ]);
});

test('a credit memo with a fee, and the credit that names it, lower spend once', async ({
  organization,
  bin,
  technician,
  manager,
}) => {
  const returnId = await technician.applyCommand(buildReturn(bin, 1, { supplier_name: 'Supply Depot' }));
  const lines = [{ description: 'WATER HEATER', qty: -1, unit_cost: 780 }];
  const memo = await createReadReceipt(organization, { document_kind: 'credit_memo', total: -663, lines });
  await technician.applyCommand(buildAttachment(memo));
  expect(await readSpend(organization)).toMatchObject([{ credit_value: 663 }]);

  await manager.applyCommand(buildCredit(returnId, 663, { receipt_id: memo.id }));

  expect(await readSpend(organization)).toMatchObject([{ credit_value: 663 }]);
});

test('opening stock and transfers are not spend', async ({ organization, bin, technician, manager }) => {
  const [openingStock] = await organization.findRows('movements', { bin_id: bin.id });
  await manager.applyCommand(buildReversal(openingStock, 1));
  await technician.applyCommand(buildTransfer(bin, 1, organization.warehouseId));

  expect(await readSpend(organization)).toEqual([]);
});

test("a receipt's vendor joins the supplier whose name it spells or starts with", async ({
  organization,
}) => {
  await createSupplier(organization, [], { name: 'Ferguson' });
  await createSupplier(organization, [], { name: 'Ace' });
  await acceptStoreReceipt(organization, 'FERGUSON ENTERPRISES #12', 10);
  await acceptStoreReceipt(organization, 'ferguson', 20);
  await acceptStoreReceipt(organization, 'Acer Tools #4', 40);

  expect(await readSpend(organization)).toMatchObject([
    { supplier: 'Acer Tools', value: 40 },
    { supplier: 'Ferguson', value: 30 },
  ]);
});

test("a supplier's row opens the documents that add up to it", async ({ organization }) => {
  await acceptStoreReceipt(organization, 'Ace', 10);
  await acceptStoreReceipt(organization, null, 20);

  expect(await readSpend(organization, { group_by: 'document', supplier: 'none' })).toMatchObject([
    { document_type: 'receipt', value: 20 },
  ]);
});

test('a return lowers spend by its corrected credit, not by its cost', async ({
  organization,
  bin,
  technician,
  manager,
}) => {
  const return_id = await technician.applyCommand(
    buildReturn(bin, 1, { supplier_id: await createSupplier(organization) }),
  );
  const credit_id = await manager.applyCommand(buildCredit(return_id, 70));

  await manager.applyCommand({ kind: 'correct_return_credit', return_id, credit_id, amount: 700 });

  expect(await readSpend(organization)).toMatchObject([
    { supplier: 'Northside Pipe', credit_value: 700, value: -700 },
  ]);
});

test('a delivery that is reversed as returned, and then credited, lowers spend once', async ({
  organization,
  bin,
  manager,
}) => {
  const [line] = await createSentOrder(organization, [bin], 2, 'Ferguson');
  const delivery = await applyMovement(organization, bin, buildDelivery(line, 2));
  const returnId = await manager.applyCommand(buildReversal(delivery, 1, { reason: 'returned to supplier' }));

  await manager.applyCommand(buildCredit(returnId, 780));

  expect(await readSpend(organization)).toMatchObject([{ order_value: 1560, credit_value: 780, value: 780 }]);
});

test('such a reversal from an earlier release stands for its credit', async ({
  server,
  organization,
  bin,
  manager,
}) => {
  const [line] = await createSentOrder(organization, [bin], 2, 'Ferguson');
  const delivery = await applyMovement(organization, bin, buildDelivery(line, 2));
  const reversalId = await manager.applyCommand(buildReversal(delivery, 1));
  await server.query("update movements set reason = 'returned to supplier' where client_id = $1", [
    reversalId,
  ]);

  expect(await readSpend(organization)).toMatchObject([{ order_value: 1560, credit_value: 780, value: 780 }]);
});

test("a receipt's negative line is a credit, once even if it is sent twice", async ({ organization }) => {
  await acceptRefund(organization);
  await acceptRefund(organization);

  expect(await readSpend(organization)).toMatchObject([{ supplier: 'Supply Depot', credit_value: 780 }]);
});

test.for([780, 500])(
  'a credit of %d that names its refund receipt adds nothing to it',
  async (amount, { organization, bin, technician, manager }) => {
    const returnId = await technician.applyCommand(buildReturn(bin, 1, { supplier_name: 'Supply Depot' }));

    await manager.applyCommand(
      buildCredit(returnId, amount, { receipt_id: await acceptRefund(organization) }),
    );

    expect(await readSpend(organization)).toMatchObject([{ supplier: 'Supply Depot', credit_value: 780 }]);
  },
);

test('the reconciliation names every change between opening and closing', async ({
  organization,
  bin,
  technician,
  manager,
}) => {
  const [line] = await createSentOrder(organization, [bin], 10);
  await technician.applyCommand(buildDelivery(line, 10));
  await technician.applyCommand(buildIssue(bin, 3));
  await technician.applyCommand(buildReturn(bin, 2));
  await technician.applyCommand(buildAdjust(bin, -1));
  await technician.applyCommand(buildTransfer(bin, 4, organization.warehouseId));
  await manager.applyCommand({ kind: 'update_product', product_id: bin.product_id, unit_cost: 800 });

  const rows = await readReportRows(organization, 'reconciliation', { location_id: organization.vanId });

  expect(rows.find(({ part }) => part === 'Water heater')).toMatchObject({
    ...{ opening: 0, in: 12, out: 10, closing: 2 },
    ...{ opening_stock: 2, bought: 10, used: -3, returned: -2, lost: -1, transferred: -4, other: 0 },
    opening_stock_value: 1560,
    bought_value: 7800,
    used_value: -2340,
    returned_value: -1560,
    lost_value: -780,
    transferred_value: -3120,
    revaluation: 40,
    closing_value: 1600,
  });
});

test('an uncredited remainder moves from returned to lost', async ({
  organization,
  bin,
  technician,
  manager,
}) => {
  const returnId = await technician.applyCommand(buildReturn(bin, 1));
  await manager.applyCommand(buildCredit(returnId, 700));

  await manager.applyCommand(buildReturnLoss(returnId));

  expect((await readReportPreview(organization, 'reconciliation')).totals).toMatchObject({
    returned_value: -700,
    lost_value: -80,
    revaluation: 0,
    closing_value: 980,
  });
});
