import { formatCount } from '@fti/domain/primitives/text';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient } from '@/data/hooks/use-client';
import { usePendingCount } from '@/data/hooks/use-pending-changes';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/sheet';

export function SignOutButton(): ReactNode {
  const client = useClient();
  const pendingCount = usePendingCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAction(() => client.signOut());
  const message =
    pendingCount === 0
      ? 'You will need a connection to sign in again.'
      : `${formatCount(pendingCount, 'change has', 'changes have')} not synced. Unsent work stays on this device, and is sent when you sign in here again.`;
  return (
    <>
      <Button label="Sign out" icon={LogOut} variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive={pendingCount > 0}
          title="Sign out?"
          message={message}
          confirmLabel="Sign out"
          isBusy={signOut.isRunning}
          onConfirm={signOut.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
