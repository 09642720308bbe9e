import type { CommandContext } from '../decision/context';
import { groupByKey } from '../primitives/group-by-key';
import { subtractQuantities, sumQuantities } from '../primitives/quantity';
import type { RowReader } from '../rows/row-store';
import { OPENING_STOCK_REASON, type Bin, type Movement } from '../rows/stock';
import { appendMovement } from './append-movement';
import { getLedgerBin, listMergedBins } from './bin-links';
import { postOpeningStock } from './opening-stock';
import { getUnitCostAt } from './unit-cost';

/**
 * `opening`: the bin has had only opening stock, its corrections and moves to an empty shelf, so it can still be
 * corrected for free.
 */
export type StockHistory = 'none' | 'opening' | 'used';

/** A receipt of opening stock, with the part of it that no correction has taken back. */
interface OpeningEntry {
  original: Movement;
  remainingQuantity: number;
}

function isOpeningMovement({ type, reason }: Movement): boolean {
  return type === 'receive' && reason === OPENING_STOCK_REASON;
}

function sumDeltas(movements: readonly Movement[]): number {
  return sumQuantities(movements.map((movement) => movement.qty_delta));
}

function findBinMovements(rows: RowReader, bin: Bin): Movement[] {
  return bin.last_movement_at === null ? [] : rows.findRows('movements', { bin_id: bin.id });
}

/** Returns the movements of `bin`, and of the bins whose stock was moved into it. */
function findInheritedMovements(rows: RowReader, bin: Bin): Movement[] {
  const movements = findBinMovements(rows, bin);
  if (movements.every((movement) => movement.transfer_group === null)) return movements;
  return listMergedBins(rows, bin).flatMap((mergedBin) => findBinMovements(rows, mergedBin));
}

function listOpeningEntries(movements: readonly Movement[]): OpeningEntry[] {
  return movements
    .filter(isOpeningMovement)
    .map((original) => {
      const reversals = movements.filter((movement) => movement.reverses_movement_id === original.id);
      return { original, remainingQuantity: sumDeltas([original, ...reversals]) };
    })
    .filter(({ remainingQuantity }) => remainingQuantity > 0);
}

/** A bin whose stock the movements in `rows` do not explain counts as used. */
export function getStockHistory(rows: RowReader, bin: Bin): StockHistory {
  if (bin.last_counted_at !== null || bin.needs_recount || bin.count_variances.length > 0) return 'used';
  if (bin.last_movement_at === null) return 'none';
  const movements = findInheritedMovements(rows, bin);
  const laterMovements = movements.filter((movement) => !isOpeningMovement(movement));
  // A transfer to another bin has one leg among these movements. A move has both.
  const wasOnlyMoved = groupByKey(laterMovements, ({ id, transfer_group }) => transfer_group ?? id).every(
    (legs) => legs.length > 1 && legs.every((leg) => leg.product_id === bin.product_id),
  );
  const stockedBinIds = new Set(listOpeningEntries(movements).map(({ original }) => original.bin_id));
  return wasOnlyMoved && stockedBinIds.size <= 1 && sumDeltas(movements) === bin.quantity
    ? 'opening'
    : 'used';
}

/** Opening stock that was taken back in full is still the original: an undo and a second import are a correction. */
function addOpeningStock(
  context: CommandContext,
  bin: Bin,
  movements: readonly Movement[],
  quantity: number,
): void {
  const { rows, occurredAt } = context;
  const original =
    listOpeningEntries(movements)[0]?.original ??
    movements.find((movement) => isOpeningMovement(movement) && movement.product_id === bin.product_id);
  const stockedBin = getLedgerBin(rows, original?.bin_id ?? bin.id);
  const unitCost = getUnitCostAt(rows, bin.product_id, occurredAt);
  postOpeningStock(context, stockedBin, quantity, original?.occurred_at, unitCost);
}

/**
 * Brings a bin whose history is not `used` to `quantity`, at no cost in points. A correction moves no parts, so it has
 * the time of the opening stock, and a count that a phone still has queued is compared with the corrected books.
 */
export function setOpeningStock(context: CommandContext, bin: Bin, quantity: number): void {
  const movements = findInheritedMovements(context.rows, bin);
  let excess = subtractQuantities(bin.quantity, quantity);
  if (excess < 0) return addOpeningStock(context, bin, movements, -excess);
  for (const { original, remainingQuantity } of listOpeningEntries(movements)) {
    const reversedQuantity = Math.min(excess, remainingQuantity);
    if (reversedQuantity === 0) return;
    appendMovement(context, original.bin_id, {
      key: `opening-correction:${original.id}`,
      type: 'receive',
      qty_delta: -reversedQuantity,
      unit_cost: original.unit_cost,
      occurred_at: original.occurred_at,
      reason: OPENING_STOCK_REASON,
      reverses_movement_id: original.id,
    });
    excess = subtractQuantities(excess, reversedQuantity);
  }
}
