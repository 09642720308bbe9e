import type { ReceiptReading } from '@fti/domain/receipts/reading';

export interface OcrReader {
  readReceipt(image: Uint8Array): Promise<ReceiptReading>;
  close(): Promise<void>;
}

export function createOcrReader(): OcrReader {
  return {
    readReceipt: () => Promise.reject(new Error('No text recognition model is installed')),
    close: () => Promise.resolve(),
  };
}
