import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { LoadingState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';

interface PendingReadProps {
  label: string;
  error: string | undefined;
  onRetry: () => void;
}

/** Stands for an online read that has no data yet: loading, or failed with a way to retry. */
export function PendingRead({ label, error, onRetry }: PendingReadProps): ReactNode {
  if (!error) return <LoadingState label={label} />;
  return (
    <Column padding="lg" gap="md">
      <ErrorNotice message={error} />
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </Column>
  );
}
