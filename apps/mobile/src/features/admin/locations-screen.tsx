import { formatCount } from '@fti/domain/primitives/text';
import { getLocationKindLabel, type Location } from '@fti/domain/rows/locations';
import { filterByWords } from '@fti/domain/search/word-filter';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Van from 'lucide-react-native/icons/van';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { sortLocationsByName } from '@/data/queries/locations';
import { getLocationGlyph } from '@/shared/pickers/location-picker';
import { describeAssignees } from '@/shared/score/location-descriptions';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { Badge, PendingBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { FilterBar } from '@/ui/filter-bar';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { useIsDesk } from '@/ui/theme';
import { useFilterText } from '@/ui/use-saved-param';
import { VirtualList } from '@/ui/virtual-list';

const TITLE = 'Locations';

const VIEW_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];

interface LocationItem extends Location {
  assignees: string;
  isPending: boolean;
}

function renderBadges({ accepts_drop_offs, shares_stock, archived, isPending }: LocationItem): ReactNode[] {
  return [
    accepts_drop_offs && !archived && <Badge key="drop-offs" label="Open for drop-offs" />,
    shares_stock && !archived && <Badge key="shared" label="Shares its stock" />,
    isPending && <PendingBadge key="pending" />,
  ];
}

const COLUMNS: TableColumn<LocationItem>[] = [
  { title: 'Name', weight: 2, getValue: (item) => item.name },
  { title: 'Kind', getValue: (item) => getLocationKindLabel(item.kind) },
  { title: 'Assigned members', weight: 3, getValue: (item) => item.assignees },
  { title: 'Status', weight: 3, getValue: (item) => Number(item.accepts_drop_offs), render: renderBadges },
];

function openLocation({ id }: LocationItem): void {
  router.push(`/admin/locations/${id}`);
}

function renderRow(item: LocationItem): ReactElement {
  return (
    <ListRow
      icon={getLocationGlyph(item.kind)}
      title={item.name}
      subtitle={item.assignees}
      onPress={() => openLocation(item)}
    >
      {renderBadges(item)}
    </ListRow>
  );
}

export function LocationsScreen(): ReactNode {
  const snapshot = useSnapshot();
  const isDesk = useIsDesk();
  const [query, setQuery] = useFilterText();
  const [view, setView] = useState('active');
  const locations = sortLocationsByName(snapshot.listRows('locations'));
  if (locations.length === 0) return <NoLocationsScreen title={TITLE} />;
  const items = locations
    .filter((location) => location.archived === (view === 'archived'))

    .map((location) => ({
      ...location,
      assignees: describeAssignees(snapshot, location),
      isPending: snapshot.isPending('locations', location.id),
    }));
  const listProps = {
    items: filterByWords(items, query, ({ name, assignees }) => `${name} ${assignees}`),
    getKey: (item: LocationItem) => item.id,
    empty: (
      <EmptyState icon={Van} title="No locations here" message="Change the filter, or add a location." />
    ),
  };
  return (
    <Screen
      isWide
      layout="fill"
      title={TITLE}
      subtitle={formatCount(items.length, `${view} location`)}
      footer={<Button label="New location" icon={Plus} onPress={() => router.push('/admin/locations/new')} />}
    >
      <FilterBar
        searchLabel="Filter locations"
        query={query}
        onChangeQuery={setQuery}
        options={VIEW_OPTIONS}
        view={view}
        onChangeView={setView}
      />
      {isDesk ? (
        <DataTable {...listProps} label={TITLE} columns={COLUMNS} onPressItem={openLocation} />
      ) : (
        <VirtualList {...listProps} renderItem={renderRow} />
      )}
    </Screen>
  );
}
