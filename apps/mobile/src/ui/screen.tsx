import { useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, useContext, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BlueprintGrid } from './blueprint-grid';
import { IconButton } from './button';
import { AfterFirstFrame } from './first-frame';
import { FormFooter, FormScope } from './form-scope';
import { navigateBack } from './navigation';
import { ScrollViewContext } from './scroll-target';
import { Text } from './text';
import { useColors } from './theme';
import { ToastHost } from './toast';
import { SIZE, SPACE } from './tokens';

/** What every screen shows under its title band, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** Whether the sidebar lists the screen, which then has no back button. */
export const IsSidebarPageContext = createContext(false);

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Buttons with the `onBrand` variant. */
  headerAction?: ReactNode;
  /** Stays at the bottom, above the keyboard. The primary button goes last. */
  footer?: ReactNode;
  /** A tab has no back button, and the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** `fill` neither scrolls nor pads, for a `VirtualList`, a `DataTable` or a `SplitView`. */
  layout?: 'scroll' | 'fill';
  /** Uses the whole width at desk size. */
  isWide?: boolean;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { width: '100%', alignSelf: 'center' },
  header: { minHeight: SIZE.row, flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  titles: { flex: 1, paddingVertical: SPACE.sm },
  topLevelTitles: { paddingLeft: SPACE.lg },
  scrollContent: { padding: SPACE.lg, gap: SPACE.xl },
  footer: { borderTopWidth: 1, flexShrink: 1 },
  footerContent: {
    maxWidth: SIZE.formWidth,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
  },
});

/** A padded, scrolling column of sections. */
export function ScrollColumn({
  children,
  maxWidth = SIZE.pageWidth,
}: {
  children: ReactNode;
  maxWidth?: number;
}): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.centered, styles.scrollContent, { maxWidth }]}
    >
      <ScrollViewContext value={scrollViewRef}>{children}</ScrollViewContext>
    </ScrollView>
  );
}

function FocusedOnly({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}

function ScreenFrame({
  title,
  subtitle,
  headerAction,
  footer,
  isTab,
  layout = 'scroll',
  isWide,
  children,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const isTopLevel = useContext(IsSidebarPageContext) || isTab;
  const maxWidth = isWide ? SIZE.pageWidth : SIZE.formWidth;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={{ backgroundColor: colors.brand, paddingTop: insets.top }}>
        <BlueprintGrid />
        <View style={[styles.centered, styles.header, { maxWidth }]}>
          {!isTopLevel && (
            <IconButton label="Back" icon={ArrowLeft} variant="onBrand" onPress={navigateBack} />
          )}
          <View style={[styles.titles, isTopLevel && styles.topLevelTitles]}>
            <Text variant="title" color="onBrand" role="heading" aria-level={1} numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="detail" color="onBrandMuted" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {headerAction}
        </View>
      </View>
      <FocusedOnly>{banner}</FocusedOnly>
      <View style={styles.fill}>
        {layout === 'fill' ? (
          <View style={[styles.fill, styles.centered, { maxWidth }]}>{children}</View>
        ) : (
          <ScrollColumn maxWidth={maxWidth}>{children}</ScrollColumn>
        )}
        <FocusedOnly>
          <ToastHost />
        </FocusedOnly>
      </View>
      {footer ? (
        <View style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.border }]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.centered, styles.footerContent]}
          >
            <FormFooter>{footer}</FormFooter>
          </ScrollView>
        </View>
      ) : null}
      {!isTab && (
        <View
          style={{ height: insets.bottom, backgroundColor: footer ? colors.surface : colors.background }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

/** Its first frame has the title and the footer, and `children` follow in the next. */
export function Screen({ children, ...props }: ScreenProps): ReactNode {
  return (
    <FormScope>
      <ScreenFrame {...props}>
        <AfterFirstFrame>{children}</AfterFirstFrame>
      </ScreenFrame>
    </FormScope>
  );
}
