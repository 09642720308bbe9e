import { formatCount } from '@fti/domain/primitives/text';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient } from '@/data/hooks/use-client';
import { usePendingCount } from '@/data/hooks/use-pending-changes';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { navigateHome } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useLinkedServerUrl } from './entry-link';

export function AlreadySignedInScreen({ linkedEmail }: { linkedEmail: string }): ReactNode {
  const client = useClient();
  const pendingCount = usePendingCount();
  const signOut = useAction(() => client.signOut());
  const linkedServerUrl = useLinkedServerUrl() ?? client.session.serverUrl;
  const isForSomeoneElse = linkedEmail !== '' && linkedEmail !== client.session.email;
  return (
    <EntryScreen title="You are already signed in">
      <Text color="muted">
        This device is signed in as {client.session.email}.
        {isForSomeoneElse && ` The link is for ${linkedEmail}.`}
      </Text>
      {linkedServerUrl !== client.session.serverUrl && (
        <Notice
          tone="warning"
          title="The link is for another server"
          message={`It leads to ${linkedServerUrl}. This device uses ${client.session.serverUrl}.`}
        />
      )}
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(pendingCount, 'change has', 'changes have')} not synced`}
          message="Unsent work stays on this device until the same person signs in here again."
        />
      )}
      <Button label="Stay signed in" variant="secondary" onPress={navigateHome} />
      <Button label="Sign out and continue" isBusy={signOut.isRunning} onPress={signOut.run} />
    </EntryScreen>
  );
}
