import { decideCommand, type CommandBody } from '../commands/registry';
import type { Actor } from '../decision/context';
import { deriveId } from '../primitives/ids';
import type { Timestamp } from '../primitives/time';
import { RowOverlay } from '../rows/row-overlay';
import type { RowReader, RowStore } from '../rows/row-store';
import type { ImportProblem } from '../wire/imports';
import { MultiMap } from './multi-map';
import type { BinStep, PlanStep } from './plan';

function buildSetBins(locationId: string, steps: readonly BinStep[]): CommandBody {
  return { kind: 'set_bins', location_id: locationId, lines: steps.map((step) => step.settings) };
}

/** Reads both rows before testing either, so that the server loads a whole chunk's in one round. */
function hasBinParents(rows: RowReader, step: BinStep): boolean {
  const location = rows.getRow('locations', step.location_id);
  const product = rows.getRow('products', step.settings.product_id);
  return location !== undefined && product !== undefined;
}

/**
 * Decides a chunk of a plan as ordinary commands. `chunkId` must be unique to the chunk, because the commands'
 * ids derive from it. A step is rejected only if the data has changed since the plan was made.
 */
export function decideSteps(
  steps: readonly PlanStep[],
  baseRows: RowReader,
  { chunkId, actor, now }: { chunkId: string; actor: Actor; now: Timestamp },
): { changes: RowStore; rejections: ImportProblem[] } {
  const rows = new RowOverlay(baseRows);
  const rejections: ImportProblem[] = [];
  let commandCount = 0;

  /** Returns the rejection's message, or undefined if the command applied. */
  function applyCommand(body: CommandBody): string | undefined {
    const command = { ...body, client_id: deriveId(chunkId, commandCount++), occurred_at: now };
    const decision = decideCommand(command, rows, {
      actor,
      occurredAt: now,
      receivedAt: now,
      isPrediction: false,
    });
    if (!decision.rejection) rows.changes.putAllRows(decision.changes);
    return decision.rejection?.message;
  }

  function rejectStep({ row, title }: PlanStep, detail: string): void {
    rejections.push({ row, title, detail, is_skipped: true });
  }

  function applyStep(step: PlanStep, command: CommandBody): void {
    const message = applyCommand(command);
    if (message !== undefined) rejectStep(step, message);
  }

  const binSteps = new MultiMap<BinStep>();
  for (const step of steps) {
    if ('command' in step) applyStep(step, step.command);
    else if (hasBinParents(rows, step)) binSteps.addValue(step.location_id, step);
    else rejectStep(step, 'Its part or location could not be created');
  }
  for (const [locationId, locationSteps] of binSteps.listEntries()) {
    if (applyCommand(buildSetBins(locationId, locationSteps)) === undefined) continue;
    // After a rejection each bin is set alone, so that one does not take the others with it.
    for (const step of locationSteps) applyStep(step, buildSetBins(locationId, [step]));
  }
  return { changes: rows.changes, rejections };
}
