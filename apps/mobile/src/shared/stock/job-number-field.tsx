import { LIMITS } from '@fti/domain/primitives/limits';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/ui/text-field';

export function JobNumberField(props: Omit<TextFieldProps, 'label'> & { label?: string }): ReactNode {
  return (
    <TextField
      label="Job number (optional)"
      maxLength={LIMITS.codeLength}
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
