import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { Text } from '@/ui/text';
import { startAppAtom, startupStatusAtom } from './session-state';

/** Renders `children` once the fonts are loaded and the local store is safe to use. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_500Medium,
    IBMPlexSans_600SemiBold,
    IBMPlexMono_500Medium,
  });
  const status = useAtomValue(startupStatusAtom);
  const startApp = useSetAtom(startAppAtom);
  useEffect(() => {
    void startApp({ takesOver: false });
  }, [startApp]);
  // iOS can launch the app in the background before the first unlock, when it refuses to read the keychain.
  useEffect(() => {
    if (status !== 'storage_unavailable') return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void startApp({ takesOver: false });
    });
    return () => subscription.remove();
  }, [status, startApp]);

  if (status === 'starting' || (!areFontsLoaded && !fontError)) return null;
  if (status === 'open_elsewhere') {
    return (
      <EntryScreen title="Open in another tab">
        <Text color="muted">The app works in one tab at a time, so that no change is lost.</Text>
        <Button label="Use here" onPress={() => void startApp({ takesOver: true })} />
      </EntryScreen>
    );
  }
  if (status === 'storage_unavailable') {
    return (
      <EntryScreen title="Can't save on this device">
        <Text color="muted">
          The app needs storage to keep your work safe offline. Free up some space and open it again. In a
          browser, leave private browsing and use an https address.
        </Text>
      </EntryScreen>
    );
  }
  return children;
}
