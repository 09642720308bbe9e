import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Column } from './layout';
import { useColors } from './theme';
import { SIZE, SPACE } from './tokens';

interface SidePaneLayoutProps {
  children: ReactNode;
  sidePane: ReactNode;
  onClose: () => void;
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  sidePane: { width: SIZE.listPaneWidth, maxWidth: '50%', borderLeftWidth: 1 },
  closeButton: { position: 'absolute', top: SPACE.sm, right: SPACE.xs },
});

/** Gives `children` the whole width until there is a `sidePane` to show on their right. For desk size. */
export function SidePaneLayout({ children, sidePane, onClose }: SidePaneLayoutProps): ReactNode {
  const { border } = useColors();
  return (
    <View style={styles.layout}>
      <Column fill>{children}</Column>
      {sidePane ? (
        <View style={[styles.sidePane, { borderColor: border }]}>
          {sidePane}
          <View style={styles.closeButton}>
            <IconButton label="Close details" icon={X} variant="plain" onPress={onClose} />
          </View>
        </View>
      ) : null}
    </View>
  );
}
