import { calculateSum } from '@fti/domain/primitives/statistics';
import type { ReadLine } from '@fti/domain/receipts/reading';
import type { PrintedRow } from '../layout/printed-rows';
import { removeLineNumbers } from '../parsing/build-lines';
import { selectCandidates } from '../parsing/select-candidates';
import { listFigures } from './cells';
import type { Column } from './column';
import { findHeaders, type Header } from './headers';
import { inferHeader } from './infer-columns';
import { listItemBlocks } from './item-blocks';
import { readItemNames } from './item-names';
import { getChargeLabel, isDiscountLabel } from './labels';
import { listLineCandidates, type LineCandidate } from './line-candidates';
import { findVerifiedPricing } from './pricings';
import { readTable, type Table } from './read-table';
import {
  findGoodsCents,
  findTotalCents,
  listCents,
  listGoodsTargets,
  listLabelledAmounts,
  type LabelledAmount,
} from './sums';

export interface TableReading {
  lines: ReadLine[];
  hasHeader: boolean;
  hasPrices: boolean;
  /** True when the lines add up to a printed sum. */
  isReconciled: boolean;
  /** The number of rows that multiply out. */
  verifiedCount: number;
  /** The rows that belong to the items. */
  itemRows: PrintedRow[];
  /** The vertical position of the first item. */
  top: number;
  goodsCents: number | undefined;
  chargeCents: number;
  totalCents: number | undefined;
}

/** What speaks for a reading, in rows that multiply out. */
const SCORE = { reconciled: 3, header: 1.5 } as const;

/** Removes a table that repeats an earlier one, as the customer's copy repeats the office's. */
function removeCopies(tables: Table[]): Table[] {
  // Two scans of a page agree on its amounts more surely than on its text.
  const keys = tables.map(({ itemRows, hasPrices }) =>
    itemRows.map((row) => (hasPrices ? listFigures(row, 'price', 'amount').at(-1)?.value : row.text)).join(),
  );
  return tables.filter((_table, index) => keys.indexOf(keys[index] ?? '') === index);
}

function readTables(rows: PrintedRow[], headers: Header[]): Table[] {
  const tables = headers
    .map(({ endIndex, columns }, index) =>
      readTable(rows.slice(endIndex, headers[index + 1]?.startIndex), columns),
    )
    .filter(({ itemRows }) => itemRows.length > 0);
  // An invoice may be followed by its packing slip, or by a list of back orders.
  const pricedTables = tables.filter(({ hasPrices }) => hasPrices);
  return removeCopies(pricedTables.length > 0 ? pricedTables : tables);
}

function parseUnderHeaders(rows: PrintedRow[], headers: Header[], isPicture: boolean): TableReading {
  const tables = readTables(rows, headers);
  const blocks = tables.flatMap((table) => listItemBlocks(table, isPicture));
  const names = readItemNames(blocks, isPicture);
  const candidatesByItem: LineCandidate[][] = [];
  const chargeAmounts: LabelledAmount[] = [];
  for (const [index, block] of blocks.entries()) {
    const name = names[index] ?? { descriptionRows: [], code: undefined };
    const candidates = listLineCandidates(block, name, isPicture);
    const title = name.descriptionRows[0] ?? name.code ?? '';
    const cents = candidates.find(({ line }) => line)?.cents ?? 0;
    const label = getChargeLabel(title) ?? (cents <= 0 && isDiscountLabel(title) ? 'discount' : undefined);
    if (label) chargeAmounts.push({ label, cents, y: block.row.y });
    else candidatesByItem.push(candidates);
  }

  const verifiedBlocks = blocks.filter(({ row }) => findVerifiedPricing(row));
  const top = (verifiedBlocks[0] ?? blocks[0])?.row.y ?? Infinity;
  const goodsBlocks = verifiedBlocks.filter(({ row }) => !chargeAmounts.some(({ y }) => y === row.y));
  const bottom = goodsBlocks.at(-1)?.row.y ?? top;
  const itemWords = new Set(blocks.map(({ row }) => row.words));
  const amounts = [
    ...chargeAmounts,
    ...listLabelledAmounts(rows.filter(({ words }) => !itemWords.has(words))),
  ];
  const { candidates, matchedCents } = selectCandidates(
    candidatesByItem,
    listGoodsTargets(amounts, top, bottom),
  );
  const hasPrices = tables.some((table) => table.hasPrices);
  return {
    lines: removeLineNumbers(candidates.flatMap(({ line }) => line ?? [])),
    hasHeader: headers.some(({ startIndex, endIndex }) => startIndex < endIndex),
    hasPrices,
    isReconciled: hasPrices && matchedCents !== undefined,
    verifiedCount: verifiedBlocks.length,
    itemRows: blocks.flatMap(({ row, rowsBelow }) => [row, ...rowsBelow]),
    top,
    goodsCents: matchedCents ?? findGoodsCents(amounts),
    chargeCents: calculateSum(listCents(amounts, 'charge')),
    totalCents: findTotalCents(amounts, calculateSum(candidates.map(({ cents }) => cents))),
  };
}

/** Without an amount column, the last column that is headed "Price" may hold the amounts. */
function takePriceAsAmount(columns: Column[]): Column[] {
  const price = columns.findLast(({ role }) => role === 'price' || role === 'amount');
  return columns.map((column) => (column === price ? { ...column, role: 'amount' } : column));
}

function scoreReading({ lines, hasHeader, hasPrices, isReconciled, verifiedCount }: TableReading): number {
  if (lines.length === 0) return -1;
  const rowCount = hasPrices ? verifiedCount : lines.length;
  return rowCount + (isReconciled ? SCORE.reconciled : 0) + (hasHeader ? SCORE.header : 0);
}

/**
 * Reads the item tables of a document. Their columns come from the headers or, where those are missing or mislead,
 * from the rows that multiply out. Arithmetic chooses between the two.
 */
export function parseTables(rows: PrintedRow[], isPicture: boolean): TableReading {
  const headers = findHeaders(rows);
  const headed = parseUnderHeaders(rows, headers, isPicture);
  if (headed.isReconciled) return headed;
  const inferredHeader = inferHeader(rows);
  const alternatives = [
    headers.map((header) => ({ ...header, columns: takePriceAsAmount(header.columns) })),
    inferredHeader ? [inferredHeader] : [],
  ];
  return alternatives
    .map((alternative) => parseUnderHeaders(rows, alternative, isPicture))
    .reduce((best, next) => (scoreReading(next) > scoreReading(best) ? next : best), headed);
}
