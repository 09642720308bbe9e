import { useQueryClient } from '@tanstack/react-query';
import { useNavigation, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

/** Replaces a signed-in screen that threw while rendering. The navigation and the sync keep running. */
export function FailedScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const queryClient = useQueryClient();
  const isTab = useNavigation().getState()?.type === 'tab';

  function retryScreen(): void {
    // A cached reply may be what the screen could not render.
    queryClient.removeQueries({ type: 'inactive' });
    void retry();
  }

  return (
    <Screen
      title="Something went wrong"
      isTab={isTab}
      footer={<Button label="Try again" onPress={retryScreen} />}
    >
      <EmptyState
        icon={TriangleAlert}
        title="This screen could not be shown"
        message="Your saved work is safe, and the rest of the app still works."
      />
    </Screen>
  );
}
