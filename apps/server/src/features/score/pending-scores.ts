import type { Database } from '../../infrastructure/db/database';
import { writeRows } from '../../infrastructure/db/row-writer';
import {
  createJobCaller,
  type Transaction,
  type WriteTransaction,
} from '../../infrastructure/db/transaction';
import { readScores } from './read-scores';
import { buildScoreChanges } from './score-changes';

async function listPendingLocationIds(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.query<{ location_id: string }>('select * from list_pending_scores()');
  return rows.map((row) => row.location_id);
}

/**
 * Calculates an organization's pending scores on a snapshot, and takes its write lock only to store them. A
 * location that is written in between stays pending, and gets another job.
 */
export async function recalculatePendingScores(database: Database, orgId: string): Promise<void> {
  const caller = createJobCaller(orgId);
  const { scores, readVersion } = await database.read(caller, async (transaction) => ({
    scores: await readScores(transaction, await listPendingLocationIds(transaction)),
    readVersion: transaction.version,
  }));
  const locationIds = Array.from(scores.keys());

  async function storeScores(transaction: WriteTransaction): Promise<void> {
    const [changes, pendingIds] = await Promise.all([
      buildScoreChanges(transaction, scores),
      listPendingLocationIds(transaction),
    ]);
    // A concurrent job may have settled a location, with a score from a newer snapshot.
    const pendingIdSet = new Set(pendingIds);
    for (const id of locationIds) if (!pendingIdSet.has(id)) changes.deleteRow('locations', id);
    await Promise.all([
      writeRows(transaction, changes),
      transaction.queryPrepared('select settle_pending_scores($1, $2)', [locationIds, readVersion]),
    ]);
  }

  await database.write(caller, storeScores, 'locations');
}

/** Marks every active location of the organization as pending, which enqueues its job. */
export function requestAllScores(database: Database, orgId: string): Promise<void> {
  return database.runAsOwner(async (connection) => {
    await connection.query('select from version_counters where org_id = $1 for update', [orgId]);
    await connection.query(
      `select request_scores(org_id, array_agg(locations.id), version_counters.version)
       from locations join version_counters using (org_id)
       where org_id = $1 and not archived
       group by org_id, version_counters.version`,
      [orgId],
    );
  });
}
