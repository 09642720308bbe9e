import { normalizeJobNumber } from '@fti/domain/commands/stock/issue';
import { getDayEnd, getDayStart } from '@fti/domain/reports/period';
import { ADJUSTMENT_TYPES } from '@fti/domain/rows/stock';
import { NO_PROPERTY, type MovementFilter, type MovementTypeFilter } from '@fti/domain/wire/history';
import type { QueryParameters } from '../../infrastructure/db/query-parameters';
import type { Transaction } from '../../infrastructure/db/transaction';
import { readTimeZone } from './time-zone';
import { buildVendorGroupSql } from './vendor-group';

/** Returns a condition on `movements`, and binds its values to `parameters`. */
type ConditionBuilder = (parameters: QueryParameters) => string;

/** A value, and the condition that takes its placeholder. An absent value has no condition. */
type Clause = [value: unknown, buildCondition: (placeholder: string) => string];

/** A single type is compared with `=`, because an index scan in time order cannot test `= any`. */
function buildTypeClause(type: MovementTypeFilter | undefined): Clause {
  if (type === 'adjustments') return [ADJUSTMENT_TYPES, (types) => `type = any (${types})`];
  if (type === 'transfers') return [['transfer_out', 'transfer_in'], (types) => `type = any (${types})`];
  return [type, (text) => `type = ${text}`];
}

/** Returns `id` and every id that merges connect to it, in either direction. */
async function readMergedIds(
  transaction: Transaction,
  table: 'products' | 'properties',
  id: string,
): Promise<string[]> {
  const rows = await transaction.query<{ id: string }>(
    `with recursive merges as materialized (select id, replaced_by from ${table} where replaced_by is not null),
     connected (id) as (
       select $1::uuid
       union
       select unnest(array[merges.id, replaced_by]) from merges join connected on connected.id in (merges.id, replaced_by)
     )
     select id from connected`,
    [id],
  );
  return rows.map((row) => row.id);
}

async function readVendorSpellings(transaction: Transaction, vendor: string): Promise<string[]> {
  const rows = await transaction.query<{ vendor_text: string }>(
    `with spellings as materialized (select distinct vendor_text from receipts)
     select vendor_text from spellings where ${buildVendorGroupSql('vendor_text')} = ${buildVendorGroupSql('$1')}`,
    [vendor],
  );
  return rows.map((row) => row.vendor_text);
}

/** Resolves merged ids and local days first, so the planner sees constants that its statistics cover. */
export async function resolveMovementFilter(
  transaction: Transaction,
  filter: MovementFilter,
): Promise<ConditionBuilder> {
  const { from, to, type, product_id, property_id, vendor } = filter;
  const lacksProperty = property_id === NO_PROPERTY;
  const timeZone = await readTimeZone(transaction);
  const productIds = product_id && (await readMergedIds(transaction, 'products', product_id));
  const vendorSpellings = vendor && (await readVendorSpellings(transaction, vendor));
  const propertyIds =
    property_id && !lacksProperty && (await readMergedIds(transaction, 'properties', property_id));
  const clauses: Clause[] = [
    [from && getDayStart(from, timeZone), (time) => `occurred_at >= ${time}`],
    [to && getDayEnd(to, timeZone), (time) => `occurred_at < ${time}`],
    [filter.location_id, (id) => `location_id = ${id}`],
    [filter.bin_id, (id) => `bin_id = ${id}`],
    [filter.member_id, (id) => `member_id = ${id}`],
    buildTypeClause(type),
    [filter.reason, (text) => `reason = ${text}`],
    [
      vendorSpellings,
      (texts) => `receipt_id in (select id from receipts where vendor_text = any (${texts}))`,
    ],
    [productIds, (ids) => `bin_id in (select id from bins where product_id = any (${ids}))`],
    [propertyIds, (ids) => `issue_id in (select id from issues where property_id = any (${ids}))`],
    [
      normalizeJobNumber(filter.job_number),
      (text) => `issue_id in (select id from issues where job_number = ${text})`,
    ],
  ];
  return (parameters) =>
    [
      lacksProperty ? 'issue_id in (select id from issues where property_id is null)' : 'true',
      ...clauses.flatMap(([value, buildCondition]) =>
        value ? buildCondition(parameters.bindValue(value)) : [],
      ),
    ].join(' and ');
}
