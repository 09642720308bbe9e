import { LIMITS } from '@fti/domain/primitives/limits';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/ui/text-field';

export const BARCODE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: LIMITS.barcodeLength,
} as const;

export function BarcodeField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return <TextField label="Barcode" {...BARCODE_INPUT_PROPS} {...props} />;
}
