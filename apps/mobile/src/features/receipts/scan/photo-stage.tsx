import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  caption: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});

/** A dark area that fills the screen with the camera or a photo, over one line of guidance. */
export function PhotoStage({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.stage, { backgroundColor: colors.camera }]}>
      <Column fill>{children}</Column>
      <View style={[styles.caption, { backgroundColor: colors.brand }]}>
        <Text variant="caption" color="onBrand" align="center" aria-live="polite">
          {caption}
        </Text>
      </View>
    </View>
  );
}
