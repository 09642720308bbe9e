import type { Timestamp } from '../primitives/time';

/** A serial number as a command or a form holds it. */
export interface SerialEntry {
  /** A merge or a change of unit may have replaced this product since. */
  product_id: string;
  serial_number: string;
}

/** One unit of an issue. `location_id`, `member_id` and `received_at` are the issue's, so the two sync and expire together. */
export interface SerialNumber extends SerialEntry {
  id: string;
  issue_id: string;
  location_id: string;
  member_id: string;
  received_at: Timestamp;
  /** Orders an issue's serial numbers as they were entered. */
  entry_index: number;
  /** Its unit was put back, or it was entered by mistake. */
  is_removed: boolean;
}
