import type { Timestamp } from '../primitives/time';

export const REQUEST_OUTCOMES = ['cancelled', 'declined'] as const;
export type RequestOutcome = (typeof REQUEST_OUTCOMES)[number];

export interface RequestClosure {
  outcome: RequestOutcome;
  member_id: string;
  note: string | null;
  closed_at: Timestamp;
}

/** Units that a direct transfer or a store purchase supplied, so that the line no longer has to. */
export interface RequestFill {
  /** The `transfer_in` or `receipt_scan` movement. */
  movement_id: string;
  qty: number;
}

/**
 * One "Request this part", as an order line stores it. A request that several lines fill is on each of them. Its
 * quantities are in the line's unit.
 */
export interface LineRequest {
  /** Equals the command's `client_id`. */
  id: string;
  member_id: string;
  requested_at: Timestamp;
  received_at: Timestamp;
  job_number: string | null;
  /** "Needed today". */
  is_urgent: boolean;
  /** The whole requested quantity. */
  qty: number;
  /** The part of `qty` that this line is to deliver. */
  line_qty: number;
  /** The line's `qty_received` when the request joined it. Those deliveries do not fill the request. */
  qty_received_before: number;
  /** Whether `line_qty` was added to the line for this request, and not claimed from what it already had. */
  is_added?: boolean;
  fills?: RequestFill[];
  closure: RequestClosure | null;
}
