import type { Dimension, ReportRow } from '../reports/definitions';
import type { Period } from '../reports/period';

export const MAX_PREVIEW_ROWS = 1000;

export interface ReportQuery extends Period {
  group_by?: Dimension;
  location_id?: string;
}

export interface ReportPreview {
  /** The `MAX_PREVIEW_ROWS` rows with the largest `rankingKey`, in that order. */
  rows: ReportRow[];
  /** The number of rows in the whole report. */
  row_count: number;
  /** The sum of each money column over the whole report. */
  totals: Record<string, number>;
}
