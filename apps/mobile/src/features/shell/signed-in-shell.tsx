import { QueryClientProvider } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSnapshotSelector } from '@/data/hooks/use-client';
import { useProductIndexing } from '@/data/hooks/use-product-search';
import { useSessionQueryClient } from '@/data/hooks/use-server-query';
import { useScanDetection } from '@/device/keyboard-scanner/keyboard-scanner';
import { useNotificationTaps } from '@/device/notifications';
import { prepareScanFeedback } from '@/device/scan-feedback';
import { CountQuestionSheet } from '@/shared/stock/count-question-sheet';
import { Column, Row } from '@/ui/layout';
import { ScreenBannerContext } from '@/ui/screen';
import { FirstDownloadScreen } from './first-download-screen';
import { AppSidebar } from './navigation';
import { renderScreenLayout } from './screen-layout';
import { SyncBanner } from './sync-banner';
import { useSyncTriggers } from './use-sync-triggers';

const SYNC_BANNER = <SyncBanner />;

function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const hasDownloaded = useSnapshotSelector((snapshot) => snapshot.listRows('organizations').length > 0);
  if (!hasDownloaded) return <FirstDownloadScreen />;
  return (
    <ScreenBannerContext value={SYNC_BANNER}>
      <Row fill gap="none" align="stretch">
        <AppSidebar />
        <Column fill role="main">
          {children}
        </Column>
      </Row>
      <CountQuestionSheet />
    </ScreenBannerContext>
  );
}

/** The stack is mounted during the first download too. Without it, the router shows the address of its first route. */
export function SignedInShell(): ReactNode {
  const queryClient = useSessionQueryClient();
  useSyncTriggers();
  useNotificationTaps(router.navigate);
  useProductIndexing();
  useScanDetection();
  useEffect(() => prepareScanFeedback(), []);
  return (
    <QueryClientProvider client={queryClient}>
      <Stack
        layout={({ children }) => <AppFrame>{children}</AppFrame>}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      />
    </QueryClientProvider>
  );
}
