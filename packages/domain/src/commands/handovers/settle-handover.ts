import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireMovement } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { MISTAKE_REASON } from '../../ledger/paper-entries';
import { postMovement } from '../../ledger/post-movement';
import { trimToNull } from '../../primitives/text';
import type { Timestamp } from '../../primitives/time';
import { describeLocation } from '../../rows/descriptions';
import type { MissingLine, Settlement } from '../../rows/handovers';
import { reduceReceivedQuantity } from '../corrections/reduce-received-quantity';
import { refillRequests } from '../corrections/request-arrivals';
import { getPairedMovement } from '../corrections/reverse-movement';
import { cancelTransferLegs } from '../corrections/undo-transfer';
import { calculateMissingQuantity } from './handover-lines';

export interface SettleHandoverPayload {
  handover_id: string;
  /** The `answered_at` that the manager saw, so that a changed answer is not settled unread. */
  seen_answered_at: Timestamp;
  settlement: Settlement;
  note?: string | null;
}

/** The source's technicians read these movements, so their note says nothing of the recipient. */
const MOVEMENT_NOTE = 'Handed over, but did not arrive';

function takeBackLine(context: CommandContext, line: MissingLine, isLost: boolean): void {
  const { rows } = context;
  const inbound = requireMovement(rows.getRow('movements', line.movement_id));
  const outbound = requireMovement(getPairedMovement(rows, inbound));
  const qty = calculateMissingQuantity(rows, inbound, line.qty_received);
  if (qty === 0) return;
  const { product_id, order_line_id } = inbound;
  const [, returned] = cancelTransferLegs(context, outbound, inbound, {
    qty,
    product_id,
    note: MOVEMENT_NOTE,
  });
  if (order_line_id !== null)
    reduceReceivedQuantity(context, order_line_id, { qty, product_id, reason: MISTAKE_REASON });
  refillRequests(context, inbound);
  if (!isLost) return;
  // Dated with the returned leg, so that the two cancel in every count of the source.
  postMovement(context, {
    key: `lost:${outbound.id}`,
    type: 'adjust',
    bin_id: returned.bin_id,
    qty_delta: -returned.qty_delta,
    unit_cost: returned.unit_cost,
    occurred_at: returned.occurred_at,
    notBefore: returned.occurred_at,
    reason: 'lost',
    note: MOVEMENT_NOTE,
  });
}

/**
 * Ends an "I did not get this". Unless the parts arrived after all, they leave the recipient's books at no cost to its
 * score, and their order line reopens. They go back to the source, which records the loss if they are `lost`.
 */
export const settleHandover: CommandDefinition<SettleHandoverPayload> = {
  access: 'manager',
  needsConnection: true,

  decide({ handover_id, seen_answered_at, settlement, note }, context) {
    const { rows, actor, receivedAt } = context;
    const answer = rows.getRow('handover_answers', handover_id);
    if (!answer) throw new Rejection('not_found', 'That handover was not found');
    if (answer.settlement) throw new Rejection('conflict', 'This handover has already been settled');
    if (answer.closed_at !== null || answer.answered_at !== seen_answered_at) {
      throw new Rejection('conflict', 'The technician has just changed their answer. Check it again.');
    }
    if (settlement !== 'arrived')
      mapLines(answer.missing_lines, (line) => takeBackLine(context, line, settlement === 'lost'));
    rows.putRow('handover_answers', {
      ...answer,
      settlement,
      settled_by: actor.memberId,
      settlement_note: trimToNull(note),
      closed_at: receivedAt,
    });
  },

  describe: ({ handover_id }, rows) =>
    `Settle a handover to ${describeLocation(rows, rows.getRow('handover_answers', handover_id)?.location_id ?? '')}`,
};
