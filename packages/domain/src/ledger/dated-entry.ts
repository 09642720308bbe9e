import type { RowReader } from '../rows/row-store';
import { ALREADY_COUNTED_REASON, type Movement } from '../rows/stock';

/**
 * Returns the entry that says when the parts of `movement` moved. That is `movement` itself, unless
 * `answer_count_question` has since moved it before a count.
 */
export function getDatedEntry(rows: RowReader, movement: Movement): Movement {
  const earlierEntry = rows
    .findRows('movements', { offsets_movement_id: movement.id })
    .find(
      ({ reason, occurred_at }) => reason === ALREADY_COUNTED_REASON && occurred_at < movement.occurred_at,
    );
  return earlierEntry ? getDatedEntry(rows, earlierEntry) : movement;
}
