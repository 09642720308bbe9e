import { PHONE_SETUP_PATH, type PhoneSetup } from '@fti/domain/wire/phone-setup';
import type { ReactNode } from 'react';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { QrCode } from '@/ui/qr-code';
import { QueryState } from '@/ui/query-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

function SetupCode({ setup }: { setup: PhoneSetup }): ReactNode {
  const missingPlatforms = [
    !setup.android_install_url && 'Android',
    !setup.ios_install_url && 'iPhone',
  ].filter(Boolean);
  return (
    <>
      <Column gap="sm">
        <QrCode svg={setup.qr_code_svg} label={`QR code for ${setup.page_url}`} />
        <Text variant="code" align="center" hasFixedWidth selectable>
          {setup.page_url}
        </Text>
      </Column>
      <Text>
        Have each member point their phone's camera at this. It opens a page that installs the app and
        connects it to this server.
      </Text>
      <Text color="muted">
        It signs nobody in, so it is safe to show or print. Each member still needs their own invitation.
      </Text>
      {missingPlatforms.length > 0 && (
        <Notice
          tone="warning"
          title={`No install address for ${missingPlatforms.join(' or ')}`}
          message="Ask whoever runs your server to set it. Until then, the page only connects an app that is already installed."
        />
      )}
    </>
  );
}

export function PhoneAppScreen(): ReactNode {
  const { data: setup, error, refetch } = useServerQuery<PhoneSetup>(PHONE_SETUP_PATH);
  return (
    <Screen title="Phone app">
      {setup ? (
        <SetupCode setup={setup} />
      ) : (
        <QueryState subject="the QR code" error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
