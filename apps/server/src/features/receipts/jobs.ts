import { readFile } from 'node:fs/promises';
import type { ReceiptReading } from '@fti/domain/receipts/reading';
import type { Receipt } from '@fti/domain/rows/receipts';
import { createJobCaller } from '../../infrastructure/db/transaction';
import type { Job } from '../../infrastructure/jobs/job';
import type { ReceiptReader } from '../../infrastructure/services/receipt-reader';
import type { Services } from '../../infrastructure/services/services';
import { matchReference, type ReferencedReading } from './match-reference';
import { matchToCatalog } from './match-to-catalog';
import { checkPhotoFiles } from './missing-photos';
import { deleteAbandonedUploads } from './partial-uploads';
import { listSourcePaths, type PhotoKey } from './photo-files';
import { READ_RECEIPT_JOB_NAME, READING_TIMEOUT_MS, requeueStalledReadings } from './reading-queue';
import { EMPTY_READING, MAX_READING_ATTEMPTS, recordReading, startReadingAttempt } from './reading-state';
import { sanitizeReading } from './sanitize-reading';

function readWithTimeout(reader: ReceiptReader, files: Buffer[]): Promise<ReceiptReading> {
  const reading = reader.readReceipt(files);
  let timer: NodeJS.Timeout;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      reject,
      READING_TIMEOUT_MS,
      new Error(`readReceipt exceeded ${READING_TIMEOUT_MS} ms`),
    );
  });
  return Promise.race([reading, timeout]).finally(() => clearTimeout(timer));
}

async function readAndMatchPhoto(
  services: Services,
  key: PhotoKey,
  receipt: Receipt,
): Promise<ReferencedReading> {
  const files = await Promise.all(
    listSourcePaths(services.config, key, receipt).map((path) => readFile(path)),
  );
  const reading = sanitizeReading(await readWithTimeout(services.receiptReader, files));
  const matchedReading = await matchToCatalog(services.database, key.org_id, reading);
  return services.database.read(createJobCaller(key.org_id), (transaction) =>
    matchReference(transaction, matchedReading, receipt.location_id),
  );
}

/** The write lock is held only to change the status, never while reading or matching. */
const readReceiptJob: Job = {
  name: READ_RECEIPT_JOB_NAME,
  isLongRunning: true,
  async run(services, payload, { logger }) {
    const { database } = services;
    const key = payload as PhotoKey;
    const caller = createJobCaller(key.org_id);
    const receipt = await database.write(caller, (transaction) => startReadingAttempt(transaction, key));
    if (!receipt) return;
    const attemptNumber = receipt.reading_attempt_count;
    const reading = await readAndMatchPhoto(services, key, receipt).catch((error: unknown) => {
      if (attemptNumber < MAX_READING_ATTEMPTS) throw error;
      logger.error(`Receipt ${key.receipt_id} failed after ${attemptNumber} attempts: ${String(error)}`);
      return EMPTY_READING;
    });
    await database.write(caller, (transaction) => recordReading(transaction, key, reading));
  },
};

const requeueStalledReadingsJob: Job = {
  name: 'requeue_stalled_readings',
  schedule: '* * * * *',
  run: requeueStalledReadings,
};

const deleteAbandonedUploadsJob: Job = {
  name: 'delete_abandoned_uploads',
  schedule: '50 3 * * *',
  run: ({ config }) => deleteAbandonedUploads(config),
};

const checkPhotoFilesJob: Job = {
  name: 'check_photo_files',
  schedule: '55 3 * * *',
  isLongRunning: true,
  run: (services, _payload, { logger }) => checkPhotoFiles(services, logger),
};

export const RECEIPT_JOBS: Job[] = [
  readReceiptJob,
  requeueStalledReadingsJob,
  deleteAbandonedUploadsJob,
  checkPhotoFilesJob,
];
