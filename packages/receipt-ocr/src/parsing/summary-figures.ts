import { findAmount, findDamagedAmount } from './amounts';
import { containsApproximately, toLetters } from '../layout/fuzzy-text';
import { getSummaryLabel, isSummaryRow, type SummaryLabel } from './row-labels';
import { isPrice, joinTokens, type Row } from './tokens';

/** An amount printed below the items. */
export interface SummaryFigure {
  label: SummaryLabel | undefined;
  cents: number;
  isDamaged: boolean;
}

/** Splits a row that holds two labelled figures: "SUBTOTAL 8.00 TAX .56". */
function splitPairedFigures(row: Row): Row[] {
  const splitIndex = row.tokens.findIndex(isPrice) + 1;
  const parts = [row.tokens.slice(0, splitIndex), row.tokens.slice(splitIndex)].map((tokens) => ({
    ...row,
    tokens,
    text: joinTokens(tokens),
  }));
  return parts.every((part) => isSummaryRow(part) && findAmount(part)) ? parts : [row];
}

/** A balance that is printed after a payment is what remains of the sale, like change, and not its total. */
function isRemainingBalance(row: Row, rowsAbove: Row[]): boolean {
  return (
    /BALANCE|DUE/i.test(row.text) &&
    rowsAbove.some((above) => getSummaryLabel(above) === 'payment' && Boolean(findAmount(above)?.cents))
  );
}

export function readSummaryFigures(summaryRows: Row[]): SummaryFigure[] {
  const rows = summaryRows.flatMap(splitPairedFigures);
  // A tax breakdown has a "total" of its own.
  const breakdownIndex = rows.findIndex((row) => containsApproximately(toLetters(row.text), 'SUMMARY', 1));
  return (breakdownIndex < 0 ? rows : rows.slice(0, breakdownIndex)).flatMap((row, index) => {
    const previousRow = rows[index - 1];
    // A large or right-aligned figure can sit lower than its label.
    const isDetached = toLetters(row.text) === '' && previousRow !== undefined && !findAmount(previousRow);
    const printedLabel = getSummaryLabel(isDetached ? previousRow : row);
    const label =
      printedLabel === 'total' && isRemainingBalance(row, rows.slice(0, index)) ? 'change' : printedLabel;
    const amount = findAmount(row);
    const cents = (amount ?? (label && label !== 'count' && !isDetached ? findDamagedAmount(row) : undefined))
      ?.cents;
    return cents === undefined ? [] : [{ label, cents, isDamaged: !amount }];
  });
}
