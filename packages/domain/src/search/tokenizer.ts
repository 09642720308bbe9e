import { replaceHomophones, replaceSpokenNumbers } from './spoken-numbers';
import { ABBREVIATIONS, STOP_WORDS, UNIT_SUFFIXES } from './trade-terms';

/** Sizes use powers of two and motors use the rest. "12/2" cable and a "45/5" capacitor are two numbers. */
export const DENOMINATORS: ReadonlySet<number> = new Set([2, 3, 4, 5, 6, 8, 16, 32, 64]);
/** From here up, a number and a space before a fraction is a schedule or an angle: "sch 40 1/2", "90 3/4". */
const SPACED_WHOLE_NUMBER_LIMIT = 40;

const FRACTION_PATTERN = /(?:([#.]?)(\d+)( ?- ?| +))?(\d+)\/(\d+)/g;
const TOKEN_PATTERN = /\d*\.\d+|\d+|[a-z\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+|["'°]/g;
/** Words of a spoken query that name nothing. Each needs a word after it, since "con" also starts "contactor". */
const FILLER_PATTERNS = [
  /^(?:i need|need|gimme|i want|give me|get me|looking for|necesito|busco|dame)(?: (?:an?|some|una?))? (?=\S)/,
  /(?:^| )(?:(?:de|del|para|con|por)(?: (?:el|la|los|las))?|number|numero|size|model|from|that|your|please)(?= \S)/g,
  / (?:over|plus|slash|dash|mas|sobre)(?= [\d.])/g,
];

/** Folds accents, typographic marks and fraction characters to ASCII. Letters of other scripts stay. */
function foldCharacters(text: string): string {
  if (!/[^ -~]/.test(text)) return text;
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[™®]/g, ' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/⁄/g, '/')
    .replace(/[“”]/g, '"')
    .replace(/[‘’′ʼ]/g, "'")
    .replace(/[‐-―]/g, '-')
    .replace(/×/g, 'x')
    .replace(/μ/g, 'u');
}

/** Returns `text` in lower case, without accents and without the apostrophes inside words. */
export function foldText(text: string): string {
  const foldedText = foldCharacters(text).toLowerCase();
  return foldedText.includes("'") ? foldedText.replace(/([a-z])'/g, '$1') : foldedText;
}

/** "non-fused" is one word, so that "fused" does not match it. */
function joinCompounds(text: string): string {
  return text
    .replace(/\bhot water (?:heater|tank)/g, 'water heater')
    .replace(/\b(non(?=.(?:fus|prog|metal))|horse(?=.power)|micro(?=.farad))[ -](?=[a-z])/g, '$1');
}

/** Rewrites "1/2" as "0.5" and "1-1/2" as "1.5". In "#8 1/2", the 8 is a gauge and stays apart. */
function replaceFractions(text: string): string {
  if (!text.includes('/')) return text;
  return text.replace(FRACTION_PATTERN, (match, ...groups: (string | undefined)[]) => {
    const [prefix = '', whole = '', separator = '', numerator, denominator] = groups;
    const fraction = Number(numerator) / Number(denominator);
    if (fraction >= 1 || !DENOMINATORS.has(Number(denominator))) return match;
    const isMixedNumber = prefix === '' && (separator === '-' || Number(whole) < SPACED_WHOLE_NUMBER_LIMIT);
    if (isMixedNumber) return ` ${(Number(whole) + fraction).toFixed(6)} `;
    return `${prefix}${whole} ${fraction.toFixed(6)} `;
  });
}

/** Removes thousands separators, possessives, the ending of "3/8ths", and the marks in "o.d.", "a/c" and "in.3". */
function removePunctuation(text: string): string {
  return text
    .replace(/(\d),(?=\d{3}(?!\d))/g, '$1')
    .replace(/([a-z])'s\b|(\/\d+)ths?\b/g, '$1$2')
    .replace(/\b([a-z])[./]([a-z])\b/g, '$1$2')
    .replace(/([a-wyz])\./g, '$1 ');
}

/** Returns the form in which part of a SKU or barcode is compared: lower case, without dashes or spaces. */
export function compactCode(code: string): string {
  return code.toLowerCase().replace(/[\s_-]/g, '');
}

export function singularizeWord(word: string): string {
  if (word.length <= 3 || !word.endsWith('s') || /(ss|us)$/.test(word)) return word;
  if (word.length > 4 && word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(ch|sh|ss|x)es$/.test(word) ? -2 : -1);
}

/** Whether `term`, from `tokenizeText`, is a number. Numbers match only exactly. */
export function isNumberTerm(term: string): boolean {
  return /^[\d.]/.test(term);
}

/** Returns undefined for a token that carries no meaning. */
function normalizeToken(token: string, previousToken: string): string | undefined {
  if (isNumberTerm(token)) return token.includes('.') ? String(Number(token)) : token;
  const word = singularizeWord(token);
  const unit = isNumberTerm(previousToken) ? UNIT_SUFFIXES.get(word) : undefined;
  const term = unit ?? ABBREVIATIONS.get(word) ?? word;
  // A fractional size is in inches unless it names another unit, so `1/2` equals `1/2"`.
  if (term === 'inch' && previousToken.includes('.')) return undefined;
  return STOP_WORDS.has(term) || /["'°]/.test(term) ? undefined : term;
}

function normalizeText(text: string): string {
  return replaceSpokenNumbers(joinCompounds(removePunctuation(foldCharacters(text).toLowerCase())));
}

function splitTerms(normalizedText: string): string[] {
  const tokens: string[] = replaceFractions(normalizedText).match(TOKEN_PATTERN) ?? [];
  return tokens
    .map((token, index) => normalizeToken(token, tokens[index - 1] ?? ''))
    .filter((term) => term !== undefined);
}

/**
 * Splits a title into canonical terms, in order: numbers as decimals, words in the singular, and shorthand in
 * full. `1-1/2" Ells` gives `['1.5', 'elbow']`. A change to its results needs a new `INDEX_VERSION`.
 */
export function tokenizeText(text: string): string[] {
  return splitTerms(normalizeText(text));
}

/** Like `tokenizeText`, without the filler of speech: "I need a", "codo de cobre", "40 over 5". */
export function tokenizeQuery(query: string): string[] {
  return splitTerms(
    FILLER_PATTERNS.reduce(
      (text, pattern) => text.replace(pattern, ' '),
      normalizeText(replaceHomophones(query)),
    ),
  );
}
