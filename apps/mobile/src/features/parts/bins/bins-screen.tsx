import { joinDetails } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import { router, useLocalSearchParams } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listBinViews, type BinView } from '@/data/queries/bins';
import { getCurrentLocation } from '@/data/queries/locations';
import { getBinSearchFields } from '@/data/queries/search-fields';
import { ARCHIVE_VIEW_OPTIONS, type ArchiveView } from '@/shared/archive-view';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { describeLevels } from '@/shared/stock/stock-descriptions';
import { useWordFilter } from '@/shared/use-word-filter';
import { PendingBadge, ShelfTag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { FilterBar } from '@/ui/filter-bar';
import { Divider } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { useFilterText } from '@/ui/use-saved-param';
import { VirtualList } from '@/ui/virtual-list';

const TITLE = 'Bins';

function renderBin({ bin, product, isPending }: BinView): ReactElement {
  return (
    <ListRow
      leading={<ShelfTag code={bin.code} />}
      title={product.name}
      subtitle={joinDetails(product.sku, describeLevels(bin))}
      onPress={() => router.push(`/bins/${bin.id}/edit`)}
    >
      {isPending && <PendingBadge />}
    </ListRow>
  );
}

function LocationBinsScreen({ location }: { location: Location }): ReactNode {
  const snapshot = useSnapshot();
  const [query, setQuery] = useFilterText();
  const [view, setView] = useState<ArchiveView>('active');
  const binViews = listBinViews(snapshot, { location_id: location.id }, { archived: view === 'archived' });
  const matches = useWordFilter(binViews, query, getBinSearchFields);
  const header = (
    <>
      <LocationPickerRow
        preposition="In"
        location={location}
        onChange={(locationId) => router.setParams({ location: locationId })}
      />
      <Divider />
      <FilterBar
        searchLabel="Filter by part or shelf"
        query={query}
        onChangeQuery={setQuery}
        options={ARCHIVE_VIEW_OPTIONS}
        view={view}
        onChangeView={setView}
      />
    </>
  );
  return (
    <Screen
      layout="fill"
      title={TITLE}
      headerAction={
        <Button
          label="Edit levels"
          variant="onBrand"
          onPress={() => router.push(`/levels?location=${location.id}`)}
        />
      }
      footer={
        <Button
          label="New bin"
          icon={Plus}
          onPress={() => router.push(`/bins/new?location=${location.id}`)}
        />
      }
    >
      <VirtualList
        header={header}
        items={matches}
        getKey={({ bin }) => bin.id}
        renderItem={renderBin}
        empty={
          <EmptyState
            icon={Boxes}
            title="No bins here"
            message="A bin is one part on one shelf. Add one, or change the filter."
          />
        }
      />
    </Screen>
  );
}

export function BinsScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { location: locationId = '' } = useLocalSearchParams<{ location?: string }>();
  const location = snapshot.getRow('locations', locationId) ?? getCurrentLocation(snapshot);
  if (location) return <LocationBinsScreen location={location} />;
  return <NoLocationsScreen title={TITLE} />;
}
