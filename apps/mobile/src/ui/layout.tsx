import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useColors } from './theme';
import { SPACE, type SpaceName } from './tokens';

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
  row: { flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1 },
});

function Stack({
  isRow,
  gap = 'none',
  padding = 'none',
  align,
  justify,
  fill,
  wrap,
  ...props
}: StackProps & { isRow?: boolean }): ReactNode {
  const layout = { gap: SPACE[gap], padding: SPACE[padding], alignItems: align, justifyContent: justify };
  return <View {...props} style={[isRow && styles.row, fill && styles.fill, wrap && styles.wrap, layout]} />;
}

export function Column(props: StackProps): ReactNode {
  return <Stack {...props} />;
}

export function Row(props: StackProps): ReactNode {
  return <Stack isRow align="center" gap="sm" {...props} />;
}

export function Divider(): ReactNode {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}
