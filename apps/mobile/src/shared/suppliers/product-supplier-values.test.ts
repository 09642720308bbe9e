import { RowStore } from '@fti/domain/rows/row-store';
import { expect, test } from 'vitest';
import {
  buildInitialValues,
  buildSupplierEdit,
  countErasedPartNumbers,
  keepStoredValues,
} from './product-supplier-values';

const rows = new RowStore();
for (const id of ['north', 'harbor']) rows.putRow('suppliers', { id, archived: false });
rows.putRow('product_suppliers', { id: 'elbow', supplier_id: 'north', part_number: 'N-1', pack_size: 10 });
rows.putRow('product_suppliers', { id: 'tee', supplier_id: 'harbor', part_number: 'H-2', pack_size: 5 });

function buildEdit(productIds, editedValues) {
  const initialValues = buildInitialValues(rows, productIds);
  return buildSupplierEdit(rows, productIds, initialValues, { ...initialValues, ...editedValues });
}

test('a pack size for several parts carries no supplier or part number', () => {
  expect(buildEdit(['elbow', 'tee'], { packSize: '25' })).toEqual({
    lines: [
      { product_id: 'elbow', pack_size: 25 },
      { product_id: 'tee', pack_size: 25 },
    ],
  });
});

test('a supplier for several parts keeps their pack sizes', () => {
  expect(buildEdit(['elbow', 'tee'], { supplierId: 'harbor' })).toEqual({
    supplier_id: 'harbor',
    lines: [{ product_id: 'elbow', pack_size: 10 }, { product_id: 'tee' }],
  });
});

test('only the part numbers of another supplier count as erased', () => {
  expect(countErasedPartNumbers(rows, buildEdit(['elbow', 'tee'], { supplierId: 'harbor' }))).toBe(1);
});

test('kept part numbers move to the new supplier', () => {
  const edit = keepStoredValues(rows, buildEdit(['elbow', 'tee'], { supplierId: 'harbor' }), 'part_number');

  expect(edit.lines[0]).toMatchObject({ product_id: 'elbow', part_number: 'N-1' });
});

test("emptying one part's pack size clears only that", () => {
  expect(buildEdit(['elbow'], { packSize: '' })).toEqual({
    lines: [{ product_id: 'elbow', pack_size: null }],
  });
});
