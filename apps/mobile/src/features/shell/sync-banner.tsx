import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { isOfflineError, isServerFailure, isUpdateRequired } from '@/data/api/http';
import { describeError } from '@/data/errors';
import { useCatalogPercent, useSyncStatus } from '@/data/hooks/use-client';
import { Banner } from '@/ui/notice';

export function SyncBanner(): ReactNode {
  const { error } = useSyncStatus();
  const catalogPercent = useCatalogPercent();
  if (!error && catalogPercent !== undefined)
    return (
      <Banner
        tone="neutral"
        icon={CloudDownload}
        message={`Getting the catalog, ${catalogPercent}%. Your stock is ready.`}
      />
    );
  if (!error) return null;
  if (isServerFailure(error))
    return (
      <Banner
        tone="danger"
        icon={TriangleAlert}
        message="The server failed. Your changes are kept and will be sent again."
      />
    );
  if (isOfflineError(error))
    return <Banner tone="warning" icon={CloudOff} message="Offline — changes will sync" />;
  if (isUpdateRequired(error)) return <Banner tone="warning" icon={TriangleAlert} message={error.message} />;
  return <Banner tone="danger" icon={TriangleAlert} message={`Sync is paused. ${describeError(error)}`} />;
}
