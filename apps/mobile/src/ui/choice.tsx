import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE } from './tokens';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-text-size';
import { useIsCompact } from './window-space';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChoiceProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /**
   * `segments` share one row, and `wrappingSegments` do so until a label would break.
   * `wrap` flows onto more rows, and `scroll` stays on one row.
   */
  layout?: 'segments' | 'wrappingSegments' | 'wrap' | 'scroll';
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACE.sm },
  wrappingGroup: { flexWrap: 'wrap' },
  wrappingSegmentGroup: { flexGrow: 1, flexWrap: 'wrap' },
  scroller: { flexGrow: 0 },
  option: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: SIZE.chipWidth,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  compactOption: { minHeight: SIZE.compactTarget },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: SIZE.compactTarget,
    paddingHorizontal: SPACE.xs,
  },
  singleWordSegment: { flexShrink: 0 },
  selectedOption: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
});

function isSingleWord({ label }: ChoiceOption<string>): boolean {
  return !label.includes(' ');
}

/** A single choice among a few options. */
export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
  layout = 'segments',
}: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompact();
  const selectedStyle = [
    styles.selectedOption,
    { backgroundColor: colors.accentSoft, borderColor: colors.accent, outlineColor: colors.accent },
  ];
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  const isSegmented = layout === 'segments' || layout === 'wrappingSegments';
  const cannotShrink = useIsLargeText() || options.every(isSingleWord);
  const wrapsSegments = (isSegmented && cannotShrink) || layout === 'wrappingSegments';
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        layout === 'wrap' && styles.wrappingGroup,
        wrapsSegments && styles.wrappingSegmentGroup,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isCompact && styles.compactOption,
              isSegmented && styles.segment,
              isSingleWord(option) && styles.singleWordSegment,
              isSelected ? selectedStyle : unselectedStyle,
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'accent' : 'text'}
              align="center"
              hasFixedWidth
              numberOfLines={layout === 'scroll' ? 1 : 2}
            >
              {option.label}
            </Text>
            {option.detail ? (
              <Text variant="caption" color="muted" align="center" hasFixedWidth numberOfLines={1}>
                {option.detail}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
  if (layout !== 'scroll') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}
