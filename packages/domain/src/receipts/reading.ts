import type { DocumentKind } from '../rows/receipts';

export interface ReadLine {
  description: string;
  /** The shipped quantity. Negative for a return, and on a credit memo. */
  qty: number;
  /** For one unit, net of any discount printed with the item. 0 on a document without prices. */
  unit_cost: number;
  /** The barcode or store SKU printed on the line. */
  code?: string | null;
}

export const DOCUMENT_KINDS = ['receipt', 'invoice', 'packing_slip', 'credit_memo'] as const;
export type { DocumentKind };

/** What a reader found on the pages of one document. */
export interface ReceiptReading {
  /** `receipt` when absent. */
  document_kind?: DocumentKind;
  vendor_text: string | null;
  /** The supplier's own number for the document. */
  invoice_number?: string | null;
  /** The buyer's reference as printed: a purchase order's number or a job's. */
  po_number?: string | null;
  /** The job's name or number, where the document has a field for it apart from `po_number`. */
  job_number?: string | null;
  /** The printed date, as YYYY-MM-DD. */
  purchase_date?: string | null;
  /** The printed total, tax included. */
  total?: number | null;
  /** The figure that the lines should add up to: the printed subtotal, less any charges that it includes. */
  subtotal?: number | null;
  /** Freight, rental and fees, which are in `total` but not in `lines` or `subtotal`. Tax is not included. */
  charges?: number | null;
  lines: ReadLine[];
}
