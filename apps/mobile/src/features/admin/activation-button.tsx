import { formatDateTime } from '@fti/domain/primitives/time';
import type { Member } from '@fti/domain/rows/organization';
import type { MemberDirectory } from '@fti/domain/wire/members';
import { SIGN_IN_LIFETIME } from '@fti/domain/wire/session';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import type { ServerQuery } from '@/data/hooks/use-server-query';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/sheet';
import { useShowToast } from '@/ui/toast';
import { useMemberDirectory, usePostMemberChange } from './use-member-api';

const DEACTIVATION_MESSAGE =
  'This signs them out on every device. Their history is kept. Work that a phone has not sent stays on it, and cannot sync unless you reactivate them.';
const REACTIVATION_MESSAGE = 'They can sign in again with their password, and keep their role and locations.';

function describeLastSyncs({ data, error }: ServerQuery<MemberDirectory>, memberId: string): string {
  if (!data) return error ? 'Their last sync could not be checked.' : 'Checking their last sync…';
  if (!data.last_syncs_by_member_id) return 'This server does not report their last sync.';
  const times = (data.last_syncs_by_member_id[memberId] ?? []).map(formatDateTime);
  if (times.length === 0)
    return `They have signed out, or have not synced for ${SIGN_IN_LIFETIME.days} days.`;
  return times.length === 1
    ? `Their phone last synced around ${times[0]}.`
    : [`Their ${times.length} devices last synced around:`, ...times].join('\n');
}

/** Deactivates an active member, or reactivates a deactivated one. */
export function ActivationButton({ member: { id, active, display_name } }: { member: Member }): ReactNode {
  const { actor } = useSnapshot();
  const postChange = usePostMemberChange();
  const directory = useMemberDirectory();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const verb = active ? 'Deactivate' : 'Reactivate';
  const toggleActive = useAction(async () => {
    await postChange(`/api/members/${id}`, { active: !active });
    setIsConfirming(false);
    // An admin who deactivates themselves is signed out, and the next person must not see their toast.
    if (id !== actor.memberId) showToast({ message: `${verb}d ${display_name}` });
  });

  function openConfirmation(): void {
    setIsConfirming(true);
    void directory.refetch();
  }

  return (
    <>
      <Button
        label={`${verb} member`}
        icon={active ? UserX : UserCheck}
        variant={active ? 'danger' : 'secondary'}
        blockedReason={useIsOffline() ? `${verb}: needs a connection` : undefined}
        onPress={openConfirmation}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive={active}
          title={`${verb} ${display_name}?`}
          message={
            active ? `${describeLastSyncs(directory, id)}\n\n${DEACTIVATION_MESSAGE}` : REACTIVATION_MESSAGE
          }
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
