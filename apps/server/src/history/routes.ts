import type { Issue, Movement } from '@fti/domain/rows/stock';
import type { MovementPage, MovementQuery } from '@fti/domain/wire/history';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Transaction } from '../db/database';
import { idField } from '../http/fields';
import type { Services } from '../services';
import { readIssueRows, readMovementRows } from './linked-rows';

const PAGE_SIZE = 50;

const movementQuerySchema = Joi.object<MovementQuery>({
  location_id: idField.optional(),
  bin_id: idField.optional(),
  before: idField.optional(),
}).or('location_id', 'bin_id');

const idParamsSchema = Joi.object({ id: idField.error(() => new Error('That link is not valid')) });

async function readMovementPage(transaction: Transaction, query: MovementQuery): Promise<MovementPage> {
  const rows = await transaction.query<Movement>(
    `select * from movements
     where ($1::uuid is null or location_id = $1)
       and ($2::uuid is null or bin_id = $2)
       and ($3::uuid is null or (occurred_at, id) < ((select occurred_at from movements where id = $3), $3))
     order by occurred_at desc, id desc
     limit ${PAGE_SIZE + 1}`,
    [query.location_id, query.bin_id, query.before],
  );
  const movements = rows.slice(0, PAGE_SIZE);
  const issues = await transaction.query<Issue>('select * from issues where id = any ($1)', [
    movements.map((movement) => movement.issue_id),
  ]);
  return { movements, issues, next_before: rows.length > PAGE_SIZE ? (movements.at(-1)?.id ?? null) : null };
}

/** History that devices do not keep: older than 30 days, or of a location that a manager is not assigned to. */
export function registerHistoryRoutes(app: FastifyInstance, { database }: Services): void {
  app.get<{ Querystring: MovementQuery }>(
    '/api/movements',
    { schema: { querystring: movementQuerySchema } },
    ({ user, query }) => database.read(user, (transaction) => readMovementPage(transaction, query)),
  );
  app.get<{ Params: { id: string } }>(
    '/api/movements/:id',
    { schema: { params: idParamsSchema } },
    ({ user, params }) => database.read(user, (transaction) => readMovementRows(transaction, params.id)),
  );
  app.get<{ Params: { id: string } }>(
    '/api/issues/:id',
    { schema: { params: idParamsSchema } },
    ({ user, params }) => database.read(user, (transaction) => readIssueRows(transaction, params.id)),
  );
}
