import Big from 'big.js';
import { RowOverlay } from '../../rows/row-overlay';
import { RowStore, type RowReader } from '../../rows/row-store';
import type { TableName } from '../../rows/tables';
import { IMPORT_LIMITS, type ImportProblem, type RowDescription, type UndoPreview } from '../../wire/imports';
import type { ChunkOptions } from '../chunk-options';
import { decideUndoSteps, type UndoDecision, type UndoStep } from './decide-undo-steps';

/** Whether a part, a property, a supplier or a location can be archived depends on what earlier chunks did to these. */
const CARRIED_TABLES: TableName[] = ['bins', 'jobs', 'orders', 'order_lines', 'product_suppliers'];

function sortByRow<Item extends RowDescription>(items: Item[]): Item[] {
  return items.sort((left, right) => left.row - right.row);
}

/** Runs an undo a chunk at a time without storing it, and collects its steps and what to tell the manager. */
export class UndoPlan {
  readonly steps: UndoStep[] = [];
  readonly problems: ImportProblem[] = [];
  private readonly listedRows: RowDescription[] = [];
  private readonly carriedChanges = new RowStore();
  private reversedCount = 0;
  private openingStockValue = new Big(0);

  constructor(private readonly currency: string) {}

  /** It is pure, so the server can repeat it until `storedRows` are loaded. Pass its last result to `addDecision`. */
  decideChunk(steps: readonly UndoStep[], storedRows: RowReader, options: ChunkOptions): UndoDecision {
    return decideUndoSteps(steps, new RowOverlay(storedRows, this.carriedChanges), options);
  }

  addDecision({ changes, outcomes, rejections }: UndoDecision): void {
    for (const table of CARRIED_TABLES) {
      for (const row of changes.listRows(table)) this.carriedChanges.putRow(table, row);
    }
    this.problems.push(...rejections);
    for (const { entry, reversal } of outcomes) {
      // The job stores what is left, so such an entry is a step too.
      if (reversal.apply || reversal.problems.length > 0)
        this.steps.push({ entry, listed_problems: reversal.problems });
      if (!reversal.apply) continue;
      this.reversedCount++;
      this.openingStockValue = this.openingStockValue.plus(reversal.openingStockValue ?? 0);
      if (this.listedRows.length < IMPORT_LIMITS.listedRows)
        this.listedRows.push({
          row: entry.row,
          title: entry.title,
          detail: reversal.describe(this.currency),
        });
    }
  }

  /** It also sorts `problems`. */
  buildPreview(): UndoPreview {
    return {
      blocked_reason: this.reversedCount === 0 ? 'Nothing can be undone' : null,
      reversed_rows: sortByRow(this.listedRows),
      reversed_count: this.reversedCount,
      problems: sortByRow(this.problems).slice(0, IMPORT_LIMITS.listedRows),
      problem_count: this.problems.length,
      opening_stock_value: this.openingStockValue.toNumber(),
    };
  }
}
