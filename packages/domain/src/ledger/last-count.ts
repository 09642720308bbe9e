import {
  applyCountLineState,
  type CountLine,
  type CountLineState,
  type UndecidedCountLine,
} from '../rows/counts';
import type { RowOverlay } from '../rows/row-overlay';
import type { Bin } from '../rows/stock';
import { convertQuantity } from '../rows/unit-conversion';
import { getLedgerBin } from './bin-links';
import { putCountVariance, removeCountVariance, toCountVariance } from './count-variances';
import { isAfter, type LedgerPosition } from './position';

type LastCount = Pick<Bin, 'last_counted_at' | 'last_count_line_id' | 'last_count_variance'>;

export const NO_LAST_COUNT: LastCount = {
  last_counted_at: null,
  last_count_line_id: null,
  last_count_variance: 0,
};

export function wasCountedAfter(
  { last_counted_at, last_count_line_id }: Bin,
  position: LedgerPosition,
): boolean {
  return (
    last_counted_at !== null && isAfter({ time: last_counted_at, countLineId: last_count_line_id }, position)
  );
}

/** Copies the last count of `source` to the bin and to those that replaced it, up to the first with a later count. */
export function updateLastCount(
  rows: RowOverlay,
  binId: string,
  source: LastCount & Pick<Bin, 'product_id'>,
): void {
  const { last_counted_at, last_count_line_id } = source;
  const bin = getLedgerBin(rows, binId);
  if (
    last_counted_at === null ||
    wasCountedAfter(bin, { time: last_counted_at, countLineId: last_count_line_id })
  )
    return;
  const last_count_variance = convertQuantity(
    rows,
    source.last_count_variance,
    source.product_id,
    bin.product_id,
  );
  rows.putRow('bins', { ...bin, last_counted_at, last_count_line_id, last_count_variance });
  if (bin.replaced_by !== null) updateLastCount(rows, bin.replaced_by, source);
}

export function recordLastCount(rows: RowOverlay, line: CountLine): void {
  updateLastCount(rows, line.bin_id, {
    product_id: line.product_id,
    last_counted_at: line.counted_at,
    last_count_line_id: line.id,
    last_count_variance: line.variance,
  });
}

/** Writes `line` in `state`, and the copies that bins hold of it. No other code writes a count line. */
export function putCountLine(rows: RowOverlay, line: UndecidedCountLine, state: CountLineState): void {
  const storedLine = rows.putRow('count_lines', applyCountLineState(line, state));
  if (state === 'unposted') {
    removeCountVariance(rows, toCountVariance(line));
  } else {
    putCountVariance(rows, toCountVariance(line));
    recordLastCount(rows, storedLine);
  }
}
