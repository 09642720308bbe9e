import type { Order, OrderLine } from '@fti/domain/rows/orders';
import type { OrderWithLines, PastOrderPage, PastOrderQuery } from '@fti/domain/wire/orders';
import Joi from 'joi';
import type { Transaction } from '../../infrastructure/db/transaction';
import { idField } from '../../infrastructure/http/fields';
import { HttpError } from '../../infrastructure/http/http-error';
import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import { buildPage } from '../../infrastructure/http/page';
import type { RouteGroup } from '../../infrastructure/http/route-group';

const PAGE_SIZE = 25;

const pastOrderQuerySchema = Joi.object<PastOrderQuery>({
  location_id: idField.optional(),
  before: idField.optional(),
});

async function attachLines(transaction: Transaction, orders: Order[]): Promise<OrderWithLines[]> {
  const lines = await transaction.query<OrderLine>(
    'select * from order_lines where order_id = any ($1) and not removed',
    [orders.map((order) => order.id)],
  );
  return orders.map((order) => ({ order, lines: lines.filter((line) => line.order_id === order.id) }));
}

async function readOrder(transaction: Transaction, orderId: string): Promise<OrderWithLines> {
  const orders = await transaction.query<Order>('select * from orders where id = $1', [orderId]);
  const [orderWithLines] = await attachLines(transaction, orders);
  if (!orderWithLines)
    throw new HttpError(404, 'not_found', 'It was not found, or you do not have access to it.');
  return orderWithLines;
}

async function readPastOrderPage(transaction: Transaction, query: PastOrderQuery): Promise<PastOrderPage> {
  const rows = await transaction.query<Order>(
    `select * from orders
     where closed_at is not null and not is_opening_stock and (status = 'closed' or rejected_by is not null)
       and ($1::uuid is null or location_id = $1)
       and ($2::uuid is null or (closed_at, id) < ((select closed_at from orders where id = $2), $2))
     order by closed_at desc, id desc
     limit ${PAGE_SIZE + 1}`,
    [query.location_id, query.before],
  );
  const page = buildPage(rows, PAGE_SIZE);
  return { orders: await attachLines(transaction, page.rows), next_before: page.next_before };
}

/** Orders that devices no longer keep: those closed more than 30 days ago. */
export const registerOrderRoutes: RouteGroup = (app, { database }) => {
  app.get<{ Querystring: PastOrderQuery }>(
    '/api/past-orders',
    { schema: { querystring: pastOrderQuerySchema } },
    ({ user, query }) => database.read(user, (transaction) => readPastOrderPage(transaction, query)),
  );
  app.get<IdRoute>('/api/orders/:id', { schema: { params: idParamsSchema } }, ({ user, params }) =>
    database.read(user, (transaction) => readOrder(transaction, params.id)),
  );
};
