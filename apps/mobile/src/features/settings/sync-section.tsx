import { describeCommand, type Command } from '@fti/domain/commands/registry';
import { formatCount } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useSnapshot, useSyncStatus } from '@/data/hooks/use-client';
import { usePendingCount } from '@/data/hooks/use-pending-changes';
import { useUnsentPhotos } from '@/data/hooks/use-stored-photos';
import { describeStoredPhoto } from '@/data/photos/photo-store';
import { Badge, PendingBadge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Section } from '@/ui/panel';

function PendingCommandRow({ command }: { command: Command }): ReactNode {
  return (
    <ListRow title={describeCommand(command, useSnapshot())} subtitle={formatDateTime(command.occurred_at)}>
      <PendingBadge />
    </ListRow>
  );
}

export function SyncSection(): ReactNode {
  const client = useClient();
  const snapshot = useSnapshot();
  const { lastSyncedAt } = useSyncStatus();
  const pendingCount = usePendingCount();
  const unsentPhotos = useUnsentPhotos();
  const synchronize = useAction(() => client.sync.synchronize());
  return (
    <Section title="Sync">
      <PagedRowGroup>
        <ListRow
          icon={pendingCount === 0 ? CircleCheck : CloudUpload}
          title={pendingCount === 0 ? 'No changes pending' : `${formatCount(pendingCount, 'change')} pending`}
          subtitle={lastSyncedAt && `Last synced ${formatDateTime(lastSyncedAt)}`}
          trailing={
            <IconButton
              label="Sync now"
              icon={RefreshCw}
              isBusy={synchronize.isRunning}
              onPress={synchronize.run}
            />
          }
        />
        {unsentPhotos.map(({ upload, fileName, takenAt, status }) => (
          <ListRow
            key={upload.photo_id}
            title={describeStoredPhoto({ fileName })}
            subtitle={status.state === 'refused' ? status.reason : formatDateTime(takenAt)}
            onPress={() => router.push(`/receipts/${upload.receipt_id}`)}
          >
            {status.state === 'refused' ? <Badge label="Not uploaded" tone="danger" /> : <PendingBadge />}
          </ListRow>
        ))}
        {snapshot.pendingCommands
          .map((command) => <PendingCommandRow key={command.client_id} command={command} />)
          .reverse()}
      </PagedRowGroup>
    </Section>
  );
}
