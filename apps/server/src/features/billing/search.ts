import type { BillingPage } from '@fti/domain/wire/billing';
import type { QueryParameters } from '../../infrastructure/db/query-parameters';

export const PAGE_SIZE = 50;
const MAX_WORD_COUNT = 8;

/** Selects `PropertyNames`. The query includes `buildPropertyJoin`. */
export const PROPERTY_NAMES_SQL = 'properties.label as property_label, properties.address_text';

/** Joins the property that stands for `idSql` now. The query defines `merged_properties`. */
export function buildPropertyJoin(idSql: string): string {
  return `left join merged_properties on merged_properties.duplicate_id = ${idSql}
    left join properties on properties.id = coalesce(merged_properties.current_id, ${idSql})`;
}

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

export function buildPageClause(offset: number, parameters: QueryParameters): string {
  return `limit ${PAGE_SIZE + 1} offset ${parameters.bindValue(offset)}`;
}

/** Takes the result of a query with `buildPageClause`, whose extra row shows that another page follows. */
export function buildOffsetPage<Row>(selectedRows: Row[], offset: number): BillingPage<Row> {
  return {
    rows: selectedRows.slice(0, PAGE_SIZE),
    next_before: selectedRows.length > PAGE_SIZE ? String(offset + PAGE_SIZE) : null,
  };
}
