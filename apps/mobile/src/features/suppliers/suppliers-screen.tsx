import { formatCount } from '@fti/domain/primitives/text';
import { router, useLocalSearchParams } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTablesSnapshot } from '@/data/hooks/use-client';
import { SupplierSheet } from '@/shared/suppliers/supplier-sheet';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useIsFirstFrame } from '@/ui/first-frame';
import { ListRow } from '@/ui/list-row';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Pane } from '@/ui/pane';
import { RowGroup, Section } from '@/ui/panel';
import { Screen, ScrollColumn } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { useIsDesk } from '@/ui/theme';
import { listPartGroups, PART_GROUP_TABLES, type PartGroup } from './part-groups';
import { SupplierParts } from './supplier-parts';

export function SuppliersScreen(): ReactNode {
  const snapshot = useTablesSnapshot(PART_GROUP_TABLES);
  const isDesk = useIsDesk();
  const params = useLocalSearchParams<{ supplier?: string }>();
  const [isAdding, setIsAdding] = useState(false);
  if (useIsFirstFrame()) return <Screen isWide title="Suppliers" />;
  const groups = listPartGroups(snapshot);
  const supplierGroups = groups.filter((group) => group.supplier);
  const selectedGroup = groups.find(({ id }) => id === params.supplier) ?? (isDesk ? groups[0] : undefined);
  const detail = selectedGroup && <SupplierParts key={selectedGroup.id} group={selectedGroup} />;
  if (detail && !isDesk) return detail;

  function openGroup(id: string): void {
    setIsAdding(false);
    if (isDesk) router.setParams({ supplier: id, q: undefined });
    else router.push(`/suppliers?supplier=${id}`);
  }

  function renderGroup({ id, title, supplier, parts }: PartGroup): ReactElement {
    return (
      <ListRow
        key={id}
        icon={supplier ? Store : ListFilter}
        title={title}
        subtitle={formatCount(parts.length, 'part')}
        isSelected={id === selectedGroup?.id}
        onPress={() => openGroup(id)}
      >
        {supplier?.archived && <Badge label="Archived" />}
      </ListRow>
    );
  }

  const addButton = <Button label="New supplier" icon={Plus} onPress={() => setIsAdding(true)} />;
  const list = (
    <Pane footer={isDesk && addButton}>
      <ScrollColumn>
        {supplierGroups.length > 0 ? (
          <PagedRowGroup>{supplierGroups.map(renderGroup)}</PagedRowGroup>
        ) : (
          <EmptyState
            icon={Store}
            title="No suppliers yet"
            message="Add the supply houses that you buy from, to email them purchase orders."
          />
        )}
        <Section title="Parts">
          <RowGroup>{groups.filter((group) => !group.supplier).map(renderGroup)}</RowGroup>
        </Section>
      </ScrollColumn>
    </Pane>
  );
  return (
    <Screen isWide layout="fill" title="Suppliers" footer={!isDesk && addButton}>
      <SplitView list={list} detail={detail} />
      {isAdding && <SupplierSheet onSaved={openGroup} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
