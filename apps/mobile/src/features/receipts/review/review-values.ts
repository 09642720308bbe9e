import type { Catalog } from '@fti/domain/codes/barcode-lookup';
import { isIssuedLine, type AcceptReceiptPayload } from '@fti/domain/commands/receipts/accept-receipt';
import type { DuplicateAnswer } from '@fti/domain/commands/receipts/duplicate-check';
import {
  resolveLineProducts,
  validatePackQuantity,
  type LineProduct,
} from '@fti/domain/commands/receipts/line-product';
import type { OrderAnswer } from '@fti/domain/commands/receipts/order-check';
import { validateReviewedLine, type ReviewedLine } from '@fti/domain/commands/receipts/reviewed-line';
import { calculateAmount } from '@fti/domain/primitives/money';
import { formatCount, isSameName } from '@fti/domain/primitives/text';
import { rematchByBarcode } from '@fti/domain/receipts/match-reading';
import { toCurrentLot } from '@fti/domain/receipts/pair-lots';
import { isPlausiblePrice } from '@fti/domain/receipts/prices';
import { convertToStockUnits, isReturnLine, listReceiptLines } from '@fti/domain/receipts/receipt';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { DocumentKind, MatchSource, Receipt, ReceiptLine } from '@fti/domain/rows/receipts';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { SerialEntry } from '@fti/domain/rows/serial-numbers';
import { convertExactly } from '@fti/domain/rows/unit-conversion';
import type { IssuedQuantity } from '@fti/domain/serial-numbers/serial-entries';

export interface DraftLine {
  line: ReviewedLine;
  /** Null once the reviewer has chosen the product. */
  matchSource: MatchSource | null;
  /** Doubtful matches. The line is undecided until the reviewer takes one or declines them. */
  suggestedProductIds: string[];
}

export interface ReviewValues {
  vendorText: string | null;
  /** Whether the reviewer typed `vendorText`. */
  isVendorEdited: boolean;
  lines: DraftLine[];
  shelfCode: string | null;
  propertyId: string | null;
  jobNumber: string | null;
  serialNumbers: SerialEntry[];
  reason: string;
  duplicateAnswer: DuplicateAnswer | null;
  orderAnswers: OrderAnswer[];
  documentKind: DocumentKind;
  /** A supplier order's id, or `NO_ORDER`. */
  supplierOrderAnswer: string | null;
  /** Whether the parts came with the invoice. */
  hasGoods: boolean;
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
  const { vendor_text = null, property_id = null, job_number = null } = rejected ?? receipt;
  // A store's receipt that prints our order's number is that order's bill, and is handed over with the goods.
  const isCounterTicket = receipt.document_kind === 'receipt' && receipt.printed_order !== null;
  return {
    vendorText: vendor_text,
    isVendorEdited: false,
    lines:
      rejected?.lines.map(createDecidedLine) ??
      listReceiptLines(rows, receipt).map((line) => toDraftLine(rematchByBarcode(line, rows))),
    shelfCode: rejected?.shelf_code ?? null,
    propertyId: property_id,
    jobNumber: job_number,
    serialNumbers: rejected?.serial_numbers ?? [],
    reason: rejected?.reason ?? '',
    // After a rejection, the question may be about another receipt.
    duplicateAnswer: null,
    orderAnswers: rejected?.order_answers ?? [],
    documentKind: rejected?.document_kind ?? (isCounterTicket ? 'invoice' : receipt.document_kind),
    supplierOrderAnswer: receipt.supplier_order_id,
    hasGoods: isCounterTicket,
  };
}

/**
 * Adds what the reviewer entered for the previous photo to the `values` of its retake. A line entered by hand takes
 * the position of a newly read line of the same amount, so it is not added twice.
 */
export function carryOverEntries(values: ReviewValues, previousValues: ReviewValues): ReviewValues {
  const isHandEntered = ({ line }: DraftLine): boolean => line.printed_description === undefined;
  const getAmount = ({ line }: DraftLine): number => calculateAmount(line.qty, line.unit_cost);
  // Lines entered by hand come last, so a line that both photos show matches its earlier reading first.
  const unmatchedLines = new Set(previousValues.lines);
  const lines = values.lines.map((readLine) => {
    const previousLine = Array.from(unmatchedLines).find((line) => getAmount(line) === getAmount(readLine));
    if (!previousLine) return readLine;
    unmatchedLines.delete(previousLine);
    return isHandEntered(previousLine) ? previousLine : readLine;
  });
  const { vendorText, isVendorEdited, shelfCode, serialNumbers = [] } = previousValues;
  return {
    ...values,
    ...(isVendorEdited && { vendorText, isVendorEdited }),
    shelfCode,
    serialNumbers,
    lines: [...lines, ...Array.from(unmatchedLines).filter(isHandEntered)],
  };
}

/** A match of the wording as it was read becomes a mere suggestion once the line says something else. */
export function editLine(draftLine: DraftLine, line: ReviewedLine): DraftLine {
  const { matchSource, line: previousLine } = draftLine;
  const isSameItem =
    isSameName(line.description, previousLine.description) && isPlausiblePrice(line, previousLine.unit_cost);
  if (isSameItem || line.product_id === null || matchSource === null || matchSource === 'code')
    return { ...draftLine, line };
  return { line: { ...line, product_id: null }, matchSource: null, suggestedProductIds: [line.product_id] };
}

/** Returns `line` for the product that stands for its own now, whose unit may differ. */
export function followProduct(rows: RowReader, line: ReviewedLine): ReviewedLine {
  if (line.product_id === null) return line;
  const { product_id, qty } = toCurrentLot(rows, { product_id: line.product_id, qty: line.pack_quantity });
  const isExact = qty === convertExactly(rows, line.pack_quantity, line.product_id, product_id);
  return isExact ? { ...line, product_id, pack_quantity: qty } : line;
}

export function listLineProducts(rows: RowReader, { vendorText, lines }: ReviewValues): LineProduct[] {
  return resolveLineProducts(
    rows,
    vendorText,
    lines.map(({ line }) => line),
  );
}

export function isUndecided({ line, suggestedProductIds }: DraftLine): boolean {
  return line.accepted && suggestedProductIds.length > 0;
}

export function listAcceptedLines(values: ReviewValues): ReviewedLine[] {
  return values.lines.map(({ line }) => line).filter((line) => line.accepted);
}

/** Returns what accepting `payload` issues to its job, of the parts that are in the catalog. */
export function listReceiptIssuedQuantities(payload: AcceptReceiptPayload): IssuedQuantity[] {
  const lines = payload.duplicate_answer === 'same' ? [] : payload.lines;
  return lines.flatMap((line) =>
    line.product_id !== null && isIssuedLine(line, payload.property_id)
      ? { product_id: line.product_id, qty: line.issued_qty ?? convertToStockUnits(line).qty }
      : [],
  );
}

/** Returns why the receipt cannot be accepted yet, or undefined. */
export function validateReview(
  rows: RowReader,
  values: ReviewValues,
  addsStock: boolean,
): string | undefined {
  const undecidedCount = values.lines.filter(isUndecided).length;
  if (undecidedCount > 0) return `Choose the part for ${formatCount(undecidedCount, 'line')}`;
  for (const [index, { line, productId }] of listLineProducts(rows, values).entries()) {
    const message = validateReviewedLine(line) ?? validatePackQuantity(rows, line, productId);
    if (message) return `Line ${index + 1}: ${message}`;
  }
  const needsReason = addsStock && listAcceptedLines(values).length === 0 && values.reason.trim() === '';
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
    job_number: values.jobNumber,
    serial_numbers: values.serialNumbers,
    reason: values.reason,
    document_kind: values.documentKind,
    lines: values.lines.map(({ line }) => line),
  };
}
