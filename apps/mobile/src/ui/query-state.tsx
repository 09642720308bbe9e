import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Button } from './button';
import { EmptyState, LoadingState } from './empty-state';

interface QueryStateProps {
  /** What is being read, for example "the report". */
  subject: string;
  error: string | undefined;
  onRetry: () => void;
  /** Further buttons for the error state. */
  children?: ReactNode;
}

/** Fills the place of an online read until it has data. */
export function QueryState({ subject, error, onRetry, children }: QueryStateProps): ReactNode {
  if (error === undefined) return <LoadingState label={`Loading ${subject}`} />;
  return (
    <EmptyState icon={CloudOff} title={`Could not load ${subject}`} message={error}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
