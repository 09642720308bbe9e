import Van from 'lucide-react-native/icons/van';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/empty-state';

export function NoLocationsState(): ReactNode {
  return (
    <EmptyState
      icon={Van}
      title="No locations assigned yet"
      message="Ask an admin to assign you a van. It appears here by itself."
    />
  );
}
