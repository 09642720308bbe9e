import type { CommandDefinition } from '../../decision/definition';
import { backdateDuplicates } from './backdate-duplicates';
import { buildRejectedWork } from './rejected-work';
import { requireOwnResult, resolveRejection } from './resolve-rejection';

export const discardRejection: CommandDefinition<{ rejected_client_id: string }> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    const result = requireOwnResult(context, command.rejected_client_id);
    if (result?.resolved_at !== null) return;
    backdateDuplicates(context, buildRejectedWork(result, []));
    resolveRejection(context, result, 'discarded');
  },

  describe: () => 'Discard a rejected change',
};
