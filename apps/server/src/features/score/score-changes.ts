import type { Location } from '@fti/domain/rows/locations';
import { RowStore } from '@fti/domain/rows/row-store';
import type { Score } from '@fti/domain/score/penalties';
import { applyScore } from '@fti/domain/score/trend';
import type { Transaction } from '../../infrastructure/db/transaction';

/** Returns the location rows that store `scores`. An unchanged location is left out, so devices do not pull it. */
export async function buildScoreChanges(
  transaction: Transaction,
  scores: Map<string, Score>,
): Promise<RowStore> {
  const locations = await transaction.queryPrepared<Location & { time_zone: string }>(
    'select *, (select time_zone from organizations) from locations where id = any ($1)',
    [Array.from(scores.keys())],
  );
  const changes = new RowStore();
  for (const { time_zone, ...location } of locations) {
    const score = scores.get(location.id);
    const changedLocation = score && applyScore(location, score, transaction.now, time_zone);
    if (changedLocation) changes.putRow('locations', changedLocation);
  }
  return changes;
}
