import type { SharedStock, SharedStockResponse } from '@fti/domain/wire/shared-stock';
import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import type { RouteGroup } from '../../infrastructure/http/route-group';

export const registerSharedStockRoutes: RouteGroup = (app, { database }) => {
  app.get<IdRoute>(
    '/api/products/:id/shared-stock',
    { schema: { params: idParamsSchema } },
    async ({ user, params }): Promise<SharedStockResponse> => ({
      locations: await database.read(user, (transaction) =>
        transaction.query<SharedStock>('select * from list_shared_stock($1)', [params.id]),
      ),
    }),
  );
};
