import { getScoreBand, type ScoreBand } from '@fti/domain/score/band';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE, TONE_COLORS, type Tone } from './tokens';

export const SCORE_BAND_STYLES: Record<ScoreBand, { word: string; tone: Tone }> = {
  red: { word: 'Poor', tone: 'danger' },
  amber: { word: 'Fair', tone: 'warning' },
  green: { word: 'Good', tone: 'success' },
};

const UNRATED_STYLE = { word: 'Empty', tone: 'neutral' } as const;

interface ScoreBadgeProps {
  score: number;
  /** False for an empty location that lost no points, whose 100 earns no colour. */
  isRated: boolean;
  /** Puts the word beside the number, for a table row. */
  isInline?: boolean;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: SIZE.row,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    padding: SPACE.xs,
  },
  inlineBadge: {
    minWidth: 2 * SIZE.compactTarget,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: 0,
  },
});

export function ScoreBadge({ score, isRated, isInline }: ScoreBadgeProps): ReactNode {
  const colors = useColors();
  const { word, tone } = isRated ? SCORE_BAND_STYLES[getScoreBand(score)] : UNRATED_STYLE;
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={`Compliance score ${score}, ${word}`}
      style={[
        styles.badge,
        isInline && styles.inlineBadge,
        { backgroundColor: colors[background], borderColor: colors[foreground] },
      ]}
    >
      <Text variant={isInline ? 'title' : 'quantity'} color={foreground}>
        {score}
      </Text>
      <Text variant="caption" color={foreground}>
        {word}
      </Text>
    </View>
  );
}
