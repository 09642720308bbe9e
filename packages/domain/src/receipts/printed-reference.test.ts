import { expect, test } from 'vitest';
import { guessJobNumber, isSameReference, listJobNumberSpellings } from './printed-reference';

const PURCHASE_ORDER_REFERENCE = 'Northside Pipe · PO-2701-7K3F9';

test.for([
  ['PO-2701-7K3F9', PURCHASE_ORDER_REFERENCE],
  ['2701-7k3f9', PURCHASE_ORDER_REFERENCE],
  ['P0-27O1-7K3F9', PURCHASE_ORDER_REFERENCE],
  ['PO 2701 7K3F9', PURCHASE_ORDER_REFERENCE],
  ['PO-2701-7K3F9 / VAN 2', PURCHASE_ORDER_REFERENCE],
  ['77', 'Summit PO 77'],
  ['PO#77', 'PO 77'],
])('%s names the order %s', ([printedText, reference]) => {
  expect(isSameReference(printedText, reference)).toBe(true);
});

test.for([
  ['2701', PURCHASE_ORDER_REFERENCE],
  ['PO-2701-7K3F8', PURCHASE_ORDER_REFERENCE],
  ['NORTHSIDE', PURCHASE_ORDER_REFERENCE],
  ['2', 'Van 2 restock'],
  ['177', 'PO 77'],
])('%s does not name the order %s', ([printedText, reference]) => {
  expect(isSameReference(printedText, reference)).toBe(false);
});

test('a job number may follow a label', () => {
  expect(listJobNumberSpellings('Job # 4471')).toEqual(['Job # 4471', '4471']);
});

test.for([
  ['JOB 4471', '4471'],
  ['WO-12', 'WO-12'],
  ['PO-2612-6C2VN', undefined],
  ['TRUCK STOCK', undefined],
])('the reference %s is offered as the job %s', ([printedText = '', expectedNumber]) => {
  expect(guessJobNumber(printedText)).toBe(expectedNumber);
});
