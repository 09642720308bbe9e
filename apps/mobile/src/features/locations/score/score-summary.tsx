import { isRated } from '@fti/domain/fleet/rated-locations';
import { formatDate } from '@fti/domain/primitives/time';
import type { Location } from '@fti/domain/rows/locations';
import type { Score } from '@fti/domain/score/penalties';
import { calculateTrendChange } from '@fti/domain/score/trend';
import type { ReactNode } from 'react';
import { describeLastCount } from '@/shared/score/location-descriptions';
import { useStockState } from '@/shared/score/use-stock-state';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { ScoreBadge } from '@/ui/score-badge';
import { ScoreTrend } from '@/ui/score-trend';
import { Text } from '@/ui/text';

function describeTrend({ score_trend }: Location): string {
  const [oldestPoint, nextPoint] = score_trend;
  if (!oldestPoint || !nextPoint) return 'First day of scoring';
  const change = calculateTrendChange(score_trend);
  const startDate = formatDate(oldestPoint.date);
  if (change === 0) return `Same as on ${startDate}`;
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} since ${startDate}`;
}

/** `score` is the explained one, which can be newer than the location's. */
export function ScoreSummary({ location, score }: { location: Location; score: Score }): ReactNode {
  const stock = useStockState(location.id);
  return (
    <Panel>
      <Row gap="md">
        <ScoreBadge score={score.score} isRated={isRated(score, stock)} />
        <Column fill>
          <Text variant="label">{describeTrend(location)}</Text>
          <Text variant="detail" color="muted">
            {describeLastCount(location, stock)}
          </Text>
        </Column>
      </Row>
      {location.score_trend.length > 1 && <ScoreTrend variant="chart" trend={location.score_trend} />}
    </Panel>
  );
}
