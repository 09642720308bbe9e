import { subtractQuantities } from '../primitives/quantity';
import type { CountLine } from '../rows/counts';
import { getCurrentRow } from '../rows/current-row';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';

/** Part of the payload of each command that can be recorded after a count has already found its effect. */
export interface AlreadyCountedPayload {
  /** The count lines for which the user answered yes to "Was this already in the count?". */
  already_counted_line_ids?: string[];
}

/** Whether dating `qtyDelta` before the bin's last count would reduce that count's variance. */
export function explainsLastCount(bin: Bin, qtyDelta: number): boolean {
  return Math.abs(subtractQuantities(bin.last_count_variance, qtyDelta)) < Math.abs(bin.last_count_variance);
}

/**
 * Returns the line among `countLineIds` that counted the bin, or a bin that has since been moved or merged
 * into it. A movement dated at the line's `counted_at` precedes the count.
 */
export function findAlreadyCountedLine(
  rows: RowReader,
  binId: string,
  countLineIds: string[] = [],
): CountLine | undefined {
  const lines = countLineIds.flatMap((id) => rows.getRow('count_lines', id) ?? []);
  const currentBinId = getCurrentRow(rows, 'bins', binId)?.id ?? binId;
  return (
    lines.find((line) => line.bin_id === binId) ??
    lines.find((line) => getCurrentRow(rows, 'bins', line.bin_id)?.id === currentBinId)
  );
}
