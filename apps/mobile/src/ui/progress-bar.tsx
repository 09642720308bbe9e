import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { RADIUS, SPACE } from './tokens';

const styles = StyleSheet.create({
  track: { height: SPACE.md, borderRadius: RADIUS.control, overflow: 'hidden', flexDirection: 'row' },
});

/** `fraction` runs from 0 to 1. `label` is read by screen readers. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const colors = useColors();
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors.accent }} />
    </View>
  );
}
