import { parseRejectedCommand, type Command, type CommandKind } from '@fti/domain/commands/registry';
import { useSnapshot } from './use-client';

/** Returns the rejected command that a form opened with `?replaces=` changes and resends. */
export function useRejectedCommand<Kind extends CommandKind>(
  kind: Kind,
  clientId: string | undefined,
): Extract<Command, { kind: Kind }> | undefined {
  const snapshot = useSnapshot();
  const result = clientId === undefined ? undefined : snapshot.getRow('command_results', clientId);
  const command = result && parseRejectedCommand(result);
  return command?.kind === kind ? (command as Extract<Command, { kind: Kind }>) : undefined;
}
