import { ENGLISH_CARDINALS } from './spoken-numbers';
import { DENOMINATORS } from './tokenizer';

// Regular expression sources for the spellings that `tokenizeText` reads as one number.
const MIXED_NUMBER_SEPARATOR = '(?: ?- ?| +)';
/** The whole number of "1-1/2" or "1 1/2", but not the gauge of "#8 1/2" or the schedule of "sch 40 1/2". */
const WHOLE_PART = `(?:^|[^#.\\d/])(?:\\d+-|[1-3]?\\d${MIXED_NUMBER_SEPARATOR})`;
/** A digit or a decimal point. The period in "no.4" is not one. */
const NUMERIC_CHARACTER = '(?:\\d|[^a-wyz]\\.)';
const OTHER_NUMBER_WORDS: ReadonlyMap<string, number> = new Map([
  ['quarter', 0.25],
  ['half', 0.5],
  ['single[ -](?:pole|gang)', 1],
  ['double[ -](?:pole|gang)', 2],
  ['triple[ -](?:pole|gang)', 3],
]);
/** `tokenizeText` rounds a fraction to 6 decimals. */
const ROUNDING_TOLERANCE = 1e-4;

/** The lookbehind follows `source`, because a leading one would run at every character of the text. */
function excludePrefix(source: string, prefixes: string[]): string {
  return `${source}(?<!(?:${prefixes.join('|')})${source})`;
}

/** Returns "3/4" for 0.75, or undefined when `value` has no such spelling. */
function formatFraction(value: number): string | undefined {
  const denominator = Array.from(DENOMINATORS).find(
    (candidate) => Math.abs(value * candidate - Math.round(value * candidate)) < ROUNDING_TOLERANCE,
  );
  return denominator === undefined ? undefined : `${Math.round(value * denominator)}/${denominator}`;
}

/** Matches `digits` except inside a longer number or a fraction: "2" is not in "12", "1/2" or "2-1/4". */
function buildIntegerSource(digits: string): string {
  const value = Number(digits);
  const numerators = DENOMINATORS.has(value)
    ? Array.from({ length: value }, (_, index) => `\\D${index}/`)
    : [];
  const denominators = Array.from(DENOMINATORS).filter((denominator) => denominator > value);
  const excludedSuffixes = [
    '\\.?\\d',
    `${MIXED_NUMBER_SEPARATOR}(?<=${WHOLE_PART})[1357]/\\d`,
    ...denominators.map((denominator) => `/${denominator}(?!\\d)`),
  ];
  const source = digits.replace(/\B(?=(?:\d{3})+$)/g, ',?');
  return `${excludePrefix(source, [NUMERIC_CHARACTER, ...numerators])}(?:\\.0+)?(?!${excludedSuffixes.join('|')})`;
}

function listDecimalSources(whole: string, decimals: string): string[] {
  const hasWhole = whole !== '0';
  const decimal = `\\.${decimals}`;
  const fraction = formatFraction(Number(`0.${decimals}`));
  const sources = [
    `${hasWhole ? excludePrefix(whole + decimal, ['\\d']) : excludePrefix(decimal, ['[1-9]0*', '[a-wyz]'])}0*`,
  ];
  if (fraction && hasWhole)
    sources.push(excludePrefix(whole + MIXED_NUMBER_SEPARATOR + fraction, ['[#\\d]']));
  else if (fraction) sources.push(excludePrefix(fraction, ['\\d', WHOLE_PART]));
  return sources.map((source) => `${source}(?!\\d)`);
}

/** Returns a source for each numeric spelling of the number term `term`. */
export function listNumberSources(term: string): string[] {
  const [whole = '', decimals] = term.split('.');
  return decimals === undefined ? [buildIntegerSource(whole)] : listDecimalSources(whole, decimals);
}

/** Returns a source for each word that stands for the number term `term`. */
export function listNumberWords(term: string): string[] {
  return [...ENGLISH_CARDINALS, ...OTHER_NUMBER_WORDS].flatMap(([word, number]) =>
    String(number) === term ? word : [],
  );
}

/** `source` matches `text`. If that starts with a number, the result does not match inside a larger one. */
export function anchorNumberStart(source: string, text: string): string {
  if (!/^\d/.test(text)) return source;
  return excludePrefix(source, [NUMERIC_CHARACTER, '\\d/', ...(/^\d+\//.test(text) ? [WHOLE_PART] : [])]);
}
