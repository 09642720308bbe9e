import type { CommandDefinition } from '../definition';
import { describeBinProduct } from '../descriptions';
import { requireCurrentBin, requireManager, requireShelfCode } from '../guards';
import { replaceBin } from './replace-bin';

export const moveBin: CommandDefinition<{ bin_id: string; code: string }> = {
  decide(command, context) {
    requireManager(context);
    const bin = requireCurrentBin(context, command.bin_id);
    const code = requireShelfCode(command.code);
    if (code !== bin.code)
      replaceBin(context, bin, { product_id: bin.product_id, code }, 'moved to another shelf');
  },

  describe: (command, rows) => `Move ${describeBinProduct(rows, command.bin_id)} to shelf ${command.code}`,
};
