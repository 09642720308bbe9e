import { NO_ORGANIZATION_MESSAGE } from '@fti/domain/wire/session';
import { useForm } from '@tanstack/react-form';
import { useAtomValue, useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { ApiError, UnreachableError } from '@/data/api/http';
import { describeError } from '@/data/errors';
import { useAction } from '@/data/hooks/use-action';
import { IS_SERVER_ADDRESS_EDITABLE } from '@/device/server-address';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { FormTextField, requireNonBlank } from '@/ui/form';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { serverAddressAtom, signInAtom, wasSessionRefusedAtom } from './session-state';

function describeSignInError(error: unknown): string {
  return error instanceof UnreachableError ? "Can't reach sign-in, try again" : describeError(error);
}

export function SignInScreen(): ReactNode {
  const signIn = useSetAtom(signInAtom);
  const wasSessionRefused = useAtomValue(wasSessionRefusedAtom);
  const [error, setError] = useState<unknown>();
  const form = useForm({
    defaultValues: { serverAddress: useAtomValue(serverAddressAtom), email: '', password: '' },
    async onSubmit({ value }) {
      setError(undefined);
      await signIn(value).catch(setError);
    },
  });
  const submit = useAction(() => form.handleSubmit());

  function startOver(): void {
    form.reset();
    setError(undefined);
  }

  if (error instanceof ApiError && error.code === 'no_organization') {
    return (
      <EntryScreen title={NO_ORGANIZATION_MESSAGE}>
        <Text color="muted">Ask your company's admin to invite you.</Text>
        <Button label="Use another account" variant="secondary" onPress={startOver} />
      </EntryScreen>
    );
  }
  return (
    <EntryScreen title="Sign in">
      {wasSessionRefused && (
        <Notice
          tone="warning"
          title="Please sign in again"
          message="Any unsent changes are safe, and will sync when you do."
        />
      )}
      {IS_SERVER_ADDRESS_EDITABLE && (
        <form.Field name="serverAddress" validators={requireNonBlank("Enter your company's server address")}>
          {(field) => (
            <FormTextField
              field={field}
              label="Server address"
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.Field>
      )}
      <form.Field name="email" validators={requireNonBlank('Enter your email')}>
        {(field) => (
          <FormTextField
            field={field}
            label="Email"
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.Field>
      <form.Field name="password" validators={requireNonBlank('Enter your password')}>
        {(field) => (
          <FormTextField
            field={field}
            label="Password"
            secureTextEntry
            autoComplete="current-password"
            autoCapitalize="none"
            enterKeyHint="go"
            onSubmitEditing={() => submit.run()}
          />
        )}
      </form.Field>
      <ErrorNotice message={error === undefined ? undefined : describeSignInError(error)} />
      <Button label="Sign in" isBusy={submit.isRunning} onPress={submit.run} />
    </EntryScreen>
  );
}
