import type { Issue, Movement } from '@fti/domain/rows/stock';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { useHistoryTimeFormatter } from '@/shared/stock/use-history-time-formatter';
import { DetailRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';

/** Who recorded a movement or an issue, when it happened and when the server got it. */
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
  const formatTime = useHistoryTimeFormatter();
  return (
    <RowGroup>
      {jobNumber ? <DetailRow label="Job number" value={jobNumber} isCode /> : null}
      <DetailRow label="By" value={getMemberName(snapshot, record.member_id)} />
      <DetailRow label="Happened" value={formatTime(record.occurred_at)} />
      <DetailRow label="Synced" value={isSynced ? formatTime(record.received_at) : 'Not yet'} />
      {record.note !== null && <DetailRow label="Note" value={record.note} />}
    </RowGroup>
  );
}
