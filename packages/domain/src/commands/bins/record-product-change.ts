import type { CommandContext } from '../../decision/context';
import { deriveId } from '../../primitives/ids';
import type { BinLevels, ProductChangeDetails } from '../../rows/product-changes';
import type { Bin } from '../../rows/stock';

/** `subjectId` is unique within the command. */
export function recordProductChange(
  { rows, actor, clientId, receivedAt }: CommandContext,
  productId: string,
  details: ProductChangeDetails,
  subjectId = productId,
): void {
  rows.putRow('product_changes', {
    id: deriveId(clientId, 'product-change', subjectId),
    product_id: productId,
    member_id: actor.memberId,
    changed_at: receivedAt,
    details,
  });
}

/** Records that `bin` gets `levels`, unless it has them already. */
export function recordLevelChange(context: CommandContext, bin: Bin, levels: BinLevels): void {
  const { id: bin_id, min_level, max_level } = bin;
  if (min_level === levels.min_level && max_level === levels.max_level) return;
  const previous_levels = { min_level, max_level };
  recordProductChange(context, bin.product_id, { kind: 'levels', bin_id, previous_levels, levels }, bin_id);
}
