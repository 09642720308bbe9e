import { RowStore, type RowFilter, type RowReader, type TimeRange } from './row-store';
import type { TableName, Tables } from './tables';

/** Reads through to `base` and collects writes in `changes`, leaving `base` unmodified. */
export class RowOverlay implements RowReader {
  constructor(
    private readonly base: RowReader,
    readonly changes = new RowStore(),
  ) {}

  getRow<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined {
    return this.changes.getRow(table, id) ?? this.base.getRow(table, id);
  }

  findRows<Table extends TableName>(
    table: Table,
    filter: RowFilter<Table>,
    range?: TimeRange<keyof Tables[Table] & string>,
  ): Tables[Table][] {
    const unchangedRows = this.base
      .findRows(table, filter, range)
      .filter((row) => !this.changes.getRow(table, row.id));
    return unchangedRows.concat(this.changes.findRows(table, filter, range));
  }

  /** Inserts or replaces a whole row, and returns it. */
  putRow<Table extends TableName>(table: Table, row: Tables[Table]): Tables[Table] {
    this.changes.putRow(table, row);
    return row;
  }
}
