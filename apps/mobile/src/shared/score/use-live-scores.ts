import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useClient, useSnapshot } from '@/data/hooks/use-client';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Polls quickly while a manager is looking at the screen, because other people's work changes its scores. A
 * technician's own push is followed by quick pulls anyway, so their battery is spared.
 */
export function useLiveScores(): void {
  const { scheduler } = useClient();
  const isManager = useSnapshot().actor.role === 'manager';
  const isForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  const shouldPoll = isManager && isForeground;
  useFocusEffect(
    useCallback(() => (shouldPoll ? scheduler.startFastPolling() : undefined), [scheduler, shouldPoll]),
  );
}
