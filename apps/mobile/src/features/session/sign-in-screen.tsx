import { useForm } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { FormPasswordField, requireNonBlank } from '@/ui/form';
import { ErrorNotice, Notice } from '@/ui/notice';
import { DeactivatedScreen } from './deactivated-screen';
import { EmailField, SERVER_ADDRESS_VALIDATORS, ServerAddressField } from './entry-fields';
import { buildEntryHref } from './entry-link';
import { LinkedServerGate } from './linked-server-gate';
import { serverAddressAtom, sessionEndAtom, signInAtom } from './session-state';
import { UnlinkedScreen } from './unlinked-screen';
import { useEntryRequest } from './use-entry-request';

function SignInForm(): ReactNode {
  const signIn = useSetAtom(signInAtom);
  const setServerAddress = useSetAtom(serverAddressAtom);
  const [sessionEnd, setSessionEnd] = useAtom(sessionEndAtom);
  const form = useForm({
    defaultValues: { serverAddress: useAtomValue(serverAddressAtom), email: '', password: '' },
    onSubmit: ({ value }) => signIn(value),
  });
  const submit = useEntryRequest(() => form.handleSubmit());

  function resetForm(): void {
    form.reset();
    submit.clearError();
    setSessionEnd(undefined);
  }

  /** Carries over the typed server address and email. */
  function openScreen(path: string): void {
    const { serverAddress, email } = form.state.values;
    setServerAddress(serverAddress);
    router.push(buildEntryHref(path, email));
  }

  if (sessionEnd?.reason === 'deactivated')
    return <DeactivatedScreen unsentCount={sessionEnd.unsentCount} onClose={resetForm} />;
  if (submit.errorCode === 'no_organization') return <UnlinkedScreen onUseAnotherAccount={resetForm} />;
  return (
    <EntryScreen
      title="Sign in"
      submitButton={<Button label="Sign in" isBusy={submit.isRunning} onPress={submit.run} />}
      links={
        <>
          <Button
            label="Forgot password?"
            variant="plain"
            shape="compact"
            onPress={() => openScreen('/forgot-password')}
          />
          <Button
            label="I have an invitation"
            variant="plain"
            shape="compact"
            onPress={() => openScreen('/accept-invitation')}
          />
        </>
      }
    >
      {sessionEnd?.reason === 'refused' && (
        <Notice
          tone="warning"
          title="Please sign in again"
          message="Any unsent changes are safe, and will sync when you do."
        />
      )}
      <form.Field name="serverAddress" validators={SERVER_ADDRESS_VALIDATORS}>
        {(field) => <ServerAddressField field={field} />}
      </form.Field>
      <form.Field name="email" validators={requireNonBlank('Enter your email')}>
        {(field) => <EmailField field={field} />}
      </form.Field>
      <form.Field name="password" validators={requireNonBlank('Enter your password')}>
        {(field) => (
          <FormPasswordField
            field={field}
            label="Password"
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={() => submit.run()}
          />
        )}
      </form.Field>
      <ErrorNotice message={submit.error} />
    </EntryScreen>
  );
}

export function SignInScreen(): ReactNode {
  return (
    <LinkedServerGate>
      <SignInForm />
    </LinkedServerGate>
  );
}
