import type { Command } from '@fti/domain/commands/registry';
import type { Actor } from '@fti/domain/decision/context';
import type { RowOverlay } from '@fti/domain/rows/row-overlay';
import type { RowReader, RowStore } from '@fti/domain/rows/row-store';
import type { TableName, Tables } from '@fti/domain/rows/tables';

/** What screens show: the pulled rows plus the predicted changes of the outbox. Each change makes a new one. */
export interface Snapshot extends RowReader {
  actor: Actor;
  /** The commands that no pull has settled yet, oldest first. */
  pendingCommands: Command[];
  /** Returns the same array until the table changes, so it can be a memoization key. */
  listRows<Table extends TableName>(table: Table): readonly Tables[Table][];
  /** Whether the row shows the effect of a pending command. */
  isPending(table: TableName, id: string): boolean;
}

interface SnapshotSource extends Pick<Snapshot, 'actor' | 'pendingCommands'> {
  pulledRows: RowStore;
  predictedRows: RowOverlay;
  /** Shared between snapshots. The replica deletes a table's entry when the table changes. */
  listCache: Map<TableName, unknown[]>;
}

export function createSnapshot({
  actor,
  pendingCommands,
  pulledRows,
  predictedRows,
  listCache,
}: SnapshotSource): Snapshot {
  const isPending = (table: TableName, id: string): boolean =>
    predictedRows.changes.getRow(table, id) !== undefined;
  return {
    actor,
    pendingCommands,
    isPending,
    getRow: (table, id) => predictedRows.getRow(table, id),
    findRows: (table, filter, range) => predictedRows.findRows(table, filter, range),
    listRows<Table extends TableName>(table: Table) {
      if (!listCache.has(table)) {
        const unchangedRows = pulledRows.listRows(table).filter((row) => !isPending(table, row.id));
        listCache.set(table, unchangedRows.concat(predictedRows.changes.listRows(table)));
      }
      return listCache.get(table) as Tables[Table][];
    },
  };
}
