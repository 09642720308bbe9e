import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { getSingleStyle } from './single-style';
import { useColors } from './theme';
import { SPACE, type SpaceName } from './tokens';
import { useIsLargeText } from './use-text-size';

interface StackProps extends Omit<ViewProps, 'style'> {
  gap?: SpaceName;
  padding?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the parent's free space. */
  fill?: boolean;
  wrap?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1 },
});

function renderStack(
  isRow: boolean,
  { gap, padding, align, justify, fill, wrap, ...props }: StackProps,
): ReactNode {
  const style = [
    isRow && styles.row,
    fill && styles.fill,
    wrap && styles.wrap,
    gap && getSingleStyle('gap', SPACE[gap]),
    padding && getSingleStyle('padding', SPACE[padding]),
    getSingleStyle('alignItems', align),
    getSingleStyle('justifyContent', justify),
  ];
  return <View {...props} style={style} />;
}

export function Column(props: StackProps): ReactNode {
  return renderStack(false, props);
}

export function Row(props: StackProps): ReactNode {
  return renderStack(true, props);
}

/** Text and then a control, side by side, or one above the other when the user's text is large. */
export function ControlRow({ children, control }: { children: ReactNode; control: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  const Stack = isLargeText ? Column : Row;
  return (
    <Stack gap="sm">
      <Column fill={!isLargeText}>{children}</Column>
      {control}
    </Stack>
  );
}

export function Divider(): ReactNode {
  const colors = useColors();
  return <View style={[styles.divider, getSingleStyle('backgroundColor', colors.border)]} />;
}
