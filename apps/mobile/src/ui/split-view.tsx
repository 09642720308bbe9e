import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { useColors, useIsDesk } from './theme';
import { SIZE } from './tokens';

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: SIZE.listPaneWidth, maxWidth: '45%', borderRightWidth: 1 },
});

/** Shows `list` beside `detail` at desk size, and only `list` on a phone. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const colors = useColors();
  if (!useIsDesk()) return list;
  return (
    <View style={styles.panes}>
      <View style={[styles.listPane, { borderColor: colors.border }]}>{list}</View>
      <Column fill>{detail}</Column>
    </View>
  );
}
