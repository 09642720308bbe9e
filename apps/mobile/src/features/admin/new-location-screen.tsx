import { validateLocationName } from '@fti/domain/commands/locations/location-fields';
import { useState, type ReactNode } from 'react';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { RestoredEditsNotice } from '@/shared/restored-edits-notice';
import { navigateBack } from '@/ui/navigation';
import { Screen } from '@/ui/screen';
import { useShowToast } from '@/ui/toast';
import { listMemberOptions } from './assignments';
import { LocationFields, type LocationValues } from './location-fields';
import { SubmitFooter } from './submit-footer';
import { useAdminForm } from './use-admin-form';

export function NewLocationScreen(): ReactNode {
  const client = useClient();
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const [location_id] = useState(() => client.platform.generateId());
  const form = useAdminForm<LocationValues>({
    draftKey: 'new-location',
    savedFields: { name: '', location_kind: 'van', accepts_drop_offs: false, shares_stock: false },
    assignmentOptions: listMemberOptions(snapshot),
    validate: ({ name }) => validateLocationName(snapshot, location_id, name),
    async onSubmit({ fields, addedIds }, draft) {
      await submitCommand(
        {
          kind: 'create_location',
          client_id: draft.clientId,
          location_id,
          ...fields,
          assigned_member_ids: addedIds,
        },
        draft.key,
      );
      navigateBack();
      showToast({ message: `Added ${fields.name.trim()}` });
    },
  });
  return (
    <Screen
      title="New location"
      footer={<SubmitFooter label={`Add ${form.fields.name.trim()}`} form={form} />}
    >
      <RestoredEditsNotice hasEdits={form.hasEdits} onDiscard={form.discardEdits} />
      <LocationFields isNew form={form} />
    </Screen>
  );
}
