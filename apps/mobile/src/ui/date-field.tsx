import type { ReactNode } from 'react';
import type { DateFieldProps } from './date-field-props';
import { TextField } from './text-field';

const DATE_FORMAT = 'YYYY-MM-DD';

/** A number pad has no hyphen key. */
function insertHyphens(text: string): string {
  const digits = text.replace(/\D/g, '');
  return [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6, 8)].filter(Boolean).join('-');
}

export function DateField({ label, value, onChangeText }: DateFieldProps): ReactNode {
  return (
    <TextField
      label={label}
      value={value}
      onChangeText={(text) => onChangeText(insertHyphens(text))}
      placeholder={DATE_FORMAT}
      maxLength={DATE_FORMAT.length}
      inputMode="numeric"
    />
  );
}
