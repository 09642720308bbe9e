import { requireConvertedQuantity } from '../../decision/conversion-guard';
import type { CommandDefinition } from '../../decision/definition';
import { requireQuantity } from '../../decision/guards';
import { normalizeJobNumber } from '../../jobs/job';
import { getCurrentBin } from '../../ledger/bin-links';
import { getOrCreateBin, getUsualShelfCode } from '../../ledger/bins';
import { formatQuantity } from '../../primitives/quantity';
import { describeProduct } from '../../rows/descriptions';
import { claimDeliveries, fillFromArrivals, listArrivals } from '../corrections/request-arrivals';
import { requireOrderableLocation, requireOrderableProduct } from '../orders/order-guards';
import { placeRequest, type NewRequest } from '../orders/place-request';

export interface RequestPartPayload {
  location_id: string;
  product_id: string;
  qty: number;
  job_number?: string | null;
  is_urgent?: boolean;
  /** The product's shelf as the device knew it. */
  usual_shelf_code?: string;
}

/** Asks for a part. */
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
    const arrivals = listArrivals(rows, bin, request.requested_at);
    placeRequest(context, bin, request, claimDeliveries(context, arrivals, request, bin.product_id));
    fillFromArrivals(context, arrivals);
  },

  describe: ({ product_id, qty }, rows) =>
    `Request ${formatQuantity(qty)} × ${describeProduct(rows, product_id)}`,
};
