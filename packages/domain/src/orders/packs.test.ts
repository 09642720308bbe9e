import { expect, test } from 'vitest';
import { RowStore } from '../rows/row-store';
import { describePacks, roundUpToPacks } from './packs';

test.each([
  // supplier's pack size, barcode pack sizes, quantity, description, rounded quantity
  [10, [], 40, '4 packs of 10', 40],
  [10, [], 31, undefined, 40],
  [10, [], 0.5, undefined, 10],
  [null, [10, 50], 100, '2 packs of 50', 100],
  [null, [10, 25], 25, '1 pack of 25', 25],
  [null, [50, 10], 12, undefined, 20],
  [12, [10], 20, undefined, 24],
  [1, [10], 7, undefined, 7],
  [null, [], 7.5, undefined, 7.5],
])(
  'with the pack size %s and barcode packs %j, %d is %s and rounds to %d',
  (pack_size, barcodeSizes, quantity, expectedText, expectedQuantity) => {
    const product = {
      id: 'product',
      extra_barcodes: barcodeSizes.map((pack_quantity) => ({ pack_quantity })),
    };
    const rows = new RowStore();
    rows.putRow('product_suppliers', { id: product.id, pack_size });

    expect(describePacks(rows, product, quantity)).toBe(expectedText);
    expect(roundUpToPacks(rows, product, quantity)).toBe(expectedQuantity);
  },
);
