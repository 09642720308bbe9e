import type { PastOrderQuery } from '@fti/domain/wire/orders';
import Joi from 'joi';
import { idField, nameField } from '../../infrastructure/http/fields';
import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { createProductFilterReader } from './ordered-products';
import { readOrder, readPastOrderPage } from './read-orders';

const pastOrderQuerySchema = Joi.object<PastOrderQuery>({
  location_id: idField.optional(),
  q: nameField.optional(),
  before: idField.optional(),
});

/** Orders that devices no longer keep: those closed more than 30 days ago. */
export const registerOrderRoutes: RouteGroup = (app, { database }) => {
  const readProductFilter = createProductFilterReader();
  app.get<{ Querystring: PastOrderQuery }>(
    '/api/past-orders',
    { schema: { querystring: pastOrderQuerySchema } },
    ({ user, query }) =>
      database.read(user, (transaction) => readPastOrderPage(transaction, readProductFilter, query)),
  );
  app.get<IdRoute>('/api/orders/:id', { schema: { params: idParamsSchema } }, ({ user, params }) =>
    database.read(user, (transaction) => readOrder(transaction, params.id)),
  );
};
