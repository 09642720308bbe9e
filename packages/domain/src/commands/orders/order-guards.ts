import type { CommandContext } from '../../decision/context';
import { findAccessibleRow, requireLocation, requireProduct } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { isCancelledOrder, isEditableExternalOrder, isEmptiedOrder } from '../../orders/delivery';
import { createLookup } from '../../primitives/lookup';
import type { Product } from '../../rows/catalog';
import type { Order, OrderLine, OrderStatus } from '../../rows/orders';

const describeStatusConflict = createLookup<OrderStatus, string>(
  {
    proposed: 'This order has not been approved yet',
    approved: 'This order is approved and waiting to be sent',
    sent: 'This order has already been sent',
    partially_received: 'Part of this order has already arrived',
    closed: 'This order has already been received and closed',
    rejected: 'This order was rejected',
  },
  'Update the app to work on this order',
);

/** An unknown order and an unassigned one look alike. */
export function requireAccessibleOrder(context: CommandContext, orderId: string): Order {
  const order = findAccessibleRow(context, 'orders', orderId);
  if (!order) {
    throw new Rejection('location_unavailable', 'That order is not for a location assigned to you');
  }
  return order;
}

function requireStatus(order: Order, statuses: OrderStatus[]): Order {
  if (isEmptiedOrder(order)) throw new Rejection('conflict', 'Every part was removed from this order');
  if (isCancelledOrder(order)) throw new Rejection('conflict', 'This order was cancelled');
  if (!statuses.includes(order.status)) throw new Rejection('conflict', describeStatusConflict(order.status));
  return order;
}

/** Returns the order if it has one of `statuses`. */
export function requireOrder(context: CommandContext, orderId: string, statuses: OrderStatus[]): Order {
  return requireStatus(requireAccessibleOrder(context, orderId), statuses);
}

export function requireNoPurchaseOrder(order: Order): void {
  if (order.purchase_order_id) throw new Rejection('conflict', 'This order is already on a purchase order');
}

export function requireNoWarehouse(order: Order): void {
  if (order.warehouse_id) {
    throw new Rejection('conflict', 'This order comes from the warehouse, which confirms its handover');
  }
}

export function requireUnplacedOrder(context: CommandContext, orderId: string): Order {
  const order = requireOrder(context, orderId, ['approved']);
  requireNoPurchaseOrder(order);
  requireNoWarehouse(order);
  return order;
}

export function requireEditableExternalOrder(context: CommandContext, orderId: string): Order {
  const order = requireOrder(context, orderId, ['sent']);
  if (!isEditableExternalOrder(order)) throw new Rejection('conflict', describeStatusConflict(order.status));
  return order;
}

export function requirePickListStatus(order: Order): Order {
  requireStatus(order, ['approved', 'partially_received']);
  if (!order.warehouse_id) throw new Rejection('conflict', 'This order is not on a pick list');
  return order;
}

export function requireUnremovedLine({ rows }: CommandContext, lineId: string): OrderLine {
  const line = rows.getRow('order_lines', lineId);
  if (!line || line.removed) throw new Rejection('not_found', 'That part is no longer on an order');
  return line;
}

export function requireOrderLine({ rows }: CommandContext, order: Order, lineId: string): OrderLine {
  const line = rows.getRow('order_lines', lineId);
  if (line?.order_id !== order.id || line.removed) {
    throw new Rejection('not_found', 'That part is not on this order');
  }
  return line;
}

export function requireOrderableLocation(context: CommandContext, locationId: string): void {
  const { name, archived } = requireLocation(context, locationId);
  if (archived) throw new Rejection('conflict', `${name} is archived, so nothing can be ordered for it`);
}

export function requireOrderableProduct(context: CommandContext, productId: string): Product {
  const product = requireProduct(context, productId);
  if (product.archived)
    throw new Rejection('conflict', `${product.name} is archived, so it cannot be ordered`);
  return product;
}
