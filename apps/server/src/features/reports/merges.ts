function buildMergeQuery(table: 'products' | 'properties'): string {
  return `merged_${table} (duplicate_id, current_id) as materialized (
    with recursive chain (duplicate_id, current_id, depth) as (
      select id, replaced_by, 1 from ${table} where replaced_by is not null
      union all
      select duplicate_id, replaced_by, depth + 1 from chain join ${table} on id = current_id
      where replaced_by is not null
    )
    select distinct on (duplicate_id) duplicate_id, current_id from chain order by duplicate_id, depth desc)`;
}

/** Defines `merged_products` and `merged_properties`, which map a duplicate to the end of its `replaced_by` chain. */
export const MERGE_QUERIES = `${buildMergeQuery('products')}, ${buildMergeQuery('properties')}`;
