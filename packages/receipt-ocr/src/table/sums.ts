import { calculateSum } from '@fti/domain/primitives/statistics';
import { joinWords, type PrintedRow, type Word } from '../layout/printed-rows';
import { toCents } from '../parsing/amounts';
import { getGap } from '../text-box';
import { parseFigure, parseMoney } from './figures';
import { getChargeLabel, getSumLabel, isDiscountLabel, type ChargeLabel, type SumLabel } from './labels';

/** An amount of money that is not the price of goods. */
export interface LabelledAmount {
  label: SumLabel | ChargeLabel | 'discount';
  cents: number;
  y: number;
}

const MAX_LABEL_DISTANCE_TEXT_HEIGHTS = 2.5;
/** Each further adjustment doubles the number of targets, and so the chance of meeting one by coincidence. */
const MAX_ADJUSTMENTS = 7;

function getLabel(text: string): LabelledAmount['label'] | undefined {
  if (/TAXABLE|WEIGHT/i.test(text)) return undefined;
  return getSumLabel(text) ?? (isDiscountLabel(text) ? 'discount' : getChargeLabel(text));
}

/** Returns the nearest text to the left of `amount`, unless another amount lies between. */
function findTextBefore(row: PrintedRow, amount: Word): string | undefined {
  const words = row.words.slice(0, row.words.indexOf(amount));
  const ownWords = words.slice(words.findLastIndex(({ text }) => parseMoney(text)) + 1);
  return row.phrases
    .map((phrase) => joinWords(phrase.words.filter((word) => ownWords.includes(word))).text)
    .findLast((text) => /[A-Z]{3}|S&H/i.test(text) && !/^\W*(USD|CAD)\W*$/.test(text));
}

function findTextNear(rows: PrintedRow[], amount: Word): string[] {
  return rows
    .filter(({ y, height }) => Math.abs(amount.y - y) < MAX_LABEL_DISTANCE_TEXT_HEIGHTS * height)
    .flatMap(({ phrases }) =>
      phrases.filter((phrase) => getGap(phrase, amount) < 0 && !parseFigure(phrase.words.at(-1)?.text ?? '')),
    )
    .map(({ text }) => text);
}

/** Returns the sums, taxes and charges in `rows`, whose labels are to their left or above them. */
export function listLabelledAmounts(rows: PrintedRow[]): LabelledAmount[] {
  return rows.flatMap((row, rowIndex) =>
    row.words.flatMap((word, index) => {
      const figure = parseMoney(word.text);
      if (!figure || row.words[index + 1]?.text === '%') return [];
      const textsAbove = findTextNear(rows.slice(Math.max(0, rowIndex - 2), rowIndex).reverse(), word);
      const textBefore = findTextBefore(row, word) ?? '';
      // A label may wrap, and end level with its amount.
      const isLabelEnd = /^WITH /i.test(textBefore);
      const label = [isLabelEnd ? `TOTAL ${textBefore}` : textBefore, ...textsAbove]
        .map(getLabel)
        .find(Boolean);
      const sign = /^(CR|-)$/.test(row.words[index + 1]?.text ?? '') ? -1 : 1;
      return label ? [{ label, cents: sign * toCents(figure.value), y: row.y }] : [];
    }),
  );
}

/** Returns the distinct amounts with one of `labels`. A payment stub or a second page repeats them. */
export function listCents(amounts: LabelledAmount[], ...labels: LabelledAmount['label'][]): number[] {
  const labelled = amounts.filter(({ label, cents }) => labels.includes(label) && cents !== 0);
  return [...new Set(labelled.map(({ label, cents }) => (label === 'discount' ? -Math.abs(cents) : cents)))];
}

/** Returns the sum of every subset of the taxes, charges and discounts, since a printed sum may include any. */
function listAdjustments(amounts: LabelledAmount[]): number[] {
  return listCents(amounts, 'tax', 'charge', 'discount')
    .slice(0, MAX_ADJUSTMENTS)
    .reduce((sums, cents) => [...sums, ...sums.map((sum) => sum + cents)], [0]);
}

/**
 * Returns the figures that the goods may add up to, the most likely first. A sum among the items, which lie
 * from `top` to `bottom`, is only that of a page or a section.
 */
export function listGoodsTargets(amounts: LabelledAmount[], top: number, bottom: number): number[] {
  const outerAmounts = amounts.filter(({ y }) => y < top || y > bottom);
  const subtotals = listCents(amounts, 'subtotal');
  const sums = [...listCents(outerAmounts, 'subtotal'), ...listCents(outerAmounts, 'total')];
  if (subtotals.length > 1) sums.push(calculateSum(subtotals));
  return listAdjustments(amounts).flatMap((adjustment) => sums.map((sum) => sum - adjustment));
}

/** Returns the last printed subtotal, or else the total, less the taxes and charges that are printed above it. */
export function findGoodsCents(amounts: LabelledAmount[]): number | undefined {
  const sum =
    amounts.findLast(({ label }) => label === 'subtotal') ?? amounts.find(({ label }) => label === 'total');
  const amountsAbove = amounts.filter(({ y }) => sum && y < sum.y);
  return sum && sum.cents - calculateSum(listCents(amountsAbove, 'tax', 'charge'));
}

/** Returns the largest printed total, preferring those that `goodsCents` and the adjustments explain. */
export function findTotalCents(amounts: LabelledAmount[], goodsCents: number): number | undefined {
  const totals = listCents(amounts, 'total').sort((first, second) => Math.abs(second) - Math.abs(first));
  const adjustments = listAdjustments(amounts);
  return (
    totals.find((total) => total !== goodsCents && adjustments.includes(total - goodsCents)) ?? totals[0]
  );
}
