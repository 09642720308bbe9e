import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from './badge';
import { BlueprintGrid } from './blueprint-grid';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Logo } from './logo';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE } from './tokens';
import { Touchable } from './touchable';
import { useIsKeyboardOpen } from './window-space';

export interface NavigationItem {
  label: string;
  href: string;
  icon: Glyph;
  isCurrent: boolean;
  onOpen: (href: string) => void;
  /** The number of things that need attention there. */
  alertCount?: number;
}

const styles = StyleSheet.create({
  tabBar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 2,
    paddingTop: SPACE.xs,
  },
  tabBadge: { position: 'absolute', top: SPACE.xs, left: '58%' },
  sidebar: { width: SIZE.sidebarWidth, borderRightWidth: 1 },
  sidebarItems: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  sidebarItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.compactTarget,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
  },
});

export function TabBar({ items }: { items: NavigationItem[] }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (useIsKeyboardOpen()) return null;
  return (
    <View
      role="navigation"
      style={[styles.tabBar, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
    >
      {items.map(({ label, href, icon, isCurrent, onOpen, alertCount }) => (
        <Touchable
          key={label}
          aria-current={isCurrent ? 'page' : undefined}
          accessibilityState={{ selected: isCurrent }}
          onPress={() => onOpen(href)}
          style={[styles.tab, { borderColor: isCurrent ? colors.accent : colors.border }]}
        >
          <Icon glyph={icon} color={isCurrent ? 'accent' : 'muted'} />
          <Text hasFixedWidth variant="caption" color={isCurrent ? 'accent' : 'muted'} numberOfLines={1}>
            {label}
          </Text>

          {alertCount ? (
            <View style={styles.tabBadge}>
              <Badge label={String(alertCount)} tone="danger" />
            </View>
          ) : null}
        </Touchable>
      ))}
    </View>
  );
}

const SidebarItem = memo(function SidebarItem({
  label,
  href,
  icon,
  isCurrent,
  onOpen,
  alertCount,
}: NavigationItem): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-current={isCurrent ? 'page' : undefined}
      onPress={() => onOpen(href)}
      style={[styles.sidebarItem, isCurrent && { backgroundColor: colors.brandRaised }]}
    >
      <Icon glyph={icon} color={isCurrent ? 'brandAccent' : 'onBrandMuted'} />
      <Column fill>
        <Text variant="label" color={isCurrent ? 'onBrand' : 'onBrandMuted'}>
          {label}
        </Text>
      </Column>
      {alertCount ? <Badge label={String(alertCount)} tone="danger" /> : null}
    </Touchable>
  );
});

export function Sidebar({ items }: { items: NavigationItem[] }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { backgroundColor: colors.brand, borderColor: colors.brandRaised, paddingTop: insets.top },
      ]}
    >
      <BlueprintGrid />
      <Column padding="lg">
        <Logo />
      </Column>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sidebarItems}>
        {items.map((item) => (
          <SidebarItem key={item.href} {...item} />
        ))}
      </ScrollView>
    </View>
  );
}
