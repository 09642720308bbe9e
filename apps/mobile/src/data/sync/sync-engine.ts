import type { Command } from '@fti/domain/commands/registry';
import { Rejection } from '@fti/domain/decision/rejection';
import type { Timestamp } from '@fti/domain/primitives/time';
import type { CommandResult } from '@fti/domain/rows/command-results';
import type { PushRequest, PushResponse } from '@fti/domain/wire/sync';
import pLimit from 'p-limit';
import type { ApiClient } from '../api/api-client';
import { isUpdateRequired, UnreachableError } from '../api/http';
import { Observable } from '../observable';
import type { PhotoStore } from '../photos/photo-store';
import type { PhotoUploader } from '../photos/photo-uploader';
import type { Platform } from '../platform';
import { findPreviousClientId } from '../replica/outbox-entries';
import type { Replica } from '../replica/replica';
import { StorageError } from '../storage/local-store';
import { downloadCatalog } from './download-catalog';
import { Downloader } from './downloader';
import { OutboxPusher } from './outbox-pusher';

const RECENT_CONTACT_MS = 60_000;
const NO_REPLY_MESSAGE = 'No reply came, so this may have been saved. Trying again will not do it twice.';

export interface SyncStatus {
  /** Why the last attempt failed. Undefined after a success. */
  error: Error | undefined;
  lastSyncedAt: Timestamp | undefined;
}

/** Exchanges commands and rows with the server. One push, one pull and one page of the catalog can run side by side. */
export class SyncEngine {
  readonly status: Observable<SyncStatus>;
  private readonly downloader: Downloader;
  private readonly pusher: OutboxPusher;
  private readonly exchangeQueue = pLimit(1);
  private readonly pushQueue = pLimit(1);
  private catalogDownload: Promise<boolean> | undefined;
  private nextSync: Promise<void> | undefined;
  /** When the server last showed that it has the history that the device pulled. Undefined after a failure. */
  private lastContactMs: number | undefined;

  constructor(
    private readonly api: ApiClient,
    private readonly replica: Replica,
    private readonly photoStore: PhotoStore,
    private readonly photoUploader: PhotoUploader,
    private readonly platform: Platform,
  ) {
    this.downloader = new Downloader(api, replica, platform);
    this.pusher = new OutboxPusher(api, replica);
    this.status = new Observable<SyncStatus>({
      error: undefined,
      lastSyncedAt: replica.lastPull?.serverTime,
    });
  }

  /** Pushes and pulls. Calls made while one is waiting to start share it. A failure only sets `status`. */
  synchronize(): Promise<void> {
    // The exchange that is running may be in a long download. The next one repeats this push if it fails.
    if (this.exchangeQueue.activeCount > 0) this.pushCommands().catch(() => undefined);
    this.nextSync ??= this.exchangeQueue(() => {
      this.nextSync = undefined;
      return this.exchangeChanges().catch(() => undefined);
    });
    return this.nextSync;
  }

  /** Downloads what the catalog lacks, and resolves to whether a sync should follow. The next call resumes after a failure. */
  downloadCatalog(): Promise<boolean> {
    if (this.catalogDownload) return this.catalogDownload.then(() => false);
    this.catalogDownload = downloadCatalog(this.api, this.replica, this.platform)
      .catch(() => false)
      .finally(() => (this.catalogDownload = undefined));
    return this.catalogDownload;
  }

  /** Sends `command` after the outbox and waits for the server's decision. Throws if it was not applied. */
  sendCommand(command: Command, draftKey?: string): Promise<void> {
    return this.exchangeQueue(async () => {
      const previousClientId = findPreviousClientId(this.replica.outbox.listEntries());
      if (this.hasQueuedCommands() || !this.hasRecentContact()) await this.exchangeChanges();
      const request: PushRequest = {
        sent_at: this.replica.clock.getTimestamp(),
        previous_client_id: previousClientId,
        commands: [command],
        interactive: true,
      };
      const result = await this.api.request<PushResponse>('/sync/push', { json: request }).then(
        ({ results }) => results[0],
        (error: unknown) => this.pullLostResult(command.client_id, error),
      );
      if (result?.status === 'rejected') throw new Rejection(result.code ?? 'invalid', result.reason ?? '');
      await this.replica.recordSentCommand(command, draftKey);
      // The command is applied, so a failed pull must not be reported as its failure.
      await this.exchangeChanges().catch(() => undefined);
    });
  }

  /** A push that failed with `error` may have lost only its reply. Throws unless a pull brings the result. */
  private async pullLostResult(clientId: string, error: unknown): Promise<CommandResult> {
    if (!(error instanceof UnreachableError)) throw error;
    await this.pullChanges().catch(() => undefined);
    const result = this.replica.snapshot.getValue().getRow('command_results', clientId);
    if (!result) throw new UnreachableError(error, error.status, NO_REPLY_MESSAGE);
    return result;
  }

  private hasQueuedCommands(): boolean {
    return this.replica.outbox.listQueuedEntries().length > 0;
  }

  private hasRecentContact(): boolean {
    return (
      this.lastContactMs !== undefined &&
      Math.abs(this.platform.clock.now().getTime() - this.lastContactMs) < RECENT_CONTACT_MS
    );
  }

  /**
   * After a gap, the device's clock may have jumped, and the server may have been restored from a backup. Returns false
   * when a pull must first requeue the commands that it lost, ahead of the newer ones that depend on them.
   */
  private async prepareFirstPush(): Promise<boolean> {
    try {
      const { reading, isSameHistory } = await this.downloader.probeServer();
      if (!isSameHistory && this.replica.outbox.listEntries().some((entry) => entry.state !== 'queued'))
        return false;
      await this.replica.calibrateClock(reading);
      if (isSameHistory) this.lastContactMs = this.platform.clock.now().getTime();
    } catch (error) {
      // An app that is too old to pull, or whose storage is full, must still send its work.
      if (!isUpdateRequired(error) && !(error instanceof StorageError)) throw error;
    }
    return true;
  }

  /** Resolves to whether it pushed anything. */
  private pushCommands(): Promise<boolean> {
    return this.pushQueue(async () => {
      if (!this.hasQueuedCommands()) return false;
      if (!this.hasRecentContact() && !(await this.prepareFirstPush())) return false;
      await this.restoreAcceptedPhotos();
      await this.pusher.pushQueuedCommands();
      return true;
    });
  }

  private async pullChanges(): Promise<void> {
    // A photo whose upload finishes during the pull may be missing from it without being lost.
    const uploadedPhotos = this.photoStore.listPhotos('uploaded');
    const download = await this.downloader.downloadChanges();
    await this.replica.applyDownload(download);
    this.lastContactMs = this.platform.clock.now().getTime();
    // A photo's storage error must not fail the sync of commands. The next pull repeats this step.
    await this.photoStore
      .reconcilePhotos(uploadedPhotos, this.replica.snapshot.getValue(), download.serverTime)
      .catch(() => undefined);
  }

  /**
   * A receipt is accepted only after its upload, so this finds work only when a restore has lost both. The
   * commands are pushed even if the upload fails: the acceptance is then flagged, and blocks nothing.
   */
  private restoreAcceptedPhotos(): Promise<void> {
    const { pendingCommands } = this.replica.snapshot.getValue();
    return this.photoUploader.uploadReceiptPhotos(
      pendingCommands.flatMap((command) =>
        command.kind === 'accept_receipt' || command.kind === 'attach_document' ? [command.receipt_id] : [],
      ),
    );
  }

  private async exchangeChanges(): Promise<void> {
    try {
      await this.pushCommands().catch(async (error: unknown) => {
        // Some of the commands may have got through, and the server may still serve its rows.
        if (this.hasRecentContact()) await this.pullChanges();
        throw error;
      });
      await this.pullChanges();
      if (await this.pushCommands()) await this.pullChanges();
      this.status.setValue({ error: undefined, lastSyncedAt: this.replica.lastPull?.serverTime });
    } catch (error) {
      this.lastContactMs = undefined;
      this.status.setValue({ error: error as Error, lastSyncedAt: this.replica.lastPull?.serverTime });
      throw error;
    }
  }
}
