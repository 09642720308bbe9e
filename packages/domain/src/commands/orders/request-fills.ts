import type { CommandContext } from '../../decision/context';
import { getCurrentBin } from '../../ledger/bin-links';
import { isUnsentOrder } from '../../orders/delivery';
import { appendRequests, listRequestShares, type RequestShare } from '../../orders/line-requests';
import { findOrderLines, isOpenLine } from '../../orders/order-lines';
import { addQuantities, subtractQuantities, sumQuantities } from '../../primitives/quantity';
import { compareTimestamps, getEarlierTimestamp } from '../../primitives/time';
import type { OrderLine } from '../../rows/orders';
import type { LineRequest, RequestFill } from '../../rows/part-requests';
import type { RowReader } from '../../rows/row-store';
import type { Movement } from '../../rows/stock';
import { convertQuantity } from '../../rows/unit-conversion';
import { claimUnits, findOpenProductLines, placeRequest, releaseRequestedUnits } from './place-request';

/** The address of one entry of a line's `requests`. An entry keeps its index, and a line can have a request twice. */
type IndexedShare = RequestShare & { index: number };

function listIndexedShares(lines: OrderLine[]): IndexedShare[] {
  return lines.flatMap((line) => listRequestShares(line).map((share, index) => ({ ...share, index })));
}

/** Returns the current state of the line of `share`, with `changes` applied to that entry. */
function changeEntry(rows: RowReader, share: IndexedShare, changes: Partial<LineRequest>): OrderLine {
  const line = rows.getRow('order_lines', share.line.id) ?? share.line;
  const requests = line.requests?.map((request, index) =>
    index === share.index ? { ...request, ...changes } : request,
  );
  return { ...line, requests };
}

/** Sort comparator: those needed today first, and then the oldest. */
function compareShares({ request: left }: RequestShare, { request: right }: RequestShare): number {
  return (
    Number(right.is_urgent) - Number(left.is_urgent) ||
    compareTimestamps(left.requested_at, right.requested_at)
  );
}

/** Returns the shares that wait for a product in a location, in the order that they are served. */
export function listOpenShares(rows: RowReader, locationId: string, productId: string): IndexedShare[] {
  // The least advanced lines go first, because they can still shrink.
  return listIndexedShares(findOpenProductLines(rows, locationId, productId).reverse())
    .filter(({ openQuantity }) => openQuantity > 0)
    .sort(compareShares);
}

/** Takes `qty` of `share` off its line, and applies `changes` to its entry. */
function releaseShare(
  context: CommandContext,
  share: IndexedShare,
  qty: number,
  changes: Partial<LineRequest> = {},
): void {
  const line_qty = sumQuantities([share.arrivedQuantity, share.openQuantity, -qty]);
  releaseRequestedUnits(context, changeEntry(context.rows, share, { ...changes, line_qty }), qty);
}

/** Returns the lines that can have a fill from `inbound`. A closed line has not followed a merge or a change of unit. */
export function findFillableLines(rows: RowReader, inbound: Movement): OrderLine[] {
  const bin = getCurrentBin(rows, inbound.bin_id);
  return Array.from(new Set([inbound.product_id, bin.product_id])).flatMap((product_id) =>
    rows.findRows('order_lines', { product_id, location_id: bin.location_id }),
  );
}

/** An entry has one fill for each movement. */
function addFill({ fills = [] }: LineRequest, movement_id: string, qty: number): RequestFill[] {
  const earlierFill = fills.find((fill) => fill.movement_id === movement_id);
  const otherFills = fills.filter((fill) => fill !== earlierFill);
  return [...otherFills, { movement_id, qty: addQuantities(earlierFill?.qty ?? 0, qty) }];
}

export interface FillOptions {
  /** In the unit of the movement. Defaults to all of it. */
  quantity?: number;
  /** The job that the parts went straight to. They fill no request for another one. */
  jobNumber?: string | null;
}

/** Counts `inbound`, a transfer from another location or a store purchase, toward the requests made before it. */
export function fillRequests(
  context: CommandContext,
  inbound: Movement,
  { quantity = inbound.qty_delta, jobNumber }: FillOptions = {},
): void {
  const { rows } = context;
  const { location_id, product_id } = getCurrentBin(rows, inbound.bin_id);
  // A receipt can be accepted days after its parts were bought.
  const receipt = inbound.receipt_id === null ? undefined : rows.getRow('receipts', inbound.receipt_id);
  const arrivalTime = getEarlierTimestamp(inbound.occurred_at, receipt?.uploaded_at ?? inbound.occurred_at);
  const shares = listOpenShares(rows, location_id, product_id)
    .filter(({ request }) => request.requested_at <= arrivalTime)
    .filter(({ request }) => !jobNumber || !request.job_number || request.job_number === jobNumber);
  let availableQuantity = convertQuantity(rows, quantity, inbound.product_id, product_id);
  for (const share of shares) {
    const qty = Math.min(share.openQuantity, availableQuantity);
    if (qty === 0) return;
    availableQuantity = subtractQuantities(availableQuantity, qty);
    releaseShare(context, share, qty, { fills: addFill(share.request, inbound.id, qty) });
  }
}

/** Moves the requests that no supplier has yet onto the unclaimed units of an order that was placed outside the app. */
export function moveRequestsToOrder(context: CommandContext, orderId: string): void {
  const { rows } = context;
  for (const { id, location_id, product_id } of findOrderLines(rows, orderId).filter(isOpenLine)) {
    for (const share of listOpenShares(rows, location_id, product_id)) {
      const line = rows.getRow('order_lines', id);
      const currentOrder = rows.getRow('orders', share.line.order_id);
      if (!line || !currentOrder || !isUnsentOrder(currentOrder)) continue;
      const qty = claimUnits(context, line, share.request, share.openQuantity);
      if (qty > 0) releaseShare(context, share, qty);
    }
  }
}

/** Asks again for what an external order's requests have lost since its lines were `earlierLines`. */
export function restoreCutRequests(context: CommandContext, earlierLines: OrderLine[]): void {
  const { rows } = context;
  for (const { line: earlierLine, request, openQuantity, index } of listIndexedShares(earlierLines)) {
    const line = rows.getRow('order_lines', earlierLine.id) ?? earlierLine;
    const cutQuantity = subtractQuantities(openQuantity, listRequestShares(line)[index]?.openQuantity ?? 0);
    if (cutQuantity <= 0 || rows.getRow('products', line.product_id)?.archived) continue;
    // Otherwise the request would take its units back if the line grew again.
    rows.putRow('order_lines', { ...line, requests: appendRequests(line, []) });
    placeRequest(context, getCurrentBin(rows, line.bin_id), request, cutQuantity);
  }
}

/** Reopens what `inbound` filled beyond `keptQuantity`, which is what its reversals have left of it, in its unit. */
export function reopenRequests(context: CommandContext, inbound: Movement, keptQuantity: number): void {
  const { rows } = context;
  const bin = getCurrentBin(rows, inbound.bin_id);
  const shares = listIndexedShares(findFillableLines(rows, inbound)).sort(compareShares);
  const toBinUnit = (quantity: number, productId: string): number =>
    convertQuantity(rows, quantity, productId, bin.product_id);
  let availableQuantity = toBinUnit(keptQuantity, inbound.product_id);
  for (const share of shares) {
    const { line, request } = share;
    const fill = request.fills?.find(({ movement_id }) => movement_id === inbound.id);
    if (!fill) continue;
    const filledQuantity = toBinUnit(fill.qty, line.product_id);
    const stillFilledQuantity = Math.min(filledQuantity, availableQuantity);
    availableQuantity = subtractQuantities(availableQuantity, stillFilledQuantity);
    if (stillFilledQuantity === filledQuantity) continue;
    const qty = convertQuantity(rows, stillFilledQuantity, bin.product_id, line.product_id);
    const fills = request.fills?.map((other) => (other === fill ? { ...fill, qty } : other));
    rows.putRow('order_lines', changeEntry(rows, share, { fills }));
    const isClosed = shares.some((other) => other.request.id === request.id && other.request.closure);
    if (isClosed || rows.getRow('products', bin.product_id)?.archived) continue;
    const reopenedRequest = { ...request, qty: toBinUnit(request.qty, line.product_id) };
    placeRequest(context, bin, reopenedRequest, subtractQuantities(filledQuantity, stillFilledQuantity));
  }
}
