import { capitalizeText } from '@fti/domain/text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { ServerQuery } from '@/data/hooks/use-server-query';
import { Button } from '@/ui/button';
import { EmptyState, LoadingState } from '@/ui/empty-state';
import { MissingScreen } from '@/ui/missing-screen';
import { Screen } from '@/ui/screen';

interface UnavailableRecordScreenProps {
  subject: 'movement' | 'issue';
  query: ServerQuery<unknown>;
}

/** The loading, error and not-found states of a record that the device does not hold. */
export function UnavailableRecordScreen({ subject, query }: UnavailableRecordScreenProps): ReactNode {
  if (query.data) return <MissingScreen subject={subject} />;
  return (
    <Screen
      title={capitalizeText(subject)}
      footer={query.error && <Button label="Try again" onPress={query.refetch} />}
    >
      {query.error ? (
        <EmptyState icon={CloudOff} title={`This ${subject} is not on this device`} message={query.error} />
      ) : (
        <LoadingState label={`Loading the ${subject}`} />
      )}
    </Screen>
  );
}
