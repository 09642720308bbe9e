import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireLines, requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { findOrderLines } from '../../orders/order-lines';
import { formatCount } from '../../primitives/text';
import { describeLocation, describeOrder } from '../../rows/descriptions';
import { requireOrder } from './order-guards';

export const MAX_ORDERS_PER_APPROVAL = 500;

export interface ApprovedLine {
  bin_id: string;
  /** The proposed quantity that the manager saw. */
  qty: number;
  /** The quantity to order instead of `qty`, such as `qty` rounded up to whole packs. */
  approved_qty?: number;
}

export interface ApproveOrderPayload {
  order_id: string;
  /** The lines that the manager saw. */
  lines: ApprovedLine[];
}

export const approveOrder: CommandDefinition<ApproveOrderPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const order = requireOrder(context, command.order_id, ['proposed']);
    const lines = findOrderLines(context.rows, order.id);
    const seenLines = new Map(command.lines.map((line) => [line.bin_id, line]));
    const isUnchanged =
      lines.length === command.lines.length &&
      lines.every((line) => seenLines.get(line.bin_id)?.qty === line.qty_ordered);
    if (!isUnchanged) {
      throw new Rejection('conflict', 'This proposal has changed. Check its lines, then approve it again.');
    }
    for (const line of lines) {
      const approvedQuantity = seenLines.get(line.bin_id)?.approved_qty ?? line.qty_ordered;
      if (approvedQuantity === line.qty_ordered) continue;
      requireQuantity(approvedQuantity, 'positive');
      context.rows.putRow('order_lines', { ...line, qty_ordered: approvedQuantity });
    }
    context.rows.putRow('orders', { ...order, status: 'approved', approved_by: context.actor.memberId });
  },

  describe: (command, rows) => `Approve ${describeOrder(rows, command.order_id)}`,
};

function approveWithLocationInMessage(context: CommandContext, approval: ApproveOrderPayload): void {
  try {
    approveOrder.decide(approval, context);
  } catch (error) {
    const order = context.rows.getRow('orders', approval.order_id);
    if (!(error instanceof Rejection) || !order) throw error;
    throw new Rejection(error.code, `${describeLocation(context.rows, order.location_id)}: ${error.message}`);
  }
}

/** Approves every proposal or none. A rejection names the location whose proposal caused it. */
export const approveOrders: CommandDefinition<{ orders: ApproveOrderPayload[] }> = {
  access: 'manager',
  needsConnection: true,

  decide({ orders }, context) {
    requireLines(orders, 'Choose at least one proposal');
    mapLines(orders, (approval) => approveWithLocationInMessage(context, approval));
  },

  describe: ({ orders }) => `Approve ${formatCount(orders.length, 'proposal')}`,
};
