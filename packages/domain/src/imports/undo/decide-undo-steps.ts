import type { RowReader, RowStore } from '../../rows/row-store';
import type { ImportProblem } from '../../wire/imports';
import { ChunkDecider, type ChunkOptions } from '../chunk-decider';
import type { JournalEntry } from '../journal';
import { leaveRow, type Reversal } from './reversal';
import { reverseEntry } from './reverse-entry';

/** One entry of an import's journal to take back. An undo goes through the journal from its end. */
export interface UndoStep {
  entry: JournalEntry;
  /** The problems that the preview has listed for it. */
  listed_problems: string[];
}

export interface UndoDecision {
  changes: RowStore;
  /** What was done for each step. */
  outcomes: { entry: JournalEntry; reversal: Reversal }[];
  /** The problems that the preview has not listed. */
  rejections: ImportProblem[];
}

/** Decides a chunk of an undo as ordinary commands. The preview and the job both call it, on the rows of their time. */
export function decideUndoSteps(
  steps: readonly UndoStep[],
  baseRows: RowReader,
  options: ChunkOptions,
): UndoDecision {
  const decider = new ChunkDecider(baseRows, options);
  const rejections: ImportProblem[] = [];
  const outcomes = steps.map(({ entry, listed_problems }) => {
    const plannedReversal = reverseEntry(decider.rows, entry);
    const message = decider.applyCommands(plannedReversal.commands);
    const reversal = message === undefined ? plannedReversal : leaveRow(message);
    for (const detail of reversal.problems) {
      if (!listed_problems.includes(detail))
        rejections.push({ row: entry.row, title: entry.title, detail, is_skipped: false });
    }
    return { entry, reversal };
  });
  return { changes: decider.rows.changes, outcomes, rejections };
}
