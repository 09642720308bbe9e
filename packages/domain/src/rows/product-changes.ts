import type { Timestamp } from '../primitives/time';
import type { UnitConversion } from './catalog';
import type { Bin } from './stock';

export type BinLevels = Pick<Bin, 'min_level' | 'max_level'>;

export type ProductChangeDetails =
  | { kind: 'levels'; bin_id: string; previous_levels: BinLevels; levels: BinLevels }
  | { kind: 'unit'; previous_unit: string; unit: string; conversion: UnitConversion }
  | { kind: 'merge'; duplicate_product_id: string; value_change: number };

/** Who changed a product's levels or unit, or merged another into it. Only managers read it, and only online. */
export interface ProductChange<Details = ProductChangeDetails> {
  id: string;
  product_id: string;
  member_id: string;
  changed_at: Timestamp;
  details: Details;
}
