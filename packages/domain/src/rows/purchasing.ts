import type { Timestamp } from '../primitives/time';

export interface Supplier {
  id: string;
  name: string;
  /** Where purchase orders are mailed. */
  email: string;
  /** The organization's customer number at this supplier. */
  account_number: string | null;
  /** Printed on each purchase order, for example the delivery address. */
  instructions: string | null;
  archived: boolean;
}

/** How one product is bought. Read it with `findProductSupplier`, which follows merges. */
export interface ProductSupplier {
  /** Equals the product's id. */
  id: string;
  supplier_id: string | null;
  /** The supplier's number for the product. */
  part_number: string | null;
  /** Stock units in one of the supplier's packs. */
  pack_size: number | null;
}

/**
 * `unsent`: no mail is on its way, so a manager must act. `queued`: a job tries until the mail server answers.
 * `sending`: a job is talking to the mail server.
 */
export type PurchaseOrderStatus = 'unsent' | 'queued' | 'sending' | 'sent' | 'cancelled';

/** `unconfirmed`: the mail may have been accepted, so it is never retried automatically. */
export type MailFailure = 'unreachable' | 'refused' | 'unconfirmed';

export interface PurchaseOrder {
  id: string;
  number: string;
  status: PurchaseOrderStatus;
  supplier_id: string;
  /** This and the next two fields are copied from the supplier, so the document never changes. */
  supplier_name: string;
  account_number: string | null;
  instructions: string | null;
  note: string | null;
  line_count: number;
  location_count: number;
  total: number;
  created_by: string;
  created_at: Timestamp;
  /** When `status` last became `queued` by request, or `sending`. */
  mail_attempted_at: Timestamp | null;
  mail_failure: MailFailure | null;
  /** The recipient that the mail server accepted. Null when a manager marked it sent. */
  sent_to: string | null;
  /** When it was sent or cancelled. */
  settled_at: Timestamp | null;
}

/** An order line as it was printed. It stays on the server. */
export interface PurchaseOrderLine {
  id: string;
  purchase_order_id: string;
  location_id: string;
  location_name: string;
  sku: string;
  product_name: string;
  part_number: string | null;
  unit: string;
  /** In stock units. */
  qty: number;
  /** Set when `qty` is a whole number of packs of this size. */
  pack_size: number | null;
  unit_cost: number;
  /** `qty` × `unit_cost`, rounded to 2 decimals so that the printed amounts add up. */
  amount: number;
}

export interface PurchasingTables {
  suppliers: Supplier;
  product_suppliers: ProductSupplier;
  purchase_orders: PurchaseOrder;
  purchase_order_lines: PurchaseOrderLine;
}

export const PURCHASING_SYNC_RULES = {
  suppliers: {},
  product_suppliers: {},
  purchase_orders: {
    retentionColumn: 'settled_at',
    retainedBy: { table: 'orders', column: 'purchase_order_id' },
  },
} as const;
