import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldContainersContext, useFieldContainer } from './focused-field';
import { SPACE } from './tokens';
import { useIsKeyboardOpen } from './window-space';

const styles = StyleSheet.create({
  shown: { gap: SPACE.sm },
  // On a phone, `display: 'none'` would remove the native views, including a field that is just getting the focus.
  hidden: { position: 'absolute', left: 0, right: 0, height: 0, overflow: 'hidden' },
});

/** Gives the space of secondary controls to the form while the keyboard is open for another of its fields. */
export function HiddenWhileTyping({ children }: { children: ReactNode }): ReactNode {
  const { containerIds, focusedFieldRef, isScopeFocused } = useFieldContainer();
  const isHidden = useIsKeyboardOpen() && isScopeFocused && !focusedFieldRef;
  return (
    <View collapsable={false} aria-hidden={isHidden} style={isHidden ? styles.hidden : styles.shown}>
      <FieldContainersContext value={containerIds}>{children}</FieldContainersContext>
    </View>
  );
}
