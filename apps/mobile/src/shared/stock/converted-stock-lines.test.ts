import { RowStore } from '@fti/domain/rows/row-store';
import { expect, test } from 'vitest';
import { resolveStockLines, toBinLines } from './stock-lines';

const rows = new RowStore();
rows.putRow('products', {
  id: 'rolls',
  unit: 'roll',
  replaced_by: 'feet',
  conversion: { qty: 1, replacement_qty: 100 },
});
rows.putRow('products', { id: 'feet', unit: 'ft', replaced_by: null });
rows.putRow('bins', {
  id: 'bin',
  location_id: 'van',
  product_id: 'feet',
  quantity: 500,
  replaced_by: null,
  count_variances: [],
});
const draftLines = [{ productId: 'rolls', binId: null, qty: 2 }];

test('a draft from before a change of unit still reads in rolls', () => {
  expect(resolveStockLines(rows, 'van', draftLines)).toMatchObject([
    { product: { unit: 'roll' }, onHand: 5 },
  ]);
});

test('a draft of 2 rolls takes 200 ft', () => {
  expect(toBinLines(resolveStockLines(rows, 'van', draftLines))).toMatchObject([{ bin_id: 'bin', qty: 200 }]);
});
