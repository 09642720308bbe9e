import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useClient } from '@/data/hooks/use-client';

/** Android also emits an event for each change of signal strength, which must not start a sync. */
function addConnectivityListener(onChange: () => void): { remove(): void } {
  let previousState: NetworkState | undefined;
  return addNetworkStateListener((state) => {
    const hasChanged =
      state.type !== previousState?.type || state.isInternetReachable !== previousState?.isInternetReachable;
    previousState = state;
    if (hasChanged) onChange();
  });
}

/** Runs the sync timer, and syncs at once on entering or leaving the foreground and on any change of connectivity. */
export function useSyncTriggers(): void {
  const client = useClient();
  useEffect(() => {
    const { scheduler, notifications } = client;
    scheduler.start();
    const subscriptions = [
      AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          scheduler.requestSync();
          void notifications?.refreshPermission();
        } else {
          // iOS reports `inactive` first, and suspends the app a few seconds after `background`.
          void client.flushChanges();
        }
      }),
      addConnectivityListener(() => scheduler.requestSync()),
    ];
    return () => {
      scheduler.stop();
      for (const subscription of subscriptions) subscription.remove();
    };
  }, [client]);
}
