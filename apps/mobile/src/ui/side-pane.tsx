import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { useColors } from './theme';
import { SIZE } from './tokens';

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  sidePane: { width: SIZE.listPaneWidth, maxWidth: '50%', borderLeftWidth: 1 },
});

/** Gives `children` the whole width until there is a `sidePane` to show on their right. For desk size. */
export function SidePaneLayout({
  children,
  sidePane,
}: {
  children: ReactNode;
  sidePane: ReactNode;
}): ReactNode {
  const { border } = useColors();
  return (
    <View style={styles.layout}>
      <Column fill>{children}</Column>
      {sidePane ? <View style={[styles.sidePane, { borderColor: border }]}>{sidePane}</View> : null}
    </View>
  );
}
