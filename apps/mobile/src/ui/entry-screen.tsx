import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BlueprintGrid } from './blueprint-grid';
import { Logo } from './logo';
import { Text } from './text';
import { useColors, useIsDesk } from './theme';
import { RADIUS, SIZE, SPACE } from './tokens';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.dialogWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    gap: SPACE.xl,
  },
  card: { borderWidth: 1, borderRadius: RADIUS.sheet, padding: SPACE.xl, gap: SPACE.lg },
});

/** The frame of the screens outside the signed-in app: sign-in, invitations and blocking messages. */
export function EntryScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const justifyContent = useIsDesk() ? 'center' : 'space-between';
  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.brand }]}>
      <BlueprintGrid />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { justifyContent, paddingTop: insets.top + SPACE.xxl, paddingBottom: insets.bottom + SPACE.lg },
          ]}
        >
          <Logo />
          <View style={[styles.card, { backgroundColor: colors.background, borderColor: colors.border }]}>
            <Text variant="title" role="heading" aria-level={1}>
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
