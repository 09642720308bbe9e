import { RowStore } from '@fti/domain/rows/row-store';
import { expect, test } from 'vitest';
import { MAX_SEGMENT_CHARACTERS, readSegment, serializeSegments } from './segment-format';

function restoreRows(segmentJsons) {
  const rows = new RowStore();
  for (const json of segmentJsons) readSegment(JSON.parse(json), rows);
  return rows;
}

test('rows of one table keep their own columns', () => {
  const properties = [
    { id: '1', label: 'Unit 4B' },
    { id: '2', gate_codes: [1, 2], label: null },
    { id: '3', label: '"Annex"' },
  ];

  const segmentJsons = serializeSegments(properties.map((row) => ({ table: 'properties', row })));

  expect(restoreRows(segmentJsons).listRows('properties')).toStrictEqual(properties);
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
  const properties = ['', 'x'.repeat(MAX_SEGMENT_CHARACTERS), ''].map((label, index) => ({
    id: String(index),
    label,
  }));

  const segmentJsons = serializeSegments(properties.map((row) => ({ table: 'properties', row })));

  expect(segmentJsons.map((json) => restoreRows([json]).listRows('properties'))).toEqual(
    properties.map((row) => [row]),
  );
});
