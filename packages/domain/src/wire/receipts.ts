import type { Timestamp } from '../primitives/time';
import type { Receipt, ReceiptLine } from '../rows/receipts';
import type { RowsByTable } from '../rows/tables';
import type { LinkedRows } from './history';

/** The text parts of `POST /receipts/upload`. Its one file part is a photo, a bundle of photos or a PDF. */
export interface ReceiptUpload {
  /** An existing receipt's id makes the upload a retake. */
  receipt_id: string;
  /** The idempotency key. */
  photo_id: string;
  location_id: string;
  /** "Used on this job". */
  property_id?: string;
  job_number?: string;
}

export interface ReceiptUploadResponse {
  receipt_id: string;
  image_url: string;
}

/** The query of `POST /receipts/upload/chunks`, whose body is the photo's bytes from `offset` on. */
export interface PhotoChunkQuery extends ReceiptUpload {
  /** Of the whole photo, in bytes. */
  size: number;
  offset: number;
}

export interface PhotoChunkResponse {
  /** The number of bytes that the server holds. */
  next_offset: number;
  /** Present once the photo is stored with its receipt. */
  image_url?: string;
}

export interface ReceiptDetail {
  receipt: Receipt;
  /** The lines of the current photo, in printed order. */
  lines: ReceiptLine[];
  /** What the lines posted, and the deliveries of the orders that the receipt is flagged with. */
  linked_rows: LinkedRows;
}

/** The reply of `GET /api/supplier-orders/:id`. Of `movements` and `products`, it has what a comparison needs. */
export type SupplierOrderRows = Required<
  Pick<RowsByTable, 'orders' | 'order_lines' | 'receipts' | 'receipt_lines' | 'movements' | 'products'>
>;

export const INVOICE_FLAGS = ['repeated', 'unreceived', 'price'] as const;
export type InvoiceFlag = (typeof INVOICE_FLAGS)[number];

/** Lists and totals cover the latest ones. */
export const MAX_OPEN_INVOICES = 500;

/** An attached invoice that awaits a manager's decision, or is disputed. */
export interface OpenInvoice extends Pick<Receipt, 'id' | 'vendor_text' | 'invoice_number' | 'total'> {
  invoice_status: 'unchecked' | 'disputed';
  /** When it was attached. */
  accepted_at: Timestamp;
  order_reference: string | null;
  flags: InvoiceFlag[];
  overcharge: number;
}

export interface OpenInvoiceList {
  invoices: OpenInvoice[];
}
