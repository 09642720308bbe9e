import { listCostDifferences } from '../receipts/cost-differences';
import { isAttachedDocument } from '../receipts/receipt';
import { calculateUnappliedAmount, listMemoCredits, matchCreditMemo } from '../returns/match-credit-memo';
import type { OpenInvoice } from '../wire/receipts';
import { groupRecords, type AttentionItem, type AttentionRecord, type FleetRows } from './attention-item';

/** These are worked through on one page for the whole fleet, so each kind forms one item. */
const GROUP_KEY = 'fleet';

function buildInvoiceRecord({ id, overcharge, accepted_at }: OpenInvoice): AttentionRecord {
  return { id, value: overcharge, time: accepted_at, groupKey: GROUP_KEY };
}

/** Returns the credit memos that have been applied to no return although one looks like theirs. */
function listCreditMemoRecords(rows: FleetRows): AttentionRecord[] {
  const supplierReturns = rows.listRows('supplier_returns');
  return rows
    .listRows('receipts')
    .filter((receipt) => receipt.document_kind === 'credit_memo' && isAttachedDocument(receipt))
    .filter((memo) => supplierReturns.every((each) => listMemoCredits(each, memo).length === 0))
    .filter((memo) => matchCreditMemo(rows, memo, supplierReturns)[0]?.isLikely)
    .map((memo) => ({
      id: memo.id,
      value: calculateUnappliedAmount(rows, memo, supplierReturns),
      time: memo.uploaded_at,
      groupKey: memo.id,
    }));
}

export function listDocumentItems(rows: FleetRows, openInvoices: OpenInvoice[] = []): AttentionItem[] {
  const disputedInvoices = openInvoices.filter(({ invoice_status }) => invoice_status === 'disputed');
  const uncheckedInvoices = openInvoices.filter(({ invoice_status }) => invoice_status === 'unchecked');
  const costRecords = listCostDifferences(rows, rows.listRows('receipt_lines')).map(({ line, amount }) => ({
    id: line.id,
    value: Math.abs(amount),
    time: line.closed_at ?? '',
    groupKey: GROUP_KEY,
  }));
  return [
    ...groupRecords('unchecked_invoices', uncheckedInvoices.map(buildInvoiceRecord)),
    ...groupRecords('disputed_invoices', disputedInvoices.map(buildInvoiceRecord)),
    ...groupRecords('unapplied_credit_memos', listCreditMemoRecords(rows)),
    ...groupRecords('cost_differences', costRecords),
  ];
}
