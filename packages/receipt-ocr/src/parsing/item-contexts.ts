import { isItem, type Candidate, type ItemCandidate } from './candidate';
import { extractItemText, type ItemText } from './item-text';
import { isShortWord } from './pricing';
import {
  getSummaryLabel,
  isColumnHeading,
  isDiscount,
  isMetadata,
  isNotice,
  isSummaryRow,
} from './row-labels';
import type { Columns } from './sections';
import { joinTokens, type Row } from './tokens';

export interface TextRow extends ItemText {
  row: Row;
}

/** An item with the text rows between it and its neighbouring items, nearest first. */
export interface ItemContext {
  candidate: ItemCandidate;
  own: TextRow;
  above: TextRow[];
  below: TextRow[];
}

const MAX_ROW_DISTANCE = 3;
const MAX_UNIT_LENGTH = 5;

export const isDescriptive = ({ words }: ItemText): boolean => words.length > 0;
export const getDescriptionLength = ({ words }: ItemText): number => joinTokens(words).length;

function isOutsideItems(row: Row): boolean {
  return isColumnHeading(row) || isSummaryRow(row) || isMetadata(row) || getSummaryLabel(row) === 'count';
}

function collectTextRows(neighbors: Candidate[], item: ItemCandidate): TextRow[] {
  const pricingTokens = item.pricing?.tokens ?? [];
  const textRows: TextRow[] = [];
  for (const { kind, row } of neighbors.slice(0, MAX_ROW_DISTANCE)) {
    if (kind === 'item' || isOutsideItems(row)) break;
    if (kind !== 'ignored' || isNotice(row.tokens) || isDiscount(row)) continue;
    textRows.push({ row, ...extractItemText(row.tokens, pricingTokens) });
  }
  return textRows;
}

/** A short word within "2 DRUM @ 3.49" is a unit, which leaves the row without a description. */
function readOwnText({ row, labelTokens, pricing }: ItemCandidate): TextRow {
  const { words, code } = extractItemText(labelTokens, pricing?.tokens);
  const isUnitOnly =
    pricing &&
    /^[\d.]+ ?\S{1,4} [@X*] /i.test(row.text) &&
    getDescriptionLength({ words, code }) <= MAX_UNIT_LENGTH;
  return { row, code, words: isUnitOnly ? [] : words };
}

/** True when the item's only word is a short cell after its quantity, and another row can describe it. */
function hasUnitCell({ candidate, own, above, below }: ItemContext): boolean {
  const [word, ...otherWords] = own.words;
  if (!word || otherWords.length > 0 || !word.isAlone || !isShortWord(word)) return false;
  const followsQuantity = own.row.tokens[own.row.tokens.indexOf(word) - 1] === candidate.pricing?.tokens[0];
  return candidate.pricing !== undefined && followsQuantity && [...above, ...below].some(isDescriptive);
}

export function listItemContexts(candidates: Candidate[], { headings }: Columns): ItemContext[] {
  const contexts = candidates.filter(isItem).map((candidate): ItemContext => {
    const index = candidates.indexOf(candidate);
    return {
      candidate,
      own: readOwnText(candidate),
      above: collectTextRows(candidates.slice(0, index).reverse(), candidate),
      below: collectTextRows(candidates.slice(index + 1), candidate),
    };
  });
  const hasUnitColumn = headings.some(({ text }) => /^(UOM|U\/?M)$/i.test(text));
  return contexts.map((context) =>
    hasUnitColumn && hasUnitCell(context) ? { ...context, own: { ...context.own, words: [] } } : context,
  );
}

function getDescriptionLeft(textRows: TextRow[]): number {
  return textRows.find(isDescriptive)?.row.tokens[0]?.left ?? 0;
}

/** Rows between two items could belong to either, so the first and last items reveal the layout. */
export function areDescriptionsBelow(contexts: ItemContext[]): boolean {
  const bareItems = contexts.filter(({ own }) => !isDescriptive(own));
  const aboveCount = bareItems.filter(({ above }) => above.some(isDescriptive)).length;
  const belowCount = bareItems.filter(({ below }) => below.some(isDescriptive)).length;
  const [first, last] = [bareItems[0], bareItems.at(-1)];
  if (aboveCount !== belowCount || !first || !last || first === last) return belowCount > aboveCount;

  // With text at both ends, the description is the one that is aligned with the rows between the items.
  const innerLeft = getDescriptionLeft(first.below);
  const aboveOffset = Math.abs(getDescriptionLeft(first.above) - innerLeft);
  const belowOffset = Math.abs(getDescriptionLeft(last.below) - innerLeft);
  return aboveOffset - belowOffset > first.own.row.height;
}
