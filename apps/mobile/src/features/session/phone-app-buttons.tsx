import { PHONE_SETUP_PATH, type PhoneSetup } from '@fti/domain/wire/phone-setup';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { sendRequest } from '@/data/api/http';
import { openPhoneApp } from '@/device/phone-app-link';
import { devicePlatform } from '@/device/platform';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { serverAddressAtom } from './session-state';

/** The app's own query client exists only while someone is signed in. */
const queryClient = new QueryClient();

function InstallButtons({ setup }: { setup: PhoneSetup }): ReactNode {
  const installs = [
    { label: 'Install on Android', url: setup.android_install_url },
    { label: 'Install on iPhone', url: setup.ios_install_url },
  ];
  const advice = installs.some(({ url }) => url) ? 'Install it first.' : 'Ask your admin for it.';
  return (
    <>
      <Text color="muted">No app yet? {advice}</Text>
      {installs.map(
        ({ label, url }) =>
          url && (
            <Button
              key={label}
              label={label}
              icon={Download}
              variant="secondary"
              shape="compact"
              onPress={() => void Linking.openURL(url)}
            />
          ),
      )}
    </>
  );
}

/** Browsers only. Opens the app at `path`, with this server's address and `fragment`, or installs it. */
export function PhoneAppButtons({ path, fragment = '' }: { path: string; fragment?: string }): ReactNode {
  const serverUrl = useAtomValue(serverAddressAtom);
  const { data: setup } = useQuery(
    {
      queryKey: [serverUrl, PHONE_SETUP_PATH],
      queryFn: () => sendRequest<PhoneSetup>(devicePlatform.fetch, serverUrl + PHONE_SETUP_PATH),
    },
    queryClient,
  );
  return (
    <Column gap="sm">
      <Button
        label="Open the app"
        onPress={() => openPhoneApp(`${path}?server=${encodeURIComponent(serverUrl)}${fragment}`)}
      />
      {setup && <InstallButtons setup={setup} />}
    </Column>
  );
}
