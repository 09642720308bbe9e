import type { Timestamp } from '../primitives/time';
import type { RejectionCode } from '../rows/command-results';
import type { RowsByTable } from '../rows/tables';
import type { PackedRows } from './packed-rows';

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

/** A device sends this kind, with only the envelope, in place of a command on which every push fails. */
export const UNDELIVERED_KIND = 'undelivered';

/** The `catalog` parameter of a device whose catalog is as current as its other rows. */
export const CURRENT_CATALOG = 'current';

export interface CatalogBacklog {
  /** Where `/sync/catalog` continues. */
  cursor: string;
  row_count: number;
}

export interface PullResponse {
  cursor: string;
  has_more: boolean;
  /** True on the first page of a full download, which replaces every row that the device holds. */
  reset: boolean;
  server_time: Timestamp;
  changes: RowsByTable;
  /** Set with `reset` when only the member's role or locations changed. The device's catalog then stays valid. */
  keeps_catalog?: boolean;
  /** Set when `changes` holds only the catalog rows that its other rows name. */
  catalog_backlog?: CatalogBacklog;
}

/** The reply to a pull with the `catalog` parameter has `rows` for `changes`, and leaves out what is false or empty. */
export type CompactPullResponse = Pick<PullResponse, 'cursor' | 'server_time'> &
  Partial<PullResponse> & { rows?: PackedRows };

export interface CatalogPage {
  cursor: string;
  has_more: boolean;
  rows?: PackedRows;
}
