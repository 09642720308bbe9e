import { validateLocationArchival } from '@fti/domain/commands/locations/archive-location';
import { validateLocationName } from '@fti/domain/commands/locations/location-fields';
import { formatCount } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Boxes from 'lucide-react-native/icons/boxes';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { OnlineCommandButton } from '@/shared/online-command';
import { RestoredEditsNotice } from '@/shared/restored-edits-notice';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { navigateBack } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { useShowToast } from '@/ui/toast';
import { listMemberOptions } from './assignments';
import { LocationFields, type LocationValues } from './location-fields';
import { SubmitFooter } from './submit-footer';
import { useAdminForm } from './use-admin-form';

function ArchivedNotice({ location }: { location: Location }): ReactNode {
  return (
    <Notice tone="warning" title="This location is archived" message="Its history is kept.">
      <OnlineCommandButton
        command={{ kind: 'restore_location', location_id: location.id }}
        icon={ArchiveRestore}
        label="Restore location"
        message={`${location.name} returns to Home and to its members' phones.`}
        successMessage={`Restored ${location.name}`}
      />
    </Notice>
  );
}

function StockSection({ location }: { location: Location }): ReactNode {
  const snapshot = useSnapshot();
  const bins = snapshot.findRows('bins', { location_id: location.id }).filter((bin) => !bin.archived);
  const blockedReason = validateLocationArchival(snapshot, location.id);
  return (
    <Section title="Stock">
      <RowGroup>
        <ListRow
          icon={Boxes}
          title="Bins"
          subtitle={formatCount(bins.length, 'bin')}
          onPress={() => router.push(`/admin/bins?location=${location.id}`)}
        />
      </RowGroup>
      {blockedReason ? (
        <Notice tone="neutral" title="Can't be archived yet" message={blockedReason} />
      ) : (
        <OnlineCommandButton
          command={{ kind: 'archive_location', location_id: location.id }}
          icon={Archive}
          label="Archive location"
          message={`${location.name} leaves Home and every picker. Its history is kept, and you can restore it.`}
          successMessage={`Archived ${location.name}`}
          onSuccess={navigateBack}
        />
      )}
    </Section>
  );
}

function EditLocationForm({ location }: { location: Location }): ReactNode {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const { id: location_id, name, kind: location_kind, accepts_drop_offs, shares_stock } = location;
  const form = useAdminForm<LocationValues>({
    draftKey: `edit-location.${location_id}`,
    savedFields: { name, location_kind, accepts_drop_offs, shares_stock },
    assignmentOptions: listMemberOptions(snapshot, location),
    validate: (fields) => validateLocationName(snapshot, location_id, fields.name),
    async onSubmit({ fields, changedFields, addedIds, removedIds }, draft) {
      const changes = { ...changedFields, add_member_ids: addedIds, remove_member_ids: removedIds };
      await submitCommand(
        { kind: 'update_location', client_id: draft.clientId, location_id, ...changes },
        draft.key,
      );
      navigateBack();
      showToast({ message: `Saved ${fields.name.trim()}` });
    },
  });
  return (
    <Screen title="Edit location" subtitle={name} footer={<SubmitFooter label="Save location" form={form} />}>
      {location.archived && <ArchivedNotice location={location} />}
      <RestoredEditsNotice hasEdits={form.hasEdits} onDiscard={form.discardEdits} />
      <LocationFields form={form} />
      {!location.archived && <StockSection location={location} />}
    </Screen>
  );
}

export function EditLocationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const location = useSnapshot().getRow('locations', id);
  return location ? <EditLocationForm key={id} location={location} /> : <MissingScreen subject="location" />;
}
