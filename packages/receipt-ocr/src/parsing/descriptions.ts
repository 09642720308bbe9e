import type { Candidate, ItemCandidate } from './candidate';
import {
  areDescriptionsBelow,
  getDescriptionLength,
  isDescriptive,
  listItemContexts,
  type ItemContext,
  type TextRow,
} from './item-contexts';
import { extractItemText, type ItemText } from './item-text';
import type { Columns } from './sections';
import type { Row } from './tokens';

export interface DescribedItem extends ItemText {
  candidate: ItemCandidate;
  /** The row on which the description starts. */
  descriptionRow: Row;
}

const MAX_LOCATION_LETTERS = 4;
/** A row that had room for the next row's first word within this length is a heading, not a wrapped description. */
const MIN_WRAPPED_LENGTH = 26;
const SHORT_CODE_PATTERN = /^(\d{3,4})([A-Z]{4}.*)?$/i;

/** Some stores print a code and an abbreviation, then the product's full name on the next row. */
function hasFullNameBelow({ own, below: [next] }: ItemContext): boolean {
  return (
    own.code !== undefined &&
    next !== undefined &&
    next.code === undefined &&
    getDescriptionLength(next) > getDescriptionLength(own) &&
    own.row.tokens[0]?.text === own.code
  );
}

/** True when `next` is the wrapped remainder of the description in `first`. */
function isContinuation(first: TextRow, next: TextRow): boolean {
  // A code that shares the description's cell marks the cell's left edge.
  const startTokens = first.row.tokens.filter(
    (token) => token === first.words[0] || (token.text === first.code && !token.isAlone),
  );
  const nextLeft = next.words[0]?.left ?? Infinity;
  return (
    next.code === undefined && startTokens.some(({ left }) => Math.abs(nextLeft - left) < first.row.height)
  );
}

function joinRows(first: TextRow, [next, ...laterRows]: (TextRow | undefined)[]): TextRow {
  if (!next || !isContinuation(first, next)) return first;
  return joinRows({ ...first, words: [...first.words, ...next.words] }, laterRows);
}

/** True for a row such as a shelf location or a lot number, which a worded row outranks as the description. */
function isMostlyDigits({ row }: TextRow): boolean {
  const digitCount = row.text.replace(/\d{5,}|\D/g, '').length;
  const letterCount = row.text.replace(/[^A-Z]/gi, '').length;
  return letterCount <= Math.min(digitCount, MAX_LOCATION_LETTERS);
}

/** Returns the description of an item whose own row has none, with the nearest code on that side. */
function findDetachedText({ candidate, above, below }: ItemContext, isBelow: boolean): TextRow {
  const textRows = isBelow ? below : above;
  const descriptiveRows = textRows.filter(isDescriptive);
  const [nearest, second] = descriptiveRows.every(isMostlyDigits)
    ? descriptiveRows
    : descriptiveRows.filter((textRow) => !isMostlyDigits(textRow));
  if (!nearest)
    return { row: candidate.row, ...extractItemText(candidate.labelTokens, candidate.pricing?.tokens) };
  const code = textRows.find((textRow) => textRow.code !== undefined)?.code;
  if (isBelow) return { ...joinRows(nearest, [second]), code };
  const isWrapped =
    second !== undefined &&
    getDescriptionLength(second) > getDescriptionLength(nearest) &&
    getDescriptionLength(second) + (nearest.words[0]?.text.length ?? 0) > MIN_WRAPPED_LENGTH &&
    isContinuation(second, nearest);
  return { ...(isWrapped ? joinRows(second, [nearest]) : nearest), code };
}

/** Returns the code of the nearest row, if that row holds nothing else. */
function findLoneCode([nearest]: TextRow[]): string | undefined {
  return nearest && !isDescriptive(nearest) ? nearest.code : undefined;
}

/** Returns the side on which most items have a code on a row of its own, if there is one. */
function findCodeSide(contexts: ItemContext[]): 'above' | 'below' | undefined {
  const aboveCount = contexts.filter(({ above }) => findLoneCode(above)).length;
  const belowCount = contexts.filter(({ below }) => findLoneCode(below)).length;
  if (2 * Math.max(aboveCount, belowCount) <= contexts.length) return undefined;
  return aboveCount > belowCount ? 'above' : 'below';
}

/** Where the other items have codes, a leading number is this item's code, however short. */
function separateShortCode(text: ItemText): ItemText {
  const [first, ...words] = text.words;
  const [, code, fusedText] = SHORT_CODE_PATTERN.exec(first?.text ?? '') ?? [];
  if (text.code !== undefined || !first || code === undefined) return text;
  return { words: fusedText ? [{ ...first, text: fusedText }, ...words] : words, code };
}

/** Finds each item's description and code, on its own row or on the rows above or below it. */
export function describeItems(candidates: Candidate[], columns: Columns): DescribedItem[] {
  const contexts = listItemContexts(candidates, columns);
  const isBelow = areDescriptionsBelow(contexts);
  const isTable = columns.headings.length > 0;
  const printsFullNames =
    2 * contexts.filter((context) => isDescriptive(context.own) && hasFullNameBelow(context)).length >
    contexts.filter(({ own }) => isDescriptive(own)).length;

  function findText(context: ItemContext, next: ItemContext | undefined): TextRow {
    if (!isDescriptive(context.own)) return findDetachedText(context, isBelow);
    const nextItemText = next && !isDescriptive(next.own) ? findDetachedText(next, isBelow) : undefined;
    const nextItemIndex = context.below.findIndex(({ row }) => row === nextItemText?.row);
    const rowsBelow = nextItemIndex < 0 ? context.below : context.below.slice(0, nextItemIndex);
    const [rowBelow] = rowsBelow;
    if (!rowBelow) return context.own;
    if (isTable) return context.candidate.pricing ? joinRows(context.own, rowsBelow) : context.own;
    return printsFullNames && hasFullNameBelow(context) ? rowBelow : context.own;
  }

  const printsCodes = 2 * contexts.filter(({ own }) => own.code !== undefined).length >= contexts.length;
  const codeSide = findCodeSide(contexts);
  return contexts.map((context, index) => {
    const { row, words, code } = findText(context, contexts[index + 1]);
    const text = {
      words,
      code: context.own.code ?? code ?? (codeSide && findLoneCode(context[codeSide])),
    };
    return {
      candidate: context.candidate,
      descriptionRow: row,
      ...(printsCodes ? separateShortCode(text) : text),
    };
  });
}
