import type { CommandContext } from '../decision/context';
import { groupByKey } from '../primitives/group-by-key';
import { sumQuantities } from '../primitives/quantity';
import type { Timestamp } from '../primitives/time';
import type { RowReader } from '../rows/row-store';
import { OPENING_STOCK_REASON, type Bin, type Movement } from '../rows/stock';
import { convertQuantity, convertUnitCost } from '../rows/unit-conversion';
import { appendMovement } from './append-movement';
import { findNextCount, listMovementsAfter } from './balances';
import { getBinAt, getLedgerBin } from './bin-links';
import { getDatedEntry } from './dated-entry';
import type { LedgerPosition } from './position';

// Opening stock and the reversal of a mistake change the books but move no parts, so an earlier count has found them.

/** The reason of a reversal that moved no parts. The first count after the original has already found its effect. */
export const MISTAKE_REASON = 'mistake';

/** Returns the movements between `position` and the next posted count, in `bin` and in the bins that replaced it. */
function listUncountedMovements(rows: RowReader, bin: Bin, position: LedgerPosition): Movement[] {
  const movements = listMovementsAfter(rows, bin, position);
  if (bin.replaced_by === null || bin.replaced_at === null || findNextCount(rows, bin, position))
    return movements;
  const arrival = { time: bin.replaced_at, countLineId: null };
  return [...movements, ...listUncountedMovements(rows, getLedgerBin(rows, bin.replaced_by), arrival)];
}

/** Whether `movement` reverses a mistake that a count of `bin` at `time` has found. */
function reversesCountedMistake(rows: RowReader, movement: Movement, bin: Bin, time: Timestamp): boolean {
  if (movement.reason !== MISTAKE_REASON || movement.reverses_movement_id === null) return false;
  const reversed = rows.getRow('movements', movement.reverses_movement_id);
  const original = reversed && getDatedEntry(rows, reversed);
  return (
    original !== undefined &&
    original.occurred_at <= time &&
    getBinAt(rows, original.bin_id, time).id === bin.id
  );
}

/** Whether `movement` is opening stock that was entered for `bin`. That of an opening count stays with its count. */
function isEnteredOpeningStock(rows: RowReader, movement: Movement, bin: Bin): boolean {
  if (movement.reason !== OPENING_STOCK_REASON || movement.bin_id !== bin.id) return false;
  const nextCount = findNextCount(rows, bin, { time: movement.occurred_at, countLineId: null });
  return (
    nextCount?.counted_at !== movement.occurred_at ||
    rows.getRow('count_lines', nextCount.count_line_id ?? '')?.is_opening_stock === false
  );
}

/**
 * A count can arrive after entries that it has found, though they are dated later. This moves each before the count at
 * `position`: one entry cancels it, and another repeats it.
 */
export function movePaperEntriesBeforeCount(
  context: CommandContext,
  bin: Bin,
  position: LedgerPosition,
): void {
  const { rows } = context;
  const movements = listUncountedMovements(rows, bin, position).filter(
    (movement) =>
      reversesCountedMistake(rows, movement, bin, position.time) ||
      isEnteredOpeningStock(rows, movement, bin),
  );
  const getGroupKey = ({ reverses_movement_id, order_line_id, occurred_at }: Movement): string =>
    `${reverses_movement_id ?? order_line_id} ${occurred_at}`;
  for (const entries of groupByKey(movements, getGroupKey)) {
    const [entry] = entries;
    // The sum is 0 when another count has moved this entry.
    const qtyDelta = sumQuantities(entries.map(({ qty_delta }) => qty_delta));
    if (qtyDelta === 0) continue;
    const authorContext = { ...context, actor: { ...context.actor, memberId: entry.member_id } };
    appendMovement(authorContext, entry.bin_id, {
      ...entry,
      key: `cancel:${entry.id}`,
      qty_delta: -qtyDelta,
    });
    appendMovement(authorContext, bin.id, {
      ...entry,
      key: `repeat:${entry.id}`,
      qty_delta: convertQuantity(rows, qtyDelta, entry.product_id, bin.product_id),
      unit_cost: convertUnitCost(rows, entry.unit_cost, entry.product_id, bin.product_id),
      occurred_at: position.time,
    });
  }
}
