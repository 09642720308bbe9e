import type { CommandContext } from '../../decision/context';
import { mapLines, requireProduct, requireQuantity } from '../../decision/guards';
import { getUnitCostAt } from '../../ledger/unit-cost';
import { getLineUnitCost } from '../../orders/order-lines';
import { roundUpToPacks } from '../../orders/packs';
import { findProposal } from '../../orders/restock';
import { buildRestockBasis } from '../../orders/stale-lines';
import { deriveId } from '../../primitives/ids';
import { addQuantities } from '../../primitives/quantity';
import type { Order, OrderLine } from '../../rows/orders';
import type { Bin } from '../../rows/stock';

export function getOrCreateProposal(context: CommandContext, locationId: string): Order {
  return (
    findProposal(context.rows, locationId) ??
    context.rows.putRow('orders', {
      id: deriveId(context.clientId, 'proposal', locationId),
      location_id: locationId,
      source: 'restock_proposal',
      status: 'proposed',
      is_opening_stock: false,
      created_at: context.occurredAt,
      approved_by: null,
      sent_at: null,
      closed_at: null,
    })
  );
}

export function insertOrderLine(
  { rows }: CommandContext,
  order: Order,
  { id, bin, quantity }: { id: string; bin: Bin; quantity: number },
): OrderLine {
  const isProposal = order.source === 'restock_proposal';
  return rows.putRow('order_lines', {
    id,
    order_id: order.id,
    location_id: order.location_id,
    product_id: bin.product_id,
    bin_id: bin.id,
    qty_ordered: quantity,
    qty_received: 0,
    qty_written_off: 0,
    write_off_reason: null,
    unit_cost: order.sent_at === null ? null : getUnitCostAt(rows, bin.product_id, order.sent_at),
    // Placed orders are left out, so a line that is added by hand on top of one is flagged.
    basis: isProposal ? buildRestockBasis(bin, 0) : null,
    reserves_bin: isProposal,
    removed: false,
    closed_at: null,
  });
}

/** Adds a line for `bin`, which has none on `proposal`. It overwrites a removed one, unless that has requests. */
export function insertProposalLine(
  context: CommandContext,
  proposal: Order,
  bin: Bin,
  quantity: number,
): OrderLine {
  let id = deriveId(proposal.id, bin.id);
  while (context.rows.getRow('order_lines', id)?.requests?.length) id = deriveId(id, 'successor');
  return insertOrderLine(context, proposal, { id, bin, quantity });
}

export function increaseOrderLine({ rows }: CommandContext, line: OrderLine, quantity: number): void {
  const qty_ordered = addQuantities(line.qty_ordered, quantity);
  requireQuantity(qty_ordered, 'positive');
  rows.putRow('order_lines', { ...line, qty_ordered });
}

export function removeOrderLine({ rows, receivedAt }: CommandContext, line: OrderLine): void {
  rows.putRow('order_lines', { ...line, removed: true, reserves_bin: false, closed_at: receivedAt });
}

/** Returns `lines`, each raised to a whole number of its packs. */
export function roundUpLines(context: CommandContext, lines: OrderLine[]): OrderLine[] {
  return mapLines(lines, (line) => {
    const product = requireProduct(context, line.product_id);
    return { ...line, qty_ordered: roundUpToPacks(context.rows, product, line.qty_ordered) };
  });
}

/** Stores the catalog cost on each of `lines`, so that a later cost change does not alter their value. */
export function freezeLineCosts({ rows }: CommandContext, lines: OrderLine[]): OrderLine[] {
  return lines.map((line) => rows.putRow('order_lines', { ...line, unit_cost: getLineUnitCost(rows, line) }));
}
