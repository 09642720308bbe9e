import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { clientAtom } from '@/data/hooks/use-client';
import { prepareDecoder } from '@/device/camera/decoder';
import { StartupGate } from '@/features/session/startup-gate';
import { SignInRedirect } from '@/features/shell/sign-in-redirect';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { Text } from '@/ui/text';
import { ThemeProvider } from '@/ui/theme-provider';

prepareDecoder();

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider>
      <EntryScreen title="Something went wrong">
        <Text color="muted">Your saved work is safe on this device.</Text>
        <Button label="Try again" onPress={() => void retry()} />
      </EntryScreen>
    </ThemeProvider>
  );
}

export default function RootLayout(): ReactNode {
  const isSignedIn = useAtomValue(clientAtom) !== undefined;
  return (
    <ThemeProvider>
      <StatusBar style="light" />
      <StartupGate>
        {/* It must render before the stack, whose guards replace the address. */}
        <SignInRedirect isSignedIn={isSignedIn} />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(signed-in)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="forgot-password" />
          </Stack.Protected>
        </Stack>
      </StartupGate>
    </ThemeProvider>
  );
}
