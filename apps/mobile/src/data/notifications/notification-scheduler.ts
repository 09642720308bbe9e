import type { Timestamp } from '@fti/domain/primitives/time';
import pLimit from 'p-limit';
import { Observable } from '../observable';
import type { PhotoStore } from '../photos/photo-store';
import type { NotificationPermission, Notifier } from '../platform';
import { listOwnOpenRejections } from '../queries/rejections';
import type { Replica } from '../replica/replica';
import type { LocalStore } from '../storage/local-store';
import type { SyncEngine } from '../sync/sync-engine';
import {
  advanceHistory,
  planNotifications,
  UNSENT_WORK_ID,
  type NotificationCauses,
  type NotificationHistory,
  type PlannedNotification,
} from './plan-notifications';

const DOCUMENT_ID = 'notifications';

interface StoredState {
  history: NotificationHistory;
  /** Whether the member has answered the offer to turn notifications on. */
  isOfferAnswered: boolean;
}

/** Keeps the system's notifications equal to `planNotifications`, with or without a screen. No method rejects. */
export class NotificationScheduler {
  /** Undefined until it has been read. */
  readonly permission = new Observable<NotificationPermission | undefined>(undefined);
  /** Whether to offer notifications, because there is something to notify of and no permission yet. */
  readonly isOfferDue = new Observable(false);
  private state: StoredState = { history: {}, isOfferAnswered: false };
  /** What the system holds, by id: the notification as JSON, or undefined for one from an earlier process. */
  private heldNotifications = new Map<string, string | undefined>();
  private readonly taskQueue = pLimit(1);
  private isClosed = false;

  constructor(
    private readonly notifier: Notifier,
    private readonly store: LocalStore,
    private readonly replica: Replica,
    private readonly photoStore: PhotoStore,
    private readonly syncStatus: SyncEngine['status'],
  ) {
    void this.runTask(() => this.load());
  }

  /** Call on return to the app, because the user may have changed the system's settings. */
  refreshPermission(): Promise<void> {
    return this.updateAfter(async () => this.permission.setValue(await this.notifier.getPermission()));
  }

  /** Shows the system's permission dialog if `isAccepted`. */
  answerOffer(isAccepted: boolean): Promise<void> {
    return this.updateAfter(async () => {
      if (isAccepted) this.permission.setValue(await this.notifier.requestPermission());
      await this.saveState({ ...this.state, isOfferAnswered: true });
    });
  }

  /** Resolves once every change so far has reached the system. */
  waitUntilIdle(): Promise<void> {
    return this.runTask(async () => undefined);
  }

  /** For the end of a session. Call `close` next. */
  withdrawNotifications(): Promise<void> {
    return this.runTask(() => this.applyPlan([], this.replica.clock.getTimestamp()));
  }

  /** Waits for the changes in progress and ignores later ones. What is scheduled stays. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.taskQueue(() => undefined);
  }

  private async load(): Promise<void> {
    this.state = (await this.store.readDocuments<StoredState>('sync_state')).get(DOCUMENT_ID) ?? this.state;
    this.heldNotifications = new Map((await this.notifier.listIds()).map((id) => [id, undefined]));
    // Every sync attempt sets `syncStatus`, which covers what changes by time alone.
    for (const source of [this.replica.snapshot, this.photoStore.photos, this.syncStatus])
      source.subscribe(() => void this.runTask(() => this.updateNotifications()));
    this.permission.setValue(await this.notifier.getPermission());
    await this.updateNotifications();
  }

  private async runTask(task: () => Promise<void>): Promise<void> {
    if (!this.isClosed) await this.taskQueue(task).catch(console.error);
  }

  private updateAfter(task: () => Promise<void>): Promise<void> {
    return this.runTask(() => task().then(() => this.updateNotifications()));
  }

  private readCauses(): NotificationCauses {
    const snapshot = this.replica.snapshot.getValue();
    return {
      unsentCommandTimes: this.replica.outbox.listQueuedEntries().map(({ command }) => command.occurred_at),
      photos: this.photoStore.photos.getValue(),
      rejections: listOwnOpenRejections(snapshot),
      receipts: snapshot
        .listRows('receipts')
        .filter(({ member_id }) => member_id === snapshot.actor.memberId),
    };
  }

  private async updateNotifications(): Promise<void> {
    const now = this.replica.clock.getTimestamp();
    const plan = planNotifications(this.readCauses(), this.state.history, now);
    const permission = this.permission.getValue();
    // With a connection, work is unsent only for a moment.
    const isSyncFailing = this.syncStatus.getValue().error !== undefined;
    const hasLastingCause = plan.some(({ id }) => id !== UNSENT_WORK_ID || isSyncFailing);
    this.isOfferDue.setValue(hasLastingCause && permission === 'askable' && !this.state.isOfferAnswered);
    await this.applyPlan(permission === 'granted' ? plan : [], now);
  }

  /** The history is stored before anything is scheduled, so that no restart repeats a notification. */
  private async applyPlan(plan: PlannedNotification[], now: Timestamp): Promise<void> {
    const changedNotifications = plan.filter(
      (notification) =>
        !notification.wasShown &&
        this.heldNotifications.get(notification.id) !== JSON.stringify(notification),
    );
    const keptIds = plan.filter((planned) => !changedNotifications.includes(planned)).map(({ id }) => id);
    for (const id of this.heldNotifications.keys()) {
      if (keptIds.includes(id)) continue;
      await this.notifier.withdrawNotification(id);
      this.heldNotifications.delete(id);
    }
    await this.saveState({ ...this.state, history: advanceHistory(this.state.history, plan, now) });
    for (const notification of changedNotifications) {
      await this.notifier.scheduleNotification(
        notification,
        Date.parse(notification.showAt) - Date.parse(now),
      );
      this.heldNotifications.set(notification.id, JSON.stringify(notification));
    }
  }

  private async saveState(state: StoredState): Promise<void> {
    if (JSON.stringify(state) === JSON.stringify(this.state)) return;
    await this.store.writeDocuments([{ table: 'sync_state', id: DOCUMENT_ID, value: state }]);
    this.state = state;
  }
}
