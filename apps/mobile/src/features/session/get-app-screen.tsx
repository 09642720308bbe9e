import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { IS_BROWSER } from '@/device/phone-app-link';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { PhoneAppButtons } from './phone-app-buttons';

/** The page behind the QR code that an admin shows. */
export function GetAppScreen(): ReactNode {
  if (!IS_BROWSER) return <Redirect href="/" />;
  return (
    <EntryScreen title="Get the phone app">
      <PhoneAppButtons path="/sign-in" />
      <Button
        label="Use this browser instead"
        variant="plain"
        shape="compact"
        onPress={() => router.replace('/')}
      />
    </EntryScreen>
  );
}
