import { expect, test } from 'vitest';
import { encodeShelfLabel, parseShelfLabel } from './shelf-label';

const LOCATION_ID = '0b7e4c52-91af-4d3e-8a60-5f2c1d9e7b34';

test.for(['A1', 'a1', 'Top rack / 50% (left)', 'Cajón 棚 🔧'])('the shelf %s survives Caps Lock', (code) => {
  const typedText = encodeShelfLabel(LOCATION_ID, code).toLowerCase();

  expect(parseShelfLabel(typedText)).toEqual({ locationId: LOCATION_ID, code });
});

test('a label has only letters and digits', () => {
  expect(encodeShelfLabel(LOCATION_ID, 'Cajón #2/b')).toMatch(/^[A-Z0-9]+$/);
});

test.for([
  '',
  'SHELF-BRACKET-12',
  encodeShelfLabel(LOCATION_ID, ''),
  `${encodeShelfLabel(LOCATION_ID, 'A')}FF`,
])('"%s" is not a shelf label', (text) => {
  expect(parseShelfLabel(text)).toBeUndefined();
});
