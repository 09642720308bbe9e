import type { ReceiptReading } from '@fti/domain/receipts/reading';

export interface ReceiptReader {
  /** `files` are the photos of one document in order, or one PDF. Rejects when they cannot be read. */
  readReceipt(files: readonly Uint8Array[]): Promise<ReceiptReading>;
}
