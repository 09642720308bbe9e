import type { CommandContext } from '../decision/context';
import { getEarlierTimestamp, getLaterTimestamp } from '../primitives/time';
import type { Movement } from '../rows/stock';
import { getLedgerBin } from './bin-links';
import { locateMovement, postMovement, type MovementInput } from './post-movement';

/** The fields that may differ between the two legs. */
export type LegDetails = Pick<
  MovementInput,
  'unit_cost' | 'occurred_at' | 'notBefore' | 'reverses_movement_id'
>;

interface TransferInput extends Pick<
  MovementInput,
  'key' | 'product_id' | 'reason' | 'note' | 'order_line_id'
> {
  from_bin_id: string;
  to_bin_id: string;
  /** In the unit of `from_bin_id`, unless `product_id` is given. */
  qty: number;
  outboundDetails?: LegDetails;
  inboundDetails?: LegDetails;
}

function linkLeg({ rows }: CommandContext, leg: Movement, otherLeg: Movement): Movement {
  return rows.putRow('movements', {
    ...leg,
    paired_movement_id: otherLeg.id,
    paired_location_id: otherLeg.location_id,
  });
}

/** Posts a paired out and in movement. Every pair of one command has its `client_id` as `transfer_group`. */
export function postTransfer(
  context: CommandContext,
  { key, from_bin_id, to_bin_id, qty, outboundDetails, inboundDetails, ...details }: TransferInput,
): [outbound: Movement, inbound: Movement] {
  const common = {
    product_id: getLedgerBin(context.rows, from_bin_id).product_id,
    ...details,
    transfer_group: context.clientId,
  };
  // Parts that a count found in the destination had left the source by then.
  const arrivalTime = locateMovement(context, { ...inboundDetails, bin_id: to_bin_id }).time;
  const departureTime = getEarlierTimestamp(arrivalTime, outboundDetails?.occurred_at ?? context.occurredAt);
  const outbound = postMovement(context, {
    ...common,
    ...outboundDetails,
    // A leg that cancels another cannot precede it, or a count between the two would absorb it.
    occurred_at: getLaterTimestamp(departureTime, outboundDetails?.notBefore ?? null),
    key: `${key}:out`,
    type: 'transfer_out',
    bin_id: from_bin_id,
    qty_delta: -qty,
  });
  const inbound = postMovement(context, {
    ...common,
    ...inboundDetails,
    key: `${key}:in`,
    type: 'transfer_in',
    bin_id: to_bin_id,
    qty_delta: qty,
  });
  return [linkLeg(context, outbound, inbound), linkLeg(context, inbound, outbound)];
}
