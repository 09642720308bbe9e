import Big from 'big.js';
import { deriveId } from '../primitives/ids';
import { createLookup } from '../primitives/lookup';
import { calculateAmount, calculateUnitCost, sumValues } from '../primitives/money';
import { addQuantities, sumQuantities } from '../primitives/quantity';
import type { DocumentKind, Receipt, ReceiptLine } from '../rows/receipts';
import type { RowReader } from '../rows/row-store';

export const MAX_RECEIPT_LINES = 300;

/** The `no_lines_reason` of a copy of another receipt. */
export const DUPLICATE_REASON = 'Sent twice';

/** The columns of a line that has posted nothing. */
export const UNPOSTED_LINE_FIELDS: Pick<
  ReceiptLine,
  | 'accepted'
  | 'issued'
  | 'order_links'
  | 'movement_ids'
  | 'qty_reversed'
  | 'qty_unposted'
  | 'is_cost_dismissed'
> = {
  accepted: false,
  issued: false,
  order_links: [],
  movement_ids: [],
  qty_reversed: 0,
  qty_unposted: 0,
  is_cost_dismissed: false,
};

type PricedLine = Pick<ReceiptLine, 'qty' | 'unit_cost'>;

export function isAwaitingReading({ status }: Receipt): boolean {
  return status === 'uploaded' || status === 'parsing';
}

/** Whether `photoId` is the receipt's current photo or one that a retake replaced. */
export function hasPhoto(receipt: Receipt, photoId: string): boolean {
  return receipt.photo_id === photoId || receipt.replaced_photo_ids.includes(photoId);
}

/** Whether `photoId` is the receipt's current photo, and the server has lost its file. */
export function isPhotoMissing(receipt: Receipt, photoId: string): boolean {
  return receipt.is_photo_missing && receipt.photo_id === photoId;
}

/** Returns the identifying columns of the line at `lineIndex` of the receipt's current photo. */
export function buildLineKeys(
  receipt: Receipt,
  lineIndex: number,
): Pick<ReceiptLine, 'id' | 'receipt_id' | 'location_id' | 'photo_id' | 'line_index'> {
  return {
    id: deriveId('receipt-line', receipt.id, receipt.photo_id, lineIndex),
    receipt_id: receipt.id,
    location_id: receipt.location_id,
    photo_id: receipt.photo_id,
    line_index: lineIndex,
  };
}

/** Returns the lines of the receipt's current photo, in printed order. */
export function listReceiptLines(rows: RowReader, receipt: Receipt): ReceiptLine[] {
  return rows
    .findRows('receipt_lines', { receipt_id: receipt.id })
    .filter((line) => line.photo_id === receipt.photo_id)
    .sort((left, right) => left.line_index - right.line_index);
}

export function isReturnLine({ qty }: Pick<ReceiptLine, 'qty'>): boolean {
  return qty < 0;
}

function calculateStockQuantity(line: Pick<ReceiptLine, 'qty' | 'pack_quantity'>): number {
  return new Big(line.qty).times(line.pack_quantity).toNumber();
}

/** Converts purchased units to stock units: 2 packs of 10 at 5.00 are 20 at 0.50. */
export function convertToStockUnits(line: PricedLine & Pick<ReceiptLine, 'pack_quantity'>): PricedLine {
  return {
    qty: calculateStockQuantity(line),
    unit_cost: calculateUnitCost(line.unit_cost, line.pack_quantity),
  };
}

/** Sums the lines as a cash register does, rounding each amount to cents first. */
export function sumLineAmounts(lines: readonly PricedLine[]): Big {
  return sumValues(lines.map((line) => calculateAmount(line.qty, line.unit_cost)));
}

/** Returns the stock units that an accepted line bought, less its reversals. It is 0 for any other line. */
export function getPurchasedQuantity(line: ReceiptLine): number {
  if (!line.accepted) return 0;
  return sumQuantities([calculateStockQuantity(line), -line.qty_reversed, -line.qty_unposted]);
}

/** Returns the stock units that a line bills or ships, less its reversals. It is 0 for a line that was left out. */
export function getListedQuantity(line: ReceiptLine): number {
  return addQuantities(getPurchasedQuantity(line), line.qty_unposted);
}

/** Whether `receipt` is on record as an order's invoice or packing slip, or as a credit memo. */
export function isAttachedDocument(receipt: Receipt): boolean {
  if (receipt.status !== 'accepted' || receipt.no_lines_reason !== null) return false;
  return receipt.supplier_order_id !== null || receipt.document_kind === 'credit_memo';
}

export function isOpenInvoice({ invoice_status }: Receipt): boolean {
  return invoice_status === 'unchecked' || invoice_status === 'disputed';
}

/** Whether a manager can review an attached document again, because nothing was posted or settled for it. */
export function canCorrectDocument(receipt: Receipt, lines: readonly ReceiptLine[]): boolean {
  const isSettled = receipt.invoice_status !== null && !isOpenInvoice(receipt);
  return isAttachedDocument(receipt) && !isSettled && !lines.some((line) => line.accepted);
}

/** In lower case. */
export const getDocumentName = createLookup<DocumentKind, string>(
  { receipt: 'receipt', invoice: 'invoice', packing_slip: 'packing slip', credit_memo: 'credit memo' },
  'document',
);

/** For example "the receipt from Supply Depot". */
export function describeReceipt({ vendor_text }: Pick<Receipt, 'vendor_text'>): string {
  return vendor_text ? `the receipt from ${vendor_text}` : 'a receipt';
}
