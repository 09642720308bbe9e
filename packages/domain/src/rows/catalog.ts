import type { Timestamp } from '../primitives/time';

export interface ExtraBarcode {
  barcode: string;
  /** The number of units that one scan represents. */
  pack_quantity: number;
}

export interface Product {
  id: string;
  sku: string;
  name: string;
  barcode: string | null;
  extra_barcodes: ExtraBarcode[];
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
