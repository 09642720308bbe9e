import { FLOWS, type ReportName } from '@fti/domain/reports/definitions';
import { UNIT_SIZE_SQL } from '../history/merges';
import { MOVEMENT_FLOW_SQL } from '../history/movement-flow';
import { buildVendorGroupSql, buildVendorNameSql } from '../history/vendor-group';
import { buildLocationCondition, MOVEMENT_SCOPE, type ReportSource } from './report-source';
import { SPEND_SOURCE } from './spend-source';

/** Sums in the part's current unit. Only a report by part selects a quantity, and it joins `merged_products`. */
function buildQuantitySum(column: string, condition = 'true'): string {
  return `round(sum(${column} * ${UNIT_SIZE_SQL}) filter (where ${condition}), 2)`;
}

const QUANTITY_AND_VALUE = { quantity: buildQuantitySum('quantity'), value: 'sum(quantity * unit_cost)' };

const FLOW_SUMS_SQL = FLOWS.map(
  (flow) => `sum(qty_delta) filter (where flow = '${flow}') as ${flow},
    sum(qty_delta * unit_cost) filter (where flow = '${flow}') as ${flow}_value`,
).join();

const FLOW_AGGREGATES = Object.fromEntries(
  FLOWS.flatMap((flow) => [
    [flow, buildQuantitySum(flow)],
    [`${flow}_value`, `sum(${flow}_value)`],
  ]),
);

// Balances are calculated backward from each bin's quantity, so a recent period reads only recent movements.
// Cost changes of one write share a time and have no order. Undoing their sum needs none.
// `offset 0` works out each movement's flow once, instead of once for each sum.
const BIN_BALANCES_SQL = `
  select location_id, product_id, flows.*,
    quantity - coalesce(delta_since_start, 0) as opening,
    quantity - coalesce(delta_since_end, 0) as closing,
    unit_cost - coalesce(increase_since_start, 0) as opening_cost,
    unit_cost - coalesce(increase_since_end, 0) as closing_cost
  from bins
  join products on products.id = product_id
  left join (
    select product_id, sum(unit_cost - previous_unit_cost) as increase_since_start,
      sum(unit_cost - previous_unit_cost) filter (where changed_at >= $2) as increase_since_end
    from cost_changes where changed_at >= $1 group by product_id
  ) cost_increases using (product_id)
  left join (
    select bin_id, sum(qty_delta) as delta_since_start,
      sum(qty_delta) filter (where occurred_at >= $2) as delta_since_end,
      sum(qty_delta) filter (where occurred_at < $2 and qty_delta > 0) as qty_in,
      -sum(qty_delta) filter (where occurred_at < $2 and qty_delta < 0) as qty_out,
      sum(qty_delta * unit_cost) filter (where occurred_at < $2 and qty_delta > 0) as in_value,
      -sum(qty_delta * unit_cost) filter (where occurred_at < $2 and qty_delta < 0) as out_value,
      ${FLOW_SUMS_SQL}
    from (
      select bin_id, qty_delta, unit_cost, occurred_at, case when occurred_at < $2 then ${MOVEMENT_FLOW_SQL} end as flow
      from movements where occurred_at >= $1 and ${buildLocationCondition('movements')} offset 0
    ) movement group by bin_id
  ) flows on bin_id = bins.id
  where ${buildLocationCondition('bins')}`;

const USAGE_SOURCE: ReportSource = {
  factsSql: `
    select issues.property_id, job_number, product_id, -qty_delta as quantity, unit_cost
    from movements join issues on issues.id = issue_id
    where ${MOVEMENT_SCOPE}`,
  aggregates: QUANTITY_AND_VALUE,
};

// A reversal belongs to the adjustment that it reverses, and a late movement's offset to the count line that it
// corrects. Each lowers that record's loss or find, on that record's day and under its person and reason.
const LOSSES_SOURCE: ReportSource = {
  factsSql: `
    select movements.location_id, movements.product_id, movements.qty_delta, movements.unit_cost,
      coalesce(count_lines.member_id, movements.member_id) as member_id, reason,
      coalesce(count_lines.variance, qty_delta) < 0 as is_loss
    from movements left join count_lines on count_lines.id = movements.count_line_id
    where type in ('adjust', 'count_adjust') and reverses_movement_id is null and ${MOVEMENT_SCOPE}
    union all
    select movements.location_id, reversal.product_id, reversal.qty_delta, reversal.unit_cost,
      movements.member_id, movements.reason, movements.qty_delta < 0
    from movements join movements reversal on reversal.reverses_movement_id = movements.id
    where movements.type = 'adjust' and ${MOVEMENT_SCOPE} and reversal.reverses_movement_id is not null`,
  aggregates: {
    lost_quantity: buildQuantitySum('-qty_delta', 'is_loss'),
    found_quantity: buildQuantitySum('qty_delta', 'not is_loss'),
    lost_value: '-sum(qty_delta * unit_cost) filter (where is_loss)',
    found_value: 'sum(qty_delta * unit_cost) filter (where not is_loss)',
    net_loss_value: '-sum(qty_delta * unit_cost)',
  },
};

// A vendor is named by its most frequent spelling, without the branch number.
const PURCHASES_SOURCE: ReportSource = {
  factsSql: `
    select vendor, receipt_id, movements.location_id, product_id, qty_delta as quantity, unit_cost
    from movements join receipts on receipts.id = receipt_id
    left join (
      select vendor_text, first_value(${buildVendorNameSql('vendor_text')}) over (
        partition by ${buildVendorGroupSql('vendor_text')}
        order by count(*) desc, vendor_text collate "C" desc
      ) as vendor
      from receipts where status = 'accepted' group by vendor_text
    ) vendors using (vendor_text)
    where type = 'receipt_scan' and ${MOVEMENT_SCOPE}`,
  aggregates: { receipt_count: 'count(distinct receipt_id)', ...QUANTITY_AND_VALUE },
};

export const REPORT_SOURCES: Record<ReportName, ReportSource> = {
  usage: USAGE_SOURCE,
  'stock-value': {
    factsSql: BIN_BALANCES_SQL,
    aggregates: { quantity: buildQuantitySum('closing'), value: 'sum(closing * closing_cost)' },
  },
  losses: LOSSES_SOURCE,
  spend: SPEND_SOURCE,
  purchases: PURCHASES_SOURCE,
  reconciliation: {
    factsSql: BIN_BALANCES_SQL,
    aggregates: {
      opening: buildQuantitySum('opening'),
      in: buildQuantitySum('qty_in'),
      out: buildQuantitySum('qty_out'),
      closing: buildQuantitySum('closing'),
      opening_value: 'sum(opening * opening_cost)',
      in_value: 'sum(in_value)',
      out_value: 'sum(out_value)',
      revaluation:
        'sum(closing * closing_cost - opening * opening_cost - coalesce(in_value, 0) + coalesce(out_value, 0))',
      closing_value: 'sum(closing * closing_cost)',
      ...FLOW_AGGREGATES,
    },
  },
};
