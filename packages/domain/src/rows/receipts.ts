import type { Timestamp } from '../time';

export type ReceiptStatus = 'uploaded' | 'parsing' | 'review' | 'accepted' | 'failed';

export interface Receipt {
  id: string;
  location_id: string;
  image_url: string;
  status: ReceiptStatus;
  vendor_text: string | null;
  total: number | null;
  member_id: string;
  uploaded_at: Timestamp;
  accepted_at: Timestamp | null;
}

export interface ReceiptLine {
  id: string;
  receipt_id: string;
  location_id: string;
  description: string;
  qty: number;
  unit_cost: number;
  product_id: string | null;
  accepted: boolean;
  /** When the line's receipt was accepted. */
  closed_at: Timestamp | null;
}

export interface ReceiptTables {
  receipts: Receipt;
  receipt_lines: ReceiptLine;
}

export const RECEIPT_SYNC_RULES = {
  receipts: { retentionColumn: 'accepted_at' },
  receipt_lines: { retentionColumn: 'closed_at' },
} as const;
