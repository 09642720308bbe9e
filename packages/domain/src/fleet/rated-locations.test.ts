import { expect, test } from 'vitest';
import { isRated } from './rated-locations';
import { EMPTY_STOCK } from './stock-totals';

const NO_PENALTIES = { penalty_a: 0, penalty_b: 0, penalty_c: 0 };

test('an empty location that lost no points is not rated', () => {
  expect(isRated(NO_PENALTIES, EMPTY_STOCK)).toBe(false);
});

test('a location that was emptied by its losses is rated', () => {
  expect(isRated({ ...NO_PENALTIES, penalty_a: 40 }, EMPTY_STOCK)).toBe(true);
});

test('a location that holds only unpriced parts is rated', () => {
  expect(isRated(NO_PENALTIES, { ...EMPTY_STOCK, hasStock: true })).toBe(true);
});
