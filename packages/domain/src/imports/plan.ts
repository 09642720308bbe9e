import Big from 'big.js';
import type { BinSettings } from '../commands/bins/set-bins';
import type { CommandBody } from '../commands/registry';
import type { StockHistory } from '../ledger/correct-opening-stock';
import { deriveId } from '../primitives/ids';
import type { Product, Property } from '../rows/catalog';
import type { Job } from '../rows/jobs';
import type { Location } from '../rows/locations';
import type { Supplier } from '../rows/purchasing';
import { RowStore, type RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';
import { IDENTITY_FIELDS, type ImportRecord } from '../wire/import-fields';
import type { CostQuestion, ShelfQuestion, UnitQuestion } from '../wire/import-questions';
import {
  IMPORT_LIMITS,
  type FileWarning,
  type ImportOptions,
  type ImportProblem,
  type RowDescription,
  type RowOutcome,
  type UnknownLocation,
} from '../wire/imports';
import type { ExistingMember } from './technician-matcher';

export type ExistingProduct = Pick<
  Product,
  | 'id'
  | 'sku'
  | 'name'
  | 'barcode'
  | 'unit'
  | 'unit_cost'
  | 'sell_price'
  | 'off_catalog'
  | 'archived'
  | 'replaced_by'
> & {
  /** Whether quantities or levels in its unit are on record. */
  has_history: boolean;
};
export type ExistingLocation = Pick<Location, 'id' | 'name' | 'archived'>;
export type ExistingBin = Pick<
  Bin,
  'id' | 'location_id' | 'product_id' | 'code' | 'quantity' | 'min_level' | 'max_level' | 'archived'
> & { stock_history: StockHistory };

/** The organization's rows that a file is compared with, archived ones included. Replaced bins are left out. */
export interface ExistingData {
  currency: string;
  timeZone: string;
  /** The active ones. */
  members: ExistingMember[];
  jobs: Pick<Job, 'number' | 'property_id' | 'visits'>[];
  products: ExistingProduct[];
  locations: ExistingLocation[];
  bins: ExistingBin[];
  properties: Property[];
  suppliers: Supplier[];
  /** The rows that `findProductSupplier` reads. */
  productSupplierRows: RowReader;
  /** The rows that the undoing of an import archived. A file that names one brings it back. */
  undoneIds: ReadonlySet<string>;
}

export function createEmptyData(currency: string): ExistingData {
  const rowLists = {
    products: [],
    locations: [],
    bins: [],
    properties: [],
    suppliers: [],
    members: [],
    jobs: [],
  };
  return {
    currency,
    timeZone: 'utc',
    ...rowLists,
    productSupplierRows: new RowStore(),
    undoneIds: new Set(),
  };
}

/** What each planner works with. */
export interface PlanningContext {
  records: readonly ImportRecord[];
  options: ImportOptions;
  existingData: ExistingData;
  plan: ImportPlan;
}

/** One write, with the row that asked for it. A chunk's bins of one location are applied as one `set_bins`. */
export type PlanStep = CommandStep | BinStep;

export interface CommandStep {
  row: number;
  title: string;
  command: CommandBody;
}

export interface BinStep {
  row: number;
  title: string;
  location_id: string;
  settings: BinSettings & { code: string };
  /** The bin that moves to the shelf in `settings`. */
  moved_bin?: Pick<Bin, 'id' | 'code'>;
  /** The bin that gets `settings` and then moves to their shelf, so that a queued count of it meets that stock. */
  undone_bin?: Pick<Bin, 'id' | 'code'>;
  /** The part's other shelves in the location that the plan knows of. Version 1.0.0 planned without them. */
  other_shelf_codes?: string[];
}

/** What a planner decided for a record. `describe` is called only for the rows that a preview lists. */
export type RowDecision =
  | { outcome: 'created' | 'changed'; title: string; describe: () => string }
  | { outcome: 'unchanged' }
  | SkipDecision;

export interface SkipDecision {
  outcome: 'skipped';
  reason: string;
}

export function skipRow(reason: string): SkipDecision {
  return { outcome: 'skipped', reason };
}

export function getRecordTitle(record: ImportRecord): string {
  return IDENTITY_FIELDS.map((field) => record[field]).find(Boolean) ?? '';
}

export function isSkipDecision(value: unknown): value is SkipDecision {
  return value instanceof Object && 'outcome' in value && value.outcome === 'skipped';
}

type ChangedValue = string | number | null | undefined;

export function describeChange(label: string, previousValue: ChangedValue, value: ChangedValue): string {
  const formatValue = (changedValue: ChangedValue): string => String(changedValue ?? '') || 'none';
  return `${label} ${formatValue(previousValue)} → ${formatValue(value)}`;
}

/**
 * Derives a new row's id from the `key` that it is matched by, so two plans for the same file cannot both create
 * it. A row that was renamed since an earlier import keeps its id, so the next id is derived from that one.
 */
export function deriveImportedId(table: string, key: string, usedIds: { has(id: string): boolean }): string {
  let id = deriveId('import', table, key);
  while (usedIds.has(id)) id = deriveId(id, 'successor');
  return id;
}

/** Collects the writes that a file asks for, and what to tell the manager about them. */
export class ImportPlan {
  readonly steps: PlanStep[] = [];
  readonly rowCounts: Record<RowOutcome, number> = { created: 0, changed: 0, unchanged: 0, skipped: 0 };
  readonly listedRows: Record<'created' | 'changed', RowDescription[]> = { created: [], changed: [] };
  readonly unknownLocations: UnknownLocation[] = [];
  readonly shelfQuestions: ShelfQuestion[] = [];
  readonly unitQuestions: UnitQuestion[] = [];
  readonly costQuestions: CostQuestion[] = [];
  readonly fileWarnings = new Set<FileWarning>();
  readonly problems: ImportProblem[];
  newProductCount = 0;
  unpricedProductCount = 0;
  openingStockValue = new Big(0);

  constructor(readingProblems: readonly ImportProblem[]) {
    this.problems = readingProblems.slice();
    this.rowCounts.skipped = readingProblems.filter((problem) => problem.is_skipped).length;
  }

  addCommand(record: ImportRecord, command: CommandBody): void {
    this.steps.push({ row: record.row, title: getRecordTitle(record), command });
  }

  addRowWarning(record: ImportRecord, detail: string): void {
    this.problems.push({ row: record.row, title: getRecordTitle(record), detail, is_skipped: false });
  }

  addDecision(record: ImportRecord, decision: RowDecision): void {
    const { row } = record;
    this.rowCounts[decision.outcome]++;
    if (decision.outcome === 'skipped') {
      this.problems.push({ row, title: getRecordTitle(record), detail: decision.reason, is_skipped: true });
    } else if (
      decision.outcome !== 'unchanged' &&
      this.rowCounts[decision.outcome] <= IMPORT_LIMITS.listedRows
    ) {
      this.listedRows[decision.outcome].push({ row, title: decision.title, detail: decision.describe() });
    }
  }
}
