import { buildPurchaseOrder, createApprovedLines, createSupplier } from './purchasing';
import { buildAcceptReceipt, createReadReceipt } from './receipts';

/** Uploads an invoice for `qty` elbows that prints "PO 77". `fields` change the reading, and `options` the upload. */
export function createInvoice(organization, qty, unit_cost, fields = {}, options = {}) {
  const lines = [{ description: '1/2in PEX elbow', qty, unit_cost }];
  return createReadReceipt(
    organization,
    { document_kind: 'invoice', po_number: 'PO 77', lines, ...fields },
    options,
  );
}

/** Attaches `document` as it was read, to the order whose number it prints. */
export function buildAttachment(document, fields = {}, lineChanges = []) {
  return {
    ...buildAcceptReceipt(
      document,
      {},
      document.lines.map((line, index) => ({ accepted: line.qty > 0, ...lineChanges[index] })),
    ),
    kind: 'attach_document',
    document_kind: document.document_kind,
    supplier_order_id: document.printed_order?.supplier_order_id ?? null,
    ...fields,
  };
}

export async function createAttachedInvoice(organization, ...invoiceArguments) {
  const invoice = await createInvoice(organization, ...invoiceArguments);
  await organization.technician.applyCommand(buildAttachment(invoice));
  organization.technician.server.clock.advanceTime({ minutes: 1 });
  return invoice;
}

export function buildInvoiceDecision({ id }, status, note) {
  return { kind: 'decide_invoice', receipt_id: id, status, note };
}

/** Latest first. */
export async function readOpenInvoices({ manager }) {
  return (await manager.request('GET', '/api/invoices')).json().invoices;
}

/** Sends one purchase order for 40 elbows at $2 to Van 1 and 20 to Van 2, sold in tens as N-4471. */
export async function createTwoVanPurchaseOrder(organization) {
  const product_id = await organization.createProduct();
  const supplierId = await createSupplier(organization, [
    { product_id, part_number: 'N-4471', pack_size: 10 },
  ]);
  const approvedLines = [
    ...(await createApprovedLines(organization, [{ product_id, qty: 40 }])),
    ...(await createApprovedLines(organization, [{ product_id, qty: 20 }], organization.otherVanId)),
  ];
  const command = buildPurchaseOrder(supplierId, approvedLines);
  const { purchase_order_id } = command;
  await organization.manager.applyCommand(command);
  await organization.manager.applyCommand({ kind: 'mark_purchase_order_sent', purchase_order_id });
  const lines = await Promise.all(approvedLines.map(({ id }) => organization.getRow('order_lines', id)));
  return { ...(await organization.getRow('purchase_orders', purchase_order_id)), lines };
}
