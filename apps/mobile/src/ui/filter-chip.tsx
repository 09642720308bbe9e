import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE } from './tokens';
import { Touchable } from './touchable';

interface FilterChipProps {
  label: string;
  /** Replaces `label` while the filter is set. */
  value: string | undefined;
  /** Absent for a filter that has no picker. */
  onPress?: () => void;
  /** Absent for a setting that always has a value. */
  onClear?: () => void;
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', maxWidth: SIZE.sidebarWidth, borderWidth: 1, borderRadius: RADIUS.control },
  mainTarget: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.compactTarget,
    minWidth: SIZE.compactTarget,
    paddingHorizontal: SPACE.md,
  },
  clearableMainTarget: { paddingRight: SPACE.none },
  clearTarget: { width: SIZE.compactTarget, alignItems: 'center', justifyContent: 'center' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});

/** Shows one filter, and opens its picker. */
export function FilterChip({ label, value, onPress, onClear }: FilterChipProps): ReactNode {
  const colors = useColors();
  const isActive = value !== undefined && onClear !== undefined;
  const chipColors = isActive
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  return (
    <View style={[styles.chip, chipColors]}>
      <Touchable
        aria-label={value === undefined ? label : `${label}: ${value}`}
        disabled={!onPress}
        onPress={() => onPress?.()}
        style={[styles.mainTarget, isActive && styles.clearableMainTarget]}
      >
        <Text variant="caption" color={isActive ? 'accent' : 'text'} numberOfLines={1}>
          {value ?? label}
        </Text>
        {!isActive && <Icon glyph={ChevronDown} size="smallIcon" />}
      </Touchable>
      {isActive && (
        <Touchable
          aria-label={`Clear ${label.toLowerCase()}`}
          onPress={() => onClear()}
          style={styles.clearTarget}
        >
          <Icon glyph={X} color="accent" size="smallIcon" />
        </Touchable>
      )}
    </View>
  );
}

/** Without `wrap`, the chips scroll sideways. */
export function FilterChipRow({ children, wrap }: { children: ReactNode; wrap: boolean }): ReactNode {
  const row = (
    <Row role="group" aria-label="Filters" padding="md" wrap={wrap}>
      {children}
    </Row>
  );
  if (wrap) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}
