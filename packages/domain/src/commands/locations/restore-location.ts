import type { CommandDefinition } from '../definition';
import { describeLocation } from '../descriptions';
import { requireAdmin, requireLocation } from '../guards';

export const restoreLocation: CommandDefinition<{ location_id: string }> = {
  decide(command, context) {
    requireAdmin(context);
    context.rows.putRow('locations', { ...requireLocation(context, command.location_id), archived: false });
  },

  describe: (command, rows) => `Restore ${describeLocation(rows, command.location_id)}`,
};
