import { expect, test } from 'vitest';
import { getDayEnd, getDayStart, validatePeriod } from './period';
import { buildPeriodPresets } from './period-presets';

const MS_PER_HOUR = 3_600_000;

test.each([
  ['2027-03-14', 'America/Chicago', 23],
  ['2027-11-07', 'America/Chicago', 25],
  ['2018-11-04', 'America/Sao_Paulo', 23],
])('%s in %s lasts %i hours', (date, timeZone, hourCount) => {
  expect(Date.parse(getDayEnd(date, timeZone)) - Date.parse(getDayStart(date, timeZone))).toBe(
    hourCount * MS_PER_HOUR,
  );
});

test("at 23:30 on a month's last day, this month is still that month", () => {
  expect(buildPeriodPresets('2027-04-01T04:30:00.000Z', 'America/Chicago')).toMatchObject({
    'This month': { from: '2027-03-01', to: '2027-03-31' },
    'Last month': { from: '2027-02-01', to: '2027-02-28' },
  });
});

test.each([
  ['2027-02-29', '2027-03-01', 'Enter the first day'],
  ['2027-03-01', '', 'Enter the last day'],
  ['2027-03-02', '2027-03-01', 'The first day cannot be after the last day'],
  ['2027-03-01', '2027-03-01', undefined],
])('the period %j to %j gives the message %j', (from, to, message) => {
  expect(validatePeriod({ from, to })).toBe(message);
});
