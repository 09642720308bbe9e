import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireBin, requireCurrentBin, requireValid } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { formatCount } from '../../primitives/text';
import { describeProduct } from '../../rows/descriptions';
import type { BinLevels } from '../../rows/product-changes';
import type { Bin } from '../../rows/stock';
import { convertLevels } from '../../rows/unit-conversion';
import { recordLevelChange } from './record-product-change';
import { validateLevels } from './set-bins';

export interface SetBinLevelsPayload {
  /** An absent level keeps its current value. */
  lines: (Partial<BinLevels> & { bin_id: string })[];
}

/** Like `requireCurrentBin`, but rejects after a merge, because the levels were not meant for the bin that was kept. */
function requireUnmergedBin(context: CommandContext, binId: string): Bin {
  const bin = requireBin(context, binId);
  if (bin.replaced_by === null) return bin;
  if (!bin.was_merged) return requireUnmergedBin(context, bin.replaced_by);
  const { product_id, code } = requireCurrentBin(context, binId);
  throw new Rejection(
    'conflict',
    `This bin has been merged into ${describeProduct(context.rows, product_id)} on ${code}. Set the levels there.`,
  );
}

/** Changes the levels of existing bins, following any that were moved or given another unit meanwhile. */
export const setBinLevels: CommandDefinition<SetBinLevelsPayload> = {
  access: 'manager',
  needsConnection: false,

  decide(command, context) {
    mapLines(command.lines, (line) => {
      const bin = requireUnmergedBin(context, line.bin_id);
      const levels = convertLevels(
        context.rows,
        line,
        requireBin(context, line.bin_id).product_id,
        bin.product_id,
      );
      const { min_level = bin.min_level, max_level = bin.max_level } = levels;
      requireValid(validateLevels({ min_level, max_level }));
      recordLevelChange(context, bin, { min_level, max_level });
      context.rows.putRow('bins', { ...bin, min_level, max_level });
    });
  },

  describe: (command) => `Change the levels of ${formatCount(command.lines.length, 'bin')}`,
};
