import { RowStore, type RowFilter, type RowReader, type TimeRange } from '@fti/domain/rows/row-store';
import type { TableName, Tables } from '@fti/domain/rows/tables';
import { DecisionError } from './errors';
import { buildLookupKey, runLookups, type RowLookup } from './row-lookups';
import type { Transaction } from './transaction';

/**
 * `begin_request` derives the caller's scope from these tables, so every decision depends on them. `locations`
 * also covers the columns of `drop_offs` that a trigger copies from it, since triggers record no write keys.
 * Nothing covers `drop_offs.shelf_codes`, so no decision may depend on that column.
 */
const SCOPE_TABLES: TableName[] = ['members', 'locations'];

/** Answers reads from the rows loaded so far, and records the filters that have not been loaded yet. */
class RowLoader implements RowReader {
  /** The ids of the rows that were requested or found, and the names of the tables that were searched. */
  readonly readKeys = new Set<string>(SCOPE_TABLES);
  private readonly loadedRows = new RowStore();
  private readonly requestedFilters = new Set<string>();
  private readonly pendingLookups = new Map<string, RowLookup>();

  constructor(private readonly transaction: Transaction) {}

  getRow<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined {
    this.readKeys.add(id);
    const row = this.loadedRows.getRow(table, id);
    if (!row) this.requestRows(table, { id });
    return row;
  }

  findRows<Table extends TableName>(
    table: Table,
    filter: RowFilter<Table>,
    range?: TimeRange<keyof Tables[Table] & string>,
  ): Tables[Table][] {
    this.readKeys.add(table);
    this.requestRows(table, filter, range);
    const rows = this.loadedRows.findRows(table, filter, range);
    for (const { id } of rows) this.readKeys.add(id);
    return rows;
  }

  /** Returns how many rows were found. */
  async loadPendingRows(): Promise<number> {
    const lookups = Array.from(this.pendingLookups.values());
    if (lookups.length === 0) return 0;
    this.pendingLookups.clear();
    let rowCount = 0;
    for (const { table, rows } of await runLookups(this.transaction, lookups)) {
      for (const row of rows) this.loadedRows.putRow(table, row);
      rowCount += rows.length;
    }
    return rowCount;
  }

  private requestRows(table: TableName, filter: object, range?: TimeRange): void {
    const columns = Object.keys(filter);
    const values: unknown[] = Object.values(filter);
    if (range) values.push(range.from, range.to ?? 'infinity');
    const emptyLookup: RowLookup = { table, columns, rangeColumn: range?.column, valueLists: [] };
    const lookupKey = buildLookupKey(emptyLookup);
    const filterKey = `${lookupKey}:${values.join('\u0000')}`;
    if (this.requestedFilters.has(filterKey)) return;
    this.requestedFilters.add(filterKey);
    const lookup = this.pendingLookups.get(lookupKey) ?? emptyLookup;
    lookup.valueLists.push(values);
    this.pendingLookups.set(lookupKey, lookup);
  }
}

function runWithoutStackTraces<Result>(callback: () => Result): Result {
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = 0;
  try {
    return callback();
  } finally {
    Error.stackTraceLimit = stackTraceLimit;
  }
}

/**
 * Runs the pure function `decide` against the database. A row that is not loaded yet reads as absent; after
 * each pass the requested rows are loaded, and if any exist, the pass is discarded and `decide` runs again.
 */
export async function decideWithRows<Decision>(
  transaction: Transaction,
  decide: (rows: RowReader) => Decision,
): Promise<{ decision: Decision; readKeys: string[] }> {
  const loader = new RowLoader(transaction);
  for (let passCount = 0; ; passCount++) {
    let decision: Decision;
    try {
      // The first pass has no rows, so it rejects each command. Capturing those stacks would be half of its time.
      decision = passCount === 0 ? runWithoutStackTraces(() => decide(loader)) : decide(loader);
    } catch (error) {
      if ((await loader.loadPendingRows()) > 0) continue;
      throw new DecisionError('decide threw with all of its rows loaded', { cause: error });
    }
    if ((await loader.loadPendingRows()) === 0) return { decision, readKeys: Array.from(loader.readKeys) };
  }
}
