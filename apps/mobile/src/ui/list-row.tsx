import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { SelectRowContext } from './list-contexts';
import { getSingleStyle } from './single-style';
import { Text } from './text';
import { useColors } from './theme';
import { SIZE, SPACE } from './tokens';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-text-size';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Cuts the subtitle off after one line, or three when the user's text is large. */
  hasShortSubtitle?: boolean;
  icon?: Glyph;
  leading?: ReactNode;
  /** Replaces the chevron. With large text it goes under the title. In a row with `onPress` it must not be a control. */
  trailing?: ReactNode;
  /** Replaces the chevron with an icon that says what a tap does. */
  actionIcon?: Glyph;
  /** Badges, shown in a row under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  stackedDetailRow: { flexDirection: 'column', alignItems: 'stretch', gap: SPACE.xs },
  detailRow: { minHeight: SIZE.compactTarget, justifyContent: 'space-between' },
});

export function ListRow({
  title,
  subtitle,
  hasShortSubtitle,
  icon,
  leading,
  trailing,
  actionIcon,
  children,
  onPress,
  isSelected,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const onSelectRow = useContext(SelectRowContext);
  const isLargeText = useIsLargeText();
  const shortLineCount = isLargeText ? 3 : 1;
  const isTrailingBelow = isLargeText && Boolean(trailing);
  const style = [
    rowStyles.row,
    getSingleStyle('backgroundColor', isSelected ? colors.accentSoft : colors.surface),
  ];
  const content = (
    <>
      {icon ? !isLargeText && <Icon glyph={icon} color="accent" /> : leading}
      <Column fill gap="xs">
        <Column>
          <Text variant="label" numberOfLines={isLargeText ? undefined : 3}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="detail"
              color="muted"
              numberOfLines={hasShortSubtitle ? shortLineCount : undefined}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {Children.toArray(children).length > 0 && (
          <Row wrap gap="xs">
            {children}
          </Row>
        )}
        {isTrailingBelow && <Row justify="flex-end">{trailing}</Row>}
      </Column>
      {!isTrailingBelow &&
        (trailing ?? (onPress && <Icon glyph={actionIcon ?? ChevronRight} color={actionIcon && 'accent'} />))}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  const pressRow = (): void => {
    if (isSelected !== undefined) onSelectRow?.();
    onPress();
  };
  return (
    <Touchable onPress={pressRow} style={style}>
      {content}
    </Touchable>
  );
}

/** A label and its value, for a `RowGroup` of facts. */
export function DetailRow({
  label,
  value,
  isCode,
}: {
  label: string;
  value: string;
  isCode?: boolean;
}): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <View style={[rowStyles.row, rowStyles.detailRow, isStacked && rowStyles.stackedDetailRow]}>
      <Text color="muted">{label}</Text>
      <Column fill={!isStacked}>
        <Text
          variant={isCode ? 'code' : 'label'}
          align={isStacked ? 'left' : 'right'}
          hasFixedWidth={isCode}
          selectable
        >
          {value}
        </Text>
      </Column>
    </View>
  );
}
