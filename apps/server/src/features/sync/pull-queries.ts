import type { Role } from '@fti/domain/rows/organization';
import { SYNC_RULES, type SyncRule, type TableName } from '@fti/domain/rows/tables';
import type { TableCatalog } from '../../infrastructure/db/table-catalog';

/** What the text of a pull's statements depends on. */
export interface PullShape {
  tables: readonly TableName[];
  role: Role;
  pageSize: number;
  isFullDownload: boolean;
}

// Every statement here takes the same parameters. This clause gives a type to those that it does not use.
const PARAMETERS_CLAUSE = `with parameters (
  after_version, after_id, retention_start, member_id, assigned_location_ids, results_since, end_version, end_id
) as (select $1::bigint, $2::uuid, $3::timestamptz, $4::uuid, $5::uuid[], $6::timestamptz, $7::bigint, $8::uuid)`;

/** Row-level security applies too. These conditions narrow what a member may read to what a device keeps. */
function listFilters(table: TableName, { role, isFullDownload }: PullShape): string[] {
  const { retentionColumn, retainedBy, assignedLocationsOnly, ownRowsOnly }: SyncRule =
    SYNC_RULES[table] ?? {};
  const filters: string[] = [];
  // An incremental pull also sends expired rows, because the device may hold an older state of them.
  if (retentionColumn && isFullDownload) {
    const conditions = [`${retentionColumn} is null`, `${retentionColumn} > $3`];
    if (table === 'command_results') conditions.push('(member_id = $4 and received_at >= $6)');
    if (retainedBy)
      conditions.push(`id in (select ${retainedBy.column} from ${retainedBy.table} where closed_at is null)`);
    filters.push(conditions.join(' or '));
  }
  if (assignedLocationsOnly)
    filters.push(role === 'manager' ? 'location_id = any ($5) or member_id = $4' : 'location_id = any ($5)');
  if (ownRowsOnly) filters.push('member_id = $4');
  if (table === 'bins' && role === 'technician') filters.push('location_id = any ($5)');
  if (table === 'command_results')
    filters.push(role === 'manager' ? "member_id = $4 or status = 'rejected'" : 'member_id = $4');
  return filters;
}

function buildCondition(table: TableName, shape: PullShape): string {
  const filters = listFilters(table, shape).map((filter) => `(${filter})`);
  return ['(version, id) > ($1, $2)', '(version, id) <= ($7, $8)', ...filters].join(' and ');
}

function buildPositionsQuery(tables: readonly TableName[], shape: PullShape): string {
  const selections = tables.map(
    (table) => `(select '${table}' as table_name, version, id from ${table}
      where ${buildCondition(table, shape)} order by version, id limit ${shape.pageSize})`,
  );
  return `${selections.join(' union all ')} order by version, id`;
}

/** Selects the tables that have rows in the page, the page's row count and its last position. */
export function buildPageSummaryQuery(shape: PullShape): string {
  // Rows of different tables can share an id, so a page never ends between equal positions.
  return `${PARAMETERS_CLAUSE},
    page as (${buildPositionsQuery(shape.tables, shape)} fetch first ${shape.pageSize} rows with ties)
    select version, id, (select count(*) from page) as row_count,
           (select array_agg(distinct table_name) from page) as table_names
    from page order by version desc, id desc limit 1`;
}

/** Selects the position at which the tables without retention alone fill a page, if they do. */
export function buildPageBoundQuery(shape: PullShape): string {
  const tables = shape.tables.filter((table) => !SYNC_RULES[table]?.retentionColumn);
  return `${PARAMETERS_CLAUSE} ${buildPositionsQuery(tables, shape)} offset ${shape.pageSize - 1} limit 1`;
}

export function buildRowsQuery(table: TableName, shape: PullShape): string {
  return `${PARAMETERS_CLAUSE} select * from ${table} where ${buildCondition(table, shape)}`;
}

/** Selects the changed rows of every table as one JSON object, with at most `pageSize` rows for each. */
export function buildPollQuery(tableCatalog: TableCatalog, shape: PullShape): string {
  const entries = shape.tables.map(
    (table) => `'${table}', array(select changed from (
      select ${tableCatalog.describeTable(table).json_columns} from ${table}
      where ${buildCondition(table, shape)} limit ${shape.pageSize}) changed)`,
  );
  return `${PARAMETERS_CLAUSE} select json_build_object(${entries.join()}) as changes`;
}
