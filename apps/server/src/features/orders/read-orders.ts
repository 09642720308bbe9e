import { findMatchingKeys } from '@fti/domain/orders/order-search';
import { joinDetails } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import type { Location } from '@fti/domain/rows/locations';
import type { Order, OrderLine } from '@fti/domain/rows/orders';
import type { PurchaseOrder } from '@fti/domain/rows/purchasing';
import { RowStore } from '@fti/domain/rows/row-store';
import type { OrderWithLines, PastOrderPage, PastOrderQuery } from '@fti/domain/wire/orders';
import type { Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import { buildPage } from '../../infrastructure/http/page';

const PAGE_SIZE = 25;

const IS_PAST_ORDER_SQL = `closed_at is not null and not is_opening_stock
  and (status = 'closed' or rejected_by is not null)`;

/** A withdrawn purchase order has no orders left, so it is listed by itself. */
const PAST_IDS_SQL = `
  select id from (
    select id, closed_at from orders
    where ${IS_PAST_ORDER_SQL} and ($1::uuid is null or location_id = $1)
      and ($3::uuid[] is null or location_id = any ($3) or reference = any ($5)
           or id in (select order_id from order_lines where product_id = any ($4) and not removed))
    union all
    select id, settled_at from purchase_orders
    where status = 'cancelled' and $1 is null and ($3 is null or id = any ($6))
  ) past
  where $2::uuid is null or (closed_at, id) < (
    coalesce((select closed_at from orders where id = $2), (select settled_at from purchase_orders where id = $2)), $2)
  order by closed_at desc, id desc limit ${PAGE_SIZE + 1}`;

/** The searched columns of the ordered products, and of every product through which a `replaced_by` link can lead. */
const SEARCHED_PRODUCTS_SQL = `
  select id, name, nicknames, sku, barcode, extra_barcodes, replaced_by from products
  where id in (
    select product_id from order_lines
    union select unnest(array[id, replaced_by]) from products where replaced_by is not null)`;

/** Returns the matching location ids, product ids, references and withdrawn purchase order ids, or no lists for a blank `text`. */
async function findSearchMatches({ query }: Transaction, text = ''): Promise<(string[] | null)[]> {
  if (text.trim() === '') return [null, null, null, null];
  const [locations, products, referenceRows, withdrawnOrders] = await Promise.all([
    query<Pick<Location, 'id' | 'name'>>('select id, name from locations'),
    query<Product>(SEARCHED_PRODUCTS_SQL),
    query<{ reference: string }>(
      `select distinct reference from orders where ${IS_PAST_ORDER_SQL} and reference is not null`,
    ),
    query<PurchaseOrder>("select * from purchase_orders where status = 'cancelled'"),
  ]);
  const rows = new RowStore();
  for (const product of products) rows.putRow('products', product);
  const getReference = ({ supplier_name, number }: PurchaseOrder): string =>
    joinDetails(supplier_name, number);
  const productIds = products.map(({ id }) => id);
  const references = [...referenceRows.map((row) => row.reference), ...withdrawnOrders.map(getReference)];
  const keys = findMatchingKeys(rows, { namedRows: locations, productIds, references }, text);
  return [
    locations.map(({ id }) => id).filter((id) => keys.has(id)),
    productIds.filter((id) => keys.has(id)),
    references.filter((reference) => keys.has(reference)),
    withdrawnOrders.filter((order) => keys.has(getReference(order))).map(({ id }) => id),
  ];
}

/** Returns the orders that exist, in the order of `ids`. */
async function readOrdersById({ query }: Transaction, ids: string[]): Promise<OrderWithLines[]> {
  const [orders, lines] = await Promise.all([
    query<Order>('select * from orders where id = any ($1) order by array_position($1, id)', [ids]),
    query<OrderLine>('select * from order_lines where order_id = any ($1) and not removed', [ids]),
  ]);
  return orders.map((order) => ({ order, lines: lines.filter((line) => line.order_id === order.id) }));
}

export async function readOrder(transaction: Transaction, orderId: string): Promise<OrderWithLines> {
  const [orderWithLines] = await readOrdersById(transaction, [orderId]);
  if (!orderWithLines)
    throw new HttpError(404, 'not_found', 'It was not found, or you do not have access to it.');
  return orderWithLines;
}

export async function readPastOrderPage(
  transaction: Transaction,
  { location_id, before, q }: PastOrderQuery,
): Promise<PastOrderPage> {
  const parameters = [location_id, before, ...(await findSearchMatches(transaction, q))];
  const page = buildPage(await transaction.query<{ id: string }>(PAST_IDS_SQL, parameters), PAGE_SIZE);
  const ids = page.rows.map(({ id }) => id);
  const orders = await readOrdersById(transaction, ids);
  const purchase_orders = await transaction.query<PurchaseOrder>(
    'select * from purchase_orders where id = any ($1)',
    [[...ids, ...orders.flatMap(({ order }) => order.purchase_order_id ?? [])]],
  );
  return { orders, purchase_orders, next_before: page.next_before };
}
