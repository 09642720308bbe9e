import { atom, useAtom, useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useColors, useIsDesk } from './theme';
import { RADIUS, SIZE, SPACE } from './tokens';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const toastAtom = atom<Toast | undefined>(undefined);

const showToastAtom = atom(null, (get, set, toast: Toast) => {
  set(toastAtom, toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
  const hideToast = (): void => {
    if (get(toastAtom) === toast) set(toastAtom, undefined);
  };
  setTimeout(hideToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
});

/** The toast outlives navigation: it appears on whichever screen has the focus. */
export function useShowToast(): (toast: Toast) => void {
  return useSetAtom(showToastAtom);
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    bottom: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // At desk size a pane has up to two rows of buttons inside the area that the toast covers.
  deskFrame: { bottom: 2 * SIZE.target + 4 * SPACE.md },
  toast: {
    width: '100%',
    maxWidth: SIZE.dialogWidth,
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
});

export function ToastHost(): ReactNode {
  const colors = useColors();
  const isDesk = useIsDesk();
  const [toast, setToast] = useAtom(toastAtom);
  if (!toast) return null;

  function runAction(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <View style={[styles.frame, isDesk && styles.deskFrame]}>
      <View
        role="status"
        style={[styles.toast, { backgroundColor: colors.brand, borderColor: colors.brandAccent }]}
      >
        <Icon glyph={toast.isError ? CircleAlert : CircleCheck} color="brandAccent" />
        <Column fill>
          <Text variant="label" color="onBrand">
            {toast.message}
          </Text>
        </Column>
        {toast.action && (
          <Button label={toast.action.label} variant="onBrand" shape="compact" onPress={runAction} />
        )}
      </View>
    </View>
  );
}
