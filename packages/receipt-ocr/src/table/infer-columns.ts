import { countLetters, joinWords, type Phrase, type PrintedRow, type Word } from '../layout/printed-rows';
import { getGap, getSpan } from '../text-box';
import { isUsual, type Column, type ColumnRole } from './column';
import { isUnitName, parseFigure, parseMoney } from './figures';
import type { Header } from './headers';
import { isRemark } from './labels';
import { verifyProduct } from './pricings';

/** The words of a row that multiply out. */
interface Product {
  row: PrintedRow;
  quantity: Word;
  price: Word;
  amount: Word;
  discount?: Word;
}

const MAX_ROW_FIGURES = 12;
/** The table may start this many rows above the first that multiplies out. */
const MAX_LEADING_ROWS = 4;
/** In rows below the figures. */
const MAX_DESCRIPTION_DISTANCE = 2;

function listProducts(row: PrintedRow): Product[] {
  const figures = row.words.flatMap((word) => {
    const figure = parseFigure(word.text);
    return figure ? [{ word, figure }] : [];
  });
  const amount = figures.findLast(({ word }) => parseMoney(word.text));
  if (!amount || figures.length > MAX_ROW_FIGURES) return [];
  const factors = figures.slice(0, figures.indexOf(amount));
  return factors.flatMap((price, priceIndex) => {
    if (price.figure.decimalCount < 2) return [];
    return factors.flatMap((quantity, quantityIndex) => {
      if (quantity === price || (quantityIndex > priceIndex && quantity.figure.decimalCount > 0)) return [];
      return [undefined, ...factors.slice(priceIndex + 1).filter((factor) => factor !== quantity)]
        .filter((discount) =>
          verifyProduct(quantity.figure.value, price.figure, amount.figure.value, {
            discounts: discount ? [discount.figure] : [],
          }),
        )
        .slice(0, 1)
        .map((discount) => ({
          row,
          quantity: quantity.word,
          price: price.word,
          amount: amount.word,
          discount: discount?.word,
        }));
    });
  });
}

function guessRole(phrase: Phrase): ColumnRole {
  if (phrase.words.length > 1) return 'other';
  if (isUnitName(phrase.text)) return 'unit';
  return parseFigure(phrase.text) && !/^\d{5}/.test(phrase.text) ? 'other' : 'code';
}

function findWordiest(phrases: Phrase[]): Phrase | undefined {
  return phrases.toSorted((first, second) => countLetters(second) - countLetters(first))[0];
}

function buildColumns(
  { row, quantity, price, amount, discount }: Product,
  textBelow: Phrase | undefined,
): Column[] {
  const roleByWord = new Map<Word | undefined, ColumnRole>([
    [quantity, 'quantity'],
    [price, 'price'],
    [amount, 'amount'],
    [discount, 'discount'],
  ]);
  const otherPhrases = row.phrases
    .map(({ words }) => words.filter((word) => !roleByWord.has(word)))
    .filter((words) => words.length > 0)
    .map(joinWords);
  const ownText = findWordiest(otherPhrases.filter((phrase) => guessRole(phrase) !== 'unit'));
  const description = textBelow ?? ownText;
  const columns: Column[] = [
    ...[...roleByWord].flatMap(([word, role]) => (word ? [{ ...getSpan([word]), role }] : [])),
    ...otherPhrases
      .filter((phrase) => !description || getGap(phrase, description) >= 0)
      .map((phrase) => ({ ...getSpan([phrase]), role: guessRole(phrase) })),
  ];
  if (description) {
    // Text on a row of its own may run under the figures.
    const right = Math.min(
      description.right,
      ...columns.map(({ left }) => left).filter((left) => left > description.left),
    );
    columns.push({
      left: description.left,
      right,
      role: 'description',
      includesCode: textBelow !== undefined,
    });
  }
  return columns.sort((first, second) => first.left - second.left);
}

/** Returns the text under `row`, if that rather than `row` itself describes the item. */
function findTextBelow(row: PrintedRow, rows: PrintedRow[]): Phrase | undefined {
  const countWords = (phrase: Phrase | undefined): number =>
    phrase?.words.filter(({ text }) => /^[A-Z-]{3,},?$/i.test(text)).length ?? 0;
  const index = rows.indexOf(row);
  const below = rows
    .slice(index + 1, index + 1 + MAX_DESCRIPTION_DISTANCE)
    .find(({ text }) => !isRemark(text));
  const text = below && listProducts(below).length === 0 ? findWordiest(below.phrases) : undefined;
  const ownCount = Math.max(...row.phrases.map(countWords));
  return ownCount < 2 && countWords(text) >= ownCount && countWords(text) > 0 ? text : undefined;
}

/**
 * Stands in for a header that is missing or illegible, with one of no rows. Its columns are those of the row that multiplies
 * out in the same positions as most others.
 */
export function inferHeader(rows: PrintedRow[]): Header | undefined {
  const products = rows.flatMap(listProducts);
  const countAligned = ({ quantity, price }: Product): number =>
    products.filter((other) => getGap(other.quantity, quantity) < 0 && getGap(other.price, price) < 0).length;
  const isCell = ({ row, quantity }: Product): number =>
    Number(row.phrases.some(({ words }) => words.length === 1 && words[0] === quantity));
  const [best] = products
    .map((product) => ({ product, count: countAligned(product) }))
    .sort(
      (first, second) =>
        second.count - first.count ||
        isCell(second.product) - isCell(first.product) ||
        second.product.row.phrases.length - first.product.row.phrases.length ||
        second.product.quantity.left - first.product.quantity.left,
    );
  if (!best) return undefined;
  const itemRows = [...new Set(products.map(({ row }) => row))];
  const textsBelow = itemRows.flatMap((row) => findTextBelow(row, rows) ?? []);
  const textBelow = isUsual(textsBelow.length, itemRows.length) ? findWordiest(textsBelow) : undefined;
  const index = Math.max(0, rows.indexOf(itemRows[0] ?? best.product.row) - MAX_LEADING_ROWS);
  return { startIndex: index, endIndex: index, columns: buildColumns(best.product, textBelow) };
}
