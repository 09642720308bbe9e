import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { findAccessibleLocation, mapLines, requireProduct } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { putReceipt } from '../../receipts/fingerprint';
import { convertToStockUnits, getDocumentName } from '../../receipts/receipt';
import { requireReceipt } from '../../receipts/receipt-guard';
import { findSupplierOrders } from '../../receipts/supplier-orders';
import type { Receipt } from '../../rows/receipts';
import {
  buildStoredLine,
  closeReceipt,
  describeAcceptedBy,
  isOpenToReview,
  type ReviewPayload,
} from './close-receipt';
import { recordAliases } from './line-product';
import type { ReviewedLine } from './reviewed-line';

export const ATTACHABLE_KINDS = ['invoice', 'packing_slip', 'credit_memo'] as const;

/** An `accepted` line is one that lists goods. Without a `product_id`, they are no part of the catalog. */
export interface AttachDocumentPayload extends ReviewPayload {
  document_kind: (typeof ATTACHABLE_KINDS)[number];
  /** Only a credit memo can do without. */
  supplier_order_id: string | null;
}

/** The printed number vouches for an order that the actor cannot access, or that their device no longer holds. */
function requireSupplierOrder(
  context: CommandContext,
  receipt: Receipt,
  command: AttachDocumentPayload,
): void {
  const { supplier_order_id: id } = command;
  if (id === null) {
    if (command.document_kind !== 'credit_memo') throw new Rejection('invalid', 'Say which order it is for');
    return;
  }
  if (id === receipt.printed_order?.supplier_order_id || id === receipt.supplier_order_id) return;
  if (
    !findSupplierOrders(context.rows, id).some((order) => findAccessibleLocation(context, order.location_id))
  )
    throw new Rejection('not_found', 'That order was not found');
}

function storeListedLine(
  context: CommandContext,
  receipt: Receipt,
  line: ReviewedLine,
  lineIndex: number,
): void {
  const { product_id } = line;
  if (product_id !== null) {
    requireProduct(context, product_id);
    recordAliases(context, receipt.vendor_text, line, product_id);
  }
  context.rows.putRow('receipt_lines', {
    ...buildStoredLine(receipt, line, lineIndex),
    product_id,
    qty_unposted: line.accepted ? convertToStockUnits(line).qty : 0,
  });
}

/** Accepts a supplier's document as a record of its order. It moves no stock and receives nothing. */
export const attachDocument: CommandDefinition<AttachDocumentPayload> = {
  access: 'member',
  needsConnection: ({ is_correction = false }) => is_correction,

  decide(command, context) {
    const { supplier_order_id, document_kind } = command;
    const openReceipt = requireReceipt(context, command.receipt_id);
    if (!isOpenToReview(context, openReceipt, command))
      throw new Rejection('conflict', describeAcceptedBy(context.rows, openReceipt));
    requireSupplierOrder(context, openReceipt, command);
    const receipt = closeReceipt(context, openReceipt, command);
    mapLines(command.lines, (line, index) => {
      if (line.accepted || document_kind === 'credit_memo') storeListedLine(context, receipt, line, index);
    });
    putReceipt(context.rows, {
      ...receipt,
      supplier_order_id,
      ...(document_kind === 'invoice' && {
        invoice_status: openReceipt.invoice_status ?? 'unchecked',
        invoice_decision: openReceipt.invoice_decision,
      }),
    });
  },

  describe: ({ document_kind, vendor_text }) =>
    `Attach the ${getDocumentName(document_kind)}${vendor_text ? ` from ${vendor_text}` : ''}`,
};
