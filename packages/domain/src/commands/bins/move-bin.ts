import type { CommandDefinition } from '../../decision/definition';
import { requireCurrentBin, requireShelfCode } from '../../decision/guards';
import { describeBinProduct } from '../../rows/descriptions';
import { replaceBin } from './replace-bin';

export const moveBin: CommandDefinition<{ bin_id: string; code: string }> = {
  access: 'manager',
  needsConnection: false,

  decide(command, context) {
    const bin = requireCurrentBin(context, command.bin_id);
    const code = requireShelfCode(command.code);
    if (code !== bin.code)
      replaceBin(context, bin, { product_id: bin.product_id, code }, 'moved to another shelf');
  },

  describe: (command, rows) => `Move ${describeBinProduct(rows, command.bin_id)} to shelf ${command.code}`,
};
