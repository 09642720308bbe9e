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

const styles = StyleSheet.create({
  badge: {
    minWidth: SIZE.row,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    padding: SPACE.xs,
  },
});

export function ScoreBadge({ score }: { score: number }): ReactNode {
  const colors = useColors();
  const { word, tone } = SCORE_BAND_STYLES[getScoreBand(score)];
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={`Compliance score ${score}, ${word}`}
      style={[styles.badge, { backgroundColor: colors[background], borderColor: colors[foreground] }]}
    >
      <Text variant="quantity" color={foreground}>
        {score}
      </Text>
      <Text variant="caption" color={foreground}>
        {word}
      </Text>
    </View>
  );
}
