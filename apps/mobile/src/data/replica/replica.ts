import { Rejection, type Actor } from '@fti/domain/commands/definition';
import type { Command } from '@fti/domain/commands/registry';
import type { Member } from '@fti/domain/rows/organization';
import { RowOverlay } from '@fti/domain/rows/row-overlay';
import { RowStore } from '@fti/domain/rows/row-store';
import type { TableName } from '@fti/domain/rows/tables';
import type { Clock } from '@fti/domain/time';
import pLimit from 'p-limit';
import { Observable } from '../observable';
import type { DocumentChange, LocalStore, SerializedChange } from '../storage/local-store';
import { DeviceClock } from './device-clock';
import { applyRowChanges, listExpiredRows, listRowChanges, type Download, type RowChange } from './download';
import { findPreviousClientId, reconcileOutbox, type OutboxEntry } from './outbox';
import { predictCommand } from './prediction';
import { EMPTY_LAYOUT, loadPulledRows, planRewrite, planUpdate, type SegmentWrite } from './row-segments';
import { createSnapshot, type Snapshot } from './snapshot';

const LAST_PULL_ID = 'last_pull';

export type LastPull = Pick<Download, 'cursor' | 'serverTime' | 'clockOffsetMs'>;

/** An unconfirmed form. Its `clientId` becomes the command's, so it can be posted only once. */
export interface Draft<Values = unknown> {
  clientId: string;
  values: Values;
}

type OutboxUpdates = Map<string, OutboxEntry | undefined>;

function serializePayload(command: Command): string {
  return JSON.stringify({ ...command, occurred_at: undefined, not_before: undefined });
}

/**
 * The device's copy of the data, held in memory so that screens read it synchronously. Every change is
 * stored durably before it becomes visible, one change at a time.
 */
export class Replica {
  readonly snapshot: Observable<Snapshot>;
  readonly clock: DeviceClock;
  lastPull: LastPull | undefined;
  private pulledRows = new RowStore();
  private segmentLayout = EMPTY_LAYOUT;
  private predictedRows = new RowOverlay(this.pulledRows);
  private listCache = new Map<TableName, unknown[]>();
  private outbox = new Map<string, OutboxEntry>();
  private drafts = new Map<string, Draft>();
  private readonly latestRequestedDrafts = new Map<string, Draft | undefined>();
  private readonly writeQueue = pLimit(1);
  private isClosed = false;

  constructor(
    private readonly store: LocalStore,
    private readonly signedInMember: Member,
    clock: Clock,
  ) {
    this.clock = new DeviceClock(clock);
    this.snapshot = new Observable(this.buildSnapshot());
  }

  async load(): Promise<void> {
    this.segmentLayout = await loadPulledRows(this.store, this.pulledRows);
    this.outbox = await this.store.readDocuments('outbox');
    this.drafts = await this.store.readDocuments('drafts');
    this.setLastPull((await this.store.readDocuments<LastPull>('sync_state')).get(LAST_PULL_ID));
    if (this.lastPull)
      applyRowChanges(this.pulledRows, listExpiredRows(this.pulledRows, this.lastPull.serverTime));
    this.replayOutbox(this.pulledRows.listTables());
  }

  /** Waits for the writes in progress and refuses later ones, so another tab can open the store. */
  close(): Promise<void> {
    return this.writeQueue(() => {
      this.isClosed = true;
    });
  }

  /** Oldest first. */
  listOutbox(): OutboxEntry[] {
    return Array.from(this.outbox.values()).sort((left, right) => left.sequence - right.sequence);
  }

  getDraft(key: string): Draft | undefined {
    return this.drafts.get(key);
  }

  /** An undefined `draft` deletes it. A draft whose command is already queued is not saved again. */
  saveDraft(key: string, draft: Draft | undefined): Promise<void> {
    this.latestRequestedDrafts.set(key, draft);
    return this.runExclusively(async () => {
      // Fast typing outruns the storage. Skipping superseded saves keeps them from delaying Confirm.
      if (this.latestRequestedDrafts.get(key) !== draft) return;
      if (draft && this.outbox.has(draft.clientId)) return;
      if (draft) this.drafts.set(key, draft);
      else this.drafts.delete(key);
      await this.store.writeDocuments([{ table: 'drafts', id: key, value: draft }]);
    });
  }

  /** Queues all of `commands` and deletes their draft atomically, or throws the first `Rejection`. */
  queueCommands(commands: Command[], draftKey?: string): Promise<void> {
    return this.runExclusively(async () => {
      const newCommands = commands.filter((command) => !this.isRepeat(command));
      const trialRows = new RowOverlay(this.predictedRows);
      for (const command of newCommands) {
        const rejection = predictCommand(trialRows, command, this.getActor());
        if (rejection) throw rejection;
      }
      await this.appendCommands(newCommands, 'queued', draftKey);
      this.predictedRows.changes.putAllRows(trialRows.changes);
      this.publishSnapshot(trialRows.changes.listTables());
    });
  }

  /** Records a command that the server has already applied, so that it is resent after a restore. */
  recordSentCommand(command: Command, draftKey?: string): Promise<void> {
    return this.runExclusively(() =>
      this.appendCommands(this.outbox.has(command.client_id) ? [] : [command], 'sent', draftKey),
    );
  }

  markSent(entries: OutboxEntry[]): Promise<void> {
    const updates: OutboxUpdates = new Map(
      entries.map((entry) => [entry.command.client_id, { ...entry, state: 'sent' }]),
    );
    return this.runExclusively(() => this.commitOutbox(updates, []));
  }

  /** Writes the rows, settles the outbox and saves the cursor in one batch. */
  applyDownload(download: Download): Promise<void> {
    return this.runExclusively(() => {
      const { cursor, serverTime, clockOffsetMs } = download;
      const lastPull = { cursor, serverTime, clockOffsetMs };
      const outboxUpdates = reconcileOutbox(this.outbox.values(), download);
      return download.isFull
        ? this.replacePulledRows(download.rows, outboxUpdates, lastPull)
        : this.updatePulledRows(listRowChanges(this.pulledRows, download), outboxUpdates, lastPull);
    });
  }

  /** Deletes everything that came from the server. The outbox and the drafts stay. */
  erasePulledRows(): Promise<void> {
    return this.runExclusively(() => this.replacePulledRows(new RowStore(), new Map(), undefined));
  }

  private runExclusively(write: () => Promise<void>): Promise<void> {
    return this.writeQueue(() => {
      if (this.isClosed) throw new Error('Cannot write to a closed replica');
      return write();
    });
  }

  /** A double tap repeats a command. The same id with another payload must not pass as saved. */
  private isRepeat(command: Command): boolean {
    const queuedCommand = this.outbox.get(command.client_id)?.command;
    if (queuedCommand && serializePayload(queuedCommand) !== serializePayload(command)) {
      throw new Rejection('conflict', 'This form was already saved. Go back and start a new one.');
    }
    return queuedCommand !== undefined;
  }

  private async appendCommands(
    commands: Command[],
    state: OutboxEntry['state'],
    draftKey: string | undefined,
  ): Promise<void> {
    const entries = this.listOutbox();
    const nextSequence = (entries.at(-1)?.sequence ?? 0) + 1;
    const updates: OutboxUpdates = new Map(
      commands.map((command, index) => [
        command.client_id,
        {
          command,
          sequence: nextSequence + index,
          state,
          previousClientId: commands[index - 1]?.client_id ?? findPreviousClientId(entries),
          isInteractive: state === 'sent',
        },
      ]),
    );
    await this.commitOutbox(updates, draftKey ? [{ table: 'drafts', id: draftKey, value: undefined }] : []);
    if (draftKey) this.drafts.delete(draftKey);
  }

  private async replacePulledRows(
    rows: RowStore,
    outboxUpdates: OutboxUpdates,
    lastPull: LastPull | undefined,
  ): Promise<void> {
    await this.commitPull(planRewrite(this.segmentLayout, rows), outboxUpdates, lastPull);
    this.pulledRows = rows;
    this.listCache = new Map();
    this.replayOutbox([]);
  }

  private async updatePulledRows(
    changes: RowChange[],
    outboxUpdates: OutboxUpdates,
    lastPull: LastPull,
  ): Promise<void> {
    await this.commitPull(planUpdate(this.segmentLayout, this.pulledRows, changes), outboxUpdates, lastPull);
    // The current snapshot reads `pulledRows`, so they change in the same tick as the predictions.
    applyRowChanges(this.pulledRows, changes);
    if (changes.length > 0 || outboxUpdates.size > 0)
      this.replayOutbox(changes.map((change) => change.table));
  }

  private async commitPull(
    { documents, layout }: SegmentWrite,
    outboxUpdates: OutboxUpdates,
    lastPull: LastPull | undefined,
  ): Promise<void> {
    await this.commitOutbox(outboxUpdates, [
      ...documents,
      { table: 'sync_state', id: LAST_PULL_ID, value: lastPull },
    ]);
    this.segmentLayout = layout;
    this.setLastPull(lastPull);
  }

  /** Stores `otherChanges` in the same batch. */
  private async commitOutbox(
    outboxUpdates: OutboxUpdates,
    otherChanges: (DocumentChange | SerializedChange)[],
  ): Promise<void> {
    await this.store.writeDocuments(
      otherChanges.concat(Array.from(outboxUpdates, ([id, value]) => ({ table: 'outbox', id, value }))),
    );
    for (const [clientId, entry] of outboxUpdates) {
      if (entry) this.outbox.set(clientId, entry);
      else this.outbox.delete(clientId);
    }
  }

  private setLastPull(lastPull: LastPull | undefined): void {
    this.lastPull = lastPull;
    if (lastPull) this.clock.calibrate(lastPull.serverTime, lastPull.clockOffsetMs);
  }

  private getActor(): Actor {
    const member = this.pulledRows.getRow('members', this.signedInMember.id) ?? this.signedInMember;
    return { memberId: member.id, role: member.role, isAdmin: member.is_admin };
  }

  private listPendingCommands(): Command[] {
    return this.listOutbox().flatMap((entry) => (entry.state === 'settled' ? [] : [entry.command]));
  }

  /** A pending command that now fails locally shows no effect, but is still sent: the server decides. */
  private replayOutbox(changedTables: TableName[]): void {
    const previouslyPredictedTables = this.predictedRows.changes.listTables();
    this.predictedRows = new RowOverlay(this.pulledRows);
    for (const command of this.listPendingCommands()) {
      try {
        predictCommand(this.predictedRows, command, this.getActor());
      } catch (error) {
        // `load` replays too, so throwing here would keep the store from ever opening.
        console.error(`Cannot predict command ${command.client_id} of kind ${command.kind}`, error);
      }
    }
    this.publishSnapshot(
      changedTables.concat(previouslyPredictedTables, this.predictedRows.changes.listTables()),
    );
  }

  private buildSnapshot(): Snapshot {
    const { pulledRows, predictedRows, listCache } = this;
    return createSnapshot({
      actor: this.getActor(),
      pendingCommands: this.listPendingCommands(),
      pulledRows,
      predictedRows,
      listCache,
    });
  }

  private publishSnapshot(changedTables: TableName[]): void {
    for (const table of changedTables) this.listCache.delete(table);
    this.snapshot.setValue(this.buildSnapshot());
  }
}
