import { randomUUID } from 'node:crypto';
import { createCommandContext } from '@fti/domain/commands/command-context';
import { priceDeliveries } from '@fti/domain/commands/receipts/price-deliveries';
import { compareTimestamps } from '@fti/domain/primitives/time';
import { findAttachedDocuments } from '@fti/domain/receipts/supplier-orders';
import { RowOverlay } from '@fti/domain/rows/row-overlay';
import { createJobCaller } from '../../infrastructure/db/transaction';
import type { Job } from '../../infrastructure/jobs/job';

/** Gives deliveries the prices of their order's accepted invoices. A trigger on `order_lines` enqueues it. */
export const priceLateDeliveriesJob: Job = {
  name: 'price_late_deliveries',
  async run({ database }, payload) {
    const { org_id, supplier_order_id } = payload as { org_id: string; supplier_order_id: string };
    const client_id = randomUUID();
    await database.decideAndWrite(createJobCaller(org_id), (storedRows, { actor, now }) => {
      const rows = new RowOverlay(storedRows);
      const invoices = findAttachedDocuments(rows, supplier_order_id)
        .filter(({ invoice_status }) => invoice_status === 'accepted')
        .sort((left, right) => compareTimestamps(left.uploaded_at, right.uploaded_at));
      for (const invoice of invoices) {
        const context = createCommandContext({ client_id, occurred_at: now }, rows, {
          // The movements name the manager who accepted the prices.
          actor: { ...actor, memberId: invoice.invoice_decision?.member_id ?? invoice.member_id },
          occurredAt: now,
          receivedAt: now,
          isPrediction: false,
        });
        priceDeliveries(context, invoice);
      }
      return { result: undefined, changes: rows.changes };
    });
  },
};
