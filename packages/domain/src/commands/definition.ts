import type { RejectionCode } from '../rows/command-results';
import type { Role } from '../rows/organization';
import type { RowOverlay } from '../rows/row-overlay';
import type { RowReader } from '../rows/row-store';
import type { Timestamp } from '../time';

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

export interface CommandContext {
  /** Reads include this command's earlier writes. A rejection discards all of its writes. */
  rows: RowOverlay;
  actor: Actor;
  clientId: string;
  /** When the command happened, after clock correction. */
  occurredAt: Timestamp;
  /** When the server got the command. In a prediction it equals `occurredAt`. */
  receivedAt: Timestamp;
  /** What clock correction added to the command's `occurred_at`. */
  clockOffsetMs: number;
  isPrediction: boolean;
}

export interface CommandDefinition<Payload> {
  /**
   * Validates the command, permissions included, and writes its changes to `context.rows`, or throws a
   * `Rejection`. It must be pure: the server calls it repeatedly until every row that it reads is loaded.
   */
  decide(command: Payload, context: CommandContext): void;
  /** One line for the lists of pending and rejected changes. Any referenced row may be missing. */
  describe(command: Payload, rows: RowReader): string;
}

/** A business rule refused the command. `message` is shown to the user. */
export class Rejection extends Error {
  constructor(
    readonly code: RejectionCode,
    message: string,
  ) {
    super(message);
  }
}
