import type { ImportRecord } from '../wire/import-fields';
import type { DateReading } from './date-readings';

/** Returns the records that may be the latest: those without a date, and those with the last one in any reading. */
export function listLatestRecords(
  records: readonly ImportRecord[],
  readings: readonly DateReading[],
): ImportRecord[] {
  const lastDates = readings.map((reading) =>
    records
      .map(({ cost_date = '' }) => reading.get(cost_date) ?? '')
      .reduce((lastDate, date) => (date > lastDate ? date : lastDate), ''),
  );
  return records.filter(({ cost_date = '' }) =>
    readings.some((reading, index) => {
      const date = reading.get(cost_date);
      return date === undefined || date === lastDates[index];
    }),
  );
}
