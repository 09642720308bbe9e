import { acceptReceipt } from './accept-receipt';
import { attachDocument } from './attach-document';
import { decideInvoice } from './decide-invoice';
import { issueReceipt } from './issue-receipt';
import { resolveCostDifferences } from './resolve-cost-differences';
import { setReceiptVendor } from './set-receipt-vendor';

export const receiptCommands = {
  accept_receipt: acceptReceipt,
  attach_document: attachDocument,
  decide_invoice: decideInvoice,
  issue_receipt: issueReceipt,
  resolve_cost_differences: resolveCostDifferences,
  set_receipt_vendor: setReceiptVendor,
};
