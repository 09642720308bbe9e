import { calculateMedian, calculateSum } from '@fti/domain/primitives/statistics';
import type { ReceiptReading } from '@fti/domain/receipts/reading';
import { findDocumentDate, findDocumentKind, findReferences } from './fields/document-fields';
import { findSupplierName } from './fields/supplier-name';
import { joinPages, type PageBoxes } from './layout/join-pages';
import { toPrintedRows, type PrintedRow } from './layout/printed-rows';
import { parseReceipt } from './parsing/parse-receipt';
import { parseTables, type TableReading } from './table/parse-tables';
import { getSpan } from './text-box';

export interface ParsedDocument {
  reading: ReceiptReading;
  /** True when the lines add up to the document's subtotal. */
  isReconciled: boolean;
  /** True when the lines were read under a table's header. */
  hasHeader: boolean;
}

/** Till rolls hold 32 to 48 characters a row, and a sheet 80 or more. */
const MAX_TILL_CHARACTERS = 54;
/** The till parser's time grows with the cube of this. A receipt of 300 lines has about 1,000. */
const MAX_TILL_BOXES = 1500;

function isWiderThanTill(rows: PrintedRow[]): boolean {
  const characterWidth = calculateMedian(
    rows.flatMap(({ phrases }) =>
      phrases
        .filter(({ text }) => text.length > 3)
        .map(({ text, left, right }) => (right - left) / text.length),
    ),
  );
  const { left, right } = getSpan(rows);
  return right - left > MAX_TILL_CHARACTERS * characterWidth;
}

function describeTable(rows: PrintedRow[], table: TableReading): ParsedDocument {
  const { lines, hasHeader, hasPrices, isReconciled, top, goodsCents, chargeCents, totalCents } = table;
  const kind = findDocumentKind(
    rows.filter(({ y }) => y < top),
    hasPrices,
    lines.every(({ qty }) => qty < 0),
  );
  // Some credit memos print their lines without a sign.
  const isUnsignedCredit = kind === 'credit_memo' && lines.every(({ qty }) => qty > 0);
  const applySign = (value: number): number => (isUnsignedCredit ? -Math.abs(value) : value);
  const reading = {
    document_kind: kind,
    vendor_text: findSupplierName(rows, top),
    ...findReferences(rows, kind),
    purchase_date: findDocumentDate(rows),
    total: hasPrices && totalCents ? applySign(totalCents / 100) : null,
    subtotal: hasPrices && goodsCents ? applySign(goodsCents / 100) : null,
    charges: hasPrices && chargeCents ? chargeCents / 100 : null,
    lines: lines.map((line) => ({ ...line, qty: applySign(line.qty) })),
  };
  return { reading, isReconciled, hasHeader };
}

function addsUp({ lines, subtotal }: ReceiptReading): boolean {
  const sum = calculateSum(lines.map(({ qty, unit_cost }) => qty * unit_cost));
  return Math.abs(sum - (subtotal ?? NaN)) < 0.01 * lines.length;
}

/** True when every line of a narrow table multiplies out, and the till parser read other quantities for them. */
function disprovesQuantities(
  { lines, hasHeader, verifiedCount }: TableReading,
  receipt: ReceiptReading,
): boolean {
  return (
    hasHeader &&
    verifiedCount >= lines.length &&
    lines.length === receipt.lines.length &&
    lines.some(({ qty }, index) => qty !== receipt.lines[index]?.qty)
  );
}

/**
 * Reads the pages of one document. A sheet is read as a table, and a till receipt, which has no room for columns,
 * row by row. Each method is the other's fallback.
 */
export function parseDocument(pages: PageBoxes[]): ParsedDocument {
  const boxesByRow = joinPages(pages);
  const rows = toPrintedRows(boxesByRow);
  const table = parseTables(
    rows,
    pages.some(({ isPicture }) => isPicture),
  );
  const hasTable = table.lines.length > 0;
  const isSheet = hasTable && isWiderThanTill(table.hasPrices ? table.itemRows : rows);
  // A total over lines without prices means that the prices were missed.
  const isPlausible = table.isReconciled || (table.hasHeader && (table.hasPrices || !table.totalCents));
  if (isSheet && isPlausible) return describeTable(rows, table);

  // The till parser follows the curl of a single photo by itself.
  const boxes = pages.length === 1 ? (pages[0]?.boxes ?? []) : boxesByRow.flat();
  const receipt = parseReceipt(boxes.slice(0, MAX_TILL_BOXES));
  const isReconciled = addsUp(receipt);
  const isFallback = !isReconciled && (isSheet || receipt.lines.length === 0);
  if (hasTable && (isFallback || disprovesQuantities(table, receipt))) return describeTable(rows, table);
  return { reading: { ...receipt, ...findReferences(rows, 'receipt') }, isReconciled, hasHeader: false };
}
