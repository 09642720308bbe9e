import { isRated } from '@fti/domain/fleet/rated-locations';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import type { Location } from '@fti/domain/rows/locations';
import { findRecentChangeOfHands } from '@fti/domain/score/change-of-hands';
import { formatPenalty, PENALTY_KEYS, PENALTY_LABELS } from '@fti/domain/score/penalties';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/data/hooks/use-now';
import { describeLastCount } from '@/shared/score/location-descriptions';
import { useStockState } from '@/shared/score/use-stock-state';
import { StatisticStrip } from '@/ui/figure';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Panel, RowGroup } from '@/ui/panel';
import { ScoreBadge } from '@/ui/score-badge';
import { ScoreTrend } from '@/ui/score-trend';
import { useIsDesk } from '@/ui/theme';
import { SIZE } from '@/ui/tokens';
import { useIsLargeText } from '@/ui/use-text-size';

const styles = StyleSheet.create({ deskSection: { width: 4 * SIZE.tile } });

/** A location's score and its three penalties. Each opens the records behind it. */
export function ScoreBreakdown({ location }: { location: Location }): ReactNode {
  const isDesk = useIsDesk();
  const isLargeText = useIsLargeText();
  const stock = useStockState(location.id);
  const changedAt = findRecentChangeOfHands(location, useNow());
  const scorePath = `/locations/${location.id}/score`;
  const badge = <ScoreBadge score={location.score} isRated={isRated(location, stock)} />;
  const summary = (
    <ListRow
      {...(isLargeText ? { trailing: badge } : { leading: badge })}
      title="Compliance score"
      subtitle={joinDetails(
        describeLastCount(location, stock),
        changedAt && `changed hands ${formatDate(changedAt)}`,
      )}
      onPress={() => router.push(scorePath)}
    />
  );
  const penalties = (
    <StatisticStrip
      statistics={PENALTY_KEYS.map((key) => ({
        label: PENALTY_LABELS[key],
        value: formatPenalty(location[key]),
        color: location[key] > 0 ? 'text' : 'muted',
        onPress: () => router.push(`${scorePath}?view=${key}`),
      }))}
    />
  );
  if (!isDesk) {
    return (
      <RowGroup>
        {summary}
        {penalties}
      </RowGroup>
    );
  }
  return (
    <Panel flush>
      <Row>
        <View style={styles.deskSection}>{summary}</View>
        <Column fill>
          <ScoreTrend trend={location.score_trend} />
        </Column>
        <View style={styles.deskSection}>{penalties}</View>
      </Row>
    </Panel>
  );
}
