import type { ReceiptReading } from '@fti/domain/receipts/reading';

export interface ReceiptReader {
  /** Reads an encoded photo. Rejects when it cannot be read. */
  readReceipt(image: Uint8Array): Promise<ReceiptReading>;
}
