import type { Timestamp } from '../primitives/time';
import type { RowsByTable, TableName, Tables } from './tables';

/** Equality conditions on text, uuid or boolean columns. On the server, they must be covered by an index. */
export type RowFilter<Table extends TableName> = {
  [Column in keyof Tables[Table]]?: Tables[Table][Column] & (string | boolean);
};

/** Inclusive bounds on a timestamp column. On the server, it must follow the filter's columns in an index. */
export interface TimeRange<Column = string> {
  column: Column;
  from: Timestamp;
  to?: Timestamp;
}

export interface RowReader {
  getRow<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined;
  /** The order of the result is unspecified. */
  findRows<Table extends TableName>(
    table: Table,
    filter: RowFilter<Table>,
    range?: TimeRange<keyof Tables[Table] & string>,
  ): Tables[Table][];
}

type AnyRow = Tables[TableName];

function isInRange(row: object, { column, from, to }: TimeRange): boolean {
  const time = (row as Record<string, Timestamp | null>)[column];
  return typeof time === 'string' && time >= from && (to === undefined || time <= to);
}

function buildIndexKey(values: object, columns: string[]): string {
  return columns.map((column) => (values as Record<string, unknown>)[column]).join('\u0000');
}

class RowIndex {
  private readonly buckets = new Map<string, Map<string, AnyRow>>();

  constructor(private readonly columns: string[]) {}

  addRow(row: AnyRow): void {
    const key = buildIndexKey(row, this.columns);
    const bucket = this.buckets.get(key) ?? new Map<string, AnyRow>();
    this.buckets.set(key, bucket.set(row.id, row));
  }

  removeRow(row: AnyRow): void {
    this.buckets.get(buildIndexKey(row, this.columns))?.delete(row.id);
  }

  findRows(filter: object): AnyRow[] {
    return Array.from(this.buckets.get(buildIndexKey(filter, this.columns))?.values() ?? []);
  }
}

interface StoredTable {
  rowsById: Map<string, AnyRow>;
  indexes: Map<string, RowIndex>;
}

/** Immutable rows in memory. An index is built on the first `findRows` with its columns, then maintained. */
export class RowStore implements RowReader {
  private readonly tables = new Map<TableName, StoredTable>();

  getRow<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined {
    return this.tables.get(table)?.rowsById.get(id) as Tables[Table] | undefined;
  }

  findRows<Table extends TableName>(
    table: Table,
    filter: RowFilter<Table>,
    range?: TimeRange<keyof Tables[Table] & string>,
  ): Tables[Table][] {
    const storedTable = this.tables.get(table);
    if (!storedTable) return [];
    const columns = Object.keys(filter).sort();
    let index = storedTable.indexes.get(columns.join());
    if (!index) {
      index = new RowIndex(columns);
      for (const row of storedTable.rowsById.values()) index.addRow(row);
      storedTable.indexes.set(columns.join(), index);
    }
    const rows = index.findRows(filter) as Tables[Table][];
    return range ? rows.filter((row) => isInRange(row, range)) : rows;
  }

  listRows<Table extends TableName>(table: Table): Tables[Table][] {
    return Array.from(this.tables.get(table)?.rowsById.values() ?? []) as Tables[Table][];
  }

  listTables(): TableName[] {
    return Array.from(this.tables.keys());
  }

  putRow<Table extends TableName>(table: Table, row: Tables[Table]): void {
    let storedTable = this.tables.get(table);
    if (!storedTable) {
      storedTable = { rowsById: new Map(), indexes: new Map() };
      this.tables.set(table, storedTable);
    }
    // A cold start puts every row before any index exists.
    if (storedTable.indexes.size > 0) {
      const previousRow = storedTable.rowsById.get(row.id);
      for (const index of storedTable.indexes.values()) {
        if (previousRow) index.removeRow(previousRow);
        index.addRow(row);
      }
    }
    storedTable.rowsById.set(row.id, row);
  }

  deleteRow(table: TableName, id: string): void {
    const storedTable = this.tables.get(table);
    const row = storedTable?.rowsById.get(id);
    if (!storedTable || !row) return;
    for (const index of storedTable.indexes.values()) index.removeRow(row);
    storedTable.rowsById.delete(id);
  }

  putRowsByTable(rowsByTable: RowsByTable): void {
    for (const table of Object.keys(rowsByTable) as TableName[]) {
      for (const row of rowsByTable[table] ?? []) this.putRow(table, row);
    }
  }

  putAllRows(source: RowStore): void {
    for (const table of source.listTables()) {
      for (const row of source.listRows(table)) this.putRow(table, row);
    }
  }
}
