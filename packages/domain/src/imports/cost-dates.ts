import { DateTime } from 'luxon';
import type { ImportRecord } from '../wire/import-fields';

const TIME_PATTERN = /[T ]\d\d?:\d\d.*$/;
/** A spreadsheet's date without its format: days since `SERIAL_EPOCH`. */
const SERIAL_PATTERN = /^\d{5}$/;
const SERIAL_EPOCH = DateTime.utc(1899, 12, 30);
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'yyyyMMdd', 'MMM d yy', 'MMMM d yy', 'd MMM yy', 'd MMMM yy'];
/** luxon's `yy` also reads a year of four digits. */
const AMBIGUOUS_FORMATS = ['M d yy', 'd M yy'];

/** The epoch milliseconds of each readable date in a column, under one order of day and month. */
export type DateReading = Map<string, number>;

function readDates(texts: ReadonlySet<string>, formats: readonly string[]): DateReading {
  const options = { locale: 'en-US', zone: 'utc' };
  const parsers = formats.map((format) => DateTime.buildFormatParser(format, options));
  const reading: DateReading = new Map();
  for (const text of texts) {
    const date = parsers
      .map((parser) => DateTime.fromFormatParser(text, parser, options))
      .find(({ isValid }) => isValid);
    if (date) reading.set(text, date.toMillis());
    else if (SERIAL_PATTERN.test(text))
      reading.set(text, SERIAL_EPOCH.plus({ days: Number(text) }).toMillis());
  }
  return reading;
}

function getDateText({ cost_date = '' }: ImportRecord): string {
  return cost_date
    .replace(TIME_PATTERN, '')
    .replace(/[-/., ]+/g, ' ')
    .trim();
}

/** Returns both readings of the date column, or only one when a date such as 20/11/2026 rules out the other. */
export function listDateReadings(records: readonly ImportRecord[]): DateReading[] {
  const texts = new Set(records.map(getDateText));
  const readings = AMBIGUOUS_FORMATS.map((format) => readDates(texts, [...UNAMBIGUOUS_FORMATS, format]));
  const maxDateCount = Math.max(...readings.map((reading) => reading.size));
  return readings.filter((reading) => reading.size === maxDateCount);
}

/** Returns the records that may be the latest: those without a date, and those with the last one in any reading. */
export function listLatestRecords(
  records: readonly ImportRecord[],
  readings: readonly DateReading[],
): ImportRecord[] {
  const texts = records.map(getDateText);
  const lastTimes = readings.map((reading) =>
    texts.reduce((lastTime, text) => Math.max(lastTime, reading.get(text) ?? -Infinity), -Infinity),
  );
  return records.filter((record) =>
    readings.some((reading, index) => {
      const time = reading.get(getDateText(record));
      return time === undefined || time === lastTimes[index];
    }),
  );
}
