import type { CommandEnvelope } from '@fti/domain/commands/command-context';
import { prepareCommand, type Command, type CommandBody } from '@fti/domain/commands/registry';
import type { ReceiptUpload } from '@fti/domain/wire/receipts';
import { ApiClient } from './api/api-client';
import { isDeactivation } from './api/http';
import { deleteSession, sendPendingRevocation, type Session } from './api/session';
import { buildStoreName, countUnsentChanges, retryPendingErasures, setErasurePending } from './member-store';
import { NotificationScheduler } from './notifications/notification-scheduler';
import { PhotoStore } from './photos/photo-store';
import { PhotoUploader } from './photos/photo-uploader';
import type { Platform } from './platform';
import { Replica } from './replica/replica';
import { toStorableText } from './replica/storable-text';
import { SearchIndexStore } from './search-index-store';
import { LocalStore } from './storage/local-store';
import { SyncEngine } from './sync/sync-engine';
import { SyncScheduler } from './sync/sync-scheduler';

/** A command as a screen gives it. The client adds its time, and a `client_id` if it has none. */
export type CommandInput = CommandBody & Partial<Omit<CommandEnvelope, 'occurred_at' | 'not_before'>>;

export type SessionEndReason = 'signed_out' | 'refused' | 'deactivated';

/** `unsentCount` is the number of changes that stay on the device. */
type SessionEndListener = (reason: SessionEndReason, unsentCount: number) => void;

/** The data layer of one signed-in member. */
export class Client {
  readonly api: ApiClient;
  readonly photoUploader: PhotoUploader;
  readonly sync: SyncEngine;
  readonly scheduler: SyncScheduler;
  readonly searchIndexStore: SearchIndexStore;
  readonly notifications: NotificationScheduler | undefined;

  constructor(
    readonly platform: Platform,
    readonly session: Session,
    store: LocalStore,
    readonly replica: Replica,
    readonly photoStore: PhotoStore,
    private readonly onSessionEnd: SessionEndListener,
  ) {
    this.api = new ApiClient(
      platform,
      session,
      (error) => void this.endSession(isDeactivation(error) ? 'deactivated' : 'refused'),
    );
    this.photoUploader = new PhotoUploader(this.api, photoStore, platform, replica.clock);
    this.sync = new SyncEngine(this.api, replica, photoStore, this.photoUploader, platform);
    this.scheduler = new SyncScheduler(this.sync, this.photoUploader);
    this.searchIndexStore = new SearchIndexStore(
      platform,
      buildStoreName(session.serverUrl, session.member.id),
    );
    this.notifications =
      platform.notifier &&
      new NotificationScheduler(platform.notifier, store, replica, photoStore, this.sync.status);
  }

  /**
   * Validates and durably queues the commands, deleting the draft at `draftKey` in the same batch. It never
   * waits for the network. Throws a `Rejection` or a `StorageError`.
   */
  async queueCommands(inputs: CommandInput[], draftKey?: string): Promise<void> {
    const snapshot = this.replica.snapshot.getValue();
    await this.replica.queueCommands(
      inputs.map((input) => prepareCommand(this.buildCommand(input), snapshot)),
      draftKey,
    );
    this.scheduler.requestSync();
  }

  /**
   * For a command that needs a connection. The server alone decides it. Throws a `Rejection` or an
   * `UnreachableError`.
   */
  async sendCommand(input: CommandInput, draftKey?: string): Promise<void> {
    await this.sync
      .sendCommand(this.buildCommand(input), draftKey)
      .finally(() => this.scheduler.requestSync());
  }

  /** Durably stores a receipt photo for upload. It never waits for the network. Throws a `StorageError`. */
  async queuePhoto(upload: ReceiptUpload, file: Uint8Array<ArrayBuffer>, fileName?: string): Promise<void> {
    await this.photoStore.addPhoto(upload, file, this.replica.clock.getTimestamp(), fileName);
    this.scheduler.requestSync();
  }

  /** Sends what it can and updates the notifications, for an app that is about to be suspended. It never rejects. */
  async flushChanges(): Promise<void> {
    await this.scheduler.syncOnce();
    await this.notifications?.waitUntilIdle();
  }

  /** Works offline. Unsent commands, photos and drafts stay on the device for this member's next sign-in. */
  signOut(): Promise<void> {
    return this.endSession('signed_out');
  }

  async close(): Promise<void> {
    this.scheduler.stop();
    this.api.close();
    await Promise.all([
      this.replica.close(),
      this.photoStore.close(),
      this.searchIndexStore.close(),
      this.notifications?.close(),
    ]);
  }

  /** Adds the time, and a `client_id` if `input` has none. */
  buildCommand(input: CommandInput): Command {
    return {
      ...toStorableText(input),
      client_id: input.client_id ?? this.platform.generateId(),
      occurred_at: this.replica.clock.getTimestamp(),
      not_before: this.replica.lastPull?.serverTime,
    };
  }

  private async endSession(reason: SessionEndReason): Promise<void> {
    const { platform, session, replica, photoStore } = this;
    const storeName = buildStoreName(session.serverUrl, session.member.id);
    // The session ends even when the storage refuses a write.
    const [erasure] = await Promise.allSettled([
      Promise.all([replica.erasePulledRows(), this.searchIndexStore.eraseIndex()]),
      deleteSession(platform, session),
      setErasurePending(platform, storeName, true),
      this.notifications?.withdrawNotifications(),
      this.close(),
    ]);
    // An erasure that stays pending is only repeated.
    if (erasure.status === 'fulfilled')
      await setErasurePending(platform, storeName, false).catch(() => undefined);
    this.onSessionEnd(reason, countUnsentChanges(replica.outbox, photoStore));
    void sendPendingRevocation(platform);
  }
}

/** Opens the store of the session's server and member. Nobody else's rows or outbox are in it. */
export async function openClient(
  platform: Platform,
  session: Session,
  onSessionEnd: SessionEndListener,
): Promise<Client> {
  const storeName = buildStoreName(session.serverUrl, session.member.id);
  // The member is back, so a later retry must not erase the rows that they work with.
  await setErasurePending(platform, storeName, false);
  await retryPendingErasures(platform);
  const store = new LocalStore(await platform.openStorage(storeName));
  const replica = new Replica(store, session.member, platform);
  const photoStore = new PhotoStore(store, await platform.openPhotoFiles(storeName));
  await replica.load();
  await photoStore.load();
  return new Client(platform, session, store, replica, photoStore, onSessionEnd);
}
