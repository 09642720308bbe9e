import { compareTimestamps, type Timestamp } from '../primitives/time';
import type { CountLine, CountReference } from '../rows/counts';
import type { Movement } from '../rows/stock';

/** Where an entry stands in a bin's ledger. It does not depend on when the entry arrived. */
export interface LedgerPosition {
  time: Timestamp;
  /** Set for a count and its `count_adjust` movements. Null for any other movement. */
  countLineId: string | null;
}

/** Sorts a count that has no line yet after every line of the same instant. */
export const MAX_LINE_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** Sort comparator. At one instant, movements precede counts, and counts sort by line id. */
export function comparePositions(left: LedgerPosition, right: LedgerPosition): number {
  if (left.time !== right.time) return compareTimestamps(left.time, right.time);
  if (left.countLineId === right.countLineId) return 0;
  return (left.countLineId ?? '') < (right.countLineId ?? '') ? -1 : 1;
}

export function isAfter(position: LedgerPosition, other: LedgerPosition): boolean {
  return comparePositions(position, other) > 0;
}

export function getMovementPosition(movement: Movement): LedgerPosition {
  return { time: movement.occurred_at, countLineId: movement.count_line_id };
}

export function getLinePosition(line: Pick<CountLine, 'id' | 'counted_at'>): LedgerPosition {
  return { time: line.counted_at, countLineId: line.id };
}

export function getCountPosition(count: CountReference): LedgerPosition {
  return { time: count.counted_at, countLineId: count.count_line_id ?? MAX_LINE_ID };
}

/** Sort comparator, oldest first. */
export function compareCounts(left: CountReference, right: CountReference): number {
  return comparePositions(getCountPosition(left), getCountPosition(right));
}
