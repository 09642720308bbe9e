import type { Timestamp } from '../primitives/time';

export interface CountEntry {
  bin_id: string;
  counted: number;
  /** The quantity that the device showed. The server calculates its own. */
  system: number;
  counted_at: Timestamp;
}

/** An entry as stored: `system` is the book quantity at `counted_at`, as the server calculated it. */
export interface RecordedEntry extends CountEntry {
  unit_cost: number;
}

export interface CycleCount {
  id: string;
  location_id: string;
  member_id: string;
  started_at: Timestamp;
  submitted_at: Timestamp | null;
  /** Null until the variances are confirmed. A count that stays so was abandoned. */
  confirmed_at: Timestamp | null;
  received_at: Timestamp;
  /** The submitted entries, replaced by the confirmed ones. */
  lines: RecordedEntry[];
  /** The submitted entries that were changed or removed after the variances had been shown. */
  revised_lines: RecordedEntry[];
  is_opening_stock: boolean;
}

/** A confirmed count of one bin. */
export interface CountLine {
  id: string;
  cycle_count_id: string;
  location_id: string;
  bin_id: string;
  product_id: string;
  member_id: string;
  counted: number;
  counted_at: Timestamp;
  received_at: Timestamp;
  unit_cost: number;
  /** `counted` minus the book quantity, as calculated when the line was posted. */
  first_variance: number;
  /** `first_variance` plus the offsets of every late movement. */
  variance: number;
  /** Stores the `unposted` state of `getCountLineState`. */
  needs_recount: boolean;
  /** Stores the `opening_stock` state of `getCountLineState`. */
  is_opening_stock: boolean;
  /** Counted on a device that had not pulled a merge, without the bins that were merged. It is always `unposted`. */
  is_partial: boolean;
}

/**
 * `posted`: its variance is in the ledger as `count_adjust` movements.
 * `opening_stock`: its difference from the books was received, so `variance` stays 0.
 * `unposted`: it has no effect, because more went out after it than it found, or it `is_partial`.
 */
export type CountLineState = 'posted' | 'opening_stock' | 'unposted';

export function getCountLineState(line: CountLine): CountLineState {
  if (line.needs_recount) return 'unposted';
  return line.is_opening_stock ? 'opening_stock' : 'posted';
}

/** A count line whose state has not been decided yet. */
export type UndecidedCountLine = Omit<CountLine, 'needs_recount' | 'is_opening_stock'>;

export function applyCountLineState(line: UndecidedCountLine, state: CountLineState): CountLine {
  return { ...line, needs_recount: state === 'unposted', is_opening_stock: state === 'opening_stock' };
}

/** Identifies the count of one bin. */
export interface CountReference {
  /** Null for an entry of a count that is still open. */
  count_line_id: string | null;
  bin_id: string;
  counted_at: Timestamp;
}

/** The quantities are in the unit of the bin with `bin_id`. */
export interface CountVariance extends CountReference {
  counted: number;
  variance: number;
  /** The later movements for which somebody has since said whether this count found them. */
  answered_movement_ids?: string[];
}
