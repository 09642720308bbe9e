import type { CommandContext } from '../decision/context';
import type { Movement } from '../rows/stock';
import { postMovement, type MovementInput } from './post-movement';

/** The fields that may differ between the two legs. */
export type LegDetails = Pick<
  MovementInput,
  'unit_cost' | 'occurred_at' | 'already_counted_line_ids' | 'reverses_movement_id'
>;

interface TransferInput extends Pick<MovementInput, 'key' | 'reason' | 'note' | 'order_line_id'> {
  from_bin_id: string;
  to_bin_id: string;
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
  const common = { ...details, transfer_group: context.clientId };
  const outbound = postMovement(context, {
    ...common,
    ...outboundDetails,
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
