import type { CommandContext } from '../../decision/context';
import { mapLines } from '../../decision/guards';
import { addQuantities, subtractQuantities } from '../../primitives/quantity';
import { listOrderLots, type OrderLot } from '../../receipts/match-orders';
import { buildOrderLink } from '../../receipts/order-links';
import { pairLots, sumLots, takeFromLots, type Lot, type LotPair } from '../../receipts/pair-lots';
import { convertToStockUnits, listReceiptLines } from '../../receipts/receipt';
import { findSupplierOrders } from '../../receipts/supplier-orders';
import type { Receipt, ReceiptLine } from '../../rows/receipts';
import { listSurplusLots } from '../corrections/movement-lots';
import { replaceDeliveries, replaceWithPurchase, restoreDeliveries } from '../corrections/replace-deliveries';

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
export function priceDeliveries(context: CommandContext, invoice: Receipt): void {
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

/** Gives the ordered goods that `invoice` has priced the order's cost again. Goods that it charged to a job keep theirs. */
export function withdrawPrices(context: CommandContext, invoice: Receipt): void {
  const { rows } = context;
  const lines = listReceiptLines(rows, invoice).filter((line) => line.order_links.length > 0 && !line.issued);
  mapLines(lines, (line) => {
    for (const link of line.order_links) restoreDeliveries(context, line, link);
    const qty_unposted = addQuantities(
      line.qty_unposted,
      sumLots(rows, line.order_links, line.product_id ?? ''),
    );
    const accepted = qty_unposted < convertToStockUnits(line).qty;
    rows.putRow('receipt_lines', { ...line, accepted, qty_unposted, order_links: [] });
  });
}
