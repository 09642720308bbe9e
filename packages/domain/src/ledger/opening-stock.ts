import type { CommandContext } from '../decision/context';
import { deriveId } from '../primitives/ids';
import type { Timestamp } from '../primitives/time';
import type { UndecidedCountLine } from '../rows/counts';
import { OPENING_STOCK_REASON, type Bin } from '../rows/stock';
import { appendMovement } from './append-movement';
import { getLedgerBin } from './bin-links';
import { getUnitCostAt } from './unit-cost';

/**
 * Posts `quantity` as a `receive` on the command's closed external order for the bin's location. An
 * adjustment would cost a new location 40 points for a month. Call it at most once per bin in a command.
 */
export function postOpeningStock(
  context: CommandContext,
  bin: Bin,
  quantity: number,
  stockedAt: Timestamp = context.occurredAt,
  unitCost: number = getUnitCostAt(context.rows, bin.product_id, stockedAt),
): void {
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
    unit_cost: unitCost,
    removed: false,
    closed_at: occurredAt,
  });
  appendMovement(context, bin.id, {
    key: line.id,
    type: 'receive',
    qty_delta: quantity,
    unit_cost: unitCost,
    occurred_at: stockedAt,
    reason: OPENING_STOCK_REASON,
    order_line_id: line.id,
  });
}

/**
 * Brings the books to an opening count by posting the line's variance just before it. An order line cannot be
 * negative, so a shortfall is a negative `receive` without one.
 */
export function postOpeningVariance(
  context: CommandContext,
  { bin_id, variance, counted_at }: UndecidedCountLine,
): void {
  const bin = getLedgerBin(context.rows, bin_id);
  if (variance > 0) postOpeningStock(context, bin, variance, counted_at);
  if (variance < 0) {
    appendMovement(context, bin.id, {
      key: `opening:${bin.id}`,
      type: 'receive',
      qty_delta: variance,
      occurred_at: counted_at,
      reason: OPENING_STOCK_REASON,
    });
  }
}
