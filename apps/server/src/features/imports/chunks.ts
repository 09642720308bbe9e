import type { PlanStep } from '@fti/domain/imports/plan';

/** A chunk holds the organization's write lock, so this bounds how long a push waits for it. */
export const ROWS_PER_CHUNK = 200;
/** The bin, and the order, order line and movement of its opening stock. */
const ROWS_PER_BIN_STEP = 4;

/** Splits `steps`, in order, into lists that each write at most about `ROWS_PER_CHUNK` rows. */
export function splitIntoChunks(steps: PlanStep[]): PlanStep[][] {
  const chunks: PlanStep[][] = [];
  let chunk: PlanStep[] = [];
  let rowCount = 0;
  for (const step of steps) {
    chunk.push(step);
    rowCount += 'command' in step ? 1 : ROWS_PER_BIN_STEP;
    if (rowCount >= ROWS_PER_CHUNK) {
      chunks.push(chunk);
      chunk = [];
      rowCount = 0;
    }
  }
  if (chunk.length > 0) chunks.push(chunk);
  return chunks;
}
