import { LIMITS } from '@fti/domain/primitives/limits';
import { calculateUnitCost, validateUnitCost } from '@fti/domain/primitives/money';
import { validateQuantity } from '@fti/domain/primitives/quantity';
import { trimToNull } from '@fti/domain/primitives/text';
import { DOCUMENT_KINDS, type ReadLine, type ReceiptReading } from '@fti/domain/receipts/reading';
import { isReturnLine, MAX_RECEIPT_LINES } from '@fti/domain/receipts/receipt';

/** The largest value of a numeric(12, 2) column. */
const MAX_AMOUNT = 9_999_999_999.99;
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

function sanitizeText(text: string | null | undefined, maxLength: number): string | null {
  return trimToNull(text?.slice(0, maxLength).replace(/[\p{Control}\p{Surrogate}]/gu, ' '));
}

function sanitizeAmount(amount: number | null | undefined): number | null {
  return typeof amount === 'number' && Math.abs(amount) <= MAX_AMOUNT ? amount : null;
}

/** Returns undefined for a line whose numbers are out of range. A negative cost makes the line a return. */
function sanitizeLine(line: ReadLine): ReadLine | undefined {
  const quantity = Number(Math.abs(line.qty).toFixed(2));
  const amount = Math.abs(line.qty * line.unit_cost);
  if (validateQuantity(quantity, 'positive') || !Number.isFinite(amount)) return undefined;
  // Dividing by the rounded quantity keeps the line's amount.
  const unitCost = calculateUnitCost(amount, quantity);
  if (validateUnitCost(unitCost)) return undefined;
  return {
    description: sanitizeText(line.description, LIMITS.nameLength) ?? '',
    code: sanitizeText(line.code, LIMITS.codeLength),
    qty: line.qty < 0 || line.unit_cost < 0 ? -quantity : quantity,
    unit_cost: unitCost,
  };
}

/** Fits a reader's output to what the tables and `accept_receipt` allow, so one misread loses no other line. */
export function sanitizeReading(reading: ReceiptReading): ReceiptReading {
  const lines = reading.lines.flatMap((line) => sanitizeLine(line) ?? []).slice(0, MAX_RECEIPT_LINES);
  // Some suppliers print a credit memo without signs, and its goods must never be added to stock.
  const isUnsignedCredit = reading.document_kind === 'credit_memo' && !lines.some(isReturnLine);
  return {
    document_kind: DOCUMENT_KINDS.find((kind) => kind === reading.document_kind),
    vendor_text: sanitizeText(reading.vendor_text, LIMITS.nameLength),
    invoice_number: sanitizeText(reading.invoice_number, LIMITS.codeLength),
    po_number: sanitizeText(reading.po_number, LIMITS.codeLength),
    purchase_date: reading.purchase_date?.match(ISO_DATE_PATTERN)?.[0] ?? null,
    total: sanitizeAmount(reading.total),
    subtotal: sanitizeAmount(reading.subtotal),
    lines: isUnsignedCredit ? lines.map((line) => ({ ...line, qty: -line.qty })) : lines,
  };
}
