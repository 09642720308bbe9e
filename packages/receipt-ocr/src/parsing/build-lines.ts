import { LIMITS } from '@fti/domain/primitives/limits';
import { calculateUnitCost } from '@fti/domain/primitives/money';
import type { ReadLine } from '@fti/domain/receipts/reading';
import { applyDiscounts } from './apply-discounts';
import type { Candidate } from './candidate';
import { describeItems } from './descriptions';
import { formatDescription } from './item-text';
import { isOperator, isQuantityLabel } from './pricing';
import { findColumnQuantity, isPriceInQuantityColumn } from './quantity-column';
import type { Columns } from './sections';
import { findVoidedItems } from './voids';

export const UNREADABLE_DESCRIPTION = 'Unreadable item';
const QUANTITY_DECIMALS = 2;

/** Removes the numbers of a numbered list. Without a dot, it takes three lines to tell them from sizes. */
export function removeLineNumbers(lines: ReadLine[]): ReadLine[] {
  const separator = lines.length >= 3 ? '(\\. | |(?![./]))' : '\\. ';
  const unnumberedLines = lines.map((line, index) => ({
    ...line,
    description: line.description.replace(new RegExp(`^\\W?${index + 1}${separator}(?=.)`), ''),
  }));
  return unnumberedLines.every((line, index) => line.description !== lines[index]?.description)
    ? unnumberedLines
    : lines;
}

/** Removes the "x 3" of "Key Copy x 3" when it repeats `quantity`. After a figure, it is a dimension. */
function removeMultiplier(description: string, quantity: number): string {
  return description.replace(new RegExp(`(?<=\\b[A-Za-z]{3,}) [x×] ?${quantity}$`), '');
}

/** Turns the selected candidates into lines. */
export function buildLines(candidates: Candidate[], columns: Columns): ReadLine[] {
  const voidedItems = findVoidedItems(candidates);
  const items = describeItems(candidates, columns).filter(({ candidate }) => !voidedItems.has(candidate));
  const netCentsByItem = applyDiscounts(candidates, items);
  const lines = items.map((item): ReadLine => {
    const { cents } = item.candidate;
    const pricing = isPriceInQuantityColumn(item, columns) ? undefined : item.candidate.pricing;
    const countToken = pricing ? undefined : findColumnQuantity(item, items, columns);
    // A count that does not divide the amount into whole cents was misread.
    const count = countToken && cents % countToken.number.value === 0 ? countToken.number.value : 1;
    const quantity = pricing?.quantity ?? count;
    const netCents = netCentsByItem.get(item.candidate) ?? cents;
    const words = item.words.filter((word) => word !== countToken && !isQuantityLabel(word));
    const description = removeMultiplier(
      formatDescription(countToken && isOperator(words[0]) ? words.slice(1) : words),
      quantity,
    );
    return {
      description: description.slice(0, LIMITS.nameLength) || (item.code ?? UNREADABLE_DESCRIPTION),
      qty: Math.sign(cents) * Number(quantity.toFixed(QUANTITY_DECIMALS)),
      unit_cost:
        pricing && netCents === cents
          ? pricing.unitCost
          : calculateUnitCost(Math.abs(netCents) / 100, quantity),
      code: item.code ?? null,
    };
  });
  return removeLineNumbers(lines);
}
