import { rm } from 'node:fs/promises';
import { canAccessLocation } from '@fti/domain/decision/guards';
import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { hasPhoto, isAwaitingReading, isPhotoMissing, listReceiptLines } from '@fti/domain/receipts/receipt';
import type { Location } from '@fti/domain/rows/locations';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { ReceiptUpload } from '@fti/domain/wire/receipts';
import { isDataRefusal, SessionRefusedError } from '../../infrastructure/db/errors';
import type { Caller, Transaction, WriteTransaction } from '../../infrastructure/db/transaction';
import { updateRows } from '../../infrastructure/db/update-rows';
import { HttpError } from '../../infrastructure/http/http-error';
import { createBoundedQueue } from '../../infrastructure/runtime/bounded-queue';
import type { Services } from '../../infrastructure/services/services';
import { normalizeDocument, type NormalizedDocument } from './normalize-document';
import { readUploadedFile, type UploadedFile } from './partial-uploads';
import { getPdfPath, getPhotoPath, writePhotoFile } from './photo-files';
import { findReceipt } from './queries';
import { enqueueReading } from './reading-queue';

// A waiting upload is on disk, so only the running ones take memory.
const enqueueUpload = createBoundedQueue({ maxRunning: 4, maxWaiting: 50 });

function createUnassignedError(): HttpError {
  return new HttpError(403, 'location_unavailable', 'That location is not assigned to you');
}

/** A retake keeps the location, author and upload time of `previous`, and starts the reading afresh. */
function buildReceipt(
  { actor, now }: Transaction,
  upload: ReceiptUpload,
  { digest, pageCount, pdf }: NormalizedDocument,
  previous?: Receipt,
): Receipt {
  return {
    id: upload.receipt_id,
    location_id: previous?.location_id ?? upload.location_id,
    photo_id: upload.photo_id,
    replaced_photo_ids: previous ? [...previous.replaced_photo_ids, previous.photo_id] : [],
    photo_digest: digest,
    is_photo_missing: false,
    image_url: `/api/receipts/${upload.receipt_id}/photos/${upload.photo_id}`,
    page_count: pageCount,
    is_pdf: pdf !== undefined,
    status: 'uploaded',
    document_kind: 'receipt',
    vendor_text: null,
    invoice_number: null,
    po_number: null,
    printed_order: null,
    printed_job: null,
    supplier_order_id: null,
    invoice_status: null,
    invoice_decision: null,
    purchase_date: null,
    total: null,
    subtotal: null,
    property_id: upload.property_id ?? null,
    job_number: normalizeJobNumber(upload.job_number),
    member_id: previous?.member_id ?? actor.memberId,
    uploaded_at: previous?.uploaded_at ?? now,
    reading_attempt_count: 0,
    reading_updated_at: now,
    accepted_at: null,
    accepted_by: null,
    no_lines_reason: null,
    duplicate_of: null,
    separate_ids: [],
    flags: [],
  };
}

/** Returns the receipt that `upload` repeats or retakes, if any. Throws a 4xx `HttpError` if it is not allowed. */
export async function authorizeUpload(
  transaction: Transaction,
  upload: ReceiptUpload,
): Promise<Receipt | undefined> {
  const previous = await findReceipt(transaction, upload.receipt_id);
  const [location] = await transaction.query<Location>('select * from locations where id = $1', [
    previous?.location_id ?? upload.location_id,
  ]);
  if (!location || !canAccessLocation(transaction.actor, location)) throw createUnassignedError();
  if (previous?.status === 'accepted' && !hasPhoto(previous, upload.photo_id)) {
    throw new HttpError(409, 'conflict', 'That receipt was already accepted, so its photo stays');
  }
  return previous;
}

/** Records that a missing photo is back. Only a receipt that has no lines yet and is not accepted is read again. */
async function recordRestoredPhoto(transaction: WriteTransaction, previous: Receipt): Promise<Receipt> {
  const isUnread = isAwaitingReading(previous) || previous.status === 'failed';
  const receipt: Receipt = {
    ...previous,
    is_photo_missing: false,
    ...(isUnread && { status: 'uploaded', reading_attempt_count: 0, reading_updated_at: transaction.now }),
  };
  await updateRows(transaction, (rows) => rows.putRow('receipts', receipt));
  if (isUnread) await enqueueReading(transaction, receipt);
  return receipt;
}

/** Creates or retakes the receipt and queues its reading. A repeat of a stored `photo_id` changes nothing. */
export async function recordUpload(
  transaction: WriteTransaction,
  upload: ReceiptUpload,
  document: NormalizedDocument,
): Promise<Receipt> {
  const previous = await authorizeUpload(transaction, upload);
  if (previous && isPhotoMissing(previous, upload.photo_id))
    return recordRestoredPhoto(transaction, previous);
  if (previous && hasPhoto(previous, upload.photo_id)) return previous;
  const receipt = buildReceipt(transaction, upload, document, previous);
  await updateRows(transaction, (rows) => {
    rows.putRow('receipts', receipt);
    for (const line of previous ? listReceiptLines(rows, previous) : []) {
      rows.putRow('receipt_lines', { ...line, closed_at: transaction.now });
    }
  });
  await enqueueReading(transaction, receipt);
  return receipt;
}

/** Stores a document's files and then its receipt, so no receipt ever names a file that is not on disk. */
async function storeDocument(
  { config, database }: Services,
  caller: Caller,
  upload: ReceiptUpload,
  document: NormalizedDocument,
): Promise<Receipt> {
  const key = { ...upload, org_id: caller.org_id };
  const files = new Map(document.pages.map((page, index) => [getPhotoPath(config, key, index + 1), page]));
  if (document.pdf) files.set(getPdfPath(config, key), document.pdf);
  const newPaths: string[] = [];
  for (const [path, file] of files) if (await writePhotoFile(path, file)) newPaths.push(path);
  try {
    return await database.write(caller, (transaction) => recordUpload(transaction, upload, document));
  } catch (error) {
    // After an outage the files stay, because the commit may have succeeded.
    const isRefusal =
      error instanceof HttpError || error instanceof SessionRefusedError || isDataRefusal(error);
    if (isRefusal) await Promise.all(newPaths.map((path) => rm(path, { force: true })));
    // Row-level security refuses the id of a receipt that the caller cannot see.
    throw isDataRefusal(error) ? createUnassignedError() : error;
  }
}

/** Version 1.0.0 recorded no digest, so any file passes for one of its photos. */
function isCurrentFile(receipt: Receipt, upload: ReceiptUpload, digest: string): boolean {
  return receipt.photo_id === upload.photo_id && [digest, null].includes(receipt.photo_digest);
}

/** Checks and stores an upload in its turn. Throws a 4xx `HttpError` for one that a retry cannot fix. */
export function storeUpload(
  services: Services,
  caller: Caller,
  upload: ReceiptUpload,
  file: UploadedFile,
): Promise<Receipt> {
  return enqueueUpload(async () => {
    const previous = await services.database.read(caller, (transaction) =>
      authorizeUpload(transaction, upload),
    );
    const document = await normalizeDocument(await readUploadedFile(file));
    if (
      previous &&
      hasPhoto(previous, upload.photo_id) &&
      !isCurrentFile(previous, upload, document.digest)
    ) {
      if (!isPhotoMissing(previous, upload.photo_id)) return previous;
      throw new HttpError(409, 'conflict', 'That is not the photo that this receipt had');
    }
    return storeDocument(services, caller, upload, document);
  });
}
