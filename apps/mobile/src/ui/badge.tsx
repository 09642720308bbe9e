import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSingleStyle } from './single-style';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE, TONE_COLORS, type Tone } from './tokens';

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs / 2,
    maxWidth: '100%',
  },
  shelfTag: {
    minWidth: SIZE.compactTarget,
    maxWidth: SIZE.tile,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    padding: SPACE.xs,
  },
});

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

/** For a status that only a newer version of the app knows. */
export const UNKNOWN_STATUS_BADGE: BadgeProps = { label: 'Update to see status' };

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, getSingleStyle('backgroundColor', colors[background])]}>
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

/** Marks a row that shows a change which has not synced. */
export function PendingBadge(): ReactNode {
  return <Badge label="Pending" tone="accent" />;
}

export function ShelfTag({ code }: { code: string }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.shelfTag,
        getSingleStyle('borderColor', colors.border),
        getSingleStyle('backgroundColor', colors.background),
      ]}
    >
      <Text variant="code" color="muted" align="center" hasFixedWidth numberOfLines={2}>
        {code}
      </Text>
    </View>
  );
}
