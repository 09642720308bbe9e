import type { CommandContext } from '../decision/context';
import { deriveId } from '../primitives/ids';
import { addQuantities } from '../primitives/quantity';
import type { RowReader } from '../rows/row-store';
import type { Movement } from '../rows/stock';
import {
  buildReturnLine,
  createReturn,
  putReturn,
  requireCreditableReturn,
  type ReturnSupplier,
} from './supplier-return';

/** Whether `movement` brought in goods that a supplier can take back. */
export function isPurchaseMovement({ type, qty_delta, supplier_return_id }: Movement): boolean {
  return (type === 'receive' || type === 'receipt_scan') && qty_delta > 0 && !supplier_return_id;
}

function findPurchaseSupplier(rows: RowReader, { id, receipt_id, order_line_id }: Movement): ReturnSupplier {
  const receipt = receipt_id ? rows.getRow('receipts', receipt_id) : undefined;
  const receiptLines = receipt ? rows.findRows('receipt_lines', { receipt_id: receipt.id }) : [];
  const orderId = order_line_id
    ? rows.getRow('order_lines', order_line_id)?.order_id
    : receiptLines.find((line) => line.movement_ids.includes(id))?.order_links[0]?.order_id;
  const order = orderId ? rows.getRow('orders', orderId) : undefined;
  const purchaseOrder = order?.purchase_order_id && rows.getRow('purchase_orders', order.purchase_order_id);
  return purchaseOrder
    ? { supplier_id: purchaseOrder.supplier_id, supplier_name: null }
    : { supplier_id: null, supplier_name: receipt?.vendor_text ?? order?.reference ?? null };
}

/** Records that a credit is owed for the opposite of `purchase` that the command of `context` has posted. */
export function createReturnForReversal(context: CommandContext, purchase: Movement): void {
  const { rows, clientId } = context;
  const reversal = rows.changes.getRow('movements', deriveId(clientId, purchase.id));
  if (!reversal) throw new Error(`Command ${clientId} posted no opposite of movement ${purchase.id}`);
  rows.putRow('movements', { ...reversal, supplier_return_id: clientId });
  createReturn(context, {
    ...findPurchaseSupplier(rows, purchase),
    location_id: reversal.location_id,
    source: 'reversal',
    return_number: null,
    note: reversal.note,
    lines: [buildReturnLine(reversal)],
  });
}

/** Takes `qty` off the line of the return `returnId` that posted `movementId`. No credit is owed for it any more. */
export function reduceReturnedQuantity(
  context: CommandContext,
  returnId: string,
  movementId: string,
  qty: number,
): void {
  const supplierReturn = requireCreditableReturn(context, returnId);
  const lines = supplierReturn.lines.map((line) =>
    line.movement_id === movementId ? { ...line, qty_reversed: addQuantities(line.qty_reversed, qty) } : line,
  );
  putReturn(context, { ...supplierReturn, lines });
}
