import type { Timestamp } from '../primitives/time';
import type { Supplier } from './purchasing';

/** What every member may read of a supplier. A trigger copies it. */
export type SupplierName = Pick<Supplier, 'id' | 'name' | 'archived'>;

export interface ReturnLine {
  /** The product in whose unit the quantities and `unit_cost` are given. */
  product_id: string;
  qty: number;
  qty_reversed: number;
  unit_cost: number;
  /** The movement that took the stock out. Null for a failed part under warranty. */
  movement_id: string | null;
}

export interface ReturnCredit {
  /** Equals the `client_id` of the command that recorded it. */
  id: string;
  amount: number;
  /** The credit memo or refund receipt that prints this credit. */
  receipt_id: string | null;
  /** When a manager said that no receipt in the app prints it. Only a later one can then be linked to it. */
  receipts_declined_at?: Timestamp;
  member_id: string;
  /** A correction keeps the time of the credit that it replaces. */
  credited_at: Timestamp;
  /** The id of the credit that corrects this one, which then no longer counts. */
  replaced_by: string | null;
}

/** A manager's statement that no more credit will come. */
export interface ReturnClosure {
  member_id: string;
  closed_at: Timestamp;
  /** The adjustments that made the uncredited remainder a loss. Empty when the manager accepted the difference. */
  loss_movement_ids: string[];
}

/** Parts that went back to a supplier, and the credit that is owed for them. */
export interface SupplierReturn {
  /** Equals the command's `client_id`. */
  id: string;
  location_id: string;
  /** `reversal`: a manager reversed a delivery or a receipt as returned to the supplier. */
  source: 'stock' | 'warranty' | 'reversal';
  supplier_id: string | null;
  /** Names a store that is not one of the suppliers. Null when `supplier_id` is set. */
  supplier_name: string | null;
  /** The supplier's number for the return, such as an RMA number. */
  return_number: string | null;
  note: string | null;
  lines: ReturnLine[];
  /** In the order in which they were recorded. */
  credits: ReturnCredit[];
  closure: ReturnClosure | null;
  member_id: string;
  occurred_at: Timestamp;
  received_at: Timestamp;
  /** Null while a credit is owed. `putReturn` maintains it. */
  settled_at: Timestamp | null;
}

export interface ReturnTables {
  supplier_names: SupplierName;
  supplier_returns: SupplierReturn;
}

export const RETURN_SYNC_RULES = {
  supplier_names: {},
  supplier_returns: { retentionColumn: 'settled_at' },
} as const;
