import { validateEmail } from '@fti/domain/accounts/credentials';
import { useForm } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { validateOnSubmit } from '@/ui/form';
import { ErrorNotice } from '@/ui/notice';
import { Text } from '@/ui/text';
import {
  BackToSignInButton,
  EmailField,
  SERVER_ADDRESS_VALIDATORS,
  ServerAddressField,
} from './entry-fields';
import { buildEntryHref, useLinkedCode } from './entry-link';
import { requestPasswordResetAtom, serverAddressAtom, type AccountValues } from './session-state';
import { useEntryRequest } from './use-entry-request';

export function ForgotPasswordScreen(): ReactNode {
  const requestPasswordReset = useSetAtom(requestPasswordResetAtom);
  const setServerAddress = useSetAtom(serverAddressAtom);

  function openResetScreen({ serverAddress, email }: AccountValues): void {
    setServerAddress(serverAddress);
    router.replace(buildEntryHref('/reset-password', email));
  }

  const form = useForm({
    defaultValues: { serverAddress: useAtomValue(serverAddressAtom), email: useLinkedCode().email },
    async onSubmit({ value }) {
      await requestPasswordReset(value);
      openResetScreen(value);
    },
  });
  const submit = useEntryRequest(() => form.handleSubmit());
  return (
    <EntryScreen
      title="Forgot your password?"
      submitButton={<Button label="Email me a code" isBusy={submit.isRunning} onPress={submit.run} />}
      links={
        <>
          <Button
            label="I already have a code"
            variant="plain"
            shape="compact"
            onPress={() => openResetScreen(form.state.values)}
          />
          <BackToSignInButton />
        </>
      }
    >
      <Text color="muted">We'll email you a code to choose a new one.</Text>
      <form.Field name="serverAddress" validators={SERVER_ADDRESS_VALIDATORS}>
        {(field) => <ServerAddressField field={field} />}
      </form.Field>
      <form.Field name="email" validators={validateOnSubmit(validateEmail)}>
        {(field) => <EmailField field={field} onSubmit={submit.run} />}
      </form.Field>
      <ErrorNotice message={submit.error} />
    </EntryScreen>
  );
}
