import type { Period } from '../reports/period';
import type { CountLine } from '../rows/counts';
import type { OrderLine } from '../rows/orders';
import type { Issue, Movement, MovementReview, MovementType } from '../rows/stock';

/** The values of the `type` filter that stand for two movement types. */
export const MOVEMENT_TYPE_GROUPS = ['adjustments', 'transfers'] as const;
export type MovementTypeFilter = MovementType | (typeof MOVEMENT_TYPE_GROUPS)[number];

/** The `property_id` filter for issues that have no property. */
export const NO_PROPERTY = 'none';

/** A movement must match every field that is given. */
export interface MovementFilter extends Partial<Period> {
  location_id?: string;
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
}

export interface MovementQuery extends MovementFilter {
  /** The `next_before` of the previous page. */
  before?: string;
}

/** Movements, newest first, with the issues that they belong to. */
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

/** One movement or issue, with the movements and other rows that link to it and that the member may read. */
export interface LinkedRows {
  movements: Movement[];
  movement_reviews: MovementReview[];
  issues: Issue[];
  order_lines: OrderLine[];
  count_lines: CountLine[];
}

/** Whether `filter` narrows the ledger to one bin, or to the bins of one part in one location. */
export function selectsBins({ bin_id, location_id, product_id }: MovementFilter): boolean {
  return bin_id !== undefined || (location_id !== undefined && product_id !== undefined);
}
