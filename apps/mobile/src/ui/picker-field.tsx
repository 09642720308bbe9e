import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE } from './tokens';
import { Touchable } from './touchable';

interface PickerFieldProps {
  label: string;
  /** The chosen value, in words. */
  text: string | undefined;
  placeholder: string;
  icon: Glyph;
  onPress: () => void;
}

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
  },
});

/** Looks like a `TextField`, but opens a picker instead of the keyboard. */
export function PickerField({ label, text, placeholder, icon, onPress }: PickerFieldProps): ReactNode {
  const colors = useColors();
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={() => onPress()}
        style={[styles.frame, { borderColor: colors.controlBorder, backgroundColor: colors.surface }]}
      >
        <Text color={text === undefined ? 'muted' : 'text'}>{text ?? placeholder}</Text>
        <Icon glyph={icon} color="accent" />
      </Touchable>
    </Column>
  );
}
