import type { CommandDefinition } from '../definition';
import { requireAdmin } from '../guards';
import { recordSetupEvent } from './setup-progress';

/** Hides the checklist on Home for every admin of the organization. */
export const dismissSetupChecklist: CommandDefinition<object> = {
  decide(_command, context) {
    requireAdmin(context);
    recordSetupEvent(context.rows, 'checklist_dismissed_at', context.receivedAt);
  },

  describe: () => 'Hide the setup checklist',
};
