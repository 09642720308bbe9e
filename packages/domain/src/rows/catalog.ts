import type { Timestamp } from '../primitives/time';

export interface ExtraBarcode {
  barcode: string;
  /** The number of units that one scan represents. */
  pack_quantity: number;
}

/** `qty` of a product equal `replacement_qty` of the product that replaced it: 1 roll is 100 ft. */
export interface UnitConversion {
  qty: number;
  replacement_qty: number;
}

export interface Product {
  id: string;
  sku: string;
  name: string;
  barcode: string | null;
  extra_barcodes: ExtraBarcode[];
  /** The barcodes that technicians added. Each may unlink their own. */
  technician_barcodes: { barcode: string; member_id: string }[];
  unit: string;
  /** 0 means unpriced. */
  unit_cost: number;
  cost_changed_at: Timestamp | null;
  /** What a customer pays for one unit. Null leaves it to the organization's markup. */
  sell_price: number | null;
  /** Whether an issue asks for the serial number of each unit. */
  is_serialized: boolean;
  /** The organization's own names for it, which search and receipt matching find. */
  nicknames: string[];
  off_catalog: boolean;
  created_by: string;
  /** Similar products that a manager has marked as not duplicates of this one. */
  distinct_from_ids: string[];
  archived: boolean;
  replaced_by: string | null;
  /** Null unless `replaced_by` has another unit. */
  conversion: UnitConversion | null;
}

export interface CostChange {
  id: string;
  product_id: string;
  previous_unit_cost: number;
  unit_cost: number;
  member_id: string;
  changed_at: Timestamp;
}

export interface Property {
  id: string;
  label: string;
  address_text: string;
  /** Similar properties that a manager has marked as not duplicates of this one. */
  distinct_from_ids: string[];
  archived: boolean;
  replaced_by: string | null;
}
