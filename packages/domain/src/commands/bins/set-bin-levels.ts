import type { Bin } from '../../rows/stock';
import { formatCount } from '../../text';
import type { CommandDefinition } from '../definition';
import { mapLines, requireCurrentBin, requireManager, requireValid } from '../guards';
import { validateLevels } from './set-bins';

export interface SetBinLevelsPayload {
  /** An absent level keeps its current value. */
  lines: (Partial<Pick<Bin, 'min_level' | 'max_level'>> & { bin_id: string })[];
}

/** Changes the levels of existing bins, following any that were moved or merged meanwhile. */
export const setBinLevels: CommandDefinition<SetBinLevelsPayload> = {
  decide(command, context) {
    requireManager(context);
    mapLines(command.lines, (line) => {
      const bin = requireCurrentBin(context, line.bin_id);
      const { min_level = bin.min_level, max_level = bin.max_level } = line;
      requireValid(validateLevels({ min_level, max_level }));
      context.rows.putRow('bins', { ...bin, min_level, max_level });
    });
  },

  describe: (command) => `Change the levels of ${formatCount(command.lines.length, 'bin')}`,
};
