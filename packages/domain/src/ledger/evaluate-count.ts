import { subtractQuantities } from '../primitives/quantity';
import type { CountLine } from '../rows/counts';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';
import {
  calculateBookQuantity,
  findPostingTarget,
  getBinAt,
  getCountKey,
  type PostingTarget,
} from './ledger-order';
import { getUnitCostAt } from './unit-cost';

/** Sorts a line that has no id yet after every posted line of the same instant. */
export const MAX_LINE_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export type BinCount = Pick<CountLine, 'bin_id' | 'counted' | 'counted_at'>;

interface CountEvaluation {
  /** The bin that held the stock at `counted_at`. */
  bin: Bin;
  bookQuantity: number;
  variance: number;
  unitCost: number;
  target: PostingTarget;
  /** More went out after the count than it found. */
  needsRecount: boolean;
}

/** Compares a counted bin with the books at `counted_at`, without posting anything. */
export function evaluateCount(rows: RowReader, input: BinCount, lineId = MAX_LINE_ID): CountEvaluation {
  const position = { id: lineId, counted_at: input.counted_at };
  const bin = getBinAt(rows, input.bin_id, input.counted_at);
  const bookQuantity = calculateBookQuantity(rows, bin, position);
  const variance = subtractQuantities(input.counted, bookQuantity);
  const target = findPostingTarget(rows, bin.id, getCountKey(position));
  return {
    bin,
    bookQuantity,
    variance,
    unitCost: getUnitCostAt(rows, bin.product_id, input.counted_at),
    target,
    needsRecount: -variance > target.availableQuantity,
  };
}
