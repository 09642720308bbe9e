import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BlueprintGrid } from './blueprint-grid';
import { Footer } from './footer';
import { FormScrollView } from './form-scroll-view';
import { Column } from './layout';
import { Logo } from './logo';
import { Text } from './text';
import { useColors, useIsDesk } from './theme';
import { RADIUS, SIZE, SPACE } from './tokens';
import { useIsKeyboardOpen } from './window-space';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.dialogWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xxl,
    gap: SPACE.xl,
  },
  card: { borderWidth: 1, borderRadius: RADIUS.sheet, padding: SPACE.xl, gap: SPACE.lg },
});

interface EntryScreenProps {
  title: string;
  children: ReactNode;
  /** A form's main button. It follows `children`, or stays above the keyboard while that is open. */
  submitButton?: ReactNode;
  /** Plain buttons that lead to other screens. */
  links?: ReactNode;
}

/** The frame of the screens outside the signed-in app: sign-in, invitations and blocking messages. */
export function EntryScreen({ title, children, submitButton, links }: EntryScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  const justifyContent = useIsDesk() ? 'center' : 'space-between';
  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.brand }]}>
      <BlueprintGrid />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <FormScrollView
          style={[styles.fill, { marginTop: insets.top }]}
          contentContainerStyle={[
            styles.content,
            { justifyContent, paddingBottom: insets.bottom + SPACE.lg },
          ]}
        >
          <Logo />
          <View style={[styles.card, { backgroundColor: colors.background, borderColor: colors.border }]}>
            <Text variant="title" role="heading" aria-level={1}>
              {title}
            </Text>
            {children}
            {submitButton ? (
              <Column gap="xs">
                {!isKeyboardOpen && submitButton}
                {links}
              </Column>
            ) : null}
          </View>
        </FormScrollView>
        {isKeyboardOpen && submitButton ? <Footer>{submitButton}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
