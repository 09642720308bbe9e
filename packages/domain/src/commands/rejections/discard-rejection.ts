import type { CommandDefinition } from '../../decision/definition';
import { resolveOwnRejection } from './resolve-rejection';

export const discardRejection: CommandDefinition<{ rejected_client_id: string }> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    const isResolved = Boolean(
      context.rows.getRow('command_results', command.rejected_client_id)?.resolved_at,
    );
    if (!isResolved) resolveOwnRejection(context, command.rejected_client_id, 'discarded');
  },

  describe: () => 'Discard a rejected change',
};
