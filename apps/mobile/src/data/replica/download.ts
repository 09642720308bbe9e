import { addDuration, type Timestamp } from '@fti/domain/primitives/time';
import type { RowStore } from '@fti/domain/rows/row-store';
import {
  RETENTION_DAYS,
  SYNC_RULES,
  type SyncRule,
  type TableName,
  type Tables,
} from '@fti/domain/rows/tables';

/** Every page of one pull. Only together are they a consistent state of the server. */
export interface Download {
  rows: RowStore;
  /** Whether `rows` replaces all pulled rows. */
  isFull: boolean;
  cursor: string;
  serverTime: Timestamp;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  /** How long the last page took, which bounds the error of `clockOffsetMs`. */
  requestDurationMs: number;
}

/** An undefined `row` is a deletion. */
export interface RowChange {
  table: TableName;
  id: string;
  row: Tables[TableName] | undefined;
}

function isExpired(row: object, column: string, retentionStart: Timestamp): boolean {
  const timestamp = (row as Record<string, Timestamp | null>)[column];
  return typeof timestamp === 'string' && timestamp <= retentionStart;
}

/** Lists the deletions of the rows that are past their retention at `serverTime`. */
export function listExpiredRows(pulledRows: RowStore, serverTime: Timestamp): RowChange[] {
  const retentionStart = addDuration(serverTime, { days: -RETENTION_DAYS });
  return pulledRows.listTables().flatMap((table) => {
    const { retentionColumn }: SyncRule = SYNC_RULES[table] ?? {};
    if (!retentionColumn) return [];
    const expiredRows = pulledRows
      .listRows(table)
      .filter((row) => isExpired(row, retentionColumn, retentionStart));
    return expiredRows.map(({ id }) => ({ table, id, row: undefined }));
  });
}

/** Lists what an incremental `download` changes in `pulledRows`. */
export function listRowChanges(pulledRows: RowStore, { rows, serverTime }: Download): RowChange[] {
  const changes = listExpiredRows(pulledRows, serverTime).filter(({ table, id }) => !rows.getRow(table, id));
  for (const table of rows.listTables()) {
    for (const row of rows.listRows(table)) changes.push({ table, id: row.id, row });
  }
  return changes;
}

export function applyRowChanges(rows: RowStore, changes: RowChange[]): void {
  for (const { table, id, row } of changes) {
    if (row) rows.putRow(table, row);
    else rows.deleteRow(table, id);
  }
}
