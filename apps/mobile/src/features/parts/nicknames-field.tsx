import { LIMITS } from '@fti/domain/primitives/limits';
import type { ReactNode } from 'react';
import { FormTextField, type FormTextFieldProps } from '@/ui/form';

export function formatNicknames(nicknames: string[]): string {
  return nicknames.join(', ');
}

export function parseNicknames(text: string): string[] {
  return text
    .split(',')
    .map((nickname) => nickname.trim())
    .filter((nickname) => nickname !== '');
}

export const NICKNAMES_VALIDATORS = {
  onChange({ value }: { value: string }): string | undefined {
    const nicknames = parseNicknames(value);
    if (nicknames.length > LIMITS.nicknamesPerProduct)
      return `A part can have up to ${LIMITS.nicknamesPerProduct} nicknames`;
    return nicknames.some((nickname) => nickname.length > LIMITS.codeLength)
      ? `A nickname can have up to ${LIMITS.codeLength} characters. Put a comma between nicknames.`
      : undefined;
  },
};

export function NicknamesField({ field }: Pick<FormTextFieldProps, 'field'>): ReactNode {
  return (
    <FormTextField
      field={field}
      label="Nicknames (optional)"
      hint="Other names that Search and receipts should know, with commas between"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.nicknamesPerProduct * (LIMITS.codeLength + ', '.length)}
    />
  );
}
