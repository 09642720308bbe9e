import type { CommandDefinition } from '../../decision/definition';
import { requireBin, requireQuantity, requireValid } from '../../decision/guards';
import { validateReasonNote } from '../../decision/reason-note';
import { postMovement } from '../../ledger/post-movement';
import { formatSignedQuantity } from '../../primitives/quantity';
import { trimToNull } from '../../primitives/text';
import { describeBinProduct } from '../../rows/descriptions';

export const ADJUST_REASONS = ['damaged', 'found', 'lost', 'correction', 'other'] as const;
export type AdjustReason = (typeof ADJUST_REASONS)[number];

export interface AdjustPayload {
  bin_id: string;
  qty_delta: number;
  reason: AdjustReason;
  note?: string | null;
}

export const adjust: CommandDefinition<AdjustPayload> = {
  access: 'member',
  needsConnection: false,

  decide({ bin_id, qty_delta, reason, note }, context) {
    requireQuantity(qty_delta, 'nonZero');
    requireValid(validateReasonNote(reason, note));
    requireBin(context, bin_id);
    postMovement(context, {
      key: 0,
      type: 'adjust',
      bin_id,
      qty_delta,
      reason,
      note: trimToNull(note),
    });
  },

  describe: (command, rows) =>
    `Adjust ${describeBinProduct(rows, command.bin_id)} by ${formatSignedQuantity(command.qty_delta)}`,
};
