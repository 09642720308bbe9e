import type { Timestamp } from '../primitives/time';
import type { RejectionCode } from '../rows/command-results';
import type { RowsByTable } from '../rows/tables';

export interface PushRequest {
  /** The device's time when it sent the request. */
  sent_at: Timestamp;
  /** Each is validated alone, so one malformed command does not block the others. */
  commands: unknown[];
  /** The device's last command before this batch. The batch is dated after it. */
  previous_client_id?: string;
  /** The sender shows the reply to the user, so a rejection is not flagged for later. Never set on a resend. */
  interactive?: boolean;
}

export interface PushResult {
  /** Null when the command had no usable `client_id`. */
  client_id: string | null;
  status: 'applied' | 'duplicate' | 'rejected';
  code?: RejectionCode;
  reason?: string;
}

export interface PushResponse {
  results: PushResult[];
}

export interface PullResponse {
  cursor: string;
  has_more: boolean;
  /** True on the first page of a full download, which replaces every row that the device holds. */
  reset: boolean;
  server_time: Timestamp;
  changes: RowsByTable;
}
