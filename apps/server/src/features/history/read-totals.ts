import { isAdjustmentGroup, type MovementFilter, type MovementTotals } from '@fti/domain/wire/history';
import { QueryParameters } from '../../infrastructure/db/query-parameters';
import type { Transaction } from '../../infrastructure/db/transaction';
import { buildMergeQuery, UNIT_SIZE_SQL } from './merges';
import { IS_LOSS_SQL, resolveMovementFilter } from './movement-filter';

export async function readMovementTotals(
  transaction: Transaction,
  filter: MovementFilter,
): Promise<MovementTotals> {
  const parameters = new QueryParameters();
  const buildCondition = await resolveMovementFilter(transaction, filter);
  const isOutboundSql = isAdjustmentGroup(filter.type) ? IS_LOSS_SQL : 'qty_delta < 0';
  const [totals] = await transaction.query<MovementTotals>(
    `with ${buildMergeQuery('products')}, subtotals as (
       select product_id, ${isOutboundSql} as is_outbound,
         count(*) as movement_count, sum(qty_delta) as quantity, sum(qty_delta * unit_cost) as value
       from movements where ${buildCondition(parameters)} group by 1, 2
     )
     select coalesce(sum(movement_count), 0) as movement_count,
       coalesce(round(sum(quantity * ${UNIT_SIZE_SQL}), 2), 0) as quantity,
       coalesce(sum(value) filter (where not is_outbound), 0) as in_value,
       coalesce(-sum(value) filter (where is_outbound), 0) as out_value,
       coalesce(sum(value), 0) as value
     from subtotals left join merged_products on duplicate_id = product_id`,
    parameters.values,
  );
  if (!totals) throw new Error('The movement totals query returned no row');
  return filter.product_id || filter.bin_id ? totals : { ...totals, quantity: null };
}
