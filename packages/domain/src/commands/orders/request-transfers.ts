import type { CommandContext } from '../../decision/context';
import { getCurrentBin } from '../../ledger/bin-links';
import { listRequestShares, type RequestShare } from '../../orders/line-requests';
import { subtractQuantities, sumQuantities } from '../../primitives/quantity';
import { compareTimestamps } from '../../primitives/time';
import type { OrderLine } from '../../rows/orders';
import type { LineRequest } from '../../rows/part-requests';
import type { RowReader } from '../../rows/row-store';
import type { Movement } from '../../rows/stock';
import { convertQuantity } from '../../rows/unit-conversion';
import { findOpenProductLines, placeRequest, releaseRequestedUnits } from './place-request';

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

/** Counts `inbound`, a transfer from another location, toward the requests that were open there when it arrived. */
export function fillRequests(context: CommandContext, inbound: Movement): void {
  const { rows } = context;
  const { location_id, product_id } = getCurrentBin(rows, inbound.bin_id);
  // The least advanced lines go first, because a proposal can still shrink.
  const shares = listIndexedShares(findOpenProductLines(rows, location_id, product_id).reverse())
    .filter(({ request }) => request.requested_at <= inbound.occurred_at)
    .sort(compareShares);
  let availableQuantity = convertQuantity(rows, inbound.qty_delta, inbound.product_id, product_id);
  for (const share of shares) {
    const qty = Math.min(share.openQuantity, availableQuantity);
    if (qty === 0) continue;
    availableQuantity = subtractQuantities(availableQuantity, qty);
    const line = changeEntry(rows, share, {
      line_qty: sumQuantities([share.arrivedQuantity, share.openQuantity, -qty]),
      transfers: [...(share.request.transfers ?? []), { movement_id: inbound.id, qty }],
    });
    releaseRequestedUnits(context, line, qty);
  }
}

/** Reopens what `inbound` filled beyond `keptQuantity`, which is what its reversals have left of it, in its unit. */
export function reopenRequests(context: CommandContext, inbound: Movement, keptQuantity: number): void {
  const { rows } = context;
  const bin = getCurrentBin(rows, inbound.bin_id);
  // A closed line has not followed a merge or a change of unit.
  const lines = Array.from(new Set([inbound.product_id, bin.product_id])).flatMap((product_id) =>
    rows.findRows('order_lines', { product_id, location_id: bin.location_id }),
  );
  const shares = listIndexedShares(lines).sort(compareShares);
  const toBinUnit = (quantity: number, productId: string): number =>
    convertQuantity(rows, quantity, productId, bin.product_id);
  let availableQuantity = toBinUnit(keptQuantity, inbound.product_id);
  for (const share of shares) {
    const { line, request } = share;
    const transfer = request.transfers?.find(({ movement_id }) => movement_id === inbound.id);
    if (!transfer) continue;
    const filledQuantity = toBinUnit(transfer.qty, line.product_id);
    const stillFilledQuantity = Math.min(filledQuantity, availableQuantity);
    availableQuantity = subtractQuantities(availableQuantity, stillFilledQuantity);
    if (stillFilledQuantity === filledQuantity) continue;
    const qty = convertQuantity(rows, stillFilledQuantity, bin.product_id, line.product_id);
    const transfers = request.transfers?.map((other) => (other === transfer ? { ...transfer, qty } : other));
    rows.putRow('order_lines', changeEntry(rows, share, { transfers }));
    const isClosed = shares.some((other) => other.request.id === request.id && other.request.closure);
    if (isClosed || rows.getRow('products', bin.product_id)?.archived) continue;
    const reopenedRequest = { ...request, qty: toBinUnit(request.qty, line.product_id), transfers: [] };
    placeRequest(context, bin, reopenedRequest, subtractQuantities(filledQuantity, stillFilledQuantity));
  }
}
