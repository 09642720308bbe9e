import { joinDetails } from '@fti/domain/primitives/text';
import { filterByWords } from '@fti/domain/search/word-filter';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { FilterBar } from '@/ui/filter-bar';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useIsDesk } from '@/ui/theme';
import { useFilterText } from '@/ui/use-saved-param';
import { VirtualList } from '@/ui/virtual-list';
import { InvitationSheet } from './invitation-sheet';
import { getStatusBadge, listMemberItems, type MemberItem } from './member-items';
import { useMemberDirectory } from './use-member-api';

const VIEW_OPTIONS = [
  { value: 'current', label: 'Current' },
  { value: 'deactivated', label: 'Deactivated' },
];

const COLUMNS: TableColumn<MemberItem>[] = [
  { title: 'Name', getValue: (item) => item.name },
  { title: 'Email', weight: 1.4, getValue: (item) => item.email },
  { title: 'Role', getValue: (item) => item.access },
  { title: 'Locations', getValue: (item) => item.locationNames },
  {
    title: 'Status',
    getValue: (item) => getStatusBadge(item.status).label,
    render: (item) => <Badge {...getStatusBadge(item.status)} />,
  },
];

function MemberList({
  items,
  onPress,
}: {
  items: MemberItem[];
  onPress: (item: MemberItem) => void;
}): ReactNode {
  const listProps = {
    items,
    getKey: (item: MemberItem) => item.id,
    empty: <EmptyState icon={User} title="Nobody here" message="Change the filter, or invite a member." />,
  };
  if (useIsDesk())
    return <DataTable {...listProps} label="Members" columns={COLUMNS} onPressItem={onPress} />;
  return (
    <VirtualList
      {...listProps}
      renderItem={(item) => (
        <ListRow
          icon={item.invitation ? Mail : User}
          title={item.name}
          subtitle={joinDetails(item.access, item.locationNames)}
          onPress={() => onPress(item)}
        >
          {item.invitation && <Badge {...getStatusBadge(item.status)} />}
        </ListRow>
      )}
    />
  );
}

export function MembersScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { data: directory, error } = useMemberDirectory();
  const [query, setQuery] = useFilterText();
  const [view, setView] = useState('current');
  const [selectedId, setSelectedId] = useState<string>();
  const items = useMemo(() => listMemberItems(snapshot, directory), [snapshot, directory]);
  const viewItems = items.filter(({ status }) => (status === 'deactivated') === (view === 'deactivated'));
  const selectedItem = items.find((item) => item.id === selectedId);

  function openItem({ id, invitation }: MemberItem): void {
    if (invitation) setSelectedId(id);
    else router.push(`/admin/members/${id}`);
  }

  return (
    <Screen
      isWide
      layout="fill"
      title="Members"
      subtitle={directory || error ? undefined : 'Loading invitations…'}
      footer={
        <Button
          label="Invite a member"
          icon={UserPlus}
          onPress={() => router.push('/admin/members/invite')}
        />
      }
    >
      <FilterBar
        searchLabel="Filter members"
        query={query}
        onChangeQuery={setQuery}
        options={VIEW_OPTIONS}
        view={view}
        onChangeView={setView}
      />
      {error && !directory ? (
        <Column padding="md">
          <Notice tone="neutral" title="Invitations are not shown" message={error} />
        </Column>
      ) : null}
      <MemberList
        items={filterByWords(
          viewItems,
          query,
          (item) => `${item.name} ${item.email} ${item.access} ${item.locationNames}`,
        )}
        onPress={openItem}
      />
      {selectedItem?.invitation && (
        <InvitationSheet
          item={selectedItem}
          invitation={selectedItem.invitation}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
}
