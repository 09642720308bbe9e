import type { CountQuery } from '@fti/domain/wire/counts';
import Joi from 'joi';
import type { Transaction } from '../db/database';
import { idField } from '../http/fields';
import { HttpError } from '../http/http-error';
import type { RouteGroup } from '../http/route-group';
import { readCountDetail, readCountPage } from './read-counts';

const countQuerySchema = Joi.object<CountQuery>({
  location_id: idField.optional(),
  before: idField.optional(),
});

function requireManagerRole({ actor }: Transaction): void {
  if (actor.role !== 'manager') throw new HttpError(403, 'forbidden', 'Only a manager can review counts');
}

export const registerCountRoutes: RouteGroup = (app, { database }) => {
  app.get<{ Querystring: CountQuery }>(
    '/api/counts',
    { schema: { querystring: countQuerySchema } },
    ({ user, query }) =>
      database.read(user, (transaction) => {
        requireManagerRole(transaction);
        return readCountPage(transaction, query);
      }),
  );

  app.get<{ Params: { id: string } }>(
    '/api/counts/:id',
    { schema: { params: Joi.object({ id: idField }) } },
    ({ user, params }) =>
      database.read(user, async (transaction) => {
        requireManagerRole(transaction);
        const detail = await readCountDetail(transaction, params.id);
        if (!detail) throw new HttpError(404, 'not_found', 'That count was not found');
        return detail;
      }),
  );
};
