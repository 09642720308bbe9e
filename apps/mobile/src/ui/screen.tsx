import { useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BlueprintGrid } from './blueprint-grid';
import { IconButton } from './button';
import { AfterFirstFrame } from './first-frame';
import { Footer } from './footer';
import { FormScope } from './form-scope';
import { FormScrollView } from './form-scroll-view';
import { HiddenWhileTyping } from './hidden-while-typing';
import { navigateBack } from './navigation';
import { Text } from './text';
import { useColors } from './theme';
import { ToastHost } from './toast';
import { SIZE, SPACE } from './tokens';
import { IsCompactContext, useBottomInset, useIsCompact, useIsShortWindow } from './window-space';

/** What every screen shows under its title band, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** Whether the sidebar lists the screen, which then has no back button. */
export const IsSidebarPageContext = createContext(false);

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Buttons with the `onBrand` variant. */
  headerAction?: ReactNode;
  /** Stays at the bottom, above the keyboard. The primary button goes last, and other controls in `HiddenWhileTyping`. */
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
  titles: { flex: 1, paddingTop: SPACE.sm, paddingBottom: SPACE.sm },
  compactHeader: { minHeight: SIZE.compactTarget },
  compactTitles: { paddingTop: SPACE.xs / 2, paddingBottom: SPACE.xs },
  topLevelTitles: { paddingLeft: SPACE.lg },
  scrollContent: { padding: SPACE.lg, gap: SPACE.xl },
  compactScrollContent: { paddingVertical: SPACE.sm, gap: SPACE.lg },
  // Keeps a row of the list in view, however tall the footer is.
  body: { flex: 1, minHeight: SIZE.row },
});

/** A padded, scrolling column of sections. */
export function ScrollColumn({
  children,
  maxWidth = SIZE.pageWidth,
}: {
  children: ReactNode;
  maxWidth?: number;
}): ReactNode {
  const isShort = useIsShortWindow();
  return (
    <FormScrollView
      tabIndex={0}
      contentContainerStyle={[
        styles.centered,
        styles.scrollContent,
        isShort && styles.compactScrollContent,
        { maxWidth },
      ]}
    >
      {children}
    </FormScrollView>
  );
}

function FocusedOnly({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}

function TitleBand({
  title,
  subtitle,
  headerAction,
  isTab,
  isWide,
}: Omit<ScreenProps, 'children'>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const isTopLevel = useContext(IsSidebarPageContext) || isTab;
  const maxWidth = isWide ? SIZE.pageWidth : SIZE.formWidth;
  return (
    <View style={{ backgroundColor: colors.brand, paddingTop: insets.top }}>
      <BlueprintGrid />
      <View style={[styles.centered, styles.header, isCompact && styles.compactHeader, { maxWidth }]}>
        {!isTopLevel && <IconButton label="Back" icon={ArrowLeft} variant="onBrand" onPress={navigateBack} />}
        <View style={[styles.titles, isCompact && styles.compactTitles, isTopLevel && styles.topLevelTitles]}>
          <Text
            variant={isCompact ? 'heading' : 'title'}
            color="onBrand"
            role="heading"
            aria-level={1}
            numberOfLines={2}
          >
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
  );
}

function ScreenFrame({ footer, layout = 'scroll', children, ...props }: ScreenProps): ReactNode {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const isShort = useIsShortWindow();
  const banner = useContext(ScreenBannerContext);
  const maxWidth = props.isWide ? SIZE.pageWidth : SIZE.formWidth;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <IsCompactContext value={isShort}>
        <TitleBand {...props} />
        <FocusedOnly>
          <HiddenWhileTyping>{banner}</HiddenWhileTyping>
        </FocusedOnly>
      </IsCompactContext>
      <View style={styles.body}>
        {layout === 'fill' ? (
          <View style={[styles.fill, styles.centered, { maxWidth }]}>{children}</View>
        ) : (
          <ScrollColumn maxWidth={maxWidth}>{children}</ScrollColumn>
        )}
        <FocusedOnly>
          <ToastHost />
        </FocusedOnly>
      </View>
      {footer ? <Footer>{footer}</Footer> : null}
      {!props.isTab && (
        <View style={{ height: bottomInset, backgroundColor: footer ? colors.surface : colors.background }} />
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
