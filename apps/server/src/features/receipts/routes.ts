import { readFile } from 'node:fs/promises';
import fastifyMultipart from '@fastify/multipart';
import { PHOTO_LIMITS } from '@fti/domain/receipts/photo';
import { hasPhoto } from '@fti/domain/receipts/receipt';
import type { PhotoChunkQuery, ReceiptUploadResponse } from '@fti/domain/wire/receipts';
import Joi from 'joi';
import type { Caller } from '../../infrastructure/db/transaction';
import { idField } from '../../infrastructure/http/fields';
import { HttpError } from '../../infrastructure/http/http-error';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import type { Services } from '../../infrastructure/services/services';
import { normalizePhoto } from './normalize-photo';
import { chunkQuerySchema, parseUpload } from './parse-upload';
import { getPhotoPath, ignoreMissingFile, type PhotoKey } from './photo-files';
import { findReceipt, readReceiptDetail } from './queries';
import { receiveChunk } from './receive-chunk';
import { storeUpload } from './store-upload';

const LOST_PHOTO_MESSAGE =
  'The server lost this photo. If the phone that took it still has it, it comes back by itself.';

type PhotoParams = Omit<PhotoKey, 'org_id'>;

async function readPhoto(
  { config, database }: Services,
  caller: Caller,
  params: PhotoParams,
): Promise<Buffer> {
  const receipt = await database.read(caller, (transaction) => findReceipt(transaction, params.receipt_id));
  if (!receipt || !hasPhoto(receipt, params.photo_id))
    throw new HttpError(404, 'not_found', 'That photo is not available');
  const photo = await readFile(getPhotoPath(config, { ...params, org_id: caller.org_id })).catch(
    ignoreMissingFile,
  );
  if (!photo) throw new HttpError(404, 'not_found', LOST_PHOTO_MESSAGE);
  return photo;
}

export const registerReceiptRoutes: RouteGroup = async (app, services) => {
  // The multipart parser has a scope of its own, so other routes keep refusing that content type.
  await app.register(async (scope) => {
    await scope.register(fastifyMultipart);
    scope.post('/receipts/upload', async (request): Promise<ReceiptUploadResponse> => {
      const { upload, file } = await parseUpload(request);
      const receipt = await storeUpload(services, request.user, upload, await normalizePhoto(file));
      return { receipt_id: receipt.id, image_url: receipt.image_url };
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

  app.get<{ Params: PhotoParams }>(
    '/api/receipts/:receipt_id/photos/:photo_id',
    { schema: { params: Joi.object({ receipt_id: idField, photo_id: idField }) } },
    async ({ user, params }, reply) => {
      const photo = await readPhoto(services, user, params);
      return reply.type('image/jpeg').send(photo);
    },
  );
};
