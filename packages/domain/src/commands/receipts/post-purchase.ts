import type { CommandContext } from '../../decision/context';
import { getOrCreateBin } from '../../ledger/bins';
import { postMovement } from '../../ledger/post-movement';
import { getDeliveryBinId } from '../../orders/order-lines';
import { subtractQuantities } from '../../primitives/quantity';
import { buildOrderLink } from '../../receipts/order-links';
import { getUnpairedLot, sumLots, takeFromLots, type Lot } from '../../receipts/pair-lots';
import { convertToStockUnits } from '../../receipts/receipt';
import type { OrderLink, Receipt } from '../../rows/receipts';
import type { Movement } from '../../rows/stock';
import { convertUnitCost } from '../../rows/unit-conversion';
import { listSurplusLots } from '../corrections/movement-lots';
import { replaceWithPurchase } from '../corrections/replace-deliveries';
import { locateDeliveredLot, type BinLot } from './issue-purchases';
import { ensureLineProduct, recordAliases } from './line-product';
import type { OrderPair, Purchase } from './order-check';

export interface PostedPurchase {
  /** Where its goods are, those that a delivery added included. */
  binLots: BinLot[];
  movementIds: string[];
  orderLinks: OrderLink[];
  /** Adds the goods that no order accounts for. */
  unorderedMovement?: Movement;
}

interface PurchaseOptions {
  receipt: Receipt;
  lineIndex: number;
  /** Null puts ordered goods in the bins that they were ordered for, and others on the product's usual shelf. */
  shelfCode: string | null;
  isIssued: boolean;
  orderPairs: OrderPair[];
}

/** Adds a line's goods to stock at the price paid, except those that a delivery has added, even as found. */
export function postPurchase(
  context: CommandContext,
  purchase: Purchase,
  options: PurchaseOptions,
): PostedPurchase {
  const { rows } = context;
  const { line, product_id } = purchase;
  const { receipt, lineIndex, shelfCode } = options;
  ensureLineProduct(context, line, product_id);
  recordAliases(context, receipt.vendor_text, line, product_id);
  // A resend names today's usual shelf, which the product may not have had then.
  const usualShelfCode = context.resend ? null : line.usual_shelf_code;
  const getShelfBinId = (): string =>
    getOrCreateBin(context, {
      location_id: receipt.location_id,
      product_id,
      code: shelfCode ?? usualShelfCode,
      isUsualShelf: shelfCode === null,
    }).id;
  const posted: PostedPurchase = { binLots: [], movementIds: [], orderLinks: [] };

  function postLot(lot: Lot, bin_id: string): Movement {
    posted.binLots.push({ bin_id, product_id: lot.product_id, qty: lot.qty });
    const keySuffix = posted.movementIds.length === 0 ? '' : `:${posted.movementIds.length}`;
    const movement = postMovement(context, {
      key: `receipt:${lineIndex}${keySuffix}`,
      type: 'receipt_scan',
      bin_id,
      product_id: lot.product_id,
      qty_delta: lot.qty,
      unit_cost: convertUnitCost(rows, convertToStockUnits(line).unit_cost, product_id, lot.product_id),
      receipt_id: receipt.id,
      isIssuedImmediately: options.isIssued,
    });
    posted.movementIds.push(movement.id);
    return movement;
  }

  const pairs = options.orderPairs.filter((pair) => pair.left === purchase);
  for (const pair of pairs) {
    const { line: orderLine, portion } = pair.right;
    const isDelivered = portion === 'delivered';
    if (isDelivered) posted.binLots.push(locateDeliveredLot(rows, orderLine, pair));
    else postLot(pair, shelfCode === null ? getDeliveryBinId(orderLine) : getShelfBinId());
    posted.orderLinks.push(buildOrderLink(orderLine, pair, isDelivered ? 'delivery' : 'receipt'));
  }
  const unorderedLot = pairs.length === 0 ? purchase : getUnpairedLot(rows, purchase, pairs);
  const surplusLots = pairs.flatMap(({ right }) =>
    right.portion === 'delivered' ? listSurplusLots(rows, right.line.id) : [],
  );
  const foundLots = takeFromLots(rows, surplusLots, unorderedLot);
  for (const lot of foundLots) {
    const { id, bin_id, occurred_at } = replaceWithPurchase(context, lot, {
      key: `${lineIndex}:${lot.movement.id}`,
      receipt_id: receipt.id,
      product_id,
      unit_cost: convertToStockUnits(line).unit_cost,
    });
    posted.binLots.push({ bin_id, product_id: lot.product_id, qty: lot.qty, stocked_at: occurred_at });
    posted.movementIds.push(id);
  }
  const qty = subtractQuantities(unorderedLot.qty, sumLots(rows, foundLots, unorderedLot.product_id));
  if (qty > 0) posted.unorderedMovement = postLot({ ...unorderedLot, qty }, getShelfBinId());
  return posted;
}
