import { expect, test } from 'vitest';
import { createCachedSort } from './cached-sort';

const sortNumbers = createCachedSort<number>((left, right) => left - right);

test('the input array is not modified', () => {
  const numbers = [2, 1];

  expect(sortNumbers(numbers)).toEqual([1, 2]);
  expect(numbers).toEqual([2, 1]);
});

test('the same input array returns the same result array', () => {
  const numbers = [2, 1];

  expect(sortNumbers(numbers)).toBe(sortNumbers(numbers));
});
