import type { Clock } from '@fti/domain/primitives/time';
import type { ReceiptUpload, ReceiptUploadResponse } from '@fti/domain/wire/receipts';
import pLimit from 'p-limit';
import type { ApiClient } from '../api/api-client';
import { ApiError } from '../api/http';
import type { DeviceClock } from '../replica/device-clock';
import type { PhotoStatus, PhotoStore, StoredPhoto } from './photo-store';

const UPLOAD_TIMEOUT_MS = 120_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
/** The 4xx statuses that say nothing about the photo: an ended session, a timeout and a rate limit. */
const RETRYABLE_STATUSES = [401, 408, 429];

interface Backoff {
  delayMs: number;
  failureTimeMs: number;
}

function buildFormData(
  { receipt_id, photo_id, location_id, property_id }: ReceiptUpload,
  file: Blob,
): FormData {
  const formData = new FormData();
  formData.append('receipt_id', receipt_id);
  formData.append('photo_id', photo_id);
  formData.append('location_id', location_id);
  if (property_id) formData.append('property_id', property_id);
  formData.append('photo', file, 'receipt.jpg');
  return formData;
}

/** Uploads waiting photos one at a time, each with its own exponential backoff. No method rejects. */
export class PhotoUploader {
  private readonly uploadQueue = pLimit(1);
  /** By photo id. */
  private readonly backoffs = new Map<string, Backoff>();

  constructor(
    private readonly api: ApiClient,
    private readonly store: PhotoStore,
    private readonly clock: Clock,
    private readonly deviceClock: DeviceClock,
  ) {}

  /** Tries each waiting photo whose backoff has elapsed. Returns whether any stopped waiting. */
  uploadDuePhotos(): Promise<boolean> {
    return this.uploadPhotos((photo) => this.isDue(photo));
  }

  /** Tries the waiting photos of `receiptIds` now, whatever their backoff. Without any, it returns at once. */
  async uploadReceiptPhotos(receiptIds: string[]): Promise<void> {
    const isSelected = ({ upload }: StoredPhoto): boolean => receiptIds.includes(upload.receipt_id);
    if (this.store.listPhotos('waiting').some(isSelected)) await this.uploadPhotos(isSelected);
  }

  private isDue({ upload }: StoredPhoto): boolean {
    const backoff = this.backoffs.get(upload.photo_id);
    // The absolute value keeps a clock that was set back from postponing the retry.
    return !backoff || Math.abs(this.clock.now().getTime() - backoff.failureTimeMs) >= backoff.delayMs;
  }

  private uploadPhotos(isSelected: (photo: StoredPhoto) => boolean): Promise<boolean> {
    return this.uploadQueue(async () => {
      // A retake must not overtake the earlier photo of its receipt, which would then replace it.
      const blockedReceiptIds = new Set<string>();
      let hasProgress = false;
      for (const photo of this.store.listPhotos('waiting')) {
        const isEligible = isSelected(photo) && !blockedReceiptIds.has(photo.upload.receipt_id);
        if (isEligible && (await this.attemptUpload(photo.upload))) hasProgress = true;
        else blockedReceiptIds.add(photo.upload.receipt_id);
      }
      return hasProgress;
    });
  }

  /** Returns false when the photo has to be retried. */
  private async attemptUpload(upload: ReceiptUpload): Promise<boolean> {
    try {
      await this.store.updatePhoto(upload.photo_id, { status: await this.sendPhoto(upload) });
      this.backoffs.delete(upload.photo_id);
      return true;
    } catch {
      const backoff = this.backoffs.get(upload.photo_id);
      const delayMs = backoff ? Math.min(backoff.delayMs * 2, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
      this.backoffs.set(upload.photo_id, { delayMs, failureTimeMs: this.clock.now().getTime() });
      return false;
    }
  }

  /** Returns the photo's new status, or throws when a retry may succeed. */
  private async sendPhoto(upload: ReceiptUpload): Promise<PhotoStatus> {
    const file = await this.store.readFile(upload.photo_id);
    if (!file) return { state: 'refused', reason: 'The photo is no longer on this device. Take it again.' };
    try {
      const response = await this.api.request<ReceiptUploadResponse>('/receipts/upload', {
        body: buildFormData(upload, file),
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
      if (!response.image_url) throw new Error(`The reply to photo ${upload.photo_id} has no image_url`);
      return { state: 'uploaded', uploadedAt: this.deviceClock.getTimestamp() };
    } catch (error) {
      if (!(error instanceof ApiError) || RETRYABLE_STATUSES.includes(error.status)) throw error;
      return { state: 'refused', reason: error.message };
    }
  }
}
