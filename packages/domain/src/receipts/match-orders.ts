import { findOrderLines, getRemainingQuantity } from '../orders/order-lines';
import { subtractQuantities, sumQuantities } from '../primitives/quantity';
import { compareText } from '../primitives/text';
import { addDuration, compareTimestamps, type Timestamp } from '../primitives/time';
import type { Order, OrderLine } from '../rows/orders';
import type { Receipt } from '../rows/receipts';
import type { RowReader } from '../rows/row-store';
import { findOrderLinks, getMatchWindowStart } from './order-links';
import { pairLots, sumLots, toCurrentLot, type Lot, type LotPair } from './pair-lots';
import { isSentToSupplier } from './supplier-orders';

/** Longer after an order closed, only a line of exactly its quantity suggests its invoice. */
const JUST_RECEIVED_DAYS = 7;

/** Which goods of an order a receipt is for: those that a delivery added to stock, or those still to be received. */
export type OrderPortion = 'delivered' | 'outstanding';

export interface OrderLot extends Lot {
  line: OrderLine;
  portion: OrderPortion;
}

/** "Is this receipt that order?" */
export interface OrderQuestion {
  order: Order;
  /** The goods that both list. */
  pairs: LotPair<Lot, OrderLot>[];
  /** What a yes can mean. It has both values when the receipt could be for either. */
  portions: OrderPortion[];
  /** The value for the answer's `seen_received_qty`. */
  receivedQuantity: number;
}

/** Returns the goods of `order` that no receipt accounts for yet, those of `firstPortion` first. */
export function listOrderLots(rows: RowReader, order: Order, firstPortion: OrderPortion): OrderLot[] {
  if (!isSentToSupplier(order)) return [];
  const lines = findOrderLines(rows, order.id).sort((left, right) => compareText(left.id, right.id));
  const links = findOrderLinks(rows, order);
  const deliveredLots = lines.map((line): OrderLot => {
    const { id, product_id, qty_received } = line;
    const linkedQuantity = sumLots(
      rows,
      links.filter((link) => link.order_line_id === id),
      product_id,
    );
    return { line, product_id, portion: 'delivered', qty: subtractQuantities(qty_received, linkedQuantity) };
  });
  const outstandingLots = lines.map((line): OrderLot => ({
    line,
    product_id: line.product_id,
    portion: 'outstanding',
    qty: getRemainingQuantity(line),
  }));
  return firstPortion === 'delivered'
    ? [...deliveredLots, ...outstandingLots]
    : [...outstandingLots, ...deliveredLots];
}

/** Adds up lines of any unit. It only tells whether anything was received or reversed in between. */
export function sumReceivedQuantities(rows: RowReader, orderId: string): number {
  return sumQuantities(findOrderLines(rows, orderId).map((line) => line.qty_received));
}

function sumDeliveredPairs(pairs: LotPair<Lot, OrderLot>[]): number {
  return sumQuantities(pairs.filter(({ right }) => right.portion === 'delivered').map(({ qty }) => qty));
}

/** Returns undefined when `order` and `purchases` have no goods in common. */
export function matchOrder(
  rows: RowReader,
  order: Order,
  purchases: readonly Lot[],
): OrderQuestion | undefined {
  const pairs = pairLots(rows, purchases, listOrderLots(rows, order, 'delivered'));
  if (pairs.length === 0) return undefined;
  const maxDelivered = sumDeliveredPairs(pairs);
  const minDelivered = sumDeliveredPairs(
    pairLots(rows, purchases, listOrderLots(rows, order, 'outstanding')),
  );
  const portions: OrderPortion[] = maxDelivered > 0 ? ['delivered'] : [];
  if (maxDelivered === 0 || minDelivered < maxDelivered) portions.push('outstanding');
  return { order, pairs, portions, receivedQuantity: sumReceivedQuantities(rows, order.id) };
}

/** Returns the open and just-received orders of the receipt's location that `purchases` may be, oldest first. */
export function matchOrders(
  rows: RowReader,
  receipt: Receipt,
  purchases: readonly Lot[],
  now: Timestamp,
): OrderQuestion[] {
  if (purchases.length === 0) return [];
  const { location_id } = receipt;
  const justReceivedTime = addDuration(receipt.uploaded_at, { days: -JUST_RECEIVED_DAYS });
  const isLikely = ({ order, pairs }: OrderQuestion): boolean =>
    order.closed_at === null ||
    order.closed_at >= justReceivedTime ||
    pairs.some(({ left, right }) => toCurrentLot(rows, left).qty === toCurrentLot(rows, right).qty);
  return [
    ...rows.findRows('orders', { location_id, status: 'sent' }),
    ...rows.findRows('orders', { location_id, status: 'partially_received' }),
    ...rows.findRows('orders', { location_id }, { column: 'closed_at', from: getMatchWindowStart(now) }),
  ]
    .sort(
      (left, right) => compareTimestamps(left.created_at, right.created_at) || compareText(left.id, right.id),
    )
    .flatMap((order) => matchOrder(rows, order, purchases) ?? [])
    .filter(isLikely);
}
