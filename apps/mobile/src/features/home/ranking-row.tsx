import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeLastCount } from '@/shared/score/location-descriptions';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { ScoreBadge } from '@/ui/score-badge';
import { ScoreTrend } from '@/ui/score-trend';
import { SIZE } from '@/ui/tokens';
import { describeMainCause, type RankedLocation } from './ranked-locations';

const styles = StyleSheet.create({ trend: { width: SIZE.tile } });

export function RankingRow({ location }: { location: RankedLocation }): ReactNode {
  return (
    <ListRow
      leading={<ScoreBadge score={location.score} />}
      title={location.name}
      subtitle={`${location.assignees}\n${describeLastCount(location)}`}
      trailing={
        <View style={styles.trend}>
          <ScoreTrend trend={location.score_trend} />
        </View>
      }
      onPress={() => router.push(`/locations/${location.id}`)}
    >
      <Badge label={describeMainCause(location)} />
    </ListRow>
  );
}
