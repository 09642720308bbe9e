import { subtractQuantities, sumQuantities } from '../primitives/quantity';
import type { CountVariance } from '../rows/counts';
import type { RowReader } from '../rows/row-store';
import type { Bin, Movement } from '../rows/stock';
import { convertExactly } from '../rows/unit-conversion';
import { getLedgerBin } from './bin-links';
import { isOpenCount, toCountVariance } from './count-variances';
import { wasCountedAfter } from './last-count';
import {
  compareCounts,
  getCountPosition,
  getMovementPosition,
  isAfter,
  type LedgerPosition,
} from './position';

/** Returns the first posted count of `bin` itself after `position`. */
export function findNextCount(
  rows: RowReader,
  bin: Bin,
  position: LedgerPosition,
): CountVariance | undefined {
  if (!wasCountedAfter(bin, position)) return undefined;
  const lines = rows.findRows(
    'count_lines',
    { bin_id: bin.id, needs_recount: false },
    { column: 'counted_at', from: position.time },
  );
  // A manager's device holds no lines of other people's counts, only these copies.
  const copies = bin.count_variances.filter((count) => count.bin_id === bin.id && !isOpenCount(count));
  return [...lines.map(toCountVariance), ...copies]
    .filter((count) => isAfter(getCountPosition(count), position))
    .sort(compareCounts)[0];
}

/** Returns the movements of `bin` after `position`, up to its next posted count and including that count's own. */
export function listMovementsAfter(rows: RowReader, bin: Bin, position: LedgerPosition): Movement[] {
  if (bin.last_movement_at === null || bin.last_movement_at < position.time) return [];
  const nextCount = findNextCount(rows, bin, position);
  return rows
    .findRows(
      'movements',
      { bin_id: bin.id },
      { column: 'occurred_at', from: position.time, to: nextCount?.counted_at },
    )
    .filter((movement) => isAfter(getMovementPosition(movement), position))
    .filter((movement) => !nextCount || !isAfter(getMovementPosition(movement), getCountPosition(nextCount)));
}

/** Returns what the books held in `bin` at `position`, calculated back from its next count or from its quantity. */
export function calculateBookQuantity(rows: RowReader, bin: Bin, position: LedgerPosition): number {
  const deltas = listMovementsAfter(rows, bin, position).map((movement) => movement.qty_delta);
  return subtractQuantities(
    findNextCount(rows, bin, position)?.counted ?? bin.quantity,
    sumQuantities(deltas),
  );
}

/** The balance that an entry changes: the one just before the next posted count, or else the current one. */
export interface PostingTarget {
  /** In the unit of the entry's bin. */
  availableQuantity: number;
  nextCount: CountVariance | undefined;
}

/** Follows `replaced_by` links until it reaches a later count or the bin that holds the stock now. */
export function findPostingTarget(rows: RowReader, binId: string, position: LedgerPosition): PostingTarget {
  const bin = getLedgerBin(rows, binId);
  const nextCount = findNextCount(rows, bin, position);
  if (nextCount)
    return { availableQuantity: subtractQuantities(nextCount.counted, nextCount.variance), nextCount };
  if (bin.replaced_by === null || bin.replaced_at === null)
    return { availableQuantity: bin.quantity, nextCount };
  const replacement = getLedgerBin(rows, bin.replaced_by);
  // The replacement's counts cover this stock only from `replaced_at` on.
  const arrival = bin.replaced_at > position.time ? { time: bin.replaced_at, countLineId: null } : position;
  const target = findPostingTarget(rows, replacement.id, arrival);
  return {
    ...target,
    availableQuantity: convertExactly(rows, target.availableQuantity, replacement.product_id, bin.product_id),
  };
}
