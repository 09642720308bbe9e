import { expect, test } from 'vitest';
import { calculateUnitCost, calculateValue, validateUnitCost } from './money';

test('200 for 0.89 are worth 0.89', () => {
  expect(calculateValue(200, calculateUnitCost(0.89, 200)).toNumber()).toBe(0.89);
});

test('a seventh decimal in a cost is refused', () => {
  expect(validateUnitCost(0.1234567)).toBe('The cost can have at most 6 decimals');
});
