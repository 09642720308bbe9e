import type { CSSProperties, ReactNode } from 'react';
import type { DateFieldProps } from './date-field-props';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { DARK_COLORS, RADIUS, SIZE, SPACE, TEXT_VARIANTS } from './tokens';
import { useSubmitOnEnter } from './use-submit-on-enter';

/** The browser's own date input, with its calendar and the locale's format. */
export function DateField({ label, value, onChangeText }: DateFieldProps): ReactNode {
  const colors = useColors();
  const submitOnEnter = useSubmitOnEnter();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: SIZE.target,
    paddingInline: SPACE.sm,
    border: `1px solid ${colors.controlBorder}`,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    color: colors.text,
    colorScheme: colors === DARK_COLORS ? 'dark' : 'light',
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  };
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <input
        type="date"
        aria-label={label}
        value={value}
        onChange={(event) => onChangeText(event.target.value)}
        onKeyDown={submitOnEnter}
        style={style}
      />
    </Column>
  );
}
