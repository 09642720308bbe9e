import { CATALOG_TABLES, SYNCED_TABLES, type RowsByTable, type TableName } from '@fti/domain/rows/tables';
import { packRows } from '@fti/domain/wire/packed-rows';
import { CURRENT_CATALOG, type CompactPullResponse, type PullResponse } from '@fti/domain/wire/sync';
import type { Transaction } from '../../infrastructure/db/transaction';
import { countCatalogRows, readNamedCatalogRows } from './catalog-rows';
import { readChangedRows, readFewChanges, type ChangedRows, type PageOptions } from './changed-rows';
import {
  calculateScopeDigest,
  createCursor,
  encodeCursor,
  readValidCursor,
  START_POSITION,
  type Cursor,
  type Position,
} from './cursor';

const MEMBER_TABLES = SYNCED_TABLES.filter((table) => !CATALOG_TABLES.includes(table));
const EMPTY_CHANGES: RowsByTable = Object.fromEntries(SYNCED_TABLES.map((table) => [table, []]));
const FULL_DOWNLOAD_START = { ...START_POSITION, isFullDownload: true };

export interface PullQuery extends PageOptions {
  since: string;
  /** `CURRENT_CATALOG`, or the cursor of the device's catalog. Without it, the pages include the whole catalog. */
  catalog?: string;
}

/** Returns every change after `start` if they are few, as they are for most polls. */
async function readPoll(
  transaction: Transaction,
  tables: readonly TableName[],
  start: Cursor | undefined,
  { limit }: PageOptions,
): Promise<ChangedRows | undefined> {
  const changes =
    start &&
    !start.isFullDownload &&
    limit === undefined &&
    (await readFewChanges(transaction, tables, start));
  return changes ? { changes, pageEnd: undefined } : undefined;
}

/** Without `start`, this is the first page of a full download. */
async function readRows(
  transaction: Transaction,
  tables: readonly TableName[],
  start: Cursor | undefined,
  options: PageOptions,
): Promise<ChangedRows> {
  return (
    (await readPoll(transaction, tables, start, options)) ??
    readChangedRows(transaction, tables, start ?? FULL_DOWNLOAD_START, options)
  );
}

function buildResponse(
  transaction: Transaction,
  start: Cursor | undefined,
  { changes, pageEnd }: ChangedRows,
): PullResponse {
  return {
    cursor: encodeCursor({
      ...createCursor(transaction, pageEnd),
      scope: calculateScopeDigest(transaction),
      isFullDownload: (start?.isFullDownload ?? true) && pageEnd !== undefined,
    }),
    has_more: pageEnd !== undefined,
    reset: start === undefined,
    server_time: transaction.now,
    changes,
  };
}

/** The member's rows come first. Their last page brings the catalog up to date, unless that is far behind. */
async function readPageBeforeCatalog(
  transaction: Transaction,
  start: Cursor | undefined,
  catalogStart: Position,
  options: PageOptions,
): Promise<PullResponse> {
  const page = await readRows(transaction, MEMBER_TABLES, start, options);
  const response = buildResponse(transaction, start, page);
  const catalogChanges =
    !page.pageEnd && (await readFewChanges(transaction, CATALOG_TABLES, catalogStart, options.limit));
  if (catalogChanges) return { ...response, changes: { ...page.changes, ...catalogChanges } };

  const [namedRows, row_count] = await Promise.all([
    readNamedCatalogRows(transaction, page.changes, catalogStart),
    countCatalogRows(transaction, catalogStart),
  ]);
  return {
    ...response,
    changes: { ...page.changes, ...namedRows },
    catalog_backlog: { cursor: encodeCursor(createCursor(transaction, catalogStart)), row_count },
  };
}

function compactResponse({ has_more, reset, changes, ...response }: PullResponse): CompactPullResponse {
  return {
    ...response,
    has_more: has_more || undefined,
    reset: reset || undefined,
    rows: packRows(changes),
  };
}

/**
 * Returns the next page after `since`. A change of role or assignments restarts the member's rows with a full download.
 * A restore or a migration restarts the catalog too.
 */
export async function readPullPage(transaction: Transaction, query: PullQuery): Promise<CompactPullResponse> {
  const { since, catalog = CURRENT_CATALOG } = query;
  const cursor = await readValidCursor(transaction, since);
  const catalogStart =
    cursor && (catalog === CURRENT_CATALOG ? cursor : await readValidCursor(transaction, catalog));
  const start = catalogStart && cursor.scope === calculateScopeDigest(transaction) ? cursor : undefined;

  if (query.catalog === undefined) {
    const response = buildResponse(
      transaction,
      start,
      await readRows(transaction, SYNCED_TABLES, start, query),
    );
    return { ...response, changes: { ...EMPTY_CHANGES, ...response.changes } };
  }
  const poll = catalog === CURRENT_CATALOG && (await readPoll(transaction, SYNCED_TABLES, start, query));
  if (poll) return compactResponse(buildResponse(transaction, start, poll));
  const response = await readPageBeforeCatalog(transaction, start, catalogStart ?? START_POSITION, query);
  return compactResponse({
    ...response,
    keeps_catalog: (response.reset && catalogStart !== undefined) || undefined,
  });
}
