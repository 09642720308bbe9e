import type { TrendPoint } from '@fti/domain/rows/locations';
import { BAND_MINIMUMS, getScoreBand } from '@fti/domain/score/band';
import { MAX_SCORE } from '@fti/domain/score/penalties';
import { countDaysBetween, TREND_DAYS } from '@fti/domain/score/trend';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { SCORE_BAND_STYLES } from './score-badge';
import { Text } from './text';
import { useColors } from './theme';
import { FONTS, SIZE, SPACE, TEXT_VARIANTS, TONE_COLORS } from './tokens';

const DOT_RADIUS = 3;
const INSET = DOT_RADIUS + 1;
/** Trends share one scale down to this score, so that the slopes in a list can be compared. */
const DEFAULT_AXIS_MINIMUM = 50;
const LABEL_FONT_SIZE = TEXT_VARIANTS.overline.fontSize;

const VARIANTS = {
  sparkline: { height: SIZE.compactTarget - SPACE.sm, labelWidth: 0, gridScores: [] },
  chart: {
    height: 2 * SIZE.target,
    labelWidth: SPACE.xl,
    gridScores: [BAND_MINIMUMS.amber, BAND_MINIMUMS.green],
  },
};

interface ScoreTrendProps {
  trend: readonly TrendPoint[];
  /** `chart` is taller, and marks where the colours change. */
  variant?: keyof typeof VARIANTS;
}

interface TrendPlotProps extends Required<ScoreTrendProps> {
  latestPoint: TrendPoint;
  width: number;
}

function TrendPlot({ trend, variant, latestPoint, width }: TrendPlotProps): ReactNode {
  const colors = useColors();
  const { height, labelWidth, gridScores } = VARIANTS[variant];
  const { foreground, background } = TONE_COLORS[SCORE_BAND_STYLES[getScoreBand(latestPoint.score)].tone];
  const axisMinimum = Math.min(DEFAULT_AXIS_MINIMUM, ...trend.map((point) => point.score));
  const right = width - INSET;
  const dayWidth = (right - labelWidth) / (TREND_DAYS - 1);
  const getY = (score: number): number =>
    INSET + ((MAX_SCORE - score) / (MAX_SCORE - axisMinimum)) * (height - 2 * INSET);
  const coordinates = trend.map(({ date, score }) => ({
    x: right - countDaysBetween(date, latestPoint.date) * dayWidth,
    y: getY(score),
  }));
  const left = Math.min(...coordinates.map(({ x }) => x));
  const linePath = `M${coordinates.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return (
    <Svg width={width} height={height}>
      <Path d={`${linePath}V${height}H${left}Z`} fill={colors[background]} />
      <Line x1={labelWidth} x2={right} y1={height} y2={height} stroke={colors.border} strokeWidth={2} />
      {gridScores.map((score) => (
        <G key={score} transform={`translate(0 ${getY(score)})`}>
          <Line x1={labelWidth} x2={right} stroke={colors.controlBorder} strokeDasharray="2 4" />
          <SvgText
            dy={LABEL_FONT_SIZE / 3}
            fill={colors.muted}
            fontFamily={FONTS.mono}
            fontSize={LABEL_FONT_SIZE}
          >
            {score}
          </SvgText>
        </G>
      ))}
      <Path d={linePath} fill="none" stroke={colors[foreground]} strokeWidth={2} strokeLinejoin="round" />
      <Circle cx={right} cy={getY(latestPoint.score)} r={DOT_RADIUS} fill={colors[foreground]} />
    </Svg>
  );
}

/** Draws a location's daily scores across its parent's width, in the colour of the latest. */
export function ScoreTrend({ trend, variant = 'sparkline' }: ScoreTrendProps): ReactNode {
  const [width, setWidth] = useState(0);
  const [oldestPoint, latestPoint] = [trend[0], trend.at(-1)];
  if (!oldestPoint || !latestPoint) {
    return (
      <Text variant="detail" color="muted">
        No trend yet
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${TREND_DAYS}-day trend from ${oldestPoint.score} to ${latestPoint.score}`}
      style={{ height: VARIANTS[variant].height }}
      // A covered screen has a width of 0 in a browser.
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {width > 0 && <TrendPlot trend={trend} variant={variant} latestPoint={latestPoint} width={width} />}
      </View>
    </View>
  );
}
