import { RowStore } from '@fti/domain/rows/row-store';
import { expect, test } from 'vitest';
import {
  describeTotalQuantity,
  resolveStockLines,
  toBinLines,
  toStockLines,
  validateStockOnHand,
} from './stock-lines';

/** Elbows: 5 on shelf A and 3 on shelf B. Tubing: 50 ft on shelf C. Each bin's id is its shelf. */
function createRows(shelfBFields = {}) {
  const rows = new RowStore();
  rows.putRow('products', { id: 'elbow', name: 'Elbow', unit: 'each', replaced_by: null });
  rows.putRow('products', { id: 'tubing', name: 'Tubing', unit: 'ft', replaced_by: null });
  const bin = { location_id: 'van', archived: false, replaced_by: null, count_variances: [] };
  rows.putRow('bins', { ...bin, id: 'A', code: 'A', product_id: 'elbow', quantity: 5 });
  rows.putRow('bins', { ...bin, id: 'B', code: 'B', product_id: 'elbow', quantity: 3, ...shelfBFields });
  rows.putRow('bins', { ...bin, id: 'C', code: 'C', product_id: 'tubing', quantity: 50 });
  return rows;
}

const TUBING_LINE = { productId: 'tubing', binId: null, qty: 10 };

function buildElbowLine(qty, binId = null) {
  return { productId: 'elbow', binId, qty };
}

function getQuantitiesByBin(rows, line) {
  const binLines = toBinLines(resolveStockLines(rows, 'van', [line]));
  return Object.fromEntries(binLines.map(({ bin_id, qty }) => [bin_id, qty]));
}

test.for([
  [4, null, { A: 4 }],
  [6, null, { A: 5, B: 1 }],
  [2, 'B', { B: 2 }],
  [6.5, 'B', { B: 3, A: 3.5 }],
])('%d with chosen shelf %s are taken as %o', ([qty, binId, expectedQuantities]) => {
  expect(getQuantitiesByBin(createRows(), buildElbowLine(qty, binId))).toEqual(expectedQuantities);
});

test('parts that a count found missing are taken from the chosen empty bin, not from another shelf', () => {
  const count = {
    count_line_id: 'line',
    bin_id: 'B',
    counted_at: '2027-03-01T15:00:00.000Z',
    counted: 0,
    variance: -4,
  };
  const rows = createRows({ quantity: 0, count_variances: [count] });

  expect(getQuantitiesByBin(rows, buildElbowLine(4, 'B'))).toEqual({ B: 4 });
});

test('a shortage counts every shelf', () => {
  expect(validateStockOnHand(resolveStockLines(createRows(), 'van', [buildElbowLine(9)]))).toBe(
    'Only 8 on hand',
  );
});

test('a shortage among several parts names its part', () => {
  const lines = resolveStockLines(createRows(), 'van', [TUBING_LINE, buildElbowLine(9)]);

  expect(validateStockOnHand(lines)).toBe('Only 8 on hand: Elbow');
});

test("a command's lines from two shelves reopen as one line", () => {
  const binLines = [
    { bin_id: 'A', qty: 5 },
    { bin_id: 'B', qty: 1 },
  ];

  expect(toStockLines(createRows(), binLines)).toEqual([buildElbowLine(6, 'A')]);
});

test('quantities in different units are not added', () => {
  const lines = resolveStockLines(createRows(), 'van', [TUBING_LINE, buildElbowLine(4)]);

  expect(describeTotalQuantity(lines)).toBe('2 parts');
});
