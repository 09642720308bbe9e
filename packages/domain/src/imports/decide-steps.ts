import type { CommandBody } from '../commands/registry';
import { findProductBins } from '../ledger/bins';
import type { RowReader, RowStore } from '../rows/row-store';
import type { ImportProblem } from '../wire/imports';
import { ChunkDecider, type ChunkOptions } from './chunk-decider';
import { listJournalEntries, readCommandSubject, type JournalEntry, type JournalSubject } from './journal';
import { MultiMap } from './multi-map';
import type { BinStep, PlanStep } from './plan';

function buildBinCommands(locationId: string, steps: readonly BinStep[]): CommandBody[] {
  const moves = steps.flatMap(({ moved_bin, settings }): CommandBody[] =>
    moved_bin ? [{ kind: 'move_bin', bin_id: moved_bin.id, code: settings.code }] : [],
  );
  return [...moves, { kind: 'set_bins', location_id: locationId, lines: steps.map((step) => step.settings) }];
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
  const decider = new ChunkDecider(baseRows, options);
  const { rows } = decider;
  const rejections: ImportProblem[] = [];
  const journal: JournalEntry[] = [];

  function applyCommandStep(step: PlanStep, command: CommandBody): string | undefined {
    const before = readCommandSubject(rows, command);
    const message = decider.applyCommands([command]);
    if (message === undefined)
      journal.push(...listJournalEntries(step, before, readCommandSubject(rows, command)));
    return message;
  }

  function applyBinSteps(locationId: string, binSteps: readonly BinStep[]): string | undefined {
    const message = decider.applyCommands(buildBinCommands(locationId, binSteps));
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
