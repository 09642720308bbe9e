import { formatDateTime } from '@fti/domain/primitives/time';
import type { Invitation } from '@fti/domain/wire/members';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useIsOffline } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { DetailRow } from '@/ui/list-row';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { useShowToast } from '@/ui/toast';
import type { MemberItem } from './member-items';
import { usePostMemberChange } from './use-member-api';

interface InvitationSheetProps {
  item: MemberItem;
  invitation: Invitation;
  onClose: () => void;
}

export function InvitationSheet({ item, invitation, onClose }: InvitationSheetProps): ReactNode {
  const postChange = usePostMemberChange();
  const showToast = useShowToast();
  const isOffline = useIsOffline();

  async function changeInvitation(operation: 'resend' | 'cancel', successMessage: string): Promise<void> {
    await postChange(`/api/invitations/${invitation.id}/${operation}`);
    onClose();
    showToast({ message: successMessage });
  }

  const resend = useAction(() => changeInvitation('resend', `Invited ${item.name} again`));
  const cancel = useAction(() => changeInvitation('cancel', 'Invitation cancelled'));
  const footer = (
    <>
      <ErrorNotice message={cancel.error ?? resend.error} />
      {!isOffline && (
        <Button label="Cancel invitation" variant="danger" isBusy={cancel.isRunning} onPress={cancel.run} />
      )}
      <Button
        label="Resend with a new code"
        blockedReason={isOffline ? 'Needs a connection' : undefined}
        isBusy={resend.isRunning}
        onPress={resend.run}
      />
    </>
  );
  return (
    <Sheet title={`Invitation for ${item.name}`} onClose={onClose} footer={footer}>
      {invitation.status === 'delayed' && (
        <Notice
          tone="warning"
          title="The email has not gone out yet"
          message="We keep trying. Settings shows whether the mail server or the address is at fault."
        />
      )}
      {invitation.status === 'expired' && <Notice tone="warning" title="This invitation has expired" />}
      <RowGroup>
        <DetailRow isCode label="Email" value={item.email} />
        <DetailRow label="Role" value={item.access} />
        <DetailRow label="Locations" value={item.locationNames || 'None'} />
        <DetailRow label="Sent" value={invitation.sent_at ? formatDateTime(invitation.sent_at) : 'Not yet'} />
      </RowGroup>
    </Sheet>
  );
}
