import type { Timestamp } from '../primitives/time';

export type RejectionCode =
  | 'invalid'
  | 'forbidden'
  | 'not_found'
  /** The bin or location does not exist or is not assigned to the member. The two cases look alike. */
  | 'location_unavailable'
  | 'insufficient_stock'
  /** The command repeats work that was already resent, discarded or applied by a manager. */
  | 'already_resolved'
  /** The answer to "Is it the same receipt?" is missing or outdated. */
  | 'duplicate_receipt'
  /** Every push of the command failed. Only its author's device holds it. */
  | 'undelivered'
  | 'conflict';

/** `reported`: the sender was waiting for the reply and saw the reason, so nothing is left to resolve. */
export type Resolution = 'replaced' | 'discarded' | 'applied_by_manager' | 'reported';

/** The server's decision on one command. Its primary key makes a push idempotent. */
export interface CommandResult {
  /** Equals the command's `client_id`. */
  id: string;
  member_id: string;
  status: 'applied' | 'rejected';
  code: RejectionCode | null;
  reason: string | null;
  /** A rejected command as JSON text. It may be malformed, or contain characters that jsonb refuses. */
  command_json: string | null;
  /** Whether `command_json` passed its schema. */
  is_well_formed: boolean;
  /** On a rejected correction, undo or confirmation: the rejected command that it would have changed. */
  amends_client_id: string | null;
  /** When the command was entered, after clock correction. */
  occurred_at: Timestamp;
  /** On a rejected replacement: when the work that it replaces happened. */
  original_occurred_at: Timestamp | null;
  /** On a rejected replacement: when a correction last lowered a quantity of that work. */
  reduced_at: Timestamp | null;
  received_at: Timestamp;
  resolution: Resolution | null;
  /** Null only for a rejection that still needs attention. */
  resolved_at: Timestamp | null;
}
