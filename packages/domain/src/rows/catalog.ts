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
