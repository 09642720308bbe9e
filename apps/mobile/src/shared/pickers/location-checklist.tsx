import { getLocationKindLabel, type Location } from '@fti/domain/rows/locations';
import { filterByWords } from '@fti/domain/search/word-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { VirtualList } from '@/ui/virtual-list';

interface LocationChecklistProps {
  locations: Location[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** Selects any number of locations. Its shortcuts add only those that match the search. It fills its parent. */
export function LocationChecklist({ locations, selectedIds, onChange }: LocationChecklistProps): ReactNode {
  const [query, setQuery] = useState('');
  const matches = filterByWords(locations, query, (location) => location.name);

  function selectLocations(addedLocations: Location[]): void {
    onChange(Array.from(new Set([...selectedIds, ...addedLocations.map((location) => location.id)])));
  }

  const shortcuts = [
    { label: 'All vans', onPress: () => selectLocations(matches.filter(({ kind }) => kind === 'van')) },
    { label: 'All', onPress: () => selectLocations(matches) },
    { label: 'None', onPress: () => onChange([]) },
  ];
  const header = (
    <>
      <Column padding="md" gap="sm">
        <SearchField label="Find locations" value={query} onChangeText={setQuery} />
        <Row align="stretch">
          {shortcuts.map((shortcut) => (
            <Button key={shortcut.label} fill variant="secondary" shape="compact" {...shortcut} />
          ))}
        </Row>
      </Column>
      <Divider />
    </>
  );
  return (
    <VirtualList
      header={header}
      items={matches}
      getKey={(location) => location.id}
      renderItem={(location) => (
        <CheckboxRow
          title={location.name}
          trailing={
            <Text variant="detail" color="muted">
              {getLocationKindLabel(location.kind)}
            </Text>
          }
          isChecked={selectedIds.includes(location.id)}
          onChange={(isChecked) =>
            isChecked ? selectLocations([location]) : onChange(selectedIds.filter((id) => id !== location.id))
          }
        />
      )}
      empty={<EmptyState icon={SearchX} title="No locations match" message="Try fewer words." />}
    />
  );
}
