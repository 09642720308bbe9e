import type { PlanStep } from '@fti/domain/imports/plan';
import type { UndoStep } from '@fti/domain/imports/undo/decide-undo-steps';

/** A chunk holds the organization's write lock, so this bounds how long a push waits for it. */
export const ROWS_PER_CHUNK = 500;
/** The bin, and the order, order line and movement of its opening stock. */
const ROWS_PER_BIN_STEP = 4;

function estimateRowCount(step: PlanStep | UndoStep): number {
  if (!('entry' in step)) return 'command' in step ? 1 : ROWS_PER_BIN_STEP;
  const { table } = step.entry;
  // Archiving a location or a supplier reads all of its bins or parts.
  if (table === 'locations' || table === 'suppliers') return ROWS_PER_CHUNK;
  return table === 'bins' ? ROWS_PER_BIN_STEP : 1;
}

/** Splits `steps`, in order, into lists that each write at most about `ROWS_PER_CHUNK` rows. */
export function splitIntoChunks<Step extends PlanStep | UndoStep>(steps: Step[]): Step[][] {
  const chunks: Step[][] = [];
  let chunk: Step[] = [];
  let rowCount = 0;
  for (const step of steps) {
    chunk.push(step);
    rowCount += estimateRowCount(step);
    if (rowCount >= ROWS_PER_CHUNK) {
      chunks.push(chunk);
      chunk = [];
      rowCount = 0;
    }
  }
  if (chunk.length > 0) chunks.push(chunk);
  return chunks;
}
