import { formatSignedQuantity } from '@fti/domain/quantity';
import { calculateTrendChange, TREND_DAYS } from '@fti/domain/score/trend';
import { formatDate } from '@fti/domain/time';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOCATION_GLYPHS } from '@/shared/pickers/location-picker';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { ScoreBadge } from '@/ui/score-badge';
import { ScoreTrend } from '@/ui/score-trend';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { describeMainCause, type RankedLocation } from './ranked-locations';

const styles = StyleSheet.create({ trendChange: { minWidth: SPACE.xxl } });

const COLUMNS: TableColumn<RankedLocation>[] = [
  {
    title: 'Score',
    weight: 1.7,
    getValue: ({ score }) => score,
    render: ({ score }) => <ScoreBadge isInline score={score} />,
  },
  {
    title: 'Location',
    weight: 2.1,
    getValue: ({ name }) => name,
    render: ({ kind, name }) => (
      <>
        <Icon glyph={LOCATION_GLYPHS[kind]} color="accent" />
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
      </>
    ),
  },
  { title: 'Assigned to', weight: 1.4, getValue: ({ assignees }) => assignees },
  {
    title: `${TREND_DAYS}-day trend`,
    weight: 2.2,
    getValue: ({ score_trend }) => calculateTrendChange(score_trend),
    render: ({ score_trend }) => (
      <>
        <Column fill padding="xs">
          <ScoreTrend trend={score_trend} />
        </Column>
        <View style={styles.trendChange}>
          <Text variant="detail" color="muted">
            {score_trend.length > 1 && formatSignedQuantity(calculateTrendChange(score_trend))}
          </Text>
        </View>
      </>
    ),
  },
  { title: 'Main cause', weight: 1.6, getValue: describeMainCause },
  {
    title: 'Last count',
    weight: 1.3,
    getValue: ({ last_counted_at }) => last_counted_at ?? '',
    render: ({ last_counted_at }) => (last_counted_at ? formatDate(last_counted_at) : 'Never'),
  },
];

export function RankingTable({
  locations,
  empty,
}: {
  locations: RankedLocation[];
  empty: ReactElement;
}): ReactNode {
  return (
    <DataTable
      label="Locations"
      columns={COLUMNS}
      items={locations}
      getKey={(location) => location.id}
      empty={empty}
      onPressItem={(location) => router.push(`/locations/${location.id}`)}
    />
  );
}
