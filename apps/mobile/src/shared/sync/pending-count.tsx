import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { usePendingCount } from '@/data/hooks/use-pending-changes';
import { Button } from '@/ui/button';

/** A title band button that shows how many changes have not synced. */
export function PendingCount(): ReactNode {
  const pendingCount = usePendingCount();
  if (pendingCount === 0) return null;
  return (
    <Button
      label={`${pendingCount} pending`}
      icon={RefreshCw}
      variant="onBrand"
      onPress={() => router.navigate('/settings')}
    />
  );
}
