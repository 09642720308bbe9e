import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { subtractQuantities } from '../../primitives/quantity';
import { trimToNull } from '../../primitives/text';
import { putReceipt } from '../../receipts/fingerprint';
import { listOrderLots, type OrderLot } from '../../receipts/match-orders';
import { buildOrderLink } from '../../receipts/order-links';
import { pairLots, sumLots, takeFromLots, type Lot, type LotPair } from '../../receipts/pair-lots';
import { convertToStockUnits, isOpenInvoice, listReceiptLines } from '../../receipts/receipt';
import { requireReceipt } from '../../receipts/receipt-guard';
import { findSupplierOrders } from '../../receipts/supplier-orders';
import type { Receipt, ReceiptLine } from '../../rows/receipts';
import { listSurplusLots } from '../corrections/movement-lots';
import { replaceDeliveries, replaceWithPurchase } from '../corrections/replace-deliveries';

export const INVOICE_DECISIONS = ['accepted', 'disputed', 'cancelled'] as const;

export interface DecideInvoicePayload {
  receipt_id: string;
  /** `cancelled`: the supplier has withdrawn it, so it bills nothing. */
  status: (typeof INVOICE_DECISIONS)[number];
  note?: string | null;
}

type BilledLot = Lot & { line: ReceiptLine };

/** Makes the goods of `pairs`, and then what their deliveries recorded as found, the purchase of the billed line. */
function priceLine(
  context: CommandContext,
  billedLot: BilledLot,
  pairs: LotPair<BilledLot, OrderLot>[],
): void {
  const { rows } = context;
  const { line, product_id } = billedLot;
  const unorderedQty = subtractQuantities(billedLot.qty, sumLots(rows, pairs, product_id));
  const surplusLots = pairs.flatMap(({ right }) => listSurplusLots(rows, right.line.id));
  const foundLots = takeFromLots(rows, surplusLots, { product_id, qty: unorderedQty });
  const { unit_cost } = convertToStockUnits(line);
  const purchases = foundLots.map((lot) =>
    replaceWithPurchase(context, lot, {
      key: `${line.id}:${lot.movement.id}`,
      receipt_id: line.receipt_id,
      product_id,
      unit_cost,
    }),
  );
  const order_links = pairs.map((pair) => buildOrderLink(pair.right.line, pair, 'delivery'));
  const pricedLine: ReceiptLine = {
    ...line,
    accepted: true,
    order_links: [...line.order_links, ...order_links],
    movement_ids: [...line.movement_ids, ...purchases.map(({ id }) => id)],
    qty_unposted: Math.max(subtractQuantities(unorderedQty, sumLots(rows, foundLots, product_id)), 0),
  };
  replaceDeliveries(context, pricedLine, order_links);
}

/** Gives the delivered goods that `invoice` bills, and no other record has paid for, its prices. No balance changes. */
function priceDeliveries(context: CommandContext, invoice: Receipt): void {
  const { rows } = context;
  const billedLots = listReceiptLines(rows, invoice).flatMap((line) =>
    line.product_id === null ? [] : { line, product_id: line.product_id, qty: line.qty_unposted },
  );
  const deliveredLots = findSupplierOrders(rows, invoice.supplier_order_id ?? '')
    .flatMap((order) => listOrderLots(rows, order, 'delivered'))
    .filter(({ portion }) => portion === 'delivered');
  const pairs = pairLots(rows, billedLots, deliveredLots);
  mapLines(billedLots, (billedLot) => {
    const linePairs = pairs.filter(({ left }) => left === billedLot);
    if (linePairs.length > 0) priceLine(context, billedLot, linePairs);
  });
}

const DECISION_TEXTS = {
  accepted: 'Accept an invoice',
  disputed: 'Mark an invoice disputed',
  cancelled: 'Mark an invoice cancelled',
};

/** Records a manager's decision about an attached invoice. A dispute reopens a settled one, and undoes no price. */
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
    putReceipt(rows, {
      ...invoice,
      invoice_status: status,
      invoice_decision: { member_id: actor.memberId, decided_at: occurredAt, note: trimToNull(note) },
    });
  },

  describe: ({ status }) => DECISION_TEXTS[status],
};
