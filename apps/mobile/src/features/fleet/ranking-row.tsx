import { formatRoundedMoney } from '@fti/domain/primitives/money';
import { capitalizeText, formatCount, joinDetails } from '@fti/domain/primitives/text';
import { formatAge, type Timestamp } from '@fti/domain/primitives/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOrganization } from '@/data/hooks/use-client';
import { describeLastCount } from '@/shared/score/location-descriptions';
import { Badge } from '@/ui/badge';
import { Column, Row } from '@/ui/layout';
import { rowStyles } from '@/ui/list-row';
import { ScoreBadge } from '@/ui/score-badge';
import { ScoreTrend } from '@/ui/score-trend';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SIZE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useIsLargeText } from '@/ui/use-text-size';
import { describeMainCause, type RankedLocation } from './ranked-locations';

const styles = StyleSheet.create({ trend: { width: SIZE.tile } });

function describeStock({ stock, lostValue = 0 }: RankedLocation, currency: string): string {
  return joinDetails(
    `${formatRoundedMoney(stock.value, currency)} in stock`,
    lostValue > 0 && `${formatRoundedMoney(lostValue, currency)} lost`,
    stock.lowBinCount > 0 && formatCount(stock.lowBinCount, 'low bin'),
  );
}

export function RankingRow({ location, now }: { location: RankedLocation; now: Timestamp }): ReactNode {
  const { currency } = useOrganization();
  const { surface } = useColors();
  const isLargeText = useIsLargeText();
  const lastCount = describeLastCount(location, location.stock);
  const hasFullCount = location.last_counted_at !== null;
  const lastSync = location.lastSyncedAt && `synced ${formatAge(location.lastSyncedAt, now)}`;
  const activity = joinDetails(hasFullCount && lastCount, lastSync);
  const trend = <ScoreTrend trend={location.score_trend} />;
  return (
    <Touchable
      onPress={() => router.push(`/locations/${location.id}`)}
      style={[rowStyles.row, { backgroundColor: surface }]}
    >
      <Column fill gap="sm">
        <Row gap="md">
          <ScoreBadge score={location.score} isRated={location.isRated} />
          <Column fill align="flex-start">
            <Text variant="label" numberOfLines={3}>
              {location.name}
            </Text>
            <Text variant="detail" color="muted" numberOfLines={isLargeText ? undefined : 2}>
              {location.assignees}
            </Text>
            <Row wrap gap="xs">
              {!hasFullCount && <Badge label={lastCount} tone={location.isRated ? 'warning' : 'neutral'} />}
              <Badge label={describeMainCause(location)} />
            </Row>
          </Column>
          {!isLargeText && <View style={styles.trend}>{trend}</View>}
        </Row>
        {isLargeText && trend}
        <Column>
          <Text variant="detail">{describeStock(location, currency)}</Text>
          {activity ? (
            <Text variant="detail" color="muted">
              {capitalizeText(activity)}
            </Text>
          ) : null}
        </Column>
      </Column>
    </Touchable>
  );
}
