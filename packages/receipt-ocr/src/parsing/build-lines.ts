import { LIMITS } from '@fti/domain/limits';
import { calculateUnitCost } from '@fti/domain/money';
import type { ReadLine } from '@fti/domain/receipts/reading';
import { isItem, type Candidate, type ItemCandidate } from './candidate';
import { describeItems } from './descriptions';
import { formatDescription } from './item-text';
import { isOperator, isQuantityLabel } from './pricing';
import { findColumnQuantity, restoreQuantityDecimals } from './quantity-column';
import type { Columns } from './sections';

const UNREADABLE_DESCRIPTION = 'Unreadable item';
const QUANTITY_DECIMALS = 2;
const BASKET_DISCOUNT_PATTERN = /C.UPON|VOUCHER|REWARD|ORDER|BASKET|TOTAL|PURCHASE/i;

/** Below the last item, a discount may be for the whole purchase. Its rate or its wording tells. */
function isBasketDiscount(
  discount: Candidate,
  lastItem: ItemCandidate,
  earlierCandidates: Candidate[],
): boolean {
  if (!earlierCandidates.some(isItem)) return false;
  const percentage = discount.row.tokens.find(({ number }) => number?.suffix.startsWith('%'))?.number?.value;
  if (percentage !== undefined) return Math.abs((lastItem.cents * percentage) / 100 + discount.cents) > 1;
  return (
    BASKET_DISCOUNT_PATTERN.test(discount.row.text) &&
    !earlierCandidates.some(({ kind }) => kind === 'discount')
  );
}

/** Returns the item's amount less the discounts printed under it. */
function getNetCents(item: ItemCandidate, candidates: Candidate[]): number {
  const index = candidates.indexOf(item);
  const isLastItem = candidates.findLast(isItem) === item;
  let netCents = item.cents;
  for (const candidate of candidates.slice(index + 1)) {
    if (isItem(candidate)) break;
    if (candidate.kind !== 'discount' || netCents + candidate.cents < 0) continue;
    if (isLastItem && isBasketDiscount(candidate, item, candidates.slice(0, index))) break;
    netCents += candidate.cents;
  }
  return netCents;
}

/** Removes the numbers of a numbered list. Without a dot, it takes three lines to tell them from sizes. */
function removeLineNumbers(lines: ReadLine[]): ReadLine[] {
  const separator = lines.length >= 3 ? '(\\. | |(?![./]))' : '\\. ';
  const unnumberedLines = lines.map((line, index) => ({
    ...line,
    description: line.description.replace(new RegExp(`^\\W?${index + 1}${separator}(?=.)`), ''),
  }));
  return unnumberedLines.every((line, index) => line.description !== lines[index]?.description)
    ? unnumberedLines
    : lines;
}

/** Turns the selected candidates into lines. */
export function buildLines(candidates: Candidate[], columns: Columns): ReadLine[] {
  const items = describeItems(candidates, columns);
  const lines = items.map((item): ReadLine => {
    const { cents } = item.candidate;
    const pricing = item.candidate.pricing && restoreQuantityDecimals(item.candidate.pricing, items);
    const countToken = pricing ? undefined : findColumnQuantity(item, items, columns);
    // A count that does not divide the amount into whole cents was misread.
    const count = countToken && cents % countToken.number.value === 0 ? countToken.number.value : 1;
    const quantity = pricing?.quantity ?? count;
    const netCents = getNetCents(item.candidate, candidates);
    const words = item.words.filter((word) => word !== countToken && !isQuantityLabel(word));
    const description = formatDescription(countToken && isOperator(words[0]) ? words.slice(1) : words);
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
