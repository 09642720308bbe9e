import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatQuantity, parseDecimal, sumQuantities, validateQuantity } from './quantity';

const anyQuantity = fc.integer({ min: 1, max: 9_999_999_999 }).map((hundredths) => hundredths / 100);

test('sums are exact', () => {
  expect(sumQuantities([0.3, -0.1, -0.1, -0.1])).toBe(0);
});

test('every quantity with two decimals is valid', () => {
  fc.assert(
    fc.property(
      anyQuantity,
      (quantity) => void expect(validateQuantity(quantity, 'positive')).toBeUndefined(),
    ),
  );
});

test('a formatted quantity parses back unchanged', () => {
  fc.assert(
    fc.property(
      anyQuantity,
      (quantity) => void expect(parseDecimal(formatQuantity(quantity))).toBe(quantity),
    ),
  );
});

test.for([
  ['1,35', 1.35],
  ['1.35', 1.35],
  ['.5', 0.5],
  [' 12 ', 12],
])('"%s" parses as %d', ([text, expected]) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.for(['', 'two', '1,234', '1,234.50', '1e3', '-1', '0x10'])('"%s" is not a decimal', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});
