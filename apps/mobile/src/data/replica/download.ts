import type { RowStore } from '@fti/domain/rows/row-store';
import {
  RETENTION_DAYS,
  SYNC_RULES,
  type SyncRule,
  type TableName,
  type Tables,
} from '@fti/domain/rows/tables';
import { addDuration, type Timestamp } from '@fti/domain/time';

/** Every page of one pull. Only together are they a consistent state of the server. */
export interface Download {
  rows: RowStore;
  /** Whether `rows` replaces all pulled rows. */
  isFull: boolean;
  cursor: string;
  serverTime: Timestamp;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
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

/** Lists what `download` changes in `pulledRows`, including the deletion of rows past their retention. */
export function listRowChanges(pulledRows: RowStore, download: Download): RowChange[] {
  const retentionStart = addDuration(download.serverTime, { days: -RETENTION_DAYS });
  const changes: RowChange[] = [];
  for (const table of pulledRows.listTables()) {
    const { retentionColumn }: SyncRule = SYNC_RULES[table] ?? {};
    if (!download.isFull && !retentionColumn) continue;
    for (const row of pulledRows.listRows(table)) {
      const isObsolete = download.isFull || isExpired(row, retentionColumn ?? '', retentionStart);
      if (isObsolete && !download.rows.getRow(table, row.id))
        changes.push({ table, id: row.id, row: undefined });
    }
  }
  for (const table of download.rows.listTables()) {
    for (const row of download.rows.listRows(table)) {
      const heldRow = pulledRows.getRow(table, row.id);
      if (!heldRow || JSON.stringify(heldRow) !== JSON.stringify(row))
        changes.push({ table, id: row.id, row });
    }
  }
  return changes;
}
