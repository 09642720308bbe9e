import { countLetters, joinWords, type Phrase, type PrintedRow, type Word } from '../layout/printed-rows';
import { getGap, getSpan } from '../text-box';
import type { Column, ColumnRole } from './column';
import { isUnitName, parseFigure, parseMoney } from './figures';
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

function buildColumns({ row, quantity, price, amount, discount }: Product): Column[] {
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
  const [description] = otherPhrases
    .filter((phrase) => guessRole(phrase) !== 'unit')
    .sort((first, second) => countLetters(second) - countLetters(first));
  return [
    ...[...roleByWord].flatMap(([word, role]) => (word ? [{ ...getSpan([word]), role }] : [])),
    ...otherPhrases.map((phrase) => ({
      ...getSpan([phrase]),
      role: phrase === description ? 'description' : guessRole(phrase),
    })),
  ].sort((first, second) => first.left - second.left);
}

/**
 * Finds the columns of a table whose header is missing or illegible. They are those of the row that multiplies
 * out in the same positions as most others.
 */
export function inferColumns(rows: PrintedRow[]): Column[] | undefined {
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
  return best && buildColumns(best.product);
}
