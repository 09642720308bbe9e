import { formatCount } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import type { ServerStatus } from '@fti/domain/wire/server-status';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { LostPhotosSheet } from './lost-photos-sheet';
import { getJobLabel, getMailAdvice } from './server-advice';

/** Mail and jobs fail without changing a row, so no sync would refresh the status. */
const REFRESH_INTERVAL_MS = 30_000;

function StatusDetails({ status: { mail, stuck_jobs, photos } }: { status: ServerStatus }): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false);
  const isWorking = !mail && !stuck_jobs;
  return (
    <>
      {mail && (
        <Notice
          tone="danger"
          title={`Email has been failing since ${formatDateTime(mail.failing_since)}`}
          message={getMailAdvice(mail.problem)}
        />
      )}
      {stuck_jobs && (
        <Notice
          tone="danger"
          title={`Background work has been stuck since ${formatDateTime(stuck_jobs.stuck_since)}`}
          message={`Waiting: ${stuck_jobs.kinds.map(getJobLabel).join(', ')}. Stock changes still sync. Ask whoever runs your server to check its log and restart its worker.`}
        />
      )}
      {photos.awaited_count > 0 && (
        <Notice
          tone="warning"
          title={`The server is missing ${formatCount(photos.awaited_count, 'recent receipt photo')}`}
          message="Phones send them again by themselves when the app is opened. Ask whoever runs your server to keep DATA_DIR on a disk that survives a restart."
        />
      )}
      {(isWorking || photos.lost_count > 0) && (
        <RowGroup>
          {isWorking && <ListRow icon={CircleCheck} title="No problems with email or background work" />}
          {photos.lost_count > 0 && (
            <ListRow
              icon={ImageOff}
              title={formatCount(photos.lost_count, 'lost receipt photo')}
              subtitle="Only a backup can bring them back"
              onPress={() => setIsListOpen(true)}
            />
          )}
        </RowGroup>
      )}
      {isListOpen && <LostPhotosSheet onClose={() => setIsListOpen(false)} />}
    </>
  );
}

export function ServerSection(): ReactNode {
  const { data: status, error } = useServerQuery<ServerStatus>(
    '/api/server-status',
    {},
    { refetchInterval: REFRESH_INTERVAL_MS },
  );
  return (
    <Section title="Server">
      {status && !error ? (
        <StatusDetails status={status} />
      ) : (
        <RowGroup>
          <ListRow
            icon={error ? CloudOff : undefined}
            title="Status unknown"
            subtitle={error ?? 'Checking'}
          />
        </RowGroup>
      )}
    </Section>
  );
}
