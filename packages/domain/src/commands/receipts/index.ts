import { acceptReceipt } from './accept-receipt';
import { issueReceipt } from './issue-receipt';
import { setReceiptVendor } from './set-receipt-vendor';

export const receiptCommands = {
  accept_receipt: acceptReceipt,
  issue_receipt: issueReceipt,
  set_receipt_vendor: setReceiptVendor,
};
