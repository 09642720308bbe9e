import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { readUsage } from './read-usage';

export const registerAdviceRoutes: RouteGroup = (app, { database }) => {
  app.get<IdRoute>(
    '/api/locations/:id/usage',
    { onRequest: createManagerHook(database), schema: { params: idParamsSchema } },
    ({ user, params }) => database.read(user, (transaction) => readUsage(transaction, params.id)),
  );
};
