import type { Timestamp } from '../primitives/time';

export type ReceiptStatus = 'uploaded' | 'parsing' | 'review' | 'accepted' | 'failed';

export type DocumentKind = 'receipt' | 'invoice' | 'packing_slip' | 'credit_memo';

/** An earlier receipt that may be the same paper. It may be in a location that the reader cannot access. */
export interface DuplicateMatch {
  receipt_id: string;
  uploaded_at: Timestamp;
  is_same_photo: boolean;
}

/** Another record of what may be the same purchase. Both added stock, and nobody was asked. A manager resolves it. */
export interface ReceiptFlag {
  kind: 'receipt' | 'order';
  other_id: string;
}

/** The supplier order, in any location, whose number a document prints. */
export interface PrintedOrder {
  supplier_order_id: string;
  /** A purchase order has one order for each location. */
  order_count: number;
}

export type InvoiceStatus = 'unchecked' | 'accepted' | 'disputed' | 'cancelled';

export interface InvoiceDecision {
  member_id: string;
  decided_at: Timestamp;
  note: string | null;
}

export interface Receipt {
  id: string;
  location_id: string;
  /** The current photo, which may also be several photos or a PDF. A retake replaces it. */
  photo_id: string;
  replaced_photo_ids: string[];
  /** The SHA-256 of the current photo as stored. Null for a photo that version 1.0.0 stored. */
  photo_digest: string | null;
  /** Whether the server's disk lacks the current photo. */
  is_photo_missing: boolean;
  /** The path of the authorized route that serves the current photo. Its query `page` selects a later page. */
  image_url: string;
  page_count: number;
  is_pdf: boolean;
  status: ReceiptStatus;
  /** As read until the receipt is accepted, and then as reviewed. */
  document_kind: DocumentKind;
  vendor_text: string | null;
  /** The supplier's own number for the document. */
  invoice_number: string | null;
  /** The buyer's reference as printed: a purchase order's number or a job's. */
  po_number: string | null;
  /** This and `printed_job` are what the server found for `po_number` when it read the document. */
  printed_order: PrintedOrder | null;
  printed_job: { number: string; property_id: string | null } | null;
  /** The purchase order, or the order without one, that the document is attached to. */
  supplier_order_id: string | null;
  /** Set on an attached invoice. */
  invoice_status: InvoiceStatus | null;
  invoice_decision: InvoiceDecision | null;
  /** The printed date, as YYYY-MM-DD. */
  purchase_date: string | null;
  /** The printed total, tax included. */
  total: number | null;
  /** The printed figure that the lines should add up to. */
  subtotal: number | null;
  /** "Used on this job". Before acceptance it may name a property whose command has not synced. */
  property_id: string | null;
  /** The job that the photo was taken for. The review starts with it. */
  job_number: string | null;
  member_id: string;
  /** When the server got the first photo. */
  uploaded_at: Timestamp;
  /** How many times reading the current photo has started. */
  reading_attempt_count: number;
  /** When reading the current photo was last queued or started. */
  reading_updated_at: Timestamp;
  accepted_at: Timestamp | null;
  accepted_by: string | null;
  /** Why the receipt was accepted with no lines. */
  no_lines_reason: string | null;
  /** What the server found when it read the current photo, or when it last rejected an acceptance over that. */
  duplicate_of: DuplicateMatch | null;
  /** The receipts and orders that somebody has declared to be other purchases. */
  separate_ids: string[];
  flags: ReceiptFlag[];
}

/** What identified a line's product: its printed code, an earlier receipt of the vendor, its name, or its order. */
export type MatchSource = 'code' | 'history' | 'name' | 'order';

export interface LineMatch {
  product_id: string | null;
  /** Null when `product_id` is null, and after acceptance. */
  match_source: MatchSource | null;
  /** Doubtful matches for the reviewer to choose from, best first. */
  suggested_product_ids: string[];
  /** The number of stock units in one purchased unit. */
  pack_quantity: number;
}

/** Says that `qty` of a receipt line and of an order line are the same goods, which were added to stock once. */
export interface OrderLink {
  order_id: string;
  order_line_id: string;
  /** The product in whose unit `qty` is given. */
  product_id: string;
  qty: number;
  /** Which record added them first. The receipt line's movements hold them either way. */
  posted_by: 'receipt' | 'delivery';
}

export interface ReceiptLine extends LineMatch {
  id: string;
  receipt_id: string;
  location_id: string;
  /** Only the lines of the receipt's current photo count. */
  photo_id: string;
  line_index: number;
  description: string;
  /** The printed barcode or store SKU. */
  code: string | null;
  /** In purchased units. Negative for a return. */
  qty: number;
  /** Of one purchased unit. */
  unit_cost: number;
  /** Whether the line added stock, or gave its price to delivered goods. */
  accepted: boolean;
  /** Whether accepting also issued the line to the receipt's property. */
  issued: boolean;
  order_links: OrderLink[];
  /** The purchases and issues that the line posted. */
  movement_ids: string[];
  /** In stock units. */
  qty_reversed: number;
  /** The stock units that an attached document lists, and that are no purchase of this line. */
  qty_unposted: number;
  /** Whether a manager has declined to make the line's price the catalog cost. */
  is_cost_dismissed: boolean;
  /** When the line's receipt was accepted, or its photo replaced. */
  closed_at: Timestamp | null;
}

/** The product that the organization last accepted for a vendor's code or wording. It stays on the server. */
export interface ReceiptAlias {
  /** Derived from the vendor and the code or wording. */
  id: string;
  /** The code printed on the accepted line. */
  code: string | null;
  product_id: string;
  /** In the unit of `product_id`, which may have been replaced since. */
  pack_quantity: number;
}

/** What identifies a receipt's paper across the organization. It stays on the server. */
export interface ReceiptFingerprint extends Pick<
  Receipt,
  'id' | 'uploaded_at' | 'photo_digest' | 'document_kind' | 'vendor_text' | 'purchase_date' | 'separate_ids'
> {
  /** `pending`: open. `posted`: it added parts or is attached. `ignored`: it added none, was reversed, or is an open duplicate. */
  state: 'pending' | 'posted' | 'ignored';
  /** This and `line_sum` have 2 decimals. They are text, because they are lookup keys. */
  total: string | null;
  line_sum: string | null;
  lines: { description: string; product_id: string | null; amount: number }[];
}

export interface ReceiptTables {
  receipts: Receipt;
  receipt_lines: ReceiptLine;
  receipt_aliases: ReceiptAlias;
  receipt_fingerprints: ReceiptFingerprint;
}

export const RECEIPT_SYNC_RULES = {
  receipts: { retentionColumn: 'accepted_at' },
  receipt_lines: { retentionColumn: 'closed_at' },
} as const;
