import { useState } from 'react';
import { UnreachableError } from '../api/http';
import type { CommandInput } from '../client';
import { useClient } from './use-client';

/**
 * Returns `client.sendCommand` with safe retries: after a lost reply the same command reuses its `client_id`,
 * so it applies once, and after a decision it gets a new one, so a corrected retry is decided afresh.
 */
export function useSendCommand(): (input: CommandInput, draftKey?: string) => Promise<void> {
  const client = useClient();
  const [unansweredIds] = useState(() => new Map<string, string>());
  return async (input, draftKey) => {
    const inputKey = JSON.stringify(input);
    const clientId = unansweredIds.get(inputKey) ?? client.platform.generateId();
    unansweredIds.delete(inputKey);
    try {
      await client.sendCommand({ ...input, client_id: clientId }, draftKey);
    } catch (error) {
      if (error instanceof UnreachableError) unansweredIds.set(inputKey, clientId);
      throw error;
    }
  };
}
