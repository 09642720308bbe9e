import type { Command } from '@fti/domain/commands/registry';
import type { Member } from '@fti/domain/rows/organization';
import { RowStore } from '@fti/domain/rows/row-store';
import type { Clock } from '@fti/domain/time';
import pLimit from 'p-limit';
import type { Observable } from '../observable';
import type { DocumentChange, LocalStore, SerializedChange } from '../storage/local-store';
import { DeviceClock } from './device-clock';
import { applyRowChanges, listExpiredRows, listRowChanges, type Download, type RowChange } from './download';
import {
  buildNewEntries,
  omitRepeatedCommands,
  reconcileOutbox,
  type OutboxEntry,
  type OutboxUpdates,
} from './outbox';
import { EMPTY_LAYOUT, loadPulledRows, planRewrite, planUpdate, type SegmentWrite } from './row-segments';
import { ShownRows } from './shown-rows';
import type { Snapshot } from './snapshot';

const LAST_PULL_ID = 'last_pull';

export type LastPull = Pick<Download, 'cursor' | 'serverTime' | 'clockOffsetMs'>;

/** An unconfirmed form. Its `clientId` becomes the command's, so it can be posted only once. */
export interface Draft<Values = unknown> {
  clientId: string;
  values: Values;
}

/**
 * The device's copy of the data, held in memory so that screens read it synchronously. Changes run one at
 * a time, and a command or a pull is stored durably before it is shown.
 */
export class Replica {
  readonly snapshot: Observable<Snapshot>;
  readonly clock: DeviceClock;
  lastPull: LastPull | undefined;
  private readonly shownRows: ShownRows;
  private segmentLayout = EMPTY_LAYOUT;
  private outbox = new Map<string, OutboxEntry>();
  private drafts = new Map<string, Draft>();
  private readonly latestRequestedDrafts = new Map<string, Draft | undefined>();
  private readonly writeQueue = pLimit(1);
  private isClosed = false;

  constructor(
    private readonly store: LocalStore,
    signedInMember: Member,
    clock: Clock,
  ) {
    this.clock = new DeviceClock(clock);
    this.shownRows = new ShownRows(signedInMember);
    this.snapshot = this.shownRows.snapshot;
  }

  async load(): Promise<void> {
    const pulledRows = new RowStore();
    this.segmentLayout = await loadPulledRows(this.store, pulledRows);
    this.outbox = await this.store.readDocuments('outbox');
    this.drafts = await this.store.readDocuments('drafts');
    this.setLastPull((await this.store.readDocuments<LastPull>('sync_state')).get(LAST_PULL_ID));
    if (this.lastPull) applyRowChanges(pulledRows, listExpiredRows(pulledRows, this.lastPull.serverTime));
    this.shownRows.replacePulledRows(pulledRows, this.listPendingCommands());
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
      const newCommands = omitRepeatedCommands(this.outbox, commands);
      const predictedChanges = this.shownRows.predictChanges(newCommands);
      await this.appendCommands(newCommands, 'queued', draftKey);
      this.shownRows.addPredictedChanges(predictedChanges, this.listPendingCommands());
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
        : this.updatePulledRows(listRowChanges(this.shownRows.pulledRows, download), outboxUpdates, lastPull);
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

  private async appendCommands(
    commands: Command[],
    state: OutboxEntry['state'],
    draftKey: string | undefined,
  ): Promise<void> {
    const updates = buildNewEntries(this.listOutbox(), commands, state);
    await this.commitOutbox(updates, draftKey ? [{ table: 'drafts', id: draftKey, value: undefined }] : []);
    if (draftKey) this.drafts.delete(draftKey);
  }

  private async replacePulledRows(
    rows: RowStore,
    outboxUpdates: OutboxUpdates,
    lastPull: LastPull | undefined,
  ): Promise<void> {
    await this.commitPull(planRewrite(this.segmentLayout, rows), outboxUpdates, lastPull);
    this.shownRows.replacePulledRows(rows, this.listPendingCommands());
  }

  private async updatePulledRows(
    changes: RowChange[],
    outboxUpdates: OutboxUpdates,
    lastPull: LastPull,
  ): Promise<void> {
    const segmentWrite = planUpdate(this.segmentLayout, this.shownRows.pulledRows, changes);
    await this.commitPull(segmentWrite, outboxUpdates, lastPull);
    if (changes.length > 0 || outboxUpdates.size > 0)
      this.shownRows.updatePulledRows(changes, this.listPendingCommands());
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

  private listPendingCommands(): Command[] {
    return this.listOutbox().flatMap((entry) => (entry.state === 'settled' ? [] : [entry.command]));
  }
}
