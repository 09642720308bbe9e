import { RowStore } from '@fti/domain/rows/row-store';
import { expect, test } from 'vitest';
import { MAX_SEGMENT_CHARACTERS, readSegment, serializeSegments } from './segment-format';

function restoreRows(segmentJsons) {
  const rows = new RowStore();
  for (const json of segmentJsons) readSegment(JSON.parse(json), rows);
  return rows;
}

test('rows of one table keep their own columns', () => {
  const rows = [
    { id: '1', label: 'Unit 4B' },
    { id: '2', gate_codes: [1, 2], label: null },
    { id: '3', label: '"Annex"' },
  ];

  const segmentJsons = serializeSegments(rows.map((row) => ({ table: 'members', row })));

  expect(restoreRows(segmentJsons).listRows('members')).toStrictEqual(rows);
});

test('rows with the same columns keep their own tables', () => {
  const row = { id: '1', name: 'Warehouse' };

  const segmentJsons = serializeSegments([
    { table: 'locations', row },
    { table: 'drop_offs', row },
  ]);

  expect(restoreRows(segmentJsons).listTables()).toEqual(['locations', 'drop_offs']);
});

test('an oversized row gets a segment of its own', () => {
  const rows = ['', 'x'.repeat(MAX_SEGMENT_CHARACTERS), ''].map((label, index) => ({
    id: String(index),
    label,
  }));

  const segmentJsons = serializeSegments(rows.map((row) => ({ table: 'members', row })));

  expect(segmentJsons.map((json) => restoreRows([json]).listRows('members'))).toEqual(
    rows.map((row) => [row]),
  );
});

test('a row that was stored before a column was added reads with its default', () => {
  const rows = new RowStore();

  readSegment([{ table: 'products', columns: ['id'] }, ['elbow']], rows);

  expect(rows.getRow('products', 'elbow').distinct_from_ids).toEqual([]);
});
