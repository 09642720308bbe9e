import { subtractQuantities } from '../quantity';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';
import type { Timestamp } from '../time';

/** Part of the payload of each command that can be recorded after a count has already found its effect. */
export interface AlreadyCountedPayload {
  /** The count lines for which the user answered yes to "Was this already in the count?". */
  already_counted_line_ids?: string[];
}

/** Whether dating `qtyDelta` before the bin's last count would reduce that count's variance. */
export function explainsLastCount(bin: Bin, qtyDelta: number): boolean {
  return Math.abs(subtractQuantities(bin.last_count_variance, qtyDelta)) < Math.abs(bin.last_count_variance);
}

/** Returns the time of the bin's count among `countLineIds`. At that instant, a movement precedes the count. */
export function findAlreadyCountedTime(
  rows: RowReader,
  binId: string,
  countLineIds: string[] = [],
): Timestamp | undefined {
  return countLineIds.map((id) => rows.getRow('count_lines', id)).find((line) => line?.bin_id === binId)
    ?.counted_at;
}
