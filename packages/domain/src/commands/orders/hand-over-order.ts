import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import {
  findAccessibleLocation,
  mapLines,
  requireCurrentBin,
  requireLines,
  requireProduct,
  requireQuantity,
} from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { postMovement } from '../../ledger/post-movement';
import { postTransfer } from '../../ledger/post-transfer';
import { getLineUnitCost, getRemainingQuantity } from '../../orders/order-lines';
import { deriveId } from '../../primitives/ids';
import { addQuantities, formatQuantity } from '../../primitives/quantity';
import { describeOrder } from '../../rows/descriptions';
import type { Order, OrderLine } from '../../rows/orders';
import { requireOrderLine, requirePickListStatus } from './order-guards';
import { refreshOrderStatus } from './order-status';

const HANDOVER_REASON = 'warehouse restock';

export interface HandoverLine {
  order_line_id: string;
  /** The warehouse bin. An order line that is picked from several bins appears once for each. */
  from_bin_id: string;
  qty: number;
  /** The line's remaining quantity as the sender saw it, so two people cannot confirm one handover twice. */
  seen_remaining_qty: number;
}

export interface HandOverOrderPayload {
  order_id: string;
  /** They may also be of other orders that the same warehouse fills for the same location. */
  lines: HandoverLine[];
}

/** An unknown order and one that is on no pick list of the actor's warehouses look alike. */
function requirePickOrder(context: CommandContext, orderId: string): Order {
  const order = context.rows.getRow('orders', orderId);
  if (order && context.actor.role === 'manager') return requirePickListStatus(order);
  if (!order?.warehouse_id || !findAccessibleLocation(context, order.warehouse_id)) {
    throw new Rejection('location_unavailable', "That order is not on your warehouse's pick list");
  }
  return requirePickListStatus(order);
}

/** Returns a line of `order`, or of another order on its pick list that is for the same location. */
function requirePickLine(context: CommandContext, order: Order, lineId: string): OrderLine {
  const { rows } = context;
  const lineOrder = rows.getRow('orders', rows.getRow('order_lines', lineId)?.order_id ?? order.id);
  const isSameHandover =
    lineOrder?.warehouse_id === order.warehouse_id && lineOrder?.location_id === order.location_id;
  return requireOrderLine(context, isSameHandover ? requirePickListStatus(lineOrder) : order, lineId);
}

/** A clerk's device lacks the order and its location. It predicts the parts leaving, which its count questions need. */
function predictDepartures(context: CommandContext, lines: HandoverLine[]): void {
  mapLines(lines, ({ from_bin_id, qty, order_line_id }, index) => {
    const outbound = postMovement(context, {
      key: `${index}:out`,
      type: 'transfer_out',
      bin_id: requireCurrentBin(context, from_bin_id).id,
      qty_delta: -qty,
      reason: HANDOVER_REASON,
      transfer_group: context.clientId,
      order_line_id,
    });
    context.rows.putRow('movements', {
      ...outbound,
      paired_movement_id: deriveId(context.clientId, `${index}:in`),
    });
  });
}

function handOverLine(
  context: CommandContext,
  order: Order,
  handover: HandoverLine,
  index: number,
): OrderLine {
  const { qty } = handover;
  requireQuantity(qty, 'positive');
  const line = requirePickLine(context, order, handover.order_line_id);
  const sourceBin = requireCurrentBin(context, handover.from_bin_id);
  const product = requireProduct(context, line.product_id);
  if (sourceBin.location_id !== order.warehouse_id || sourceBin.product_id !== product.id) {
    throw new Rejection('invalid', `That is not the warehouse's bin of ${product.name}`);
  }
  const remainingQuantity = getRemainingQuantity(line);
  if (qty > remainingQuantity) {
    throw new Rejection(
      'conflict',
      `Only ${formatQuantity(remainingQuantity)} left to hand over of ${product.name}`,
    );
  }
  postTransfer(context, {
    key: index,
    from_bin_id: sourceBin.id,
    to_bin_id: line.bin_id,
    qty,
    reason: HANDOVER_REASON,
    order_line_id: line.id,
  });
  return context.rows.putRow('order_lines', {
    ...line,
    qty_received: addQuantities(line.qty_received, qty),
    unit_cost: getLineUnitCost(context.rows, line),
  });
}

/**
 * Moves picked parts from the warehouse to the order's location, as one transfer pair per line. A technician of the
 * warehouse may send it, so no rejection may tell anything of that location's stock.
 */
export const handOverOrder: CommandDefinition<HandOverOrderPayload> = {
  access: 'member',
  needsConnection: true,

  decide({ order_id, lines }, context) {
    if (context.isPrediction && !context.rows.getRow('orders', order_id))
      return predictDepartures(context, lines);
    const order = requirePickOrder(context, order_id);
    requireLines(lines, 'Enter what was handed over');
    mapLines(lines, ({ order_line_id, seen_remaining_qty }) => {
      if (getRemainingQuantity(requirePickLine(context, order, order_line_id)) !== seen_remaining_qty) {
        throw new Rejection(
          'conflict',
          'This order has just changed. Check what is left, then confirm again.',
        );
      }
    });
    const orderLines = mapLines(lines, (handover, index) => handOverLine(context, order, handover, index));
    for (const orderId of new Set(orderLines.map((line) => line.order_id)))
      refreshOrderStatus(context, orderId);
  },

  describe: ({ order_id }, rows) => `Hand over ${describeOrder(rows, order_id)}`,
};
