import type { CommandContext } from '../../decision/context';
import { insertMovement, type LedgerEntry } from '../../ledger/append-movement';
import { getLedgerBin } from '../../ledger/bin-links';
import { getDatedEntry } from '../../ledger/dated-entry';
import { takeFromLots } from '../../receipts/pair-lots';
import { convertToStockUnits } from '../../receipts/receipt';
import type { OrderLink, ReceiptLine } from '../../rows/receipts';
import type { Movement } from '../../rows/stock';
import { convertUnitCost } from '../../rows/unit-conversion';
import { listDeliveryLots, listLineLots, type MovementLot } from './movement-lots';

export const INVOICED_REASON = 'replaced by its invoice';
const WITHDRAWN_INVOICE_REASON = 'its invoice was reopened or cancelled';

/**
 * Cancels `lot` for `reason` and repeats it as `entry`, in its own bin at its own time, so no balance and no count changes.
 * `entry.key` is unique within the command. Returns the new movement.
 */
function replaceLot(
  context: CommandContext,
  { movement, qty }: MovementLot,
  reason: string,
  entry: Omit<LedgerEntry, 'qty_delta' | 'occurred_at'>,
): Movement {
  const { rows } = context;
  const bin = getLedgerBin(rows, movement.bin_id);
  insertMovement(context, bin, {
    ...movement,
    key: `replaced:${entry.key}`,
    qty_delta: -qty,
    reason,
    note: null,
    reverses_movement_id: movement.id,
    uncounted_until: null,
  });
  return insertMovement(context, bin, {
    ...entry,
    qty_delta: qty,
    occurred_at: movement.occurred_at,
    // The new movement inherits the count question, unless an answer has moved the old one already.
    uncounted_until: getDatedEntry(rows, movement) === movement ? movement.uncounted_until : null,
  });
}

/** Replaces `lot` with a purchase of the receipt, and returns that. `key` is unique within the command. */
export function replaceWithPurchase(
  context: CommandContext,
  lot: MovementLot,
  purchase: { key: string; receipt_id: string; product_id: string; unit_cost: number },
): Movement {
  return replaceLot(context, lot, INVOICED_REASON, {
    key: `invoice:${purchase.key}`,
    type: 'receipt_scan',
    unit_cost: convertUnitCost(context.rows, purchase.unit_cost, purchase.product_id, lot.product_id),
    receipt_id: purchase.receipt_id,
  });
}

/** Replaces the purchases that `line` holds for `link` with deliveries at the order's cost. */
export function restoreDeliveries(context: CommandContext, line: ReceiptLine, link: OrderLink): void {
  const { rows } = context;
  const orderLine = rows.getRow('order_lines', link.order_line_id);
  if (!orderLine) return;
  const localLots = listLineLots(rows, line, 'receipt_scan').filter(
    ({ movement }) => movement.location_id === orderLine.location_id,
  );
  for (const lot of takeFromLots(rows, localLots, link)) {
    replaceLot(context, lot, WITHDRAWN_INVOICE_REASON, {
      key: `delivery:${line.order_links.indexOf(link)}:${lot.movement.id}`,
      type: 'receive',
      // A line that was ordered unpriced (0) takes the catalog cost.
      unit_cost:
        convertUnitCost(rows, orderLine.unit_cost ?? 0, orderLine.product_id, lot.product_id) || undefined,
      order_line_id: orderLine.id,
    });
  }
}

/** Makes the goods that deliveries added for `links` a purchase of `line`, at the price paid. */
export function replaceDeliveries(context: CommandContext, line: ReceiptLine, links: OrderLink[]): void {
  const { rows } = context;
  const { unit_cost } = convertToStockUnits(line);
  const movementIds = [...line.movement_ids];
  for (const link of links.filter(({ posted_by }) => posted_by === 'delivery')) {
    for (const lot of takeFromLots(rows, listDeliveryLots(rows, link.order_line_id), link)) {
      const purchase = replaceWithPurchase(context, lot, {
        key: `${line.id}:${movementIds.length}`,
        receipt_id: line.receipt_id,
        product_id: line.product_id ?? link.product_id,
        unit_cost,
      });
      movementIds.push(purchase.id);
    }
  }
  rows.putRow('receipt_lines', { ...line, movement_ids: movementIds });
}
