const MONTH_NAMES = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const MONTH = `(?<month>${MONTH_NAMES.join('|')})[A-Z]*`;
/** Recognition may drop the space before a time that follows. */
const YEAR = String.raw`(?<year>(?:20)?\d\d)(?=\d?\d:\d\d|[^\d/:-]|$)`;

const DATE_PATTERNS = [
  String.raw`(?<![\d/-])(?<year>20\d\d)([/.-])(?<month>\d\d)\2(?<day>\d\d)`,
  String.raw`(?<![\d/.-])(?<month>\d\d?)([/.-])(?<day>\d\d?)\2${YEAR}`,
  String.raw`(?<!\d)(?<day>\d\d?)[ -]?${MONTH}[ ,-]*${YEAR}`,
  String.raw`${MONTH}\.? ?(?<day>\d\d?)[ ,]+${YEAR}`,
].map((source) => new RegExp(source));

/** These rows print a date that is not the day of the sale. */
const OTHER_DATE_PATTERN = /EXPIR|\bDUE\b|RETURN|POLICY|VALID|UNTIL/;

function parseDate({ year = '', month = '', day = '' }: Record<string, string>): string | undefined {
  const first = MONTH_NAMES.indexOf(month) + 1 || Number(month);
  const second = Number(day);
  // Numbers are read month first unless that is impossible. Dates are only compared, so a wrong order is harmless.
  const [monthNumber, dayNumber] = first > 12 ? [second, first] : [first, second];
  if (monthNumber < 1 || monthNumber > 12 || dayNumber < 1 || dayNumber > 31) return undefined;
  const formatPart = (value: number): string => String(value).padStart(2, '0');
  return `20${year.slice(-2)}-${formatPart(monthNumber)}-${formatPart(dayNumber)}`;
}

/** Returns the first date printed in `rowTexts`, as YYYY-MM-DD. */
export function findPurchaseDate(rowTexts: string[]): string | undefined {
  return rowTexts
    .map((text) => text.toUpperCase())
    .filter((text) => !OTHER_DATE_PATTERN.test(text))
    .flatMap((text) => DATE_PATTERNS.map((pattern) => parseDate(pattern.exec(text)?.groups ?? {})))
    .find((date) => date !== undefined);
}
