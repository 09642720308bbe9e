import type { CommandContext } from '../../decision/context';
import { sumRequestedQuantity } from '../../orders/line-requests';
import { subtractQuantities } from '../../primitives/quantity';
import type { OrderLine } from '../../rows/orders';
import { removeOrderLines } from './remove-order-lines';
import { increaseOrderLine } from './write-order-lines';

// A request can join a line while an edit of it is queued. The edit then applies to the line as its author saw it, and
// the request's quantity is added to the result.

export interface SeenRequests {
  /** The requests that the line had on the author's device. Absent when it had none, or the app does not know them. */
  seen_request_ids?: string[];
}

/** Returns the requests of `line`, of which those with `seenIds` share at most `quantity`. */
function limitSeenRequests(line: OrderLine, quantity: number, seenIds: string[]): OrderLine['requests'] {
  let availableQuantity = quantity;
  return line.requests?.map((request) => {
    if (!seenIds.includes(request.id)) return request;
    const line_qty = Math.min(request.line_qty, availableQuantity);
    availableQuantity = subtractQuantities(availableQuantity, line_qty);
    return { ...request, line_qty };
  });
}

/** Sets the quantity of a waiting line. 0 removes the line, unless it has a request that the author did not see. */
export function setLineQuantity(
  context: CommandContext,
  line: OrderLine,
  quantity: number,
  { seen_request_ids = [] }: SeenRequests,
): void {
  const unseenQuantity = sumRequestedQuantity(line, seen_request_ids);
  if (quantity === 0 && unseenQuantity === 0) return removeOrderLines(context, [line]);
  // Otherwise a request that the edit cuts would take the units of an unseen one.
  const requests = unseenQuantity > 0 ? limitSeenRequests(line, quantity, seen_request_ids) : line.requests;
  increaseOrderLine(context, { ...line, requests, qty_ordered: quantity }, unseenQuantity);
}
