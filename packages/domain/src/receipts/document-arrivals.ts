import { getRemainingQuantity } from '../orders/order-lines';
import { groupByKey } from '../primitives/group-by-key';
import { addQuantities } from '../primitives/quantity';
import type { OrderLine } from '../rows/orders';
import type { Receipt } from '../rows/receipts';
import type { RowReader } from '../rows/row-store';
import { getUnpairedLot, pairLots, sumLots, toCurrentLot, type Lot } from './pair-lots';
import { getListedQuantity, listReceiptLines } from './receipt';
import {
  countSupplierOrders,
  findAttachedDocuments,
  findSupplierOrderLines,
  isSentToSupplier,
} from './supplier-orders';

/** What a document says has arrived for one order line, in that line's unit. */
export interface DocumentArrival {
  line: OrderLine;
  qty: number;
  /** How much of the line's `qty_received` earlier documents account for. The rest may be these same goods. */
  accountedQty: number;
}

function listDocumentLots(rows: RowReader, receipt: Receipt): Lot[] {
  return listReceiptLines(rows, receipt).flatMap((line) =>
    line.product_id === null
      ? []
      : toCurrentLot(rows, { product_id: line.product_id, qty: getListedQuantity(line) }),
  );
}

/** Returns the goods on the order's earlier documents of the same kind as `receipt`. */
function listEarlierLots(rows: RowReader, receipt: Receipt): Lot[] {
  return findAttachedDocuments(rows, receipt.supplier_order_id ?? '')
    .filter(
      (other) => other.document_kind === receipt.document_kind && other.uploaded_at < receipt.uploaded_at,
    )
    .flatMap((other) => listDocumentLots(rows, other));
}

function listReceivedLots(orderLines: readonly OrderLine[]): (Lot & { line: OrderLine })[] {
  return orderLines.map((line) => ({ line, product_id: line.product_id, qty: line.qty_received }));
}

/** Whether the attached `receipt` lists goods that its order's deliveries, less earlier documents' goods, do not cover. */
export function listsUnreceivedGoods(rows: RowReader, receipt: Receipt): boolean {
  const lots = listDocumentLots(rows, receipt);
  const receivedLots = listReceivedLots(findSupplierOrderLines(rows, receipt.supplier_order_id ?? ''));
  const pairs = pairLots(rows, [...listEarlierLots(rows, receipt), ...lots], receivedLots);
  return lots.some((lot) => getUnpairedLot(rows, lot, pairs).qty > 0);
}

/** Whether an order that `orderLines` leave out still awaits the part. */
function isAwaitedElsewhere(rows: RowReader, productId: string, orderLines: readonly OrderLine[]): boolean {
  return rows.findRows('order_lines', { product_id: productId }).some((line) => {
    const order = rows.getRow('orders', line.order_id);
    if (!order || orderLines.some(({ order_id }) => order_id === order.id)) return false;
    return isSentToSupplier(order) && !line.removed && getRemainingQuantity(line) > 0;
  });
}

/**
 * Spreads the goods that the attached `receipt` lists over the open ones of `orderLines`, in order. An excess goes to
 * the part's last line, unless it may be for an order that `orderLines` leave out.
 */
export function listDocumentArrivals(
  rows: RowReader,
  receipt: Receipt,
  orderLines: readonly OrderLine[],
): DocumentArrival[] {
  const isWholeOrder =
    new Set(orderLines.map((line) => line.order_id)).size >=
    countSupplierOrders(rows, receipt, receipt.supplier_order_id ?? '');
  const accountedPairs = pairLots(rows, listEarlierLots(rows, receipt), listReceivedLots(orderLines));
  const openLots = orderLines.map((line) => ({
    line,
    product_id: line.product_id,
    qty: getRemainingQuantity(line),
  }));
  const listedLots = groupByKey(listDocumentLots(rows, receipt), (lot) => lot.product_id).map((lots) => ({
    product_id: lots[0].product_id,
    qty: sumLots(rows, lots, lots[0].product_id),
  }));
  const pairs = pairLots(rows, listedLots, openLots);
  return pairs.map((pair, index) => {
    const { line } = pair.right;
    const isLastLine = pairs[index + 1]?.left !== pair.left;
    const takesExcess = isWholeOrder && isLastLine && !isAwaitedElsewhere(rows, pair.product_id, orderLines);
    const excessLots = takesExcess ? [getUnpairedLot(rows, pair.left, pairs)] : [];
    return {
      line,
      qty: addQuantities(sumLots(rows, [pair], line.product_id), sumLots(rows, excessLots, line.product_id)),
      accountedQty: sumLots(
        rows,
        accountedPairs.filter(({ right }) => right.line === line),
        line.product_id,
      ),
    };
  });
}
