import { ID_PATTERN } from '../primitives/ids';
import type { RowsByTable, TableName } from '../rows/tables';

const PACKED_ID_PATTERN = /(.{8})(.{4})(.{4})(.{4})(.{12})/g;

interface PackedTable {
  row_count: number;
  /** By column, the value of each row. */
  values: Record<string, unknown[]>;
  /** The same for the columns that hold UUIDs, as indexes into the ids. */
  id_indexes: Record<string, (number | null)[]>;
}

/**
 * Rows by column, with each id written once. Random ids are most of a compressed pull, and gzip finds no repeat that is
 * more than 32 kB back, so this is about half the size of the rows as objects.
 */
export interface PackedRows {
  /** The UUIDs, concatenated without hyphens. */
  ids: string;
  tables: { [Table in TableName]?: PackedTable };
}

/** The rows of one table must have the same columns. Returns undefined when there are no rows. */
export function packRows(rowsByTable: RowsByTable): PackedRows | undefined {
  const indexesById = new Map<string, number>();
  const isIdOrNull = (value: unknown): value is string | null =>
    value === null || (typeof value === 'string' && (indexesById.has(value) || ID_PATTERN.test(value)));
  function toIndex(id: string | null): number | null {
    if (id === null) return null;
    const index = indexesById.get(id) ?? indexesById.size;
    indexesById.set(id, index);
    return index;
  }

  const tables: PackedRows['tables'] = {};
  for (const [table, rows] of Object.entries(rowsByTable) as [TableName, object[]][]) {
    if (!rows[0]) continue;
    const packedTable: PackedTable = { row_count: rows.length, values: {}, id_indexes: {} };
    for (const column of Object.keys(rows[0])) {
      const values = rows.map((row) => (row as Record<string, unknown>)[column]);
      if (values.every(isIdOrNull)) packedTable.id_indexes[column] = values.map(toIndex);
      else packedTable.values[column] = values;
    }
    tables[table] = packedTable;
  }
  if (Object.keys(tables).length === 0) return undefined;
  return { ids: Array.from(indexesById.keys()).join('').replaceAll('-', ''), tables };
}

function unpackTable(ids: string[], { row_count, values, id_indexes }: PackedTable): object[] {
  const columns = Object.entries(values).concat(
    Object.entries(id_indexes).map(([column, indexes]) => [
      column,
      indexes.map((index) => (index === null ? null : ids[index])),
    ]),
  );
  const emptyRow: Record<string, unknown> = Object.fromEntries(columns.map(([column]) => [column, null]));
  // Copying an object is faster than adding its properties one by one.
  const rows = Array.from({ length: row_count }, () => ({ ...emptyRow }));
  for (const [column, columnValues] of columns)
    rows.forEach((row, index) => (row[column] = columnValues[index]));
  return rows;
}

export function unpackRows(packedRows: PackedRows | undefined): RowsByTable {
  if (!packedRows) return {};
  const ids = packedRows.ids.replace(PACKED_ID_PATTERN, '$1-$2-$3-$4-$5,').split(',');
  return Object.fromEntries(
    Object.entries(packedRows.tables).map(([table, packedTable]) => [table, unpackTable(ids, packedTable)]),
  );
}
