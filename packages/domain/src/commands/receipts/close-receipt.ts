import type { CommandContext } from '../../decision/context';
import { requireAccess, requireValid } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { trimToNull } from '../../primitives/text';
import { getLaterTimestamp } from '../../primitives/time';
import {
  buildLineKeys,
  canCorrectDocument,
  isReturnLine,
  listReceiptLines,
  MAX_RECEIPT_LINES,
  UNPOSTED_LINE_FIELDS,
} from '../../receipts/receipt';
import type { DocumentKind, Receipt, ReceiptLine } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import { validateReviewedLine, type ReviewedLine } from './reviewed-line';

/** It carries the whole review, so it also applies to a restored server that has not read the photo again. */
export interface ReviewPayload {
  receipt_id: string;
  /** Defaults to the vendor that was read. */
  vendor_text?: string | null;
  /** Defaults to the kind that was read. */
  document_kind?: DocumentKind;
  /** In printed order, left-out lines included, then the lines entered by hand. */
  lines: ReviewedLine[];
  /** A manager replaces the review of a document that `canCorrectDocument` allows. It needs a connection. */
  is_correction?: boolean;
}

export function describeAcceptedBy(rows: RowReader, receipt: Receipt): string {
  const member = rows.getRow('members', receipt.accepted_by ?? receipt.member_id);
  return `${member?.display_name ?? 'Someone'} had already accepted this receipt`;
}

/** Whether `receipt` awaits `review`, or can be corrected by it. */
export function isOpenToReview(context: CommandContext, receipt: Receipt, review: ReviewPayload): boolean {
  if (receipt.status !== 'accepted') return true;
  if (!review.is_correction) return false;
  requireAccess(context, 'manager');
  return canCorrectDocument(receipt, listReceiptLines(context.rows, receipt));
}

export function buildStoredLine(receipt: Receipt, line: ReviewedLine, lineIndex: number): ReceiptLine {
  return {
    ...buildLineKeys(receipt, lineIndex),
    ...UNPOSTED_LINE_FIELDS,
    description: line.description.trim(),
    code: trimToNull(line.code),
    qty: line.qty,
    unit_cost: line.unit_cost,
    pack_quantity: line.pack_quantity,
    product_id: null,
    match_source: null,
    suggested_product_ids: [],
    closed_at: receipt.accepted_at,
  };
}

/**
 * Overwrites the lines that were read with the reviewed ones, all left out so far. Returns `receipt` as accepted, for
 * the caller to store. A correction keeps the first time of acceptance, by which the score judges it.
 */
export function closeReceipt(context: CommandContext, receipt: Receipt, review: ReviewPayload): Receipt {
  const { rows } = context;
  const { lines, vendor_text = receipt.vendor_text, document_kind = receipt.document_kind } = review;
  if (lines.length > MAX_RECEIPT_LINES) {
    throw new Rejection('invalid', `A receipt can have at most ${MAX_RECEIPT_LINES} lines`);
  }
  for (const line of lines) requireValid(validateReviewedLine(line));
  const acceptedReceipt: Receipt = {
    ...receipt,
    status: 'accepted',
    vendor_text: trimToNull(vendor_text),
    document_kind,
    property_id: null,
    accepted_at: receipt.accepted_at ?? getLaterTimestamp(context.occurredAt, receipt.uploaded_at),
    accepted_by: receipt.accepted_by ?? context.actor.memberId,
    supplier_order_id: null,
    invoice_status: null,
    invoice_decision: null,
  };
  for (const line of listReceiptLines(rows, receipt)) {
    rows.putRow('receipt_lines', { ...line, qty_unposted: 0, closed_at: acceptedReceipt.accepted_at });
  }
  for (const [index, line] of lines.entries()) {
    // A refund keeps its part, by which `linkRefunds` finds its return.
    const refundedProduct =
      isReturnLine(line) && line.product_id !== null ? rows.getRow('products', line.product_id) : undefined;
    rows.putRow('receipt_lines', {
      ...buildStoredLine(acceptedReceipt, line, index),
      product_id: refundedProduct?.id ?? null,
    });
  }
  return acceptedReceipt;
}
