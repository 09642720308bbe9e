import type { Timestamp } from '../primitives/time';
import type { LocalDate, Period } from '../reports/period';
import type { OpenInvoice } from './receipts';
import type { UnbilledSummary } from './billing';

export const FINDING_KINDS = [
  'issues_without_property',
  'large_adjustments',
  'large_drop_offs',
  'abandoned_counts',
] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

/** One location's records of one kind that need attention. */
export interface Finding {
  kind: FindingKind;
  location_id: string;
  record_count: number;
  /** The sum of the records' absolute values. */
  value: number;
  /** The id of the most valuable issue, movement or count. */
  largest_record_id: string;
  /** When the oldest record happened. */
  oldest_at: Timestamp;
}

export interface DailyLoss {
  date: LocalDate;
  value: number;
}

/** Each figure is the `lost_value` of the losses report. */
export interface FleetLosses {
  period: Period;
  total: number;
  /** By location id. A location without adjustments has no entry. */
  by_location: Record<string, number>;
  /** Every day of `period`, oldest first. */
  by_day: DailyLoss[];
}

/** What the fleet overview needs and a manager's device does not hold. */
export interface FleetActivity {
  losses: FleetLosses;
  /** By location id: when an active assigned member last reached the server. No entry without a record. */
  last_syncs: Record<string, Timestamp>;
  findings: Finding[];
  /** The active products and properties that share a barcode, SKU, name or address. An older server omits it. */
  duplicate_candidate_ids?: string[];
  /** An older server omits it. */
  open_invoices?: OpenInvoice[];
  /** Null when there is nothing to remind of. An older server omits it. */
  unbilled?: UnbilledSummary | null;
  read_at: Timestamp;
}
