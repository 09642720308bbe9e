import { randomUUID } from 'node:crypto';
import { buildApproval, findOrder } from './orders';
import { readPdfPages } from './pdf';

/** Creates a supplier of `lines` (`{ product_id, part_number?, pack_size? }`), and returns its id. */
export async function createSupplier(organization, lines = [], fields = {}) {
  const supplier_id = randomUUID();
  await organization.manager.applyCommand({
    kind: 'create_supplier',
    supplier_id,
    name: 'Northside Pipe',
    email: `${supplier_id}@supplier.example`,
    ...fields,
  });
  if (lines.length > 0)
    await organization.manager.applyCommand({ kind: 'set_product_suppliers', supplier_id, lines });
  return supplier_id;
}

/** Proposes `lines` (`{ product_id, qty }`) for a location, and returns the proposal. */
export async function createProposal(organization, lines, location_id = organization.vanId) {
  await organization.manager.pushCommands(
    lines.map((line) => ({ kind: 'add_proposal_line', location_id, ...line })),
  );
  return findOrder(organization, { location_id, status: 'proposed' });
}

/** Proposes and approves `lines`, and returns the order lines in the same order. */
export async function createApprovedLines(organization, lines, locationId) {
  const proposal = await createProposal(organization, lines, locationId);
  await organization.manager.applyCommand(buildApproval(proposal));
  return lines.map(({ product_id }) => proposal.lines.find((line) => line.product_id === product_id));
}

export function buildPurchaseOrder(supplier_id, lines, fields = {}) {
  return {
    kind: 'create_purchase_order',
    purchase_order_id: randomUUID(),
    supplier_id,
    order_line_ids: lines.map((line) => line.id),
    ...fields,
  };
}

/** Records a purchase order of 40 elbows, sold in tens, for Van 1. It requests no mail. */
export async function createPurchaseOrder(organization, { productFields, supplierFields, note } = {}) {
  const product_id = await organization.createProduct({ sku: '0017', ...productFields });
  const supplierId = await createSupplier(
    organization,
    [{ product_id, part_number: 'N-4471', pack_size: 10 }],
    supplierFields,
  );
  const [line] = await createApprovedLines(organization, [{ product_id, qty: 40 }]);
  const command = buildPurchaseOrder(supplierId, [line], { note });
  await organization.manager.applyCommand(command);
  return { ...(await organization.getRow('purchase_orders', command.purchase_order_id)), line };
}

/** Returns the order that holds `line` now. */
export async function getOrderOfLine(organization, line) {
  return organization.getRow('orders', (await organization.getRow('order_lines', line.id)).order_id);
}

export function requestMail(member, purchaseOrderId) {
  return member.request('POST', `/api/purchase-orders/${purchaseOrderId}/mail`, {});
}

/** Returns the text of each page. */
export async function readPageTexts(pdfBytes) {
  return (await readPdfPages(pdfBytes)).map(({ textRuns }) => textRuns.map((run) => run.text).join(' '));
}

/** Inserts `copyCount` copies of a purchase order, which count toward the daily limit of mails. */
export async function copyAsMailed(server, id, copyCount) {
  await server.query(
    `insert into purchase_orders
     select copy.* from purchase_orders original, generate_series(1, $2) copy_number,
       json_populate_record(original, json_build_object('id', gen_random_uuid(), 'number', copy_number, 'mail_attempted_at', original.created_at)) copy
     where original.id = $1`,
    [id, copyCount],
  );
}
