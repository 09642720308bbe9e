import { RETENTION_DAYS } from '@fti/domain/rows/tables';
import { addDuration } from '@fti/domain/time';
import type { Job } from './job';

/** Deletes expired sessions and old version nonces. A cursor without its nonce gets a full download. */
export const deleteExpiredRowsJob: Job = {
  name: 'delete_expired_rows',
  schedule: '20 3 * * *',
  async run({ database, clock }) {
    const now = clock.now().toISOString();
    await database.runAsOwner(async (connection) => {
      await connection.query('delete from sessions where expires_at <= $1', [now]);
      await connection.query('delete from version_nonces where created_at < $1', [
        addDuration(now, { days: -RETENTION_DAYS }),
      ]);
    });
  },
};
