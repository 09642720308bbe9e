import type { CommandContext } from '../decision/context';
import { groupByKey } from '../primitives/group-by-key';
import { sumQuantities } from '../primitives/quantity';
import type { Timestamp } from '../primitives/time';
import type { RowReader } from '../rows/row-store';
import type { Bin, Movement } from '../rows/stock';
import { convertQuantity, convertUnitCost } from '../rows/unit-conversion';
import { appendMovement } from './append-movement';
import { findNextCount, listMovementsAfter } from './balances';
import { getBinAt, getLedgerBin } from './bin-links';
import type { LedgerPosition } from './position';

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
  const original = rows.getRow('movements', movement.reverses_movement_id);
  return (
    original !== undefined &&
    original.occurred_at <= time &&
    getBinAt(rows, original.bin_id, time).id === bin.id
  );
}

/**
 * A count can arrive after the reversal of a mistake that preceded it. This moves each such reversal before the count
 * at `position`, where it would be had the count arrived first: one entry cancels it, and another repeats it.
 */
export function moveReversalsBeforeCount(context: CommandContext, bin: Bin, position: LedgerPosition): void {
  const { rows } = context;
  const reversals = listUncountedMovements(rows, bin, position).filter((movement) =>
    reversesCountedMistake(rows, movement, bin, position.time),
  );
  for (const entries of groupByKey(
    reversals,
    (entry) => `${entry.reverses_movement_id} ${entry.occurred_at}`,
  )) {
    const [reversal] = entries;
    // The sum is 0 when another count has moved this reversal.
    const qtyDelta = sumQuantities(entries.map((entry) => entry.qty_delta));
    if (qtyDelta === 0) continue;
    const authorContext = { ...context, actor: { ...context.actor, memberId: reversal.member_id } };
    appendMovement(authorContext, reversal.bin_id, {
      ...reversal,
      key: `cancel:${reversal.id}`,
      qty_delta: -qtyDelta,
    });
    appendMovement(authorContext, bin.id, {
      ...reversal,
      key: `repeat:${reversal.id}`,
      qty_delta: convertQuantity(rows, qtyDelta, reversal.product_id, bin.product_id),
      unit_cost: convertUnitCost(rows, reversal.unit_cost, reversal.product_id, bin.product_id),
      occurred_at: position.time,
    });
  }
}
