import { isItem, type Candidate, type ItemCandidate } from './candidate';
import type { DescribedItem } from './descriptions';

const MIN_CITED_CODE_LENGTH = 5;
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

/** Returns the item that `discount` reduces: the one whose code it cites, or else the one above it. */
function findDiscountedItem(
  discount: Candidate,
  candidates: Candidate[],
  items: DescribedItem[],
): ItemCandidate | undefined {
  const earlierCandidates = candidates.slice(0, candidates.indexOf(discount));
  const citedCodes = discount.row.text.split(/\D/).filter(({ length }) => length >= MIN_CITED_CODE_LENGTH);
  const citedItem = items.findLast(
    ({ candidate, code = '' }) => citedCodes.includes(code) && earlierCandidates.includes(candidate),
  );
  if (citedItem) return citedItem.candidate;

  const index = earlierCandidates.findLastIndex(({ kind }) => kind === 'item' || kind === 'void');
  const item = earlierCandidates[index];
  if (!item || !isItem(item)) return undefined;
  const isLastItem = candidates.findLast(isItem) === item;
  return isLastItem && isBasketDiscount(discount, item, candidates.slice(0, index)) ? undefined : item;
}

/** Maps each discounted item to its amount less its discounts. */
export function applyDiscounts(candidates: Candidate[], items: DescribedItem[]): Map<ItemCandidate, number> {
  const netCentsByItem = new Map<ItemCandidate, number>();
  for (const discount of candidates.filter(({ kind }) => kind === 'discount')) {
    const item = findDiscountedItem(discount, candidates, items);
    if (!item) continue;
    const netCents = (netCentsByItem.get(item) ?? item.cents) + discount.cents;
    if (netCents >= 0) netCentsByItem.set(item, netCents);
  }
  return netCentsByItem;
}
