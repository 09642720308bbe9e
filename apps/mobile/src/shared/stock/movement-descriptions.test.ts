import { RowStore } from '@fti/domain/rows/row-store';
import { expect, test } from 'vitest';
import { describeMovement, describeReversedQuantity } from './movement-descriptions';

const rows = new RowStore();
rows.putRow('drop_offs', { id: 'warehouse', is_open: true, name: 'Warehouse' });
rows.putRow('drop_offs', { id: 'closed', is_open: false, name: '' });
rows.putRow('properties', { id: 'duplicate', label: 'Unit 4-B', replaced_by: 'property' });
rows.putRow('properties', { id: 'property', label: 'Unit 4B', replaced_by: null });

const TRANSFER = { type: 'transfer_out', transfer_group: 'group', paired_location_id: 'warehouse' };
const REVERSAL = { reverses_movement_id: 'original', reason: 'mistake' };

test.for([
  ['Transferred to Warehouse', TRANSFER],
  ['Transferred to another location', { ...TRANSFER, paired_location_id: 'closed' }],
  ['Transfer reversed, back from Warehouse: mistake', { ...TRANSFER, ...REVERSAL, type: 'transfer_in' }],
  ['Delivery reversed: mistake', { ...REVERSAL, type: 'receive' }],
  ['Issued to Unit 4B', { type: 'issue', property_id: 'duplicate' }],
  ['Put back from Unit 4B', { type: 'issue', property_id: 'property', reverses_movement_id: 'original' }],
  ['Count updated for a late entry', { type: 'count_adjust', offsets_movement_id: 'late' }],
])('a movement reads "%s"', ([expected, fields]) => {
  const movement = { location_id: 'van', transfer_group: null, reverses_movement_id: null, ...fields };

  expect(describeMovement(rows, { movement })).toBe(expected);
});

test.for([
  ['issue', 0.3, undefined],
  ['issue', 0.1, '0.2 put back'],
  ['issue', 0, 'Undone'],
  ['adjust', 0, 'Reversed'],
])('an %s of 0.3 with %s remaining has the badge %s', ([type, unreversedQuantity, expected]) => {
  expect(describeReversedQuantity({ movement: { type, qty_delta: -0.3 }, unreversedQuantity })).toBe(
    expected,
  );
});
