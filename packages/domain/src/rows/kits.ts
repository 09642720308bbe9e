export interface KitLine {
  /** `qty` is in this product's unit. A merge or a change of unit may have replaced it since. */
  product_id: string;
  qty: number;
}

/** A list of parts that are issued together. */
export interface Kit {
  id: string;
  name: string;
  lines: KitLine[];
  /** Who created it. */
  member_id: string;
  /** The row stays, so that devices learn of the removal. */
  is_removed: boolean;
}
