import type { Command, CommandBody } from '@fti/domain/commands/registry';
import { deriveId } from '@fti/domain/ids';
import { ApiClient } from './api/api-client';
import { deleteSession, sendPendingRevocation, type Session } from './api/session';
import type { Platform } from './platform';
import { Replica } from './replica/replica';
import { LocalStore } from './storage/local-store';
import { SyncEngine } from './sync/sync-engine';
import { SyncScheduler } from './sync/sync-scheduler';

/** A command as a screen gives it. The client adds its time, and a `client_id` if it has none. */
export type CommandInput = CommandBody & { client_id?: string; replaces_client_id?: string };

export type SessionEndReason = 'signed_out' | 'refused';

/** The data layer of one signed-in member. */
export class Client {
  readonly api: ApiClient;
  readonly sync: SyncEngine;
  readonly scheduler: SyncScheduler;

  constructor(
    readonly platform: Platform,
    readonly session: Session,
    readonly replica: Replica,
    private readonly onSessionEnd: (reason: SessionEndReason) => void,
  ) {
    this.api = new ApiClient(platform, session, () => void this.endSession('refused'));
    this.sync = new SyncEngine(this.api, replica, platform.clock);
    this.scheduler = new SyncScheduler(this.sync);
  }

  /**
   * Validates and durably queues the commands, deleting the draft at `draftKey` in the same batch. It never
   * waits for the network. Throws a `Rejection` or a `StorageError`.
   */
  async queueCommands(inputs: CommandInput[], draftKey?: string): Promise<void> {
    await this.replica.queueCommands(
      inputs.map((input) => this.buildCommand(input)),
      draftKey,
    );
    this.scheduler.requestSync();
  }

  /**
   * For a command that needs a connection: approving, sending, merging, reversing and archiving. The server
   * alone decides it. Throws a `Rejection` or an `UnreachableError`.
   */
  async sendCommand(input: CommandInput, draftKey?: string): Promise<void> {
    await this.sync
      .sendCommand(this.buildCommand(input), draftKey)
      .finally(() => this.scheduler.requestSync());
  }

  /** Works offline. Unsent commands and drafts stay on the device for this member's next sign-in. */
  signOut(): Promise<void> {
    return this.endSession('signed_out');
  }

  async close(): Promise<void> {
    this.scheduler.stop();
    this.api.close();
    await this.replica.close();
  }

  private buildCommand(input: CommandInput): Command {
    return {
      ...input,
      client_id: input.client_id ?? this.platform.generateId(),
      occurred_at: this.replica.clock.getTimestamp(),
      not_before: this.replica.lastPull?.serverTime,
    };
  }

  private async endSession(reason: SessionEndReason): Promise<void> {
    // The session ends even when the storage refuses a write.
    await Promise.allSettled([
      deleteSession(this.platform, this.session),
      this.replica.erasePulledRows(),
      this.close(),
    ]);
    this.onSessionEnd(reason);
    void sendPendingRevocation(this.platform);
  }
}

/** Opens the store of the session's server and member. Nobody else's rows or outbox are in it. */
export async function openClient(
  platform: Platform,
  session: Session,
  onSessionEnd: (reason: SessionEndReason) => void,
): Promise<Client> {
  const storage = await platform.openStorage(`inventory-${deriveId(session.serverUrl, session.member.id)}`);
  const replica = new Replica(new LocalStore(storage), session.member, platform.clock);
  await replica.load();
  return new Client(platform, session, replica, onSessionEnd);
}
