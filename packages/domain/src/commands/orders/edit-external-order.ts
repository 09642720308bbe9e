import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireDistinctLines, requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { findOrderLines } from '../../orders/order-lines';
import { trimToNull } from '../../primitives/text';
import { describeOrder, describeProduct } from '../../rows/descriptions';
import type { Order } from '../../rows/orders';
import { addExternalLines, prepareExternalLines, type ExternalLine } from './create-external-order';
import { followUnitChange } from './delivery-line';
import { requireEditableExternalOrder, requireOrderLine } from './order-guards';
import { refreshOrderStatus } from './order-status';
import { moveRequestsToOrder, restoreCutRequests } from './request-fills';
import { removeOrderLine } from './write-order-lines';

export interface ChangedLine {
  order_line_id: string;
  /** 0 removes the line. */
  qty: number;
}

/** It names only what changes, so two managers' edits of different lines both stand. */
export interface EditExternalOrderPayload {
  order_id: string;
  /** Unchanged when absent. */
  reference?: string | null;
  changed_lines?: ChangedLine[];
  added_lines?: ExternalLine[];
}

function changeLine(context: CommandContext, order: Order, change: ChangedLine): void {
  const { rows } = context;
  const { order_line_id, qty } = followUnitChange(rows, change);
  requireQuantity(qty, 'nonNegative');
  const line = requireOrderLine(context, order, order_line_id);
  if (line.qty_written_off > 0)
    throw new Rejection('conflict', `${describeProduct(rows, line.product_id)} has already been written off`);
  if (qty === 0) removeOrderLine(context, line);
  else rows.putRow('order_lines', { ...line, qty_ordered: qty });
}

/** Corrects an external order of which nothing has been received. Lines keep their ids, which queued deliveries name. */
export const editExternalOrder: CommandDefinition<EditExternalOrderPayload> = {
  access: 'manager',
  needsConnection: false,

  prepare({ order_id, added_lines }, rows) {
    const order = rows.getRow('orders', order_id);
    return order && added_lines
      ? { added_lines: prepareExternalLines(rows, order.location_id, added_lines) }
      : {};
  },

  decide({ order_id, reference, changed_lines = [], added_lines = [] }, context) {
    const order = requireEditableExternalOrder(context, order_id);
    requireDistinctLines(changed_lines, 'order_line_id', 'List each part only once');
    if (reference !== undefined)
      context.rows.putRow('orders', { ...order, reference: trimToNull(reference) });
    const earlierLines = findOrderLines(context.rows, order.id);
    mapLines(changed_lines, (change) => changeLine(context, order, change));
    restoreCutRequests(context, earlierLines);
    addExternalLines(context, order, added_lines);
    if (findOrderLines(context.rows, order.id).length === 0)
      throw new Rejection('invalid', 'That is the only part. Cancel the order instead.');
    refreshOrderStatus(context, order.id);
    moveRequestsToOrder(context, order.id);
  },

  describe: ({ order_id }, rows) => `Change ${describeOrder(rows, order_id)}`,
};
