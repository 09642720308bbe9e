import { DEFAULT_BILLING_SETTINGS } from '@fti/domain/commands/billing/set-billing-settings';
import { addDuration } from '@fti/domain/primitives/time';
import type { BillingSettings } from '@fti/domain/rows/billing';
import { getWindowStart } from '@fti/domain/score/window';
import {
  UNBILLED_REMINDER_DAYS,
  type UnbilledJob,
  type UnbilledListQuery,
  type UnbilledPage,
  type UnbilledSort,
  type UnbilledSummary,
} from '@fti/domain/wire/billing';
import { QueryParameters } from '../../infrastructure/db/query-parameters';
import type { Transaction } from '../../infrastructure/db/transaction';
import { buildUnbilledLinesQuery } from './priced-lines';
import {
  buildOffsetPage,
  buildPageClause,
  buildPropertyJoin,
  buildSearchCondition,
  PROPERTY_NAMES_SQL,
} from './search';

/** Defines `lines`, and `targets`, which sums them. */
export const UNBILLED_TARGETS_QUERY = `${buildUnbilledLinesQuery()}, targets as (
  select job_number, property_id, count(*) as line_count, sum(cost) as cost, sum(amount) as price, min(since) as since,
    count(*) filter (where unit_price = 0) as unpriced_line_count
  from lines where qty <> 0 group by job_number, property_id)`;

/** Joins the job and the property of each row of `target`. */
export const TARGET_JOINS = `left join jobs on jobs.number = target.job_number
  ${buildPropertyJoin('coalesce(target.property_id, jobs.property_id)')}`;

/** A large credit matters as much as a large charge. */
const ORDER_CLAUSES: Record<UnbilledSort, string> = {
  price: 'order by abs(target.price) desc, target.job_number, target.property_id',
  oldest: 'order by target.since, target.job_number, target.property_id',
};

const WAS_BILLED_SQL = `
  exists (select from bills where job_number = target.job_number and undone_at is null)
  or exists (select from bills where property_id = target.property_id and undone_at is null)`;

/** An organization that has done none of these does not bill from the app. */
const USES_BILLING_SQL = `
  exists (select from billing_settings) or exists (select from bills where undone_at is null)
  or exists (select from products where sell_price is not null) or exists (select from jobs where visits <> '[]')`;

export async function readSettings(transaction: Transaction): Promise<BillingSettings> {
  const [settings] = await transaction.query<BillingSettings>(
    'select id, markup_percent, starts_at, has_reminder from billing_settings',
  );
  return settings ?? DEFAULT_BILLING_SETTINGS;
}

async function countUnassignedIssues(transaction: Transaction): Promise<number> {
  const [row] = await transaction.query<{ count: number }>(
    `select count(*) from locations, lateral (
       select from issues where location_id = locations.id and received_at > $1
         and property_id is null and job_number is null and undone_at is null offset 0
     ) issue`,
    [getWindowStart(transaction.now)],
  );
  return row?.count ?? 0;
}

export async function readUnbilledPage(
  transaction: Transaction,
  { q, sort = 'price', before: offset = 0 }: UnbilledListQuery,
): Promise<UnbilledPage> {
  const parameters = new QueryParameters();
  // Without a search, only one page needs its jobs and properties.
  const searchSql = q
    ? `${TARGET_JOINS} where ${buildSearchCondition(q, ['target.job_number'], parameters)}`
    : '';
  const rows = await transaction.query<UnbilledJob & { total_count: number; total_price: number }>(
    `with ${UNBILLED_TARGETS_QUERY}, page as materialized (
       select target.*, count(*) over () as total_count, sum(price) over () as total_price
       from targets target ${searchSql} ${ORDER_CLAUSES[sort]} ${buildPageClause(offset, parameters)})
     select target.*, ${PROPERTY_NAMES_SQL}, ${WAS_BILLED_SQL} as was_billed
     from page target ${TARGET_JOINS} ${ORDER_CLAUSES[sort]}`,
    parameters.values,
  );
  return {
    ...buildOffsetPage(
      rows.map(({ total_count: _count, total_price: _price, ...job }) => job),
      offset,
    ),
    total: { job_count: rows[0]?.total_count ?? 0, price: rows[0]?.total_price ?? 0 },
    settings: await readSettings(transaction),
    unassigned_issue_count: await countUnassignedIssues(transaction),
  };
}

/** Returns null when nothing is unbilled, or the organization does not use billing or has turned its reminder off. */
export async function readUnbilledSummary(transaction: Transaction): Promise<UnbilledSummary | null> {
  const [reminder] = await transaction.query<{ is_on: boolean }>(
    `select (${USES_BILLING_SQL}) and not exists (select from billing_settings where not has_reminder) as is_on`,
  );
  if (!reminder?.is_on) return null;
  const [summary] = await transaction.query<UnbilledSummary>(
    `with ${UNBILLED_TARGETS_QUERY}
     select count(*) as job_count, sum(price) as price, min(since) as oldest_at, json_build_object(
       'job_count', count(*) filter (where since <= $1),
       'price', coalesce(sum(price) filter (where since <= $1), 0)) as overdue
     from targets having count(*) > 0`,
    [addDuration(transaction.now, { days: -UNBILLED_REMINDER_DAYS })],
  );
  return summary ?? null;
}
