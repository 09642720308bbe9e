import { addDuration, compareTimestamps, type Timestamp } from '@fti/domain/primitives/time';
import { detectFormat, type DocumentFormat } from '@fti/domain/receipts/document-file';
import { DEVICE_PHOTO_RETENTION_DAYS } from '@fti/domain/receipts/photo';
import { hasPhoto, isPhotoMissing } from '@fti/domain/receipts/receipt';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { ReceiptUpload } from '@fti/domain/wire/receipts';
import pLimit from 'p-limit';
import { Observable } from '../observable';
import type { PhotoFiles } from '../platform';
import { StorageError, type LocalStore } from '../storage/local-store';

export type PhotoStatus =
  | { state: 'waiting' }
  | { state: 'uploaded'; uploadedAt: Timestamp }
  /**
   * `reason` is worded for the user. Unless `isRetried`, the photo is sent again only when they ask. With `isFinal`,
   * that cannot succeed.
   */
  | { state: 'refused'; reason: string; isRetried?: boolean; isFinal?: boolean };

/** One document's file: a photo, a bundle of photos or a PDF. */
export interface StoredPhoto {
  upload: ReceiptUpload;
  /** Absent on a single photo that an earlier version stored. */
  format?: DocumentFormat;
  /** Set on a file that was picked or dropped. */
  fileName?: string;
  takenAt: Timestamp;
  status: PhotoStatus;
  /** The number of attempts that the server, or a proxy, answered with a failure. */
  serverFailureCount?: number;
}

/** Whether the pulled `rows` lack the photo although they cover its location. */
export function isMissingFromRows(rows: RowReader, { upload }: StoredPhoto): boolean {
  if (!rows.getRow('locations', upload.location_id)) return false;
  const receipt = rows.getRow('receipts', upload.receipt_id);
  return !receipt || !hasPhoto(receipt, upload.photo_id);
}

/** Whether the server has the photo's receipt, but has lost its file. */
export function isFileLostOnServer(rows: RowReader, { upload }: StoredPhoto): boolean {
  const receipt = rows.getRow('receipts', upload.receipt_id);
  return receipt !== undefined && isPhotoMissing(receipt, upload.photo_id);
}

export function describeStoredPhoto({ fileName }: Pick<StoredPhoto, 'fileName'>): string {
  return fileName ?? 'Receipt photo';
}

/** The receipt photos that one member took on this device. Like the outbox, they survive sign-out. */
export class PhotoStore {
  /** Oldest first. */
  readonly photos = new Observable<StoredPhoto[]>([]);
  private photosById = new Map<string, StoredPhoto>();
  private readonly writeQueue = pLimit(1);
  private isClosed = false;

  constructor(
    private readonly store: LocalStore,
    private readonly files: PhotoFiles,
  ) {}

  async load(): Promise<void> {
    this.photosById = await this.store.readDocuments('photos');
    this.publishPhotos();
  }

  /** Waits for the writes in progress and refuses later ones, so another tab can open the store. */
  close(): Promise<void> {
    return this.writeQueue(() => {
      this.isClosed = true;
    });
  }

  listPhotos(state: PhotoStatus['state']): StoredPhoto[] {
    return this.photos.getValue().filter((photo) => photo.status.state === state);
  }

  hasPhoto(photoId: string): boolean {
    return this.photosById.has(photoId);
  }

  readFile(photoId: string): Promise<Blob | undefined> {
    return this.files.readFile(photoId);
  }

  /** Stores a file that a draft refers to. It is never uploaded, and `deletePhoto` removes it. */
  writeDraftFile(fileId: string, jpegBytes: Uint8Array<ArrayBuffer>): Promise<void> {
    return this.runExclusively(() => this.files.writeFile(fileId, jpegBytes));
  }

  /** Durably stores a photo for upload, or throws a `StorageError`. A known `photo_id` changes nothing. */
  addPhoto(
    upload: ReceiptUpload,
    file: Uint8Array<ArrayBuffer>,
    takenAt: Timestamp,
    fileName?: string,
  ): Promise<void> {
    return this.runExclusively(async () => {
      if (this.photosById.has(upload.photo_id)) return;
      await this.files.writeFile(upload.photo_id, file).catch((error: unknown) => {
        throw new StorageError(error);
      });
      await this.writeRecord(upload.photo_id, {
        upload,
        format: detectFormat(file),
        fileName,
        takenAt,
        status: { state: 'waiting' },
      });
    });
  }

  /** Does nothing for a photo that has been deleted. */
  updatePhoto(photoId: string, changes: Partial<StoredPhoto>): Promise<void> {
    return this.runExclusively(async () => {
      const photo = this.photosById.get(photoId);
      if (photo) await this.writeRecord(photoId, { ...photo, ...changes });
    });
  }

  deletePhoto(photoId: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.files.deleteFile(photoId);
      await this.writeRecord(photoId, undefined);
    });
  }

  /**
   * Compares the photos that were uploaded before a pull began with the `rows` after it. Expired photos are
   * deleted. One that the server lacks was lost in a restore or with its disk, so it waits for upload again.
   */
  async reconcilePhotos(
    uploadedPhotos: StoredPhoto[],
    rows: RowReader,
    serverTime: Timestamp,
  ): Promise<void> {
    const expiryTime = addDuration(serverTime, { days: -DEVICE_PHOTO_RETENTION_DAYS });
    for (const photo of uploadedPhotos) {
      const { upload, status } = photo;
      const isLost = isFileLostOnServer(rows, photo);
      if (!isLost && status.state === 'uploaded' && status.uploadedAt < expiryTime) {
        await this.deletePhoto(upload.photo_id);
      } else if (isLost || isMissingFromRows(rows, photo)) {
        await this.updatePhoto(upload.photo_id, { status: { state: 'waiting' } });
      }
    }
  }

  private runExclusively(write: () => Promise<void>): Promise<void> {
    return this.writeQueue(() => {
      if (this.isClosed) throw new Error('Cannot write to a closed photo store');
      return write();
    });
  }

  private async writeRecord(photoId: string, photo: StoredPhoto | undefined): Promise<void> {
    await this.store.writeDocuments([{ table: 'photos', id: photoId, value: photo }]);
    if (photo) this.photosById.set(photoId, photo);
    else this.photosById.delete(photoId);
    this.publishPhotos();
  }

  private publishPhotos(): void {
    this.photos.setValue(
      Array.from(this.photosById.values()).sort((left, right) =>
        compareTimestamps(left.takenAt, right.takenAt),
      ),
    );
  }
}
