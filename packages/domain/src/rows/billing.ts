import type { Timestamp } from '../primitives/time';

/** What parts are billed to: a job, or the property of issues that have no job number. Exactly one field is set. */
export interface BillingTarget {
  job_number: string | null;
  property_id: string | null;
}

/** One change of what a target owes for one line of an issue. */
export interface Charge extends BillingTarget {
  id: string;
  /** The issue's. Null when `mark_billed` recreated the charge. */
  location_id: string | null;
  /** The line's original movement, whose `product_id` and `unit_cost` the charge repeats. */
  movement_id: string;
  product_id: string;
  /** Negative for a credit. */
  qty: number;
  unit_cost: number;
  /** Those that a correction took off the target or moved to it. An issue's own charge has none, since they can follow later. */
  serial_numbers: string[];
  /** When the server got the change. */
  created_at: Timestamp;
  /** Null while the charge is unbilled, as is `unit_price`. */
  bill_id: string | null;
  /** It is not rounded, because the bill may have priced another unit. */
  unit_price: number | null;
}

/** What a manager's device knows of an unbilled charge. */
export type SeenCharge = Pick<Charge, 'id' | 'movement_id' | 'product_id' | 'qty' | 'unit_cost'>;

/** The net quantity of one part at one price. */
export interface BillLine {
  product_id: string;
  sku: string;
  name: string;
  unit: string;
  qty: number;
  /** The average of its units. */
  unit_cost: number;
  /** What `qty` cost the organization, rounded to cents. */
  cost: number;
  unit_price: number;
  /** `qty` × `unit_price`, rounded to cents. */
  amount: number;
  /** Those of its units. */
  serial_numbers: string[];
}

/** A manager's record that parts went on an invoice in the organization's invoicing system. */
export interface Bill extends BillingTarget {
  /** Equals the command's `client_id`. */
  id: string;
  invoice_number: string | null;
  /** As the manager saw them. Later changes of a part do not affect them. */
  lines: BillLine[];
  charge_ids: string[];
  member_id: string;
  billed_at: Timestamp;
  undone_by: string | null;
  undone_at: Timestamp | null;
}

/** An organization has at most one row. */
export interface BillingSettings {
  id: string;
  /** Added to the cost of a part without a `sell_price`. */
  markup_percent: number;
  /** Charges that were created earlier count as billed. */
  starts_at: Timestamp | null;
  /** Whether jobs that stay unbilled need a manager's attention. */
  has_reminder: boolean;
}

/** Devices pull none of them. */
export interface BillingTables {
  billing_settings: BillingSettings;
  bills: Bill;
  charges: Charge;
}
