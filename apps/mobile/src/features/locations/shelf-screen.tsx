import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listBinViews } from '@/data/queries/bins';
import { BinRow } from '@/shared/stock/bin-row';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { VirtualList } from '@/ui/virtual-list';

/** Location Detail narrowed to one shelf, as a scan of the shelf's label opens it. */
export function ShelfScreen({ location, code }: { location: Location; code: string }): ReactNode {
  const snapshot = useSnapshot();
  const views = listBinViews(snapshot, { location_id: location.id, code });
  const hasBins = views.length > 0;
  const query = `location=${location.id}&shelf=${encodeURIComponent(code)}`;
  const labelsButton = hasBins && snapshot.actor.role === 'manager' && (
    <Button label="Labels" icon={Tags} variant="onBrand" onPress={() => router.push(`/labels?${query}`)} />
  );
  const footer = (
    <>
      <Button
        label="Show all shelves"
        variant="secondary"
        onPress={() => router.setParams({ shelf: undefined })}
      />
      {hasBins && !location.archived && (
        <Button
          label="Count this shelf"
          icon={ClipboardList}
          onPress={() => router.push(`/count-shelf?${query}`)}
        />
      )}
    </>
  );
  return (
    <Screen
      layout="fill"
      title={`Shelf ${code}`}
      subtitle={joinDetails(location.name, formatCount(views.length, 'bin'))}
      headerAction={labelsButton}
      footer={footer}
    >
      <VirtualList
        items={views}
        getKey={(view) => view.bin.id}
        renderItem={(view) => <BinRow view={view} titleBy="product" />}
        empty={
          <EmptyState
            icon={Boxes}
            title="Nothing is on this shelf"
            message="Its parts may have moved since the label was printed. Show all shelves to find them."
          />
        }
      />
    </Screen>
  );
}
