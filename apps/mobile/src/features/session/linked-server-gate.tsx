import { router } from 'expo-router';
import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useLinkedServerUrl } from './entry-link';
import { serverAddressAtom } from './session-state';

/**
 * Anyone can send a link, so the user confirms its server before any form in `children` gets that address. The
 * form is unmounted meanwhile, which discards a password that was typed for another server.
 */
export function LinkedServerGate({ children }: { children: ReactNode }): ReactNode {
  const linkedServerUrl = useLinkedServerUrl();
  const [serverAddress, setServerAddress] = useAtom(serverAddressAtom);
  // Not the atom itself, which changes again when the form is sent with an edited address.
  const [confirmedAddress, setConfirmedAddress] = useState(serverAddress);
  if (linkedServerUrl === undefined || linkedServerUrl === confirmedAddress) return children;

  function confirmServer(serverUrl: string): void {
    setServerAddress(serverUrl);
    setConfirmedAddress(serverUrl);
  }

  return (
    <EntryScreen title="Connect to this server?">
      <Text variant="code">{linkedServerUrl}</Text>
      <Text color="muted">
        Your password and your work will go there. Connect only if it is your organization's.
      </Text>
      {serverAddress !== '' && (
        <Notice
          tone="warning"
          title="This phone uses another server"
          message={`It is set to ${serverAddress}.`}
        />
      )}
      <Column gap="xs">
        <Button label="Connect" onPress={() => confirmServer(linkedServerUrl)} />
        <Button label="Cancel" variant="plain" shape="compact" onPress={() => router.replace('/sign-in')} />
      </Column>
    </EntryScreen>
  );
}
