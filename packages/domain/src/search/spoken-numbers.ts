/** Maps each word to its position in `words` times `step`, plus `first`. Spellings of one number are joined by "/". */
function assignValues(words: string, first: number, step: number): [string, number][] {
  return words
    .split(' ')
    .flatMap((spellings, index) =>
      spellings.split('/').map((word): [string, number] => [word, first + index * step]),
    );
}

export const ENGLISH_CARDINALS: ReadonlyMap<string, number> = new Map([
  ...assignValues('zero one two three four five six seven eight nine ten eleven twelve', 0, 1),
  ...assignValues('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13, 1),
  ...assignValues('twenty thirty forty/fourty fifty sixty seventy eighty ninety/nineties/ninty', 20, 10),
]);
const CARDINALS: ReadonlyMap<string, number> = new Map([
  ...ENGLISH_CARDINALS,
  ...assignValues('cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce', 0, 1),
  ...assignValues('quince dieciseis diecisiete dieciocho diecinueve veinte veintiuno veintidos', 15, 1),
  ...assignValues('veintitres veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve', 23, 1),
  ...assignValues('treinta cuarenta cincuenta sesenta setenta ochenta noventa', 30, 10),
  ...assignValues('cien/ciento doscientos trescientos cuatrocientos quinientos', 100, 100),
  ...assignValues('seiscientos setecientos ochocientos novecientos', 600, 100),
]);
const MULTIPLIERS: ReadonlyMap<string, number> = new Map([
  ['hundred', 100],
  ['thousand', 1000],
  ['mil', 1000],
]);
/** Voltages, speeds and a box, which are said in two halves: "four forty", "ten seventy five". */
const PAIRED_NUMBERS: ReadonlySet<string> = new Set(
  '110 115 120 125 220 230 240 250 277 370 440 460 480 825 1075 1550 1625 1725 3450'.split(' '),
);
const DENOMINATORS_BY_WORD: ReadonlyMap<string, number> = new Map([
  ...assignValues('half/media/medio third/tercio quarter/fourth/forth/cuarto fifth/quinto sixth/sexto', 2, 1),
  ...assignValues('eighth/eigth/eights/octavo sixteenth/dieciseisavo', 8, 8),
]);
/** The other denominators are also ordinals or nouns: "Third Street", "filter media". */
const UNAMBIGUOUS_DENOMINATOR_PATTERN = /^(?:half|quarter|eighth|sixteenth)$/;

const UNIT = '(?:inch(?:es)?|pulgadas?|horse(?:power)?|hp|caballos?|tons?|toneladas?|gallons?|galon(?:es)?)';
const CARDINAL = `(?:${Array.from(CARDINALS.keys()).join('|')})\\b`;
const DENOMINATOR = Array.from(DENOMINATORS_BY_WORD.keys()).join('|');
const NUMERATOR = 'an?|una?|one|three|five|seven|nine|eleven|thirteen|fifteen|tres|cinco|siete|[1357]';

/** Most titles have no spoken number, and one test rules out all the replacements. */
const SPOKEN_PATTERN = new RegExp(
  `\\b(?:${CARDINAL}|${DENOMINATOR}|single|double|triple|pulgada|tonelada|caballo|(?:and|y) \\d/)`,
);
const FRACTION_PATTERN = new RegExp(
  `(\\b(?:and|y|de|por) )?(?:(?<![\\w/.])(${NUMERATOR})[ -])?\\b(${DENOMINATOR})s?\\b(?: (?:of an?|an?|de)(?= ${UNIT}))?(?=([ -]${UNIT}\\b)?)`,
  'g',
);
/** A 90 or a schedule 40 is often followed by its size: "ninety two inch" is not 92 inches. */
const NUMBER_BEFORE_SIZE_PATTERN = /\b(?:ninety|(?:schedule|sch) (?:forty|eighty))(?= \w+ inch)/g;
const CARDINAL_RUN_PATTERN = new RegExp(
  `\\b(?:(?:point|punto) (?:oh )?)?${CARDINAL}(?:[ -](?:(?:hundred|thousand|mil)\\b(?: and(?= ${CARDINAL}))?|(?:(?:y|point|punto) )?(?:oh )?${CARDINAL}))*`,
  'g',
);
/** "2 and 1/2", "2 inch and 1/2" or "inch and 1/2", but neither "1/2 inch and 3/4" nor "1 inch and 3/4 inch". */
const MIXED_NUMBER_PATTERN = new RegExp(
  `(?:(?<![\\d./])(\\d+)|(?<!\\d[ -]?)\\b(?=${UNIT}))[ -]?(${UNIT})?[ -](?:and?|n|y)[ -]+(0\\.\\d+|[1357]/(?:2|4|8|16)\\b)(?=([ -]*${UNIT})?)`,
  'g',
);

function replaceFraction(
  match: string,
  ...[conjunction = '', numerator, word = '', unit]: (string | undefined)[]
): string {
  const count = numerator === undefined ? 1 : (CARDINALS.get(numerator) ?? (Number(numerator) || 1));
  const denominator = DENOMINATORS_BY_WORD.get(word) ?? 1;
  const isCounted = numerator !== undefined && !/^\d/.test(numerator);
  if (!UNAMBIGUOUS_DENOMINATOR_PATTERN.test(word) && !isCounted && !unit && !conjunction) return match;
  // In "three half inch elbows", the three counts elbows.
  if (count >= denominator) return `${conjunction}${count} ${(1 / denominator).toFixed(6)}`;
  return `${conjunction}${(count / denominator).toFixed(6)}`;
}

/** Returns the largest power of ten that divides `number`. A following word below it is added: 40, then 5. */
function findLowestPlace(number: number): number {
  return number >= 20 ? ([1000, 100, 10].find((place) => number % place === 0) ?? 0) : 0;
}

/** "forty five five" gives 45 and 5. */
function parseCardinals(words: string[]): number[] {
  const numbers: number[] = [];
  for (const word of words) {
    const last = numbers.at(-1) ?? 0;
    const multiplier = MULTIPLIERS.get(word);
    const value = word === 'oh' ? 0 : CARDINALS.get(word);
    if (multiplier) numbers.splice(-1, 1, last + (last % 1000) * (multiplier - 1));
    else if (value === undefined) continue;
    else if (value > 0 && value < findLowestPlace(last)) numbers.splice(-1, 1, last + value);
    else numbers.push(value);
  }
  return numbers;
}

function replaceCardinalRun(run: string): string {
  const [wholeNumbers = [], decimals] = run
    .split(/point|punto/)
    .map((part) => parseCardinals(part.split(/[ -]/)));
  const text = wholeNumbers
    .join(' ')
    .replace(/\b(\d) 0 (\d)\b/g, (_match, hundreds: string, units: string) => `${hundreds}0${units}`)
    .replace(/\b(\d+) (?=(\d\d)\b)/g, (match, first: string, second: string) =>
      PAIRED_NUMBERS.has(first + second) ? first : match,
    );
  return decimals ? `${text || '0'}.${decimals.join('')}` : text;
}

function replaceMixedNumber(
  match: string,
  ...[whole = '1', unit = '', fraction = '', secondUnit]: (string | undefined)[]
): string {
  if (unit && secondUnit) return match;
  const [numerator, denominator = 1] = fraction.split('/');
  return `${(Number(whole) + Number(numerator) / Number(denominator)).toFixed(6)} ${unit}`;
}

/**
 * Rewrites the English and Spanish number words of lower-case `text` in digits, with fractions as decimals:
 * "forty five five" is "45 5", and "inch and a half" and "pulgada y media" are 1.5 inches.
 */
export function replaceSpokenNumbers(text: string): string {
  if (!SPOKEN_PATTERN.test(text)) return text;
  return text
    .replace(FRACTION_PATTERN, replaceFraction)
    .replace(/\bsingle(?=[ -](?:pole|gang))|\b(?:an|una?)(?= (?:inch|pulgada|tonelada|caballo|polo))/g, '1')
    .replace(/\bdouble(?=[ -](?:pole|gang))/g, '2')
    .replace(/\btriple(?=[ -](?:pole|gang))/g, '3')
    .replace(NUMBER_BEFORE_SIZE_PATTERN, '$& ')
    .replace(CARDINAL_RUN_PATTERN, replaceCardinalRun)
    .replace(MIXED_NUMBER_PATTERN, replaceMixedNumber);
}

/**
 * Repairs the numbers that dictation writes as other words before a unit: "for inch", "to pole". In "3/4 to inch and
 * a quarter", the "to" is meant.
 */
export function replaceHomophones(query: string): string {
  return query
    .replace(/\btoo?(?= (?:inch(?! and)|ton|gallon|pole|gang|by)\b)/gi, 'two')
    .replace(/\bfore?(?= (?:inch(?! and)|ton|by)\b)/gi, 'four')
    .replace(/\bate(?= (?:inch|foot|by)\b)/gi, 'eight');
}
