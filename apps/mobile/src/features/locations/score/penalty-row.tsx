import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate, formatDateTime } from '@fti/domain/primitives/time';
import type { Location } from '@fti/domain/rows/locations';
import { isFirstCountRecord, isInheritedRecord } from '@fti/domain/score/change-of-hands';
import { formatPenalty } from '@fti/domain/score/penalties';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { RecordShortageButton } from '@/shared/stock/record-shortage-button';
import { Badge } from '@/ui/badge';
import { Figure } from '@/ui/figure';
import { ListRow } from '@/ui/list-row';
import type { PenaltyEntry } from './penalty-entries';

export function PenaltyRow({ entry, location }: { entry: PenaltyEntry; location: Location }): ReactNode {
  const { member_id, occurred_at, expires_at } = entry.record;
  const author = joinDetails(getMemberName(useSnapshot(), member_id), formatDateTime(occurred_at));
  return (
    <>
      <ListRow
        title={entry.title}
        subtitle={`${entry.cause}\n${author}`}
        trailing={<Figure value={formatPenalty(entry.points)} label="points" />}
        onPress={() => router.push(entry.href)}
      >
        {isInheritedRecord(entry.record, location) && (
          <Badge label="Before it changed hands" tone="warning" />
        )}
        {isFirstCountRecord(entry.record, location) && (
          <Badge label="Found just after it changed hands" tone="warning" />
        )}
        <Badge label={entry.remedy} tone="accent" />
        <Badge label={`Drops off ${formatDate(expires_at)}`} />
      </ListRow>
      {entry.shortage && <RecordShortageButton {...entry.shortage} />}
    </>
  );
}
