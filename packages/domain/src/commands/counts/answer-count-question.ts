import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { findAccessibleRow, requireDistinctLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { getCurrentBin } from '../../ledger/bin-links';
import { updateCountVariances } from '../../ledger/count-variances';
import { getDatedEntry } from '../../ledger/dated-entry';
import { postMovement, type MovementInput } from '../../ledger/post-movement';
import { deriveId } from '../../primitives/ids';
import type { CountReference } from '../../rows/counts';
import { getCurrentRow } from '../../rows/current-row';
import { describeProduct } from '../../rows/descriptions';
import { ALREADY_COUNTED_REASON, type Movement } from '../../rows/stock';
import { getUnreversedQuantity } from '../corrections/opposite-movement';

export interface AnswerCountQuestionPayload {
  count_line_id: string;
  /** The movements of one bin that were recorded after the count. */
  lines: { movement_id: string }[];
  was_counted: boolean;
}

type Count = Pick<CountReference, 'bin_id' | 'counted_at'>;

/** Returns a movement and the count before it. A device may hold only the bin's copy of the count's line. */
function requireCountedPair(context: CommandContext, movementId: string, lineId: string): [Movement, Count] {
  const { rows } = context;
  const movement = findAccessibleRow(context, 'movements', movementId);
  if (!movement) throw new Rejection('not_found', 'That stock change is not in a location assigned to you');
  const bin = getCurrentBin(rows, movement.bin_id);
  const count =
    rows.getRow('count_lines', lineId) ?? bin.count_variances.find((copy) => copy.count_line_id === lineId);
  const isSameBin = count && getCurrentRow(rows, 'bins', count.bin_id)?.id === bin.id;
  if (!isSameBin || count.counted_at >= movement.occurred_at || movement.uncounted_until === null)
    throw new Rejection('invalid', 'That count cannot have found this stock change');
  return [movement, count];
}

/** Returns the transfer pair that cancels what stands of `movement` at its own time, and repeats it before `count`. */
function buildRedatingLegs(
  { rows, clientId }: CommandContext,
  movement: Movement,
  count: Count,
): MovementInput[] {
  const qtyDelta = Math.sign(movement.qty_delta) * getUnreversedQuantity(rows, movement);
  // Two people can answer one question.
  if (qtyDelta === 0 || getDatedEntry(rows, movement) !== movement) return [];
  const buildLeg = (qty_delta: number): Omit<MovementInput, 'bin_id'> => ({
    key: `${movement.id}:${qty_delta}`,
    type: qty_delta > 0 ? 'transfer_in' : 'transfer_out',
    product_id: movement.product_id,
    qty_delta,
    unit_cost: movement.unit_cost,
    reason: ALREADY_COUNTED_REASON,
    transfer_group: deriveId(clientId, movement.id),
    offsets_movement_id: movement.id,
  });
  const { bin_id, occurred_at, uncounted_until } = movement;
  return [
    { ...buildLeg(-qtyDelta), bin_id, occurred_at },
    { ...buildLeg(qtyDelta), bin_id: count.bin_id, occurred_at: count.counted_at, uncounted_until },
  ];
}

/** Answers "Was this already in the count?" for movements that were recorded without that question. */
export const answerCountQuestion: CommandDefinition<AnswerCountQuestionPayload> = {
  access: 'member',
  needsConnection: false,
  decide({ count_line_id, lines, was_counted }, context) {
    requireDistinctLines(lines, 'movement_id', 'An answer can list each stock change only once');
    const pairs = lines.map(({ movement_id }) => requireCountedPair(context, movement_id, count_line_id));
    for (const [{ id, bin_id }] of pairs) {
      updateCountVariances(context.rows, bin_id, (counts) =>
        counts.map((count) =>
          count.count_line_id === count_line_id
            ? { ...count, answered_movement_ids: [...new Set([...(count.answered_movement_ids ?? []), id])] }
            : count,
        ),
      );
    }
    if (!was_counted) return;
    const legs = pairs.flatMap(([movement, count]) => buildRedatingLegs(context, movement, count));
    // Stock arrives before it leaves.
    for (const leg of legs.sort((left, right) => right.qty_delta - left.qty_delta))
      postMovement(context, leg);
  },
  describe({ lines: [line], was_counted }, rows) {
    const productId = rows.getRow('movements', line?.movement_id ?? '')?.product_id ?? '';
    return `Say that a count ${was_counted ? 'had' : 'had not'} found a change of ${describeProduct(rows, productId)}`;
  },
};
