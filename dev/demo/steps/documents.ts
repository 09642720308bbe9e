import type { CommandBody } from '@fti/domain/commands/registry';
import { calculateAmount } from '@fti/domain/primitives/money';
import type { ReadLine, ReceiptReading } from '@fti/domain/receipts/reading';
import { sumLineAmounts } from '@fti/domain/receipts/receipt';
import type { PurchaseOrder, PurchaseOrderLine } from '@fti/domain/rows/purchasing';
import type { SupplierReturn } from '@fti/domain/rows/returns';
import { matchReference } from '@fti/server/features/receipts/match-reference';
import { matchToCatalog } from '@fti/server/features/receipts/match-to-catalog';
import { calculateDigest } from '@fti/server/features/receipts/normalize-document';
import { getPdfPath, writePhotoFile } from '@fti/server/features/receipts/photo-files';
import { recordReading } from '@fti/server/features/receipts/reading-state';
import { recordUpload } from '@fti/server/features/receipts/store-upload';
import { drawDocument } from '../../draw-document';
import { DEMO_PRODUCTS } from '../catalog';
import { DEMO_MANAGER, DEMO_ORGANIZATION, DEMO_WAREHOUSE } from '../company';
import { getCaller, pushCommands, queryRows, type DemoContext, type DemoStep } from '../demo-context';
import { DEMO_SUPPLIERS } from './purchasing';

type Attachment = Extract<CommandBody, { kind: 'attach_document' }>;

const PRICE_INCREASE = 1.12;

/** Has the manager send and attach the PDF of `printed`. Returns its receipt's id. */
async function attachDocument(
  context: DemoContext,
  printed: ReceiptReading & Pick<Attachment, 'document_kind'>,
): Promise<string> {
  const { config, database } = context.services;
  const id = context.random.nextId();
  const key = { org_id: DEMO_ORGANIZATION.id, receipt_id: id, photo_id: id };
  const total = sumLineAmounts(printed.lines).toNumber();
  const reading = {
    ...printed,
    invoice_number: `S${context.random.nextInteger(1_000_000, 9_999_999)}`,
    purchase_date: context.clock.now().toISOString().slice(0, 10),
    subtotal: total,
    total,
  };
  const pdf = await drawDocument(reading);
  await writePhotoFile(getPdfPath(config, key), pdf);
  const catalogReading = await matchToCatalog(database, key.org_id, reading);
  const { lines, printed_order } = await database.write(
    getCaller(context, DEMO_MANAGER),
    async (transaction) => {
      const orderReading = await matchReference(transaction, catalogReading, DEMO_WAREHOUSE.id);
      await recordUpload(
        transaction,
        { ...key, location_id: DEMO_WAREHOUSE.id },
        { digest: calculateDigest(pdf), pageCount: 1, pages: [], pdf },
      );
      await recordReading(transaction, key, orderReading);
      return orderReading;
    },
  );
  await pushCommands(context, DEMO_MANAGER, [
    {
      kind: 'attach_document',
      receipt_id: id,
      document_kind: printed.document_kind,
      supplier_order_id: printed_order?.supplier_order_id ?? null,
      lines: lines.map((line) => ({ ...line, accepted: line.qty > 0, issued: false })),
    },
  ]);
  return id;
}

/** Bills all of a purchase order, and its first line at a higher price. */
async function attachInvoice(
  context: DemoContext,
  { id, number, supplier_name }: PurchaseOrder,
): Promise<string> {
  const orderedLines = await queryRows<PurchaseOrderLine>(
    context,
    'select * from purchase_order_lines where purchase_order_id = $1 order by amount desc, id',
    [id],
  );
  const lines = orderedLines.map(({ part_number, product_name, qty, unit_cost }, index): ReadLine => ({
    code: part_number,
    description: product_name.toUpperCase(),
    qty,
    unit_cost: index === 0 ? calculateAmount(PRICE_INCREASE, unit_cost) : unit_cost,
  }));
  return attachDocument(context, {
    document_kind: 'invoice',
    vendor_text: supplier_name,
    po_number: number,
    lines,
  });
}

async function attachCreditMemo(
  context: DemoContext,
  { supplier_id, return_number, lines }: SupplierReturn,
): Promise<void> {
  await attachDocument(context, {
    document_kind: 'credit_memo',
    vendor_text: DEMO_SUPPLIERS.find((supplier) => supplier.supplier_id === supplier_id)?.name ?? null,
    po_number: return_number,
    lines: lines.map(({ product_id, qty, unit_cost }) => ({
      description:
        DEMO_PRODUCTS.find((product) => product.product_id === product_id)?.name.toUpperCase() ?? '',
      qty: -qty,
      unit_cost,
    })),
  });
}

/** On the last day, the office has a disputed invoice, one to check, and a credit memo for a return. */
export const addDocuments: DemoStep = async (context, daysAgo) => {
  if (daysAgo !== 1) return;
  const [disputedOrder, uncheckedOrder] = await queryRows<PurchaseOrder>(
    context,
    `select * from purchase_orders where line_count > 1 and id in (
       select purchase_order_id from orders group by 1 having bool_and(status = 'closed'))
     order by created_at desc, number limit 2`,
  );
  if (disputedOrder) {
    const receipt_id = await attachInvoice(context, disputedOrder);
    await pushCommands(context, DEMO_MANAGER, [
      {
        kind: 'decide_invoice',
        receipt_id,
        status: 'disputed',
        note: 'Asked the branch for the quoted price',
      },
    ]);
  }
  if (uncheckedOrder) await attachInvoice(context, uncheckedOrder);
  const warrantyReturns = await queryRows<SupplierReturn>(
    context,
    "select * from supplier_returns where source = 'warranty'",
  );
  for (const supplierReturn of warrantyReturns) await attachCreditMemo(context, supplierReturn);
};
