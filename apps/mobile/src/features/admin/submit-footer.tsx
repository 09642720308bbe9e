import type { ReactNode } from 'react';
import { useIsOffline } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import type { AdminForm } from './use-admin-form';

interface SubmitFooterProps {
  label: string;
  form: Pick<AdminForm<object>, 'submit' | 'blockedReason'>;
  needsConnection?: boolean;
}

export function SubmitFooter({
  label,
  form: { submit, blockedReason },
  needsConnection,
}: SubmitFooterProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <>
      <ErrorNotice message={submit.error} />
      <Button
        label={label}
        blockedReason={needsConnection && isOffline ? 'Needs a connection' : blockedReason}
        isBusy={submit.isRunning}
        onPress={submit.run}
      />
    </>
  );
}
