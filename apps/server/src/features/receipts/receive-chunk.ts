import { hasPhoto, isPhotoMissing } from '@fti/domain/receipts/receipt';
import type { PhotoChunkQuery, PhotoChunkResponse } from '@fti/domain/wire/receipts';
import type { Caller } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import type { Services } from '../../infrastructure/services/services';
import { createTooLargeError, MAX_PHOTO_BYTES } from './parse-upload';
import {
  deletePartialUpload,
  getPartialUploadPath,
  IncompleteUploadError,
  writeChunk,
} from './partial-uploads';
import { authorizeUpload, storeUpload } from './store-upload';

/** Adds `chunk` to a partial upload. Once that is whole, it is stored as a multipart upload is. */
export async function receiveChunk(
  services: Services,
  caller: Caller,
  { size, offset, ...upload }: PhotoChunkQuery,
  chunk: Buffer,
): Promise<PhotoChunkResponse> {
  if (size > MAX_PHOTO_BYTES) throw createTooLargeError();
  if (offset + chunk.length > size) throw new HttpError(400, 'invalid_request', 'The chunk ends after size');
  const { previous, memberId } = await services.database.read(caller, async (transaction) => ({
    previous: await authorizeUpload(transaction, upload),
    memberId: transaction.actor.memberId,
  }));
  if (previous && hasPhoto(previous, upload.photo_id) && !isPhotoMissing(previous, upload.photo_id))
    return { next_offset: size, image_url: previous.image_url };

  const path = getPartialUploadPath(services.config, {
    orgId: caller.org_id,
    memberId,
    photoId: upload.photo_id,
  });
  const storedSize = await writeChunk(path, offset, chunk);
  if (storedSize < size) return { next_offset: storedSize };

  try {
    const { image_url } = await storeUpload(services, caller, upload, { path, size });
    await deletePartialUpload(path);
    return { next_offset: size, image_url };
  } catch (error) {
    // A concurrent request finished the upload and deleted the file. The next chunk gets its outcome.
    if (error instanceof IncompleteUploadError) return { next_offset: 0 };
    // After any failure but a refusal the file stays, so that a retry costs one chunk.
    if (error instanceof HttpError) await deletePartialUpload(path);
    throw error;
  }
}
