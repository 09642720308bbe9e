import { expect, test } from 'vitest';
import { createAdjustValues } from './adjust-values';

const SAVED_REMOVAL = { direction: 'remove', amount: 3, reason: 'lost', note: 'Left on site' };

test('a saved draft is resumed', () => {
  expect(createAdjustValues(SAVED_REMOVAL, undefined, 0)).toEqual(SAVED_REMOVAL);
});

test('a found quantity overrides a saved removal', () => {
  expect(createAdjustValues(SAVED_REMOVAL, undefined, 2)).toEqual({
    direction: 'add',
    amount: 2,
    reason: 'found',
    note: '',
  });
});

test('a found quantity keeps the saved note about found parts', () => {
  const savedValues = { direction: 'add', amount: 1, reason: 'found', note: 'Under the seat' };

  expect(createAdjustValues(savedValues, undefined, 2)).toEqual({ ...savedValues, amount: 2 });
});
