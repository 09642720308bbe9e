import { formatRoundedMoney } from '@fti/domain/primitives/money';
import { formatAge } from '@fti/domain/primitives/time';
import { calculateTrendChange, TREND_DAYS } from '@fti/domain/score/trend';
import { buildInvestigationHref } from '@fti/domain/wire/investigation-link';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOrganization } from '@/data/hooks/use-client';
import { describeLastCount } from '@/shared/score/location-descriptions';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { Column } from '@/ui/layout';
import { ScoreBadge } from '@/ui/score-badge';
import { ScoreTrend } from '@/ui/score-trend';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SIZE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { UNKNOWN_FIGURE } from './fleet-formats';
import { describeMainCause, type RankedLocation } from './ranked-locations';
import type { Fleet } from './use-fleet';

const styles = StyleSheet.create({
  link: {
    minHeight: SIZE.compactTarget,
    minWidth: SIZE.compactTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  underline: { borderBottomWidth: 1 },
});

/** A loss opens the adjustments that it sums. */
function LossCell({ location, fleet }: { location: RankedLocation; fleet: Fleet }): ReactNode {
  const { currency } = useOrganization();
  const { accent } = useColors();
  const { id, name, lostValue } = location;
  const amount = lostValue === undefined ? UNKNOWN_FIGURE : formatRoundedMoney(lostValue, currency);
  if (!lostValue)
    return (
      <Text variant="detail" color="muted">
        {amount}
      </Text>
    );
  const href = buildInvestigationHref({
    location_id: id,
    type: 'losses',
    ...fleet.activity?.losses.period,
  });
  return (
    <Touchable aria-label={`${amount} lost in ${name}`} onPress={() => router.push(href)} style={styles.link}>
      <View style={[styles.underline, { borderColor: accent }]}>
        <Text variant="detail" color="accent">
          {amount}
        </Text>
      </View>
    </Touchable>
  );
}

const SCORE_COLUMNS: TableColumn<RankedLocation>[] = [
  {
    title: 'Score',
    weight: 1.6,
    getValue: ({ score }) => score,
    render: (location) => (
      <Column align="center">
        <ScoreBadge isInline score={location.score} isRated={location.isRated} />
        {location.last_counted_at === null && (
          <Text variant="caption" color={location.isRated ? 'warning' : 'muted'}>
            {describeLastCount(location, location.stock)}
          </Text>
        )}
      </Column>
    ),
  },
  {
    title: 'Location',
    weight: 1.9,
    getValue: ({ name }) => name,
    render: ({ name, assignees }) => (
      <Column fill>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={1}>
          {assignees}
        </Text>
      </Column>
    ),
  },
  {
    title: `${TREND_DAYS}-day trend`,
    weight: 2,
    getValue: ({ score_trend }) => calculateTrendChange(score_trend),
    render: (location) => (
      <Column fill>
        <ScoreTrend trend={location.score_trend} />
        <Text variant="caption" color="muted">
          {describeMainCause(location)}
        </Text>
      </Column>
    ),
  },
];

function listColumns(fleet: Fleet, currency: string): TableColumn<RankedLocation>[] {
  return [
    ...SCORE_COLUMNS,
    {
      title: 'Stock value',
      weight: 1.3,
      isNumeric: true,
      getValue: ({ stock }) => stock.value,
      render: ({ stock }) => formatRoundedMoney(stock.value, currency),
    },
    {
      title: `${TREND_DAYS}-day loss`,
      weight: 0.95,
      isNumeric: true,
      getValue: ({ lostValue = 0 }) => lostValue,
      render: (location) => <LossCell location={location} fleet={fleet} />,
    },
    { title: 'Low bins', weight: 0.8, isNumeric: true, getValue: ({ stock }) => stock.lowBinCount },
    {
      title: 'Last count',
      weight: 1.1,
      isNumeric: true,
      getValue: ({ last_counted_at }) => last_counted_at ?? '',
      render: ({ last_counted_at }) => (last_counted_at ? formatAge(last_counted_at, fleet.now) : 'Never'),
    },
    {
      title: 'Last sync',
      isNumeric: true,
      getValue: ({ lastSyncedAt = '' }) => lastSyncedAt,
      render: ({ lastSyncedAt }) => (lastSyncedAt ? formatAge(lastSyncedAt, fleet.now) : UNKNOWN_FIGURE),
    },
  ];
}

interface RankingTableProps {
  locations: RankedLocation[];
  fleet: Fleet;
  empty: ReactElement;
}

export function RankingTable({ locations, fleet, empty }: RankingTableProps): ReactNode {
  const { currency } = useOrganization();
  return (
    <DataTable
      label="Locations"
      columns={listColumns(fleet, currency)}
      items={locations}
      getKey={(location) => location.id}
      empty={empty}
      onPressItem={(location) => router.push(`/locations/${location.id}`)}
    />
  );
}
