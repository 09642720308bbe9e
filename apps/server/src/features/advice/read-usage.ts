import { USAGE_WINDOW_WEEKS, type LocationUsage } from '@fti/domain/advice/suggest-levels';
import { addDuration } from '@fti/domain/primitives/time';
import type { Transaction } from '../../infrastructure/db/transaction';

// Usage is what was issued and, for a warehouse, what it supplied to other locations, net of corrections.
// A merged product's usage counts toward the product that replaced it.
const USAGE_QUERY = `
  with recursive usage (product_id, weeks_ago, quantity) as (
    select product_id,
           floor(extract(epoch from $3::timestamptz - least(occurred_at, $3)) / (7 * 86400))::integer,
           -(qty_delta + (select coalesce(sum(qty_delta), 0) from movements where reverses_movement_id = used.id))
    from movements used
    where location_id = $1 and occurred_at > $2 and reverses_movement_id is null
      and (type = 'issue' or (type = 'transfer_out' and paired_location_id <> $1
                              and (select kind = 'warehouse' from locations where id = $1)))
    union all
    select replaced_by, weeks_ago, quantity from usage join products on id = product_id where replaced_by is not null
  ),
  weekly_usage as (
    select product_id, weeks_ago, sum(quantity) as quantity from usage group by product_id, weeks_ago having sum(quantity) > 0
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
