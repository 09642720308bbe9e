import { PURCHASE_ORDER_FORMATS, type PurchaseOrderFormat } from '@fti/domain/wire/purchase-orders';
import Joi from 'joi';
import { sendDownload } from '../../infrastructure/http/download';
import { idField } from '../../infrastructure/http/fields';
import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { createBoundedQueue } from '../../infrastructure/runtime/bounded-queue';
import { requestMail } from './mail-state';
import { renderPickList } from './pick-list-pdf';
import { getPrintedNumber, renderPurchaseOrder } from './purchase-order-files';
import { readPickRows } from './read-pick-rows';
import {
  readDeliveries,
  readPurchaseOrderDetail,
  readPurchaseOrderDocument,
  readPurchaseOrderPage,
} from './read-purchase-orders';

const pageQuerySchema = Joi.object({ before: idField.optional() });
const fileQuerySchema = Joi.object({ format: Joi.string().valid(...PURCHASE_ORDER_FORMATS) });

export const registerPurchasingRoutes: RouteGroup = (app, { database, clock }) => {
  const enqueueRender = createBoundedQueue({ maxRunning: 2, maxWaiting: 8 });
  const onRequest = createManagerHook(database);
  const idRouteOptions = { onRequest, schema: { params: idParamsSchema } };

  // Only the Purchase Orders page of older apps reads this.
  app.get<{ Querystring: { before?: string } }>(
    '/api/purchase-orders',
    { onRequest, schema: { querystring: pageQuerySchema } },
    ({ user, query }) =>
      database.read(user, (transaction) => readPurchaseOrderPage(transaction, query.before)),
  );

  app.get<IdRoute>('/api/purchase-orders/:id', idRouteOptions, ({ user, params }) =>
    database.read(user, async (transaction) => ({
      ...(await readPurchaseOrderDetail(transaction, params.id)),
      deliveries: await readDeliveries(transaction, params.id),
    })),
  );

  app.get<IdRoute & { Querystring: { format: PurchaseOrderFormat } }>(
    '/api/purchase-orders/:id/file',
    { onRequest, schema: { params: idParamsSchema, querystring: fileQuerySchema } },
    async ({ user, params, query: { format } }, reply) => {
      const content = await database.read(user, (transaction) =>
        readPurchaseOrderDocument(transaction, params.id),
      );
      const body = await enqueueRender(() => renderPurchaseOrder(content, format));
      return sendDownload(reply, { title: getPrintedNumber(content.purchase_order), format, body });
    },
  );

  app.post<IdRoute>('/api/purchase-orders/:id/mail', idRouteOptions, async ({ user, params }, reply) => {
    await database.write(user, (transaction) => requestMail(transaction, params.id));
    return reply.code(202).send({});
  });

  // Row-level security admits managers and the warehouse's own technicians.
  app.get<IdRoute>(
    '/api/locations/:id/pick-list',
    { schema: { params: idParamsSchema } },
    async ({ user, params }, reply) => {
      const rows = await database.read(user, (transaction) => readPickRows(transaction, params.id));
      const body = await enqueueRender(() => renderPickList(rows, params.id, clock.now().toISOString()));
      return sendDownload(reply, { title: 'Pick list', format: 'pdf', body });
    },
  );
};
