import type { CommandDefinition } from '../../decision/definition';
import { requireText } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { describeProduct } from '../../rows/descriptions';
import type { RowReader } from '../../rows/row-store';
import { ADJUSTMENT_TYPES, type Movement } from '../../rows/stock';

export const MISSING_REVIEW_NOTE_MESSAGE = 'Say what you found';

export interface ReviewMovementPayload {
  movement_id: string;
  note: string;
}

export function isAdjustment({ type }: Pick<Movement, 'type'>): boolean {
  return ADJUSTMENT_TYPES.includes(type);
}

/** Every movement of a count line belongs to the counter, also one that another member's late entry posted. */
export function getAdjusterId(rows: RowReader, { count_line_id, member_id }: Movement): string {
  const countLine = count_line_id === null ? undefined : rows.getRow('count_lines', count_line_id);
  return countLine?.member_id ?? member_id;
}

/** A manager may review their own adjustment only when they are the one active manager. */
export function validateReviewer(
  rows: RowReader,
  movement: Movement,
  reviewerId: string,
): string | undefined {
  if (getAdjusterId(rows, movement) !== reviewerId) return undefined;
  const hasOtherManager = rows
    .findRows('members', { role: 'manager' })
    .some(({ id, active }) => active && id !== reviewerId);
  return hasOtherManager ? 'Another manager must review this' : undefined;
}

/** Records that a manager looked into an adjustment. It changes neither stock nor the score. */
export const reviewMovement: CommandDefinition<ReviewMovementPayload> = {
  access: 'manager',
  needsConnection: true,

  decide({ movement_id, note }, context) {
    const { rows } = context;
    const movement = rows.getRow('movements', movement_id);
    const existingReview = rows.getRow('movement_reviews', movement_id);
    if (!movement) throw new Rejection('not_found', 'That movement was not found');
    if (!isAdjustment(movement)) throw new Rejection('invalid', 'Only an adjustment can be marked reviewed');
    if (existingReview) throw new Rejection('conflict', 'That adjustment has already been reviewed');
    const reviewerError = validateReviewer(rows, movement, context.actor.memberId);
    if (reviewerError) throw new Rejection('forbidden', reviewerError);
    rows.putRow('movement_reviews', {
      id: movement.id,
      note: requireText(note, MISSING_REVIEW_NOTE_MESSAGE),
      member_id: context.actor.memberId,
      reviewed_at: context.receivedAt,
    });
  },

  describe: ({ movement_id }, rows) =>
    `Review an adjustment of ${describeProduct(rows, rows.getRow('movements', movement_id)?.product_id ?? '')}`,
};
