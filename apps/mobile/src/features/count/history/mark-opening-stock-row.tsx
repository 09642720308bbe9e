import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useIsOffline } from '@/data/hooks/use-client';
import { useSendCommand } from '@/data/hooks/use-send-command';
import { ListRow } from '@/ui/list-row';
import { ConfirmSheet } from '@/ui/sheet';
import { useShowToast } from '@/ui/toast';

export function MarkOpeningStockRow({
  countId,
  onMarked,
}: {
  countId: string;
  onMarked: () => void;
}): ReactNode {
  const sendCommand = useSendCommand();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const [isAsking, setIsAsking] = useState(false);
  const mark = useAction(async () => {
    await sendCommand({ kind: 'mark_opening_count', cycle_count_id: countId });
    setIsAsking(false);
    showToast({ message: 'Marked as opening stock' });
    onMarked();
  });
  return (
    <>
      <ListRow
        icon={PackageOpen}
        title="Mark as opening stock"
        subtitle={isOffline ? 'Needs a connection' : 'This was the first count here'}
        onPress={isOffline ? undefined : () => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Mark as opening stock?"
          message="The variances are recorded as stock received, so they stop costing points. Quantities stay as they are. This cannot be undone."
          confirmLabel="Mark as opening stock"
          isBusy={mark.isRunning}
          error={mark.error}
          onConfirm={mark.run}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
