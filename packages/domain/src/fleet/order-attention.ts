import { isLateOrder, isUnplacedOrder } from '../orders/delivery';
import { findOrderLines, getLineUnitCost, getRemainingQuantity } from '../orders/order-lines';
import { calculateValue, sumValues } from '../primitives/money';
import type { Timestamp } from '../primitives/time';
import type { Order, OrderLine } from '../rows/orders';
import type { PurchaseOrder } from '../rows/purchasing';
import { groupRecords, type AttentionItem, type AttentionRecord, type FleetRows } from './attention-item';

/** Orders are approved and sent for the whole fleet at once, so they form one item. */
const FLEET_GROUP_KEY = 'fleet';

function calculateRemainingValue(rows: FleetRows, lines: OrderLine[]): number {
  const values = lines.map((line) => calculateValue(getRemainingQuantity(line), getLineUnitCost(rows, line)));
  return sumValues(values).toNumber();
}

function buildOrderRecords(
  rows: FleetRows,
  orders: Order[],
  getGroupKey: (order: Order) => string = () => FLEET_GROUP_KEY,
): AttentionRecord[] {
  return orders.flatMap((order) => {
    const lines = findOrderLines(rows, order.id);
    if (lines.length === 0) return [];
    return {
      id: order.id,
      value: calculateRemainingValue(rows, lines),
      time: order.sent_at ?? order.created_at,
      groupKey: getGroupKey(order),
      locationId: order.location_id,
    };
  });
}

function isMailStuck({ status, mail_failure, settled_at }: PurchaseOrder): boolean {
  return settled_at === null && (status === 'unsent' || mail_failure !== null);
}

function buildStuckMailItem({ id, total, created_at }: PurchaseOrder): AttentionItem {
  return { kind: 'stuck_purchase_order', recordId: id, recordCount: 1, value: total, since: created_at };
}

export function listOrderItems(rows: FleetRows, now: Timestamp): AttentionItem[] {
  const orders = rows.listRows('orders');
  const proposals = orders.filter((order) => order.status === 'proposed');
  const lateOrders = orders.filter((order) => isLateOrder(order, now));
  const lateRecords = buildOrderRecords(rows, lateOrders, (order) => order.location_id);
  return [
    ...groupRecords('proposals', buildOrderRecords(rows, proposals)),
    ...groupRecords('unplaced_orders', buildOrderRecords(rows, orders.filter(isUnplacedOrder))),
    ...groupRecords('late_orders', lateRecords),
    ...rows.listRows('purchase_orders').filter(isMailStuck).map(buildStuckMailItem),
  ];
}
