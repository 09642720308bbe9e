import { formatMoney, formatUnitCost } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { sumLineAmounts } from '@fti/domain/receipts/receipt';
import type { Receipt, ReceiptLine } from '@fti/domain/rows/receipts';

export function describeVendor(receipt: Receipt): string {
  return receipt.vendor_text ?? 'Store not known';
}

/** For example "4 × $1.25 = $5.00" or "2 packs of 10 × $5.00 = $10.00". */
export function describeLinePrice(
  line: Pick<ReceiptLine, 'qty' | 'unit_cost' | 'pack_quantity'>,
  currency: string,
): string {
  const packText = ` ${line.qty === 1 ? 'pack' : 'packs'} of ${formatQuantity(line.pack_quantity)}`;
  const quantityText = formatQuantity(line.qty) + (line.pack_quantity === 1 ? '' : packText);
  return `${quantityText} × ${formatUnitCost(line.unit_cost, currency)} = ${formatMoney(sumLineAmounts([line]), currency)}`;
}
