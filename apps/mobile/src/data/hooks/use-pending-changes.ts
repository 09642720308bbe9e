import { useSnapshot } from './use-client';
import { useUnsentPhotos } from './use-stored-photos';

/** Returns the number of commands and receipt photos on this device that the server has not confirmed. */
export function usePendingCount(): number {
  return useSnapshot().pendingCommands.length + useUnsentPhotos().length;
}
