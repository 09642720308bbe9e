import { Info } from 'luxon';
import { buildMatchKey, SPREADSHEET_PRECISION } from './cells';
import { MultiMap } from './multi-map';

// A spreadsheet that opens a CSV file takes some text for numbers and dates, and saves it in another form:
// 00420 as 420, 1E5 as 1.00E+05, 10-24 as 24-Oct or 10/24/2027.

const MONTH_LOCALES = ['cs', 'da', 'de', 'en', 'es', 'fr', 'it', 'nb', 'nl', 'pl', 'pt', 'ro', 'sv', 'tr'];
const NUMBER_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/;
const DATE_PATTERN =
  /^(?:(\d{1,4})[-/. ]+(\d{1,4})|(\d{1,2})[-/. ]*(\p{L}{3,})\.?|(\p{L}{3,})[-/. ]*(\d{1,4}))(?:[-/. ]+(\d{1,4}))?$/u;
const SAVED_VALUE_PATTERN = /^((0|[1-9]\d*)([.,]\d*[1-9])?|\d([.,]\d+)?E[+-]\d+|TRUE|FALSE)$/;
const SAVED_NUMERIC_DATE_PATTERN = /^(\d\d?[/.]\d\d?[/.](\d\d){1,2}|\d{4}-\d\d-\d\d)$/;
const SAVED_NAMED_DATE_PATTERN =
  /^(\d\d?(-|\/|\. ?)\p{L}\p{Ll}{2,3}\.?(-\d\d)?|\p{L}\p{Ll}{2,3}\.?[-/ ]\d\d)$/u;

/** A CSV export puts an apostrophe before text such as -5, and a workbook that is saved from it keeps that. */
const FORMULA_ESCAPE_PATTERN = /^'+(?=[=+\-@])/;
const SAVED_FORM_PATTERNS = [
  SAVED_VALUE_PATTERN,
  SAVED_NUMERIC_DATE_PATTERN,
  SAVED_NAMED_DATE_PATTERN,
  FORMULA_ESCAPE_PATTERN,
];

/** Text that a spreadsheet may take for a number, a fraction, a date or a time, such as (5), 1 1/2 or 3 A. */
const NUMERIC_CODE_PATTERN = /^[\d .,:/()+-]+( [AP]M?)?$/i;
/** How a spreadsheet shows such a value in a number or time format. */
const FORMATTED_VALUE_PATTERN = /^-?[\d.,:]+( [AP]M)?$/;
const LONG_NUMBER_PATTERN = /^\d{12,}$/;
/** A long number keeps this many digits once it has been saved in scientific notation. */
const SCIENTIFIC_DIGIT_COUNT = 6;

const ENGLISH_MONTHS = Info.months('short', { locale: 'en' });
const MONTH_NUMBERS = new Map(
  [
    ...MONTH_LOCALES.map((locale) => Info.months('short', { locale })),
    Info.months('long', { locale: 'en' }),
  ].flatMap((names) =>
    names.map((name, index): [string, number] => [name.toLowerCase().replace('.', ''), index + 1]),
  ),
);

/** Returns the two or three numbers of text that reads as a date, in the order written. A year loses its century. */
function parseDateParts(matchKey: string): number[] | undefined {
  const texts = DATE_PATTERN.exec(matchKey)?.slice(1).filter(Boolean);
  const parts = texts?.map((text) => MONTH_NUMBERS.get(text) ?? Number(text) % 100);
  return parts?.some(Number.isNaN) ? undefined : parts;
}

/** The order of day and month depends on the spreadsheet's locale, so the key has none. */
function buildDateKey(parts: readonly number[]): string {
  return `date:${parts
    .slice()
    .sort((left, right) => left - right)
    .join()}`;
}

/** Returns keys of which `text` shares at least one with each form in which a spreadsheet saves it. */
function listResaveKeys(text: string): string[] {
  const matchKey = buildMatchKey(text).replace(FORMULA_ESCAPE_PATTERN, '');
  if (/^\d+$/.test(matchKey)) return [stripLeadingZeros(matchKey)];
  if (NUMBER_PATTERN.test(matchKey)) return [String(Number(matchKey.replace(',', '.')))];
  const parts = parseDateParts(matchKey);
  if (!parts) return [matchKey];
  if (!SAVED_NUMERIC_DATE_PATTERN.test(text)) return [buildDateKey(parts)];
  // A date without a year is given the current one.
  const yearlessParts = /^\d{4}/.test(text) ? parts.slice(1) : parts.slice(0, 2);
  return [buildDateKey(parts), buildDateKey(yearlessParts)];
}

export function stripLeadingZeros(code: string): string {
  return code.replace(/^0+(?=\d+$)/, '');
}

/** Whether only a spreadsheet writes a code like `text`, such as "24-Oct". "2-Set" is a date only in Portuguese. */
export function isResavedDate(text: string): boolean {
  return SAVED_NAMED_DATE_PATTERN.test(text) && ENGLISH_MONTHS.includes(text.replace(/\P{L}/gu, ''));
}

function isRoundedAs(original: string, text: string): boolean {
  if (!LONG_NUMBER_PATTERN.test(original)) return false;
  const digits = stripLeadingZeros(original);
  return (
    text === digits.slice(0, SPREADSHEET_PRECISION).padEnd(digits.length, '0') ||
    Number(text) === Number(Number(digits).toPrecision(SCIENTIFIC_DIGIT_COUNT))
  );
}

export function isNumericCode(text: string): boolean {
  return NUMERIC_CODE_PATTERN.test(text);
}

/**
 * Whether `text` may be `original` in some other cell format, such as 11902 for the date 8-32. It compares only their
 * punctuation, so it is a reason to skip a row and never to match it.
 */
export function mayBeReformattedAs(original: string, text: string): boolean {
  if (!isNumericCode(original) || !FORMATTED_VALUE_PATTERN.test(text)) return false;
  const hasOtherPunctuation = original.replace(/\d/g, '') !== text.replace(/\d/g, '');
  const isTime = text.includes(':');
  return hasOtherPunctuation || isTime || isRoundedAs(original, text);
}

/** Whether a spreadsheet may have turned `original` into `text`. */
export function isResavedAs(original: string, text: string): boolean {
  if (isRoundedAs(original, text)) return true;
  const isSavedForm = SAVED_FORM_PATTERNS.some((pattern) => pattern.test(text));
  return isSavedForm && listResaveKeys(text).includes(listResaveKeys(original)[0] ?? '');
}

/** Whether two texts differ only in case, in spacing, or by what a spreadsheet did to one of them. */
export function isSameText(left: string, right: string): boolean {
  if (left === right || buildMatchKey(left) === buildMatchKey(right)) return true;
  return isResavedAs(left, right) || isResavedAs(right, left);
}

/** Finds items by a text of theirs, compared with `isSameText`. */
export class TextIndex<Item> {
  private readonly itemsByKey = new MultiMap<Item>();

  constructor(
    private readonly getText: (item: Item) => string,
    items: Iterable<Item> = [],
  ) {
    for (const item of items) this.addItem(item);
  }

  addItem(item: Item): void {
    for (const key of listResaveKeys(this.getText(item))) this.itemsByKey.addValue(key, item);
  }

  findItems(text: string): Item[] {
    const items = new Set(listResaveKeys(text).flatMap((key) => this.itemsByKey.getValues(key)));
    return Array.from(items).filter((item) => isSameText(this.getText(item), text));
  }
}
