import { LIMITS } from '@fti/domain/primitives/limits';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/ui/text-field';

export function ReferenceField(props: Pick<TextFieldProps, 'value' | 'onChangeText'>): ReactNode {
  return (
    <TextField
      {...props}
      label="Supplier or order number (optional)"
      hint="Helps match the delivery to this order."
      maxLength={LIMITS.nameLength}
    />
  );
}
