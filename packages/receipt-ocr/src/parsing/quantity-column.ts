import type { DescribedItem } from './descriptions';
import { isPaddedQuantity, isQuantity, isQuantityLabel } from './pricing';
import type { Columns } from './sections';
import { joinTokens, type NumberToken } from './tokens';

function findUnderHeading(
  { candidate, descriptionRow }: DescribedItem,
  { headings }: Columns,
): NumberToken | undefined {
  const heading = headings.find(({ text }) => /^([QAO]TY|QUANTITY)/i.test(text));
  if (!heading) return undefined;
  const margin = candidate.row.height / 2;
  return [...candidate.labelTokens, ...descriptionRow.tokens.slice(0, 1)]
    .filter(isQuantity)
    .find(({ left, right }) => left < heading.right + margin && right > heading.left - margin);
}

/** Returns the 2 of "QTY 2" or of "2 QTY". */
function findLabelledCount({ candidate: { labelTokens } }: DescribedItem): NumberToken | undefined {
  const index = labelTokens.findIndex(isQuantityLabel);
  if (index < 0) return undefined;
  const counts = labelTokens.slice(Math.max(0, index - 1), index + 2).filter(isQuantity);
  return counts.find((count) => count === labelTokens[0]) ?? counts.at(-1);
}

/** Returns a small whole number that has its own cell before the amount, or starts the description's row. */
function findCount({ candidate, descriptionRow }: DescribedItem): NumberToken | undefined {
  const cells = candidate.labelTokens.slice(-1).filter(({ isAlone }) => isAlone);
  const leadingTokens = descriptionRow.tokens.filter(({ text }) => !/^\D$/.test(text)).slice(0, 1);
  return [...cells, ...leadingTokens]
    .filter(isQuantity)
    .find((token) => /^\d\d?X?$/i.test(token.text) || isPaddedQuantity(token));
}

/**
 * Returns the quantity of an item that prints no unit price. An unmarked number counts only when most items have
 * one and some are 1, since "12 GA WIRE" starts with a number too.
 */
export function findColumnQuantity(
  item: DescribedItem,
  items: DescribedItem[],
  columns: Columns,
): NumberToken | undefined {
  const labelledCount = findLabelledCount(item);
  if (labelledCount) return labelledCount;
  const counts = items.flatMap((other) => findCount(other) ?? []);
  const hasCountColumn = 2 * counts.length > items.length && counts.some(({ number }) => number.value === 1);
  const isLineNumber = counts.length > 2 && counts.every(({ number }, index) => number.value === index + 1);
  const count = findCount(item);
  const isMarked = count && (isPaddedQuantity(count) || /^\d+ ?X [A-Z]/i.test(item.descriptionRow.text));
  return (
    findUnderHeading(item, columns) ?? ((hasCountColumn && !isLineNumber) || isMarked ? count : undefined)
  );
}

/** True when the figure that was taken for the unit price, such as "2.00", is under the quantity heading. */
export function isPriceInQuantityColumn(item: DescribedItem, columns: Columns): boolean {
  const tokens = item.candidate.pricing?.tokens ?? [];
  return (
    tokens.length === 1 &&
    /\.00$/.test(joinTokens(tokens)) &&
    findUnderHeading(item, columns) === tokens[0] &&
    !columns.headings.some(({ text }) => /PRICE|U\/P|EACH|RATE/i.test(text))
  );
}
