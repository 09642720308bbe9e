import type { AlreadyCountedPayload } from '../../ledger/already-counted';
import { postMovement } from '../../ledger/post-movement';
import { formatSignedQuantity } from '../../quantity';
import type { CommandDefinition } from '../definition';
import { describeBinProduct } from '../descriptions';
import { requireBin, requireQuantity, requireValid, trimToNull } from '../guards';

export const ADJUST_REASONS = ['damaged', 'found', 'lost', 'correction', 'other'] as const;
export type AdjustReason = (typeof ADJUST_REASONS)[number];

export interface AdjustPayload extends AlreadyCountedPayload {
  bin_id: string;
  qty_delta: number;
  reason: AdjustReason;
  note?: string | null;
}

export function validateAdjustNote(
  reason: AdjustReason,
  note: string | null | undefined,
): string | undefined {
  return reason === 'other' && trimToNull(note) === null ? 'Say what happened' : undefined;
}

export const adjust: CommandDefinition<AdjustPayload> = {
  decide({ bin_id, qty_delta, reason, note, already_counted_line_ids }, context) {
    requireQuantity(qty_delta, 'nonZero');
    requireValid(validateAdjustNote(reason, note));
    requireBin(context, bin_id);
    postMovement(context, {
      key: 0,
      type: 'adjust',
      bin_id,
      qty_delta,
      reason,
      note: trimToNull(note),
      already_counted_line_ids,
    });
  },

  describe: (command, rows) =>
    `Adjust ${describeBinProduct(rows, command.bin_id)} by ${formatSignedQuantity(command.qty_delta)}`,
};
