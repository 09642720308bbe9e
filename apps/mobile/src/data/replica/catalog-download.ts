import { RowStore } from '@fti/domain/rows/row-store';
import { CATALOG_TABLES } from '@fti/domain/rows/tables';
import { applyRowChanges, getRowVersion, listRowChanges, type Download, type RowChange } from './download';

// After a restore or a migration the catalog is downloaded again. Its old rows stay in use meanwhile, marked with
// `STALE_VERSION`, and those that the server has not sent again by the end are deleted.
const STALE_VERSION = 0;

/** A catalog that is still arriving, a page at a time. */
export interface CatalogProgress {
  cursor: string;
  receivedCount: number;
  totalCount: number;
}

export function calculateCatalogPercent({ receivedCount, totalCount }: CatalogProgress): number {
  return Math.min(Math.floor((100 * receivedCount) / Math.max(totalCount, 1)), 99);
}

/** Returns the progress after `download`. Pages may have advanced `progress` while that was on its way. */
export function updateCatalogProgress(
  progress: CatalogProgress | undefined,
  { catalogBacklog, restartsCatalog }: Download,
): CatalogProgress | undefined {
  if (!catalogBacklog) return undefined;
  if (progress && !restartsCatalog) return progress;
  return { cursor: catalogBacklog.cursor, receivedCount: 0, totalCount: catalogBacklog.row_count };
}

/** Returns all the pulled rows after `download`, for a download that the log cannot record because it deletes rows. */
export function buildReplacementRows(pulledRows: RowStore, download: Download): RowStore {
  const rows = new RowStore();
  for (const table of download.isFull ? CATALOG_TABLES : pulledRows.listTables()) {
    for (const row of pulledRows.listRows(table))
      rows.putRow(table, download.restartsCatalog ? Object.assign({}, row, { version: STALE_VERSION }) : row);
  }
  applyRowChanges(rows, listRowChanges(rows, download));
  if (!download.catalogBacklog) applyRowChanges(rows, listStaleRows(rows));
  return rows;
}

/** Lists the deletions of the stale catalog rows in `rows`. */
export function listStaleRows(rows: RowStore): RowChange[] {
  return CATALOG_TABLES.flatMap((table) =>
    rows
      .listRows(table)
      .filter((row) => getRowVersion(row) === STALE_VERSION)
      .map(({ id }) => ({ table, id, row: undefined })),
  );
}
