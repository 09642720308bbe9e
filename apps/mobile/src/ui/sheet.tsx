import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './button';
import { Footer } from './footer';
import { FormScope } from './form-scope';
import { FormScrollView } from './form-scroll-view';
import { Divider } from './layout';
import { ErrorNotice } from './notice';
import { SheetHost } from './sheet-host';
import { SheetLayer } from './sheet-layer';
import { Text } from './text';
import { useColors, useIsDesk } from './theme';
import { RADIUS, SIZE, SPACE } from './tokens';
import { IsCompactContext, useBottomInset, useIsShortWindow } from './window-space';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** `fill` takes the full height and does not scroll, for a `VirtualList`. */
  layout?: 'scroll' | 'fill';
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  phoneFrame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  deskFrame: { flex: 1, justifyContent: 'center', alignItems: 'center', paddingBottom: SPACE.xl },
  sheet: {
    width: '100%',
    maxWidth: SIZE.dialogWidth,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    overflow: 'hidden',
  },
  dialog: { borderRadius: RADIUS.sheet, borderWidth: 1, maxHeight: SIZE.formWidth },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACE.lg,
  },
  title: { flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 },
  content: { padding: SPACE.lg, gap: SPACE.lg },
  fillBody: { flex: 1, minHeight: SIZE.row },
  // Shrinks to one row before the footer shrinks at all.
  scrollBody: { flexShrink: 1000, minHeight: SIZE.row },
});

function SheetFrame({ title, onClose, children, footer, layout = 'scroll' }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isDesk = useIsDesk();
  const isShort = useIsShortWindow();
  const paddingTop = insets.top + (isShort ? SPACE.none : SPACE.xl);
  const sheetColors = { backgroundColor: colors.background, borderColor: colors.border };

  // `KeyboardAvoidingView` only listens for events, so a keyboard that is already open would cover the sheet.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <SheetHost label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[isDesk ? styles.deskFrame : styles.phoneFrame, { paddingTop }]}>
          <View
            style={[styles.sheet, isDesk && styles.dialog, layout === 'fill' && styles.fill, sheetColors]}
          >
            <IsCompactContext value={isShort}>
              <View style={[styles.header, { backgroundColor: colors.surface }]}>
                {/* A browser focuses the first focusable element. On Close, Enter would discard the sheet. */}
                <View tabIndex={-1} style={styles.title}>
                  <Text variant="heading" role="heading" aria-level={2} numberOfLines={2}>
                    {title}
                  </Text>
                </View>
                <IconButton label="Close" icon={X} variant="plain" onPress={onClose} />
              </View>
            </IsCompactContext>
            <Divider />
            <FormScope>
              {layout === 'fill' ? (
                <View style={styles.fillBody}>{children}</View>
              ) : (
                <FormScrollView style={styles.scrollBody} contentContainerStyle={styles.content}>
                  {children}
                </FormScrollView>
              )}
              {footer ? <Footer>{footer}</Footer> : null}
            </FormScope>
            <View
              style={{ height: bottomInset, backgroundColor: footer ? colors.surface : colors.background }}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </SheetHost>
  );
}

/** A bottom sheet on a phone and a dialog at desk size, open while it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <SheetLayer>
      <SheetFrame {...props} />
    </SheetLayer>
  );
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isDestructive,
  isBusy,
  error,
}: ConfirmSheetProps): ReactNode {
  const footer = (
    <>
      <Button label="Cancel" variant="plain" onPress={onClose} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{message}</Text>
      <ErrorNotice message={error} />
    </Sheet>
  );
}
