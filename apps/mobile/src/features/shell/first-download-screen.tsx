import type { ReactNode } from 'react';
import { describeError } from '@/data/errors';
import { useClient, useSyncStatus } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { LoadingState } from '@/ui/empty-state';
import { EntryScreen } from '@/ui/entry-screen';
import { ErrorNotice } from '@/ui/notice';

export function FirstDownloadScreen(): ReactNode {
  const client = useClient();
  const { error } = useSyncStatus();
  return (
    <EntryScreen title="Getting your stock">
      {error ? (
        <>
          <ErrorNotice message={describeError(error)} />
          <Button label="Sign out" variant="plain" onPress={() => void client.signOut()} />
          <Button label="Try again" onPress={() => client.scheduler.requestSync()} />
        </>
      ) : (
        <LoadingState label="After this download, the app works with no signal." />
      )}
    </EntryScreen>
  );
}
