import type { DescribedItem } from './descriptions';
import { isOperator, isQuantity } from './pricing';
import type { Columns } from './sections';
import type { NumberToken } from './tokens';

const MAX_UNLABELLED_QUANTITY = 99;

function findUnderHeading({ candidate }: DescribedItem, { headings }: Columns): NumberToken | undefined {
  const heading =
    headings.find(({ text }) => /^SHI?P/i.test(text)) ??
    headings.find(({ text }) => /^([QAO]TY|QUANTITY)/i.test(text));
  const margin = candidate.row.height / 2;
  return (
    heading &&
    candidate.labelTokens
      .filter(isQuantity)
      .find(({ left, right }) => left < heading.right + margin && right > heading.left - margin)
  );
}

/** Returns a small whole number that has its own cell before the amount, or starts the description's row. */
function findCount({ candidate, descriptionRow }: DescribedItem): NumberToken | undefined {
  const cell = candidate.labelTokens.at(-1);
  const token =
    cell?.isAlone && /^[1-9]\d?$/.test(cell.text)
      ? cell
      : descriptionRow.tokens.find(({ text }) => !/^\D$/.test(text));
  return token &&
    isQuantity(token) &&
    /^\d+X?$/i.test(token.text) &&
    token.number.value <= MAX_UNLABELLED_QUANTITY
    ? token
    : undefined;
}

/**
 * Returns the quantity of an item that prints no unit price. A leading number counts only when most items have
 * one and some are 1, since "12 GA WIRE" starts with a number too.
 */
export function findColumnQuantity(
  item: DescribedItem,
  items: DescribedItem[],
  columns: Columns,
): NumberToken | undefined {
  const counts = items.flatMap((other) => findCount(other) ?? []);
  const hasCountColumn = 2 * counts.length > items.length && counts.some(({ number }) => number.value === 1);
  const [first, second, third] = item.descriptionRow.tokens;
  const isMarked = /^\d+X$/i.test(first?.text ?? '')
    ? /^[A-Z]/i.test(second?.text ?? '')
    : isOperator(second) && /^[A-Z]/i.test(third?.text ?? '');
  return findUnderHeading(item, columns) ?? (hasCountColumn || isMarked ? findCount(item) : undefined);
}
