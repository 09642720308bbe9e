import type { CommandContext } from '../../decision/context';
import { requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { findProductBins } from '../../ledger/bins';
import { appendRequests, sumRequestedQuantity } from '../../orders/line-requests';
import { findOpenBinLines, getRemainingQuantity } from '../../orders/order-lines';
import { compareLineStages } from '../../orders/part-requests';
import { calculateRestockQuantity, isProposalLine, needsProposalLine } from '../../orders/restock';
import { LIMITS } from '../../primitives/limits';
import { addQuantities, subtractQuantities } from '../../primitives/quantity';
import { compareText } from '../../primitives/text';
import type { OrderLine } from '../../rows/orders';
import type { LineRequest } from '../../rows/part-requests';
import type { RowReader } from '../../rows/row-store';
import type { Bin } from '../../rows/stock';
import { removeOrderLines } from './remove-order-lines';
import { getOrCreateProposal, increaseOrderLine, insertProposalLine } from './write-order-lines';

export type NewRequest = Omit<LineRequest, 'line_qty' | 'qty_received_before'>;

/** Returns the open lines of a product on any shelf of a location, the most advanced first. */
export function findOpenProductLines(rows: RowReader, locationId: string, productId: string): OrderLine[] {
  return findProductBins(rows, locationId, productId)
    .flatMap((bin) => findOpenBinLines(rows, bin.id))
    .sort((left, right) => compareLineStages(rows, right, left) || compareText(left.id, right.id));
}

function withRequest(line: OrderLine, request: NewRequest, line_qty: number): OrderLine {
  const requests = appendRequests(line, [{ ...request, line_qty, qty_received_before: line.qty_received }]);
  if (requests.length > LIMITS.requestsPerLine) {
    throw new Rejection(
      'invalid',
      `This part has ${LIMITS.requestsPerLine} requests already. Ask a manager.`,
    );
  }
  return { ...line, requests };
}

/** Claims the units of approved `lines` that no other request has. Returns the quantity that they cannot cover. */
function claimApprovedUnits(
  { rows }: CommandContext,
  lines: OrderLine[],
  request: NewRequest,
  quantity: number,
): number {
  let neededQuantity = quantity;
  for (const line of lines) {
    const freeQuantity = subtractQuantities(getRemainingQuantity(line), sumRequestedQuantity(line));
    const claimedQuantity = Math.min(freeQuantity, neededQuantity);
    if (claimedQuantity === 0) continue;
    rows.putRow('order_lines', withRequest(line, request, claimedQuantity));
    neededQuantity = subtractQuantities(neededQuantity, claimedQuantity);
  }
  return neededQuantity;
}

/** The new line keeps the daily restock from proposing the bin, so it includes what the bin needs. */
function insertRequestedLine(context: CommandContext, bin: Bin, request: NewRequest, quantity: number): void {
  const { rows } = context;
  const restockQuantity = needsProposalLine(rows, bin) ? calculateRestockQuantity(bin) : 0;
  const lineQuantity = addQuantities(restockQuantity, quantity);
  requireQuantity(lineQuantity, 'positive');
  const isBinReserved = findOpenBinLines(rows, bin.id).some((line) => line.reserves_bin);
  const line = insertProposalLine(context, getOrCreateProposal(context, bin.location_id), bin, lineQuantity);
  rows.putRow('order_lines', { ...withRequest(line, request, quantity), reserves_bin: !isBinReserved });
}

/**
 * Puts `quantity` of `request` on the lines of the location of `bin`. An approved line keeps its quantity, so the request
 * claims what it can of those, and adds the rest to the proposal.
 */
export function placeRequest(context: CommandContext, bin: Bin, request: NewRequest, quantity: number): void {
  const { rows } = context;
  const openLines = findOpenProductLines(rows, bin.location_id, bin.product_id);
  const approvedLines = openLines.filter(({ id }) => !isProposalLine(rows, id));
  const neededQuantity = claimApprovedUnits(context, approvedLines, request, quantity);
  if (neededQuantity === 0) return;
  const proposalLine = openLines.find(({ id }) => isProposalLine(rows, id));
  if (proposalLine)
    increaseOrderLine(context, withRequest(proposalLine, request, neededQuantity), neededQuantity);
  else insertRequestedLine(context, bin, request, neededQuantity);
}

/** Stores `line`, whose requests have given up `freedQuantity`. Only a proposal's line shrinks by that. */
export function releaseRequestedUnits(context: CommandContext, line: OrderLine, freedQuantity: number): void {
  const { rows } = context;
  if (!isProposalLine(rows, line.id)) {
    // Without a `basis`, a line that is not placed yet is flagged if it exceeds the bin's need.
    rows.putRow('order_lines', { ...line, basis: null });
    return;
  }
  const qty_ordered = subtractQuantities(line.qty_ordered, freedQuantity);
  if (qty_ordered === 0) removeOrderLines(context, [line]);
  else rows.putRow('order_lines', { ...line, qty_ordered });
}
