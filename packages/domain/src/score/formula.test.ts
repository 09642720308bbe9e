import Big from 'big.js';
import { expect, test } from 'vitest';
import { getScoreBand } from './band';
import { calculateScore } from './formula';
import { formatPenalty, type Score } from './penalties';

function calculateCase({ adjusted = '0', stock = '1000', issueCount = 0, receiptCount = 0 }): Score {
  return calculateScore({
    adjustedValue: new Big(adjusted),
    stockValue: new Big(stock),
    issueCount,
    receiptCount,
  });
}

test('the score is 100 less the three penalties', () => {
  expect(calculateCase({ adjusted: '42', issueCount: 2, receiptCount: 1 })).toEqual({
    score: 80,
    penalty_a: 4.2,
    penalty_b: 6,
    penalty_c: 10,
  });
});

test.for([
  { adjusted: '399', expected: 39.9 },
  { adjusted: '400', expected: 40 },
  { adjusted: '401', expected: 40 },
])('adjusting $adjusted of 1000 makes A $expected', ({ adjusted, expected }) => {
  expect(calculateCase({ adjusted }).penalty_a).toBe(expected);
});

test.for([
  { issueCount: 9, expected: 27 },
  { issueCount: 10, expected: 30 },
  { issueCount: 11, expected: 30 },
])('$issueCount issues make B $expected', ({ issueCount, expected }) => {
  expect(calculateCase({ issueCount }).penalty_b).toBe(expected);
});

test.for([
  { receiptCount: 2, expected: 20 },
  { receiptCount: 3, expected: 30 },
  { receiptCount: 4, expected: 30 },
])('$receiptCount receipts make C $expected', ({ receiptCount, expected }) => {
  expect(calculateCase({ receiptCount }).penalty_c).toBe(expected);
});

test('all three caps together give 0', () => {
  expect(calculateCase({ adjusted: '9000', issueCount: 50, receiptCount: 50 }).score).toBe(0);
});

test('with no stock value, any adjusted value makes A 40', () => {
  expect(calculateCase({ adjusted: '0.000001', stock: '0' }).penalty_a).toBe(40);
});

test('with no stock value and nothing adjusted, A is 0', () => {
  expect(calculateCase({ stock: '0' }).penalty_a).toBe(0);
});

test.for([
  { adjusted: '105', stock: '1000', expected: 90 },
  { adjusted: '115', stock: '1000', expected: 89 },
  { adjusted: '105.000001', stock: '1000', expected: 89 },
  // A double cannot tell this total from 89.5.
  { adjusted: '1050000000.00000001', stock: '10000000000', expected: 89 },
])('adjusting $adjusted of $stock rounds half up to $expected', ({ adjusted, stock, expected }) => {
  expect(calculateCase({ adjusted, stock }).score).toBe(expected);
});

test.for([
  { score: 69, expected: 'red' },
  { score: 70, expected: 'amber' },
  { score: 89, expected: 'amber' },
  { score: 90, expected: 'green' },
])('a score of $score is $expected', ({ score, expected }) => {
  expect(getScoreBand(score)).toBe(expected);
});

test('a penalty below a tenth of a point is not shown as 0', () => {
  expect(formatPenalty(0.0042)).toMatch(/^−0[.,]004$/);
});
