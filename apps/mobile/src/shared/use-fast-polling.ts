import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useClient } from '@/data/hooks/use-client';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Pulls every second while `isEnabled`, the screen is focused and the app is in the foreground. */
export function useFastPolling(isEnabled: boolean): void {
  const { scheduler } = useClient();
  const isForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  const shouldPoll = isForeground && isEnabled;
  useFocusEffect(
    useCallback(() => (shouldPoll ? scheduler.startFastPolling() : undefined), [scheduler, shouldPoll]),
  );
}
