import { formatTimestamp } from '@fti/domain/primitives/time';
import type { Issue, Movement } from '@fti/domain/rows/stock';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { buildJobHref } from '@/shared/stock/job-link';
import { DetailRow, ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';

function JobRow({ jobNumber }: { jobNumber: string }): ReactNode {
  const { role } = useSnapshot().actor;
  if (role !== 'manager') return <DetailRow label="Job number" value={jobNumber} isCode />;
  const href = buildJobHref({ job_number: jobNumber, property_id: null });
  return <ListRow title={jobNumber} subtitle="Job number" onPress={() => router.push(href)} />;
}

/** Who recorded a movement or an issue, when it happened and, if that was later, when the server got it. */
export function RecordFacts({
  record,
  jobNumber,
  isSynced,
}: {
  record: Movement | Issue;
  jobNumber: string | null | undefined;
  isSynced: boolean;
}): ReactNode {
  const snapshot = useSnapshot();
  const happenedText = formatTimestamp(record.occurred_at);
  const syncedText = isSynced ? formatTimestamp(record.received_at) : 'Not yet';
  return (
    <RowGroup>
      {jobNumber ? <JobRow jobNumber={jobNumber} /> : null}
      <DetailRow label="By" value={getMemberName(snapshot, record.member_id)} />
      <DetailRow label="Happened" value={happenedText} />
      {syncedText !== happenedText && <DetailRow label="Synced" value={syncedText} />}
      {record.note !== null && <DetailRow label="Note" value={record.note} />}
    </RowGroup>
  );
}
