import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Movement } from '@fti/domain/rows/stock';
import type { StockChange } from '@/shared/stock/count-questions';

export interface OppositeChange extends StockChange {
  /** Whether the bin's last count came after the original, so it may have found the change already. */
  isCountedSince: boolean;
}

/** Returns the change to a bin that cancelling `qty` of `original` makes. */
export function buildOppositeChange(rows: RowReader, original: Movement, qty: number): OppositeChange {
  const bin = getCurrentRow(rows, 'bins', original.bin_id);
  return {
    bin,
    qtyDelta: original.qty_delta > 0 ? -qty : qty,
    isCountedSince: (bin?.last_counted_at ?? '') >= original.occurred_at,
  };
}
