import type { ProductChangePage, ProductHistoryEntry } from '@fti/domain/wire/history';
import type { Transaction } from '../../infrastructure/db/transaction';
import { buildPage } from '../../infrastructure/http/page';
import { readMergedIds } from './merges';

const PAGE_SIZE = 20;

/** The stock that the books held when the server got `change`, calculated back from today's. */
const CHANGED_QUANTITY_SQL = `(
  select coalesce(sum(quantity - (
    select coalesce(sum(qty_delta), 0) from movements
    where bin_id = bins.id and occurred_at >= change.changed_at and version > change.version
  )), 0)
  from bins where product_id = change.product_id)`;

/** $1 is the product ids, and $2 the id of the previous page's last change, or null. */
const CHANGES_SQL = `
  with changes as (
    select id, version, product_id, member_id, changed_at, details, null as cost_increase
    from product_changes where product_id = any ($1)
    union all
    select id, version, product_id, member_id, changed_at,
      jsonb_build_object('kind', 'cost', 'previous_unit_cost', previous_unit_cost, 'unit_cost', unit_cost),
      unit_cost - previous_unit_cost
    from cost_changes where product_id = any ($1)
  ), page as (
    select * from changes
    where $2::uuid is null or (version, id) < (select version, id from changes where id = $2)
    order by version desc, id desc limit ${PAGE_SIZE + 1}
  )
  select id, product_id, member_id, changed_at,
    case when cost_increase is null then details
      else details || jsonb_build_object('value_change', cost_increase * ${CHANGED_QUANTITY_SQL})
    end as details
  from page change order by version desc, id desc`;

export async function readProductChanges(
  transaction: Transaction,
  productId: string,
  before: string | undefined,
): Promise<ProductChangePage> {
  const productIds = await readMergedIds(transaction, 'products', productId);
  const selectedRows = await transaction.query<ProductHistoryEntry>(CHANGES_SQL, [productIds, before]);
  const { rows: changes, next_before } = buildPage(selectedRows, PAGE_SIZE);
  return { changes, next_before };
}
