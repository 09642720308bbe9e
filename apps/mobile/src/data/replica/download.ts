import { addDuration, type Timestamp } from '@fti/domain/primitives/time';
import { ADDED_COLUMNS } from '@fti/domain/rows/added-columns';
import type { RowStore } from '@fti/domain/rows/row-store';
import {
  CATALOG_TABLES,
  RETENTION_DAYS,
  SYNC_RULES,
  type RowsByTable,
  type SyncRule,
  type TableName,
  type Tables,
} from '@fti/domain/rows/tables';
import type { CatalogBacklog } from '@fti/domain/wire/sync';

/** The server's clock, as one reply showed it. */
export interface ClockReading {
  serverTime: Timestamp;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  /** How long the reply took to start, which bounds the error of `clockOffsetMs`. */
  requestDurationMs: number;
}

/** Every page of one pull. Only together are they a consistent state of the server. */
export interface Download extends ClockReading {
  rows: RowStore;
  /** Whether `rows` replaces all pulled rows outside the catalog. */
  isFull: boolean;
  /** Whether the catalog starts again too. */
  restartsCatalog: boolean;
  /** Set while the catalog is incomplete. */
  catalogBacklog: CatalogBacklog | undefined;
  cursor: string;
  /** The commands that a push had answered before the last page was requested. */
  sentClientIds: ReadonlySet<string>;
}

/** An undefined `row` is a deletion. */
export interface RowChange {
  table: TableName;
  id: string;
  row: Tables[TableName] | undefined;
}

/** Tables and columns that this version does not know are kept for a later one. An older server lacks some columns. */
export function putPulledRows(rows: RowStore, changes: RowsByTable): void {
  for (const table of Object.keys(changes) as TableName[]) {
    const addedColumns = ADDED_COLUMNS[table];
    for (const row of changes[table] ?? [])
      rows.putRow(table, addedColumns ? { ...addedColumns, ...row } : row);
  }
}

function isExpired(row: object, column: string, retentionStart: Timestamp): boolean {
  const timestamp = (row as Record<string, Timestamp | null>)[column];
  return typeof timestamp === 'string' && timestamp <= retentionStart;
}

function isRetained(rows: RowStore, id: string, retainedBy: SyncRule['retainedBy']): boolean {
  const referringRows = retainedBy ? rows.findRows(retainedBy.table, { [retainedBy.column]: id }) : [];
  return referringRows.some(({ closed_at }) => closed_at === null);
}

/** Lists the deletions of the rows that are past their retention at `serverTime`. */
export function listExpiredRows(pulledRows: RowStore, serverTime: Timestamp): RowChange[] {
  const retentionStart = addDuration(serverTime, { days: -RETENTION_DAYS });
  return pulledRows.listTables().flatMap((table) => {
    const { retentionColumn, retainedBy }: SyncRule = SYNC_RULES[table] ?? {};
    if (!retentionColumn) return [];
    const expiredRows = pulledRows
      .listRows(table)
      .filter(
        (row) =>
          isExpired(row, retentionColumn, retentionStart) && !isRetained(pulledRows, row.id, retainedBy),
      );
    return expiredRows.map(({ id }) => ({ table, id, row: undefined }));
  });
}

/** The server stamps each row with the organization's version at which it was written. */
export function getRowVersion(row: object | undefined): number {
  return (row as { version?: number } | undefined)?.version ?? 0;
}

/** Pulls and catalog pages run side by side, so either can bring an older state of a catalog row than the other did. */
export function listNewerRows(pulledRows: RowStore, rows: RowStore): RowChange[] {
  return rows.listTables().flatMap((table) => {
    const isCatalog = CATALOG_TABLES.includes(table);
    return rows
      .listRows(table)
      .filter((row) => !isCatalog || getRowVersion(row) >= getRowVersion(pulledRows.getRow(table, row.id)))
      .map((row) => ({ table, id: row.id, row }));
  });
}

/** Lists what an incremental `download` changes in `pulledRows`. */
export function listRowChanges(pulledRows: RowStore, { rows, serverTime }: Download): RowChange[] {
  const changes = listExpiredRows(pulledRows, serverTime).filter(({ table, id }) => !rows.getRow(table, id));
  return changes.concat(listNewerRows(pulledRows, rows));
}

export function applyRowChanges(rows: RowStore, changes: RowChange[]): void {
  for (const { table, id, row } of changes) {
    if (row) rows.putRow(table, row);
    else rows.deleteRow(table, id);
  }
}
