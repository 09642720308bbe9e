import { MAX_EMAIL_LENGTH } from '@fti/domain/accounts/credentials';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IS_SERVER_ADDRESS_EDITABLE, validateServerAddress } from '@/device/server-address';
import { Button } from '@/ui/button';
import { FormTextField, validateOnSubmit, type FormTextFieldProps } from '@/ui/form';

type FieldProps = Pick<FormTextFieldProps, 'field'>;

export const SERVER_ADDRESS_VALIDATORS = IS_SERVER_ADDRESS_EDITABLE
  ? validateOnSubmit(validateServerAddress)
  : undefined;

/** Renders nothing in a browser, where the address is fixed. */
export function ServerAddressField({ field }: FieldProps): ReactNode {
  if (!IS_SERVER_ADDRESS_EDITABLE) return null;
  return (
    <FormTextField
      field={field}
      label="Server address"
      hint="It is in your invitation email"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function EmailField({ field, onSubmit }: FieldProps & { onSubmit?: () => void }): ReactNode {
  return (
    <FormTextField
      field={field}
      label="Email"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
      onSubmitEditing={() => onSubmit?.()}
    />
  );
}

export function BackToSignInButton(): ReactNode {
  return (
    <Button
      label="Back to sign-in"
      variant="plain"
      shape="compact"
      onPress={() => router.dismissTo('/sign-in')}
    />
  );
}
