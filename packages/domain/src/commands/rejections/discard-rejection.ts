import type { CommandDefinition } from '../../decision/definition';
import { requireOwnResult, resolveRejection } from './resolve-rejection';

export const discardRejection: CommandDefinition<{ rejected_client_id: string }> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    const result = requireOwnResult(context, command.rejected_client_id);
    if (result?.resolved_at === null) resolveRejection(context, result, 'discarded');
  },

  describe: () => 'Discard a rejected change',
};
