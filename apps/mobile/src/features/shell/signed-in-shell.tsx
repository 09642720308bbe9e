import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSnapshotSelector } from '@/data/hooks/use-client';
import { useProductIndexing } from '@/data/hooks/use-product-search';
import { useSessionQueryClient } from '@/data/hooks/use-server-query';
import { prepareScanFeedback } from '@/device/scan-feedback';
import { CountQuestionSheet } from '@/shared/stock/count-question-sheet';
import { Column, Row } from '@/ui/layout';
import { ScreenBannerContext } from '@/ui/screen';
import { FirstDownloadScreen } from './first-download-screen';
import { AppSidebar } from './navigation';
import { renderScreenLayout } from './screen-layout';
import { SyncBanner } from './sync-banner';
import { useSyncTriggers } from './use-sync-triggers';

export function SignedInShell(): ReactNode {
  const hasDownloaded = useSnapshotSelector((snapshot) => snapshot.listRows('organizations').length > 0);
  const queryClient = useSessionQueryClient();
  useSyncTriggers();
  useProductIndexing();
  useEffect(() => prepareScanFeedback(), []);
  if (!hasDownloaded) return <FirstDownloadScreen />;
  return (
    <QueryClientProvider client={queryClient}>
      <ScreenBannerContext value={<SyncBanner />}>
        <Row fill gap="none" align="stretch">
          <AppSidebar />
          <Column fill role="main">
            <Stack screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }} />
          </Column>
        </Row>
        <CountQuestionSheet />
      </ScreenBannerContext>
    </QueryClientProvider>
  );
}
