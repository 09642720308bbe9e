import { meetsCriteria, parseOrderQuery, type Criterion } from '@fti/domain/orders/order-search';
import { joinDetails } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import type { Order, OrderLine } from '@fti/domain/rows/orders';
import type { PurchaseOrder } from '@fti/domain/rows/purchasing';
import type { OrderWithLines, PastOrderPage, PastOrderQuery } from '@fti/domain/wire/orders';
import type { Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import { buildPage } from '../../infrastructure/http/page';
import type { ReadProductFilter } from './ordered-products';

const PAGE_SIZE = 25;

const IS_PAST_ORDER_SQL = `closed_at is not null and not is_opening_stock
  and (status = 'closed' or rejected_by is not null)`;

/** Adds `value` to a statement's parameters, and returns its placeholder. */
type BindValue = (value: unknown) => string;

/** The conditions of a search on `orders` and on withdrawn `purchase_orders`. */
interface SearchConditions {
  ordersSql: string;
  withdrawnSql: string;
}

const NO_CONDITIONS: SearchConditions = { ordersSql: 'true', withdrawnSql: 'true' };

/** A withdrawn purchase order has no orders left, so it is listed by itself. */
function buildPastIdsSql({ ordersSql, withdrawnSql }: SearchConditions): string {
  return `
    select id from (
      select id, closed_at from orders where ${IS_PAST_ORDER_SQL} and ($1::uuid is null or location_id = $1) and ${ordersSql}
      union all
      select id, settled_at from purchase_orders where status = 'cancelled' and $1 is null and ${withdrawnSql}
    ) past
    where $2::uuid is null or (closed_at, id) < (
      coalesce((select closed_at from orders where id = $2), (select settled_at from purchase_orders where id = $2)), $2)
    order by closed_at desc, id desc limit ${PAGE_SIZE + 1}`;
}

function getReference({ supplier_name, number }: PurchaseOrder): string {
  return joinDetails(supplier_name, number);
}

async function buildSearchConditions(
  transaction: Transaction,
  readProductFilter: ReadProductFilter,
  text: string,
  bindValue: BindValue,
): Promise<SearchConditions> {
  const { query } = transaction;
  const [locations, referenceRows, withdrawnOrders, productFilter] = await Promise.all([
    query<Pick<Location, 'id' | 'name'>>('select id, name from locations'),
    query<{ reference: string }>(
      `select distinct reference from orders where ${IS_PAST_ORDER_SQL} and reference is not null`,
    ),
    query<PurchaseOrder>("select * from purchase_orders where status = 'cancelled'"),
    readProductFilter(transaction),
  ]);
  const locationIds = new Set(locations.map(({ id }) => id));
  const references = new Set([
    ...referenceRows.map((row) => row.reference),
    ...withdrawnOrders.map(getReference),
  ]);
  const criteria = parseOrderQuery({ locations, references, productFilter }, text);

  // Without the branches that cannot match, PostgreSQL can start from an index of the others.
  function buildCriterionSql(criterion: Criterion): string {
    const keys = Array.from(criterion);
    const matchingLocationIds = keys.filter((key) => locationIds.has(key));
    const matchingReferences = keys.filter((key) => references.has(key));
    const productIds = keys.filter((key) => !locationIds.has(key) && !references.has(key));
    const branches = [
      matchingLocationIds.length > 0 && `location_id = any (${bindValue(matchingLocationIds)})`,
      matchingReferences.length > 0 && `reference = any (${bindValue(matchingReferences)})`,
      productIds.length > 0 &&
        `exists (select from order_lines where order_id = orders.id and not removed
                 and product_id = any (${bindValue(productIds)}))`,
    ];
    return `(${branches.filter(Boolean).join(' or ') || 'false'})`;
  }

  const withdrawnIds = withdrawnOrders
    .filter((order) => meetsCriteria([getReference(order)], criteria))
    .map(({ id }) => id);
  return {
    ordersSql: criteria.map(buildCriterionSql).join(' and ') || 'true',
    withdrawnSql: `id = any (${bindValue(withdrawnIds)})`,
  };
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
  readProductFilter: ReadProductFilter,
  { location_id, before, q }: PastOrderQuery,
): Promise<PastOrderPage> {
  const parameters: unknown[] = [location_id, before];
  const bindValue: BindValue = (value) => `$${parameters.push(value)}`;
  const conditions = q
    ? await buildSearchConditions(transaction, readProductFilter, q, bindValue)
    : NO_CONDITIONS;
  const page = buildPage(
    await transaction.query<{ id: string }>(buildPastIdsSql(conditions), parameters),
    PAGE_SIZE,
  );
  const ids = page.rows.map(({ id }) => id);
  const orders = await readOrdersById(transaction, ids);
  const purchase_orders = await transaction.query<PurchaseOrder>(
    'select * from purchase_orders where id = any ($1)',
    [[...ids, ...orders.flatMap(({ order }) => order.purchase_order_id ?? [])]],
  );
  return { orders, purchase_orders, next_before: page.next_before };
}
