import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useClient } from '@/data/hooks/use-client';

/** Pulls every second while `isWaiting` and the screen is in front, so that a receipt's status is live. */
export function useFastPolling(isWaiting: boolean): void {
  const { scheduler } = useClient();
  const isActive = useIsFocused() && isWaiting;
  useEffect(() => (isActive ? scheduler.startFastPolling() : undefined), [scheduler, isActive]);
}
