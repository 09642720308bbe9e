import type { Location } from '@fti/domain/rows/locations';
import { RowStore } from '@fti/domain/rows/row-store';
import type { Score } from '@fti/domain/score/penalties';
import { applyScore } from '@fti/domain/score/trend';
import type { WriteTransaction } from '../db/transaction';
import { writeRows } from '../db/row-writer';

/** Stores `scores`, keyed by location id. An unchanged location is not written, so devices do not pull it. */
export async function writeScores(transaction: WriteTransaction, scores: Map<string, Score>): Promise<void> {
  const locations = await transaction.query<Location & { time_zone: string }>(
    'select *, (select time_zone from organizations) from locations where id = any ($1)',
    [Array.from(scores.keys())],
  );
  const changes = new RowStore();
  for (const { time_zone, ...location } of locations) {
    const score = scores.get(location.id);
    const changedLocation = score && applyScore(location, score, transaction.now, time_zone);
    if (changedLocation) changes.putRow('locations', changedLocation);
  }
  await writeRows(transaction, changes);
}
