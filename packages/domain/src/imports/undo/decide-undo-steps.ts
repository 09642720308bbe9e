import { createCommandContext } from '../../commands/command-context';
import type { CommandContext } from '../../decision/context';
import { Rejection } from '../../decision/rejection';
import { RowOverlay } from '../../rows/row-overlay';
import type { RowReader, RowStore } from '../../rows/row-store';
import type { ImportProblem } from '../../wire/imports';
import { toDecisionOptions, type ChunkOptions } from '../chunk-options';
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

/** Applies all of `reversal`, or none of it if it is rejected. Returns what was done. */
function applyReversal(context: CommandContext, reversal: Reversal): Reversal {
  if (!reversal.apply) return reversal;
  const rows = new RowOverlay(context.rows);
  try {
    reversal.apply({ ...context, rows });
  } catch (error) {
    if (error instanceof Rejection) return leaveRow(error.message);
    throw error;
  }
  context.rows.changes.putAllRows(rows.changes);
  return reversal;
}

/** Decides a chunk of an undo as one command. The preview and the job both call it, on the rows of their time. */
export function decideUndoSteps(
  steps: readonly UndoStep[],
  baseRows: RowReader,
  options: ChunkOptions,
): UndoDecision {
  const envelope = { client_id: options.chunkId, occurred_at: options.now };
  const context = createCommandContext(envelope, new RowOverlay(baseRows), toDecisionOptions(options));
  const rejections: ImportProblem[] = [];
  const outcomes = steps.map(({ entry, listed_problems }) => {
    const reversal = applyReversal(context, reverseEntry(context.rows, entry));
    for (const detail of reversal.problems) {
      if (!listed_problems.includes(detail))
        rejections.push({ row: entry.row, title: entry.title, detail, is_skipped: false });
    }
    return { entry, reversal };
  });
  return { changes: context.rows.changes, outcomes, rejections };
}
