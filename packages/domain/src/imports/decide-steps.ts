import type { Actor } from '../commands/definition';
import { decideCommand, type CommandBody } from '../commands/registry';
import { deriveId } from '../ids';
import { RowOverlay } from '../rows/row-overlay';
import type { RowReader, RowStore } from '../rows/row-store';
import type { Timestamp } from '../time';
import type { ImportProblem } from '../wire/imports';
import type { PlanStep } from './plan';

interface StepGroup {
  command: CommandBody;
  steps: PlanStep[];
}

function buildCommand(step: PlanStep): CommandBody {
  return 'command' in step
    ? step.command
    : { kind: 'set_bins', location_id: step.location_id, lines: [step.settings] };
}

/** Joins the adjacent bins of a location into one command. */
function groupSteps(steps: readonly PlanStep[]): StepGroup[] {
  const groups: StepGroup[] = [];
  for (const step of steps) {
    const group = groups.at(-1);
    if (
      'settings' in step &&
      group?.command.kind === 'set_bins' &&
      group.command.location_id === step.location_id
    ) {
      group.command.lines.push(step.settings);
      group.steps.push(step);
    } else {
      groups.push({ command: buildCommand(step), steps: [step] });
    }
  }
  return groups;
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

  for (const group of groupSteps(steps)) {
    if (group.steps.length > 1 && applyCommand(group.command) === undefined) continue;
    // A rejected group is applied step by step, so that one bin does not take the others with it.
    for (const step of group.steps) {
      const detail = applyCommand(buildCommand(step));
      if (detail !== undefined)
        rejections.push({ row: step.row, title: step.title, detail, is_skipped: true });
    }
  }
  return { changes: rows.changes, rejections };
}
