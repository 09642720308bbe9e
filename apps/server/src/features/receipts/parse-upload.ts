import { PHOTO_LIMITS } from '@fti/domain/receipts/photo';
import type { ReceiptUpload } from '@fti/domain/wire/receipts';
import type { FastifyRequest } from 'fastify';
import Joi from 'joi';
import { idField, VALIDATION_OPTIONS } from '../../infrastructure/http/fields';
import { HttpError } from '../../infrastructure/http/http-error';

const MULTIPART_LIMITS = {
  files: 1,
  fileSize: PHOTO_LIMITS.megabytes * 1024 * 1024,
  fields: 10,
  fieldSize: 100,
};

const uploadSchema = Joi.object<ReceiptUpload>({
  receipt_id: idField,
  photo_id: idField.optional().default(Joi.ref('receipt_id')),
  location_id: idField,
  property_id: idField.optional(),
}).prefs(VALIDATION_OPTIONS);

async function readParts(request: FastifyRequest): Promise<{ fields: object; file: Buffer | undefined }> {
  const fields = new Map<string, unknown>();
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      if (part.type === 'file') file = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new HttpError(413, 'photo_too_large', `A photo can be at most ${PHOTO_LIMITS.megabytes} MB`);
    }
    throw new HttpError(
      400,
      'invalid_request',
      'The upload must be a complete multipart form with one photo',
    );
  }
  return { fields: Object.fromEntries(fields), file };
}

/** Reads the multipart body of an upload, whose parts may come in any order. Throws a 4xx `HttpError`. */
export async function parseUpload(request: FastifyRequest): Promise<{ upload: ReceiptUpload; file: Buffer }> {
  const { fields, file } = await readParts(request);
  const result = uploadSchema.validate(fields);
  if (result.error) throw new HttpError(400, 'invalid_request', result.error.message);
  if (!file) throw new HttpError(400, 'invalid_request', 'The upload has no photo');
  return { upload: result.value, file };
}
