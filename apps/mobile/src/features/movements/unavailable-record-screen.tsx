import { capitalizeText } from '@fti/domain/primitives/text';
import type { ReactNode } from 'react';
import type { ServerQuery } from '@/data/hooks/use-server-query';
import { MissingScreen } from '@/ui/missing-screen';
import { QueryState } from '@/ui/query-state';
import { Screen } from '@/ui/screen';

interface UnavailableRecordScreenProps {
  subject: 'movement' | 'issue';
  query: ServerQuery<unknown>;
}

/** The loading, error and not-found states of a record that the device does not hold. */
export function UnavailableRecordScreen({ subject, query }: UnavailableRecordScreenProps): ReactNode {
  if (query.data) return <MissingScreen subject={subject} />;
  return (
    <Screen title={capitalizeText(subject)}>
      <QueryState subject={`the ${subject}`} error={query.error} onRetry={query.refetch} />
    </Screen>
  );
}
