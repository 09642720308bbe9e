import type { Member } from '@fti/domain/rows/organization';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/sheet';
import { useShowToast } from '@/ui/toast';
import { usePostMemberChange } from './use-member-api';

const DEACTIVATION_MESSAGE =
  'This signs them out on every device. Their history is kept, and any unsent work stays on their phone.';
const REACTIVATION_MESSAGE = 'They can sign in again with their password, and keep their role and locations.';

/** Deactivates an active member, or reactivates a deactivated one. */
export function ActivationButton({ member: { id, active, display_name } }: { member: Member }): ReactNode {
  const { actor } = useSnapshot();
  const postChange = usePostMemberChange();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const verb = active ? 'Deactivate' : 'Reactivate';
  const toggleActive = useAction(async () => {
    await postChange(`/api/members/${id}`, { active: !active });
    setIsConfirming(false);
    // An admin who deactivates themselves is signed out, and the next person must not see their toast.
    if (id !== actor.memberId) showToast({ message: `${verb}d ${display_name}` });
  });
  return (
    <>
      <Button
        label={`${verb} member`}
        icon={active ? UserX : UserCheck}
        variant={active ? 'danger' : 'secondary'}
        blockedReason={useIsOffline() ? `${verb}: needs a connection` : undefined}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive={active}
          title={`${verb} ${display_name}?`}
          message={active ? DEACTIVATION_MESSAGE : REACTIVATION_MESSAGE}
          confirmLabel={verb}
          isBusy={toggleActive.isRunning}
          error={toggleActive.error}
          onConfirm={toggleActive.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
