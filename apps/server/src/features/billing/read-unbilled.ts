import { DEFAULT_BILLING_SETTINGS } from '@fti/domain/commands/billing/set-billing-settings';
import { addDuration, type Timestamp } from '@fti/domain/primitives/time';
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
import type { Transaction } from '../../infrastructure/db/transaction';
import { readListPage, TARGET_JOINS } from './list-query';
import { buildUnbilledLinesQuery } from './priced-lines';

/** Defines `lines`, and `targets`, which sums them. */
const UNBILLED_TARGETS_QUERY = `${buildUnbilledLinesQuery()}, targets as (
  select job_number, property_id, count(*) as line_count, sum(cost) as cost, sum(amount) as price, min(since) as since,
    count(*) filter (where unit_price = 0) as unpriced_line_count
  from lines where qty <> 0 group by job_number, property_id)`;

/** A large credit matters as much as a large charge. */
const ORDER_SQL: Record<UnbilledSort, string> = {
  price: 'abs(target.price) desc, target.job_number, target.property_id',
  oldest: 'target.since, target.job_number, target.property_id',
};

const WAS_BILLED_SQL =
  '(select count(*) > 0 from bills where job_number = target.job_number and undone_at is null)';

/** A summary of more jobs is slow to read, and a minute changes little of it. */
const MAX_UNCACHED_JOB_COUNT = 2000;
const SUMMARY_CACHE_DURATION = { minutes: 1 };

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
  { sort = 'price', ...query }: UnbilledListQuery,
): Promise<UnbilledPage> {
  const { rows, next_before } = await readListPage<
    UnbilledJob & { total_count: number; total_price: number }
  >(
    transaction,
    {
      withSql: UNBILLED_TARGETS_QUERY,
      source: 'targets',
      joinSql: TARGET_JOINS,
      searchedColumns: ['job_number'],
      orderSql: ORDER_SQL[sort],
      totalsSql: 'count(*) over () as total_count, sum(price) over () as total_price',
      selectSql: `target.*, ${WAS_BILLED_SQL} as was_billed`,
    },
    query,
  );
  return {
    rows: rows.map(({ total_count: _count, total_price: _price, ...job }) => job),
    next_before,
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
     select count(*) as job_count, sum(greatest(price, 0)) as price, min(since) as oldest_at, json_build_object(
       'job_count', count(*) filter (where since <= $1),
       'price', coalesce(sum(abs(price)) filter (where since <= $1), 0)) as overdue
     from targets having count(*) > 0`,
    [addDuration(transaction.now, { days: -UNBILLED_REMINDER_DAYS })],
  );
  return summary ?? null;
}

/** Returns a `readUnbilledSummary` for frequent reads, which reuses the summary of a long backlog for a while. */
export function createSummaryReader(): typeof readUnbilledSummary {
  const cacheByOrgId = new Map<string, { summary: UnbilledSummary; expiresAt: Timestamp }>();
  return async (transaction) => {
    const { orgId, now } = transaction;
    const cached = cacheByOrgId.get(orgId);
    if (cached && now < cached.expiresAt) return cached.summary;
    const summary = await readUnbilledSummary(transaction);
    if (summary && summary.job_count > MAX_UNCACHED_JOB_COUNT)
      cacheByOrgId.set(orgId, { summary, expiresAt: addDuration(now, SUMMARY_CACHE_DURATION) });
    return summary;
  };
}
