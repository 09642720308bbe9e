import { expect, test } from 'vitest';
import type { Order } from '../rows/orders';
import { isLateOrder } from './delivery';

test.each([
  ['sent', '2027-03-08T15:00:00.000Z', false],
  ['sent', '2027-03-08T15:00:00.001Z', true],
  ['partially_received', '2027-03-09T00:00:00.000Z', true],
  ['closed', '2027-03-09T00:00:00.000Z', false],
])('at status %s and time %s, lateness of an order sent on March 1 is %s', (status, now, expected) => {
  expect(isLateOrder({ status, sent_at: '2027-03-01T15:00:00.000Z' } as Order, now)).toBe(expected);
});
