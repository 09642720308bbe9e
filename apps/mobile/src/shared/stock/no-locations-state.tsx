import { router } from 'expo-router';
import Van from 'lucide-react-native/icons/van';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function NoLocationsState(): ReactNode {
  if (!useSnapshot().actor.isAdmin) {
    return (
      <EmptyState
        icon={Van}
        title="No locations assigned yet"
        message="Ask an admin to assign you a van. It appears here by itself."
      />
    );
  }
  return (
    <EmptyState
      icon={Van}
      title="Add your first location"
      message="A location is a van, a warehouse or a site that holds stock."
    >
      <Button label="Add a location" onPress={() => router.push('/admin/locations/new')} />
    </EmptyState>
  );
}

/** Replaces the screen named `title` while the member has no location. */
export function NoLocationsScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen title={title}>
      <NoLocationsState />
    </Screen>
  );
}
