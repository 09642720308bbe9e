import { buildCodeFragment, type MailedCode } from '@fti/domain/accounts/code-link';
import {
  MIN_PASSWORD_LENGTH,
  validateCode,
  validateEmail,
  validateNewPassword,
} from '@fti/domain/accounts/credentials';
import type { CodeKind } from '@fti/domain/wire/session';
import { useForm } from '@tanstack/react-form';
import { router, usePathname } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { isPhoneBrowser } from '@/device/phone-app-link';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { FormPasswordField, FormTextField, validateOnSubmit } from '@/ui/form';
import { Divider } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import {
  BackToSignInButton,
  EmailField,
  SERVER_ADDRESS_VALIDATORS,
  ServerAddressField,
} from './entry-fields';
import { PhoneAppButtons } from './phone-app-buttons';
import { serverAddressAtom, signInWithCodeAtom } from './session-state';
import { UnlinkedScreen } from './unlinked-screen';
import { useEntryRequest } from './use-entry-request';

export interface CodeFormProps {
  codeKind: CodeKind;
  linkedCode: MailedCode;
  title: string;
  introduction: string;
  submitLabel: string;
  /** Says how to get another code. */
  invalidCodeAdvice: string;
}

export function CodeForm({ codeKind, linkedCode, ...texts }: CodeFormProps): ReactNode {
  const signInWithCode = useSetAtom(signInWithCodeAtom);
  const path = usePathname();
  const hasLinkedCode = linkedCode.code !== '';
  const offersApp = hasLinkedCode && isPhoneBrowser();
  const form = useForm({
    defaultValues: { serverAddress: useAtomValue(serverAddressAtom), ...linkedCode, password: '' },
    onSubmit: ({ value }) => signInWithCode(codeKind, value),
  });
  const submit = useEntryRequest(() => form.handleSubmit());
  const passwordValidators = validateOnSubmit((text) => validateNewPassword(text, form.state.values.email));

  if (submit.errorCode === 'no_organization')
    return <UnlinkedScreen onUseAnotherAccount={() => router.dismissTo('/sign-in')} />;
  const advice = submit.errorCode === 'invalid_code' ? texts.invalidCodeAdvice : undefined;
  return (
    <EntryScreen
      title={texts.title}
      submitButton={
        <Button
          label={texts.submitLabel}
          variant={offersApp ? 'secondary' : 'primary'}
          isBusy={submit.isRunning}
          onPress={submit.run}
        />
      }
      links={<BackToSignInButton />}
    >
      {offersApp && (
        <>
          <PhoneAppButtons path={path} fragment={buildCodeFragment(linkedCode)} />
          <Divider />
          <Text variant="heading">Or stay in this browser</Text>
        </>
      )}
      <Text color="muted">{texts.introduction}</Text>
      <form.Field name="serverAddress" validators={SERVER_ADDRESS_VALIDATORS}>
        {(field) => <ServerAddressField field={field} />}
      </form.Field>
      <form.Field name="email" validators={validateOnSubmit(validateEmail)}>
        {(field) => <EmailField field={field} />}
      </form.Field>
      <form.Field name="code" validators={validateOnSubmit(validateCode)}>
        {(field) => (
          <FormTextField
            field={field}
            label="Code"
            autoComplete="one-time-code"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </form.Field>
      <form.Field name="password" validators={passwordValidators}>
        {(field) => (
          <FormPasswordField
            field={field}
            label="New password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
            autoComplete="new-password"
            autoFocus={hasLinkedCode && !offersApp}
            enterKeyHint="go"
            onSubmitEditing={() => submit.run()}
          />
        )}
      </form.Field>
      {submit.error ? <Notice tone="danger" title={submit.error} message={advice} /> : null}
    </EntryScreen>
  );
}
