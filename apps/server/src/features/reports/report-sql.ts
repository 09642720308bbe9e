import {
  DIMENSIONS,
  listDimensions,
  listMeasures,
  REPORTS,
  type Dimension,
  type ReportName,
} from '@fti/domain/reports/definitions';
import { MAX_PREVIEW_ROWS } from '@fti/domain/wire/reports';
import { MERGE_QUERIES } from '../history/merges';
import { REPORT_SOURCES } from './sources';

interface DimensionSource {
  /** The column of the facts that rows are grouped by. */
  keyColumn: string;
  /** The table that `keyColumn` references, and the select list that it adds to a row. */
  lookup?: { table: string; selectList: string };
  /** Further columns of the facts, which `keyColumn` determines. */
  detailColumns?: string[];
  /** One of `MERGE_QUERIES`. */
  mergeTable?: string;
}

const DIMENSION_SOURCES: Record<Dimension, DimensionSource> = {
  location: {
    keyColumn: 'location_id',
    lookup: { table: 'locations', selectList: 'locations.name as location' },
  },
  property: {
    keyColumn: 'property_id',
    lookup: { table: 'properties', selectList: 'label as property, address_text as address' },
    mergeTable: 'merged_properties',
  },
  job: { keyColumn: 'job_number' },
  person: { keyColumn: 'member_id', lookup: { table: 'members', selectList: 'display_name as person' } },
  reason: { keyColumn: 'reason' },
  vendor: { keyColumn: 'vendor' },
  supplier: { keyColumn: 'supplier' },
  document: { keyColumn: 'document_id', detailColumns: ['document_type', 'document', 'document_date'] },
  part: {
    keyColumn: 'product_id',
    lookup: { table: 'products', selectList: 'products.name as part, sku, unit' },
    mergeTable: 'merged_products',
  },
};

/** Defines `grouped_rows`: the keys and measures of each row that has a measure other than 0. */
function buildWithClause(name: ReportName, groupBy: Dimension | undefined): string {
  const { factsSql, aggregates } = REPORT_SOURCES[name];
  const sources = listDimensions(name, groupBy).map((dimension) => DIMENSION_SOURCES[dimension]);
  const measureKeys = listMeasures(name, groupBy).map(({ key }) => key);
  const keys = sources.flatMap(({ keyColumn, mergeTable, detailColumns = [] }) => [
    mergeTable ? `coalesce(${mergeTable}.current_id, ${keyColumn}) as ${keyColumn}` : keyColumn,
    ...detailColumns,
  ]);
  const mergeJoins = sources.map(({ keyColumn, mergeTable }) =>
    mergeTable ? `left join ${mergeTable} on ${mergeTable}.duplicate_id = ${keyColumn}` : '',
  );
  return `with ${MERGE_QUERIES}, grouped_rows as (
    select ${keys.join()}, ${measureKeys.map((key) => `coalesce(${aggregates[key]}, 0) as "${key}"`).join()}
    from (${factsSql}) facts ${mergeJoins.join(' ')}
    group by ${keys.map((_key, index) => index + 1).join()}
    having ${measureKeys.map((key) => `${aggregates[key]} <> 0`).join(' or ')})`;
}

/** Adds names to the rows of `table`, and sorts them by `leadingSortKeys` and then by name. */
function buildNamedSelect(table: string, dimensions: Dimension[], leadingSortKeys: string[]): string {
  const sources = dimensions.map((dimension) => DIMENSION_SOURCES[dimension]);
  const selectLists = sources.flatMap(({ lookup }) => lookup?.selectList ?? []);
  const joins = sources.map(({ keyColumn, lookup }) =>
    lookup ? `left join ${lookup.table} on ${lookup.table}.id = ${table}.${keyColumn}` : '',
  );
  const sortKeys = dimensions.flatMap((dimension) => [
    DIMENSIONS[dimension].columns[0].key,
    DIMENSION_SOURCES[dimension].keyColumn,
  ]);
  return `select ${[`${table}.*`, ...selectLists].join()} from ${table} ${joins.join(' ')}
    order by ${[...leadingSortKeys, ...sortKeys].join()}`;
}

/** Selects every `ReportRow`. It takes the parameters of `ReportSource`. */
export function buildRowsSql(name: ReportName, groupBy: Dimension | undefined): string {
  return `${buildWithClause(name, groupBy)} ${buildNamedSelect('grouped_rows', listDimensions(name, groupBy), [])}`;
}

/** Selects one `ReportPreview`. It takes the parameters of `ReportSource`. */
export function buildPreviewSql(name: ReportName, groupBy: Dimension | undefined): string {
  const { measures, rankingKey } = REPORTS[name];
  const ranking = `"${rankingKey}" desc`;
  const namedRowsSql = buildNamedSelect('largest_rows', listDimensions(name, groupBy), [ranking]);
  const totals = measures
    .filter(({ kind }) => kind === 'money')
    .map(({ key }) => `'${key}', coalesce(sum("${key}"), 0)`);
  return `${buildWithClause(name, groupBy)},
    largest_rows as (select * from grouped_rows order by ${ranking} limit ${MAX_PREVIEW_ROWS})
    select (select coalesce(json_agg(named_rows), '[]') from (${namedRowsSql}) named_rows) as rows,
      count(*) as row_count, json_build_object(${totals.join()}) as totals
    from grouped_rows`;
}
