import { formatCount } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import type { Location } from '@fti/domain/rows/locations';
import {
  findRecentChangeOfHands,
  needsCountAfterChangeOfHands,
  summarizeInheritedRecords,
} from '@fti/domain/score/change-of-hands';
import type { ScoreExplanation } from '@fti/domain/score/explanation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '@/data/hooks/use-now';
import { useStockState } from '@/shared/score/use-stock-state';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

function describeInheritedRecords(explanation: ScoreExplanation, location: Location): string {
  const { recordCount, scoreWithout } = summarizeInheritedRecords(explanation, location);
  if (recordCount === 0) return 'No record from before then costs points.';
  const records = formatCount(recordCount, 'record is', 'records are');
  return `${records} from before then. Without ${recordCount === 1 ? 'it' : 'them'} the score would be ${scoreWithout}.`;
}

export function ChangeOfHandsNotice({
  location,
  explanation,
}: {
  location: Location;
  explanation: ScoreExplanation | undefined;
}): ReactNode {
  const now = useNow();
  const { hasStock } = useStockState(location.id);
  const changedAt = findRecentChangeOfHands(location, now);
  if (!changedAt) return null;
  return (
    <Notice
      tone="accent"
      title={`Changed hands on ${formatDate(changedAt)}`}
      message={explanation && describeInheritedRecords(explanation, location)}
    >
      {hasStock && needsCountAfterChangeOfHands(location, now) && (
        <Button
          label={`Count ${location.name}`}
          variant="secondary"
          shape="compact"
          onPress={() => router.push(`/count?location=${location.id}`)}
        />
      )}
    </Notice>
  );
}
