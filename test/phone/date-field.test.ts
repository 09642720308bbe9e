import { beforeEach, expect, test } from '@jest/globals';
import { cancelDatePicker, chooseDay, findShownDate } from './native/date-picker';
import { openRoute, signIn } from './support/actions';
import { organization } from './support/fixtures';
import { findButton, press } from './support/screen';

beforeEach(async () => {
  await signIn(organization.manager);
  openRoute('/movements');
  await press('Dates');
});

test("a period's days are chosen in the system's picker", async () => {
  await press('First day: Choose a day');
  await chooseDay(2026, 2, 1);
  await press(/^Last day: /);
  await chooseDay(2026, 2, 28);

  expect(await findButton('Show February 2026')).toBeEnabled();
});

test("the picker opens at the field's day in the device's time zone", async () => {
  await press('First day: Choose a day');
  await chooseDay(2026, 3, 8);

  await press('First day: Mar 8, 2026');

  expect((await findShownDate()).toDateString()).toBe('Sun Mar 08 2026');
});

test('cancelling the picker leaves the field empty', async () => {
  await press('First day: Choose a day');

  await cancelDatePicker();

  expect(await findButton('Enter the first day')).toBeDisabled();
});
