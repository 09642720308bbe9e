import type { Property } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactNode } from 'react';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { listProperties } from '@/data/queries/properties';
import { pickChangedFields } from '@/shared/changed-fields';
import { MergeSheet } from '@/shared/merge-sheet';
import { OnlineCommandButton } from '@/shared/online-command';
import { PickerSheet } from '@/shared/pickers/picker-sheet';
import { toPropertyOption } from '@/shared/pickers/property-picker';
import { usePropertyForm } from '@/shared/pickers/use-property-form';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { MissingScreen } from '@/ui/missing-screen';
import { navigateBack } from '@/ui/navigation';
import { Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';

/** `merge_into` opens the screen on the confirmation of a merge into that property. */
type EditPropertyParams = { id: string; merge_into?: string };

function describeWithAddress({ label, address_text }: Property): string {
  return `${label} (${address_text || 'no address'})`;
}

function MergeButton({ duplicate }: { duplicate: Property }): ReactNode {
  const otherProperties = listProperties(useSnapshot()).filter(({ id }) => id !== duplicate.id);
  const isOffline = useIsOffline();
  const [isPicking, setIsPicking] = useState(false);
  const { merge_into: suggestedId } = useLocalSearchParams<EditPropertyParams>();
  const [keptId, setKeptId] = useState(suggestedId);
  const keptProperty = otherProperties.find(({ id }) => id === keptId);
  if (otherProperties.length === 0) return null;
  return (
    <>
      <Button
        label="Merge into another property"
        icon={Merge}
        variant="secondary"
        blockedReason={isOffline ? 'Merging needs a connection' : undefined}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title="Which property stays?"
          options={otherProperties.map(toPropertyOption)}
          onSelect={setKeptId}
          onClose={() => setIsPicking(false)}
        />
      )}
      {keptProperty && (
        <MergeSheet
          mergeCommand={{
            kind: 'merge_properties',
            duplicate_property_id: duplicate.id,
            property_id: keptProperty.id,
          }}
          dismissCommand={
            keptId === suggestedId
              ? { kind: 'update_property', property_id: duplicate.id, distinct_from_id: suggestedId }
              : undefined
          }
          label="Merge properties"
          message={`Everything issued to ${describeWithAddress(duplicate)} will show under ${describeWithAddress(keptProperty)}. This cannot be undone.`}
          keptName={keptProperty.label}
          onClose={() => setKeptId(undefined)}
        />
      )}
    </>
  );
}

function PropertyForm({ property }: { property: Property }): ReactNode {
  const submitCommand = useSubmitCommand();
  const { id: property_id, label, address_text, archived } = property;
  const { fields, footer } = usePropertyForm({
    propertyId: property_id,
    initialValues: { label, address_text },
    duplicateAction: { verb: 'Open', onSelect: (id) => router.push(`/properties/${id}`) },
    async onSubmit(values) {
      await submitCommand({
        kind: 'update_property',
        property_id,
        ...pickChangedFields({ label, address_text }, values),
      });
      navigateBack();
    },
  });
  return (
    <Screen title="Edit property" footer={footer}>
      <Column gap="lg">{fields}</Column>
      <Section title="Duplicates and old properties">
        <MergeButton duplicate={property} />
        <OnlineCommandButton
          command={{ kind: 'update_property', property_id, archived: !archived }}
          icon={Archive}
          label={archived ? 'Restore property' : 'Archive property'}
          message={
            archived
              ? 'Technicians can choose it again.'
              : 'Technicians can no longer choose it. Its history stays, and you can restore it.'
          }
          successMessage={`${archived ? 'Restored' : 'Archived'} ${label}`}
          onSuccess={() => router.dismissTo('/properties')}
        />
      </Section>
    </Screen>
  );
}

export function EditPropertyScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { id } = useLocalSearchParams<EditPropertyParams>();
  // Changes are measured against the property as it was when the form opened.
  const [property] = useState(() => getCurrentRow(snapshot, 'properties', id));
  return property ? <PropertyForm property={property} /> : <MissingScreen subject="property" />;
}
