import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE } from './tokens';
import { useIsCompact } from './window-space';

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: SIZE.viewfinder, borderRadius: RADIUS.control, overflow: 'hidden' },
  overlay: { flexGrow: 1, flexDirection: 'row', padding: SPACE.sm, gap: SPACE.sm },
  // As tall as its two controls, which stand beside the frame and its caption.
  compactFrame: { minHeight: 2 * SIZE.compactTarget + SPACE.xs },
  compactOverlay: { padding: SPACE.none },
  compactControls: { width: SIZE.compactTarget },
  compactCaption: { paddingVertical: SPACE.none },
  controls: { justifyContent: 'space-between' },
  target: { flex: 1, borderWidth: 2, borderRadius: RADIUS.control, overflow: 'hidden' },
  caption: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});

interface ViewfinderProps {
  caption: string;
  /** Up to two icon buttons. */
  controls?: ReactNode;
  children: ReactNode;
}

/** Frames a camera preview. It fills exactly the outline, so a code that it shows is a code inside the outline. */
export function Viewfinder({ caption, controls, children }: ViewfinderProps): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompact();
  return (
    <Row align="stretch">
      <View style={[styles.frame, isCompact && styles.compactFrame, { backgroundColor: colors.camera }]}>
        <View style={[styles.overlay, isCompact && styles.compactOverlay]}>
          <View style={[styles.target, { borderColor: colors.brandAccent }]}>{children}</View>
          {!isCompact && <View style={styles.controls}>{controls}</View>}
        </View>
        <View style={[styles.caption, isCompact && styles.compactCaption, { backgroundColor: colors.brand }]}>
          <Text variant="caption" color="onBrand" align="center" numberOfLines={1} aria-live="polite">
            {caption}
          </Text>
        </View>
      </View>
      {isCompact && <View style={[styles.controls, styles.compactControls]}>{controls}</View>}
    </Row>
  );
}
