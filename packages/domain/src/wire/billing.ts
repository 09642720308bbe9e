import type { Timestamp } from '../primitives/time';
import type { Bill, BillingSettings, BillingTarget, BillLine, SeenCharge } from '../rows/billing';
import type { JobVisit } from '../rows/jobs';
import type { SpreadsheetFormat } from './spreadsheets';

/** A job that has had unbilled parts for this long needs a manager's attention. */
export const UNBILLED_REMINDER_DAYS = 7;

/** One part of a job, net of corrections, in the part's current unit. */
export interface JobPart {
  product_id: string;
  sku: string;
  name: string;
  unit: string;
  /** Always `billed_qty` + `unbilled_qty`. */
  qty: number;
  billed_qty: number;
  /** Negative when a credit is due. */
  unbilled_qty: number;
  /** An average, like `unit_price`, when the units had different ones. */
  unit_cost: number;
  unit_price: number;
  cost: number;
  price: number;
  unbilled_price: number;
  serial_numbers: string[];
}

export interface JobParts {
  number: string;
  cost: number;
  price: number;
  billed_price: number;
  unbilled_price: number;
  /** By name. A part that was put back in full is listed only while its credit is unbilled. */
  parts: JobPart[];
}

/** A line whose `qty` is 0 is not shown. Marking it with the others settles its charges. */
export interface UnbilledLine extends BillLine {
  charges: SeenCharge[];
}

/** Where the work was done. For a job without a property, both are null. */
export interface PropertyNames {
  property_label: string | null;
  address_text: string | null;
}

export interface UnbilledJob extends BillingTarget, PropertyNames {
  line_count: number;
  cost: number;
  price: number;
  /** The lines with neither a sell price nor a cost. */
  unpriced_line_count: number;
  /** When the server got the oldest unbilled change. */
  since: Timestamp;
  /** Whether it is a job with a bill, so that its lines are only the difference. */
  was_billed: boolean;
}

export interface UnbilledTotal {
  job_count: number;
  price: number;
}

/** Its `price` leaves out the jobs that are owed a credit, so that they hide no other job's charges. */
export interface UnbilledSummary extends UnbilledTotal {
  /** The jobs that have been unbilled for `UNBILLED_REMINDER_DAYS`. Their `price` adds credits to charges. */
  overdue: UnbilledTotal;
  oldest_at: Timestamp;
}

export const UNBILLED_SORTS = ['price', 'oldest'] as const;
export type UnbilledSort = (typeof UNBILLED_SORTS)[number];

export interface BillingListQuery {
  /** Words that must all occur in the job's number, property or address, or in a bill's invoice number. */
  q?: string;
  /** How many rows precede the page. */
  before?: number;
}

export interface UnbilledListQuery extends BillingListQuery {
  sort?: UnbilledSort;
}

export interface BillingPage<Row> {
  rows: Row[];
  /** The `before` parameter of the next page. Null on the last page. */
  next_before: string | null;
}

export interface UnbilledPage extends BillingPage<UnbilledJob> {
  /** Of all pages. */
  total: UnbilledTotal;
  settings: BillingSettings;
  /** The recent issues with neither a job number nor a property, which cannot be billed yet. */
  unassigned_issue_count: number;
}

export interface BillSummary
  extends Pick<Bill, 'id' | 'invoice_number' | 'billed_at' | 'undone_at'>, BillingTarget, PropertyNames {
  price: number;
}

export interface JobSummary extends PropertyNames {
  job_number: string;
  /** The last scheduled visit. */
  date: string | null;
  has_parts: boolean;
}

export interface JobIssue {
  id: string;
  member_id: string;
  occurred_at: Timestamp;
  /** It may differ from the job's. */
  property_id: string | null;
  lacks_serial_numbers: boolean;
  undone_at: Timestamp | null;
}

/** A job, or a property's issues without a job number. */
export interface BillingDetail extends PropertyNames {
  target: BillingTarget;
  /** The organization's version at the read. */
  version: number;
  settings: BillingSettings;
  property_id: string | null;
  visits: JobVisit[];
  unbilled_lines: UnbilledLine[];
  /** Newest first. */
  bills: Omit<Bill, 'charge_ids'>[];
  parts: JobPart[];
  /** The latest ones, newest first. */
  issues: JobIssue[];
  /** The receipts that were photographed for the target, oldest first. */
  unaccepted_receipt_ids: string[];
}

/** Names a job, or a property for its issues without a job number. */
export interface TargetQuery {
  job_number?: string;
  property_id?: string;
}

/** Selects a bill's lines, or else a target's unbilled lines, or else those of every job that matches `q`. */
export interface LineDownloadQuery extends TargetQuery, Pick<BillingListQuery, 'q'> {
  bill_id?: string;
  /** Leaves out the charges that came after a `BillingDetail` with this version. */
  version?: number;
  format?: SpreadsheetFormat;
}
