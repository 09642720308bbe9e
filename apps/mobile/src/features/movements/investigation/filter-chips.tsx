import type { MovementFilter } from '@fti/domain/wire/history';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { FilterChip, FilterChipRow } from '@/ui/filter-chip';
import { useIsDesk } from '@/ui/theme';
import { buildClearedFields, LINK_FILTERS, PICKER_FILTERS, type FilterName } from './filter-definitions';
import { FilterPicker } from './filter-picker';

interface FilterChipsProps {
  filter: MovementFilter;
  onChange: (changes: MovementFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  const snapshot = useSnapshot();
  const isDesk = useIsDesk();
  const [openName, setOpenName] = useState<FilterName>();
  const chips = [
    ...LINK_FILTERS.map((definition) => ({ ...definition, onPress: undefined })),
    ...PICKER_FILTERS.map((definition) => ({ ...definition, onPress: () => setOpenName(definition.name) })),
  ]
    .map((chip) => ({ ...chip, value: chip.describeValue(filter, snapshot) }))
    .filter(({ value, onPress }) => value ?? onPress);
  // A phone shows only the first chips, so those that are set go first and the row is remounted at its start.
  const orderedChips = isDesk
    ? chips
    : [...chips.filter(({ value }) => value), ...chips.filter(({ value }) => !value)];
  return (
    <>
      <FilterChipRow key={isDesk ? undefined : Object.keys(filter).join()} wrap={isDesk}>
        {orderedChips.map(({ name, fields, value, onPress }) => (
          <FilterChip
            key={name}
            label={name}
            value={value}
            onPress={onPress}
            onClear={() => onChange(buildClearedFields(fields))}
          />
        ))}
      </FilterChipRow>
      {openName && (
        <FilterPicker
          name={openName}
          filter={filter}
          onChange={onChange}
          onClose={() => setOpenName(undefined)}
        />
      )}
    </>
  );
}
