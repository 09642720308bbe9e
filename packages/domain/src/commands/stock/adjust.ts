import type { CommandDefinition } from '../../decision/definition';
import { requireQuantity, requireValid } from '../../decision/guards';
import { validateReasonNote } from '../../decision/reason-note';
import { postMovement } from '../../ledger/post-movement';
import { formatSignedQuantity } from '../../primitives/quantity';
import { trimToNull } from '../../primitives/text';
import { describeBinProduct } from '../../rows/descriptions';
import { requireBinTarget, type BinReference } from './bin-target';

export const ADJUST_REASONS = ['damaged', 'found', 'lost', 'correction', 'other'] as const;
export type AdjustReason = (typeof ADJUST_REASONS)[number];

export interface AdjustPayload extends BinReference {
  qty_delta: number;
  reason: AdjustReason;
  note?: string | null;
}

export const adjust: CommandDefinition<AdjustPayload> = {
  access: 'member',
  needsConnection: false,

  prepare({ bin_id }, rows) {
    const bin = rows.getRow('bins', bin_id);
    return bin ? { location_id: bin.location_id, product_id: bin.product_id } : {};
  },

  decide(command, context) {
    const { qty_delta, reason, note } = command;
    requireQuantity(qty_delta, 'nonZero');
    requireValid(validateReasonNote(reason, note));
    const { bin, product_id, occurred_at } = requireBinTarget(context, command, qty_delta);
    postMovement(context, {
      key: 0,
      type: 'adjust',
      bin_id: bin.id,
      product_id,
      occurred_at,
      qty_delta,
      reason,
      note: trimToNull(note),
    });
  },

  describe: (command, rows) =>
    `Adjust ${describeBinProduct(rows, command.bin_id)} by ${formatSignedQuantity(command.qty_delta)}`,
};
