import type { Location } from '@fti/domain/rows/locations';
import { RowStore } from '@fti/domain/rows/row-store';
import type { Score } from '@fti/domain/score/penalties';
import { applyScore } from '@fti/domain/score/trend';
import { writeRows } from '../db/row-writer';
import type { WriteTransaction } from '../db/transaction';

/**
 * Stores `scores`, which were calculated at `readVersion` and are keyed by location id. An unchanged location is not
 * written, so devices do not pull it.
 */
export async function writeScores(
  transaction: WriteTransaction,
  scores: Map<string, Score>,
  readVersion: number,
): Promise<void> {
  const locationIds = Array.from(scores.keys());
  // A concurrent job may have settled a location, with a score from a newer snapshot.
  const locations = await transaction.queryPrepared<Location & { time_zone: string }>(
    `select *, (select time_zone from organizations) from locations
     where id = any ($1) and id in (select * from list_pending_scores())`,
    [locationIds],
  );
  const changes = new RowStore();
  for (const { time_zone, ...location } of locations) {
    const score = scores.get(location.id);
    const changedLocation = score && applyScore(location, score, transaction.now, time_zone);
    if (changedLocation) changes.putRow('locations', changedLocation);
  }
  await Promise.all([
    writeRows(transaction, changes),
    transaction.queryPrepared('select settle_pending_scores($1, $2)', [locationIds, readVersion]),
  ]);
}
