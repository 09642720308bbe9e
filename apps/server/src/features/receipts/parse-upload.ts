import { writeFile } from 'node:fs/promises';
import { PHOTO_LIMITS } from '@fti/domain/receipts/photo';
import type { PhotoChunkQuery, ReceiptUpload } from '@fti/domain/wire/receipts';
import type { FastifyRequest } from 'fastify';
import Joi from 'joi';
import { codeField, idField, VALIDATION_OPTIONS } from '../../infrastructure/http/fields';
import { HttpError } from '../../infrastructure/http/http-error';
import type { UploadedFile } from './partial-uploads';

export const MAX_PHOTO_BYTES = PHOTO_LIMITS.megabytes * 1024 * 1024;

const MULTIPART_LIMITS = {
  files: 1,
  fileSize: MAX_PHOTO_BYTES,
  fields: 10,
  fieldSize: 256,
};

const UPLOAD_FIELDS = {
  receipt_id: idField,
  photo_id: idField.optional().default(Joi.ref('receipt_id')),
  location_id: idField,
  property_id: idField.optional(),
  job_number: codeField.optional(),
};

const uploadSchema = Joi.object<ReceiptUpload>(UPLOAD_FIELDS).prefs(VALIDATION_OPTIONS);

export const chunkQuerySchema = Joi.object<PhotoChunkQuery>({
  ...UPLOAD_FIELDS,
  size: Joi.number().integer().min(1),
  offset: Joi.number().integer().min(0),
});

export function createTooLargeError(): HttpError {
  return new HttpError(413, 'photo_too_large', `A file can be at most ${PHOTO_LIMITS.megabytes} MB`);
}

async function readParts(
  request: FastifyRequest,
  path: string,
): Promise<{ fields: object; file: UploadedFile | undefined }> {
  const fields = new Map<string, unknown>();
  let file: UploadedFile | undefined;
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      if (part.type === 'file') {
        await writeFile(path, part.file);
        file = { path, size: part.file.bytesRead };
      } else {
        fields.set(part.fieldname, part.value);
      }
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw createTooLargeError();
    // A failed system call, such as a write to a full disk, is no fault of the upload.
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    throw new HttpError(
      400,
      'invalid_request',
      'The upload must be a complete multipart form with one photo',
    );
  }
  return { fields: Object.fromEntries(fields), file };
}

/** Reads a multipart body, whose parts may come in any order, and writes its file to `path`. Throws a 4xx `HttpError`. */
export async function parseUpload(
  request: FastifyRequest,
  path: string,
): Promise<{ upload: ReceiptUpload; file: UploadedFile }> {
  const { fields, file } = await readParts(request, path);
  const result = uploadSchema.validate(fields);
  if (result.error) throw new HttpError(400, 'invalid_request', result.error.message);
  if (!file) throw new HttpError(400, 'invalid_request', 'The upload has no photo');
  return { upload: result.value, file };
}
