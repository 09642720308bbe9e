import { RowStore, type RowFilter, type RowReader } from '@fti/domain/rows/row-store';
import type { TableName, Tables } from '@fti/domain/rows/tables';
import type { WriteTransaction } from './database';
import { DecisionError } from './errors';

interface PendingLoad {
  table: TableName;
  columns: string[];
  /** One list of values per requested filter, in the order of `columns`. */
  valueLists: unknown[][];
}

/** Answers reads from the rows loaded so far, and records the filters that have not been loaded yet. */
class RowLoader implements RowReader {
  private readonly loadedRows = new RowStore();
  private readonly requestedFilters = new Set<string>();
  private readonly pendingLoads = new Map<string, PendingLoad>();

  constructor(private readonly transaction: WriteTransaction) {}

  getRow<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined {
    const row = this.loadedRows.getRow(table, id);
    if (!row) this.requestRows(table, { id });
    return row;
  }

  findRows<Table extends TableName>(table: Table, filter: RowFilter<Table>): Tables[Table][] {
    this.requestRows(table, filter);
    return this.loadedRows.findRows(table, filter);
  }

  /** Returns how many rows were found. */
  async loadPendingRows(): Promise<number> {
    const loads = Array.from(this.pendingLoads.values());
    this.pendingLoads.clear();
    const rowCounts = await Promise.all(loads.map((load) => this.loadRows(load)));
    return rowCounts.reduce((total, rowCount) => total + rowCount, 0);
  }

  private requestRows(table: TableName, filter: object): void {
    const columns = Object.keys(filter);
    const values = Object.values(filter);
    const loadKey = `${table}:${columns.join()}`;
    const filterKey = `${loadKey}:${values.join('\u0000')}`;
    if (this.requestedFilters.has(filterKey)) return;
    this.requestedFilters.add(filterKey);
    const load = this.pendingLoads.get(loadKey) ?? { table, columns, valueLists: [] };
    load.valueLists.push(values);
    this.pendingLoads.set(loadKey, load);
  }

  private async loadRows({ table, columns, valueLists }: PendingLoad): Promise<number> {
    const columnTypes = this.transaction.tableCatalog.describeTable(table).column_types;
    const arrays = columns.map((column, index) => `$${index + 1}::${columnTypes[column]}[]`);
    const conditions = columns.map((column) => `${column} = requested.${column}`);
    // OFFSET 0 keeps the subquery as one index lookup per filter, whatever the table's statistics say.
    const rows = await this.transaction.queryPrepared<Tables[TableName]>(
      `select found.* from unnest(${arrays.join()}) requested (${columns.join()}),
         lateral (select * from ${table} where ${conditions.join(' and ')} offset 0) found`,
      columns.map((_column, index) => valueLists.map((values) => values[index])),
    );
    for (const row of rows) this.loadedRows.putRow(table, row);
    return rows.length;
  }
}

/**
 * Runs the pure function `decide` against the database. A row that is not loaded yet reads as absent; after
 * each pass the requested rows are loaded, and if any exist, the pass is discarded and `decide` runs again.
 */
export async function decideWithRows<Result>(
  transaction: WriteTransaction,
  decide: (rows: RowReader) => Result,
): Promise<Result> {
  const loader = new RowLoader(transaction);
  for (;;) {
    let result: Result;
    try {
      result = decide(loader);
    } catch (error) {
      if ((await loader.loadPendingRows()) > 0) continue;
      throw new DecisionError('decide threw with all of its rows loaded', { cause: error });
    }
    if ((await loader.loadPendingRows()) === 0) return result;
  }
}
