import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '@/data/hooks/use-client';
import { OnlineCommandSheet } from '@/shared/online-command';
import { ListRow } from '@/ui/list-row';

const LABEL = 'Mark as opening stock';

export function MarkOpeningStockRow({
  countId,
  onMarked,
}: {
  countId: string;
  onMarked: () => void;
}): ReactNode {
  const isOffline = useIsOffline();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        icon={PackageOpen}
        title={LABEL}
        subtitle={isOffline ? 'Needs a connection' : 'This was the first count here'}
        onPress={isOffline ? undefined : () => setIsAsking(true)}
      />
      {isAsking && (
        <OnlineCommandSheet
          command={{ kind: 'mark_opening_count', cycle_count_id: countId }}
          label={LABEL}
          message="The variances are recorded as stock received, so they stop costing points. Quantities stay as they are. This cannot be undone."
          successMessage="Marked as opening stock"
          onSuccess={onMarked}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
