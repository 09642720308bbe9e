import type { AttachDocumentPayload } from '@fti/domain/commands/receipts/attach-document';
import type { ReviewPayload } from '@fti/domain/commands/receipts/close-receipt';
import type { ReviewedLine } from '@fti/domain/commands/receipts/reviewed-line';
import type { BilledLine } from '@fti/domain/invoices/check-invoice';
import { calculateValue } from '@fti/domain/primitives/money';
import { matchOrderParts } from '@fti/domain/receipts/match-order-parts';
import { convertToStockUnits, getListedQuantity, isReturnLine } from '@fti/domain/receipts/receipt';
import { findSupplierOrderLines } from '@fti/domain/receipts/supplier-orders';
import type { DocumentKind, Receipt, ReceiptLine } from '@fti/domain/rows/receipts';
import type { RowReader } from '@fti/domain/rows/row-store';
import { getSameUnitProduct } from '@fti/domain/rows/unit-conversion';
import type { ReviewQuestions } from './review-questions';
import type { DraftLine, ReviewValues } from './review-values';
import { NO_ORDER } from './supplier-order-question';

/** What makes a review `attach_document` instead of `accept_receipt`. */
export type Attachment = Pick<AttachDocumentPayload, 'document_kind' | 'supplier_order_id'>;

/** Returns undefined for a review that adds its lines to stock, or that closes a duplicate. */
export function findAttachment(
  { documentKind }: ReviewValues,
  { duplicate, supplierOrder }: ReviewQuestions,
): Attachment | undefined {
  if (documentKind === 'receipt' || duplicate?.answer === 'same' || supplierOrder?.hasGoods) return undefined;
  const answer = supplierOrder?.answer ?? NO_ORDER;
  if (answer === NO_ORDER && documentKind !== 'credit_memo') return undefined;
  return { document_kind: documentKind, supplier_order_id: answer === NO_ORDER ? null : answer };
}

/** Returns the review that attached `receipt`, for a manager to correct. */
export function toReviewPayload(receipt: Receipt, lines: ReceiptLine[]): ReviewPayload {
  return {
    receipt_id: receipt.id,
    vendor_text: receipt.vendor_text,
    document_kind: receipt.document_kind,
    lines: lines.map((line) => {
      const { description, code, qty, unit_cost, pack_quantity, product_id } = line;
      const accepted = getListedQuantity(line) > 0;
      return {
        description,
        printed_description: description,
        code,
        qty,
        unit_cost,
        pack_quantity,
        product_id,
        accepted,
        issued: true,
      };
    }),
  };
}

/** Turns the lines into returns when a document becomes a credit memo, and back when it stops being one. */
export function adaptLinesToKind({ documentKind, lines }: ReviewValues, newKind: DocumentKind): DraftLine[] {
  const returnCount = lines.filter(({ line }) => isReturnLine(line)).length;
  const becomesCredit = newKind === 'credit_memo' && returnCount === 0;
  const stopsBeingCredit =
    documentKind === 'credit_memo' && newKind !== 'credit_memo' && returnCount === lines.length;
  if (!becomesCredit && !stopsBeingCredit) return lines;
  return lines.map((each) => ({
    ...each,
    line: { ...each.line, qty: -each.line.qty, accepted: stopsBeingCredit },
  }));
}

/** Matches the lines that the reviewer has not decided to the parts of a supplier order. */
export function matchLinesToOrder(rows: RowReader, lines: DraftLine[], supplierOrderId: string): DraftLine[] {
  const matchedLines = matchOrderParts(
    rows,
    lines.map((each) => ({
      ...each.line,
      draftLine: each,
      match_source: each.matchSource,
      suggested_product_ids: each.suggestedProductIds,
    })),
    findSupplierOrderLines(rows, supplierOrderId),
  );
  return matchedLines.map(
    ({ draftLine, product_id, pack_quantity, match_source, suggested_product_ids }) => ({
      line: { ...draftLine.line, product_id, pack_quantity },
      matchSource: match_source,
      suggestedProductIds: suggested_product_ids,
    }),
  );
}

/** A packing slip that is no order's adds stock like a receipt. Without prices, its parts cost what the catalog says. */
export function fillInCatalogCost(rows: RowReader, line: ReviewedLine): ReviewedLine {
  const product = line.unit_cost === 0 ? getSameUnitProduct(rows, line.product_id ?? '') : undefined;
  return product
    ? { ...line, unit_cost: calculateValue(line.pack_quantity, product.unit_cost).round(6).toNumber() }
    : line;
}

export function toBilledLines(lines: ReviewedLine[]): BilledLine[] {
  return lines.filter((line) => line.accepted).map((line) => ({ ...line, ...convertToStockUnits(line) }));
}
