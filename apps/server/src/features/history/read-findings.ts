import { COUNT_REVIEW_DURATION, LARGE_MOVEMENT_VALUE } from '@fti/domain/fleet/thresholds';
import { addDuration } from '@fti/domain/primitives/time';
import { getWindowStart } from '@fti/domain/score/window';
import { FINDING_KINDS, type Finding, type FindingKind } from '@fti/domain/wire/fleet';
import type { Transaction } from '../../infrastructure/db/transaction';

/**
 * Selects the rows of `table` that the server received in the score's window. `offset 0` keeps one index range
 * per location, where the planner might otherwise scan the whole history.
 */
function buildWindowQuery(table: string, condition: string, locationTable = 'locations'): string {
  return `(
    select candidate.* from ${locationTable} location, lateral (
      select * from ${table} where location_id = location.id and received_at > $1 and ${condition} offset 0
    ) candidate)`;
}

const IS_LARGE = 'abs(qty_delta) * unit_cost >= $2';

/** Adds `net.value`: the absolute value of `movement` less its reversals. */
const NET_VALUE_JOIN = `
  cross join lateral (
    select abs(movement.qty_delta * movement.unit_cost + coalesce(sum(qty_delta * unit_cost), 0)) as value
    from movements where reverses_movement_id = movement.id
  ) net`;

const ISSUES_SQL = `
  select location_id, id, occurred_at,
    (select -sum(qty_delta * unit_cost) from movements where issue_id = issue.id) as value
  from ${buildWindowQuery('issues', 'property_id is null and undone_at is null')} issue`;

// A manager recorded the loss of a return, so it needs no review.
const MANUAL_ADJUSTMENTS_SQL = `
  select location_id, id, occurred_at, net.value
  from ${buildWindowQuery('movements', `type = 'adjust' and reverses_movement_id is null and ${IS_LARGE}`)} movement
  ${NET_VALUE_JOIN}
  where net.value >= $2 and supplier_return_id is null
    and not exists (select from movement_reviews where id = movement.id)`;

// A line's variance is net of the late movements that explain it. Its record is its first movement.
const COUNT_ADJUSTMENTS_SQL = `
  select location_id, posted.ids[1], counted_at, abs(variance) * unit_cost
  from ${buildWindowQuery('count_lines', 'variance <> 0 and not needs_recount and abs(variance) * unit_cost >= $2')} line
  cross join lateral (
    select array_agg(id order by version, id) as ids from movements where count_line_id = line.id
  ) posted
  where posted.ids is not null and not exists (select from movement_reviews where id = any (posted.ids))`;

// Nobody signs for a drop-off, so it is unverified until its bin is counted. It is listed under its source.
const DROP_OFFS_SQL = `
  select paired_location_id as location_id, movement.id, occurred_at, net.value
  from ${buildWindowQuery('movements', `type = 'transfer_in' and ${IS_LARGE}`, 'drop_offs')} movement
  join locations destination on destination.id = movement.location_id
  join members on members.id = member_id
  ${NET_VALUE_JOIN}
  where net.value >= $2 and paired_location_id <> destination.id
    and members.role = 'technician' and member_id <> all (destination.assigned_member_ids)
    and not exists (
      with recursive chain as (
        select replaced_by, last_counted_at from bins where id = movement.bin_id
        union all
        select bins.replaced_by, bins.last_counted_at from chain join bins on bins.id = chain.replaced_by
      )
      select from chain where last_counted_at >= movement.occurred_at)`;

// A count stays abandoned while any of its bins has no later count.
const ABANDONED_COUNTS_SQL = `
  select cycle_count.location_id, cycle_count.id, cycle_count.submitted_at as occurred_at,
    sum(abs(counted - system) * unit_cost) as value
  from ${buildWindowQuery('cycle_counts', 'confirmed_at is null and submitted_at < $3')} cycle_count
  cross join jsonb_to_recordset(lines)
    as entry (bin_id uuid, counted numeric, system numeric, unit_cost numeric, counted_at timestamptz)
  cross join lateral (select archived, last_counted_at from bins where id = bin_id offset 0) bin
  where not bin.archived and (bin.last_counted_at is null or bin.last_counted_at < counted_at)
  group by 1, 2, 3`;

/**
 * Each selects `location_id`, `id`, `occurred_at` and `value`. $1 is the start of the score's window, $2 the
 * least value that is large, and $3 the time before which an unconfirmed count is abandoned.
 */
const RECORD_QUERIES: Record<FindingKind, string> = {
  issues_without_property: ISSUES_SQL,
  large_adjustments: `${MANUAL_ADJUSTMENTS_SQL} union all ${COUNT_ADJUSTMENTS_SQL}`,
  large_drop_offs: DROP_OFFS_SQL,
  abandoned_counts: ABANDONED_COUNTS_SQL,
};

/** Declares the parameters that one of `RECORD_QUERIES` may not use. */
const PARAMETER_TYPES_SQL = 'with parameter_types as (select $1::timestamptz, $2::numeric, $3::timestamptz)';

const FINDINGS_SQL = FINDING_KINDS.map(
  (kind) => `
    select '${kind}' as kind, location_id, count(*) as record_count, coalesce(sum(value), 0) as value,
      (array_agg(id order by value desc, id))[1] as largest_record_id, min(occurred_at) as oldest_at
    from (${RECORD_QUERIES[kind]} offset 0) records group by location_id`,
).join(' union all ');

function listParameters({ now }: Transaction): unknown[] {
  return [
    getWindowStart(now),
    LARGE_MOVEMENT_VALUE,
    addDuration(now, { minutes: -COUNT_REVIEW_DURATION.minutes }),
  ];
}

export function readFindings(transaction: Transaction): Promise<Finding[]> {
  return transaction.query<Finding>(FINDINGS_SQL, listParameters(transaction));
}

export async function readFindingRecordIds(transaction: Transaction, kind: FindingKind): Promise<string[]> {
  const rows = await transaction.query<{ id: string }>(
    `${PARAMETER_TYPES_SQL} select id from (${RECORD_QUERIES[kind]}) record`,
    listParameters(transaction),
  );
  return rows.map(({ id }) => id);
}

/** Returns the movements of a finding's records, with their reversals and corrections. */
export async function readFindingMovementIds(
  transaction: Transaction,
  kind: FindingKind,
  locationId: string | undefined,
): Promise<string[]> {
  const rows = await transaction.query<{ id: string }>(
    `${PARAMETER_TYPES_SQL}
     select linked.id from (${RECORD_QUERIES[kind]} offset 0) record, lateral (
       select id from movements where id = record.id
       union select id from movements where issue_id = record.id
       union select id from movements where reverses_movement_id = record.id
       union select id from movements where count_line_id = (select count_line_id from movements where id = record.id)
     ) linked
     where $4::uuid is null or record.location_id = $4`,
    [...listParameters(transaction), locationId],
  );
  return rows.map(({ id }) => id);
}
