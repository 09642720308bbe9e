import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { checkInvoice, listInvoiceFlags, sumOvercharge } from '@fti/domain/invoices/check-invoice';
import { findSupplierOrders } from '@fti/domain/receipts/supplier-orders';
import type { Receipt } from '@fti/domain/rows/receipts';
import { RowStore } from '@fti/domain/rows/row-store';
import { MAX_OPEN_INVOICES, type OpenInvoice } from '@fti/domain/wire/receipts';
import type { Transaction } from '../../infrastructure/db/transaction';
import { readSupplierOrderRows } from './read-supplier-orders';

type AttachedInvoice = Receipt &
  Pick<OpenInvoice, 'accepted_at' | 'invoice_status'> & { supplier_order_id: string };

function summarizeInvoice(rows: RowStore, invoice: AttachedInvoice): OpenInvoice {
  const { id, vendor_text, invoice_number, invoice_status, total, accepted_at, supplier_order_id } = invoice;
  const { parts, overcharge } = checkInvoice(rows, invoice, supplier_order_id);
  return {
    id,
    vendor_text,
    invoice_number,
    invoice_status,
    total,
    accepted_at,
    order_reference: findSupplierOrders(rows, supplier_order_id)[0]?.reference ?? null,
    flags: listInvoiceFlags(parts),
    overcharge: sumOvercharge(overcharge),
  };
}

/** Returns the unchecked and the disputed invoices, latest first. `transaction` must be a manager's or a job's. */
export async function readOpenInvoices(transaction: Transaction): Promise<OpenInvoice[]> {
  const invoices = await transaction.query<AttachedInvoice>(
    `select * from receipts where invoice_status in ('unchecked', 'disputed') order by accepted_at desc, id limit $1`,
    [MAX_OPEN_INVOICES],
  );
  if (invoices.length === 0) return [];
  const supplierOrderIds = invoices.map(({ supplier_order_id }) => supplier_order_id);
  const rows = new RowStore();
  rows.putRowsByTable(await readSupplierOrderRows(transaction, supplierOrderIds));
  const openInvoices = [];
  for (const invoice of invoices) {
    openInvoices.push(summarizeInvoice(rows, invoice));
    await yieldToEventLoop();
  }
  return openInvoices;
}
