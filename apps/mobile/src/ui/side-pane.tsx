import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Column } from './layout';
import { SelectRowContext } from './list-contexts';
import { useColors } from './theme';
import { SIZE, SPACE } from './tokens';
import { usePaneFocus } from './use-pane-focus';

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
  const { border, accent } = useColors();
  const paneRef = useRef<View>(null);
  const focusPane = usePaneFocus(paneRef, sidePane ? onClose : undefined);
  return (
    <View style={styles.layout}>
      <Column fill>
        <SelectRowContext value={focusPane}>{children}</SelectRowContext>
      </Column>
      {/* It stays mounted, because it takes the focus before it has content. */}
      <View
        ref={paneRef}
        tabIndex={-1}
        style={sidePane ? [styles.sidePane, { borderColor: border, outlineColor: accent }] : undefined}
      >
        {sidePane}
        {sidePane ? (
          <View style={styles.closeButton}>
            <IconButton label="Close details" icon={X} variant="plain" onPress={onClose} />
          </View>
        ) : null}
      </View>
    </View>
  );
}
