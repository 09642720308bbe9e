import type { Amount } from './amounts';
import { isItem, type Candidate, type ItemCandidate } from './candidate';
import { toLetters } from '../layout/fuzzy-text';
import { isPrice, joinTokens, type Row } from './tokens';

const VOID_PATTERN = /(\b|ITEM)VOID(ED|\b)/i;

/** True when `row` cancels an item that was rung up by mistake. The marker may be on an adjacent row. */
export function isVoid(row: Row, amount: Amount, adjacentRows: Row[]): boolean {
  const isMarkerRow = ({ text, tokens }: Row): boolean => VOID_PATTERN.test(text) && !tokens.some(isPrice);
  return VOID_PATTERN.test(row.text) || (amount.cents < 0 && adjacentRows.some(isMarkerRow));
}

/** Returns the items that a later void cancels: each has its amount and, if possible, its wording. */
export function findVoidedItems(candidates: Candidate[]): Set<ItemCandidate> {
  const voidedItems = new Set<ItemCandidate>();
  for (const [index, { kind, cents, row }] of candidates.entries()) {
    if (kind !== 'void') continue;
    const items = candidates
      .slice(0, index)
      .filter(isItem)
      .filter((item) => item.cents === -cents && !voidedItems.has(item));
    const voidedItem =
      items.findLast(({ labelTokens }) => toLetters(row.text).includes(toLetters(joinTokens(labelTokens)))) ??
      items.at(-1);
    if (voidedItem) voidedItems.add(voidedItem);
  }
  return voidedItems;
}
