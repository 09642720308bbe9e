import { LIMITS } from '@fti/domain/limits';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/ui/text-field';

export function BarcodeField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return (
    <TextField
      label="Barcode"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.barcodeLength}
      {...props}
    />
  );
}
