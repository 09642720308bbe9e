import { joinDetails } from '@fti/domain/primitives/text';
import type { Property } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useInstalledParts } from '@/data/hooks/use-installed-parts';
import type { InstalledPart } from '@/data/queries/installations';
import { InstalledPartList } from '@/shared/installations/installed-part-list';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListHeading } from '@/ui/list-heading';
import { MissingScreen } from '@/ui/missing-screen';
import { Screen } from '@/ui/screen';

const HIDDEN_STATE = {
  icon: Lock,
  title: 'Not one of your properties',
  message: 'You see what was installed here once you have a job here, or have issued parts to it.',
};
const EMPTY_STATE = {
  icon: PackageOpen,
  title: 'Nothing installed yet',
  message: 'The parts that are issued to this property appear here.',
};

function getIssueAction({ installation }: InstalledPart): (() => void) | undefined {
  return installation.is_accessible ? () => router.push(`/issues/${installation.id}`) : undefined;
}

function PropertyPage({ property }: { property: Property }): ReactNode {
  const isManager = useSnapshot().actor.role === 'manager';
  const result = useInstalledParts({ property_id: property.id });
  const footer = isManager && (
    <Button
      label="Edit property"
      icon={Pencil}
      variant="secondary"
      onPress={() => router.push(`/properties/${property.id}/edit`)}
    />
  );
  return (
    <Screen
      layout="fill"
      title={property.label}
      subtitle={joinDetails(property.address_text, property.archived && 'Archived')}
      footer={footer}
    >
      {result.parts.length > 0 && <ListHeading title="Installed here" />}
      <InstalledPartList
        result={result}
        sharedFact="property"
        getAction={getIssueAction}
        empty={<EmptyState {...(result.isHidden ? HIDDEN_STATE : EMPTY_STATE)} />}
      />
    </Screen>
  );
}

export function PropertyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const property = getCurrentRow(useSnapshot(), 'properties', id);
  return property ? <PropertyPage property={property} /> : <MissingScreen subject="property" />;
}
