import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useClient } from '@/data/hooks/use-client';

/** Runs the sync timer, and syncs at once on foreground and on any change of connectivity. */
export function useSyncTriggers(): void {
  const { scheduler } = useClient();
  useEffect(() => {
    scheduler.start();
    const subscriptions = [
      AppState.addEventListener('change', (state) => {
        if (state === 'active') scheduler.requestSync();
      }),
      addNetworkStateListener(() => scheduler.requestSync()),
    ];
    return () => {
      scheduler.stop();
      for (const subscription of subscriptions) subscription.remove();
    };
  }, [scheduler]);
}
