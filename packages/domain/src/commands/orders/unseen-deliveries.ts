import type { CommandContext } from '../../decision/context';
import { mapLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { formatQuantity, subtractQuantities } from '../../primitives/quantity';
import { formatCount } from '../../primitives/text';
import { compareTimestamps, type Timestamp } from '../../primitives/time';
import { findOrderLinks } from '../../receipts/order-links';
import { sumLots, type Lot } from '../../receipts/pair-lots';
import { describeProduct } from '../../rows/descriptions';
import type { Order, OrderLine } from '../../rows/orders';
import type { RowReader } from '../../rows/row-store';
import type { DeliveryLine } from './delivery-line';
import { requireOrderLine } from './order-guards';

/** Goods that somebody recorded on an order line, by receiving them or by accepting their receipt. */
interface Arrival extends Lot {
  member_id: string;
  received_at: Timestamp;
}

/** A device may hold only some of them. */
function listArrivals(rows: RowReader, line: OrderLine): Arrival[] {
  const order = rows.getRow('orders', line.order_id);
  const deliveries = rows
    .findRows('movements', { order_line_id: line.id })
    .filter((movement) => movement.qty_delta > 0)
    .map((movement) => ({ ...movement, qty: movement.qty_delta }));
  const purchases = (order ? findOrderLinks(rows, order) : [])
    .filter((link) => link.order_line_id === line.id && link.posted_by === 'receipt')
    .flatMap((link) => {
      const { accepted_by, accepted_at } = rows.getRow('receipts', link.receipt_id) ?? {};
      return accepted_by && accepted_at ? { ...link, member_id: accepted_by, received_at: accepted_at } : [];
    });
  return [...deliveries, ...purchases].sort((left, right) =>
    compareTimestamps(right.received_at, left.received_at),
  );
}

/** "Are these the same parts?" Returns how much was received on `line` after its `qty_received` was `seenQuantity`. */
export function getUnseenQuantity(line: OrderLine, seenQuantity = line.qty_received): number {
  return Math.max(subtractQuantities(line.qty_received, seenQuantity), 0);
}

/** Names who recorded the last `quantity` of `line`, for example "Max Manager". */
export function describeReceivers(rows: RowReader, line: OrderLine, quantity: number): string {
  const names = listArrivals(rows, line)
    .filter(
      (_arrival, index, arrivals) => sumLots(rows, arrivals.slice(0, index), line.product_id) < quantity,
    )
    .flatMap(({ member_id }) => rows.getRow('members', member_id)?.display_name ?? []);
  return Array.from(new Set(names)).join(' and ') || 'Someone';
}

/** Version 1.0.0 does not say what it saw. It cannot have seen what others recorded after its last pull. */
function inferSeenQuantity(
  { rows, actor, isPrediction }: CommandContext,
  line: OrderLine,
  lastPullTime: Timestamp,
): number {
  if (isPrediction || line.qty_received === 0) return line.qty_received;
  const unseenArrivals = listArrivals(rows, line).filter(
    ({ member_id, received_at }) => member_id !== actor.memberId && received_at > lastPullTime,
  );
  return Math.max(subtractQuantities(line.qty_received, sumLots(rows, unseenArrivals, line.product_id)), 0);
}

/** Rejects a delivery that was entered without knowing of another one on its lines, and names that one. */
export function requireNoUnseenDeliveries(
  context: CommandContext,
  order: Order,
  deliveryLines: DeliveryLine[],
  lastPullTime: Timestamp,
): void {
  const { rows } = context;
  const [message, ...otherMessages] = mapLines(deliveryLines, (deliveryLine) => {
    const line = requireOrderLine(context, order, deliveryLine.order_line_id);
    const productName = describeProduct(rows, line.product_id);
    const seenQuantity = deliveryLine.seen_received_qty ?? inferSeenQuantity(context, line, lastPullTime);
    if (seenQuantity > line.qty_received) {
      const advice = deliveryLine.write_off_reason ? 'Check what to write off.' : 'Check what arrived.';
      throw new Rejection('conflict', `An earlier delivery of ${productName} no longer counts. ${advice}`);
    }
    const quantity = getUnseenQuantity(line, seenQuantity);
    if (quantity === 0) return [];
    return `${describeReceivers(rows, line, quantity)} already received ${formatQuantity(quantity)} × ${productName}`;
  }).flat();
  if (message === undefined) return;
  const suffix = otherMessages.length > 0 ? ` and ${formatCount(otherMessages.length, 'other part')}` : '';
  throw new Rejection('conflict', `${message}${suffix} on this order`);
}
