import { formatMoney, formatUnitCost } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { formatDate, formatDateTime } from '@fti/domain/primitives/time';
import { sumLineAmounts } from '@fti/domain/receipts/receipt';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Order } from '@fti/domain/rows/orders';
import type { Receipt, ReceiptLine } from '@fti/domain/rows/receipts';
import { getMemberName } from '@/data/queries/members';
import type { Snapshot } from '@/data/replica/snapshot';
import { describeDocument } from '@/shared/documents/document-labels';

export function describeVendor(receipt: Receipt): string {
  return receipt.vendor_text ?? 'Store not known';
}

/** Returns undefined for a store's receipt, which needs no label. */
export function describeSupplierDocument(receipt: Receipt): string | undefined {
  return receipt.document_kind === 'receipt' ? undefined : describeDocument(receipt);
}

/** For example "4 × $1.25 = $5.00" or "2 packs of 10 × $5.00 = $10.00". */
export function describeLinePrice(
  line: Pick<ReceiptLine, 'qty' | 'unit_cost' | 'pack_quantity'>,
  currency: string,
): string {
  const packText = ` ${line.qty === 1 ? 'pack' : 'packs'} of ${formatQuantity(line.pack_quantity)}`;
  const quantityText = formatQuantity(line.qty) + (line.pack_quantity === 1 ? '' : packText);
  if (line.unit_cost === 0) return `${quantityText}, no price`;
  return `${quantityText} × ${formatUnitCost(line.unit_cost, currency)} = ${formatMoney(sumLineAmounts([line]), currency)}`;
}

/** For example "PO 77, sent Jan 8, 2027". */
export function describeSentOrder({ reference, sent_at, created_at }: Order): string {
  return `${reference ?? 'An order'}, sent ${formatDate(sent_at ?? created_at)}`;
}

/** For example "Tess Technician sent it for Van 1 on Jan 8, 3:05 PM." */
export function describeSender(snapshot: Snapshot, { member_id, location_id, uploaded_at }: Receipt): string {
  return `${getMemberName(snapshot, member_id)} sent it for ${describeLocation(snapshot, location_id)} on ${formatDateTime(uploaded_at)}.`;
}
