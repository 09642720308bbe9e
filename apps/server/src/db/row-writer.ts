import type { RowStore } from '@fti/domain/rows/row-store';
import type { WriteTransaction } from './database';
import type { TableDescription } from './table-catalog';

function buildUpsert(
  { table_name, column_types, is_updatable }: TableDescription,
  parameterNumber: number,
): string {
  const columns = Object.keys(column_types).filter((column) => column !== 'org_id' && column !== 'version');
  const assignments = ['version', ...columns].map((column) => `${column} = excluded.${column}`);
  return `written_${table_name} as (
    insert into ${table_name} (org_id, version, ${columns.join()})
    select $1, $2, ${columns.join()} from json_populate_recordset(null::${table_name}, $${parameterNumber})
    ${is_updatable ? `on conflict (org_id, id) do update set ${assignments.join()}` : ''})`;
}

/**
 * Writes `changes`, stamped with the transaction's version. One statement covers every table, so foreign
 * keys are checked after all the rows exist.
 */
export async function writeRows(transaction: WriteTransaction, changes: RowStore): Promise<void> {
  const tables = changes.listTables().sort();
  if (tables.length === 0) return;
  const upserts = tables.map((table, index) =>
    buildUpsert(transaction.tableCatalog.describeTable(table), index + 3),
  );
  await transaction.queryPrepared(`with ${upserts.join()} select`, [
    transaction.orgId,
    transaction.version,
    ...tables.map((table) => JSON.stringify(changes.listRows(table))),
  ]);
}
