import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FormFooter } from './form-scope';
import { useColors } from './theme';
import { SIZE, SPACE } from './tokens';
import { IsCompactContext, useIsShortWindow } from './window-space';

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, flexShrink: 1 },
  content: {
    width: '100%',
    maxWidth: SIZE.formWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
  },
  compactContent: { paddingVertical: SPACE.sm },
});

/** The bottom of a screen or a sheet. If it does not fit, it scrolls from its end, where the main button is. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const isShort = useIsShortWindow();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });
  return (
    <View style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isShort && styles.compactContent]}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
      >
        <IsCompactContext value={isShort}>
          <FormFooter>{children}</FormFooter>
        </IsCompactContext>
      </ScrollView>
    </View>
  );
}
