import type { CommandDefinition } from '../../decision/definition';
import { Rejection } from '../../decision/rejection';
import { trimToNull } from '../../primitives/text';
import { putReceipt } from '../../receipts/fingerprint';
import { isOpenInvoice } from '../../receipts/receipt';
import { requireReceipt } from '../../receipts/receipt-guard';
import { priceDeliveries, withdrawPrices } from './price-deliveries';

export const INVOICE_DECISIONS = ['accepted', 'disputed', 'cancelled'] as const;

export interface DecideInvoicePayload {
  receipt_id: string;
  /** `cancelled`: the supplier has withdrawn it, so it bills nothing. */
  status: (typeof INVOICE_DECISIONS)[number];
  note?: string | null;
}

const DECISION_TEXTS = {
  accepted: 'Accept an invoice',
  disputed: 'Mark an invoice disputed',
  cancelled: 'Mark an invoice cancelled',
};

/** Records a manager's decision about an attached invoice. A dispute reopens a settled one. */
export const decideInvoice: CommandDefinition<DecideInvoicePayload> = {
  access: 'manager',
  needsConnection: true,

  decide({ receipt_id, status, note }, context) {
    const { rows, actor, occurredAt } = context;
    const invoice = requireReceipt(context, receipt_id);
    if (invoice.invoice_status === null)
      throw new Rejection('conflict', 'That is not the invoice of an order');
    if (!isOpenInvoice(invoice) && status !== 'disputed')
      throw new Rejection('conflict', 'A manager has already settled this invoice');
    if (status === 'accepted') priceDeliveries(context, invoice);
    else if (status === 'cancelled' || invoice.invoice_status === 'accepted')
      withdrawPrices(context, invoice);
    putReceipt(rows, {
      ...invoice,
      invoice_status: status,
      invoice_decision: { member_id: actor.memberId, decided_at: occurredAt, note: trimToNull(note) },
    });
  },

  describe: ({ status }) => DECISION_TEXTS[status],
};
