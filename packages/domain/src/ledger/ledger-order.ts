import { Rejection } from '../commands/definition';
import type { CountLine } from '../rows/counts';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';
import type { Timestamp } from '../time';

/**
 * Returns the sort key of a ledger entry. At the same instant, ordinary movements precede counts and counts
 * sort by line id, so the order does not depend on which command arrives first.
 */
export function buildLedgerKey(occurredAt: Timestamp, countLineId: string | null): string {
  return `${occurredAt}${countLineId ?? ''}`;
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
  const getKey = (line: CountLine): string => buildLedgerKey(line.counted_at, line.id);
  return rows
    .findRows('count_lines', { bin_id: bin.id })
    .filter((line) => !line.needs_recount && getKey(line) > ledgerKey)
    .sort((left, right) => (getKey(left) < getKey(right) ? -1 : 1))[0];
}
