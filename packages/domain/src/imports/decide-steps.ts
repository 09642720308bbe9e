import type { DecisionOptions } from '../commands/command-context';
import { decideCommand, type Command, type CommandBody, type Decision } from '../commands/registry';
import { findProductBins } from '../ledger/bins';
import { deriveId } from '../primitives/ids';
import { RowOverlay } from '../rows/row-overlay';
import type { RowReader, RowStore } from '../rows/row-store';
import type { ImportProblem } from '../wire/imports';
import { toDecisionOptions, type ChunkOptions } from './chunk-options';
import { listJournalEntries, readCommandSubject, type JournalEntry, type JournalSubject } from './journal';
import { MultiMap } from './multi-map';
import type { BinStep, PlanStep } from './plan';

/** Decides each of `commands` on top of those before it, and stops at the first rejection. */
function decideCommands(
  commands: readonly Command[],
  baseRows: RowReader,
  options: DecisionOptions,
): Decision {
  const rows = new RowOverlay(baseRows);
  for (const command of commands) {
    const decision = decideCommand(command, rows, options);
    if (decision.rejection || commands.length === 1) return decision;
    rows.changes.putAllRows(decision.changes);
  }
  return { changes: rows.changes };
}

function buildBinCommands(locationId: string, steps: readonly BinStep[]): CommandBody[] {
  const listMoves = (field: 'moved_bin' | 'undone_bin'): CommandBody[] =>
    steps.flatMap(({ [field]: bin, settings }) =>
      bin ? { kind: 'move_bin', bin_id: bin.id, code: settings.code } : [],
    );
  const lines = steps.map(({ settings, undone_bin }) => ({
    ...settings,
    code: (undone_bin ?? settings).code,
  }));
  return [
    ...listMoves('moved_bin'),
    { kind: 'set_bins', location_id: locationId, lines },
    ...listMoves('undone_bin'),
  ];
}

function readBinSubject(rows: RowReader, { location_id, settings }: BinStep, code: string): JournalSubject {
  const bins = findProductBins(rows, location_id, settings.product_id);
  return { table: 'bins', value: bins.find((bin) => bin.code === code) };
}

/** Reads every row before testing any, so that the server loads a whole chunk's in one round. */
function validateBinStep(rows: RowReader, step: BinStep): string | undefined {
  const { location_id, settings, moved_bin, other_shelf_codes } = step;
  const location = rows.getRow('locations', location_id);
  const product = rows.getRow('products', settings.product_id);
  const bins = findProductBins(rows, location_id, settings.product_id).filter((bin) => !bin.archived);
  if (!location || !product) return 'Its part or location could not be created';
  if (product.archived || location.archived)
    return 'Its part or location was archived, merged or given another unit';
  const unexpectedBin = bins.find(({ code }) =>
    code === settings.code ? moved_bin : other_shelf_codes?.includes(code) === false,
  );
  return unexpectedBin && `${location.name} now holds this part on ${unexpectedBin.code}`;
}

/**
 * Decides a chunk of a plan as ordinary commands, and returns with their changes the journal that can undo them. A
 * step is rejected only if the data has changed since the plan was made.
 */
export function decideSteps(
  steps: readonly PlanStep[],
  baseRows: RowReader,
  options: ChunkOptions,
): { changes: RowStore; rejections: ImportProblem[]; journal: JournalEntry[] } {
  const rows = new RowOverlay(baseRows);
  const rejections: ImportProblem[] = [];
  const journal: JournalEntry[] = [];
  let commandCount = 0;

  /** Applies all of `bodies`, or none. Returns the rejection's message, or undefined if they applied. */
  function applyCommands(bodies: readonly CommandBody[]): string | undefined {
    const commands = bodies.map((body) => ({
      client_id: deriveId(options.chunkId, commandCount++),
      occurred_at: options.now,
      ...body,
    }));
    const decision = decideCommands(commands, rows, toDecisionOptions(options));
    if (!decision.rejection) rows.changes.putAllRows(decision.changes);
    return decision.rejection?.message;
  }

  function applyCommandStep(step: PlanStep, command: CommandBody): string | undefined {
    const before = readCommandSubject(rows, command);
    const message = applyCommands([command]);
    if (message === undefined)
      journal.push(...listJournalEntries(step, before, readCommandSubject(rows, command)));
    return message;
  }

  function applyBinSteps(locationId: string, binSteps: readonly BinStep[]): string | undefined {
    const message = applyCommands(buildBinCommands(locationId, binSteps));
    if (message !== undefined) return message;
    for (const step of binSteps) {
      // A plan has one step for a bin, so `baseRows` still has it as it was.
      const before = readBinSubject(baseRows, step, step.moved_bin?.code ?? step.settings.code);
      journal.push(...listJournalEntries(step, before, readBinSubject(rows, step, step.settings.code)));
    }
    return undefined;
  }

  function recordOutcome({ row, title }: PlanStep, message: string | undefined): void {
    if (message !== undefined) rejections.push({ row, title, detail: message, is_skipped: true });
  }

  const stepsByLocation = new MultiMap<BinStep>();
  for (const step of steps) {
    const message = 'command' in step ? applyCommandStep(step, step.command) : validateBinStep(rows, step);
    recordOutcome(step, message);
    if ('settings' in step && message === undefined) stepsByLocation.addValue(step.location_id, step);
  }
  for (const [locationId, binSteps] of stepsByLocation.listEntries()) {
    if (applyBinSteps(locationId, binSteps) === undefined) continue;
    // After a rejection each bin is set alone, so that one does not take the others with it.
    for (const step of binSteps) recordOutcome(step, applyBinSteps(locationId, [step]));
  }
  return { changes: rows.changes, rejections, journal };
}
