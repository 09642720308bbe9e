import { Rejection } from '@fti/domain/commands/definition';
import type { Client, CommandInput } from './client';

export type CommandSender = (input: CommandInput, draftKey?: string) => Promise<void>;

/**
 * Returns `client.sendCommand` with safe retries. Any failure but a `Rejection` may follow the command's
 * application, so the same input then reuses its `client_id`. After a decision it gets a new one.
 */
export function createCommandSender(client: Client): CommandSender {
  const unansweredIds = new Map<string, string>();
  return async (input, draftKey) => {
    const inputKey = JSON.stringify(input);
    const clientId = unansweredIds.get(inputKey) ?? client.platform.generateId();
    unansweredIds.delete(inputKey);
    try {
      await client.sendCommand({ ...input, client_id: clientId }, draftKey);
    } catch (error) {
      if (!(error instanceof Rejection)) unansweredIds.set(inputKey, clientId);
      throw error;
    }
  };
}
