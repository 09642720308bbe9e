import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { findAccessibleRow, mapLines, requireLines, requireValid } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { postTransfer, type LegDetails } from '../../ledger/post-transfer';
import { formatCount } from '../../primitives/text';
import type { Movement } from '../../rows/stock';
import { convertUnitCost } from '../../rows/unit-conversion';
import { reopenRequests } from '../orders/request-fills';
import { buildOppositeDetails, getUnreversedQuantity } from './opposite-movement';
import { refillRequests } from './request-arrivals';
import { validateReversible } from './reverse-movement';

export interface UndoTransferPayload {
  /** The `client_id` of the transfer. */
  transfer_id: string;
  /** Its `transfer_out` movements. */
  movement_ids: string[];
}

/** An unknown transfer and one with a leg in an unassigned location get the same rejection. */
function requireLegs(
  context: CommandContext,
  transferId: string,
  movementId: string,
): [outbound: Movement, inbound: Movement] {
  const { actor } = context;
  const outbound = findAccessibleRow(context, 'movements', movementId);
  const inbound =
    outbound?.paired_movement_id && findAccessibleRow(context, 'movements', outbound.paired_movement_id);
  if (!inbound) {
    throw new Rejection('location_unavailable', 'That transfer is not between locations assigned to you');
  }
  if (
    outbound.client_id !== transferId ||
    outbound.type !== 'transfer_out' ||
    outbound.order_line_id !== null
  ) {
    throw new Rejection('invalid', 'That movement is not a line of this transfer');
  }
  if (outbound.member_id !== actor.memberId && actor.role !== 'manager') {
    throw new Rejection('forbidden', 'Only the person who made a transfer, or a manager, can undo it');
  }
  return [outbound, inbound];
}

/** Cancels `qty` of a transfer pair, in the unit of `product_id`, and returns the new pair. */
export function cancelTransferLegs(
  context: CommandContext,
  outbound: Movement,
  inbound: Movement,
  details: { qty: number; product_id: string; note?: string | null },
): [outbound: Movement, inbound: Movement] {
  const { rows } = context;
  // No parts moved. Cancelling each leg at its own time is right for every count since, open ones included.
  const buildLegDetails = (leg: Movement): LegDetails => ({
    ...buildOppositeDetails(context, leg),
    occurred_at: leg.occurred_at,
    unit_cost: convertUnitCost(rows, leg.unit_cost, leg.product_id, details.product_id),
  });
  const legs = postTransfer(context, {
    ...details,
    key: outbound.id,
    from_bin_id: inbound.bin_id,
    to_bin_id: outbound.bin_id,
    order_line_id: outbound.order_line_id,
    reason: 'mistake',
    outboundDetails: buildLegDetails(inbound),
    inboundDetails: buildLegDetails(outbound),
  });
  reopenRequests(context, inbound, getUnreversedQuantity(rows, inbound));
  return legs;
}

function undoLegs(context: CommandContext, outbound: Movement, inbound: Movement): void {
  requireValid(validateReversible(context.rows, outbound));
  const qty = getUnreversedQuantity(context.rows, outbound);
  cancelTransferLegs(context, outbound, inbound, { qty, product_id: outbound.product_id });
  refillRequests(context, inbound);
}

/** Cancels a transfer that was entered by mistake. Unlike a reversal, a technician can queue it. */
export const undoTransfer: CommandDefinition<UndoTransferPayload> = {
  access: 'member',
  needsConnection: false,

  decide({ transfer_id, movement_ids }, context) {
    requireLines(movement_ids, 'That transfer was not recorded, so there is nothing to undo');
    mapLines(movement_ids, (movementId) =>
      undoLegs(context, ...requireLegs(context, transfer_id, movementId)),
    );
  },

  describe: ({ movement_ids }) => `Undo a transfer of ${formatCount(movement_ids.length, 'part')}`,
};
