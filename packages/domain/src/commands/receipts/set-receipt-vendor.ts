import type { CommandDefinition } from '../../decision/definition';
import { Rejection } from '../../decision/rejection';
import { trimToNull } from '../../primitives/text';
import { putReceipt } from '../../receipts/fingerprint';
import { requireReceipt } from '../../receipts/receipt-guard';

export interface SetReceiptVendorPayload {
  receipt_id: string;
  vendor_text: string | null;
}

/** Corrects the store's name on an accepted receipt, and thereby in reports. A review sends its own with `accept_receipt`. */
export const setReceiptVendor: CommandDefinition<SetReceiptVendorPayload> = {
  access: 'member',
  // A device holds only recent receipts.
  needsConnection: ({ receipt_id }, rows) => rows.getRow('receipts', receipt_id) === undefined,

  decide({ receipt_id, vendor_text }, context) {
    const receipt = requireReceipt(context, receipt_id);
    if (receipt.status !== 'accepted')
      throw new Rejection('conflict', 'That receipt has not been accepted yet');
    putReceipt(context.rows, { ...receipt, vendor_text: trimToNull(vendor_text) });
  },

  describe: ({ vendor_text }) =>
    vendor_text ? `Name a receipt's store ${vendor_text}` : "Remove a receipt's store name",
};
