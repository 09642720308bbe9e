import type { CommandContext } from '../../decision/context';
import { mapLines, requireLines } from '../../decision/guards';
import { findOrderLines } from '../../orders/order-lines';
import { groupByKey } from '../../primitives/group-by-key';
import { deriveId } from '../../primitives/ids';
import type { Order, OrderLine } from '../../rows/orders';
import { requireUnplacedOrder, requireUnremovedLine } from './order-guards';

type Placement = Pick<Order, 'purchase_order_id' | 'warehouse_id' | 'pick_listed_at' | 'reference'>;

export const NO_PLACEMENT: Placement = {
  purchase_order_id: null,
  warehouse_id: null,
  pick_listed_at: null,
  reference: null,
};

/** Returns the lines, each of which must be on an approved order that has no purchase order or warehouse. */
export function requireUnplacedLines(context: CommandContext, lineIds: string[]): OrderLine[] {
  requireLines(lineIds);
  return mapLines(Array.from(new Set(lineIds)), (lineId) => {
    const line = requireUnremovedLine(context, lineId);
    requireUnplacedOrder(context, line.order_id);
    return line;
  });
}

/** One command can split an order several times, once for each supplier. */
function deriveSplitOrderId(context: CommandContext, seedId: string): string {
  const id = deriveId(context.clientId, seedId);
  return context.rows.changes.getRow('orders', id) ? deriveSplitOrderId(context, id) : id;
}

/**
 * Gives `lines` their supplier or warehouse. Lines that are only part of an order move to a new one and keep
 * their ids. An order thereby has one source and arrives as one delivery, so its status is true of every line.
 */
export function placeLines(context: CommandContext, lines: OrderLine[], placement: Placement): void {
  const { rows } = context;
  for (const placedLines of groupByKey(lines, (line) => line.order_id)) {
    const order = requireUnplacedOrder(context, placedLines[0].order_id);
    if (placedLines.length === findOrderLines(rows, order.id).length) {
      rows.putRow('orders', { ...order, ...placement });
      continue;
    }
    const newOrder = rows.putRow('orders', {
      ...order,
      ...placement,
      id: deriveSplitOrderId(context, order.id),
    });
    for (const line of placedLines) rows.putRow('order_lines', { ...line, order_id: newOrder.id });
  }
}

/** Takes `order` off its purchase order or pick list. Its lines follow the catalog cost again. */
export function clearPlacement({ rows }: CommandContext, order: Order): void {
  rows.putRow('orders', { ...order, ...NO_PLACEMENT });
  for (const line of findOrderLines(rows, order.id)) rows.putRow('order_lines', { ...line, unit_cost: null });
}
