import type { Receipt, ReceiptLine } from '../rows/receipts';
import type { LinkedRows } from './history';

/** The text parts of `POST /receipts/upload`. The photo is its one file part. */
export interface ReceiptUpload {
  /** An existing receipt's id makes the upload a retake. */
  receipt_id: string;
  /** The idempotency key. */
  photo_id: string;
  location_id: string;
  /** "Used on this job". */
  property_id?: string;
}

export interface ReceiptUploadResponse {
  receipt_id: string;
  image_url: string;
}

export interface ReceiptDetail {
  receipt: Receipt;
  /** The lines of the current photo, in printed order. */
  lines: ReceiptLine[];
  /** What the lines posted, and the deliveries of the orders that the receipt is flagged with. */
  linked_rows: LinkedRows;
}
