import type { Location } from '@fti/domain/rows/locations';
import {
  findLargestPenalty,
  formatPenalty,
  PENALTY_KEYS,
  PENALTY_LABELS,
  type PenaltyKey,
} from '@fti/domain/score/penalties';
import { SCORE_WINDOW_DAYS } from '@fti/domain/score/window';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import type { ServerQuery } from '@/data/hooks/use-server-query';
import { useLiveScores } from '@/shared/score/use-live-scores';
import { Choice } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider } from '@/ui/layout';
import { MissingScreen } from '@/ui/missing-screen';
import { Notice } from '@/ui/notice';
import { QueryState } from '@/ui/query-state';
import { Screen, ScrollColumn } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { Text } from '@/ui/text';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { ChangeOfHandsNotice } from './change-of-hands-notice';
import { listPenaltyEntries } from './penalty-entries';
import { PenaltyRow } from './penalty-row';
import { describePenaltyRule } from './penalty-rules';
import { ScoreSummary } from './score-summary';
import { useScoreExplanation } from './use-score-explanation';

function NoEntriesState({ query: { data, error, refetch } }: { query: ServerQuery<unknown> }): ReactNode {
  if (data) {
    const message = `Nothing from the last ${SCORE_WINDOW_DAYS} days needs fixing.`;
    return <EmptyState icon={CircleCheck} title="No points lost here" message={message} />;
  }
  return <QueryState subject="the records" error={error} onRetry={refetch} />;
}

function ScoreDetails({ location, view }: { location: Location; view: string | undefined }): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const isDesk = useIsDesk();
  const query = useScoreExplanation(location.id);
  const explanation = query.data;
  const score = explanation ?? location;
  // Chosen once, so that the list does not switch while someone is clearing its records.
  const [defaultKey] = useState<PenaltyKey>(findLargestPenalty(location) ?? 'penalty_a');
  const penaltyKey = PENALTY_KEYS.find((key) => key === view) ?? defaultKey;
  const entries = explanation ? listPenaltyEntries(snapshot, explanation, penaltyKey, currency) : [];
  const overview = (
    <Column gap="md" padding={isDesk ? 'none' : 'md'}>
      {query.isEstimate && <Notice tone="accent" title="Estimated from what is on this device" />}
      <ScoreSummary location={location} score={score} />
      <ChangeOfHandsNotice location={location} explanation={explanation} />
      <Choice
        label="Penalty"
        options={PENALTY_KEYS.map((key) => ({
          value: key,
          label: PENALTY_LABELS[key],
          detail: formatPenalty(score[key]),
        }))}
        value={penaltyKey}
        onChange={(key) => router.setParams({ view: key })}
      />
      {explanation && (
        <Text variant="detail" color="muted">
          {describePenaltyRule(explanation, penaltyKey, currency)}
        </Text>
      )}
    </Column>
  );
  const records = (
    <VirtualList
      header={
        isDesk ? undefined : (
          <>
            {overview}
            <Divider />
          </>
        )
      }
      items={entries}
      getKey={({ record }) => record.id}
      renderItem={(entry) => <PenaltyRow entry={entry} location={location} />}
      empty={<NoEntriesState query={query} />}
    />
  );
  return isDesk ? <SplitView list={<ScrollColumn>{overview}</ScrollColumn>} detail={records} /> : records;
}

export function ScoreScreen(): ReactNode {
  const { id, view } = useLocalSearchParams<{ id: string; view?: string }>();
  const location = useSnapshot().getRow('locations', id);
  useLiveScores();
  if (!location) return <MissingScreen subject="location" />;
  return (
    <Screen
      isWide
      layout="fill"
      title="Compliance score"
      subtitle={`${location.name} · last ${SCORE_WINDOW_DAYS} days`}
    >
      <ScoreDetails location={location} view={view} />
    </Screen>
  );
}
