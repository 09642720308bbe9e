import type { CountQuery } from '@fti/domain/wire/counts';
import Joi from 'joi';
import { idField } from '../../infrastructure/http/fields';
import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { readCountDetail, readCountPage } from './read-counts';

const countQuerySchema = Joi.object<CountQuery>({
  location_id: idField.optional(),
  view: Joi.valid('abandoned').optional(),
  before: idField.optional(),
});

export const registerCountRoutes: RouteGroup = (app, { database }) => {
  app.get<{ Querystring: CountQuery }>(
    '/api/counts',
    { onRequest: createManagerHook(database), schema: { querystring: countQuerySchema } },
    ({ user, query }) => database.read(user, (transaction) => readCountPage(transaction, query)),
  );

  // Row-level security limits a technician to the counts of their own locations.
  app.get<IdRoute>('/api/counts/:id', { schema: { params: idParamsSchema } }, ({ user, params }) =>
    database.read(user, (transaction) => readCountDetail(transaction, params.id)),
  );
};
