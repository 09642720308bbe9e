import { calculateUnitCost } from '@fti/domain/primitives/money';
import { findAmount, isUnitPrice } from './amounts';
import { containsApproximately } from '../layout/fuzzy-text';
import { hasWords } from './item-text';
import { findStatedPricing, findVerifiedPricing, isOperator, type Pricing } from './pricing';
import { isDiscount, isNotice } from './row-labels';
import type { Columns } from './sections';
import type { Row } from './tokens';

export function findOwnPricing(row: Row): Pricing | undefined {
  const amount = findAmount(row);
  return amount && findVerifiedPricing(amount.labelTokens, amount.cents);
}

function hasItemAmount(row: Row, columns: Columns): boolean {
  const amount = findAmount(row);
  if (!amount || isUnitPrice(row, amount) || isDiscount(row) || isNotice(amount.labelTokens)) return false;
  return amount.token.right >= columns.minAmountRight || findOwnPricing(row) !== undefined;
}

/** True for a "2 @ 6.00  12.00" that only explains the amount of the item above it. */
function repeatsAmount(row: Row, previousRow: Row | undefined): boolean {
  if (!previousRow || hasWords(row.tokens) || !hasWords(previousRow.tokens)) return false;
  return (
    findAmount(row)?.cents === findAmount(previousRow)?.cents &&
    row.tokens.some(isOperator) &&
    !previousRow.tokens.some(isOperator)
  );
}

/** Trusts the quantity of a "3 @ 0.68" whose price was misread, if it divides the amount. */
function deriveUnitCost({ tokens }: Row, cents: number): Pricing | undefined {
  const pricing = hasWords(tokens) ? undefined : findStatedPricing(tokens);
  if (!pricing || cents % pricing.quantity !== 0) return undefined;
  const unitCost = calculateUnitCost(Math.abs(cents) / 100, pricing.quantity);
  return containsApproximately(pricing.unitCost.toFixed(2), unitCost.toFixed(2), 1)
    ? { ...pricing, unitCost }
    : undefined;
}

/** Maps each row to the pricing that multiplies out to its amount, from the row itself or one near it. */
export function findRowPricings(rows: Row[], columns: Columns): Map<Row, Pricing> {
  const amountRows = new Set(
    rows.filter((row, index) => hasItemAmount(row, columns) && !repeatsAmount(row, rows[index - 1])),
  );
  const unusedRows = new Set(
    rows.filter((row) => !amountRows.has(row) && !isDiscount(row) && !isNotice(row.tokens)),
  );

  function takeNearbyPricing(index: number, cents: number, minTokenCount: number): Pricing | undefined {
    const nextRow = rows[index + 1];
    const rowAfterNext = nextRow && !amountRows.has(nextRow) ? rows[index + 2] : undefined;
    for (const neighbor of [nextRow, rows[index - 1], rowAfterNext]) {
      const pricing = neighbor && unusedRows.has(neighbor) && findVerifiedPricing(neighbor.tokens, cents);
      if (!pricing || pricing.tokens.length < minTokenCount) continue;
      unusedRows.delete(neighbor);
      return pricing;
    }
    return undefined;
  }

  const pricings = new Map<Row, Pricing>();
  // A printed quantity and price are assigned first, since a price alone may also divide a neighbour's amount.
  for (const minTokenCount of [2, 1]) {
    for (const row of amountRows) {
      const pricing =
        pricings.get(row) ??
        findOwnPricing(row) ??
        takeNearbyPricing(rows.indexOf(row), findAmount(row)?.cents ?? 0, minTokenCount);
      if (pricing) pricings.set(row, pricing);
    }
  }
  for (const row of unusedRows) {
    const rowAbove = rows[rows.indexOf(row) - 1];
    if (!rowAbove || !amountRows.has(rowAbove) || pricings.has(rowAbove)) continue;
    const pricing = deriveUnitCost(row, findAmount(rowAbove)?.cents ?? 0);
    if (pricing) pricings.set(rowAbove, pricing);
  }
  return pricings;
}
