import { toTimestamp, type Timestamp } from '@fti/domain/primitives/time';
import { useClient } from './use-client';
import { useObservableSelector } from './use-observable';

const MINUTE_MS = 60_000;

/**
 * Returns the end of the current minute on the server's clock, so that no row is dated after it. It is read again
 * at each sync attempt, failed ones too, and when the screen is shown again.
 */
export function useNow(): Timestamp {
  const { replica, sync } = useClient();
  const minute = useObservableSelector(sync.status, () => Math.floor(replica.clock.getTimeMs() / MINUTE_MS));
  return toTimestamp((minute + 1) * MINUTE_MS - 1);
}
