import { expect, test } from 'vitest';
import { isSameUnit } from './units';

test.each([
  ['EA', 'each'],
  ['ea.', 'Pcs'],
  ['Feet', 'ft.'],
  ['lin. ft.', 'foot'],
  ['rolls', 'RL'],
  ['Box(es)', 'boxes'],
  ['CS', 'cases'],
  ['lbs', 'pound'],
  ['inches', 'in'],
  [' Sticks ', 'stick'],
])('%s and %s are one unit', (left, right) => {
  expect(isSameUnit(left, right)).toBe(true);
});

test.each([
  ['roll', 'ft'],
  ['bag', 'each'],
  ['box', 'case'],
  ['ft', 'sq ft'],
  ['box of 10', 'box of 100'],
  ['2.5 gal', '25 gal'],
])('%s and %s are different units', (left, right) => {
  expect(isSameUnit(left, right)).toBe(false);
});
