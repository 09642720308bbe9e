import { createManagerHook } from '../http/manager-hook';
import type { RouteGroup } from '../http/route-group';
import { idParamsSchema, type IdRoute } from '../http/id-route';
import { readUsage } from './read-usage';

export const registerAdviceRoutes: RouteGroup = (app, { database }) => {
  app.get<IdRoute>(
    '/api/locations/:id/usage',
    { onRequest: createManagerHook(database), schema: { params: idParamsSchema } },
    ({ user, params }) => database.read(user, (transaction) => readUsage(transaction, params.id)),
  );
};
