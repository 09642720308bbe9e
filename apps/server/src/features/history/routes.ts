import { MOVEMENT_SORTS, type MovementQuery } from '@fti/domain/wire/history';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { idField } from '../../infrastructure/http/fields';
import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { Services } from '../../infrastructure/services/services';
import { readIssueRows, readMovementRows } from './linked-rows';
import { readInvestigationPage, readMovementPage } from './read-pages';
import { readProductChanges } from './read-product-changes';
import { movementFilterSchema } from './schemas';

const movementQuerySchema = Joi.object<MovementQuery>({
  location_id: idField.optional(),
  bin_id: idField.optional(),
  before: idField.optional(),
}).or('location_id', 'bin_id');

const investigationQuerySchema = movementFilterSchema.keys({
  sort: Joi.valid(...MOVEMENT_SORTS).optional(),
  direction: Joi.valid('ascending', 'descending').optional(),
  before: idField.optional(),
});

/** History that devices do not keep: older than 30 days, or of a location that a manager is not assigned to. */
export function registerHistoryRoutes(app: FastifyInstance, { database }: Services): void {
  app.get<{ Querystring: MovementQuery }>(
    '/api/movements',
    { schema: { querystring: movementQuerySchema } },
    ({ user, query }) => database.read(user, (transaction) => readMovementPage(transaction, query)),
  );
  app.get<{ Querystring: MovementQuery }>(
    '/api/investigation',
    { onRequest: createManagerHook(database), schema: { querystring: investigationQuerySchema } },
    ({ user, query }) => database.read(user, (transaction) => readInvestigationPage(transaction, query)),
  );
  app.get<IdRoute & { Querystring: { before?: string } }>(
    '/api/products/:id/changes',
    {
      onRequest: createManagerHook(database),
      schema: { params: idParamsSchema, querystring: Joi.object({ before: idField.optional() }) },
    },
    ({ user, params, query }) =>
      database.read(user, (transaction) => readProductChanges(transaction, params.id, query.before)),
  );
  app.get<IdRoute>('/api/movements/:id', { schema: { params: idParamsSchema } }, ({ user, params }) =>
    database.read(user, (transaction) => readMovementRows(transaction, params.id)),
  );
  app.get<IdRoute>('/api/issues/:id', { schema: { params: idParamsSchema } }, ({ user, params }) =>
    database.read(user, (transaction) => readIssueRows(transaction, params.id)),
  );
}
