import type { BillingListQuery, BillingPage } from '@fti/domain/wire/billing';
import { QueryParameters } from '../../infrastructure/db/query-parameters';
import type { Transaction } from '../../infrastructure/db/transaction';

const PAGE_SIZE = 50;
const MAX_WORD_COUNT = 8;

/** Selects `PropertyNames`. The query includes `buildPropertyJoin`. */
export const PROPERTY_NAMES_SQL = 'properties.label as property_label, properties.address_text';

/** Joins the property that stands for `idSql` now. The query defines `merged_properties`. `offset 0` allows an index lookup. */
export function buildPropertyJoin(idSql: string): string {
  return `left join merged_properties on merged_properties.duplicate_id = ${idSql}
    cross join lateral (select coalesce(merged_properties.current_id, ${idSql}) as key offset 0) current_property
    left join properties on properties.id = current_property.key`;
}

/** Joins the job and the property of `target`, whose rows are `BillingTarget`s. */
export const TARGET_JOINS = `left join jobs on jobs.number = target.job_number
  ${buildPropertyJoin('coalesce(target.property_id, jobs.property_id)')}`;

/** Requires each word of `text` in one of `columns`, or in the names of the joined property. */
export function buildSearchCondition(
  text: string | undefined,
  columns: string[],
  parameters: QueryParameters,
): string {
  const searchedSql = `lower(concat_ws(' ', ${columns.join()}, properties.label, properties.address_text))`;
  const words = (text?.match(/[^\s#,]+/g) ?? []).slice(0, MAX_WORD_COUNT);
  const conditions = words.map((word) => `strpos(${searchedSql}, lower(${parameters.bindValue(word)})) > 0`);
  return conditions.join(' and ') || 'true';
}

/** In each fragment, a row of `source` is named `target`. */
export interface ListDefinition {
  /** Common table expressions, among them `merged_properties`. */
  withSql: string;
  source: string;
  /** Joins `properties`. */
  joinSql: string;
  searchedColumns: string[];
  orderSql: string;
  /** Window aggregates over the rows of all pages. */
  totalsSql?: string;
  selectSql: string;
}

export async function readListPage<Row extends object>(
  transaction: Transaction,
  { withSql, source, joinSql, searchedColumns, orderSql, totalsSql, selectSql }: ListDefinition,
  { q, before: offset = 0 }: BillingListQuery,
): Promise<BillingPage<Row>> {
  const parameters = new QueryParameters();
  // `offset 0` plans a search for all its rows. Expecting an early match, the planner would join by nested scans.
  const matchesSql = q
    ? `(select target.* from ${source} target ${joinSql}
        where ${buildSearchCondition(q, searchedColumns, parameters)} offset 0)`
    : source;
  const rows = await transaction.query<Row>(
    `with ${withSql}, page as materialized (
       select target.*${totalsSql ? `, ${totalsSql}` : ''} from ${matchesSql} target
       order by ${orderSql} limit ${PAGE_SIZE + 1} offset ${parameters.bindValue(offset)})
     select ${selectSql}, ${PROPERTY_NAMES_SQL} from page target ${joinSql} order by ${orderSql}`,
    parameters.values,
  );
  return {
    rows: rows.slice(0, PAGE_SIZE),
    next_before: rows.length > PAGE_SIZE ? String(offset + PAGE_SIZE) : null,
  };
}
