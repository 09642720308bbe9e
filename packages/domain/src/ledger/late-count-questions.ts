import { groupByKey, type Group } from '../primitives/group-by-key';
import { compareTimestamps } from '../primitives/time';
import { getCurrentRow } from '../rows/current-row';
import type { RowReader } from '../rows/row-store';
import type { Movement } from '../rows/stock';
import { getCurrentBin } from './bin-links';
import { isReplacementLeg, listBinQuestions, type CountQuestion } from './count-questions';
import { getDatedEntry } from './dated-entry';
import { MISTAKE_REASON } from './paper-entries';

// A form can ask only about the counts that its device holds. These questions are about the others, once both the
// count and the movement have synced. They derive from the rows alone, so arrival order does not matter.

export interface LateCountQuestion extends CountQuestion {
  countLineId: string;
  recordedMovements: Group<Movement>;
}

/** Returns the question about the latest count that may have found `movements`, which share a command, a time and a bin. */
function findQuestion(
  rows: RowReader,
  movements: Group<Movement>,
  rejectedMovements: Movement[],
): LateCountQuestion | undefined {
  const [{ id, bin_id, uncounted_until }] = movements;
  const bin = getCurrentBin(rows, bin_id);
  const opposites = movements.flatMap((movement) =>
    rows.findRows('movements', { reverses_movement_id: movement.id }),
  );
  const [question] = listBinQuestions(rows, [...movements, ...opposites], bin, {
    draftEntries: [],
    rejectedMovements,
  });
  const countLineId = question?.count.count_line_id;
  // A count that is still open has changed no stock.
  if (!question || !countLineId || question.count.counted_at <= (uncounted_until ?? '')) return undefined;
  const count = bin.count_variances.find((copy) => copy.count_line_id === countLineId);
  if (!count || count.answered_movement_ids?.includes(id)) return undefined;
  return { ...question, countLineId, recordedMovements: movements };
}

function canBeAsked(rows: RowReader, movement: Movement): boolean {
  return (
    movement.uncounted_until !== null &&
    movement.reason !== MISTAKE_REASON &&
    (getCurrentRow(rows, 'bins', movement.bin_id)?.count_variances.length ?? 0) > 0 &&
    !isReplacementLeg(rows, movement) &&
    getDatedEntry(rows, movement) === movement
  );
}

/** Returns the open questions about `movements` for the member who recorded or counted, by command, oldest first. */
export function listLateCountQuestions(
  rows: RowReader,
  movements: readonly Movement[],
  memberId: string,
  rejectedMovements: Movement[] = [],
): Group<LateCountQuestion>[] {
  const candidates = movements
    .filter((movement) => canBeAsked(rows, movement))
    .sort(
      (left, right) =>
        compareTimestamps(left.occurred_at, right.occurred_at) || (left.id < right.id ? -1 : 1),
    );
  const questions = groupByKey(
    candidates,
    ({ client_id, bin_id, occurred_at }) => `${client_id} ${bin_id} ${occurred_at}`,
  )
    .flatMap((binMovements) => findQuestion(rows, binMovements, rejectedMovements) ?? [])
    .filter(({ countLineId, recordedMovements: [movement] }) =>
      [movement, rows.getRow('count_lines', countLineId)].some((row) => row?.member_id === memberId),
    );
  return groupByKey(questions, ({ recordedMovements: [movement] }) => movement.client_id);
}
