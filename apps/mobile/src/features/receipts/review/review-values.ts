import type { Catalog } from '@fti/domain/codes/barcode-lookup';
import type { AcceptReceiptPayload } from '@fti/domain/commands/receipts/accept-receipt';
import { validateReviewedLine, type ReviewedLine } from '@fti/domain/commands/receipts/reviewed-line';
import { formatCount } from '@fti/domain/primitives/text';
import { deriveNewProductId } from '@fti/domain/receipts/line-identity';
import { rematchByBarcode } from '@fti/domain/receipts/match-reading';
import { isReturnLine, listReceiptLines } from '@fti/domain/receipts/receipt';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { MatchSource, Receipt, ReceiptLine } from '@fti/domain/rows/receipts';
import type { RowReader } from '@fti/domain/rows/row-store';

export interface DraftLine {
  line: ReviewedLine;
  /** Null once the reviewer has chosen the product. */
  matchSource: MatchSource | null;
  /** Doubtful matches. The line is undecided until the reviewer takes one or declines them. */
  suggestedProductIds: string[];
}

export interface ReviewValues {
  vendorText: string | null;
  lines: DraftLine[];
  shelfCode: string | null;
  propertyId: string | null;
  reason: string;
}

export function createDecidedLine(line: ReviewedLine): DraftLine {
  return { line, matchSource: null, suggestedProductIds: [] };
}

function toDraftLine(storedLine: ReceiptLine): DraftLine {
  const { description, code, qty, unit_cost, pack_quantity, product_id } = storedLine;
  return {
    line: {
      description,
      printed_description: description,
      code,
      qty,
      unit_cost,
      pack_quantity,
      product_id,
      accepted: !isReturnLine(storedLine),
      issued: true,
    },
    matchSource: storedLine.match_source,
    suggestedProductIds: storedLine.suggested_product_ids,
  };
}

export function createReviewValues(
  rows: Catalog,
  receipt: Receipt,
  rejected: AcceptReceiptPayload | undefined,
): ReviewValues {
  const { vendor_text = null, property_id = null } = rejected ?? receipt;
  return {
    vendorText: vendor_text,
    lines:
      rejected?.lines.map(createDecidedLine) ??
      listReceiptLines(rows, receipt).map((line) => toDraftLine(rematchByBarcode(line, rows))),
    shelfCode: rejected?.shelf_code ?? null,
    propertyId: property_id,
    reason: rejected?.reason ?? '',
  };
}

/** Returns the existing product that accepting `line` adds to, which an earlier receipt may have created. */
export function findLineProduct(
  rows: RowReader,
  vendorText: string | null,
  line: ReviewedLine,
): Product | undefined {
  return getCurrentRow(rows, 'products', line.product_id ?? deriveNewProductId(vendorText, line));
}

export function isUndecided({ line, suggestedProductIds }: DraftLine): boolean {
  return line.accepted && suggestedProductIds.length > 0;
}

export function listAcceptedLines(values: ReviewValues): ReviewedLine[] {
  return values.lines.map(({ line }) => line).filter((line) => line.accepted);
}

/** Returns why the receipt cannot be accepted yet, or undefined. */
export function validateReview(values: ReviewValues): string | undefined {
  const undecidedCount = values.lines.filter(isUndecided).length;
  if (undecidedCount > 0) return `Choose the part for ${formatCount(undecidedCount, 'line')}`;
  for (const [index, { line }] of values.lines.entries()) {
    const message = validateReviewedLine(line);
    if (message) return `Line ${index + 1}: ${message}`;
  }
  const needsReason = listAcceptedLines(values).length === 0 && values.reason.trim() === '';
  return needsReason ? 'Add a part, or say why there are none' : undefined;
}

export function toAcceptPayload(
  rows: RowReader,
  receipt: Receipt,
  values: ReviewValues,
): AcceptReceiptPayload {
  return {
    receipt_id: receipt.id,
    vendor_text: values.vendorText,
    shelf_code: values.shelfCode,
    property_id: getCurrentRow(rows, 'properties', values.propertyId ?? '')?.id ?? null,
    reason: values.reason,
    lines: values.lines.map(({ line }) => line),
  };
}
