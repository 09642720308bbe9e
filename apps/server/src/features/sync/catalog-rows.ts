import { CATALOG_TABLES, type RowsByTable, type Tables } from '@fti/domain/rows/tables';
import type { Transaction } from '../../infrastructure/db/transaction';
import { MAX_ID, type Position } from './cursor';

interface NamingRow {
  product_id?: string | null;
  property_id?: string | null;
  suggested_product_ids?: string[];
  version?: number;
}

const COUNT_SQL = `select ${CATALOG_TABLES.map(
  (table) => `(select count(*) from ${table} where (version, id) > ($1, $2) and (version, id) <= ($3, $4))`,
).join(' + ')} as row_count`;

/** Counts the catalog's rows after `start`, up to `end` or else all. */
export async function countCatalogRows(
  transaction: Transaction,
  start: Position,
  end?: Position,
): Promise<number> {
  const [row] = await transaction.query<{ row_count: number }>(COUNT_SQL, [
    start.version,
    start.id,
    end?.version ?? transaction.version,
    end?.id ?? MAX_ID,
  ]);
  return row?.row_count ?? 0;
}

/** Returns the rows after `start` that have one of `ids` or `versions`, and those that replaced them. */
async function readRowsWithReplacements<Table extends 'products' | 'properties'>(
  transaction: Transaction,
  table: Table,
  start: Position,
  ids: (string | null | undefined)[],
  versions: (number | undefined)[] = [],
): Promise<Tables[Table][]> {
  const distinctIds = [...new Set(ids)].filter(Boolean);
  if (distinctIds.length + versions.length === 0) return [];
  // With a condition on `start` or an `or`, the planner scans the whole catalog.
  const namedRows = await transaction.query<Tables[Table] & Position>(
    `select * from ${table} where id = any ($1) union all select * from ${table} where version = any ($2)`,
    [distinctIds, versions],
  );
  const rows = namedRows.filter(
    ({ version, id }) => version > start.version || (version === start.version && id > start.id),
  );
  const replacementIds = rows.map((row) => row.replaced_by);
  return [...rows, ...(await readRowsWithReplacements(transaction, table, start, replacementIds))];
}

/**
 * Returns the products and properties after `start` that a device needs to show `changes`: those that they name, and
 * those that the member's own commands wrote, which the device stops predicting once it has their results.
 */
export async function readNamedCatalogRows(
  transaction: Transaction,
  changes: RowsByTable,
  start: Position,
): Promise<RowsByTable> {
  const kitLines = (changes.kits ?? []).flatMap((kit) => kit.lines);
  const rows = [...Object.values(changes).flat(), ...kitLines] as NamingRow[];
  const ownResults = (changes.command_results ?? []).filter(
    (result) => result.member_id === transaction.actor.memberId,
  );
  const ownVersions = [...new Set((ownResults as NamingRow[]).map(({ version }) => version))];
  const productIds = rows.flatMap((row) => [row.product_id, ...(row.suggested_product_ids ?? [])]);
  const propertyIds = rows.map((row) => row.property_id);
  const [products, properties] = await Promise.all([
    readRowsWithReplacements(transaction, 'products', start, productIds, ownVersions),
    readRowsWithReplacements(transaction, 'properties', start, propertyIds, ownVersions),
  ]);
  return { products, properties };
}
