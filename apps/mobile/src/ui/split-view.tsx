import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SelectRowContext } from './list-contexts';
import { useColors, useIsDesk } from './theme';
import { SIZE } from './tokens';
import { usePaneFocus } from './use-pane-focus';

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
  /** Clears the selection. The Escape key calls it. */
  onClose?: () => void;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: SIZE.listPaneWidth, maxWidth: '45%', borderRightWidth: 1 },
  detailPane: { flex: 1, minWidth: 0 },
});

/** Shows `list` beside `detail` at desk size, and only `list` on a phone. */
export function SplitView({ list, detail, onClose }: SplitViewProps): ReactNode {
  const colors = useColors();
  const detailRef = useRef<View>(null);
  const focusDetail = usePaneFocus(detailRef, onClose);
  if (!useIsDesk()) return list;
  return (
    <View style={styles.panes}>
      <View style={[styles.listPane, { borderColor: colors.border }]}>
        <SelectRowContext value={focusDetail}>{list}</SelectRowContext>
      </View>
      <View ref={detailRef} tabIndex={-1} style={[styles.detailPane, { outlineColor: colors.accent }]}>
        {detail}
      </View>
    </View>
  );
}
