export interface ReadLine {
  description: string;
  /** Negative for a return. */
  qty: number;
  /** Net of any discount printed with the item. */
  unit_cost: number;
  /** The barcode or store SKU printed on the line. */
  code?: string | null;
}

/** What a reader found on a receipt photo. */
export interface ReceiptReading {
  vendor_text: string | null;
  /** The printed date, as YYYY-MM-DD. */
  purchase_date?: string | null;
  /** The printed total, tax included. */
  total?: number | null;
  /** The printed figure that the lines should add up to. */
  subtotal?: number | null;
  lines: ReadLine[];
}
