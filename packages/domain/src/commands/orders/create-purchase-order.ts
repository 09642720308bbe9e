import { DateTime } from 'luxon';
import { parse as parseUuid } from 'uuid';
import { CODE_ALPHABET } from '../../accounts/credentials';
import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { findWholePackSize } from '../../orders/packs';
import { findProductSupplier } from '../../orders/product-suppliers';
import { deriveId } from '../../primitives/ids';
import { calculateAmount, sumAmounts } from '../../primitives/money';
import { formatCount, joinDetails, trimToNull } from '../../primitives/text';
import { describeLocation, describeSupplier } from '../../rows/descriptions';
import type { OrderLine } from '../../rows/orders';
import type { PurchaseOrder, PurchaseOrderLine, Supplier } from '../../rows/purchasing';
import { requireActiveSupplier } from '../suppliers/supplier-guards';
import { requireOrderableProduct } from './order-guards';
import { placeLines, requireUnplacedLines } from './split-orders';
import { freezeLineCosts, roundUpLines } from './write-order-lines';

const NUMBER_SUFFIX_LENGTH = 5;

export interface CreatePurchaseOrderPayload {
  purchase_order_id: string;
  supplier_id: string;
  order_line_ids: string[];
  note?: string | null;
  /** Raises each line to a whole number of its packs. */
  rounds_up_to_packs?: boolean;
}

/**
 * For example "PO-2701-7K3F9": the year and month, and a suffix derived from `seedId`. A counter would go back
 * with a restored backup and reissue numbers that suppliers hold. This gives a resent command its first number.
 */
function deriveNumber(context: CommandContext, seedId: string): string {
  const month = DateTime.fromISO(context.occurredAt, { zone: 'utc', locale: 'en-US' }).toFormat('yyMM');
  const hashedId = deriveId(seedId, 'number');
  const suffixBytes = parseUuid(hashedId).slice(0, NUMBER_SUFFIX_LENGTH);
  const suffix = Array.from(suffixBytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
  const number = `PO-${month}-${suffix}`;
  const isTaken = context.rows.findRows('purchase_orders', { number }).length > 0;
  return isTaken ? deriveNumber(context, hashedId) : number;
}

export function derivePrintedLineId(purchaseOrderId: string, orderLineId: string): string {
  return deriveId(purchaseOrderId, orderLineId);
}

function insertPrintedLine(
  context: CommandContext,
  purchaseOrderId: string,
  supplier: Supplier,
  line: OrderLine,
): PurchaseOrderLine {
  const { rows } = context;
  const product = requireOrderableProduct(context, line.product_id);
  const productSupplier = findProductSupplier(rows, product.id);
  if (productSupplier?.supplier_id !== supplier.id) {
    throw new Rejection('conflict', `${product.name} is not bought from ${supplier.name}`);
  }
  return rows.putRow('purchase_order_lines', {
    id: derivePrintedLineId(purchaseOrderId, line.id),
    purchase_order_id: purchaseOrderId,
    location_id: line.location_id,
    location_name: describeLocation(rows, line.location_id),
    sku: product.sku,
    product_name: product.name,
    part_number: productSupplier.part_number,
    unit: product.unit,
    qty: line.qty_ordered,
    pack_size: findWholePackSize(rows, product, line.qty_ordered) ?? null,
    unit_cost: product.unit_cost,
    amount: calculateAmount(line.qty_ordered, product.unit_cost),
  });
}

/** Records one supplier's unsent purchase order for approved lines of any number of locations. */
export function insertPurchaseOrder(
  context: CommandContext,
  {
    purchase_order_id: id,
    supplier_id,
    order_line_ids,
    note,
    rounds_up_to_packs,
  }: CreatePurchaseOrderPayload,
): PurchaseOrder {
  const { rows } = context;
  if (rows.getRow('purchase_orders', id))
    throw new Rejection('conflict', 'This purchase order already exists');
  const supplier = requireActiveSupplier(context, supplier_id);
  if (supplier.email === '')
    throw new Rejection('conflict', `${supplier.name} has no email address. Add it under Suppliers.`);
  const approvedLines = requireUnplacedLines(context, order_line_ids);
  const lines = freezeLineCosts(
    context,
    rounds_up_to_packs ? roundUpLines(context, approvedLines) : approvedLines,
  );
  const printedLines = mapLines(lines, (line) => insertPrintedLine(context, id, supplier, line));
  const number = deriveNumber(context, id);
  placeLines(context, lines, { purchase_order_id: id, reference: joinDetails(supplier.name, number) });
  return rows.putRow('purchase_orders', {
    id,
    number,
    status: 'unsent',
    supplier_id,
    supplier_name: supplier.name,
    account_number: supplier.account_number,
    instructions: supplier.instructions,
    note: trimToNull(note),
    line_count: lines.length,
    location_count: new Set(lines.map((line) => line.location_id)).size,
    total: sumAmounts(printedLines),
    created_by: context.actor.memberId,
    created_at: context.occurredAt,
    mail_attempted_at: null,
    mail_failure: null,
    sent_to: null,
    settled_at: null,
  });
}

/** Mails nothing. The mail is requested through a route, which devices never resend to a restored server. */
export const createPurchaseOrder: CommandDefinition<CreatePurchaseOrderPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    insertPurchaseOrder(context, command);
  },

  describe: ({ supplier_id, order_line_ids }, rows) =>
    `Order ${formatCount(order_line_ids.length, 'part')} from ${describeSupplier(rows, supplier_id)}`,
};
