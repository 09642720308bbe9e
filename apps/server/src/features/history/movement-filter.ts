import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { getDayEnd, getDayStart } from '@fti/domain/reports/period';
import { ADJUSTMENT_TYPES } from '@fti/domain/rows/stock';
import {
  isAdjustmentGroup,
  MISSING_VALUE,
  type MovementFilter,
  type MovementTypeFilter,
} from '@fti/domain/wire/history';
import { QueryParameters } from '../../infrastructure/db/query-parameters';
import type { Transaction } from '../../infrastructure/db/transaction';
import { readMergedIds } from './merges';
import { IS_RETURN_SQL } from './movement-flow';
import { readFindingMovementIds } from './read-findings';
import { readTimeZone } from './time-zone';
import { buildVendorGroupSql } from './vendor-group';

/** Returns a condition on `movements`, and binds its values to `parameters`. */
type ConditionBuilder = (parameters: QueryParameters) => string;

/** A value, and the condition that takes its placeholder. An absent value has no condition. */
type Clause = [value: unknown, buildCondition: (placeholder: string) => string];

/** The next two repeat the joins of the losses report. */
const ADJUSTMENT_MEMBER_SQL =
  'coalesce((select member_id from count_lines where id = count_line_id), member_id)';
export const IS_LOSS_SQL = `coalesce(
  (select qty_delta from movements original where original.id = movements.reverses_movement_id),
  (select variance from count_lines where id = count_line_id),
  qty_delta) < 0`;

/** A single type is compared with `=`, because an index scan in time order cannot test `= any`. */
function buildTypeClause(type: MovementTypeFilter | undefined): Clause {
  if (type === 'adjustments') return [ADJUSTMENT_TYPES, (types) => `type = any (${types})`];
  if (type === 'losses') return [ADJUSTMENT_TYPES, (types) => `type = any (${types}) and ${IS_LOSS_SQL}`];
  if (type === 'finds') return [ADJUSTMENT_TYPES, (types) => `type = any (${types}) and not ${IS_LOSS_SQL}`];
  if (type === 'transfers') return [['transfer_out', 'transfer_in'], (types) => `type = any (${types})`];
  if (type === 'returns')
    return [['receive', 'receipt_scan'], (types) => `type = any (${types}) and ${IS_RETURN_SQL}`];
  return [type, (text) => `type = ${text}`];
}

function joinClauses(clauses: Clause[], parameters: QueryParameters): string {
  const conditions = clauses.flatMap(([value, buildCondition]) =>
    value ? buildCondition(parameters.bindValue(value)) : [],
  );
  return ['true', ...conditions].join(' and ');
}

async function readVendorSpellings(transaction: Transaction, vendor: string): Promise<string[]> {
  const rows = await transaction.query<{ vendor_text: string }>(
    `with spellings as materialized (select distinct vendor_text from receipts)
     select vendor_text from spellings where ${buildVendorGroupSql('vendor_text')} = ${buildVendorGroupSql('$1')}`,
    [vendor],
  );
  return rows.map((row) => row.vendor_text);
}

/** Resolves the day, person and reason, in which a reversal can differ from its adjustment. */
async function resolveAttribution(
  transaction: Transaction,
  filter: MovementFilter,
): Promise<ConditionBuilder> {
  const { from, to, member_id, reason } = filter;
  const timeZone = await readTimeZone(transaction);
  const followsAdjustments = isAdjustmentGroup(filter.type);
  const startClause: Clause = [from && getDayStart(from, timeZone), (time) => `occurred_at >= ${time}`];
  const clauses: Clause[] = [
    startClause,
    [to && getDayEnd(to, timeZone), (time) => `occurred_at < ${time}`],
    [member_id, (id) => `${followsAdjustments ? ADJUSTMENT_MEMBER_SQL : 'member_id'} = ${id}`],
    [reason, (text) => `reason = ${text}`],
  ];
  if (!followsAdjustments) return (parameters) => joinClauses(clauses, parameters);

  const reversalParameters = new QueryParameters();
  const reversals = await transaction.query<{ id: string }>(
    `select id from movements where type = 'adjust' and reverses_movement_id is not null
       and reverses_movement_id in (
         select id from movements where type = 'adjust' and ${joinClauses(clauses, reversalParameters)})`,
    reversalParameters.values,
  );
  return (parameters) => {
    const condition = `reverses_movement_id is null and ${joinClauses(clauses, parameters)}`;
    if (reversals.length === 0) return condition;
    const reversalIds = parameters.bindValue(reversals.map(({ id }) => id));
    // No reversal precedes its adjustment, so the first day still bounds an index scan.
    return `${joinClauses([startClause], parameters)} and (${condition} or id = any (${reversalIds}))`;
  };
}

/** The conditions of the filters that are `MISSING_VALUE`. */
function listMissingValueConditions({ property_id, job_number, vendor }: MovementFilter): string[] {
  const conditions: [string | undefined, string][] = [
    [property_id, 'issue_id in (select id from issues where property_id is null)'],
    [job_number, 'issue_id in (select id from issues where job_number is null)'],
    [
      vendor,
      `receipt_id in (select id from receipts where coalesce(${buildVendorGroupSql('vendor_text')}, '') = '')`,
    ],
  ];
  return conditions.flatMap(([value, condition]) => (value === MISSING_VALUE ? condition : []));
}

/** Resolves merged ids and local days first, so the planner sees constants that its statistics cover. */
export async function resolveMovementFilter(
  transaction: Transaction,
  filter: MovementFilter,
): Promise<ConditionBuilder> {
  const { location_id, bin_id, product_id, finding } = filter;
  const [property_id, job_number, vendor] = [filter.property_id, filter.job_number, filter.vendor].map(
    (value) => (value === MISSING_VALUE ? undefined : value),
  );
  const buildAttribution = await resolveAttribution(transaction, filter);
  const binIds = bin_id && (await readMergedIds(transaction, 'bins', bin_id));
  const productIds = product_id && (await readMergedIds(transaction, 'products', product_id));
  const propertyIds = property_id && (await readMergedIds(transaction, 'properties', property_id));
  const vendorSpellings = vendor && (await readVendorSpellings(transaction, vendor));
  const clauses: Clause[] = [
    finding
      ? [await readFindingMovementIds(transaction, finding, location_id), (ids) => `id = any (${ids})`]
      : [location_id, (id) => `location_id = ${id}`],
    binIds?.length === 1 ? [bin_id, (id) => `bin_id = ${id}`] : [binIds, (ids) => `bin_id = any (${ids})`],
    buildTypeClause(filter.type),
    [
      vendorSpellings,
      (texts) => `receipt_id in (select id from receipts where vendor_text = any (${texts}))`,
    ],
    [productIds, (ids) => `bin_id in (select id from bins where product_id = any (${ids}))`],
    [propertyIds, (ids) => `issue_id in (select id from issues where property_id = any (${ids}))`],
    [
      normalizeJobNumber(job_number),
      (text) => `issue_id in (select id from issues where job_number = ${text})`,
    ],
  ];
  return (parameters) =>
    [
      buildAttribution(parameters),
      joinClauses(clauses, parameters),
      ...listMissingValueConditions(filter),
    ].join(' and ');
}
