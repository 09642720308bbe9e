import { USAGE_WINDOW_WEEKS, type LocationUsage } from '@fti/domain/advice/suggest-levels';
import { addDuration } from '@fti/domain/primitives/time';
import type { Transaction } from '../../infrastructure/db/transaction';
import { buildMergeQuery, UNIT_SIZE_SQL } from '../history/merges';

// Usage is what was issued and, for a warehouse, what it supplied to other locations, net of corrections.
// A merged product's usage counts toward the product that replaced it, in that one's unit.
const USAGE_QUERY = `
  with ${buildMergeQuery('products')}, usage (product_id, weeks_ago, quantity) as (
    select coalesce(current_id, entry.product_id),
           floor(extract(epoch from $3::timestamptz - least(occurred_at, $3)) / (7 * 86400))::integer,
           -entry.qty_delta * ${UNIT_SIZE_SQL}
    from movements used
    cross join lateral (
      select used.product_id, used.qty_delta
      union all
      select product_id, qty_delta from movements where reverses_movement_id = used.id
    ) entry
    left join merged_products on duplicate_id = entry.product_id
    where location_id = $1 and occurred_at > $2 and reverses_movement_id is null
      and (type = 'issue' or (type = 'transfer_out' and paired_location_id <> $1
                              and (select kind = 'warehouse' from locations where id = $1)))
  ),
  weekly_usage as (
    select product_id, weeks_ago, round(sum(quantity), 2) as quantity from usage
    group by product_id, weeks_ago having round(sum(quantity), 2) > 0
  ),
  product_usage as (
    select product_id, array_agg(quantity order by weeks_ago) as weekly_quantities from weekly_usage group by product_id
  )
  select (select coalesce(max(weeks_ago) + 1, 0) from weekly_usage) as week_count,
         (select coalesce(json_agg(product_usage), '[]') from product_usage) as products`;

export async function readUsage(
  transaction: Transaction,
  locationId: string,
): Promise<LocationUsage | undefined> {
  const windowStart = addDuration(transaction.now, { weeks: -USAGE_WINDOW_WEEKS });
  const [usage] = await transaction.query<LocationUsage>(USAGE_QUERY, [
    locationId,
    windowStart,
    transaction.now,
  ]);
  return usage;
}
