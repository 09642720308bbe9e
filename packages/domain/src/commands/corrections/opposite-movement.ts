import type { CommandContext } from '../../decision/context';
import { findPostingTarget } from '../../ledger/balances';
import { getDatedEntry } from '../../ledger/dated-entry';
import { MISTAKE_REASON } from '../../ledger/paper-entries';
import { getMovementPosition } from '../../ledger/position';
import { postMovement, type MovementInput } from '../../ledger/post-movement';
import type { LegDetails } from '../../ledger/post-transfer';
import { sumQuantities } from '../../primitives/quantity';
import { getLaterTimestamp } from '../../primitives/time';
import type { RowReader } from '../../rows/row-store';
import type { Movement } from '../../rows/stock';
import { convertQuantity } from '../../rows/unit-conversion';

/** Returns how much of `movement` no correction or reversal has cancelled. It is never negative. */
export function getUnreversedQuantity(rows: RowReader, movement: Movement): number {
  const opposites = rows.findRows('movements', { reverses_movement_id: movement.id });
  const deltas = opposites.map(({ qty_delta, product_id }) =>
    convertQuantity(rows, qty_delta, product_id, movement.product_id),
  );
  return Math.abs(sumQuantities([movement.qty_delta, ...deltas]));
}

/**
 * Returns the link, cost and time of a movement that cancels `original`. It is never dated before `original`.
 * A mistake moved no parts, so the first count after it has already found its reversal.
 */
export function buildOppositeDetails(
  context: CommandContext,
  original: Movement,
  reason?: string | null,
): LegDetails {
  const datedEntry = getDatedEntry(context.rows, original);
  const target =
    reason === MISTAKE_REASON
      ? findPostingTarget(context.rows, datedEntry.bin_id, getMovementPosition(datedEntry))
      : undefined;
  return {
    reverses_movement_id: original.id,
    unit_cost: original.unit_cost,
    occurred_at: target?.nextCount?.counted_at ?? getLaterTimestamp(context.occurredAt, original.occurred_at),
    notBefore: datedEntry.occurred_at,
  };
}

/** Cancels `qty` of `original` with a movement of the same type and links. Not for a leg of a transfer. */
export function postOppositeMovement(
  context: CommandContext,
  original: Movement,
  qty: number,
  details: Pick<MovementInput, 'reason' | 'note' | 'property_id' | 'isIssuedImmediately'>,
): Movement {
  return postMovement(context, {
    ...details,
    ...buildOppositeDetails(context, original, details.reason),
    key: original.id,
    type: original.type,
    bin_id: original.bin_id,
    qty_delta: original.qty_delta > 0 ? -qty : qty,
    issue_id: original.issue_id,
    order_line_id: original.order_line_id,
    receipt_id: original.receipt_id,
    supplier_return_id: original.supplier_return_id,
  });
}
