import { addDuration } from '@fti/domain/primitives/time';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { Transaction } from '../../infrastructure/db/transaction';
import type { Services } from '../../infrastructure/services/services';
import type { PhotoKey } from './photo-files';

export const READ_RECEIPT_JOB_NAME = 'read_receipt';
export const READING_TIMEOUT_MS = 180_000;
const STALL_TIMEOUT_MS = 1.5 * READING_TIMEOUT_MS;

export async function enqueueReading(transaction: Transaction, receipt: Receipt): Promise<void> {
  const key: PhotoKey = { org_id: transaction.orgId, receipt_id: receipt.id, photo_id: receipt.photo_id };
  await transaction.query('select enqueue_job($1, $2)', [READ_RECEIPT_JOB_NAME, JSON.stringify(key)]);
}

/**
 * Queues another reading of each receipt that has made no progress. A job that hangs in a live worker stays
 * locked for 4 hours. The job key keeps a long backlog from gaining a duplicate on every run.
 */
export async function requeueStalledReadings({ database, clock }: Services): Promise<void> {
  const cutoffTime = addDuration(clock.now().toISOString(), { milliseconds: -STALL_TIMEOUT_MS });
  await database.runAsOwner((connection) =>
    connection.query(
      `select graphile_worker.add_job(
         $1, json_build_object('org_id', org_id, 'receipt_id', id, 'photo_id', photo_id),
         job_key => concat_ws(':', 'stalled_reading', org_id, id), job_key_mode => 'preserve_run_at')
       from receipts where status in ('uploaded', 'parsing') and reading_updated_at < $2`,
      [READ_RECEIPT_JOB_NAME, cutoffTime],
    ),
  );
}
