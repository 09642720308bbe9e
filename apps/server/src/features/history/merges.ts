import type { Transaction } from '../../infrastructure/db/transaction';

const CONVERSION_FACTOR_SQL = `coalesce((conversion ->> 'replacement_qty')::numeric / (conversion ->> 'qty')::numeric, 1)`;

/**
 * Defines `merged_<table>`, which maps a replaced row to the end of its `replaced_by` chain. `unit_size` is how many
 * units of that row one of its own equals. The owner, whom no policy restricts, passes a `scopeSql`.
 */
export function buildMergeQuery(table: 'products' | 'properties', scopeSql = 'true'): string {
  const factorSql = table === 'products' ? CONVERSION_FACTOR_SQL : '1';
  return `merged_${table} (duplicate_id, current_id, unit_size) as materialized (
    with recursive chain (duplicate_id, current_id, unit_size, depth) as (
      select id, replaced_by, ${factorSql}, 1 from ${table} where replaced_by is not null and ${scopeSql}
      union all
      select duplicate_id, replaced_by, unit_size * ${factorSql}, depth + 1 from chain join ${table} on id = current_id
      where replaced_by is not null and ${scopeSql}
    )
    select distinct on (duplicate_id) duplicate_id, current_id, unit_size from chain order by duplicate_id, depth desc)`;
}

export const MERGE_QUERIES = `${buildMergeQuery('products')}, ${buildMergeQuery('properties')}`;

/** Converts a quantity to its part's current unit. The query left-joins `merged_products`. */
export const UNIT_SIZE_SQL = 'coalesce(merged_products.unit_size, 1)';

/** Returns `id` and every id that `replaced_by` links connect to it, in either direction. */
export async function readMergedIds(
  transaction: Transaction,
  table: 'bins' | 'products' | 'properties',
  id: string,
): Promise<string[]> {
  const rows = await transaction.query<{ id: string }>(
    `with recursive connected (id) as (
       select $1::uuid
       union
       select linked.id from connected, lateral (
         select replaced_by from ${table} where id = connected.id and replaced_by is not null
         union all
         select id from ${table} where replaced_by = connected.id
       ) linked (id)
     )
     select id from connected`,
    [id],
  );
  return rows.map((row) => row.id);
}
