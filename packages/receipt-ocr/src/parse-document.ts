import { calculateMedian } from '@fti/domain/primitives/statistics';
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
}

/** Till rolls hold 32 to 48 characters a row, and a sheet 80 or more. */
const MAX_TILL_CHARACTERS = 58;
/** The till parser's time grows with the cube of this. A receipt of 300 lines has about 1,000. */
const MAX_TILL_BOXES = 1500;

function countCharactersPerRow(rows: PrintedRow[]): number {
  const phrases = rows.flatMap((row) => row.phrases).filter(({ text }) => text.length > 3);
  const characterWidth = calculateMedian(
    phrases.map(({ text, left, right }) => (right - left) / text.length),
  );
  const { left, right } = getSpan(rows.filter((row) => row.phrases.length > 1));
  return (right - left) / characterWidth;
}

function buildTableReading(rows: PrintedRow[], table: TableReading): ReceiptReading {
  const { lines, hasPrices, top, goodsCents, chargeCents, totalCents } = table;
  const isNegative = lines.every(({ qty }) => qty < 0);
  const kind = findDocumentKind(
    rows.filter(({ y }) => y < top),
    hasPrices,
    isNegative,
  );
  // Some credit memos print every figure without a sign.
  const sign = kind === 'credit_memo' && lines.every(({ qty }) => qty > 0) ? -1 : 1;
  const toAmount = (cents: number | undefined): number | null =>
    hasPrices && cents ? (kind === 'credit_memo' && sign < 0 ? -Math.abs(cents) : cents) / 100 : null;
  return {
    document_kind: kind,
    vendor_text: findSupplierName(rows, top),
    ...findReferences(rows, kind),
    purchase_date: findDocumentDate(rows),
    total: toAmount(totalCents),
    subtotal: toAmount(goodsCents),
    charges: hasPrices && chargeCents ? chargeCents / 100 : null,
    lines: lines.map((line) => ({ ...line, qty: sign * line.qty })),
  };
}

function addsUp({ lines, subtotal }: ReceiptReading): boolean {
  const sum = lines.reduce((total, { qty, unit_cost }) => total + qty * unit_cost, 0);
  return lines.length > 0 && Math.abs(sum - (subtotal ?? NaN)) < 0.01 * lines.length;
}

/**
 * Reads the pages of one document. A sheet is read as a table, and a till receipt, which has no room for columns,
 * row by row. Each method is the other's fallback.
 */
export function parseDocument(pages: PageBoxes[]): ParsedDocument {
  const boxesByRow = joinPages(pages);
  const rows = toPrintedRows(boxesByRow);
  const isPicture = pages.some((page) => page.isPicture);
  const table = parseTables(rows, isPicture);
  const isSheet = countCharactersPerRow(rows) > MAX_TILL_CHARACTERS;
  const hasTable = table.lines.length > 0;
  const parsedTable = (): ParsedDocument => ({
    reading: buildTableReading(rows, table),
    isReconciled: table.isReconciled,
  });
  if (
    hasTable &&
    isSheet &&
    (table.hasHeader || table.isReconciled) &&
    (table.hasPrices || !table.totalCents)
  )
    return parsedTable();

  // The till parser follows the curl of a single photo by itself.
  const boxes = pages.length === 1 ? (pages[0]?.boxes ?? []) : boxesByRow.flat();
  const receipt = parseReceipt(boxes.slice(0, MAX_TILL_BOXES));
  if (hasTable && (receipt.lines.length === 0 || (isSheet && !addsUp(receipt)))) return parsedTable();
  return { reading: { ...receipt, ...findReferences(rows, 'receipt') }, isReconciled: addsUp(receipt) };
}
