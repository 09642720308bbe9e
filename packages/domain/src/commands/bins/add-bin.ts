import type { CommandDefinition } from '../../decision/definition';
import { requireLocation, requireShelfCode } from '../../decision/guards';
import { getOrCreateBin } from '../../ledger/bins';
import { describeLocation, describeProduct } from '../../rows/descriptions';

export interface AddBinPayload {
  location_id: string;
  product_id: string;
  code: string;
}

/**
 * Ensures that an empty bin without levels exists, so that a later command can name it by `deriveBinId`.
 * Technicians use it for a part that their van has never held.
 */
export const addBin: CommandDefinition<AddBinPayload> = {
  access: 'member',
  needsConnection: false,

  decide({ location_id, product_id, code }, context) {
    requireLocation(context, location_id);
    getOrCreateBin(context, { location_id, product_id, code: requireShelfCode(code) });
  },

  describe: (command, rows) =>
    `Add ${describeProduct(rows, command.product_id)} to ${describeLocation(rows, command.location_id)}`,
};
