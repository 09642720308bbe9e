import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useColors } from './theme';
import { SPACE } from './tokens';

const CELL_SIZE = SPACE.lg;

/** Fills its parent with the faint grid of the brand surfaces. Render it as the first child. */
export function BlueprintGrid(): ReactNode {
  const colors = useColors();
  const patternId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={CELL_SIZE} height={CELL_SIZE} patternUnits="userSpaceOnUse">
            <Path d={`M${CELL_SIZE} 0V${CELL_SIZE}H0`} fill="none" stroke={colors.brandLine} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
