import type { OpenInvoiceList } from '@fti/domain/wire/receipts';
import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { createBoundedQueue } from '../../infrastructure/runtime/bounded-queue';
import { readOpenInvoices } from './read-open-invoices';
import { readSupplierOrderRows } from './read-supplier-orders';

export const registerInvoiceRoutes: RouteGroup = (app, { database }) => {
  const enqueueRead = createBoundedQueue({ maxRunning: 2, maxWaiting: 50 });
  const onRequest = createManagerHook(database);

  app.get('/api/invoices', { onRequest }, async ({ user }): Promise<OpenInvoiceList> => ({
    invoices: await enqueueRead(() => database.read(user, readOpenInvoices)),
  }));

  app.get<IdRoute>(
    '/api/supplier-orders/:id',
    { onRequest, schema: { params: idParamsSchema } },
    ({ user, params }) =>
      database.read(user, (transaction) => readSupplierOrderRows(transaction, [params.id])),
  );
};
