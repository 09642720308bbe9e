import { needsConnection } from '@fti/domain/commands/registry';
import { Rejection } from '@fti/domain/decision/rejection';
import type { Client, CommandInput } from './client';

/**
 * Records one command, or several that are queued all or none, and deletes the draft at `draftKey`. Throws a
 * `Rejection`, a `StorageError` or, for a command that needs a connection, an `UnreachableError`.
 */
export type SubmitCommand = (input: CommandInput | CommandInput[], draftKey?: string) => Promise<void>;

/** Returns the function that queues or sends a command, as its definition says. Use one for each form. */
export function createCommandSubmitter(client: Client): SubmitCommand {
  const unansweredIds = new Map<string, string>();

  /**
   * Any failure but a `Rejection` may follow the command's application, so the same input then reuses its
   * `client_id`. After a decision it gets a new one.
   */
  async function sendAtMostOnce(input: CommandInput, draftKey: string | undefined): Promise<void> {
    const inputKey = JSON.stringify(input);
    const clientId = unansweredIds.get(inputKey) ?? client.platform.generateId();
    unansweredIds.delete(inputKey);
    try {
      await client.sendCommand({ ...input, client_id: clientId }, draftKey);
    } catch (error) {
      if (!(error instanceof Rejection)) unansweredIds.set(inputKey, clientId);
      throw error;
    }
  }

  return (input, draftKey) => {
    if (Array.isArray(input)) return client.queueCommands(input, draftKey);
    return needsConnection(input, client.replica.snapshot.getValue())
      ? sendAtMostOnce(input, draftKey)
      : client.queueCommands([input], draftKey);
  };
}
