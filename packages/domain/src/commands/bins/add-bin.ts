import { getOrCreateBin } from '../../ledger/bins';
import type { CommandDefinition } from '../definition';
import { describeLocation, describeProduct } from '../descriptions';
import { requireLocation, requireShelfCode } from '../guards';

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
  decide({ location_id, product_id, code }, context) {
    requireLocation(context, location_id);
    getOrCreateBin(context, { location_id, product_id, code: requireShelfCode(code) });
  },

  describe: (command, rows) =>
    `Add ${describeProduct(rows, command.product_id)} to ${describeLocation(rows, command.location_id)}`,
};
