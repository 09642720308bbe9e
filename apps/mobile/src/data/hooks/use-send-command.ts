import { useMemo } from 'react';
import { createCommandSender, type CommandSender } from '../command-sender';
import { useClient } from './use-client';

/** Returns `client.sendCommand` with retries that apply a command at most once. */
export function useSendCommand(): CommandSender {
  const client = useClient();
  return useMemo(() => createCommandSender(client), [client]);
}
