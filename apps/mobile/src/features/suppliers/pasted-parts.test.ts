import { expect, test } from 'vitest';
import { parsePastedParts } from './pasted-parts';

const PRODUCTS = [
  { id: 'elbow', sku: 'PEX-EL' },
  { id: 'ring', sku: '0017' },
];

test('reads spreadsheet rows under a header, and keeps leading zeros', () => {
  expect(parsePastedParts('Our SKU\tTheirs\tPack\r\npex-el\t00,42\t10\r\n0017\t\t\r\n', PRODUCTS)).toEqual({
    lines: [{ product_id: 'elbow', part_number: '00,42', pack_size: 10 }, { product_id: 'ring' }],
    problems: [],
  });
});

test.each([
  ['"0017","A,1",10', 'A,1'],
  ['0017\t"1/2"" EL"\t10', '1/2" EL'],
  ['0017\t1/2" EL\t10', '1/2" EL'],
])('reads the quotation marks of %j', (text, expectedPartNumber) => {
  expect(parsePastedParts(text, PRODUCTS)).toEqual({
    lines: [{ product_id: 'ring', part_number: expectedPartNumber, pack_size: 10 }],
    problems: [],
  });
});

test.each([
  ['0017,"A\nPEX-EL,B', 'Row 1: A quotation mark is missing or misplaced'],
  ['17,A,1', 'Row 1: No part has the SKU "17"'],
  ['0017,A,1,000', 'Row 1: It has more than three columns'],
  ['0017\tA\t2.5', 'Row 1: Enter the pack size as a whole number from 1 to 100000'],
  [`0017\t${'A'.repeat(65)}`, 'Row 1: The part number is too long'],
])('reports the row %j', (text, expectedProblem) => {
  expect(parsePastedParts(text, PRODUCTS)).toEqual({ lines: [], problems: [expectedProblem] });
});
