import { findOrderLines } from '../../orders/order-lines';
import { Rejection, type CommandDefinition } from '../definition';
import { requireManager } from '../guards';
import { describeOrder, requireOrder } from './order-guards';

export interface ApproveOrderPayload {
  order_id: string;
  /** The lines that the manager saw. */
  lines: { bin_id: string; qty: number }[];
}

export const approveOrder: CommandDefinition<ApproveOrderPayload> = {
  decide(command, context) {
    requireManager(context);
    const order = requireOrder(context, command.order_id, ['proposed']);
    const lines = findOrderLines(context.rows, order.id);
    const seenQuantities = new Map(command.lines.map((line) => [line.bin_id, line.qty]));
    const isUnchanged =
      lines.length === command.lines.length &&
      lines.every((line) => seenQuantities.get(line.bin_id) === line.qty_ordered);
    if (!isUnchanged) {
      throw new Rejection('conflict', 'This proposal has changed. Check its lines, then approve it again.');
    }
    if (lines.length === 0) throw new Rejection('invalid', 'Add at least one part');
    context.rows.putRow('orders', { ...order, status: 'approved', approved_by: context.actor.memberId });
  },

  describe: (command, rows) => `Approve ${describeOrder(rows, command.order_id)}`,
};
