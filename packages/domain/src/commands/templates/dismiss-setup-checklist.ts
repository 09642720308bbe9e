import type { CommandDefinition } from '../../decision/definition';
import { recordSetupEvent } from './setup-progress';

/** Hides the checklist on Home for every admin of the organization. */
export const dismissSetupChecklist: CommandDefinition<object> = {
  access: 'admin',
  needsConnection: false,

  decide(_command, context) {
    recordSetupEvent(context.rows, 'checklist_dismissed_at', context.receivedAt);
  },

  describe: () => 'Hide the setup checklist',
};
