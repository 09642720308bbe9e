import type { CommandDefinition } from '../../decision/definition';
import { requireLocation } from '../../decision/guards';
import { describeLocation } from '../../rows/descriptions';

export const restoreLocation: CommandDefinition<{ location_id: string }> = {
  access: 'admin',
  needsConnection: true,

  decide(command, context) {
    context.rows.putRow('locations', { ...requireLocation(context, command.location_id), archived: false });
  },

  describe: (command, rows) => `Restore ${describeLocation(rows, command.location_id)}`,
};
