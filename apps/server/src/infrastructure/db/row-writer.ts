import type { RowStore } from '@fti/domain/rows/row-store';
import type { TableName } from '@fti/domain/rows/tables';
import type { RunQuery } from './connection';
import type { TableCatalog, TableDescription } from './table-catalog';
import type { Transaction, WriteTransaction } from './transaction';

/** A larger write records no keys, and so conflicts with every concurrent decision. */
const MAX_WRITE_KEYS = 100;

/** An SQL expression for the version to stamp, which is null if nothing may be written, and its parameters. */
interface VersionExpression {
  sql: string;
  values: unknown[];
}

function buildUpsert(
  { table_name, column_types, is_updatable }: TableDescription,
  parameterNumber: number,
): string {
  const columns = Object.keys(column_types).filter((column) => column !== 'org_id' && column !== 'version');
  const assignments = ['version', ...columns.filter((column) => column !== 'id')].map(
    (column) => `${column} = excluded.${column}`,
  );
  return `written_${table_name} as (
    insert into ${table_name} (org_id, version, ${columns.join()})
    select stamp.org_id, stamp.version, ${columns.join()}
    from stamp, json_populate_recordset(null::${table_name}, $${parameterNumber}) where stamp.version is not null
    ${is_updatable ? `on conflict (org_id, id) do update set ${assignments.join()}` : ''})`;
}

/** One statement covers every table, so foreign keys are checked after all the rows exist. */
function buildStatement(tableCatalog: TableCatalog, tables: TableName[], version: VersionExpression): string {
  const upserts = tables.map((table, index) =>
    buildUpsert(tableCatalog.describeTable(table), version.values.length + index + 1),
  );
  return `with stamp as materialized (select current_org_id() as org_id, ${version.sql} as version), ${upserts.join()}
    select from stamp where version is not null`;
}

async function upsertRows(
  transaction: Transaction,
  runQuery: RunQuery,
  changes: RowStore,
  version: VersionExpression,
): Promise<boolean> {
  const tables = changes.listTables().sort();
  if (tables.length === 0) return true;
  const { tableCatalog } = transaction;
  const rowLists = tables.map((table) => changes.listRows(table));
  await transaction.discardOutgrownPlans(rowLists.flat().length);
  const stamps = await runQuery(
    tableCatalog.getStatement(`${version.sql} ${tables.join()}`, () =>
      buildStatement(tableCatalog, tables, version),
    ),
    [...version.values, ...rowLists.map((rows) => JSON.stringify(rows))],
  );
  return stamps.length > 0;
}

/** Writes `changes`, stamped with the transaction's version. */
export async function writeRows(transaction: WriteTransaction, changes: RowStore): Promise<void> {
  await upsertRows(transaction, transaction.queryPrepared, changes, {
    sql: '$1::bigint',
    values: [transaction.writeVersion],
  });
}

/** A row is written whole, so writing to `table` depends even on the columns that no decision reads. */
export function buildOverwriteKey(table: TableName): string {
  return `overwrite:${table}`;
}

/**
 * Takes the write lock, writes `changes` and commits, so that the lock never waits for a round trip. Writes
 * nothing and resolves to false if another transaction has written one of `readKeys` since this one began.
 */
export function commitRowsUnlessStale(
  transaction: Transaction,
  changes: RowStore,
  readKeys: string[],
): Promise<boolean> {
  const tables = changes.listTables();
  const writeKeys = tables.flatMap((table) => [table, ...changes.listRows(table).map((row) => row.id)]);
  return upsertRows(transaction, transaction.queryAndCommit, changes, {
    sql: `claim_version($1, $2, string_to_array($3, ','), string_to_array($4, ','))`,
    values: [
      transaction.now,
      transaction.version,
      [...readKeys, ...tables.map(buildOverwriteKey)].join(),
      writeKeys.length > MAX_WRITE_KEYS ? null : writeKeys.join(),
    ],
  });
}
