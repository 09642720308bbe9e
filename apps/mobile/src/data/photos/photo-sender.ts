import { PHOTO_LIMITS } from '@fti/domain/receipts/photo';
import type { PhotoChunkResponse, ReceiptUpload, ReceiptUploadResponse } from '@fti/domain/wire/receipts';
import type { ApiClient } from '../api/api-client';
import { ApiError, getResponseStatus } from '../api/http';
import type { Platform } from '../platform';

const MIN_CHUNK_BYTES = 4 * 1024;
const FIRST_CHUNK_BYTES = 24 * 1024;
/** Chunks are sized to take this long. A command that shares the link waits for about one. */
const TARGET_CHUNK_DURATION_MS = 6000;
const CHUNK_TIMEOUT_MS = 30_000;
/** For a server that has no chunk route. It allows a request this long. */
const WHOLE_PHOTO_TIMEOUT_MS = 5 * 60_000;
/** An attempt ends after this many chunks in a row that the server did not add. */
const MAX_STALLED_CHUNKS = 3;

/** Called with the fraction that the server holds. It may throw to stop the upload. */
type ProgressListener = (fraction: number) => void;

function buildFormData(
  { receipt_id, photo_id, location_id, property_id, job_number }: ReceiptUpload,
  file: Blob,
): FormData {
  const formData = new FormData();
  formData.append('receipt_id', receipt_id);
  formData.append('photo_id', photo_id);
  formData.append('location_id', location_id);
  if (property_id) formData.append('property_id', property_id);
  if (job_number) formData.append('job_number', job_number);
  formData.append('photo', file, 'receipt.jpg');
  return formData;
}

/**
 * Sends one photo at a time: whole if it fits in a chunk, and else in chunks that the server keeps between
 * attempts. `fetch` reports no upload progress, so the reply to each chunk is what shows that the link is alive.
 */
export class PhotoSender {
  private chunkBytes = FIRST_CHUNK_BYTES;
  /** Lowered by a proxy's 413. */
  private maxChunkBytes: number = PHOTO_LIMITS.chunkBytes;

  constructor(
    private readonly api: ApiClient,
    private readonly platform: Pick<Platform, 'getUptimeMs'>,
  ) {}

  /** Resolves once the server has stored the photo with its receipt. */
  async sendPhoto(upload: ReceiptUpload, file: Blob, onProgress: ProgressListener): Promise<void> {
    // The link may have changed since the last photo.
    this.setChunkBytes(Math.min(this.chunkBytes, FIRST_CHUNK_BYTES));
    if (file.size <= this.chunkBytes) return this.sendWholePhoto(upload, file, CHUNK_TIMEOUT_MS);
    try {
      // On a phone, `file.slice` builds a `Blob` from bytes, which React Native does not support.
      await this.sendChunks(upload, new Uint8Array(await file.arrayBuffer()), onProgress);
    } catch (error) {
      if (getResponseStatus(error) !== 404) throw error;
      await this.sendWholePhoto(upload, file, WHOLE_PHOTO_TIMEOUT_MS);
    }
  }

  private async sendWholePhoto(upload: ReceiptUpload, file: Blob, timeoutMs: number): Promise<void> {
    const response = await this.api
      .request<ReceiptUploadResponse>('/receipts/upload', { body: buildFormData(upload, file), timeoutMs })
      .catch((error: unknown) => this.shrinkChunksAndThrow(error, file.size));
    if (!response.image_url) throw new Error(`The reply to photo ${upload.photo_id} has no image_url`);
  }

  /** Every attempt starts with an empty chunk, whose reply says where to resume. */
  private async sendChunks(
    upload: ReceiptUpload,
    bytes: Uint8Array<ArrayBuffer>,
    onProgress: ProgressListener,
  ): Promise<void> {
    let offset: number | undefined;
    let furthestOffset = -1;
    let stalledCount = 0;
    let lastError: unknown;
    while (stalledCount < MAX_STALLED_CHUNKS) {
      const chunk = offset === undefined ? new Uint8Array() : bytes.slice(offset, offset + this.chunkBytes);
      try {
        const response = await this.sendChunk(upload, bytes.length, offset ?? 0, chunk);
        if (response.image_url) return;
        offset = response.next_offset;
        lastError = new Error(`The server did not advance photo ${upload.photo_id} past offset ${offset}`);
      } catch (error) {
        // Only a lost connection or a proxy's body limit can be overcome by a smaller chunk.
        const status = getResponseStatus(error);
        if (error instanceof ApiError || (status !== undefined && status !== 413)) throw error;
        lastError = error;
      }
      if (offset !== undefined && offset > furthestOffset) {
        furthestOffset = offset;
        stalledCount = 0;
        onProgress(offset / bytes.length);
      } else {
        stalledCount++;
      }
    }
    throw lastError;
  }

  private async sendChunk(
    upload: ReceiptUpload,
    size: number,
    offset: number,
    chunk: Uint8Array<ArrayBuffer>,
  ): Promise<PhotoChunkResponse> {
    const startMs = this.platform.getUptimeMs();
    const response = await this.api
      .request<PhotoChunkResponse>('/receipts/upload/chunks', {
        query: { ...upload, size: String(size), offset: String(offset) },
        headers: { 'content-type': 'application/octet-stream' },
        body: chunk,
        timeoutMs: CHUNK_TIMEOUT_MS,
      })
      .catch((error: unknown) => this.shrinkChunksAndThrow(error, chunk.length));
    const durationMs = this.platform.getUptimeMs() - startMs;
    if (chunk.length > 0)
      this.setChunkBytes(this.chunkBytes * Math.min(TARGET_CHUNK_DURATION_MS / durationMs, 2));
    return response;
  }

  private shrinkChunksAndThrow(error: unknown, sentByteCount: number): never {
    const status = getResponseStatus(error);
    if (status === 413 && !(error instanceof ApiError)) this.maxChunkBytes = sentByteCount / 2;
    this.setChunkBytes(status === undefined ? this.chunkBytes / 4 : this.chunkBytes);
    throw error;
  }

  private setChunkBytes(byteCount: number): void {
    this.chunkBytes = Math.floor(Math.max(Math.min(byteCount, this.maxChunkBytes), MIN_CHUNK_BYTES));
  }
}
