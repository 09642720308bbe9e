import { DateTime } from 'luxon';

export const DAY_ORDERS = ['month_first', 'day_first'] as const;
export type DayOrder = (typeof DAY_ORDERS)[number];

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+ ?(Z|[+-]\d\d:?\d\d)$/;
const TIME_PATTERN = /[T ]\d\d?:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
/** A spreadsheet's date without its format: days since `SERIAL_EPOCH`. */
const SERIAL_PATTERN = /^\d{5}$/;
const SERIAL_EPOCH = DateTime.utc(1899, 12, 30);
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'yyyyMMdd', 'MMM d yy', 'MMMM d yy', 'd MMM yy', 'd MMMM yy'];
/** luxon's `yy` also reads a year of four digits. */
const AMBIGUOUS_FORMATS: Record<DayOrder, string> = { month_first: 'M d yy', day_first: 'd M yy' };

/**
 * Returns a function that reads a date as other programs write it, and gives YYYY-MM-DD or undefined. A time with an
 * offset gives its date in `timeZone`.
 */
export function createDateParser(dayOrder: DayOrder, timeZone: string): (text: string) => string | undefined {
  const options = { locale: 'en-US', zone: 'utc' };
  const parsers = [...UNAMBIGUOUS_FORMATS, AMBIGUOUS_FORMATS[dayOrder]].map((format) =>
    DateTime.buildFormatParser(format, options),
  );

  function parseDateTime(text: string): DateTime | undefined {
    if (INSTANT_PATTERN.test(text))
      return DateTime.fromISO(text.replace(' ', 'T').replace(' ', ''), { zone: timeZone });
    const dateText = text
      .replace(TIME_PATTERN, '')
      .replace(WEEKDAY_PATTERN, '')
      .replace(/[-/., ]+/g, ' ')
      .trim();
    if (SERIAL_PATTERN.test(dateText)) return SERIAL_EPOCH.plus({ days: Number(dateText) });
    for (const parser of parsers) {
      const dateTime = DateTime.fromFormatParser(dateText, parser, options);
      if (dateTime.isValid) return dateTime;
    }
    return undefined;
  }

  return (text) => parseDateTime(text.trim())?.toISODate() ?? undefined;
}
