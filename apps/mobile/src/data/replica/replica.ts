import type { Command } from '@fti/domain/commands/registry';
import type { Member } from '@fti/domain/rows/organization';
import { RowStore } from '@fti/domain/rows/row-store';
import { unpackRows } from '@fti/domain/wire/packed-rows';
import type { CatalogPage } from '@fti/domain/wire/sync';
import type { Observable } from '../observable';
import type { Platform } from '../platform';
import type { LocalStore } from '../storage/local-store';
import { WriteQueue, type CommitWrites, type StagedWrite } from '../storage/write-queue';
import { buildReplacementRows, listStaleRows, updateCatalogProgress } from './catalog-download';
import { DeviceClock } from './device-clock';
import { listNewerRows, listRowChanges, putPulledRows, type ClockReading, type Download } from './download';
import { DraftStore } from './draft-store';
import { Outbox } from './outbox';
import {
  buildNewEntries,
  fillUndeliveredResults,
  reconcileOutbox,
  type OutboxEntry,
  type OutboxUpdates,
} from './outbox-entries';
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
  readonly catalogPercent = this.pullStore.catalogPercent;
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
      // After a lost reply, a pull has already brought the command's effect, which must not be predicted again.
      const isPulled = this.shownRows.pulledRows.getRow('command_results', command.client_id) !== undefined;
      return commit(...this.stageCommands(newCommands, isPulled ? 'settled' : 'sent', draftKey));
    });
  }

  /** A pull that ran beside the push may have settled some of `clientIds` already. */
  markSent(clientIds: ReadonlySet<string>): Promise<void> {
    return this.writeQueue.runExclusively((commit) => {
      const entries = this.outbox
        .listQueuedEntries()
        .filter((entry) => clientIds.has(entry.command.client_id));
      const updates: OutboxUpdates = new Map(
        entries.map((entry) => [entry.command.client_id, { ...entry, state: 'sent' }]),
      );
      return commit(this.outbox.stageUpdates(updates));
    });
  }

  /** Corrects what a wrong clock has dated, without a download. */
  calibrateClock(reading: ClockReading): Promise<void> {
    return this.writeQueue.runExclusively((commit) => this.commitWithCalibration(commit, reading, []));
  }

  /** Writes the rows, settles the outbox, corrects what a wrong clock dated, and saves the cursor, in one batch. */
  applyDownload(download: Download): Promise<void> {
    const { outbox, pullStore, shownRows } = this;
    const { cursor, serverTime, clockOffsetMs } = download;
    return this.writeQueue.runExclusively(async (commit) => {
      const { pulledRows } = shownRows;
      const catalog = updateCatalogProgress(this.lastPull?.catalog, download);
      const lastPull = { cursor, serverTime, clockOffsetMs, catalog };
      fillUndeliveredResults(outbox.listEntries(), download);
      const outboxUpdates = reconcileOutbox(outbox.listEntries(), download);
      const commitRows = (write: StagedWrite): Promise<void> =>
        this.commitWithCalibration(commit, download, [write, outbox.stageUpdates(outboxUpdates)]);

      const hasStaleRows = this.lastPull?.catalog && !catalog && listStaleRows(pulledRows).length > 0;
      if (download.isFull || hasStaleRows) {
        const rows = buildReplacementRows(pulledRows, download);
        await commitRows(pullStore.stageReplacement(rows, lastPull));
        shownRows.replacePulledRows(rows, outbox.listPendingCommands());
      } else {
        const changes = listRowChanges(pulledRows, download);
        await commitRows(pullStore.stageChanges(pulledRows, changes, lastPull));
        if (changes.length > 0 || outboxUpdates.size > 0)
          shownRows.updatePulledRows(changes, outbox.listPendingCommands());
      }
    });
  }

  /** Stores the catalog's page after the cursor `since`, unless a pull has completed or restarted the catalog meanwhile. */
  applyCatalogPage(since: string, page: CatalogPage): Promise<void> {
    const { outbox, pullStore, shownRows } = this;
    return this.writeQueue.runExclusively(async (commit) => {
      const { lastPull } = this;
      if (lastPull?.catalog?.cursor !== since) return;
      const rows = new RowStore();
      const pageRows = unpackRows(page.rows);
      putPulledRows(rows, pageRows);
      const receivedCount = lastPull.catalog.receivedCount + Object.values(pageRows).flat().length;
      const catalog = { ...lastPull.catalog, cursor: page.cursor, receivedCount };
      const changes = listNewerRows(shownRows.pulledRows, rows);
      await commit(pullStore.stageChanges(shownRows.pulledRows, changes, { ...lastPull, catalog }));
      shownRows.updatePulledRows(changes, outbox.listPendingCommands());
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

  private async commitWithCalibration(
    commit: CommitWrites,
    reading: ClockReading,
    writes: StagedWrite[],
  ): Promise<void> {
    const { clock, drafts, outbox } = this;
    const correction = clock.findCorrection(reading);
    await commit(
      ...(correction ? [outbox.stageCorrection(correction), ...drafts.stageCorrection(correction)] : []),
      ...writes,
      clock.stageCalibration(reading),
    );
    if (correction) clock.lastCorrection.setValue(correction);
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
