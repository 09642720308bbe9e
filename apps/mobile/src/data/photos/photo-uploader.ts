import type { ReceiptUpload } from '@fti/domain/wire/receipts';
import pLimit from 'p-limit';
import type { ApiClient } from '../api/api-client';
import { ApiError, getResponseStatus } from '../api/http';
import { Observable } from '../observable';
import type { Platform } from '../platform';
import type { DeviceClock } from '../replica/device-clock';
import { PhotoSender } from './photo-sender';
import type { PhotoStatus, PhotoStore, StoredPhoto } from './photo-store';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
/** The statuses that say nothing about the photo: an ended session, a timeout, a rate limit and an outage. */
const TRANSIENT_STATUSES = [401, 408, 429, 503];
/** The refusals of the file itself, and of a retake of an accepted receipt. */
const FINAL_ERROR_CODES = ['not_a_photo', 'photo_damaged', 'photo_too_large', 'conflict'];
/** A photo is flagged at this many server failures. */
const MAX_SERVER_FAILURES = 5;

const SERVER_FAILURE_STATUS: PhotoStatus = {
  state: 'refused',
  reason: 'The server failed to take this photo. The app keeps trying. If this lasts, tell your manager.',
  isRetried: true,
};

interface Backoff {
  delayMs: number;
  failureTimeMs: number;
}

interface UploadProgress {
  photoId: string;
  fraction: number;
}

function isPersistentFailure(error: unknown): boolean {
  const status = getResponseStatus(error);
  return status !== undefined && !TRANSIENT_STATUSES.includes(status);
}

/** Uploads waiting photos one at a time, each with its own exponential backoff. */
export class PhotoUploader {
  /** Of the photo that was last sent in chunks. */
  readonly progress = new Observable<UploadProgress | undefined>(undefined);
  private readonly sender: PhotoSender;
  private readonly uploadQueue = pLimit(1);
  /** By photo id. */
  private readonly backoffs = new Map<string, Backoff>();

  constructor(
    api: ApiClient,
    private readonly store: PhotoStore,
    private readonly platform: Pick<Platform, 'clock' | 'getUptimeMs'>,
    private readonly deviceClock: DeviceClock,
  ) {
    this.sender = new PhotoSender(api, platform);
  }

  /** Tries each photo whose backoff has elapsed. Returns whether any was uploaded or refused. It never rejects. */
  uploadDuePhotos(): Promise<boolean> {
    return this.uploadPhotos((photo) => this.isDue(photo));
  }

  /** Tries the waiting photos of `receiptIds` now, whatever their backoff. Without any, it returns at once. */
  async uploadReceiptPhotos(receiptIds: string[]): Promise<void> {
    const isSelected = ({ upload }: StoredPhoto): boolean => receiptIds.includes(upload.receipt_id);
    if (this.store.listPhotos('waiting').some(isSelected)) await this.uploadPhotos(isSelected);
  }

  /** Makes a refused photo due at once, with the fields of `upload`. Throws a `StorageError`. */
  requeuePhoto(upload: ReceiptUpload): Promise<void> {
    this.backoffs.delete(upload.photo_id);
    return this.store.updatePhoto(upload.photo_id, { upload, status: { state: 'waiting' } });
  }

  private isDue({ upload }: StoredPhoto): boolean {
    const backoff = this.backoffs.get(upload.photo_id);
    // The absolute value keeps a clock that was set back from postponing the retry.
    return (
      !backoff || Math.abs(this.platform.clock.now().getTime() - backoff.failureTimeMs) >= backoff.delayMs
    );
  }

  /** Returns the waiting photos, and those that the server failed on unless they were retaken. Oldest first. */
  private listSendablePhotos(): StoredPhoto[] {
    return this.store.photos.getValue().filter(({ upload, status }, index, photos) => {
      if (status.state !== 'refused') return status.state === 'waiting';
      const isRetaken = photos
        .slice(index + 1)
        .some((later) => later.upload.receipt_id === upload.receipt_id);
      return status.isRetried && !isRetaken;
    });
  }

  private uploadPhotos(isSelected: (photo: StoredPhoto) => boolean): Promise<boolean> {
    return this.uploadQueue(async () => {
      // A retake must not overtake the earlier photo of its receipt, which would then replace it.
      const blockedReceiptIds = new Set<string>();
      let hasProgress = false;
      for (const photo of this.listSendablePhotos()) {
        const isEligible = isSelected(photo) && !blockedReceiptIds.has(photo.upload.receipt_id);
        if (isEligible && (await this.attemptUpload(photo))) hasProgress = true;
        else blockedReceiptIds.add(photo.upload.receipt_id);
      }
      return hasProgress;
    });
  }

  /** Returns false when the photo has to be retried. */
  private async attemptUpload(photo: StoredPhoto): Promise<boolean> {
    const photoId = photo.upload.photo_id;
    try {
      await this.store.updatePhoto(photoId, { status: await this.sendPhoto(photo.upload) });
      this.backoffs.delete(photoId);
      return true;
    } catch (error) {
      const backoff = this.backoffs.get(photoId);
      const delayMs = backoff ? Math.min(backoff.delayMs * 2, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
      this.backoffs.set(photoId, { delayMs, failureTimeMs: this.platform.clock.now().getTime() });
      if (isPersistentFailure(error)) await this.countServerFailure(photo).catch(() => undefined);
      return false;
    }
  }

  /** The count is stored, because each run of the background task may be a new process. */
  private countServerFailure({ upload, serverFailureCount = 0 }: StoredPhoto): Promise<void> {
    return this.store.updatePhoto(upload.photo_id, {
      serverFailureCount: serverFailureCount + 1,
      ...(serverFailureCount + 1 >= MAX_SERVER_FAILURES && { status: SERVER_FAILURE_STATUS }),
    });
  }

  /** Returns the photo's new status, or throws when a retry may succeed. */
  private async sendPhoto(upload: ReceiptUpload): Promise<PhotoStatus> {
    const photoId = upload.photo_id;
    const file = await this.store.readFile(photoId);
    if (!file)
      return {
        state: 'refused',
        reason: 'The photo is no longer on this device. Take it again.',
        isFinal: true,
      };
    try {
      await this.sender.sendPhoto(upload, file, (fraction) => {
        if (!this.store.hasPhoto(photoId)) throw new Error(`Photo ${photoId} was deleted during its upload`);
        this.progress.setValue({ photoId, fraction });
      });
      return { state: 'uploaded', uploadedAt: this.deviceClock.getTimestamp() };
    } catch (error) {
      if (error instanceof ApiError && isPersistentFailure(error))
        return { state: 'refused', reason: error.message, isFinal: FINAL_ERROR_CODES.includes(error.code) };
      throw error;
    }
  }
}
