import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE } from './tokens';

const styles = StyleSheet.create({
  frame: { height: SIZE.viewfinder, borderRadius: RADIUS.control, overflow: 'hidden' },
  target: { flex: 1, margin: SPACE.lg, borderWidth: 2, borderRadius: RADIUS.control },
  caption: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});

/** Frames a camera preview, with a target outline and a caption over it. */
export function Viewfinder({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.camera }]}>
      {children}
      <View style={[styles.target, { borderColor: colors.brandAccent }]} />
      <View style={[styles.caption, { backgroundColor: colors.brand }]}>
        <Text variant="caption" color="onBrand" align="center" numberOfLines={1} aria-live="polite">
          {caption}
        </Text>
      </View>
    </View>
  );
}
