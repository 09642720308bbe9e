import { expect, test } from 'vitest';
import type { Bin } from '../rows/stock';
import { calculateRestockQuantity } from './restock';

test.each([
  ['fills to the maximum', 2, 3, 10, 8],
  ['includes a bin exactly at its minimum', 3, 3, 10, 7],
  ['skips a bin just above its minimum', 3.01, 3, 10, 0],
  ['fills to twice the minimum when there is no maximum', 1, 3, null, 5],
  ['rounds a fraction up', 2.75, 3, 10, 8],
  ['adds no unit for a floating-point residue', 1.4, 2, 4.4, 3],
  ['is 0 for a full bin whose maximum equals its minimum', 3, 3, 3, 0],
  ['is 0 for an empty bin without levels', 0, 0, null, 0],
])('the restock quantity %s', (_name, quantity, min_level, max_level, expected) => {
  expect(calculateRestockQuantity({ quantity, min_level, max_level, archived: false } as Bin)).toBe(expected);
});
