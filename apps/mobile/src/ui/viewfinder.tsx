import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE } from './tokens';

const styles = StyleSheet.create({
  frame: { minHeight: SIZE.viewfinder, borderRadius: RADIUS.control, overflow: 'hidden' },
  overlay: { flexGrow: 1, flexDirection: 'row', padding: SPACE.sm, gap: SPACE.sm },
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
  return (
    <View style={[styles.frame, { backgroundColor: colors.camera }]}>
      <View style={styles.overlay}>
        <View style={[styles.target, { borderColor: colors.brandAccent }]}>{children}</View>
        <View style={styles.controls}>{controls}</View>
      </View>
      <View style={[styles.caption, { backgroundColor: colors.brand }]}>
        <Text variant="caption" color="onBrand" align="center" numberOfLines={1} aria-live="polite">
          {caption}
        </Text>
      </View>
    </View>
  );
}
