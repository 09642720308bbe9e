import { sumValues } from '../primitives/money';
import type { Dimension, ReportRow } from '../reports/definitions';
import type { Period } from '../reports/period';

export const MAX_PREVIEW_ROWS = 1000;

export interface ReportQuery extends Period {
  group_by?: Dimension;
  location_id?: string;
  /** For a report by supplier: the name in one of its rows, or `MISSING_VALUE`. */
  supplier?: string;
}

export interface ReportPreview {
  /** The `MAX_PREVIEW_ROWS` rows with the largest `rankingKey`, in that order. */
  rows: ReportRow[];
  /** The number of rows in the whole report. */
  row_count: number;
  /** The sum of each money column over the whole report. */
  totals: Record<string, number>;
}

/** Returns what a row's share is measured against. It leaves out credits, which would take a share past 100%. */
export function calculateShareTotal({ rows, totals }: ReportPreview, rankingKey: string): number {
  const positiveValues = rows.map((row) => Number(row[rankingKey])).filter((value) => value > 0);
  return Math.max(totals[rankingKey] ?? 0, sumValues(positiveValues).toNumber());
}
