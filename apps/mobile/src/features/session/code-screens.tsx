import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { clientAtom } from '@/data/hooks/use-client';
import { AlreadySignedInScreen } from './already-signed-in-screen';
import { CodeForm, type CodeFormProps } from './code-form';
import { useLinkedCode } from './entry-link';
import { LinkedServerGate } from './linked-server-gate';

/** A link can be opened while someone is signed in, so these routes have no guard and handle both states. */
function CodeScreen(props: CodeFormProps): ReactNode {
  const client = useAtomValue(clientAtom);
  const [initialClient] = useState(client);
  if (!client) {
    return (
      <LinkedServerGate>
        <CodeForm key={props.linkedCode.code} {...props} />
      </LinkedServerGate>
    );
  }
  if (client === initialClient) return <AlreadySignedInScreen linkedEmail={props.linkedCode.email} />;
  return <Redirect href="/" />;
}

export function AcceptInvitationScreen(): ReactNode {
  const linkedCode = useLinkedCode();
  return (
    <CodeScreen
      codeKind="invitation"
      linkedCode={linkedCode}
      title="Accept your invitation"
      introduction={
        linkedCode.code
          ? 'Choose a password to join.'
          : 'Enter the code from your invitation email, and choose a password.'
      }
      submitLabel="Join and sign in"
      invalidCodeAdvice="If you have already joined, sign in. Otherwise use the newest email, or ask your admin to resend it."
    />
  );
}

export function ResetPasswordScreen(): ReactNode {
  const linkedCode = useLinkedCode();
  const mailNote = linkedCode.code ? '' : 'If your email has an account, the code is in your inbox. ';
  return (
    <CodeScreen
      codeKind="passwordReset"
      linkedCode={linkedCode}
      title="Choose a new password"
      introduction={`${mailNote}Saving signs you out everywhere else.`}
      submitLabel="Save and sign in"
      invalidCodeAdvice="Check the email and the code, or go back and ask for a new one."
    />
  );
}
