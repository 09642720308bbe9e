import { calculateMedian, calculateSum } from '@fti/domain/primitives/statistics';
import { findAmount, findDamagedAmount, isUnitPrice } from './amounts';
import {
  getSummaryLabel,
  isCharge,
  isColumnHeading,
  isHeadingRemainder,
  isMetadata,
  isNotice,
  isSummaryRow,
} from './row-labels';
import { findOwnPricing } from './row-pricings';
import { isNumber, type Row, type Token } from './tokens';

export interface Sections {
  /** The rows that may hold items. Without a column heading they start at the top of the receipt. */
  itemRows: Row[];
  summaryRows: Row[];
  /** The rows above the first item or the column heading. */
  letterheadRows: Row[];
  columns: Columns;
}

export interface Columns {
  /** The words of the column heading, if there is one. */
  headings: Token[];
  /** An amount that ends left of this x is outside the amount column. */
  minAmountRight: number;
}

const AMOUNT_COLUMN_TOLERANCE_ROW_HEIGHTS = 2.5;
const MAX_TAX_RATE = 0.12;
const MAX_ROWS_TO_TOTAL = 5;

function isPossibleItem(row: Row): boolean {
  const amount = findAmount(row);
  return (
    amount !== undefined &&
    amount.labelTokens.length > 0 &&
    amount.cents !== 0 &&
    !isSummaryRow(row) &&
    !isNotice(amount.labelTokens) &&
    !isMetadata(row)
  );
}

function sumItemCents(rows: Row[]): number {
  return calculateSum(rows.filter(isPossibleItem).map((row) => findAmount(row)?.cents ?? 0));
}

/** True when more items were rung up after this subtotal, as the next subtotal shows. */
function isInterimSubtotal(row: Row, rowsBelow: Row[]): boolean {
  const nextIndex = rowsBelow.findIndex((next) => isSummaryRow(next) || isCharge(next));
  const next = rowsBelow[nextIndex];
  if (!next || getSummaryLabel(next) !== 'subtotal') return false;
  const addedCents = sumItemCents(rowsBelow.slice(0, nextIndex));
  return addedCents > 0 && findAmount(next)?.cents === (findAmount(row)?.cents ?? 0) + addedCents;
}

/** True for the tax on one item, which more items and then their subtotal follow. */
function isItemTax(rowsAbove: Row[], rowsBelow: Row[]): boolean {
  const nextIndex = rowsBelow.findIndex((next) => isSummaryRow(next) && getSummaryLabel(next) !== 'tax');
  const next = rowsBelow[nextIndex];
  if (!next || getSummaryLabel(next) !== 'subtotal') return false;
  return (
    rowsBelow.slice(0, nextIndex).some(isPossibleItem) &&
    (findAmount(next)?.cents ?? 0) > sumItemCents(rowsAbove)
  );
}

function isNearSum(row: Row, sumCents: number): boolean {
  const amount = findAmount(row);
  return amount !== undefined && Math.abs(amount.cents - sumCents) <= MAX_TAX_RATE * Math.abs(sumCents);
}

function startsSummary(row: Row, rowsAbove: Row[], rowsBelow: Row[]): boolean {
  if (isColumnHeading(row)) return false;
  const label = getSummaryLabel(row);
  if (label === 'tax' && isItemTax(rowsAbove, rowsBelow)) return false;
  if (isSummaryRow(row)) {
    return label === 'subtotal'
      ? !isInterimSubtotal(row, rowsBelow)
      : (findAmount(row) ?? findDamagedAmount(row)) !== undefined;
  }

  // With unfamiliar wording, the row must also be about the sum of the amounts above it, give or take tax.
  const sumCents = sumItemCents(rowsAbove);
  if (label === 'total' || label === 'subtotal' || label === 'count') return isNearSum(row, sumCents);

  // With an illegible label, it must be the exact sum, and be followed by a total that fits it.
  const nextRows = rowsBelow.slice(0, MAX_ROWS_TO_TOTAL);
  const itemsContinue = nextRows.some(
    (next) =>
      (findAmount(next)?.cents ?? 0) < 0 ||
      (getSummaryLabel(next) === 'subtotal' && !isNearSum(next, sumCents)),
  );
  const hasTotalBelow = nextRows.some(
    (next) => getSummaryLabel(next) === 'total' && isNearSum(next, sumCents),
  );
  return (
    findAmount(row)?.cents === sumCents &&
    hasTotalBelow &&
    !itemsContinue &&
    row.tokens.filter(isNumber).length === 1
  );
}

function getMinAmountRight(rows: Row[]): number {
  const rightEdges = rows.flatMap((row) => {
    const amount = findAmount(row);
    return amount && !isUnitPrice(row, amount) ? [amount.token.right] : [];
  });
  // Notices and unit prices lie left of the column and can outnumber the amounts, hence the upper quartile.
  const median = calculateMedian(rightEdges);
  const columnRight = calculateMedian(rightEdges.filter((edge) => edge >= median));
  return (
    columnRight - AMOUNT_COLUMN_TOLERANCE_ROW_HEIGHTS * calculateMedian(rows.map(({ height }) => height))
  );
}

/** Returns the index of the column heading or the first item. An invoice's letterhead can hold amounts too. */
function findFirstIndex(rows: Row[]): number {
  const headingIndex = rows.findIndex(isColumnHeading);
  const hasTable =
    headingIndex >= 0 && rows.findIndex((row) => findOwnPricing(row)?.tokens.length === 2) > headingIndex;
  return hasTable ? headingIndex : rows.findIndex((row) => isPossibleItem(row) || isColumnHeading(row));
}

export function splitSections(rows: Row[]): Sections {
  const firstIndex = findFirstIndex(rows);
  const foundSummaryIndex = rows.findIndex(
    (row, index) =>
      index > firstIndex && startsSummary(row, rows.slice(firstIndex, index), rows.slice(index + 1)),
  );
  const summaryIndex = foundSummaryIndex < 0 ? rows.length : foundSummaryIndex;
  const lastItemIndex = rows.slice(0, summaryIndex).findLastIndex(isPossibleItem);
  // Below the items, "ITEMS: 2  QTY: 5" is a count, even when its figures were not recognised.
  const isCountRow = (row: Row, index: number): boolean =>
    index >= lastItemIndex && (/\d/.test(row.text) || rows.slice(0, index).some(findOwnPricing));
  const headingIndex = rows.findIndex(
    (row, index) => index < summaryIndex && isColumnHeading(row) && !isCountRow(row, index),
  );
  const headingRows =
    headingIndex < 0
      ? []
      : rows
          .slice(headingIndex, headingIndex + 2)
          .filter((row) => isColumnHeading(row) || isHeadingRemainder(row));
  const itemRows = rows.slice(Math.max(0, headingIndex) + headingRows.length, summaryIndex);
  return {
    letterheadRows: rows.slice(0, firstIndex < 0 ? summaryIndex : Math.max(firstIndex, headingIndex)),
    itemRows,
    summaryRows: rows.slice(summaryIndex),
    columns: {
      headings: headingRows.flatMap(({ tokens }) => tokens),
      minAmountRight: getMinAmountRight(itemRows.some(isPossibleItem) ? itemRows : rows),
    },
  };
}
