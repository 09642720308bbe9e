import { formatCount } from '@fti/domain/primitives/text';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listProperties } from '@/data/queries/properties';
import { getPropertySearchFields } from '@/data/queries/search-fields';
import { ARCHIVE_VIEW_OPTIONS, type ArchiveView } from '@/shared/archive-view';
import { NewPropertySheet } from '@/shared/pickers/new-property-sheet';
import { useWordFilter } from '@/shared/use-word-filter';
import { PendingBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { FilterBar } from '@/ui/filter-bar';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { useFilterText } from '@/ui/use-saved-param';
import { VirtualList } from '@/ui/virtual-list';

export function PropertiesScreen(): ReactNode {
  const snapshot = useSnapshot();
  const [query, setQuery] = useFilterText();
  const [view, setView] = useState<ArchiveView>('active');
  const [isCreating, setIsCreating] = useState(false);
  const viewProperties =
    view === 'active'
      ? listProperties(snapshot)
      : snapshot
          .listRows('properties')
          .filter(({ archived, replaced_by }) => archived && replaced_by === null);
  const properties = useWordFilter(viewProperties, query, getPropertySearchFields);
  const closeSheet = (): void => setIsCreating(false);

  function openProperty(id: string): void {
    closeSheet();
    router.push(`/properties/${id}`);
  }

  return (
    <Screen
      layout="fill"
      title="Properties"
      subtitle={formatCount(properties.length, 'property', 'properties')}
      footer={<Button label="New property" icon={Plus} onPress={() => setIsCreating(true)} />}
    >
      <FilterBar
        searchLabel="Filter properties"
        query={query}
        onChangeQuery={setQuery}
        options={ARCHIVE_VIEW_OPTIONS}
        view={view}
        onChangeView={setView}
      />
      <VirtualList
        items={properties}
        getKey={(property) => property.id}
        renderItem={({ id, label, address_text }) => (
          <ListRow icon={MapPin} title={label} subtitle={address_text} onPress={() => openProperty(id)}>
            {snapshot.isPending('properties', id) && <PendingBadge />}
          </ListRow>
        )}
        empty={
          <EmptyState
            icon={MapPin}
            title="No properties here"
            message="Add one now, or let technicians add them as they issue parts."
          />
        }
      />
      {isCreating && (
        <NewPropertySheet
          initialLabel={query}
          onCreate={closeSheet}
          onUseExisting={openProperty}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
