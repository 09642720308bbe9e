import type { CommandContext } from '../../decision/context';
import { requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { findProductBins } from '../../ledger/bins';
import { isUnsentOrder } from '../../orders/delivery';
import { appendRequests, calculateUnclaimedQuantity } from '../../orders/line-requests';
import { findOpenBinLines } from '../../orders/order-lines';
import { compareLineStages } from '../../orders/part-requests';
import { calculateRestockQuantity, isProposalLine, needsProposalLine } from '../../orders/restock';
import { LIMITS } from '../../primitives/limits';
import { addQuantities, subtractQuantities } from '../../primitives/quantity';
import { compareText } from '../../primitives/text';
import type { OrderLine } from '../../rows/orders';
import type { LineRequest } from '../../rows/part-requests';
import type { RowReader } from '../../rows/row-store';
import type { Bin } from '../../rows/stock';
import { refreshOrderStatus } from './order-status';
import { removeOrderLines } from './remove-order-lines';
import { getOrCreateProposal, increaseOrderLine, insertProposalLine } from './write-order-lines';

export type NewRequest = Omit<LineRequest, 'line_qty' | 'qty_received_before' | 'is_added' | 'fills'>;

/** Returns the open lines of a product on any shelf of a location, the most advanced first. */
export function findOpenProductLines(rows: RowReader, locationId: string, productId: string): OrderLine[] {
  return findProductBins(rows, locationId, productId)
    .flatMap((bin) => findOpenBinLines(rows, bin.id))
    .sort((left, right) => compareLineStages(rows, right, left) || compareText(left.id, right.id));
}

function withRequest(line: OrderLine, request: LineRequest): OrderLine {
  const requests = appendRequests(line, [{ ...request, fills: [] }]);
  if (requests.length > LIMITS.requestsPerLine) {
    throw new Rejection(
      'invalid',
      `This part has ${LIMITS.requestsPerLine} requests already. Ask a manager.`,
    );
  }
  return { ...line, requests };
}

function withAddedRequest(line: OrderLine, request: NewRequest, line_qty: number): OrderLine {
  return withRequest(line, { ...request, line_qty, qty_received_before: line.qty_received, is_added: true });
}

/**
 * Claims up to `quantity` of the units of `line` that no other request has, from `firstUnit` on. Returns the claimed
 * quantity.
 */
export function claimUnits(
  { rows }: CommandContext,
  line: OrderLine,
  request: NewRequest,
  quantity: number,
  firstUnit = line.qty_received,
): number {
  const line_qty = Math.min(quantity, calculateUnclaimedQuantity(line, firstUnit));
  if (line_qty === 0) return 0;
  const claim = { ...request, line_qty, qty_received_before: firstUnit, is_added: false };
  rows.putRow('order_lines', withRequest(line, claim));
  return line_qty;
}

/** The new line keeps the daily restock from proposing the bin, so it includes what the bin needs. */
function insertRequestedLine(context: CommandContext, bin: Bin, request: NewRequest, quantity: number): void {
  const { rows } = context;
  const restockQuantity = needsProposalLine(rows, bin) ? calculateRestockQuantity(bin) : 0;
  const lineQuantity = addQuantities(restockQuantity, quantity);
  requireQuantity(lineQuantity, 'positive');
  const isBinReserved = findOpenBinLines(rows, bin.id).some((line) => line.reserves_bin);
  const line = insertProposalLine(context, getOrCreateProposal(context, bin.location_id), bin, lineQuantity);
  rows.putRow('order_lines', { ...withAddedRequest(line, request, quantity), reserves_bin: !isBinReserved });
}

/**
 * Puts `quantity` of `request` on the lines of the location of `bin`. An approved line keeps its quantity, so the request
 * claims what it can of those, and adds the rest to the proposal.
 */
export function placeRequest(context: CommandContext, bin: Bin, request: NewRequest, quantity: number): void {
  const { rows } = context;
  const openLines = findOpenProductLines(rows, bin.location_id, bin.product_id);
  let neededQuantity = quantity;
  for (const line of openLines.filter(({ id }) => !isProposalLine(rows, id)))
    neededQuantity = subtractQuantities(neededQuantity, claimUnits(context, line, request, neededQuantity));
  if (neededQuantity === 0) return;
  const proposalLine = openLines.find(({ id }) => isProposalLine(rows, id));
  if (proposalLine)
    increaseOrderLine(context, withAddedRequest(proposalLine, request, neededQuantity), neededQuantity);
  else insertRequestedLine(context, bin, request, neededQuantity);
}

/** Stores `line`, whose requests have given up `freedQuantity`. It shrinks by that, unless a supplier has it. */
export function releaseRequestedUnits(context: CommandContext, line: OrderLine, freedQuantity: number): void {
  const { rows } = context;
  const order = rows.getRow('orders', line.order_id);
  if (!order || !isUnsentOrder(order)) {
    // If its purchase order is withdrawn, a line without a `basis` is flagged for exceeding the bin's need.
    rows.putRow('order_lines', { ...line, basis: null });
    return;
  }
  const qty_ordered = subtractQuantities(line.qty_ordered, freedQuantity);
  if (qty_ordered === 0) return removeOrderLines(context, [line]);
  rows.putRow('order_lines', { ...line, qty_ordered });
  refreshOrderStatus(context, order.id);
}
