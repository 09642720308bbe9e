import type { CommandContext } from '../../decision/context';
import { findAlreadyCountedLine, type AlreadyCountedPayload } from '../../ledger/already-counted';
import { postMovement } from '../../ledger/post-movement';
import type { LegDetails } from '../../ledger/post-transfer';
import { sumQuantities } from '../../primitives/quantity';
import { getLaterTimestamp } from '../../primitives/time';
import type { RowReader } from '../../rows/row-store';
import type { Movement, MovementDetails } from '../../rows/stock';

/** Returns how much of `movement` no correction or reversal has cancelled. It is never negative. */
export function getUnreversedQuantity(rows: RowReader, movement: Movement): number {
  const opposites = rows.findRows('movements', { reverses_movement_id: movement.id });
  return Math.abs(sumQuantities([movement, ...opposites].map(({ qty_delta }) => qty_delta)));
}

/** Returns the link, cost and time of a movement that cancels `original`. It is never dated before `original`. */
export function buildOppositeDetails(
  context: CommandContext,
  original: Movement,
  { already_counted_line_ids }: AlreadyCountedPayload,
): LegDetails {
  const countedAt = findAlreadyCountedLine(
    context.rows,
    original.bin_id,
    already_counted_line_ids,
  )?.counted_at;
  const isAlreadyCounted = countedAt !== undefined && countedAt >= original.occurred_at;
  return {
    reverses_movement_id: original.id,
    unit_cost: original.unit_cost,
    occurred_at: getLaterTimestamp(context.occurredAt, original.occurred_at),
    already_counted_line_ids: isAlreadyCounted ? already_counted_line_ids : undefined,
  };
}

/** Cancels `qty` of `original` with a movement of the same type and links. Not for a leg of a transfer. */
export function postOppositeMovement(
  context: CommandContext,
  original: Movement,
  qty: number,
  {
    already_counted_line_ids,
    ...details
  }: AlreadyCountedPayload & Partial<Pick<MovementDetails, 'reason' | 'note' | 'property_id'>>,
): Movement {
  return postMovement(context, {
    ...details,
    ...buildOppositeDetails(context, original, { already_counted_line_ids }),
    key: original.id,
    type: original.type,
    bin_id: original.bin_id,
    qty_delta: original.qty_delta > 0 ? -qty : qty,
    issue_id: original.issue_id,
    order_line_id: original.order_line_id,
    receipt_id: original.receipt_id,
  });
}
