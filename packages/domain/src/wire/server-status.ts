import type { Timestamp } from '../primitives/time';
import type { Receipt } from '../rows/receipts';

/** What the mail server refused or failed at. `connection` includes a request to try again later. */
export type MailProblem = 'connection' | 'tls' | 'login' | 'sender' | 'recipient' | 'content';

export type JobKind = 'scores' | 'receipts' | 'mail' | 'imports' | 'restock';

/** The body of `GET /api/server-status`. It covers only the caller's organization. */
export interface ServerStatus {
  /** Null unless the latest mail failed, within the last day. */
  mail: { problem: MailProblem; failing_since: Timestamp } | null;
  stuck_jobs: { kinds: JobKind[]; stuck_since: Timestamp } | null;
  /** The photos that `DATA_DIR` lacks. An awaited one is recent enough to be on its phone still. */
  photos: { awaited_count: number; lost_count: number };
}

/** A page of `GET /api/lost-photos`, newest first. */
export interface LostPhotoPage {
  receipts: Pick<Receipt, 'id' | 'location_id' | 'vendor_text' | 'uploaded_at'>[];
  next_before: string | null;
}
