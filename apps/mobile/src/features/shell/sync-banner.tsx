import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { isUpdateRequired, UnreachableError } from '@/data/api/http';
import { describeError } from '@/data/errors';
import { useSyncStatus } from '@/data/hooks/use-client';
import { Banner } from '@/ui/notice';

export function SyncBanner(): ReactNode {
  const { error } = useSyncStatus();
  if (!error) return null;
  if (error instanceof UnreachableError)
    return <Banner tone="warning" icon={CloudOff} message="Offline — changes will sync" />;
  if (isUpdateRequired(error)) return <Banner tone="warning" icon={TriangleAlert} message={error.message} />;
  return <Banner tone="danger" icon={TriangleAlert} message={`Sync is paused. ${describeError(error)}`} />;
}
