import type { Period } from '../reports/period';
import type { CostChange } from '../rows/catalog';
import type { CountLine } from '../rows/counts';
import type { OrderLine } from '../rows/orders';
import type { ProductChange, ProductChangeDetails } from '../rows/product-changes';
import type { ReceiptLine } from '../rows/receipts';
import type { SupplierReturn } from '../rows/returns';
import type { SerialNumber } from '../rows/serial-numbers';
import type { Issue, Movement, MovementReview, MovementType } from '../rows/stock';
import type { FindingKind } from './fleet';

/**
 * The values of the `type` filter that select as the losses report does. A reversal or a count's correction matches by
 * the day, person, reason and sign of what it corrects.
 */
const ADJUSTMENT_GROUPS = ['adjustments', 'losses', 'finds'] as const;

/** The values of the `type` filter that are not one movement type. */
export const MOVEMENT_TYPE_GROUPS = [...ADJUSTMENT_GROUPS, 'transfers', 'returns'] as const;
export type MovementTypeFilter = MovementType | (typeof MOVEMENT_TYPE_GROUPS)[number];

export function isAdjustmentGroup(type: MovementTypeFilter | undefined): boolean {
  return ADJUSTMENT_GROUPS.some((group) => group === type);
}

/** The `property_id`, `job_number` or `vendor` filter for the issues or receipts that have none. */
export const MISSING_VALUE = 'none';

/** A movement must match every field that is given. */
export interface MovementFilter extends Partial<Period> {
  location_id?: string;
  /** Includes the bins that moves and merges connect to it. */
  bin_id?: string;
  member_id?: string;
  /** Includes the duplicates that were merged into the product. */
  product_id?: string;
  /** The issue's current property, or a duplicate that was merged into it. */
  property_id?: string;
  job_number?: string;
  /** Any spelling of a receipt's vendor. */
  vendor?: string;
  reason?: string;
  type?: MovementTypeFilter;
  /** The movements that a finding on Home sums. `location_id` is then the finding's. */
  finding?: FindingKind;
}

export const MOVEMENT_SORTS = ['time', 'part', 'location', 'quantity', 'value'] as const;
export type MovementSort = (typeof MOVEMENT_SORTS)[number];

export interface MovementQuery extends MovementFilter {
  /** Defaults to `time`. */
  sort?: MovementSort;
  /** Defaults to `descending`. */
  direction?: 'ascending' | 'descending';
  /** The `next_before` of the previous page. */
  before?: string;
}

/** Movements, in the query's order, with the issues that they belong to. */
export interface MovementPage {
  movements: Movement[];
  issues: Issue[];
  next_before: string | null;
}

export interface InvestigationPage extends MovementPage {
  /** The corrections and reversals of `movements`, whether or not they match the filter. */
  reversals: Movement[];
  movement_reviews: MovementReview[];
  /** What its bin held after each movement, by movement id. Empty unless `selectsBins(filter)`. */
  balances: Record<string, number>;
}

/** The sums of every movement that matches a filter. */
export interface MovementTotals {
  movement_count: number;
  /** In the part's current unit. Null unless the filter names a part or a bin. */
  quantity: number | null;
  /** For `isAdjustmentGroup`, what was found. */
  in_value: number;
  /** For `isAdjustmentGroup`, what was lost. It is not negative. */
  out_value: number;
  /** `in_value` minus `out_value`. */
  value: number;
}

interface CostChangeDetails extends Pick<CostChange, 'previous_unit_cost' | 'unit_cost'> {
  kind: 'cost';
  /** What it did to the value of the stock of that time. */
  value_change: number;
}

export type ProductHistoryEntry = ProductChange<ProductChangeDetails | CostChangeDetails>;

/** The changes of a product and of those that it replaced, newest first. */
export interface ProductChangePage {
  changes: ProductHistoryEntry[];
  next_before: string | null;
}

/** One movement or issue, with the movements and other rows that link to it and that the member may read. */
export interface LinkedRows {
  movements: Movement[];
  movement_reviews: MovementReview[];
  issues: Issue[];
  order_lines: OrderLine[];
  count_lines: CountLine[];
  /** An older server omits it. */
  supplier_returns?: SupplierReturn[];
  /** For one purchase: the line that posted it. */
  receipt_lines?: ReceiptLine[];
  /** For one issue. */
  serial_numbers?: SerialNumber[];
}

/** Whether `filter` narrows the ledger to one bin, or to the bins of one part in one location. */
export function selectsBins({ bin_id, location_id, product_id }: MovementFilter): boolean {
  return bin_id !== undefined || (location_id !== undefined && product_id !== undefined);
}
