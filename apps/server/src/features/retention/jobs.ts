import { addDuration } from '@fti/domain/primitives/time';
import { RETENTION_DAYS } from '@fti/domain/rows/tables';
import type { Job } from '../../infrastructure/jobs/job';
import type { Services } from '../../infrastructure/services/services';

/** A row is deleted `retentionDays` after the time in `timeColumn`. */
interface RetentionRule {
  table: string;
  timeColumn: string;
  retentionDays: number;
}

// Expired invitations are kept, so that an admin can see and resend them.
const ACCOUNT_RULES: RetentionRule[] = [
  { table: 'sessions', timeColumn: 'expires_at', retentionDays: 0 },
  { table: 'counted_attempts', timeColumn: 'expires_at', retentionDays: 0 },
  { table: 'known_sources', timeColumn: 'expires_at', retentionDays: 0 },
  // Longer than the worker's backoff, so the row of a mail that is still being retried is kept.
  { table: 'password_resets', timeColumn: 'expires_at', retentionDays: 7 },
  { table: 'webhook_deliveries', timeColumn: 'created_at', retentionDays: 30 },
];

/** A cursor without its nonce gets a full download. */
const NONCE_RULE: RetentionRule = {
  table: 'version_nonces',
  timeColumn: 'created_at',
  retentionDays: RETENTION_DAYS,
};

async function deleteExpiredRows({ database, clock }: Services, rules: RetentionRule[]): Promise<void> {
  for (const { table, timeColumn, retentionDays } of rules) {
    const cutoffTime = addDuration(clock.now().toISOString(), { days: -retentionDays });
    await database.runAsOwner((connection) =>
      connection.query(`delete from ${table} where ${timeColumn} <= $1`, [cutoffTime]),
    );
  }
}

export const deleteExpiredAccountRowsJob: Job = {
  name: 'delete_expired_account_rows',
  schedule: '40 * * * *',
  run: (services) => deleteExpiredRows(services, ACCOUNT_RULES),
};

export const deleteExpiredNoncesJob: Job = {
  name: 'delete_expired_nonces',
  schedule: '20 3 * * *',
  run: (services) => deleteExpiredRows(services, [NONCE_RULE]),
};
