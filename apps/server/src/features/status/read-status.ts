import { addDuration, type Timestamp } from '@fti/domain/primitives/time';
import { DEVICE_PHOTO_RETENTION_DAYS } from '@fti/domain/receipts/photo';
import type { JobKind, LostPhotoPage, ServerStatus } from '@fti/domain/wire/server-status';
import type { Transaction } from '../../infrastructure/db/transaction';
import { buildPage } from '../../infrastructure/http/page';

const PAGE_SIZE = 50;

/** By task name. */
export const JOB_KINDS: Record<string, JobKind> = {
  recalculate_pending_scores: 'scores',
  read_receipt: 'receipts',
  send_invitation: 'mail',
  mail_purchase_order: 'mail',
  run_import: 'imports',
  propose_daily_restock: 'restock',
};

/**
 * A job is stuck when it is overdue, hangs, or keeps failing. A failing mail is reported with its cause instead.
 * The worker dates jobs by the database's clock.
 */
const STUCK_JOBS_SQL = `
  select array_agg(distinct kind) as kinds, min(created_at) as stuck_since
  from list_organization_jobs() join json_each_text($1) kinds (task_identifier, kind) using (task_identifier)
  where (locked_at is null and attempts < max_attempts and run_at < now() - interval '10 minutes')
    or locked_at < now() - interval '1 hour'
    or (attempts >= 5 and kind <> 'mail' and run_at > now() - interval '1 day')
  having count(*) > 0`;

/** A photo is lost when its `reading_updated_at`, which follows the latest retake, is before this time. */
function getLostCutoffTime({ now }: Transaction): Timestamp {
  return addDuration(now, { days: -DEVICE_PHOTO_RETENTION_DAYS });
}

export async function readServerStatus(transaction: Transaction): Promise<ServerStatus> {
  // A waiting mail is retried at least every 6 hours, so an older failure concerns none.
  const [mail = null] = await transaction.query<NonNullable<ServerStatus['mail']>>(
    'select problem, failing_since from mail_problems where last_failed_at > $1',
    [addDuration(transaction.now, { days: -1 })],
  );
  const [stuck_jobs = null] = await transaction.query<NonNullable<ServerStatus['stuck_jobs']>>(
    STUCK_JOBS_SQL,
    [JSON.stringify(JOB_KINDS)],
  );
  const [photos = { awaited_count: 0, lost_count: 0 }] = await transaction.query<ServerStatus['photos']>(
    `select count(*) filter (where reading_updated_at >= $1)::integer as awaited_count,
            count(*) filter (where reading_updated_at < $1)::integer as lost_count
     from receipts where is_photo_missing`,
    [getLostCutoffTime(transaction)],
  );
  return { mail, stuck_jobs, photos };
}

export async function readLostPhotoPage(
  transaction: Transaction,
  before: string | undefined,
): Promise<LostPhotoPage> {
  const selectedRows = await transaction.query<LostPhotoPage['receipts'][number]>(
    `select id, location_id, vendor_text, uploaded_at from receipts
     where is_photo_missing and reading_updated_at < $1
       and ($2::uuid is null or (uploaded_at, id) < (select uploaded_at, id from receipts where id = $2))
     order by uploaded_at desc, id desc limit $3`,
    [getLostCutoffTime(transaction), before, PAGE_SIZE + 1],
  );
  const { rows, next_before } = buildPage(selectedRows, PAGE_SIZE);
  return { receipts: rows, next_before };
}
