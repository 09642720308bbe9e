import { derivePrintedLineId } from '@fti/domain/commands/orders/create-purchase-order';
import { sumSettledQuantities } from '@fti/domain/commands/orders/move-open-order-lines';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { sumAmounts } from '@fti/domain/primitives/money';
import { compareText } from '@fti/domain/primitives/text';
import type { Organization } from '@fti/domain/rows/organization';
import type { PurchaseOrder, PurchaseOrderLine } from '@fti/domain/rows/purchasing';
import type { PurchaseOrderDetail, PurchaseOrderPage } from '@fti/domain/wire/purchase-orders';
import { runWithOwnerRole } from '../../infrastructure/db/owner-role';
import { decideWithRows } from '../../infrastructure/db/row-loader';
import type { Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import { buildPage } from '../../infrastructure/http/page';

const PAGE_SIZE = 50;

/** Everything that the PDF, the CSV and the mail show. */
export interface PurchaseOrderDocument extends PurchaseOrderDetail {
  organization: Organization;
  buyer: { name: string; email: string };
}

export async function requirePurchaseOrder(transaction: Transaction, id: string): Promise<PurchaseOrder> {
  const [purchaseOrder] = await transaction.query<PurchaseOrder>(
    'select * from purchase_orders where id = $1',
    [id],
  );
  if (!purchaseOrder) throw new HttpError(404, 'not_found', 'That purchase order was not found');
  return purchaseOrder;
}

export async function readPurchaseOrderDetail(
  transaction: Transaction,
  id: string,
): Promise<PurchaseOrderDetail> {
  const purchaseOrder = await requirePurchaseOrder(transaction, id);
  const allLines = await transaction.query<PurchaseOrderLine>(
    'select * from purchase_order_lines where purchase_order_id = $1 order by id',
    [id],
  );
  allLines.sort(
    (left, right) => compareText(left.location_name, right.location_name) || compareText(left.sku, right.sku),
  );
  return {
    purchase_order: purchaseOrder,
    sections: groupByKey(allLines, (line) => line.location_id).map((lines) => ({
      location_id: lines[0].location_id,
      location_name: lines[0].location_name,
      lines,
      subtotal: sumAmounts(lines),
    })),
  };
}

export async function readDeliveries(
  transaction: Transaction,
  id: string,
): Promise<PurchaseOrderDetail['deliveries']> {
  const { decision: entries } = await decideWithRows(transaction, (rows) =>
    rows
      .findRows('orders', { purchase_order_id: id })
      // A change of unit can have removed the line that was printed.
      .flatMap((order) => rows.findRows('order_lines', { order_id: order.id }))
      .map((line) => [derivePrintedLineId(id, line.id), sumSettledQuantities(rows, line)] as const),
  );
  return Object.fromEntries(entries);
}

export async function readPurchaseOrderDocument(
  transaction: Transaction,
  id: string,
): Promise<PurchaseOrderDocument> {
  const detail = await readPurchaseOrderDetail(transaction, id);
  const [parties] = await runWithOwnerRole(transaction, () =>
    transaction.query<Omit<PurchaseOrderDocument, keyof PurchaseOrderDetail>>(
      `select to_json(organizations) as organization, json_build_object('name', display_name, 'email', email) as buyer
       from members join users on users.id = user_id join organizations using (org_id)
       where org_id = $1 and members.id = $2`,
      [transaction.orgId, detail.purchase_order.created_by],
    ),
  );
  if (!parties) throw new Error(`created_by of purchase order ${id} has no user`);
  return { ...detail, ...parties };
}

export async function readPurchaseOrderPage(
  transaction: Transaction,
  beforeId: string | undefined,
): Promise<PurchaseOrderPage> {
  const rows = await transaction.query<PurchaseOrder>(
    `select * from purchase_orders
     where $1::uuid is null or (created_at, id) < ((select created_at from purchase_orders where id = $1), $1)
     order by created_at desc, id desc limit ${PAGE_SIZE + 1}`,
    [beforeId],
  );
  const { rows: purchase_orders, next_before } = buildPage(rows, PAGE_SIZE);
  return { purchase_orders, next_before };
}
