import { createLookup } from '../primitives/lookup';
import type { Timestamp } from '../primitives/time';
import type { CountVariance } from './counts';

/** One product on one shelf. */
export interface Bin {
  id: string;
  location_id: string;
  /** The shelf label. Several bins may share it. */
  code: string;
  product_id: string;
  /** The cached sum of the bin's movements. */
  quantity: number;
  min_level: number;
  max_level: number | null;
  last_movement_at: Timestamp | null;
  /** The latest posted count of this bin, or of a bin that it replaced. */
  last_counted_at: Timestamp | null;
  last_count_line_id: string | null;
  /** A copy of that line's `variance`, for devices that do not hold the line. */
  last_count_variance: number;
  /** The recent counts of this bin and of those that it replaced that differed from the books, oldest first. */
  count_variances: CountVariance[];
  /** Whether the bin has an unposted count that no later posted count supersedes. */
  needs_recount: boolean;
  /** Also true for a replaced bin. */
  archived: boolean;
  /** Whether archiving the product archived this bin. Restoring the product restores only such bins. */
  archived_with_product?: boolean | null;
  replaced_by: string | null;
  replaced_at: Timestamp | null;
  /** Whether `replaced_by` was already in use, with levels of its own. */
  was_merged?: boolean | null;
}

export const MOVEMENT_TYPE_LABELS = {
  issue: 'Issued',
  receive: 'Received',
  receipt_scan: 'Store receipt',
  adjust: 'Adjusted',
  count_adjust: 'Cycle count',
  transfer_out: 'Transferred out',
  transfer_in: 'Transferred in',
  write_off: 'Written off',
} as const;
export type MovementType = keyof typeof MOVEMENT_TYPE_LABELS;

export const getMovementTypeLabel = createLookup<MovementType, string>(MOVEMENT_TYPE_LABELS, 'Stock changed');
export const MOVEMENT_TYPES = Object.keys(MOVEMENT_TYPE_LABELS) as MovementType[];
export const ADJUSTMENT_TYPES: readonly MovementType[] = ['adjust', 'count_adjust'];

export const CYCLE_COUNT_REASON = 'cycle count';
export const ALREADY_COUNTED_REASON = 'already counted';
export const OPENING_STOCK_REASON = 'opening stock';
export const RETURNED_REASON = 'returned to supplier';
export const UNCREDITED_REASON = 'return not credited';

/** The optional columns of a movement. */
export interface MovementDetails {
  reason: string | null;
  note: string | null;
  /** The property at the time of posting. `Issue.property_id` holds the current one. */
  property_id: string | null;
  issue_id: string | null;
  order_line_id: string | null;
  receipt_id: string | null;
  /** Set on what a return took out, on its reversals, and on the entries that make it a loss. */
  supplier_return_id: string | null;
  transfer_group: string | null;
  count_line_id: string | null;
  /** The movement that this one corrects or reverses. */
  reverses_movement_id: string | null;
  /** The late movement that this one cancels: against a count, or by moving it before one. */
  offsets_movement_id: string | null;
  /**
   * The author said that no count up to this time had found the movement, so only later ones are asked about. Null when
   * the ledger added the movement, or its command answered no count questions.
   */
  uncounted_until: Timestamp | null;
}

export interface Movement extends MovementDetails {
  id: string;
  type: MovementType;
  location_id: string;
  bin_id: string;
  product_id: string;
  qty_delta: number;
  unit_cost: number;
  member_id: string;
  client_id: string;
  occurred_at: Timestamp;
  received_at: Timestamp;
  /** False on a device's prediction of a queued command. */
  synced: boolean;
  /** On a transfer: the id of its other leg. A pair that only forwards a late movement has none. */
  paired_movement_id?: string | null;
  /** On a transfer: the location of its other leg, for members who may not read that leg. */
  paired_location_id?: string | null;
}

/** A manager's finding on an adjustment. Only managers read it, and devices do not pull it. */
export interface MovementReview {
  /** Equals the movement's id. */
  id: string;
  note: string;
  member_id: string;
  reviewed_at: Timestamp;
}

/** One Confirm on Issue Parts. Its lines are the movements with this `issue_id`. */
export interface Issue {
  /** Equals the command's `client_id`. */
  id: string;
  location_id: string;
  property_id: string | null;
  /** The number of the job or work order in the company's dispatch system. */
  job_number: string | null;
  note: string | null;
  member_id: string;
  occurred_at: Timestamp;
  received_at: Timestamp;
  /** When the server got the latest reduction that was made more than 24 hours after the issue. */
  late_reduction_at: Timestamp | null;
  /** When a correction put the last of its parts back. Such an issue needs no property. */
  undone_at: Timestamp | null;
  /** Whether a serialized part had a unit without a serial number when the issue last changed. */
  lacks_serial_numbers: boolean;
}
