import { MATCH_WINDOW_DAYS } from '@fti/domain/receipts/order-links';
import type { Product } from '@fti/domain/rows/catalog';
import type { Order, OrderLine } from '@fti/domain/rows/orders';
import type { Receipt, ReceiptLine } from '@fti/domain/rows/receipts';
import type { Movement } from '@fti/domain/rows/stock';
import type { SupplierOrderRows } from '@fti/domain/wire/receipts';
import type { Transaction } from '../../infrastructure/db/transaction';

const RECEIPT_LINES_SQL = `
  select line.* from receipts join receipt_lines line on (line.receipt_id, line.photo_id) = (receipts.id, receipts.photo_id)
  where supplier_order_id = any ($1)
  union
  select line.* from (
    select location_id, min(created_at) - $3 * interval '1 day' as start_time from orders where id = any ($2) group by location_id
  ) scope join receipt_lines line on line.location_id = scope.location_id and line.closed_at >= scope.start_time
  where order_links <> '[]' and exists (
    select from jsonb_array_elements(order_links) link where (link ->> 'order_id')::uuid = any ($2))`;

/** Selects the deliveries that recorded a surplus as found, those surpluses, and what has cancelled them. */
const SURPLUS_SQL = `
  with pair as materialized (
    select delivery.id as delivery_id, surplus.id as surplus_id from movements delivery
    join movements surplus using (bin_id, occurred_at, client_id)
    where delivery.order_line_id = any ($1) and surplus.type = 'adjust' and surplus.reason = 'found')
  select * from movements where id = any (array(select delivery_id from pair union select surplus_id from pair))
  union select * from movements where reverses_movement_id = any (array(select surplus_id from pair))`;

/** Only a merge or a change of unit affects how lines are compared. */
const REPLACED_PRODUCTS_SQL = `
  with recursive chain as (
    select * from products where id = any ($1) and replaced_by is not null
    union select products.* from chain join products on products.id = chain.replaced_by)
  select * from chain`;

/** Returns what `checkInvoice` reads about the supplier orders with `ids`, as far as the caller may see it. */
export async function readSupplierOrderRows(
  transaction: Transaction,
  ids: string[],
): Promise<SupplierOrderRows> {
  const orders = await transaction.query<Order>(
    'select * from orders where id = any ($1) union select * from orders where purchase_order_id = any ($1)',
    [ids],
  );
  const orderIds = orders.map(({ id }) => id);
  const order_lines = await transaction.query<OrderLine>(
    'select * from order_lines where order_id = any ($1)',
    [orderIds],
  );
  const receipt_lines = await transaction.query<ReceiptLine>(RECEIPT_LINES_SQL, [
    ids,
    orderIds,
    MATCH_WINDOW_DAYS,
  ]);
  const receipts = await transaction.query<Receipt>(
    'select * from receipts where supplier_order_id = any ($1) union select * from receipts where id = any ($2)',
    [ids, Array.from(new Set(receipt_lines.map(({ receipt_id }) => receipt_id)))],
  );
  const receivedLines = order_lines.filter((line) => line.qty_received > 0);
  const productIds = new Set([...order_lines, ...receipt_lines].map(({ product_id }) => product_id));
  return {
    orders,
    order_lines,
    receipts,
    receipt_lines,
    movements: await transaction.query<Movement>(SURPLUS_SQL, [receivedLines.map(({ id }) => id)]),
    products: await transaction.query<Product>(REPLACED_PRODUCTS_SQL, [Array.from(productIds)]),
  };
}
