import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireAccess, requireLocation, requireProduct } from '../../decision/guards';
import { listRequestShares } from '../../orders/line-requests';
import { sumQuantities } from '../../primitives/quantity';
import { trimToNull } from '../../primitives/text';
import { describeProduct } from '../../rows/descriptions';
import type { OrderLine } from '../../rows/orders';
import type { RequestClosure, RequestOutcome } from '../../rows/part-requests';
import { findOpenProductLines, releaseRequestedUnits } from '../orders/place-request';

export interface CloseRequestPayload {
  request_id: string;
  /** With `product_id`, it finds the request's lines, whose ids a device may only have predicted. */
  location_id: string;
  product_id: string;
  /** Only a manager declines. */
  outcome: RequestOutcome;
  note?: string | null;
}

function closeLineRequest(
  context: CommandContext,
  line: OrderLine,
  id: string,
  closure: RequestClosure,
): void {
  const shares = listRequestShares(line);
  const openShares = shares.filter(({ request, openQuantity }) => request.id === id && openQuantity > 0);
  if (openShares.length === 0) return;
  // Units that the request only claimed were ordered for the restock, which still needs them.
  const addedShares = openShares.filter(({ request }) => request.is_added);
  const freedQuantity = sumQuantities(addedShares.map(({ openQuantity }) => openQuantity));
  const requests = shares.map(({ request, arrivedQuantity }) =>
    request.id === id ? { ...request, line_qty: arrivedQuantity, closure } : request,
  );
  releaseRequestedUnits(context, { ...line, requests }, freedQuantity);
}

/** Ends a request, and takes what it added off every unsent order. Succeeds without a change when it has ended already. */
export const closeRequest: CommandDefinition<CloseRequestPayload> = {
  access: 'member',
  needsConnection: false,

  decide({ request_id, location_id, product_id, outcome, note }, context) {
    const { rows, actor, receivedAt } = context;
    if (outcome === 'declined') requireAccess(context, 'manager');
    requireLocation(context, location_id);
    const closure = { outcome, member_id: actor.memberId, note: trimToNull(note), closed_at: receivedAt };
    const lines = findOpenProductLines(rows, location_id, requireProduct(context, product_id).id);
    for (const line of lines) closeLineRequest(context, line, request_id, closure);
  },

  describe: ({ product_id, outcome }, rows) =>
    `${outcome === 'declined' ? 'Decline' : 'Cancel'} the request for ${describeProduct(rows, product_id)}`,
};
