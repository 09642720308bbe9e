import type { Location } from '@fti/domain/rows/locations';
import type { CountPage } from '@fti/domain/wire/counts';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { toPagedServerQuery, useServerPages } from '@/data/hooks/use-server-query';
import { listLocations } from '@/data/queries/locations';
import { ALL_LOCATIONS, LocationFilterSheet } from '@/shared/pickers/location-filter-sheet';
import { RouteFilterChip } from '@/shared/route-filter-chip';
import { useRestoredPages } from '@/shared/use-restored-pages';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Banner, ErrorNotice } from '@/ui/notice';
import { QueryState } from '@/ui/query-state';
import { Screen } from '@/ui/screen';
import { CountList } from './count-list';

const MAX_NAMED_LOCATIONS = 3;

const NO_ABANDONED_COUNTS_STATE = (
  <EmptyState icon={CircleCheck} title="No abandoned counts" message="Clear the filter to see every count." />
);

function NeverCountedBanner({ locations }: { locations: Location[] }): ReactNode {
  const names = locations.filter((location) => location.last_counted_at === null).map(({ name }) => name);
  if (names.length === 0) return null;
  const remainder =
    names.length > MAX_NAMED_LOCATIONS ? ` and ${names.length - MAX_NAMED_LOCATIONS} more` : '';
  const message = `No full count yet: ${names.slice(0, MAX_NAMED_LOCATIONS).join(', ')}${remainder}`;
  return <Banner tone="warning" icon={TriangleAlert} message={message} />;
}

/** `location` narrows the list to one location, and `view=abandoned` to the counts that need a recount. */
export function CountListScreen(): ReactNode {
  const snapshot = useSnapshot();
  const params = useLocalSearchParams<{ location?: string; view?: string }>();
  const view = params.view === 'abandoned' ? params.view : undefined;
  const location = snapshot.getRow('locations', params.location ?? '');
  const locations = listLocations(snapshot);
  const result = useServerPages<CountPage>('/api/counts', { location_id: location?.id, view });
  useRestoredPages(result);
  const counts = result.data?.pages.flatMap((page) => page.counts);
  const { error, refetch, isLoadingMore, loadMore } = toPagedServerQuery(result, counts);
  const [isFiltering, setIsFiltering] = useState(false);
  const footer = (
    <>
      {counts && <ErrorNotice message={error} />}
      {loadMore && (
        <Button label="Show older" variant="secondary" isBusy={isLoadingMore} onPress={loadMore} />
      )}
      <Button
        label="Start a count"
        onPress={() => router.push(location ? `/count?location=${location.id}` : '/count')}
      />
    </>
  );
  return (
    <Screen
      title="Counts"
      subtitle={location?.name ?? ALL_LOCATIONS.title}
      layout="fill"
      isWide
      footer={footer}
      headerAction={
        <IconButton
          label="Filter by location"
          icon={ListFilter}
          variant="onBrand"
          onPress={() => setIsFiltering(true)}
        />
      }
    >
      <NeverCountedBanner locations={location ? [location] : locations} />
      {view && <RouteFilterChip param="view" value="Abandoned" />}
      {counts ? (
        <CountList counts={counts} empty={view && NO_ABANDONED_COUNTS_STATE} />
      ) : (
        <QueryState subject="counts" error={error} onRetry={refetch} />
      )}
      {isFiltering && (
        <LocationFilterSheet
          title="Show counts of"
          selectedId={location?.id}
          onSelect={(locationId) => router.setParams({ location: locationId })}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
