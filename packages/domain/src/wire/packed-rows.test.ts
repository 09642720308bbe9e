import { expect, test } from 'vitest';
import { deriveId } from '../primitives/ids';
import { packRows, unpackRows } from './packed-rows';

const [PRODUCT_ID, FIRST_ID, SECOND_ID] = ['product', 'first', 'second'].map((name) => deriveId(name));
const ROWS = {
  products: [{ id: PRODUCT_ID, name: 'Elbow', extra_barcodes: [{ barcode: '1' }] }],
  movements: [
    { id: FIRST_ID, product_id: PRODUCT_ID, issue_id: null, note: 'Text', qty_delta: 0 },
    { id: SECOND_ID, product_id: PRODUCT_ID, issue_id: FIRST_ID, note: FIRST_ID, qty_delta: -1.5 },
  ],
};

test('packed rows unpack to the same rows', () => {
  expect(unpackRows(JSON.parse(JSON.stringify(packRows(ROWS))))).toEqual(ROWS);
});

test('each id is written once', () => {
  expect(packRows(ROWS).ids).toBe([PRODUCT_ID, FIRST_ID, SECOND_ID].join('').replaceAll('-', ''));
});
