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
  /** True when posting would have left the bin negative, so nothing was posted. */
  needs_recount: boolean;
  /** True when the difference from the books was received as opening stock, so `variance` stays 0. */
  is_opening_stock: boolean;
}
