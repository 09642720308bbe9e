import Joi from 'joi';
import { idField } from '../../infrastructure/http/fields';
import { requireAdmin } from '../../infrastructure/http/require-admin';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { readLostPhotoPage, readServerStatus } from './read-status';

export const registerStatusRoutes: RouteGroup = (app, { database }) => {
  app.get('/api/server-status', ({ user }) =>
    database.read(user, (transaction) => {
      requireAdmin(transaction);
      return readServerStatus(transaction);
    }),
  );

  app.get<{ Querystring: { before?: string } }>(
    '/api/lost-photos',
    { schema: { querystring: Joi.object({ before: idField.optional() }) } },
    ({ user, query }) =>
      database.read(user, (transaction) => {
        requireAdmin(transaction);
        return readLostPhotoPage(transaction, query.before);
      }),
  );
};
