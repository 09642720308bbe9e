import { isOfflineError, isServerFailure } from '../api/http';
import type { PhotoUploader } from '../photos/photo-uploader';
import { MAX_PUSH_FAILURES } from './outbox-pusher';
import type { SyncEngine } from './sync-engine';

const IDLE_INTERVAL_MS = 15_000;
const FAST_INTERVAL_MS = 1000;
/** A push starts background jobs, such as the score. These extra pulls pick up their results. */
const FOLLOW_UP_PULL_COUNT = 2;

/** Decides when to sync: on request, on a timer, and with exponential backoff after a failure. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;
  private failureCount = 0;
  private followUpCount = 0;
  private fastPollingCount = 0;

  constructor(
    private readonly engine: SyncEngine,
    private readonly photoUploader: PhotoUploader,
  ) {}

  /** Syncs now, then keeps syncing until `stop`. */
  start(): void {
    this.isRunning = true;
    void this.runSync();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.timer);
  }

  /** Call after a local change or a reconnect. Does nothing while stopped. */
  requestSync(): void {
    this.followUpCount = FOLLOW_UP_PULL_COUNT;
    void this.runSync();
  }

  /** Syncs, uploads the photos, pulls their receipts and completes the catalog. It also works while stopped, and never rejects. */
  async syncOnce(): Promise<void> {
    // Each run of the background task may be a new process, so one run must be enough to flag a failing command.
    for (let attempt = 0; attempt < MAX_PUSH_FAILURES; attempt++) {
      await this.engine.synchronize();
      if (!isServerFailure(this.engine.status.getValue().error)) break;
    }
    if (await this.uploadPhotos()) await this.engine.synchronize();
    if (await this.downloadCatalog()) await this.engine.synchronize();
  }

  /** Polls every second until the returned function is called, for a screen that waits on a job. */
  startFastPolling(): () => void {
    this.fastPollingCount++;
    void this.runSync();
    return () => this.fastPollingCount--;
  }

  private takeNextDelayMs(): number {
    if (this.engine.status.getValue().error) {
      return Math.min(FAST_INTERVAL_MS * 2 ** this.failureCount++, IDLE_INTERVAL_MS);
    }
    this.failureCount = 0;
    const isFast = this.fastPollingCount > 0 || this.followUpCount > 0;
    this.followUpCount = Math.max(this.followUpCount - 1, 0);
    return isFast ? FAST_INTERVAL_MS : IDLE_INTERVAL_MS;
  }

  /** Skipped while offline, so that photos have no backoff to wait out when the connection returns. */
  private async uploadPhotos(): Promise<boolean> {
    if (isOfflineError(this.engine.status.getValue().error)) return false;
    return this.photoUploader.uploadDuePhotos();
  }

  private async downloadCatalog(): Promise<boolean> {
    if (isOfflineError(this.engine.status.getValue().error)) return false;
    return this.engine.downloadCatalog();
  }

  private async runSync(): Promise<void> {
    if (this.isRunning) await this.engine.synchronize();
    clearTimeout(this.timer);
    if (!this.isRunning) return;
    this.timer = setTimeout(() => void this.runSync(), this.takeNextDelayMs());
    // The timer is already set, so neither delays commands.
    void this.downloadCatalog().then((hasNewPages) => (hasNewPages ? this.runSync() : undefined));
    if (await this.uploadPhotos()) this.requestSync();
  }
}
