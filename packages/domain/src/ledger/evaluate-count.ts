import { subtractQuantities } from '../primitives/quantity';
import type { CountLine } from '../rows/counts';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';
import { convertQuantity } from '../rows/unit-conversion';
import { calculateBookQuantity, findPostingTarget, type PostingTarget } from './balances';
import { getBinAt, getLedgerBin } from './bin-links';
import { MAX_LINE_ID } from './position';
import { getUnitCostAt } from './unit-cost';

export type BinCount = Pick<CountLine, 'bin_id' | 'counted' | 'counted_at'>;

interface CountEvaluation {
  /** The bin that held the stock at `counted_at`. */
  bin: Bin;
  /** This and the other quantities are in the unit of `bin`. */
  counted: number;
  bookQuantity: number;
  variance: number;
  unitCost: number;
  target: PostingTarget;
  /** More went out after the count than it found. */
  needsRecount: boolean;
}

/** Compares a counted bin with the books at `counted_at`, without posting anything. */
export function evaluateCount(rows: RowReader, input: BinCount, lineId = MAX_LINE_ID): CountEvaluation {
  const position = { time: input.counted_at, countLineId: lineId };
  const bin = getBinAt(rows, input.bin_id, input.counted_at);
  const bookQuantity = calculateBookQuantity(rows, bin, position);
  const counted = convertQuantity(
    rows,
    input.counted,
    getLedgerBin(rows, input.bin_id).product_id,
    bin.product_id,
  );
  const variance = subtractQuantities(counted, bookQuantity);
  const target = findPostingTarget(rows, bin.id, position);
  return {
    bin,
    counted,
    bookQuantity,
    variance,
    unitCost: getUnitCostAt(rows, bin.product_id, input.counted_at),
    target,
    needsRecount: -variance > target.availableQuantity,
  };
}
