import type { CommandContext } from '../../decision/context';
import { Rejection } from '../../decision/rejection';
import { MISTAKE_REASON } from '../../ledger/paper-entries';
import { addQuantities, subtractQuantities } from '../../primitives/quantity';
import { putReceipt } from '../../receipts/fingerprint';
import { getUnlinkedLot } from '../../receipts/order-links';
import { getUnpairedLot, pairLots, sumLots, takeFromLots } from '../../receipts/pair-lots';
import type { OrderLink, ReceiptLine } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import type { Movement, MovementDetails } from '../../rows/stock';
import { convertQuantity } from '../../rows/unit-conversion';
import { reopenRequests } from '../orders/request-fills';
import { correctSerialNumbers } from './correct-serial-numbers';
import { listIssueLines } from './issue-lines';
import { findPurchaseLine, listLineLots, type MovementLot } from './movement-lots';
import { getUnreversedQuantity, postOppositeMovement } from './opposite-movement';
import { reduceReceivedQuantity } from './reduce-received-quantity';
import { refillRequests } from './request-arrivals';

type ReversalDetails = Pick<MovementDetails, 'note'> & { reason: string };

/**
 * Returns the issues that reversing `qty` of `purchase` takes off its job, in their own units. Goods that a
 * correction has put back in the bin are reversed first.
 */
export function listJobReversals(rows: RowReader, purchase: Movement, qty: number): MovementLot[] {
  const { product_id } = purchase;
  const line = findPurchaseLine(rows, purchase);
  if (!line) return [];
  const issuedLots = listLineLots(rows, line, 'issue');
  const purchasedQuantity = sumLots(rows, listLineLots(rows, line, 'receipt_scan'), product_id);
  const stockedQuantity = Math.max(
    subtractQuantities(purchasedQuantity, sumLots(rows, issuedLots, product_id)),
    0,
  );
  return takeFromLots(rows, issuedLots, { product_id, qty: subtractQuantities(qty, stockedQuantity) });
}

/** Takes goods off a job because their purchase is reversed. Unlike a correction, that costs no score points. */
export function reverseIssuedLots(
  context: CommandContext,
  lots: MovementLot[],
  details: ReversalDetails,
): void {
  const { rows } = context;
  for (const { movement, qty } of lots) {
    const issue = movement.issue_id === null ? undefined : rows.getRow('issues', movement.issue_id);
    if (!issue) throw new Rejection('not_found', 'That issue was not found');
    postOppositeMovement(context, movement, qty, {
      ...details,
      property_id: issue.property_id,
      isIssuedImmediately: true,
    });
    const isUndone = listIssueLines(rows, issue.id).every((line) => line.issuedQuantity === 0);
    correctSerialNumbers(
      context,
      isUndone ? rows.putRow('issues', { ...issue, undone_at: context.occurredAt }) : issue,
    );
  }
}

/**
 * Reopens the order lines that `line` settled, as far as it no longer has the goods. An invoice can cover several
 * locations, so those of `locationId` go first. Returns the remaining links.
 */
function releaseOrderLinks(
  context: CommandContext,
  line: ReceiptLine,
  locationId: string,
  reason: string,
): OrderLink[] {
  const { product_id, qty } = getUnlinkedLot(context.rows, line);
  const isLocal = (link: OrderLink): boolean =>
    context.rows.getRow('orders', link.order_id)?.location_id === locationId;
  const links = line.order_links
    .slice()
    .sort((left, right) => Number(isLocal(right)) - Number(isLocal(left)));
  const pairs = pairLots(context.rows, links, [{ product_id, qty: -qty }]);
  for (const pair of pairs) reduceReceivedQuantity(context, pair.left.order_line_id, { ...pair, reason });
  return line.order_links
    .map((link) => ({ ...link, ...getUnpairedLot(context.rows, link, pairs) }))
    .filter((link) => link.qty > 0);
}

/** Cancels `qty` of a receipt's movement, with what the receipt did with those goods: their job and their order. */
export function reversePurchase(
  context: CommandContext,
  purchase: Movement,
  qty: number,
  details: ReversalDetails,
): void {
  const { rows } = context;
  const line = findPurchaseLine(rows, purchase);
  const receipt = line && rows.getRow('receipts', line.receipt_id);
  reverseIssuedLots(context, listJobReversals(rows, purchase, qty), details);
  postOppositeMovement(context, purchase, qty, details);
  reopenRequests(context, purchase, getUnreversedQuantity(rows, purchase));
  if (!receipt) return;
  const lineQuantity = convertQuantity(
    rows,
    qty,
    purchase.product_id,
    line.product_id ?? purchase.product_id,
  );
  // An accepted invoice still bills goods that were received by mistake, and prices them when they do arrive.
  const isStillBilled = receipt.invoice_status === 'accepted' && details.reason === MISTAKE_REASON;
  const column = isStillBilled ? 'qty_unposted' : 'qty_reversed';
  const reducedLine = { ...line, [column]: addQuantities(line[column], lineQuantity) };
  rows.putRow('receipt_lines', {
    ...reducedLine,
    order_links: releaseOrderLinks(context, reducedLine, purchase.location_id, details.reason),
  });
  refillRequests(context, purchase);
  putReceipt(rows, receipt);
}
