import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

/** False in the background, in a hidden tab, and under the app switcher or the notification shade. */
export function useIsAppFocused(): boolean {
  const [isFocused, setIsFocused] = useState(true);
  useEffect(() => {
    const subscriptions = [AppState.addEventListener('change', (state) => setIsFocused(state === 'active'))];
    // Android stays `active` under its notification shade. Only Android has these events.
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', () => setIsFocused(false)),
        AppState.addEventListener('focus', () => setIsFocused(true)),
      );
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isFocused;
}
