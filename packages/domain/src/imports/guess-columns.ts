import { calculateMedian } from '../primitives/statistics';
import { isNumberField, KIND_FIELDS, type ImportField, type ImportKind } from '../wire/import-fields';
import { IMPORT_LIMITS } from '../wire/imports';
import { countFilledCells, getCellText, isFilled, isPlaceholder, truncateText, type Cell } from './cells';
import {
  FALLBACK_SKU_PATTERN,
  HEADER_NAMES,
  HEADER_PATTERNS,
  NON_PART_TYPE_PATTERN,
  PRICE_PATTERN,
  SELLING_PRICE_PATTERN,
  SKU_OR_NAME_PATTERN,
} from './header-names';
import { isNumericCell } from './numbers';

const SAMPLE_ROW_COUNT = 200;
const MAX_HEADER_LENGTH = 100;
const MIN_DISTINCT_SKU_SHARE = 0.9;
const REMARK_PATTERN = /[([].*[)\]]/g;
const IGNORABLE_REMARK_PATTERN = /\((each|ea|per unit|net|optional|required)\)/gi;
const FILLER_WORD_PATTERN =
  /\b(of|de|del|do|da|di|d|usd|cad|aud|nzd|eur|gbp|20\d\d|(ex|excl) (vat|gst|tax))\b/g;

/** The titles above a price list name these too, so they do not show that a row is the header. */
const TITLE_FIELDS: readonly ImportField[] = ['cost_date', 'supplier', 'supplier_email'];

export interface SheetColumn {
  header: string;
  /** The filled cells of the first rows. */
  sampleCells: Cell[];
}

export type ColumnIndexes = Partial<Record<ImportField, number>>;

/** Returns lower-case words, for example "part number" for "*PartNo.". */
function normalizeHeader(header: string): string {
  return header
    .replace(/#|\bn[º°]/gi, ' number ')
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z0-9%]+/g, ' ')
    .replace(/\b(no|nr|num|nbr)\b/g, 'number')
    .replace(FILLER_WORD_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim();
}

function buildHeaderKey(header: string): string {
  return normalizeHeader(header).replace(/ /g, '');
}

const HEADER_KEYS = new Map(
  Object.entries(HEADER_NAMES).map(([field, names]) => [field, names.split(',').map(buildHeaderKey)]),
);

/** Returns a function that says how well `header` names a field. Lower is better, and Infinity is no match. */
function createHeaderRanker(header: string): (field: ImportField) => number {
  const words = normalizeHeader(header);
  const key = buildHeaderKey(header.replace(IGNORABLE_REMARK_PATTERN, ''));
  const unremarkedKey = buildHeaderKey(header.replace(REMARK_PATTERN, ''));
  return (field) => {
    const keys = HEADER_KEYS.get(field) ?? [];
    if (keys.includes(key)) return keys.indexOf(key);
    // A remark such as "(total)" or "(per 100)" changes what a cost is.
    if (field !== 'unit_cost' && keys.includes(unremarkedKey)) return keys.indexOf(unremarkedKey) + 0.5;
    return HEADER_PATTERNS[field]?.test(words) ? keys.length : Infinity;
  };
}

function isMostly(cells: readonly Cell[], predicate: (cell: Cell) => boolean): boolean {
  return cells.filter(predicate).length >= cells.length / 2;
}

function holdsNumbers({ sampleCells }: SheetColumn): boolean {
  return sampleCells.length > 0 && isMostly(sampleCells, isNumericCell);
}

function isCode(cell: Cell): boolean {
  return /^\S*[\d_-]\S*$|^[A-Z]+$/.test(getCellText(cell));
}

function canHoldField(column: SheetColumn, field: ImportField): boolean {
  if (field === 'unit') return !holdsNumbers(column);
  if (!isNumberField(field)) return true;
  const texts = column.sampleCells.map(getCellText).filter((text) => !isPlaceholder(text));
  return texts.length === 0 || texts.some((text) => /\p{Decimal_Number}/u.test(text));
}

/** Returns the indexes of the columns that may hold `field`, best first. */
function listCandidates(columns: readonly SheetColumn[], field: ImportField): number[] {
  return columns
    .map((column, index) => ({ column, index, rank: createHeaderRanker(column.header)(field) }))
    .filter(({ column, rank }) => rank < Infinity && canHoldField(column, field))
    .sort((left, right) => left.rank - right.rank)
    .map(({ index }) => index);
}

/** Finds a column such as "Item" that holds codes, when another column can supply the name. */
function findCodeColumn(columns: readonly SheetColumn[]): number | undefined {
  const nameIndexes = listCandidates(columns, 'name');
  if (nameIndexes.length < 2) return undefined;
  return nameIndexes.find((index) => {
    const { header = '', sampleCells = [] } = columns[index] ?? {};
    return SKU_OR_NAME_PATTERN.test(normalizeHeader(header)) && isMostly(sampleCells, isCode);
  });
}

/** Finds a manufacturer's number or a row id that nearly every row has, for a list with no SKU of its own. */
function findFallbackSkuColumn(columns: readonly SheetColumn[]): number | undefined {
  const sampleRowCount = Math.max(...columns.map(({ sampleCells }) => sampleCells.length));
  const index = columns.findIndex(
    ({ header, sampleCells }) =>
      FALLBACK_SKU_PATTERN.test(normalizeHeader(header)) &&
      new Set(sampleCells).size >= MIN_DISTINCT_SKU_SHARE * sampleRowCount,
  );
  return index < 0 ? undefined : index;
}

/** Returns the text of a header cell, cut short because a cell of any length can be in that row. */
function getHeaderText(cell: Cell): string {
  return truncateText(getCellText(cell), MAX_HEADER_LENGTH);
}

export function listColumns(headerCells: readonly Cell[], dataRows: readonly Cell[][]): SheetColumn[] {
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(headerCells.length, ...sampleRows.map((cells) => cells.length));
  return Array.from({ length: columnCount }, (_value, index) => ({
    header: getHeaderText(headerCells[index]),
    sampleCells: sampleRows.map((cells) => cells[index]).filter(isFilled),
  }));
}

export function guessColumns(
  columns: readonly SheetColumn[],
  dataRows: readonly Cell[][],
  kind: ImportKind,
): ColumnIndexes {
  const indexes: ColumnIndexes = {};

  function isUseful(field: ImportField, index: number): boolean {
    if (field === 'item_type')
      return dataRows.some((cells) => NON_PART_TYPE_PATTERN.test(getCellText(cells[index])));
    // In a list without stock, an empty "Minimum quantity" is as likely to be an ordering rule as a level.
    const isLevelWithoutStock = (field === 'min' || field === 'max') && indexes.quantity === undefined;
    const needsValues = field === 'name' || isLevelWithoutStock;
    return !needsValues || dataRows.some((cells) => isFilled(cells[index]));
  }

  for (const field of KIND_FIELDS[kind]) {
    // The supplier's number is also the SKU in a list that has no other.
    const usedIndexes = field === 'supplier_part_number' ? [] : Object.values(indexes);
    indexes[field] = listCandidates(columns, field).find(
      (index) => !usedIndexes.includes(index) && isUseful(field, index),
    );
    if (field === 'sku') indexes.sku ??= findCodeColumn(columns) ?? findFallbackSkuColumn(columns);
  }
  return indexes;
}

export function isSellingPriceHeader(header: string): boolean {
  return SELLING_PRICE_PATTERN.test(normalizeHeader(header));
}

/** Returns the index of a column of prices, preferring one that is not plainly a selling price. */
export function findPriceColumn(columns: readonly SheetColumn[]): number | null {
  const priceColumns = columns.filter(
    (column) => PRICE_PATTERN.test(normalizeHeader(column.header)) && holdsNumbers(column),
  );
  const column = priceColumns.find(({ header }) => !isSellingPriceHeader(header)) ?? priceColumns[0];
  return column ? columns.indexOf(column) : null;
}

/** Returns how many of the kind's fields `cells` name, or 0 if they look like data. */
function scoreHeaderRow(cells: readonly Cell[], kind: ImportKind): number {
  const filledCells = cells.filter(isFilled);
  const rankers = filledCells.map(getHeaderText).map(createHeaderRanker);
  const { length: fieldCount } = KIND_FIELDS[kind].filter(
    (field) => !TITLE_FIELDS.includes(field) && rankers.some((rankField) => rankField(field) < Infinity),
  );
  return fieldCount === 1 && filledCells.some(isNumericCell) ? 0 : fieldCount;
}

export interface HeaderGuess {
  /** 0 when the sheet has no header. */
  headerRow: number;
  fieldCount: number;
}

/** Picks the row that names the most fields, or else the first full row if it holds no number. */
export function guessHeaderRow(rows: readonly Cell[][], kind: ImportKind): HeaderGuess {
  const filledCounts = rows.slice(0, SAMPLE_ROW_COUNT).map(countFilledCells);
  const typicalFilledCount = calculateMedian(filledCounts.filter((count) => count > 0));
  const leadingRows = rows.slice(0, IMPORT_LIMITS.headerRows);
  const scores = leadingRows.map((cells) => {
    const isTitle = countFilledCells(cells) === 1 && typicalFilledCount > 1;
    return isTitle ? 0 : scoreHeaderRow(cells, kind);
  });
  const fieldCount = Math.max(0, ...scores);
  if (fieldCount > 0) return { headerRow: scores.indexOf(fieldCount) + 1, fieldCount };
  const fullRowIndex = leadingRows.findIndex((cells) => countFilledCells(cells) >= typicalFilledCount);
  return { headerRow: rows[fullRowIndex]?.some(isNumericCell) ? 0 : fullRowIndex + 1, fieldCount };
}
