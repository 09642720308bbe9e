import type { Command } from '@fti/domain/commands/registry';
import type { Actor } from '@fti/domain/decision/context';
import type { Member } from '@fti/domain/rows/organization';
import { RowOverlay } from '@fti/domain/rows/row-overlay';
import { RowStore } from '@fti/domain/rows/row-store';
import type { TableName } from '@fti/domain/rows/tables';
import { Observable } from '../observable';
import { applyRowChanges, type RowChange } from './download';
import { predictCommand } from './prediction';
import { createSnapshot, type Snapshot } from './snapshot';

/** The pulled rows plus the predicted changes of the pending commands, in memory. Each change is published. */
export class ShownRows {
  readonly snapshot: Observable<Snapshot>;
  pulledRows = new RowStore();
  private predictedRows = new RowOverlay(this.pulledRows);
  private listCache = new Map<TableName, unknown[]>();

  constructor(private readonly signedInMember: Member) {
    this.snapshot = new Observable(this.buildSnapshot([]));
  }

  /** Returns the changes that `commands` would make, without showing them, or throws the first `Rejection`. */
  predictChanges(commands: Command[]): RowStore {
    const trialRows = new RowOverlay(this.predictedRows);
    for (const command of commands) {
      const rejection = predictCommand(trialRows, command, this.getActor());
      if (rejection) throw rejection;
    }
    return trialRows.changes;
  }

  addPredictedChanges(changes: RowStore, pendingCommands: Command[]): void {
    this.predictedRows.changes.putAllRows(changes);
    this.publishSnapshot(changes.listTables(), pendingCommands);
  }

  replacePulledRows(rows: RowStore, pendingCommands: Command[]): void {
    this.pulledRows = rows;
    this.listCache = new Map();
    this.replayCommands([], pendingCommands);
  }

  updatePulledRows(changes: RowChange[], pendingCommands: Command[]): void {
    // The current snapshot reads `pulledRows`, so they change in the same tick as the predictions.
    applyRowChanges(this.pulledRows, changes);
    const changedTables = changes.map((change) => change.table);
    this.replayCommands(changedTables, pendingCommands);
  }

  private getActor(): Actor {
    const member = this.pulledRows.getRow('members', this.signedInMember.id) ?? this.signedInMember;
    return { memberId: member.id, role: member.role, isAdmin: member.is_admin };
  }

  /** A pending command that now fails locally shows no effect, but is still sent: the server decides. */
  private replayCommands(changedTables: TableName[], pendingCommands: Command[]): void {
    const previouslyPredictedTables = this.predictedRows.changes.listTables();
    this.predictedRows = new RowOverlay(this.pulledRows);
    for (const command of pendingCommands) {
      try {
        predictCommand(this.predictedRows, command, this.getActor());
      } catch (error) {
        // `Replica.load` replays too, so throwing here would keep the store from ever opening.
        console.error(`Cannot predict command ${command.client_id} of kind ${command.kind}`, error);
      }
    }
    this.publishSnapshot(
      changedTables.concat(previouslyPredictedTables, this.predictedRows.changes.listTables()),
      pendingCommands,
    );
  }

  private buildSnapshot(pendingCommands: Command[]): Snapshot {
    const { pulledRows, predictedRows, listCache } = this;
    return createSnapshot({ actor: this.getActor(), pendingCommands, pulledRows, predictedRows, listCache });
  }

  private publishSnapshot(changedTables: TableName[], pendingCommands: Command[]): void {
    for (const table of changedTables) this.listCache.delete(table);
    this.snapshot.setValue(this.buildSnapshot(pendingCommands));
  }
}
