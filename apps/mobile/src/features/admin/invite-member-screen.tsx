import { MAX_EMAIL_LENGTH, validateEmail } from '@fti/domain/accounts/credentials';
import { validateDisplayName } from '@fti/domain/accounts/members';
import { INVITATION_LIFETIME, type InvitationRequest } from '@fti/domain/wire/members';
import type { ReactNode } from 'react';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { RestoredEditsNotice } from '@/shared/restored-edits-notice';
import { Column } from '@/ui/layout';
import { navigateBack } from '@/ui/navigation';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';
import { AssignmentSection } from './assignment-section';
import { listLocationOptions } from './assignments';
import { RoleSection } from './role-section';
import { SubmitFooter } from './submit-footer';
import { useAdminForm } from './use-admin-form';
import { usePostMemberChange } from './use-member-api';

export function InviteMemberScreen(): ReactNode {
  const { replica } = useClient();
  const postChange = usePostMemberChange();
  const showToast = useShowToast();
  const form = useAdminForm<Omit<InvitationRequest, 'location_ids'>>({
    draftKey: 'invite-member',
    savedFields: { display_name: '', email: '', role: 'technician', is_admin: false },
    assignmentOptions: listLocationOptions(useSnapshot()),
    validate: ({ display_name, email }) => validateDisplayName(display_name) ?? validateEmail(email),
    async onSubmit({ fields, addedIds }, draft) {
      const request: InvitationRequest = { ...fields, location_ids: addedIds };
      await postChange('/api/invitations', request);
      await replica.drafts.saveDraft(draft.key, undefined);
      navigateBack();
      showToast({ message: `Invited ${fields.display_name.trim()}` });
    },
  });
  return (
    <Screen
      title="Invite a member"
      footer={<SubmitFooter needsConnection label="Send invitation" form={form} />}
    >
      <RestoredEditsNotice hasEdits={form.hasEdits} onDiscard={form.discardEdits} />
      <Column gap="lg">
        <TextField
          label="Name"
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          value={form.fields.display_name}
          onChangeText={(display_name) => form.editFields({ display_name })}
        />
        <TextField
          label="Email"
          hint={`They get a link that works for ${INVITATION_LIFETIME.days} days`}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_EMAIL_LENGTH}
          value={form.fields.email}
          onChangeText={(email) => form.editFields({ email })}
        />
      </Column>
      <RoleSection access={form.fields} onChange={form.editFields} />
      <AssignmentSection subject="locations" {...form.assignments} />
    </Screen>
  );
}
