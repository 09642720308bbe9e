import { subtractQuantities } from '../primitives/quantity';
import type { Timestamp } from '../primitives/time';
import type { CountReference, CountVariance, UndecidedCountLine } from '../rows/counts';
import type { RowOverlay } from '../rows/row-overlay';
import type { Movement } from '../rows/stock';
import { getCurrentBin } from './bin-links';
import { compareCounts } from './position';

// Maintains `Bin.count_variances`, from which any device can tell whether a movement may already be in a count.

const MAX_COUNT_VARIANCES = 10;
/** Paperwork is not expected to trail a count by more than this. A bin's last count has no such limit. */
const MAX_COUNT_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export function isRecentCount(count: CountReference, time: Timestamp): boolean {
  return Date.parse(time) - Date.parse(count.counted_at) <= MAX_COUNT_AGE_MS;
}

export function isOpenCount(count: CountReference): boolean {
  return count.count_line_id === null;
}

export function isSameCount(left: CountReference, right: CountReference): boolean {
  return left.bin_id === right.bin_id && compareCounts(left, right) === 0;
}

export function toCountVariance({
  id,
  bin_id,
  counted_at,
  counted,
  variance,
}: UndecidedCountLine): CountVariance {
  return { count_line_id: id, bin_id, counted_at, counted, variance };
}

export function updateCountVariances(
  rows: RowOverlay,
  binId: string,
  update: (counts: CountVariance[]) => CountVariance[],
): void {
  const bin = getCurrentBin(rows, binId);
  const count_variances = update(bin.count_variances).sort(compareCounts).slice(-MAX_COUNT_VARIANCES);
  if (count_variances.length > 0 || bin.count_variances.length > 0)
    rows.putRow('bins', { ...bin, count_variances });
}

/** Adds or replaces `count`. A posted count supersedes the open ones before it. */
export function putCountVariance(rows: RowOverlay, count: CountVariance): void {
  const isSuperseded = (other: CountVariance): boolean =>
    isOpenCount(other) && !isOpenCount(count) && other.counted_at <= count.counted_at;
  updateCountVariances(rows, count.bin_id, (counts) =>
    counts
      .filter(
        (other) =>
          !isSameCount(other, count) && !isSuperseded(other) && isRecentCount(other, count.counted_at),
      )
      .concat(count.variance === 0 ? [] : { ...counts.find((other) => isSameCount(other, count)), ...count }),
  );
}

export function removeCountVariance(rows: RowOverlay, count: CountReference): void {
  updateCountVariances(rows, count.bin_id, (counts) => counts.filter((other) => !isSameCount(other, count)));
}

/** Updates the open counts after `movement`, whose book quantity it changes. */
export function offsetOpenCounts(rows: RowOverlay, { bin_id, occurred_at, qty_delta }: Movement): void {
  updateCountVariances(rows, bin_id, (counts) =>
    counts.map((count) =>
      isOpenCount(count) && count.bin_id === bin_id && count.counted_at >= occurred_at
        ? { ...count, variance: subtractQuantities(count.variance, qty_delta) }
        : count,
    ),
  );
}
