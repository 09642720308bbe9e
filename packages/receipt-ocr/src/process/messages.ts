import type { ReceiptReading } from '@fti/domain/receipts/reading';

export interface ReadRequest {
  files: readonly Uint8Array[];
}

export type ReadResponse = { reading: ReceiptReading } | { errorMessage: string };
