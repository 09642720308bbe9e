import type { Timestamp } from '../primitives/time';

/** What a manager found about disputed parts. */
export const SETTLEMENTS = ['never_left', 'lost', 'arrived'] as const;
export type Settlement = (typeof SETTLEMENTS)[number];

/** Quantities and the cost are in the unit of `product_id`. */
export interface MissingLine {
  /** The `transfer_in` movement. */
  movement_id: string;
  product_id: string;
  qty_received: number;
  /** At the time of the answer. A later reversal lowers what a settlement takes back. */
  qty_missing: number;
  unit_cost: number;
}

/**
 * A technician's answer to stock that somebody else moved into their location. It copies the facts of the transfer,
 * because managers' devices do not hold its movements.
 */
export interface HandoverAnswer {
  /** From `deriveHandoverId`. */
  id: string;
  location_id: string;
  source_location_id: string;
  sender_id: string;
  handed_over_at: Timestamp;
  member_id: string;
  answered_at: Timestamp;
  /** Empty when everything arrived. */
  missing_lines: MissingLine[];
  note: string | null;
  settlement: Settlement | null;
  settled_by: string | null;
  settlement_note: string | null;
  /** Null while `missing_lines` wait for a manager. */
  closed_at: Timestamp | null;
}
