import type { CountLine, CycleCount } from '../rows/counts';
import type { Movement } from '../rows/stock';

export interface CountQuery {
  location_id?: string;
  /** `abandoned` lists only the counts that a manager's Home reports as abandoned. */
  view?: 'abandoned';
  /** The `next_before` of the previous page. */
  before?: string;
}

export interface CountSummary extends Omit<CycleCount, 'lines' | 'revised_lines'> {
  line_count: number;
  /** The lines whose variance is still unexplained. For an unconfirmed count, those that differed on Submit. */
  variance_count: number;
  /** The sum of those variances' absolute values, in money. */
  variance_value: number;
  recount_count: number;
  revised_count: number;
}

/** Counts, newest first. */
export interface CountPage {
  counts: CountSummary[];
  next_before: string | null;
}

/** A movement from before a count that reached the server after it. */
export interface CountExplanation extends Movement {
  explained_line_id: string;
}

export interface CountDetail {
  count: CycleCount;
  /** Empty until the count is confirmed. */
  lines: CountLine[];
  /** In order of arrival. */
  explanations: CountExplanation[];
  can_mark_opening_stock: boolean;
}
