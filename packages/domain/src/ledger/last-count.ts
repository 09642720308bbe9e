import type { CountLine } from '../rows/counts';
import type { RowOverlay } from '../rows/row-overlay';
import type { Bin } from '../rows/stock';
import { buildLedgerKey, getLedgerBin, wasCountedAfter } from './ledger-order';

type LastCount = Pick<Bin, 'last_counted_at' | 'last_count_line_id' | 'last_count_variance'>;

/** Copies `lastCount` to the bin and to the bins that replaced it, up to the first that has a later count. */
export function updateLastCount(rows: RowOverlay, binId: string, lastCount: LastCount): void {
  const { last_counted_at, last_count_line_id, last_count_variance } = lastCount;
  const bin = getLedgerBin(rows, binId);
  if (last_counted_at === null || wasCountedAfter(bin, buildLedgerKey(last_counted_at, last_count_line_id)))
    return;
  rows.putRow('bins', { ...bin, last_counted_at, last_count_line_id, last_count_variance });
  if (bin.replaced_by !== null) updateLastCount(rows, bin.replaced_by, lastCount);
}

/** Writes a posted `line`, and the copies that bins hold of it. */
export function putPostedCountLine(rows: RowOverlay, line: CountLine): void {
  rows.putRow('count_lines', line);
  updateLastCount(rows, line.bin_id, {
    last_counted_at: line.counted_at,
    last_count_line_id: line.id,
    last_count_variance: line.variance,
  });
}
