import fastifyMultipart from '@fastify/multipart';
import { joinDetails } from '@fti/domain/primitives/text';
import { PHOTO_LIMITS } from '@fti/domain/receipts/photo';
import { hasPhoto } from '@fti/domain/receipts/receipt';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { PhotoChunkQuery, ReceiptUploadResponse } from '@fti/domain/wire/receipts';
import Joi from 'joi';
import type { Caller } from '../../infrastructure/db/transaction';
import { sendDownload } from '../../infrastructure/http/download';
import { idField } from '../../infrastructure/http/fields';
import { HttpError } from '../../infrastructure/http/http-error';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import type { Services } from '../../infrastructure/services/services';
import { chunkQuerySchema, parseUpload } from './parse-upload';
import { createMultipartPath, deletePartialUpload } from './partial-uploads';
import type { PhotoKey } from './photo-files';
import { findReceipt, readReceiptDetail } from './queries';
import { readPage, readPdf } from './read-stored-files';
import { receiveChunk } from './receive-chunk';
import { storeUpload } from './store-upload';

type PhotoParams = Omit<PhotoKey, 'org_id'>;

const photoParamsSchema = Joi.object({ receipt_id: idField, photo_id: idField });
const pageQuerySchema = Joi.object({ page: Joi.number().integer().min(1).optional().default(1) });

async function requirePhotoReceipt(
  { database }: Services,
  caller: Caller,
  params: PhotoParams,
): Promise<Receipt> {
  const receipt = await database.read(caller, (transaction) => findReceipt(transaction, params.receipt_id));
  if (!receipt || !hasPhoto(receipt, params.photo_id))
    throw new HttpError(404, 'not_found', 'That photo is not available');
  return receipt;
}

export const registerReceiptRoutes: RouteGroup = async (app, services) => {
  // The multipart parser has a scope of its own, so other routes keep refusing that content type.
  await app.register(async (scope) => {
    await scope.register(fastifyMultipart);
    scope.post('/receipts/upload', async (request): Promise<ReceiptUploadResponse> => {
      const path = await createMultipartPath(services.config);
      try {
        const { upload, file } = await parseUpload(request, path);
        const receipt = await storeUpload(services, request.user, upload, file);
        return { receipt_id: receipt.id, image_url: receipt.image_url };
      } finally {
        await deletePartialUpload(path);
      }
    });
  });

  await app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    scope.post<{ Querystring: PhotoChunkQuery; Body: Buffer | undefined }>(
      '/receipts/upload/chunks',
      { bodyLimit: PHOTO_LIMITS.chunkBytes, schema: { querystring: chunkQuerySchema } },
      ({ user, query, body }) => receiveChunk(services, user, query, body ?? Buffer.alloc(0)),
    );
  });

  app.get<{ Params: Pick<PhotoParams, 'receipt_id'> }>(
    '/api/receipts/:receipt_id',
    { schema: { params: Joi.object({ receipt_id: idField }) } },
    ({ user, params }) =>
      services.database.read(user, (transaction) => readReceiptDetail(transaction, params.receipt_id)),
  );

  app.get<{ Params: PhotoParams; Querystring: { page: number } }>(
    '/api/receipts/:receipt_id/photos/:photo_id',
    { schema: { params: photoParamsSchema, querystring: pageQuerySchema } },
    async ({ user, params, query }, reply) => {
      const receipt = await requirePhotoReceipt(services, user, params);
      const page = await readPage(services.config, receipt, { ...params, org_id: user.org_id }, query.page);
      return reply.type('image/jpeg').send(page);
    },
  );

  app.get<{ Params: PhotoParams }>(
    '/api/receipts/:receipt_id/photos/:photo_id/pdf',
    { schema: { params: photoParamsSchema } },
    async ({ user, params }, reply) => {
      const { is_pdf, vendor_text, invoice_number } = await requirePhotoReceipt(services, user, params);
      if (!is_pdf) throw new HttpError(404, 'not_found', 'That receipt was not sent as a PDF');
      const body = await readPdf(services.config, { ...params, org_id: user.org_id });
      return sendDownload(reply, { title: joinDetails(vendor_text, invoice_number), format: 'pdf', body });
    },
  );
};
