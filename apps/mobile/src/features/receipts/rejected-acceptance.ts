import type { Command } from '@fti/domain/commands/registry';
import { listOwnOpenRejections } from '@/data/queries/rejections';
import type { Snapshot } from '@/data/replica/snapshot';

export interface RejectedAcceptance {
  command: Extract<Command, { kind: 'accept_receipt' }>;
  reason: string;
}

/** Returns the member's own acceptance of a receipt that was rejected, and is neither resent nor discarded. */
export function findRejectedAcceptance(
  snapshot: Snapshot,
  receiptId: string,
): RejectedAcceptance | undefined {
  for (const { command, result } of listOwnOpenRejections(snapshot)) {
    if (command?.kind === 'accept_receipt' && command.receipt_id === receiptId)
      return { command, reason: result.reason ?? 'Rejected' };
  }
  return undefined;
}
