import type { CommandContext } from '../../decision/context';
import { findPostingTarget } from '../../ledger/balances';
import { getBinAt } from '../../ledger/bin-links';
import { explainsVariance } from '../../ledger/count-questions';
import { MISTAKE_REASON } from '../../ledger/paper-entries';
import { getMovementPosition } from '../../ledger/position';
import { postMovement } from '../../ledger/post-movement';
import { groupByKey } from '../../primitives/group-by-key';
import { findLinkedLines } from '../../receipts/order-links';
import { takeFromLots, type Lot } from '../../receipts/pair-lots';
import { listReceiptLines } from '../../receipts/receipt';
import type { OrderLine } from '../../rows/orders';
import type { Receipt } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import type { Movement } from '../../rows/stock';
import {
  compareLotTimes,
  findPurchaseLine,
  listDeliveryLots,
  listLineLots,
  toMovementLots,
  type MovementLot,
} from './movement-lots';
import { postOppositeMovement } from './opposite-movement';
import { INVOICED_REASON } from './replace-deliveries';

// When two people record one arrival, the record that reached the server first adds the stock. If the other record is
// from before a count that found the goods, they are in the books twice: in that count, and in the later movement.
// These functions move that movement to `context.occurredAt`, the time of the other record.

export const BACKDATED_NOTE = 'These parts had arrived before a count';

/** With `delivery`, the lot is the purchase that replaced it, and is repeated as a delivery at the price paid. */
type ArrivalLot = MovementLot & { delivery?: Movement };

/** Returns the purchases of the invoices for `orderLine` that the actor cannot read, and so cannot add movements to. */
function listUnreadableInvoiceLots(rows: RowReader, orderLine: OrderLine): ArrivalLot[] {
  const cancellations = rows
    .findRows('movements', { order_line_id: orderLine.id })
    .filter(({ reason }) => reason === INVOICED_REASON);
  const purchases = cancellations.flatMap((delivery) => {
    const { bin_id, client_id, occurred_at } = delivery;
    const movements = rows
      .findRows('movements', { bin_id }, { column: 'occurred_at', from: occurred_at, to: occurred_at })
      .filter((each) => each.client_id === client_id && each.qty_delta === -delivery.qty_delta)
      .filter(({ receipt_id }) => receipt_id !== null && !rows.getRow('receipts', receipt_id));
    return toMovementLots(rows, movements).map((lot) => ({ ...lot, delivery }));
  });
  return groupByKey(purchases, ({ movement }) => movement.id).map(([lot]) => lot);
}

function wasCountedBeforeArrival(
  { rows, occurredAt }: CommandContext,
  { movement, qty }: MovementLot,
): boolean {
  if (movement.occurred_at <= occurredAt) return false;
  const bin = getBinAt(rows, movement.bin_id, occurredAt);
  const { nextCount } = findPostingTarget(rows, bin.id, { time: occurredAt, countLineId: null });
  return (
    nextCount !== undefined &&
    nextCount.counted_at < movement.occurred_at &&
    bin.product_id === movement.product_id &&
    explainsVariance(nextCount.variance, qty)
  );
}

/** Repeats the lot at the earlier time and cancels it at its own. It never rejects, because a discard calls it too. */
function backdateLot(context: CommandContext, lot: ArrivalLot): void {
  const { rows } = context;
  const { movement, qty } = lot;
  if (!wasCountedBeforeArrival(context, lot)) return;
  if (findPostingTarget(rows, movement.bin_id, getMovementPosition(movement)).availableQuantity < qty) return;
  postOppositeMovement(context, movement, qty, { reason: MISTAKE_REASON, note: BACKDATED_NOTE });
  const { bin_id, unit_cost } = movement;
  const { type, order_line_id, receipt_id } = lot.delivery ?? movement;
  const { id } = postMovement(context, {
    key: `backdated:${movement.id}`,
    type,
    bin_id,
    qty_delta: qty,
    unit_cost,
    order_line_id,
    receipt_id,
    note: BACKDATED_NOTE,
  });
  const line = findPurchaseLine(rows, movement);
  if (line) rows.putRow('receipt_lines', { ...line, movement_ids: [...line.movement_ids, id] });
}

/** Backdates what `receipt` put on a shelf. Goods that it issued to a job were never there to be counted. */
export function backdateReceipt(context: CommandContext, receipt: Receipt): void {
  const lots = listReceiptLines(context.rows, receipt)
    .filter((line) => !line.issued)
    .flatMap((line) => listLineLots(context.rows, line, 'receipt_scan'));
  for (const lot of lots) backdateLot(context, lot);
}

/** Backdates at most `maxLot` of what deliveries and invoices have added for `orderLine` since `context.occurredAt`. */
export function backdateOrderLine(context: CommandContext, orderLine: OrderLine, maxLot: Lot): void {
  const { rows, occurredAt } = context;
  const invoicedLots = findLinkedLines(rows, orderLine)
    .filter((line) => !line.issued || line.order_links.some((link) => link.posted_by === 'delivery'))
    .flatMap((line) => listLineLots(rows, line, 'receipt_scan'));
  const laterLots = [
    ...listDeliveryLots(rows, orderLine.id),
    ...invoicedLots,
    ...listUnreadableInvoiceLots(rows, orderLine),
  ]
    .filter(({ movement }) => movement.occurred_at > occurredAt)
    .sort(compareLotTimes);
  for (const lot of takeFromLots(rows, laterLots, maxLot)) backdateLot(context, lot);
}
