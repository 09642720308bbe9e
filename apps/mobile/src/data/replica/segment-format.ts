import { ADDED_COLUMNS } from '@fti/domain/rows/added-columns';
import type { RowStore } from '@fti/domain/rows/row-store';
import type { TableName, Tables } from '@fti/domain/rows/tables';

/** Android cannot read a stored document over 2 MB. A larger row gets a segment of its own. */
export const MAX_SEGMENT_CHARACTERS = 256 * 1024;

interface SegmentHeader {
  table: TableName;
  columns: string[];
}

/** A header, then the values of each row that it describes. Naming the columns once halves a segment's size. */
export type Segment = (SegmentHeader | unknown[])[];

export interface TableRow {
  table: TableName;
  row: Tables[TableName];
}

/** Returns the JSON of as many segments as `tableRows` need. */
export function serializeSegments(tableRows: TableRow[]): string[] {
  const segments: string[][] = [];
  let characterCount = Infinity;
  let previousHeaderKey = '';
  for (const { table, row } of tableRows) {
    const valuesJson = JSON.stringify(Object.values(row));
    if (characterCount + valuesJson.length > MAX_SEGMENT_CHARACTERS) {
      segments.push([]);
      characterCount = 0;
      previousHeaderKey = '';
    }
    // A row that was pulled before a server upgrade can have other columns than a later row of its table.
    const header: SegmentHeader = { table, columns: Object.keys(row) };
    const headerKey = `${table}:${header.columns.join()}`;
    const json = headerKey === previousHeaderKey ? valuesJson : `${JSON.stringify(header)},${valuesJson}`;
    segments.at(-1)?.push(json);
    characterCount += json.length;
    previousHeaderKey = headerKey;
  }
  return segments.map((entries) => `[${entries.join()}]`);
}

/** Puts the rows of `segment` into `rows`, and returns how many there were. */
export function readSegment(segment: Segment, rows: RowStore): number {
  let header: SegmentHeader | undefined;
  let emptyRow: Record<string, unknown> = {};
  let rowCount = 0;
  for (const entry of segment) {
    if (!Array.isArray(entry)) {
      header = entry;
      emptyRow = {
        ...Object.fromEntries(header.columns.map((column) => [column, null])),
        ...ADDED_COLUMNS[header.table],
      };
    } else if (header) {
      // Copying an object is faster than adding its properties one by one.
      const row = { ...emptyRow };
      header.columns.forEach((column, index) => (row[column] = entry[index]));
      rows.putRow(header.table, row as unknown as Tables[TableName]);
      rowCount++;
    }
  }
  return rowCount;
}
