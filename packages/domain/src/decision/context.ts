import type { Timestamp } from '../primitives/time';
import type { CountReference } from '../rows/counts';
import type { Role } from '../rows/organization';
import type { RowOverlay } from '../rows/row-overlay';

export interface Actor {
  memberId: string;
  role: Role;
  isAdmin: boolean;
  /** Set only while a manager applies this member's rejected command. */
  isAssignmentWaived?: boolean;
}

/** The actor of background jobs. It has no row in `members`. */
export const SYSTEM_ACTOR: Actor = {
  memberId: '00000000-0000-0000-0000-000000000000',
  role: 'manager',
  isAdmin: false,
};

interface Resend {
  /** When the resend itself was entered, after clock correction. */
  enteredAt: Timestamp;
  /** The bins that the rejected command named. */
  binIds: ReadonlySet<string>;
}

export interface CommandContext {
  /** Reads include this command's earlier writes. A rejection discards all of its writes. */
  rows: RowOverlay;
  actor: Actor;
  clientId: string;
  /** When the command happened, after clock correction. For a resend, when the rejected command did. */
  occurredAt: Timestamp;
  /** When the server got the command. In a prediction it equals `occurredAt`. */
  receivedAt: Timestamp;
  /** What clock correction added to the command's `occurred_at`. */
  clockOffsetMs: number;
  /** By the id of a bin when the command was entered: the earliest count that has found the command's effect on it. */
  alreadyCounted: ReadonlyMap<string, Pick<CountReference, 'bin_id' | 'counted_at'>>;
  /** By the id of a current bin: the time of the latest count that has not found it. Unset if the sender asks nothing. */
  notCounted?: ReadonlyMap<string, Timestamp>;
  /** The server's time at the sender's last pull. */
  pulledAt?: Timestamp;
  /** Set when the command records the work of a rejected one. */
  resend?: Resend;
  isPrediction: boolean;
  /** Set while the sender waits for the server's decision. A queued or resent command never has it. */
  isInteractive?: boolean;
  /** Set for a trial run that only lists the command's movements. Its changes are discarded. */
  ignoresShortages?: boolean;
}
