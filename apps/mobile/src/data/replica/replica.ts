import type { Command } from '@fti/domain/commands/registry';
import type { Member } from '@fti/domain/rows/organization';
import { RowStore } from '@fti/domain/rows/row-store';
import type { Observable } from '../observable';
import type { Platform } from '../platform';
import type { LocalStore } from '../storage/local-store';
import { WriteQueue, type StagedWrite } from '../storage/write-queue';
import { DeviceClock } from './device-clock';
import { listRowChanges, type Download } from './download';
import { DraftStore } from './draft-store';
import { Outbox } from './outbox';
import { buildNewEntries, reconcileOutbox, type OutboxEntry, type OutboxUpdates } from './outbox-entries';
import { PullStore, type LastPull } from './pull-store';
import { ShownRows } from './shown-rows';
import type { Snapshot } from './snapshot';

/**
 * The device's copy of the data, held in memory so that screens read it synchronously. It runs the changes that
 * span its parts. A command or a pull is stored durably, in one batch, before it is shown.
 */
export class Replica {
  readonly snapshot: Observable<Snapshot>;
  readonly clock: DeviceClock;
  readonly outbox = new Outbox();
  readonly drafts: DraftStore;
  private readonly pullStore = new PullStore();
  private readonly shownRows: ShownRows;
  private readonly writeQueue: WriteQueue;

  constructor(
    private readonly store: LocalStore,
    signedInMember: Member,
    platform: Platform,
  ) {
    this.writeQueue = new WriteQueue(store);
    this.clock = new DeviceClock(platform);
    this.drafts = new DraftStore(this.writeQueue, this.outbox, this.clock);
    this.shownRows = new ShownRows(signedInMember);
    this.snapshot = this.shownRows.snapshot;
  }

  get lastPull(): LastPull | undefined {
    return this.pullStore.lastPull;
  }

  async load(): Promise<void> {
    const pulledRows = await this.pullStore.load(this.store);
    await this.outbox.load(this.store);
    await this.drafts.load(this.store);
    await this.clock.load(this.store, this.lastPull);
    this.shownRows.replacePulledRows(pulledRows, this.outbox.listPendingCommands());
    if (this.lastPull) this.outbox.describeOldCommands(this.snapshot.getValue());
  }

  close(): Promise<void> {
    return this.writeQueue.close();
  }

  /** Queues all of `commands` and deletes their draft atomically, or throws the first `Rejection`. */
  queueCommands(commands: Command[], draftKey?: string): Promise<void> {
    return this.writeQueue.runExclusively(async (commit) => {
      const newCommands = this.outbox.omitRepeatedCommands(commands);
      const predictedChanges = this.shownRows.predictChanges(newCommands);
      await commit(...this.stageCommands(newCommands, 'queued', draftKey));
      this.shownRows.addPredictedChanges(predictedChanges, this.outbox.listPendingCommands());
    });
  }

  /** Records a command that the server has already applied, so that it is resent after a restore. */
  recordSentCommand(command: Command, draftKey?: string): Promise<void> {
    return this.writeQueue.runExclusively((commit) => {
      const newCommands = this.outbox.hasCommand(command.client_id) ? [] : [command];
      return commit(...this.stageCommands(newCommands, 'sent', draftKey));
    });
  }

  markSent(entries: OutboxEntry[]): Promise<void> {
    const updates: OutboxUpdates = new Map(
      entries.map((entry) => [entry.command.client_id, { ...entry, state: 'sent' }]),
    );
    return this.writeQueue.runExclusively((commit) => commit(this.outbox.stageUpdates(updates)));
  }

  /** Writes the rows, settles the outbox, corrects what a wrong clock dated, and saves the cursor, in one batch. */
  applyDownload(download: Download): Promise<void> {
    const { clock, drafts, outbox, pullStore, shownRows } = this;
    const { rows, isFull, cursor, serverTime, clockOffsetMs } = download;
    const lastPull = { cursor, serverTime, clockOffsetMs };
    return this.writeQueue.runExclusively(async (commit) => {
      const outboxUpdates = reconcileOutbox(outbox.listEntries(), download);
      const correction = clock.findCorrection(download);
      const writes = [
        ...(correction ? [outbox.stageCorrection(correction), ...drafts.stageCorrection(correction)] : []),
        outbox.stageUpdates(outboxUpdates),
        clock.stageCalibration(download),
      ];
      if (isFull) {
        await commit(pullStore.stageReplacement(rows, lastPull), ...writes);
        shownRows.replacePulledRows(rows, outbox.listPendingCommands());
      } else {
        const changes = listRowChanges(shownRows.pulledRows, download);
        await commit(pullStore.stageChanges(shownRows.pulledRows, changes, lastPull), ...writes);
        if (changes.length > 0 || outboxUpdates.size > 0)
          shownRows.updatePulledRows(changes, outbox.listPendingCommands());
      }
      if (correction) clock.lastCorrection.setValue(correction);
    });
  }

  /** Deletes everything that came from the server. The outbox and the drafts stay. */
  erasePulledRows(): Promise<void> {
    return this.writeQueue.runExclusively(async (commit) => {
      const rows = new RowStore();
      await commit(this.pullStore.stageReplacement(rows, undefined));
      this.shownRows.replacePulledRows(rows, this.outbox.listPendingCommands());
    });
  }

  private stageCommands(commands: Command[], state: OutboxEntry['state'], draftKey?: string): StagedWrite[] {
    const outboxWrite = this.outbox.stageUpdates(buildNewEntries(this.outbox.listEntries(), commands, state));
    return [
      outboxWrite,
      this.clock.stageState(),
      ...(draftKey ? [this.drafts.stageDraft(draftKey, undefined)] : []),
    ];
  }
}
