import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { findAccessibleRow, mapLines, requireDistinctLines, requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { trimToNull } from '../../primitives/text';
import { describeLocation } from '../../rows/descriptions';
import type { HandoverAnswer, MissingLine } from '../../rows/handovers';
import {
  calculateMissingQuantity,
  deriveHandoverId,
  isHandoverMovement,
  type HandoverMovement,
} from './handover-lines';

export interface ReceivedLine {
  /** A `transfer_in` movement of the handover. */
  movement_id: string;
  /** What arrived, in the movement's unit. */
  qty_received: number;
}

export interface AnswerHandoverPayload {
  /** Any `transfer_in` movement of the handover. */
  movement_id: string;
  /** The lines that did not arrive in full. None confirms the handover. */
  lines: ReceivedLine[];
  note?: string | null;
}

/** An unknown movement and one in an unassigned location get the same rejection. */
function requireHandoverMovement(context: CommandContext, movementId: string): HandoverMovement {
  const movement = findAccessibleRow(context, 'movements', movementId);
  if (!movement)
    throw new Rejection('location_unavailable', 'That handover is not for a location assigned to you');
  if (!isHandoverMovement(movement)) throw new Rejection('invalid', 'That movement is not a handover');
  return movement;
}

/** An answer takes the handover off its recipients' Home, so neither its sender nor any other manager may give one. */
function requireRecipient(
  { rows, actor }: CommandContext,
  { location_id, member_id }: HandoverMovement,
): void {
  const isAssigned = rows.getRow('locations', location_id)?.assigned_member_ids.includes(actor.memberId);
  if (member_id === actor.memberId || !(isAssigned || actor.isAssignmentWaived)) {
    throw new Rejection('forbidden', 'Only the person who was handed these parts can answer for them');
  }
}

function buildMissingLine(context: CommandContext, handoverId: string, line: ReceivedLine): MissingLine {
  requireQuantity(line.qty_received, 'nonNegative');
  const movement = requireHandoverMovement(context, line.movement_id);
  if (deriveHandoverId(movement) !== handoverId)
    throw new Rejection('invalid', 'That part is not in this handover');
  return {
    movement_id: movement.id,
    product_id: movement.product_id,
    qty_received: line.qty_received,
    qty_missing: calculateMissingQuantity(context.rows, movement, line.qty_received),
    unit_cost: movement.unit_cost,
  };
}

/** A member replaces their own answer, but only adds to a colleague's. */
function listKeptLines(
  { actor }: CommandContext,
  earlier: HandoverAnswer | undefined,
  lines: MissingLine[],
): MissingLine[] {
  if (!earlier || earlier.member_id === actor.memberId) return [];
  const movementIds = new Set(lines.map((line) => line.movement_id));
  return earlier.missing_lines.filter((line) => !movementIds.has(line.movement_id));
}

/** Says whether stock that somebody else moved into the member's location has arrived. It moves no stock. */
export const answerHandover: CommandDefinition<AnswerHandoverPayload> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    const { rows, actor, occurredAt, receivedAt } = context;
    const movement = requireHandoverMovement(context, command.movement_id);
    requireRecipient(context, movement);
    requireDistinctLines(command.lines, 'movement_id', 'List each part only once');
    const id = deriveHandoverId(movement);
    const earlierAnswer = rows.getRow('handover_answers', id);
    const lines = mapLines(command.lines, (line) => buildMissingLine(context, id, line)).filter(
      ({ qty_missing }) => qty_missing > 0,
    );
    const keptLines = listKeptLines(context, earlierAnswer, lines);
    if (lines.length === 0 && (keptLines.length > 0 || earlierAnswer?.settlement)) return;
    if (earlierAnswer?.settlement)
      throw new Rejection('conflict', 'A manager has already settled this handover');
    rows.putRow('handover_answers', {
      id,
      location_id: movement.location_id,
      source_location_id: movement.paired_location_id,
      sender_id: movement.member_id,
      handed_over_at: movement.occurred_at,
      member_id: actor.memberId,
      answered_at: occurredAt,
      missing_lines: [...keptLines, ...lines],
      note: trimToNull(command.note),
      settlement: null,
      settled_by: null,
      settlement_note: null,
      closed_at: lines.length === 0 ? receivedAt : null,
    });
  },

  describe({ movement_id, lines }, rows) {
    const locationName = describeLocation(rows, rows.getRow('movements', movement_id)?.location_id ?? '');
    return `${lines.length === 0 ? 'Confirm' : 'Report parts missing from'} a handover to ${locationName}`;
  },
};
