import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { compareTimestamps } from '../../primitives/time';
import { putReceipt } from '../../receipts/fingerprint';
import { listOrderLots } from '../../receipts/match-orders';
import { addOrderLink, buildOrderLink, getUnlinkedLot } from '../../receipts/order-links';
import { pairLots, sumLots } from '../../receipts/pair-lots';
import { listReceiptLines } from '../../receipts/receipt';
import { requireReceipt } from '../../receipts/receipt-guard';
import type { Receipt } from '../../rows/receipts';
import { postOppositeMovement } from './opposite-movement';
import { listLineLots, reverseIssuedLots, reversePurchase, toMovementLot } from './reverse-purchase';

export interface ResolveReceiptFlagPayload {
  receipt_id: string;
  /** The flag's receipt or order. */
  other_id: string;
  /** True reverses what was added twice. False only clears the flag. */
  is_same_purchase: boolean;
}

const DUPLICATE_DETAILS = { reason: 'mistake', note: 'The same purchase was recorded twice' };

/** Reverses everything that `receipt` posted, because the receipt with `originalId` has posted it too. */
function reverseReceipt(context: CommandContext, receipt: Receipt, originalId: string): void {
  const { rows } = context;
  const lines = listReceiptLines(rows, receipt);
  if (rows.getRow('receipt_fingerprints', originalId)?.state === 'ignored') return;
  mapLines(lines, (line) => {
    for (const { movement, qty } of listLineLots(rows, line, 'receipt_scan')) {
      reversePurchase(context, movement, qty, DUPLICATE_DETAILS);
    }
    // Goods that a delivery had added were issued without a purchase.
    reverseIssuedLots(context, listLineLots(rows, line, 'issue'), DUPLICATE_DETAILS);
  });
}

/** Reverses the order's deliveries of goods that `receipt` also added. The receipt then settles those lines. */
function reverseDeliveries(context: CommandContext, receipt: Receipt, orderId: string): void {
  const { rows } = context;
  const order = rows.getRow('orders', orderId);
  const purchasedLots = listReceiptLines(rows, receipt)
    .filter((line) => line.accepted)
    .map((line) => getUnlinkedLot(rows, line));
  if (!order) throw new Rejection('not_found', 'That order was not found');
  const deliveredLots = listOrderLots(rows, order, 'delivered').filter((lot) => lot.portion === 'delivered');
  mapLines(pairLots(rows, purchasedLots, deliveredLots), (overlap) => {
    const movementLots = rows
      .findRows('movements', { order_line_id: overlap.right.line.id })
      .filter((movement) => movement.qty_delta > 0)
      .sort((left, right) => compareTimestamps(right.occurred_at, left.occurred_at))
      .map((movement) => toMovementLot(rows, movement));
    for (const pair of pairLots(rows, [overlap], movementLots)) {
      const { movement } = pair.right;
      postOppositeMovement(context, movement, sumLots(rows, [pair], movement.product_id), DUPLICATE_DETAILS);
    }
    addOrderLink(rows, overlap.left.line, buildOrderLink(overlap.right.line, overlap, 'receipt'));
  });
}

export const resolveReceiptFlag: CommandDefinition<ResolveReceiptFlagPayload> = {
  access: 'manager',
  needsConnection: true,

  decide({ receipt_id, other_id, is_same_purchase }, context) {
    const receipt = requireReceipt(context, receipt_id);
    const flag = receipt.flags.find((each) => each.other_id === other_id);
    if (!flag) throw new Rejection('conflict', 'A manager has already checked this receipt');
    if (is_same_purchase && flag.kind === 'receipt') reverseReceipt(context, receipt, other_id);
    if (is_same_purchase && flag.kind === 'order') reverseDeliveries(context, receipt, other_id);
    putReceipt(context.rows, {
      ...receipt,
      flags: receipt.flags.filter((each) => each !== flag),
      separate_ids: is_same_purchase ? receipt.separate_ids : [...receipt.separate_ids, other_id],
    });
  },

  describe: ({ is_same_purchase }) =>
    is_same_purchase ? 'Reverse a purchase that was recorded twice' : 'Keep a receipt as a separate purchase',
};
