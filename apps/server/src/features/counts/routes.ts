import type { CountQuery } from '@fti/domain/wire/counts';
import Joi from 'joi';
import { idField } from '../../infrastructure/http/fields';
import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { readCountDetail, readCountPage } from './read-counts';

const countQuerySchema = Joi.object<CountQuery>({
  location_id: idField.optional(),
  before: idField.optional(),
});

export const registerCountRoutes: RouteGroup = (app, { database }) => {
  const onRequest = createManagerHook(database);

  app.get<{ Querystring: CountQuery }>(
    '/api/counts',
    { onRequest, schema: { querystring: countQuerySchema } },
    ({ user, query }) => database.read(user, (transaction) => readCountPage(transaction, query)),
  );

  app.get<IdRoute>('/api/counts/:id', { onRequest, schema: { params: idParamsSchema } }, ({ user, params }) =>
    database.read(user, (transaction) => readCountDetail(transaction, params.id)),
  );
};
