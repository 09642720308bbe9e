import type { CommandContext } from '../../decision/context';
import { insertMovement } from '../../ledger/append-movement';
import { getLedgerBin } from '../../ledger/bin-links';
import { getDatedEntry } from '../../ledger/dated-entry';
import { takeFromLots } from '../../receipts/pair-lots';
import { convertToStockUnits } from '../../receipts/receipt';
import type { OrderLink, ReceiptLine } from '../../rows/receipts';
import type { Movement } from '../../rows/stock';
import { convertUnitCost } from '../../rows/unit-conversion';
import { listDeliveryLots, type MovementLot } from './movement-lots';

export const INVOICED_REASON = 'replaced by its invoice';

/**
 * Cancels `lot` and repeats it as a purchase of the receipt, in its own bin at its own time, so no balance and no count
 * changes. `key` is unique within the command. Returns the purchase.
 */
export function replaceWithPurchase(
  context: CommandContext,
  { movement, qty }: MovementLot,
  purchase: { key: string; receipt_id: string; product_id: string; unit_cost: number },
): Movement {
  const { rows } = context;
  const bin = getLedgerBin(rows, movement.bin_id);
  insertMovement(context, bin, {
    ...movement,
    key: `invoiced-delivery:${purchase.key}`,
    qty_delta: -qty,
    reason: INVOICED_REASON,
    note: null,
    reverses_movement_id: movement.id,
    uncounted_until: null,
  });
  return insertMovement(context, bin, {
    key: `invoice:${purchase.key}`,
    type: 'receipt_scan',
    qty_delta: qty,
    unit_cost: convertUnitCost(rows, purchase.unit_cost, purchase.product_id, bin.product_id),
    occurred_at: movement.occurred_at,
    receipt_id: purchase.receipt_id,
    // The purchase inherits the count question, unless an answer has moved the delivery already.
    uncounted_until: getDatedEntry(rows, movement) === movement ? movement.uncounted_until : null,
  });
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
