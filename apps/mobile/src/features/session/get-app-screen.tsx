import { Redirect, router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { clientAtom } from '@/data/hooks/use-client';
import { IS_BROWSER } from '@/device/phone-app-link';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { PhoneAppButtons } from './phone-app-buttons';

/** The page behind the QR code that an admin shows. */
export function GetAppScreen(): ReactNode {
  // The router ignores a navigation to a screen that its guard hides.
  const startPath = useAtomValue(clientAtom) ? '/' : '/sign-in';
  if (!IS_BROWSER) return <Redirect href={startPath} />;
  return (
    <EntryScreen title="Get the phone app">
      <PhoneAppButtons path="/sign-in" />
      <Button
        label="Use this browser instead"
        variant="plain"
        shape="compact"
        onPress={() => router.replace(startPath)}
      />
    </EntryScreen>
  );
}
