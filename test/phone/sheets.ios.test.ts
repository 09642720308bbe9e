import { expect, test } from '@jest/globals';
import { openSecondSheet } from './support/actions';
import { fillField, findButton, listSheets, press } from './support/screen';

test('a second sheet is an overlay, because UIKit refuses a second modal', async () => {
  await openSecondSheet();

  expect(listSheets().map((sheet) => sheet.type)).toEqual(['Modal', 'RNSFullWindowOverlay']);
});

test('saving in the second sheet closes both', async () => {
  await openSecondSheet();

  await fillField('Label', 'Unit 9');
  await press('Save property');

  await findButton('Issue 1 to Unit 9');
  expect(listSheets().length).toBe(0);
});
