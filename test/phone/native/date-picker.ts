// Android's date dialog, and iOS's calendar view.
import { beforeEach } from '@jest/globals';
import { fireEvent } from '@testing-library/react-native';
import { defineReactModule, PLATFORM } from '../support/native-registry';
import { getTopLayer, press, waitUntil } from '../support/screen';

/** The options of Android's open dialog, and the function that resolves its promise. */
let dialog;

beforeEach(() => {
  dialog = undefined;
});

defineReactModule('RNCDatePicker', () => ({
  open: (options) => new Promise((resolve) => (dialog = { options, resolve })),
}));

// The library requires these when it loads.
for (const name of ['RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  defineReactModule(name, () => ({}));

function getCalendar() {
  return getTopLayer().UNSAFE_getByType('RNDateTimePicker');
}

/** Returns the instant that the open picker shows. */
export function findShownDate() {
  return waitUntil(() => new Date(PLATFORM === 'android' ? dialog.options.value : getCalendar().props.date));
}

function closeDialog(result) {
  dialog.resolve(result);
  dialog = undefined;
}

/** Chooses a day and confirms it. Both systems keep the shown time of day, in the device's time zone. */
export async function chooseDay(year, month, day) {
  const date = await findShownDate();
  date.setFullYear(year, month - 1, day);
  const result = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
  if (PLATFORM === 'android') return closeDialog({ action: 'dateSetAction', ...result });
  fireEvent(getCalendar(), 'change', { nativeEvent: result });
  await press(new RegExp(`^Use .* ${day}, ${year}$`));
}

export async function cancelDatePicker() {
  await findShownDate();
  if (PLATFORM === 'android') closeDialog({ action: 'dismissedAction' });
  else await press('Close');
}
