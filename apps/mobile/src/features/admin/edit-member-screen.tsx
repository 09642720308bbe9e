import { validateAdminRemains, validateDisplayName } from '@fti/domain/accounts/members';
import type { Member } from '@fti/domain/rows/organization';
import type { MemberUpdate } from '@fti/domain/wire/members';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { RestoredEditsNotice } from '@/shared/restored-edits-notice';
import { MissingScreen } from '@/ui/missing-screen';
import { navigateBack, navigateHome } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';
import { ActivationButton } from './activation-button';
import { AssignmentSection } from './assignment-section';
import { listLocationOptions } from './assignments';
import { RoleSection } from './role-section';
import { SubmitFooter } from './submit-footer';
import { useAdminForm } from './use-admin-form';
import { useMemberDirectory, usePostMemberChange } from './use-member-api';

function EditMemberForm({ member }: { member: Member }): ReactNode {
  const { replica } = useClient();
  const snapshot = useSnapshot();
  const postChange = usePostMemberChange();
  const showToast = useShowToast();
  const { id, display_name, role, is_admin } = member;
  const email = useMemberDirectory().data?.emails_by_member_id[id];
  const members = snapshot.listRows('members');
  const form = useAdminForm({
    draftKey: `edit-member.${id}`,
    savedFields: { display_name, role, is_admin },
    assignmentOptions: listLocationOptions(snapshot, member),
    validate: (fields) =>
      validateDisplayName(fields.display_name) ?? validateAdminRemains(members, { ...member, ...fields }),
    async onSubmit({ fields, changedFields, addedIds, removedIds }, draft) {
      const update: MemberUpdate = {
        ...changedFields,
        add_location_ids: addedIds,
        remove_location_ids: removedIds,
      };
      await postChange(`/api/members/${id}`, update);
      await replica.drafts.saveDraft(draft.key, undefined);
      if (id === snapshot.actor.memberId && !fields.is_admin) navigateHome();
      else navigateBack();
      showToast({ message: `Saved ${fields.display_name.trim()}` });
    },
  });
  const isOnlyAdmin = validateAdminRemains(members, { ...member, active: false }) !== undefined;
  return (
    <Screen
      title={display_name}
      subtitle={email}
      footer={<SubmitFooter needsConnection label="Save member" form={form} />}
    >
      {!member.active && (
        <Notice tone="warning" title="This member is deactivated" message="They can't sign in.">
          <ActivationButton member={member} />
        </Notice>
      )}
      <RestoredEditsNotice hasEdits={form.hasEdits} onDiscard={form.discardEdits} />
      <TextField
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        value={form.fields.display_name}
        onChangeText={(text) => form.editFields({ display_name: text })}
      />
      <RoleSection access={form.fields} onChange={form.editFields} />
      <AssignmentSection subject="locations" {...form.assignments} />
      {isOnlyAdmin && (
        <Notice
          tone="neutral"
          title="You are the only admin"
          message="Make someone else an admin before you step down or leave."
        />
      )}
      {member.active && !isOnlyAdmin && <ActivationButton member={member} />}
    </Screen>
  );
}

export function EditMemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useSnapshot().getRow('members', id);
  return member ? <EditMemberForm key={id} member={member} /> : <MissingScreen subject="member" />;
}
