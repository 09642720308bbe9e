import type { CSSProperties, ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { DARK_COLORS, RADIUS, SIZE, SPACE, TEXT_VARIANTS } from '@/ui/tokens';
import { useSubmitOnEnter } from '@/ui/use-submit-on-enter';
import { useTextSize } from '@/ui/use-text-size';
import type { DateFieldProps } from './date-field-props';

/** The browser's own date input, with its calendar and the locale's format. */
export function DateField({ label, value, onChange }: DateFieldProps): ReactNode {
  const colors = useColors();
  const { fontSize } = useTextSize('body');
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
    fontSize,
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
        onChange={(event) => onChange(event.target.value)}
        onKeyDown={submitOnEnter}
        style={style}
      />
    </Column>
  );
}
