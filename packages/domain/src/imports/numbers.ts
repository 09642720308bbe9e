import type { DecimalMark } from '../wire/imports';
import { getCellText, type Cell } from './cells';

/** The value of a text under each decimal mark. It is NaN where that mark cannot apply. */
export type NumberReadings = Record<DecimalMark, number>;

const CURRENCY = String.raw`[a-z]{0,3}[$€£¥₹₩₱₪₺₽฿]|usd|cad|aud|nzd|eur|gbp|chf|mxn|brl|zar|inr|jpy|dkk|nok|sek|pln|czk|kr\.?|rs\.?|zł|kč`;
const CURRENCY_PATTERN = new RegExp(`^([-−+(]?) *(?:${CURRENCY}) *| *(?:${CURRENCY})(\\)?)$`, 'gi');
const NEGATIVE_PATTERN = /^[-−] *(.+)$|^\((.+)\)$|^(.+\d)-$/;

// Grouping needs a non-zero first digit and a last group of three, so "1,35" and "0,125" are never grouped.
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(?=\.?\d)(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?(e[+-]\d+)?$/i,
  ',': /^(?=,?\d)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?(e[+-]\d+)?$/i,
};

function parseUnsignedNumber(text: string, decimalMark: DecimalMark): number {
  const match = NUMBER_PATTERNS[decimalMark].exec(text);
  if (!match) return NaN;
  const [, integerPart = '', fraction = '', exponent = ''] = match;
  return Number(`0${integerPart.replace(/\D/g, '')}.${fraction}0${exponent}`);
}

/** Normalizing the whole text would also turn "2²" into "22". */
function replaceFullWidthCharacters(text: string): string {
  return text.replace(/[！-～]/g, (character) => character.normalize('NFKC'));
}

/** Parses a number that may have a currency sign, digit grouping, or an accountant's parentheses. */
export function parseNumberReadings(text: string): NumberReadings {
  if (/^\d+$/.test(text)) return { '.': Number(text), ',': Number(text) };
  const amountText = replaceFullWidthCharacters(text).replace(CURRENCY_PATTERN, '$1$2').replace(/^\+/, '');
  const unsignedText = amountText.replace(NEGATIVE_PATTERN, '$1$2$3');
  const sign = unsignedText === amountText ? 1 : -1;
  return {
    '.': sign * parseUnsignedNumber(unsignedText, '.'),
    ',': sign * parseUnsignedNumber(unsignedText, ','),
  };
}

export function listValidMarks(readings: NumberReadings): DecimalMark[] {
  return (['.', ','] as const).filter((decimalMark) => !Number.isNaN(readings[decimalMark]));
}

export function isAmbiguous(readings: NumberReadings): boolean {
  return readings['.'] !== readings[','] && listValidMarks(readings).length === 2;
}

export function isNumericCell(cell: Cell): boolean {
  return typeof cell === 'number' || listValidMarks(parseNumberReadings(getCellText(cell))).length > 0;
}

export interface NumberStyle {
  /** The only decimal mark that the unambiguous cells use, if there is exactly one. */
  decimalMark: DecimalMark | undefined;
  /** The index of the first cell whose value depends on the decimal mark, such as "1,250". */
  ambiguousIndex: number | undefined;
}

export function detectNumberStyle(cells: readonly Cell[]): NumberStyle {
  const usedMarks = new Set<DecimalMark | undefined>();
  let ambiguousIndex: number | undefined;
  cells.forEach((cell, index) => {
    if (typeof cell !== 'string') return;
    const readings = parseNumberReadings(getCellText(cell));
    const validMarks = listValidMarks(readings);
    if (validMarks.length === 1) usedMarks.add(validMarks[0]);
    else if (isAmbiguous(readings)) ambiguousIndex ??= index;
  });
  return { decimalMark: usedMarks.size === 1 ? Array.from(usedMarks)[0] : undefined, ambiguousIndex };
}
