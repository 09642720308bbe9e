import { useSnapshot } from './use-client';

/** Returns the number of changes on this device that the server has not confirmed. */
export function usePendingCount(): number {
  return useSnapshot().pendingCommands.length;
}
