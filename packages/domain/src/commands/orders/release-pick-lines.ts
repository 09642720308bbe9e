import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireDistinctLines, requireLines, requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { splitOffRequests } from '../../orders/line-requests';
import { findOrderLines, getRemainingQuantity } from '../../orders/order-lines';
import { addToBasisSupply } from '../../orders/stale-lines';
import { groupByKey } from '../../primitives/group-by-key';
import { deriveId } from '../../primitives/ids';
import { subtractQuantities } from '../../primitives/quantity';
import { formatCount } from '../../primitives/text';
import type { Order, OrderLine } from '../../rows/orders';
import { requireAccessibleOrder, requirePickListStatus, requireUnremovedLine } from './order-guards';
import { refreshOrderStatus } from './order-status';
import { clearPlacement, NO_PLACEMENT } from './split-orders';

export interface ReleasedLine {
  order_line_id: string;
  qty: number;
  /** The line's remaining quantity as the manager saw it, so one shortfall cannot be released twice. */
  seen_remaining_qty: number;
}

interface Release {
  order: Order;
  line: OrderLine;
  qty: number;
}

function requireRelease(
  context: CommandContext,
  { order_line_id, qty, seen_remaining_qty }: ReleasedLine,
): Release {
  requireQuantity(qty, 'positive');
  const line = requireUnremovedLine(context, order_line_id);
  const order = requirePickListStatus(requireAccessibleOrder(context, line.order_id));
  if (getRemainingQuantity(line) !== seen_remaining_qty || qty > seen_remaining_qty) {
    throw new Rejection('conflict', 'The pick list has just changed. Check it, then try again.');
  }
  return { order, line, qty };
}

function moveToOrder({ rows }: CommandContext, { line, qty }: Release, orderId: string): void {
  if (qty === line.qty_ordered) {
    rows.putRow('order_lines', { ...line, order_id: orderId, unit_cost: null });
    return;
  }
  const listedQuantity = subtractQuantities(line.qty_ordered, qty);
  rows.putRow('order_lines', { ...line, qty_ordered: listedQuantity, reserves_bin: false });
  rows.putRow('order_lines', {
    ...line,
    id: deriveId(orderId, line.id),
    order_id: orderId,
    qty_ordered: qty,
    qty_received: 0,
    unit_cost: null,
    basis: addToBasisSupply(rows, line, listedQuantity),
    requests: splitOffRequests(rows, line, listedQuantity),
  });
}

function releaseFromOrder(context: CommandContext, order: Order, releases: Release[]): void {
  const { rows, clientId } = context;
  const isWholeOrder =
    releases.length === findOrderLines(rows, order.id).length &&
    releases.every(({ line, qty }) => qty === line.qty_ordered);
  if (isWholeOrder) {
    clearPlacement(context, order);
    return;
  }
  const id = deriveId(clientId, order.id);
  rows.putRow('orders', { ...order, ...NO_PLACEMENT, id, status: 'approved' });
  for (const release of releases) moveToOrder(context, release, id);
  refreshOrderStatus(context, order.id);
}

/** Takes quantities off a pick list and returns them to approved orders, which can then go to a supplier. */
export const releasePickLines: CommandDefinition<{ lines: ReleasedLine[] }> = {
  access: 'manager',
  needsConnection: true,

  decide({ lines }, context) {
    requireLines(lines);
    requireDistinctLines(lines, 'order_line_id', 'List each part only once');
    const releases = mapLines(lines, (line) => requireRelease(context, line));
    for (const orderReleases of groupByKey(releases, ({ order }) => order.id)) {
      releaseFromOrder(context, orderReleases[0].order, orderReleases);
    }
  },

  describe: ({ lines }) => `Take ${formatCount(lines.length, 'part')} off the pick list`,
};
