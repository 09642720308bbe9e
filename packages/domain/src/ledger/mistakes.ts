import type { CommandContext } from '../decision/context';
import { groupByKey } from '../primitives/group-by-key';
import { sumQuantities } from '../primitives/quantity';
import type { Bin } from '../rows/stock';
import { appendMovement } from './append-movement';
import { listMovementsAfter } from './balances';
import type { LedgerPosition } from './position';

/** The reason of a reversal that moved no parts. The first count after the original has already found its effect. */
export const MISTAKE_REASON = 'mistake';

/**
 * A count can arrive after the reversal of a mistake that preceded it. This moves each such reversal before the count
 * at `position`, where it would be had the count arrived first: one entry cancels it, and another repeats it.
 */
export function moveReversalsBeforeCount(context: CommandContext, bin: Bin, position: LedgerPosition): void {
  const { rows } = context;
  const reversals = listMovementsAfter(rows, bin, position).filter(({ reason, reverses_movement_id }) => {
    const original =
      reason === MISTAKE_REASON && reverses_movement_id && rows.getRow('movements', reverses_movement_id);
    return original && original.occurred_at <= position.time;
  });
  for (const entries of groupByKey(
    reversals,
    (entry) => `${entry.reverses_movement_id} ${entry.occurred_at}`,
  )) {
    const [reversal] = entries;
    // The sum is 0 when another count has moved this reversal.
    const qtyDelta = sumQuantities(entries.map((entry) => entry.qty_delta));
    if (qtyDelta === 0) continue;
    const authorContext = { ...context, actor: { ...context.actor, memberId: reversal.member_id } };
    appendMovement(authorContext, bin.id, {
      ...reversal,
      key: `cancel:${reversal.id}`,
      qty_delta: -qtyDelta,
    });
    appendMovement(authorContext, bin.id, {
      ...reversal,
      key: `repeat:${reversal.id}`,
      qty_delta: qtyDelta,
      occurred_at: position.time,
    });
  }
}
