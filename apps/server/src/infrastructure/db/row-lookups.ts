import type { TableName, Tables } from '@fti/domain/rows/tables';
import type { Transaction } from './transaction';

/** A command that names a bin goes on to read these rows, so fetching them with it saves a round trip. */
const BIN_REFERENCES: [string, TableName][] = [
  ['location_id', 'locations'],
  ['product_id', 'products'],
];

/** Asks for the rows of `table` whose `columns` equal one of `valueLists`. */
export interface RowLookup {
  table: TableName;
  columns: string[];
  /** When set, each list of values ends with the inclusive bounds of this column. */
  rangeColumn?: string;
  valueLists: unknown[][];
}

/** Lookups with the same key differ only in their values. */
export function buildLookupKey({ table, columns, rangeColumn }: Omit<RowLookup, 'valueLists'>): string {
  return `${table}:${columns.join()}:${rangeColumn}`;
}

interface Selection extends Omit<RowLookup, 'valueLists'> {
  /** The SQL of a relation with one row for each list of values. */
  sourceSql: string;
}

function listSelections({ tableCatalog }: Transaction, lookups: RowLookup[]): Selection[] {
  const selections: Selection[] = [];
  let parameterCount = 0;
  for (const { table, columns, rangeColumn } of lookups) {
    const { column_types } = tableCatalog.describeTable(table);
    const valueColumns = rangeColumn ? [...columns, rangeColumn, rangeColumn] : columns;
    const arrays = valueColumns.map((column) => `$${++parameterCount}::${column_types[column]}[]`);
    const selectionName = `selection_${selections.length}`;
    selections.push({ table, columns, rangeColumn, sourceSql: `unnest(${arrays.join()})` });
    if (table !== 'bins' || !columns.includes('id')) continue;
    for (const [column, referencedTable] of BIN_REFERENCES) {
      const sourceSql = `(select distinct ${column} from ${selectionName})`;
      selections.push({ table: referencedTable, columns: ['id'], sourceSql });
    }
  }
  return selections;
}

function buildStatement({ tableCatalog }: Transaction, selections: Selection[]): string {
  const definitions = selections.map(({ table, columns, rangeColumn, sourceSql }, index) => {
    const conditions = columns.map((column) => `${column} = requested.${column}`);
    if (rangeColumn) conditions.push(`${rangeColumn} between range_start and range_end`);
    const valueNames = rangeColumn ? [...columns, 'range_start', 'range_end'] : columns;
    // OFFSET 0 keeps the subquery as one index lookup per list of values, whatever the table's statistics say.
    return `selection_${index} as (
      select found.* from ${sourceSql} requested (${valueNames.join()}), lateral (
        select ${tableCatalog.describeTable(table).json_columns} from ${table} where ${conditions.join(' and ')} offset 0
      ) found)`;
  });
  const aggregates = selections.map(
    (_selection, index) => `(select json_agg(found) from selection_${index} found)`,
  );
  return `with ${definitions.join()} select json_build_array(${aggregates.join()}) as row_lists`;
}

/** Runs all of `lookups` in one statement. The result may hold further rows that are likely to be read next. */
export async function runLookups(
  transaction: Transaction,
  lookups: RowLookup[],
): Promise<{ table: TableName; rows: Tables[TableName][] }[]> {
  const selections = listSelections(transaction, lookups);
  const [result] = await transaction.queryPrepared<{ row_lists: (Tables[TableName][] | null)[] }>(
    transaction.tableCatalog.getStatement(lookups.map(buildLookupKey).join(' '), () =>
      buildStatement(transaction, selections),
    ),
    lookups.flatMap(({ valueLists }) =>
      (valueLists[0] ?? []).map((_value, index) => valueLists.map((values) => values[index])),
    ),
  );
  return selections.map(({ table }, index) => ({ table, rows: result?.row_lists[index] ?? [] }));
}
