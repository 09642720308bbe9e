import type { Property } from '@fti/domain/rows/catalog';
import { POINTS_PER_ISSUE } from '@fti/domain/score/penalties';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listProperties } from '@/data/queries/properties';
import { getPropertySearchFields } from '@/data/queries/search-fields';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { SearchField } from '@/ui/text-field';
import { VirtualList } from '@/ui/virtual-list';
import { useIsKeyboardOpen } from '@/ui/window-space';
import { useWordFilter } from '../use-word-filter';
import { NewPropertySheet } from './new-property-sheet';
import type { PickerOption } from './picker-sheet';

export function toPropertyOption(property: Property): PickerOption {
  return {
    id: property.id,
    title: property.label,
    subtitle: property.address_text,
    getSearchFields: (snapshot) => getPropertySearchFields(property, snapshot),
  };
}

interface PropertyPickerProps {
  onSelect: (propertyId: string) => void;
  /** When given, the sheet offers "Add property later". */
  onDefer?: () => void;
  onClose: () => void;
}

/** Picks or creates a property, and closes. */
export function PropertyPicker({ onSelect, onDefer, onClose }: PropertyPickerProps): ReactNode {
  const snapshot = useSnapshot();
  const properties = useMemo(() => listProperties(snapshot), [snapshot]);
  const [query, setQuery] = useState('');
  const matches = useWordFilter(properties, query, getPropertySearchFields);
  const [isCreating, setIsCreating] = useState(false);
  const isKeyboardOpen = useIsKeyboardOpen();

  function selectProperty(propertyId: string): void {
    onClose();
    onSelect(propertyId);
  }

  function deferProperty(): void {
    onClose();
    onDefer?.();
  }

  const newButtonProps = { label: 'New property', icon: Plus, onPress: () => setIsCreating(true) };
  const footer = (
    <>
      {onDefer && query === '' && !isKeyboardOpen && (
        <RowGroup>
          <ListRow
            icon={Clock}
            title="Add property later"
            subtitle={`Costs ${POINTS_PER_ISSUE} points until you add it`}
            onPress={deferProperty}
          />
        </RowGroup>
      )}
      {!isKeyboardOpen && <Button {...newButtonProps} variant="secondary" />}
      <Row>
        <Column fill>
          <SearchField label="Search properties" value={query} onChangeText={setQuery} />
        </Column>
        {isKeyboardOpen && <IconButton {...newButtonProps} />}
      </Row>
    </>
  );
  return (
    <Sheet title="Choose a property" onClose={onClose} layout="fill" footer={footer}>
      <VirtualList
        items={matches}
        getKey={(property) => property.id}
        renderItem={(property) => (
          <ListRow
            icon={MapPin}
            title={property.label}
            subtitle={property.address_text}
            onPress={() => selectProperty(property.id)}
          />
        )}
        empty={
          <EmptyState icon={MapPin} title="No property found" message="Tap + to add it as a new property." />
        }
      />
      {isCreating && (
        <NewPropertySheet
          initialLabel={query}
          onCreate={selectProperty}
          onUseExisting={selectProperty}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Sheet>
  );
}
