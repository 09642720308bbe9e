import { formatCount } from '@fti/domain/primitives/text';
import { DEACTIVATED_MESSAGE } from '@fti/domain/wire/members';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

export function DeactivatedScreen({
  unsentCount,
  onClose,
}: {
  unsentCount: number;
  onClose: () => void;
}): ReactNode {
  return (
    <EntryScreen title={DEACTIVATED_MESSAGE}>
      <Text color="muted">Only an admin can reactivate it.</Text>
      {unsentCount === 0 ? (
        <Text color="muted">No unsent changes are on this device.</Text>
      ) : (
        <Notice
          tone="warning"
          title={`${formatCount(unsentCount, 'change is', 'changes are')} still on this device`}
          message="Tell your admin, and keep the app installed. Unsent work syncs only if you are reactivated and sign in here again."
        />
      )}
      <Button label="Back to sign-in" variant="secondary" onPress={onClose} />
    </EntryScreen>
  );
}
