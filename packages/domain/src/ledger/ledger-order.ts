import { Rejection } from '../decision/rejection';
import { subtractQuantities, sumQuantities } from '../primitives/quantity';
import { getLaterTimestamp, type Timestamp } from '../primitives/time';
import type { CountLine } from '../rows/counts';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';

/**
 * Returns the sort key of a ledger entry. At the same instant, ordinary movements precede counts and counts
 * sort by line id, so the order does not depend on which command arrives first.
 */
export function buildLedgerKey(occurredAt: Timestamp, countLineId: string | null): string {
  return `${occurredAt}${countLineId ?? ''}`;
}

export function getCountKey(line: Pick<CountLine, 'id' | 'counted_at'>): string {
  return buildLedgerKey(line.counted_at, line.id);
}

/** Sort comparator, in ledger order. */
export function compareCountLines(left: CountLine, right: CountLine): number {
  return getCountKey(left) < getCountKey(right) ? -1 : 1;
}

export function getLedgerBin(rows: RowReader, binId: string): Bin {
  const bin = rows.getRow('bins', binId);
  if (!bin) throw new Rejection('not_found', 'That bin was not found');
  return bin;
}

/** Follows the `replaced_by` links that existed at `time`. */
export function getBinAt(rows: RowReader, binId: string, time: Timestamp): Bin {
  const bin = getLedgerBin(rows, binId);
  const wasReplaced = bin.replaced_at !== null && bin.replaced_at <= time;
  return bin.replaced_by !== null && wasReplaced ? getBinAt(rows, bin.replaced_by, time) : bin;
}

export function wasCountedAfter(bin: Bin, ledgerKey: string): boolean {
  return (
    bin.last_counted_at !== null && buildLedgerKey(bin.last_counted_at, bin.last_count_line_id) > ledgerKey
  );
}

/** Returns the bin's first posted count after `ledgerKey`. */
export function findNextCount(rows: RowReader, bin: Bin, ledgerKey: string): CountLine | undefined {
  if (!wasCountedAfter(bin, ledgerKey)) return undefined;

  return rows
    .findRows('count_lines', { bin_id: bin.id })
    .filter((line) => !line.needs_recount && getCountKey(line) > ledgerKey)
    .sort(compareCountLines)[0];
}

/** Returns what the books held in `bin` at the position of `count` in the ledger. */
export function calculateBookQuantity(
  rows: RowReader,
  bin: Bin,
  count: Pick<CountLine, 'id' | 'counted_at'>,
): number {
  if (bin.last_movement_at === null || bin.last_movement_at < count.counted_at) return bin.quantity;
  const countKey = getCountKey(count);
  const laterDeltas = rows
    .findRows('movements', { bin_id: bin.id })
    .filter((movement) => buildLedgerKey(movement.occurred_at, movement.count_line_id) > countKey)
    .map((movement) => movement.qty_delta);
  return subtractQuantities(bin.quantity, sumQuantities(laterDeltas));
}

/** The balance that an entry changes: the one just before the next posted count, or else the current one. */
export interface PostingTarget {
  availableQuantity: number;
  /** False when no unposted count can be waiting for this balance, so that none needs to be loaded. */
  mayHaveUnpostedCount: boolean;
}

/** Follows `replaced_by` links until it reaches a later count or the bin that holds the stock now. */
export function findPostingTarget(rows: RowReader, binId: string, ledgerKey: string): PostingTarget {
  const bin = getLedgerBin(rows, binId);
  const nextCount = findNextCount(rows, bin, ledgerKey);
  if (nextCount) {
    return {
      availableQuantity: subtractQuantities(nextCount.counted, nextCount.variance),
      mayHaveUnpostedCount: true,
    };
  }
  if (bin.replaced_by === null)
    return { availableQuantity: bin.quantity, mayHaveUnpostedCount: bin.needs_recount };
  // The replacement's counts cover this stock only from `replaced_at` on.
  return findPostingTarget(rows, bin.replaced_by, getLaterTimestamp(ledgerKey, bin.replaced_at));
}
