import type { Command } from '@fti/domain/commands/registry';
import type { Receipt } from '@fti/domain/rows/receipts';
import { listOwnOpenRejections } from '@/data/queries/rejections';
import type { Snapshot } from '@/data/replica/snapshot';

export interface RejectedAcceptance {
  command: Extract<Command, { kind: 'accept_receipt' }>;
  reason: string;
  /** Whether the photo was retaken after the rejection, so that `command` has the lines of another reading. */
  isRetaken: boolean;
}

/** Returns the member's own acceptance of a receipt that was rejected, and is neither resent nor discarded. */
export function findRejectedAcceptance(snapshot: Snapshot, receipt: Receipt): RejectedAcceptance | undefined {
  for (const { command, result } of listOwnOpenRejections(snapshot)) {
    if (command?.kind !== 'accept_receipt' || command.receipt_id !== receipt.id) continue;
    const isRetaken =
      receipt.replaced_photo_ids.length > 0 && receipt.reading_updated_at > result.received_at;
    return { command, reason: result.reason ?? 'Rejected', isRetaken };
  }
  return undefined;
}
