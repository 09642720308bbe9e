import { calculateAverageScore, calculateAverageTrend } from '@fti/domain/fleet/average-trend';
import { formatRoundedMoney } from '@fti/domain/primitives/money';
import { formatSignedQuantity } from '@fti/domain/primitives/quantity';
import { formatLocalDate } from '@fti/domain/reports/period';
import { getScoreBand } from '@fti/domain/score/band';
import { calculateTrendChange, TREND_DAYS } from '@fti/domain/score/trend';
import type { DailyLoss, FleetLosses } from '@fti/domain/wire/fleet';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { Badge } from '@/ui/badge';
import { BarChart } from '@/ui/bar-chart';
import { Column, Divider, Row } from '@/ui/layout';
import { MetricCard } from '@/ui/metric-card';
import { Panel } from '@/ui/panel';
import { SCORE_BAND_STYLES } from '@/ui/score-badge';
import { ScoreTrend } from '@/ui/score-trend';
import { Text } from '@/ui/text';
import { useIsDesk } from '@/ui/theme';
import { UNKNOWN_FIGURE } from './fleet-formats';
import type { RankedLocation } from './ranked-locations';

function ScoreCard({ locations }: { locations: RankedLocation[] }): ReactNode {
  const ratedLocations = useMemo(() => locations.filter((location) => location.isRated), [locations]);
  const trend = useMemo(
    () => calculateAverageTrend(ratedLocations.map(({ score_trend }) => score_trend)),
    [ratedLocations],
  );
  if (ratedLocations.length === 0)
    return <MetricCard title="Average score" value={UNKNOWN_FIGURE} badge={<Badge label="No stock yet" />} />;
  const score = calculateAverageScore(ratedLocations);
  const change = calculateTrendChange(trend);
  const { word, tone } = SCORE_BAND_STYLES[getScoreBand(score)];
  return (
    <MetricCard title="Average score" value={String(score)} badge={<Badge label={word} tone={tone} />}>
      <ScoreTrend trend={trend} />
      {trend.length > 1 && (
        <Text variant="caption" color="muted">
          {`${change === 0 ? 'No change' : formatSignedQuantity(change)} in ${TREND_DAYS} days`}
        </Text>
      )}
    </MetricCard>
  );
}

function describeWorstDay(days: DailyLoss[], currency: string): string {
  const [worstDay] = days.filter(({ value }) => value > 0).sort((left, right) => right.value - left.value);
  if (!worstDay) return 'Nothing lost';
  return `Most: ${formatRoundedMoney(worstDay.value, currency)} on ${formatLocalDate(worstDay.date)}`;
}

function LossCard({ losses }: { losses: FleetLosses | undefined }): ReactNode {
  const { currency } = useOrganization();
  const title = `Lost in ${TREND_DAYS} days`;
  if (!losses) return <MetricCard title={title} value={UNKNOWN_FIGURE} />;
  const { total, by_day, period } = losses;
  return (
    <MetricCard
      title={title}
      value={formatRoundedMoney(total, currency)}
      onPress={() => router.push(`/reporting?report=losses&from=${period.from}&to=${period.to}`)}
    >
      <BarChart label="Losses by day" values={by_day.map(({ value }) => value)} />
      <Text variant="caption" color="muted">
        {describeWorstDay(by_day, currency)}
      </Text>
    </MetricCard>
  );
}

function StockCards({ locations }: { locations: RankedLocation[] }): ReactNode {
  const { currency } = useOrganization();
  const stockValue = locations.reduce((total, { stock }) => total + stock.value, 0);
  const lowBinCount = locations.reduce((total, { stock }) => total + stock.lowBinCount, 0);
  return (
    <>
      <MetricCard
        title="Stock value"
        value={formatRoundedMoney(stockValue, currency)}
        onPress={() => router.push('/reporting?report=stock-value')}
      />
      <Divider />
      <MetricCard
        title="Low bins"
        value={lowBinCount.toLocaleString()}
        onPress={() => router.push('/orders')}
      />
    </>
  );
}

interface FleetTotalsProps {
  locations: RankedLocation[];
  losses: FleetLosses | undefined;
}

export function FleetTotals({ locations, losses }: FleetTotalsProps): ReactNode {
  const isDesk = useIsDesk();
  const Stack = isDesk ? Row : Column;
  return (
    <Stack gap="md" align="stretch">
      <Panel flush fill={isDesk}>
        <ScoreCard locations={locations} />
      </Panel>
      <Panel flush fill={isDesk}>
        <LossCard losses={losses} />
      </Panel>
      <Panel flush fill={isDesk}>
        <StockCards locations={locations} />
      </Panel>
    </Stack>
  );
}
