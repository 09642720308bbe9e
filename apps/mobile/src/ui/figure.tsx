import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { SPACE, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface FigureProps {
  value: string;
  label: string;
  color?: ColorName;
}

/** A large number over its unit, for the end of a row. */
export function Figure({ value, label, color }: FigureProps): ReactNode {
  return (
    <Column align="flex-end">
      <Text variant="quantity" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {label}
      </Text>
    </Column>
  );
}

export interface Statistic extends FigureProps {
  onPress?: () => void;
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  cell: { flex: 1, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md },
  dividedCell: { borderLeftWidth: 1 },
});

/** Two to four figures side by side, for a flush `Panel` or a `RowGroup`. */
export function StatisticStrip({ statistics }: { statistics: Statistic[] }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.strip}>
      {statistics.map(({ value, label, color, onPress }, index) => {
        const style = [styles.cell, index > 0 && styles.dividedCell, { borderColor: colors.border }];
        const content = (
          <>
            <Text variant="title" color={color} align="center" hasFixedWidth>
              {value}
            </Text>
            <Text variant="caption" color="muted" align="center" hasFixedWidth>
              {label}
            </Text>
          </>
        );
        if (!onPress)
          return (
            <View key={label} style={style}>
              {content}
            </View>
          );
        return (
          <Touchable key={label} onPress={onPress} style={style}>
            {content}
          </Touchable>
        );
      })}
    </View>
  );
}
