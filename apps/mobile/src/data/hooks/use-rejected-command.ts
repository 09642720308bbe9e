import type { Command, CommandKind } from '@fti/domain/commands/registry';
import { toRejectedChange } from '../queries/rejections';
import { useSnapshot } from './use-client';

/** Returns the rejected command, with its amendments applied, that a form opened with `?replaces=` resends. */
export function useRejectedCommand<Kind extends CommandKind>(
  kind: Kind,
  clientId: string | undefined,
): Extract<Command, { kind: Kind }> | undefined {
  const snapshot = useSnapshot();
  const result = clientId === undefined ? undefined : snapshot.getRow('command_results', clientId);
  const command = result && toRejectedChange(snapshot, result).command;
  return command?.kind === kind ? (command as Extract<Command, { kind: Kind }>) : undefined;
}
