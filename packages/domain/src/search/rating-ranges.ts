import { foldText, tokenizeText } from './tokenizer';

const NUMBER = '\\d+(?:[ -]\\d/\\d+|[/.]\\d+)?';
/** Lengths are left out, because "1/2 to 3/4 in." usually names the two ends of a fitting. */
const UNIT = '(?:tons?|hp|mfd|uf)';
const RANGE_PATTERN = new RegExp(`(${NUMBER})(?: ?${UNIT})? ?(?:to|thru|-) ?(${NUMBER}[ -]?${UNIT})\\b`, 'g');
/** No text has it in a term. */
const SEPARATOR = '~';

/** Returns one term for each range of ratings in `title`: "3-1/2 to 5 ton" gives "3.5~5~ton". */
export function listRangeTerms(title: string): string[] {
  return Array.from(foldText(title).matchAll(RANGE_PATTERN), ([, low = '', high = '']) => [
    ...tokenizeText(low),
    ...tokenizeText(high),
  ])
    .filter(([low, high]) => Number(low) < Number(high))
    .map((parts) => parts.join(SEPARATOR));
}

export function isRangeTerm(term: string): boolean {
  return term.includes(SEPARATOR);
}

/** Whether `rangeTerm` is in `unit`, and includes `value`. */
export function isInRange(rangeTerm: string, value: number, unit: string | undefined): boolean {
  const [low, high, rangeUnit] = rangeTerm.split(SEPARATOR);
  return unit === rangeUnit && Number(low) <= value && value <= Number(high);
}
