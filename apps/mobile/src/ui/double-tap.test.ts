import { expect, test } from 'vitest';
import { isDoubleTap } from './double-tap';

const FIRST_TAP = { pageX: 100, pageY: 700, timestamp: 5000 };

test('a quick second tap near the first is a double tap', () => {
  expect(isDoubleTap(FIRST_TAP, { pageX: 106, pageY: 695, timestamp: 5180 })).toBe(true);
});

test.for([
  ['a later tap at the same point', { ...FIRST_TAP, timestamp: 5500 }],
  ['a quick tap on an adjacent key', { pageX: 100, pageY: 730, timestamp: 5120 }],
  ["a screen reader's press, which has no coordinates,", {}],
])('%s is not a double tap', ([, secondTap]) => {
  expect(isDoubleTap(FIRST_TAP, secondTap)).toBe(false);
});
