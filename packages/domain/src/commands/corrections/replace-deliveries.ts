import type { CommandContext } from '../../decision/context';
import { insertMovement } from '../../ledger/append-movement';
import { getLedgerBin } from '../../ledger/bin-links';
import { takeFromLots } from '../../receipts/pair-lots';
import { convertToStockUnits } from '../../receipts/receipt';
import type { OrderLink, ReceiptLine } from '../../rows/receipts';
import { convertUnitCost } from '../../rows/unit-conversion';
import { listDeliveryLots } from './movement-lots';

export const INVOICED_REASON = 'replaced by its invoice';

/**
 * Makes the goods that deliveries added for `links` a purchase of `line`, at the price paid. Each delivery is cancelled
 * and repeated in its own bin at its own time, so no balance and no count changes.
 */
export function replaceDeliveries(context: CommandContext, line: ReceiptLine, links: OrderLink[]): void {
  const { rows } = context;
  const { unit_cost } = convertToStockUnits(line);
  const movementIds = [...line.movement_ids];
  for (const link of links.filter(({ posted_by }) => posted_by === 'delivery')) {
    for (const { movement, qty } of takeFromLots(rows, listDeliveryLots(rows, link.order_line_id), link)) {
      const bin = getLedgerBin(rows, movement.bin_id);
      const key = `${line.id}:${movementIds.length}`;
      insertMovement(context, bin, {
        ...movement,
        key: `invoiced-delivery:${key}`,
        qty_delta: -qty,
        reason: INVOICED_REASON,
        note: null,
        reverses_movement_id: movement.id,
      });
      const purchase = insertMovement(context, bin, {
        key: `invoice:${key}`,
        type: 'receipt_scan',
        qty_delta: qty,
        unit_cost: convertUnitCost(rows, unit_cost, line.product_id ?? link.product_id, bin.product_id),
        occurred_at: movement.occurred_at,
        receipt_id: line.receipt_id,
      });
      movementIds.push(purchase.id);
    }
  }
  rows.putRow('receipt_lines', { ...line, movement_ids: movementIds });
}
