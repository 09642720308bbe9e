import { createDateParser, DAY_ORDERS } from '../primitives/parse-date';
import { isLocalDate, type LocalDate } from '../reports/period';

/** The date of each readable text in a column, under one order of day and month. */
export type DateReading = Map<string, LocalDate>;

/** Returns both readings of `texts`, month first, or only one when a date such as 20/11/2026 rules out the other. */
export function listDateReadings(texts: readonly (string | undefined)[], timeZone: string): DateReading[] {
  const distinctTexts = new Set(texts.filter((text) => text !== undefined));
  const readings = DAY_ORDERS.map((dayOrder) => {
    const parseDate = createDateParser(dayOrder, timeZone);
    const reading: DateReading = new Map();
    for (const text of distinctTexts) {
      const date = parseDate(text);
      if (date && isLocalDate(date)) reading.set(text, date);
    }
    return reading;
  });
  const maxDateCount = Math.max(...readings.map((reading) => reading.size));
  return readings.filter((reading) => reading.size === maxDateCount);
}
