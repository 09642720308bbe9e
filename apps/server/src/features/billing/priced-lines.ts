import type { BillingTarget } from '@fti/domain/rows/billing';
import type { QueryParameters } from '../../infrastructure/db/query-parameters';
import type { Transaction } from '../../infrastructure/db/transaction';
import { MERGE_QUERIES, readMergedIds, UNIT_SIZE_SQL } from '../history/merges';

const MARKUP_SQL = '(select coalesce(max(markup_percent), 0) from billing_settings)';
const START_SQL = `(select coalesce(max(starts_at), '-infinity') from billing_settings)`;

/** Rounded to cents, except that a part which costs less than 1 keeps 4 decimals, and an unmarked cost all of them. */
const MARKED_UP_PRICE_SQL = `round(charge.unit_cost * (1 + ${MARKUP_SQL} * 0.01),
  case when ${MARKUP_SQL} = 0 then 6 when charge.unit_cost < 1 then 4 else 2 end)`;

const SELL_PRICE_SQL =
  '(select sell_price from products where id = charge.product_id and sell_price is not null)';

/** An issue's line keeps the price at which it was billed, so its credit has that price too. */
const BILLED_PRICE_SQL = `case when charge.may_be_billed then (
  select round(billed.unit_price / charge.unit_size, 6) from charges billed
  where billed.movement_id = charge.movement_id and billed.bill_id is not null
  order by billed.job_number is not distinct from charge.job_number desc, billed.version desc limit 1) end`;

/**
 * Converts the rows of `chargesSql` to their current product, unit and property. Under row-level security a `coalesce`
 * cannot be an index condition, so `offset 0` keeps it out of the price lookups.
 */
function buildCurrentCharges(chargesSql: string): string {
  return `
    select id, job_number, movement_id, created_at, may_be_billed, ${UNIT_SIZE_SQL} as unit_size,
      coalesce(merged_properties.current_id, property_id) as property_id,
      coalesce(merged_products.current_id, product_id) as product_id,
      coalesce(unit_cost / merged_products.unit_size, unit_cost) as unit_cost,
      qty * ${UNIT_SIZE_SQL} as qty, qty * unit_cost as cost
    from (${chargesSql}) charge
    left join merged_properties on merged_properties.duplicate_id = property_id
    left join merged_products on merged_products.duplicate_id = product_id
    offset 0`;
}

/**
 * Defines `lines`: the net quantity of each target, current product and unit price. `chargesSql` selects the
 * columns of `charges`, and `may_be_billed`, which is false only if no charge of that movement has been billed.
 */
function buildLinesQuery(chargesSql: string): string {
  return `${MERGE_QUERIES}, lines as (
    select *, round(qty * unit_price, 2) as amount from (
      select job_number, property_id, product_id, unit_price, round(sum(qty), 2) as qty, round(sum(cost), 2) as cost,
        coalesce(round(sum(cost) / nullif(sum(qty), 0), 6), 0) as unit_cost, min(created_at) as since,
        array_agg(id) as charge_ids
      from (
        select *, coalesce(${BILLED_PRICE_SQL}, ${SELL_PRICE_SQL}, ${MARKED_UP_PRICE_SQL}) as unit_price
        from (${buildCurrentCharges(chargesSql)}) charge
      ) priced_charge
      group by job_number, property_id, product_id, unit_price
    ) line)`;
}

/** Defines `lines` from the unbilled charges that satisfy `conditionSql`. */
export function buildUnbilledLinesQuery(conditionSql = 'true'): string {
  // A line's first charge has its movement's id. Most lines have no other, and need no lookup of a billed price.
  return buildLinesQuery(`
    select *, exists (
      select from charges later where later.movement_id = charges.movement_id and bill_id is null and id <> movement_id
    ) as may_be_billed
    from charges where bill_id is null and created_at >= ${START_SQL} and ${conditionSql}`);
}

/** Those of the issues that `line` charges for. */
const CHARGED_SERIAL_NUMBERS_SQL = `
  select serial_number from serial_numbers serial
  left join merged_products on merged_products.duplicate_id = serial.product_id
  where not is_removed and coalesce(merged_products.current_id, serial.product_id) = line.product_id
    and serial.issue_id = any (array(
      select (select issue_id from movements where id = charges.movement_id) from charges
      where charges.id = any (line.charge_ids) group by movement_id having sum(charges.qty) > 0))
  order by received_at, issue_id, entry_index`;

/** Those that have left the movements that `line` credits, unless a correction has moved them back. */
const CREDITED_SERIAL_NUMBERS_SQL = `
  select serial_number from (
    select qty, serial_numbers, sum(qty) over (partition by movement_id) as net_qty
    from charges where id = any (line.charge_ids)
  ) charge, unnest(serial_numbers) serial_number
  where net_qty < 0 group by serial_number having sum(sign(qty)) < 0 order by serial_number`;

/** Selects the serial numbers of `line`, a row of unbilled `lines`. */
export const LINE_SERIAL_NUMBERS_SQL = `case
  when line.qty > 0 then array(${CHARGED_SERIAL_NUMBERS_SQL}) else array(${CREDITED_SERIAL_NUMBERS_SQL}) end`;

/** Defines `lines` from the ledger: all that is still issued, billed or not, on the issues that satisfy `conditionSql`. */
export function buildIssuedLinesQuery(conditionSql: string): string {
  return buildLinesQuery(`
    select original.id, issue.job_number, null::uuid as property_id, original.id as movement_id, original.product_id,
      original.unit_cost, original.received_at as created_at, true as may_be_billed,
      -original.qty_delta - coalesce(put_back.qty / ${UNIT_SIZE_SQL}, 0) as qty
    from (select id, job_number from issues where ${conditionSql}) issue
    cross join lateral (
      select * from movements where issue_id = issue.id and reverses_movement_id is null offset 0
    ) original
    cross join lateral (
      select sum(qty_delta * ${UNIT_SIZE_SQL}) as qty
      from movements left join merged_products on duplicate_id = product_id
      where reverses_movement_id = original.id
    ) put_back
    left join merged_products on duplicate_id = original.product_id`);
}

/** Returns the condition that selects the charges, bills, issues or receipts of `target`. */
export async function buildTargetCondition(
  transaction: Transaction,
  { job_number, property_id }: BillingTarget,
  parameters: QueryParameters,
): Promise<string> {
  if (property_id === null) return `job_number = ${parameters.bindValue(job_number)}`;
  const propertyIds = await readMergedIds(transaction, 'properties', property_id);
  return `job_number is null and property_id = any (${parameters.bindValue(propertyIds)})`;
}
