import { formatQuantity } from '@fti/domain/primitives/quantity';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { SIZE, SPACE } from './tokens';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-text-size';

interface AddButtonRowProps {
  /** Read by screen readers. It names the row's item. */
  label: string;
  /** How much of the item the list has already. */
  addedQuantity: number;
  onAdd: () => void;
  /** A `ListRow`. */
  children: ReactNode;
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    paddingHorizontal: SPACE.xs,
  },
  captionedButton: { paddingHorizontal: SPACE.md },
  lowerButton: { minHeight: SIZE.target, borderLeftWidth: 0 },
});

/** Puts a full-height plus button at the end of a row. */
export function AddButtonRow({ label, addedQuantity, onAdd, children }: AddButtonRowProps): ReactNode {
  const colors = useColors();
  const isAdded = addedQuantity > 0;
  const backgroundColor = isAdded ? colors.accent : colors.surface;
  return (
    <Row gap="none" align="stretch">
      <Column fill>{children}</Column>
      <Touchable
        aria-label={isAdded ? `${label}, ${formatQuantity(addedQuantity)} added` : label}
        onPress={() => onAdd()}
        style={[styles.button, { backgroundColor, borderColor: colors.border }]}
      >
        <Icon glyph={Plus} color={isAdded ? 'onAccent' : 'accent'} size={isAdded ? 'icon' : 'largeIcon'} />
        {isAdded && (
          <Text variant="heading" color="onAccent">
            {formatQuantity(addedQuantity)}
          </Text>
        )}
      </Touchable>
    </Row>
  );
}

interface SideButtonRowProps extends Pick<AddButtonRowProps, 'label' | 'children'> {
  icon: Glyph;
  caption: string;
  onPress: () => void;
}

/** Puts a full-height button with an icon over a word at the end of a row, or under it when text is large. */
export function SideButtonRow({ label, icon, caption, onPress, children }: SideButtonRowProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const Stack = isLargeText ? Column : Row;
  return (
    <Stack gap="none" align="stretch">
      <Column fill={!isLargeText}>{children}</Column>
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        style={[
          styles.button,
          isLargeText ? styles.lowerButton : styles.captionedButton,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <Icon glyph={icon} color="accent" />
        <Text variant="caption" color="accent" hasFixedWidth>
          {caption}
        </Text>
      </Touchable>
    </Stack>
  );
}
