import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { MISTAKE_REASON } from '../../ledger/paper-entries';
import { addQuantities, subtractQuantities } from '../../primitives/quantity';
import { compareTimestamps } from '../../primitives/time';
import {
  buildFingerprint,
  findCandidateFingerprints,
  matchDuplicates,
  putReceipt,
} from '../../receipts/fingerprint';
import { listOrderLots } from '../../receipts/match-orders';
import { addOrderLink, buildOrderLink, getUnlinkedLot } from '../../receipts/order-links';
import { pairLots, takeFromLots } from '../../receipts/pair-lots';
import { listReceiptLines } from '../../receipts/receipt';
import { requireReceipt } from '../../receipts/receipt-guard';
import type { Receipt } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import { compareLotTimes, listDeliveryLots, listLineLots, type MovementLot } from './movement-lots';
import { postOppositeMovement } from './opposite-movement';
import { replaceDeliveries } from './replace-deliveries';
import { reverseIssuedLots, reversePurchase } from './reverse-purchase';

export interface ResolveReceiptFlagPayload {
  receipt_id: string;
  /** The flag's receipt or order. */
  other_id: string;
  /** True reverses what was added twice. False only clears the flag. */
  is_same_purchase: boolean;
}

const DUPLICATE_DETAILS = { reason: MISTAKE_REASON, note: 'The same purchase was recorded twice' };

/**
 * Returns the copy of a receipt that is reversed. One that alone charged a job stays. Within a location the earlier one
 * stays, because a count may lie between the two.
 */
export function selectDuplicate(flagged: Receipt, other: Receipt): Receipt {
  if ((flagged.property_id === null) !== (other.property_id === null))
    return flagged.property_id === null ? flagged : other;
  const isOtherLater = compareTimestamps(other.accepted_at ?? '', flagged.accepted_at ?? '') > 0;
  return other.location_id === flagged.location_id && isOtherLater ? other : flagged;
}

/**
 * Returns the copies of `receipt` that still count, itself and the one with `otherId` first. Either may have been
 * reversed in favour of a third. A third that has a flag of its own is left to that flag.
 */
function listPostedCopies(rows: RowReader, receipt: Receipt, otherId: string): Receipt[] {
  const fingerprint = buildFingerprint(rows, receipt);
  const pair = [receipt, rows.getRow('receipts', otherId) ?? []].flat();
  const thirdCopies = matchDuplicates(fingerprint, findCandidateFingerprints(rows, fingerprint))
    .flatMap(({ receipt_id }) => rows.getRow('receipts', receipt_id) ?? [])
    .filter(({ id, flags }) => id !== otherId && flags.length === 0)
    .filter(({ id }) => !pair.some(({ separate_ids }) => separate_ids.includes(id)));
  return [...pair, ...thirdCopies].filter(
    ({ id }) => rows.getRow('receipt_fingerprints', id)?.state === 'posted',
  );
}

/** Reverses everything that one of two copies posted. */
function reverseDuplicateReceipt(context: CommandContext, receipt: Receipt, otherId: string): void {
  const { rows } = context;
  const [firstCopy, secondCopy] = listPostedCopies(rows, receipt, otherId);
  if (!firstCopy || !secondCopy) return;
  mapLines(listReceiptLines(rows, selectDuplicate(firstCopy, secondCopy)), (line) => {
    // One issue can hold the goods of several purchases, and a command can cancel a movement only once.
    reverseIssuedLots(context, listLineLots(rows, line, 'issue'), DUPLICATE_DETAILS);
    for (const { movement, qty } of listLineLots(rows, line, 'receipt_scan')) {
      reversePurchase(context, movement, qty, DUPLICATE_DETAILS);
    }
  });
}

/** Links the goods that both `receipt` and the order's deliveries added, and reverses the later of their movements. */
function reverseOrderOverlap(context: CommandContext, receipt: Receipt, orderId: string): void {
  const { rows } = context;
  const order = rows.getRow('orders', orderId);
  const purchasedLots = listReceiptLines(rows, receipt)
    .filter((line) => line.accepted)
    .map((line) => getUnlinkedLot(rows, line));
  if (!order) throw new Rejection('not_found', 'That order was not found');
  const deliveredLots = listOrderLots(rows, order, 'delivered').filter((lot) => lot.portion === 'delivered');
  // A command can cancel a movement only once, and a movement can be in several overlaps.
  const reversalsById = new Map<string, MovementLot>();
  for (const overlap of pairLots(rows, purchasedLots, deliveredLots)) {
    const { line: receiptLine } = overlap.left;
    const { line: orderLine } = overlap.right;
    const getReversedQuantity = ({ movement }: MovementLot): number =>
      reversalsById.get(movement.id)?.qty ?? 0;
    // A line that went to a job keeps its purchase, which its issue has already taken out of the bin.
    const receiptLots = receiptLine.issued ? [] : listLineLots(rows, receiptLine, 'receipt_scan');
    const latestLots = [...receiptLots, ...listDeliveryLots(rows, orderLine.id)]
      .map((lot) => ({ ...lot, qty: subtractQuantities(lot.qty, getReversedQuantity(lot)) }))
      .sort(compareLotTimes)
      .reverse();
    for (const lot of takeFromLots(rows, latestLots, overlap)) {
      reversalsById.set(lot.movement.id, { ...lot, qty: addQuantities(lot.qty, getReversedQuantity(lot)) });
      const postedBy = lot.movement.type === 'receipt_scan' ? 'delivery' : 'receipt';
      addOrderLink(rows, receiptLine, buildOrderLink(orderLine, lot, postedBy));
    }
  }
  mapLines(Array.from(reversalsById.values()), ({ movement, qty }) =>
    postOppositeMovement(context, movement, qty, DUPLICATE_DETAILS),
  );
  for (const line of listReceiptLines(rows, receipt)) {
    const earlierLinks = purchasedLots.find((lot) => lot.line.id === line.id)?.line.order_links ?? [];
    replaceDeliveries(context, line, line.order_links.slice(earlierLinks.length));
  }
}

export const resolveReceiptFlag: CommandDefinition<ResolveReceiptFlagPayload> = {
  access: 'manager',
  needsConnection: true,

  decide({ receipt_id, other_id, is_same_purchase }, context) {
    const receipt = requireReceipt(context, receipt_id);
    const flag = receipt.flags.find((each) => each.other_id === other_id);
    if (!flag) throw new Rejection('conflict', 'A manager has already checked this receipt');
    if (is_same_purchase && flag.kind === 'receipt') reverseDuplicateReceipt(context, receipt, other_id);
    if (is_same_purchase && flag.kind === 'order') reverseOrderOverlap(context, receipt, other_id);
    putReceipt(context.rows, {
      ...receipt,
      flags: receipt.flags.filter((each) => each !== flag),
      separate_ids: is_same_purchase ? receipt.separate_ids : [...receipt.separate_ids, other_id],
    });
  },

  describe: ({ is_same_purchase }) =>
    is_same_purchase ? 'Reverse a purchase that was recorded twice' : 'Keep a receipt as a separate purchase',
};
