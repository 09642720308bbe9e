import type { CommandContext } from '../commands/definition';
import { deriveId } from '../ids';
import type { Bin, Movement } from '../rows/stock';
import type { Timestamp } from '../time';
import { OPENING_STOCK_REASON, postMovement, type MovementInput } from './post-movement';

/**
 * Posts `quantity` as a `receive` on the command's closed external order for the bin's location. An
 * adjustment would cost a new location 40 points for a month. Call it at most once per bin in a command.
 */
export function postOpeningStock(
  context: CommandContext,
  bin: Bin,
  quantity: number,
  details: Pick<MovementInput, 'occurred_at' | 'count_line_id'> = {},
): Movement {
  const { rows, occurredAt } = context;
  const order = rows.putRow('orders', {
    id: deriveId(context.clientId, 'opening-order', bin.location_id),
    location_id: bin.location_id,
    source: 'external',
    status: 'closed',
    is_opening_stock: true,
    created_at: occurredAt,
    approved_by: context.actor.memberId,
    sent_at: null,
    closed_at: occurredAt,
  });
  const line = rows.putRow('order_lines', {
    id: deriveId(order.id, bin.id),
    order_id: order.id,
    location_id: bin.location_id,
    product_id: bin.product_id,
    bin_id: bin.id,
    qty_ordered: quantity,
    qty_received: quantity,
    qty_written_off: 0,
    write_off_reason: null,
    removed: false,
    closed_at: occurredAt,
  });
  return postMovement(context, {
    ...details,
    key: line.id,
    type: 'receive',
    bin_id: bin.id,
    qty_delta: quantity,
    reason: OPENING_STOCK_REASON,
    order_line_id: line.id,
  });
}

/**
 * Brings the books to an opening count by posting `variance` just before `countedAt`. An order line cannot be
 * negative, so a shortfall is a negative `receive` without one.
 */
export function postOpeningVariance(
  context: CommandContext,
  bin: Bin,
  variance: number,
  countedAt: Timestamp,
): void {
  if (variance > 0) postOpeningStock(context, bin, variance, { occurred_at: countedAt });
  if (variance < 0) {
    postMovement(context, {
      key: `opening:${bin.id}`,
      type: 'receive',
      bin_id: bin.id,
      qty_delta: variance,
      occurred_at: countedAt,
      reason: OPENING_STOCK_REASON,
    });
  }
}
