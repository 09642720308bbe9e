import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { SIZE, SPACE } from './tokens';

const HEIGHT = SIZE.compactTarget - SPACE.sm;
const BASELINE_HEIGHT = 1;
const MIN_BAR_HEIGHT = 3;

const styles = StyleSheet.create({
  chart: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs / 2 },
  bar: { flex: 1 },
});

/** Draws one bar per value above 0, across its parent's width. `label` is read by screen readers. */
export function BarChart({ label, values }: { label: string; values: readonly number[] }): ReactNode {
  const colors = useColors();
  const largestValue = Math.max(...values);
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            value > 0
              ? {
                  height: Math.max((value / largestValue) * HEIGHT, MIN_BAR_HEIGHT),
                  backgroundColor: colors.accent,
                }
              : { height: BASELINE_HEIGHT, backgroundColor: colors.controlBorder },
          ]}
        />
      ))}
    </View>
  );
}
