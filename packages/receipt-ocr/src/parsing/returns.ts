import type { Amount } from './amounts';
import type { ItemCandidate } from './candidate';
import { extractItemText } from './item-text';
import { findVerifiedPricing } from './pricing';
import { isDiscount } from './row-labels';
import type { Row } from './tokens';

/** These mean a discount only beside a negative amount; elsewhere they can be part of a product's name. */
const OFFER_PATTERN =
  /DISC|SAVE|OFFER|DEAL|SALE|SPECIAL|MEMBER|MILITARY|LOYALTY|REWARD|CARD|BONUS|BUY|BOGO|FREE|REDUC|PRICE|\bFOR\b|%/i;

/** Tells a returned product from a discount on `previousItem`, as both print a negative amount. */
export function isReturn(
  row: Row,
  amount: Amount,
  interveningRows: Row[],
  previousItem: ItemCandidate | undefined,
): boolean {
  if (isDiscount(row)) return false;
  if (!previousItem || previousItem.cents < 0 || /RETURN|REFUND/i.test(row.text)) return true;

  const { code, words } = extractItemText(amount.labelTokens);
  if (words.length === 0)
    return interveningRows.some(({ tokens }) => extractItemText(tokens).code !== undefined);
  if (OFFER_PATTERN.test(row.text)) return false;
  if (code !== undefined || findVerifiedPricing(amount.labelTokens, amount.cents)) return true;

  // A product is laid out like the other products; a discount lacks their codes, or is indented.
  if (extractItemText(previousItem.labelTokens).code !== undefined) return false;
  const indent = (row.tokens[0]?.left ?? 0) - (previousItem.row.tokens[0]?.left ?? 0);
  return -amount.cents > previousItem.cents || Math.abs(indent) < row.height / 3;
}
