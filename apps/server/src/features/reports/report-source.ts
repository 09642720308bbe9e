/**
 * What a report sums. In `factsSql`, $1 is the period's first instant, $2 the first instant after it, and $3 a
 * location id or null. A report by supplier also gets $4, the `supplier` of its query or null.
 */
export interface ReportSource {
  /** Selects the key column of each dimension, before merges, and the columns that `aggregates` read. */
  factsSql: string;
  /** The aggregate expression of each measure, by its key. */
  aggregates: Record<string, string>;
}

export function buildLocationCondition(table: string): string {
  return `($3::uuid is null or ${table}.location_id = $3)`;
}

export function buildPeriodCondition(timeSql: string): string {
  return `${timeSql} >= $1 and ${timeSql} < $2`;
}

export const MOVEMENT_SCOPE = `${buildPeriodCondition('movements.occurred_at')} and ${buildLocationCondition('movements')}`;
