import type { SupplierReturn } from '@fti/domain/rows/returns';
import type { RowsByTable } from '@fti/domain/rows/tables';
import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import type { RouteGroup } from '../../infrastructure/http/route-group';

/** Devices drop a return 30 days after it is settled. The list is empty for one that the member may not read. */
export const registerReturnRoutes: RouteGroup = (app, { database }) => {
  app.get<IdRoute>('/api/returns/:id', { schema: { params: idParamsSchema } }, ({ user, params }) =>
    database.read(user, async (transaction): Promise<RowsByTable> => ({
      supplier_returns: await transaction.query<SupplierReturn>(
        'select * from supplier_returns where id = $1',
        [params.id],
      ),
    })),
  );
};
