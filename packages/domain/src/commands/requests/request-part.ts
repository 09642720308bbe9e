import type { CommandContext } from '../../decision/context';
import { requireConvertedQuantity } from '../../decision/conversion-guard';
import type { CommandDefinition } from '../../decision/definition';
import { requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { normalizeJobNumber } from '../../jobs/job';
import { getCurrentBin } from '../../ledger/bin-links';
import { findProductBins, getOrCreateBin, getUsualShelfCode } from '../../ledger/bins';
import { appendRequests, sumRequestedQuantity } from '../../orders/line-requests';
import { findOpenBinLines, getRemainingQuantity } from '../../orders/order-lines';
import { compareLineStages } from '../../orders/part-requests';
import { calculateRestockQuantity, isProposalLine, needsProposalLine } from '../../orders/restock';
import { LIMITS } from '../../primitives/limits';
import { addQuantities, formatQuantity, subtractQuantities } from '../../primitives/quantity';
import { compareText } from '../../primitives/text';
import { describeProduct } from '../../rows/descriptions';
import type { OrderLine } from '../../rows/orders';
import type { LineRequest } from '../../rows/part-requests';
import type { RowReader } from '../../rows/row-store';
import type { Bin } from '../../rows/stock';
import { requireOrderableLocation, requireOrderableProduct } from '../orders/order-guards';
import { getOrCreateProposal, increaseOrderLine, insertProposalLine } from '../orders/write-order-lines';

export interface RequestPartPayload {
  location_id: string;
  product_id: string;
  qty: number;
  job_number?: string | null;
  is_urgent?: boolean;
  /** The product's shelf as the device knew it. */
  usual_shelf_code?: string;
}

type NewRequest = Omit<LineRequest, 'line_qty' | 'qty_received_before'>;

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
function claimApprovedUnits({ rows }: CommandContext, lines: OrderLine[], request: NewRequest): number {
  let neededQuantity = request.qty;
  for (const line of lines) {
    const freeQuantity = subtractQuantities(getRemainingQuantity(line), sumRequestedQuantity(line));
    const quantity = Math.min(freeQuantity, neededQuantity);
    if (quantity === 0) continue;
    rows.putRow('order_lines', withRequest(line, request, quantity));
    neededQuantity = subtractQuantities(neededQuantity, quantity);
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
 * Asks for a part. An approved line keeps its quantity, so the request claims what it can of those, and adds the rest to
 * the location's proposal.
 */
export const requestPart: CommandDefinition<RequestPartPayload> = {
  access: 'member',
  needsConnection: false,

  prepare: ({ location_id, product_id }, rows) => ({
    usual_shelf_code: getUsualShelfCode(rows, location_id, product_id),
  }),

  decide(command, context) {
    const { rows } = context;
    const { location_id, product_id } = command;
    requireQuantity(command.qty, 'positive');
    requireOrderableLocation(context, location_id);
    requireOrderableProduct(context, product_id);
    const address = { location_id, product_id, code: command.usual_shelf_code, isUsualShelf: true };
    const bin = getCurrentBin(rows, getOrCreateBin(context, address).id);
    const request: NewRequest = {
      id: context.clientId,
      member_id: context.actor.memberId,
      requested_at: context.occurredAt,
      received_at: context.receivedAt,
      job_number: normalizeJobNumber(command.job_number),
      is_urgent: command.is_urgent ?? false,
      qty: requireConvertedQuantity(rows, command.qty, product_id, bin.product_id),
      closure: null,
    };
    const openLines = findOpenProductLines(rows, location_id, bin.product_id);
    const approvedLines = openLines.filter(({ id }) => !isProposalLine(rows, id));
    const neededQuantity = claimApprovedUnits(context, approvedLines, request);
    if (neededQuantity === 0) return;
    const proposalLine = openLines.find(({ id }) => isProposalLine(rows, id));
    if (proposalLine)
      increaseOrderLine(context, withRequest(proposalLine, request, neededQuantity), neededQuantity);
    else insertRequestedLine(context, bin, request, neededQuantity);
  },

  describe: ({ product_id, qty }, rows) =>
    `Request ${formatQuantity(qty)} × ${describeProduct(rows, product_id)}`,
};
