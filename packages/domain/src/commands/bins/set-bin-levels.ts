import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireBin, requireCurrentBin, requireValid } from '../../decision/guards';
import { formatCount } from '../../primitives/text';
import type { BinLevels } from '../../rows/product-changes';
import { convertLevels } from '../../rows/unit-conversion';
import { recordLevelChange } from './record-product-change';
import { validateLevels } from './set-bins';

export interface SetBinLevelsPayload {
  /** An absent level keeps its current value. */
  lines: (Partial<BinLevels> & { bin_id: string })[];
}

/** Changes the levels of existing bins, following any that were moved or merged meanwhile. */
export const setBinLevels: CommandDefinition<SetBinLevelsPayload> = {
  access: 'manager',
  needsConnection: false,

  decide(command, context) {
    mapLines(command.lines, (line) => {
      const bin = requireCurrentBin(context, line.bin_id);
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
