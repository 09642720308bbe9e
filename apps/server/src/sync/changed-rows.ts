import type { Role } from '@fti/domain/rows/organization';
import {
  RETENTION_DAYS,
  SYNC_RULES,
  SYNCED_TABLES,
  type RowsByTable,
  type SyncRule,
  type TableName,
} from '@fti/domain/rows/tables';
import { addDuration, type Timestamp } from '@fti/domain/time';
import type { Transaction } from '../db/database';
import { MAX_ID, type Cursor } from './cursor';

export const PULL_PAGE_SIZE = 10_000;

type Position = Pick<Cursor, 'version' | 'id'>;
type PageSummary = Position & { row_count: number; table_names: TableName[] };

export interface PageOptions {
  /** The page size, `PULL_PAGE_SIZE` by default. */
  limit?: number;
  /**
   * A full download includes the member's command results from this time on, even expired ones. Without them
   * the device would predict commands that the pulled rows already include.
   */
  results_since?: Timestamp;
}

export interface ChangedRows {
  changes: RowsByTable;
  /** The position of the page's last row, when the page is full. */
  pageEnd: Position | undefined;
}

// Every statement here takes the same parameters. This clause gives a type to those that it does not use.
const PARAMETERS_CLAUSE = `with parameters (
  after_version, after_id, retention_start, member_id, assigned_location_ids, results_since, end_version, end_id
) as (select $1::bigint, $2::uuid, $3::timestamptz, $4::uuid, $5::uuid[], $6::timestamptz, $7::bigint, $8::uuid)`;

/** Row-level security applies too. These conditions narrow what a member may read to what a device keeps. */
function buildCondition(table: TableName, role: Role): string {
  const { retentionColumn, assignedLocationsOnly }: SyncRule = SYNC_RULES[table] ?? {};
  const conditions = ['(version, id) > ($1, $2)', '(version, id) <= ($7, $8)'];
  if (retentionColumn) {
    const exemption = table === 'command_results' ? ' or (member_id = $4 and received_at >= $6)' : '';
    conditions.push(`(${retentionColumn} is null or ${retentionColumn} > $3${exemption})`);
  }
  if (assignedLocationsOnly) {
    conditions.push(
      role === 'manager' ? '(location_id = any ($5) or member_id = $4)' : 'location_id = any ($5)',
    );
  }
  if (table === 'bins' && role === 'technician') conditions.push('location_id = any ($5)');
  if (table === 'command_results') {
    conditions.push(role === 'manager' ? "(member_id = $4 or status = 'rejected')" : 'member_id = $4');
  }
  return conditions.join(' and ');
}

/** Selects the tables that have rows in the page, the page's row count and its last position. */
function buildPageSummaryQuery(role: Role, pageSize: number): string {
  const selections = SYNCED_TABLES.map(
    (table) => `(select '${table}' as table_name, version, id from ${table}
      where ${buildCondition(table, role)} order by version, id limit ${pageSize})`,
  );
  // Rows of different tables can share an id, so a page never ends between equal positions.
  return `${PARAMETERS_CLAUSE},
    page as (${selections.join(' union all ')} order by version, id fetch first ${pageSize} rows with ties)
    select version, id, (select count(*) from page) as row_count,
           (select array_agg(distinct table_name) from page) as table_names
    from page order by version desc, id desc limit 1`;
}

const PAGE_SUMMARY_QUERIES: Record<Role, string> = {
  technician: buildPageSummaryQuery('technician', PULL_PAGE_SIZE),
  manager: buildPageSummaryQuery('manager', PULL_PAGE_SIZE),
};

/** Only the default `pageSize` is prepared, so callers cannot fill a connection with statements. */
async function readPageSummary(
  transaction: Transaction,
  parameters: unknown[],
  pageSize: number,
): Promise<PageSummary | undefined> {
  const { role } = transaction.actor;
  const [summary] =
    pageSize === PULL_PAGE_SIZE
      ? await transaction.queryPrepared<PageSummary>(PAGE_SUMMARY_QUERIES[role], parameters)
      : await transaction.query<PageSummary>(buildPageSummaryQuery(role, pageSize), parameters);
  return summary;
}

/** Reads the page of rows after `cursor`, in (version, id) order across all synced tables. */
export async function readChangedRows(
  transaction: Transaction,
  cursor: Position & Pick<Cursor, 'isFullDownload'>,
  { limit: pageSize = PULL_PAGE_SIZE, results_since }: PageOptions,
): Promise<ChangedRows> {
  const { actor, assignedLocationIds, now } = transaction;
  // An incremental pull also sends expired rows, because the device may hold an older state of them.
  const retentionStart = cursor.isFullDownload ? addDuration(now, { days: -RETENTION_DAYS }) : '-infinity';
  const parameters = [
    cursor.version,
    cursor.id,
    retentionStart,
    actor.memberId,
    assignedLocationIds,
    results_since,
  ];
  const page = await readPageSummary(transaction, [...parameters, transaction.version, MAX_ID], pageSize);
  const readTable = async (table: TableName): Promise<[TableName, object[]]> => {
    if (!page?.table_names.includes(table)) return [table, []];
    const sql = `${PARAMETERS_CLAUSE} select * from ${table} where ${buildCondition(table, actor.role)}`;
    return [table, await transaction.query(sql, [...parameters, page.version, page.id])];
  };
  return {
    changes: Object.fromEntries(await Promise.all(SYNCED_TABLES.map(readTable))),
    pageEnd: page && page.row_count >= pageSize ? { version: page.version, id: page.id } : undefined,
  };
}
