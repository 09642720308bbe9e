import type { CommandContext } from '../commands/definition';
import { deriveId } from '../ids';
import { subtractQuantities, sumQuantities } from '../quantity';
import type { CountLine } from '../rows/counts';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';
import type { Timestamp } from '../time';
import { buildLedgerKey, getBinAt, getLedgerBin, wasCountedAfter } from './ledger-order';
import { postOpeningVariance } from './opening-stock';
import { CYCLE_COUNT_REASON, findPostingTarget, postMovement } from './post-movement';
import { getUnitCostAt } from './unit-cost';

/** Sorts a line that has no id yet after every posted line of the same instant. */
const MAX_LINE_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

type BinCount = Pick<CountLine, 'bin_id' | 'counted' | 'counted_at'>;
type CountLineInput = BinCount & { cycle_count_id: string; is_opening_stock?: boolean };

export interface CountEvaluation {
  /** The bin that held the stock at `counted_at`. */
  bin: Bin;
  bookQuantity: number;
  variance: number;
  unitCost: number;
  needsRecount: boolean;
}

function calculateBookQuantity(rows: RowReader, bin: Bin, countedAt: Timestamp, ledgerKey: string): number {
  if (bin.last_movement_at === null || bin.last_movement_at < countedAt) return bin.quantity;
  const laterDeltas = rows
    .findRows('movements', { bin_id: bin.id })
    .filter((movement) => buildLedgerKey(movement.occurred_at, movement.count_line_id) > ledgerKey)
    .map((movement) => movement.qty_delta);
  return subtractQuantities(bin.quantity, sumQuantities(laterDeltas));
}

/** Compares a counted bin with the books at `counted_at`, without posting anything. */
export function evaluateCount(rows: RowReader, input: BinCount, lineId = MAX_LINE_ID): CountEvaluation {
  const ledgerKey = buildLedgerKey(input.counted_at, lineId);
  const bin = getBinAt(rows, input.bin_id, input.counted_at);
  const bookQuantity = calculateBookQuantity(rows, bin, input.counted_at, ledgerKey);
  const variance = subtractQuantities(input.counted, bookQuantity);
  const { nextCount, availableQuantity } = findPostingTarget(rows, bin.id, ledgerKey);
  return {
    bin,
    bookQuantity,
    variance,
    unitCost: getUnitCostAt(rows, bin.product_id, input.counted_at),
    needsRecount: !nextCount && -variance > availableQuantity,
  };
}

/**
 * Records one counted bin and posts `counted` minus the book quantity at `counted_at`. The caller checks
 * permissions.
 */
export function postCountLine(context: CommandContext, input: CountLineInput, lineIndex: number): CountLine {
  const { rows } = context;
  const id = deriveId(context.clientId, 'count-line', lineIndex);
  const { bin, variance, unitCost, needsRecount } = evaluateCount(rows, input, id);
  const isOpeningStock = Boolean(input.is_opening_stock) && !needsRecount;
  if (isOpeningStock) postOpeningVariance(context, bin, variance, input.counted_at);
  const line = rows.putRow('count_lines', {
    id,
    cycle_count_id: input.cycle_count_id,
    location_id: bin.location_id,
    bin_id: bin.id,
    product_id: bin.product_id,
    member_id: context.actor.memberId,
    counted: input.counted,
    counted_at: input.counted_at,
    received_at: context.receivedAt,
    unit_cost: unitCost,
    first_variance: variance,
    variance: isOpeningStock ? 0 : variance,
    needs_recount: needsRecount,
    is_opening_stock: isOpeningStock,
  });
  if (line.needs_recount) return line;

  if (!wasCountedAfter(bin, buildLedgerKey(line.counted_at, id))) {
    rows.putRow('bins', {
      ...getLedgerBin(rows, bin.id),
      last_counted_at: line.counted_at,
      last_count_line_id: id,
      last_count_variance: line.variance,
    });
  }
  if (line.variance !== 0) {
    postMovement(context, {
      key: id,
      type: 'count_adjust',
      bin_id: bin.id,
      qty_delta: line.variance,
      unit_cost: line.unit_cost,
      occurred_at: line.counted_at,
      reason: CYCLE_COUNT_REASON,
      count_line_id: id,
    });
  }
  return line;
}
