import { joinDetails } from '@fti/domain/primitives/text';
import { filterByWords } from '@fti/domain/search/word-filter';
import {
  FIELD_LABELS,
  IDENTITY_FIELDS,
  isNumberField,
  type ImportField,
} from '@fti/domain/wire/import-fields';
import type { FieldSource, ImportColumn } from '@fti/domain/wire/imports';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { getLocationGlyph } from '@/shared/pickers/location-picker';
import { ShelfTag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { formatColumnLetters, getColumnName } from './column-names';
import type { ReviewProps } from './review-props';

type SourceMode = 'column' | 'value';

const MODE_OPTIONS: ChoiceOption<SourceMode>[] = [
  { value: 'column', label: 'From a column' },
  { value: 'value', label: 'One value' },
];
const MAX_SUGGESTION_COUNT = 30;

interface ColumnListProps {
  columns: readonly ImportColumn[];
  source: FieldSource | undefined;
  onSelect: (source: FieldSource) => void;
}

function ColumnList({ columns, source, onSelect }: ColumnListProps): ReactNode {
  const selectedIndex = source && 'column_index' in source ? source.column_index : undefined;
  return (
    <RowGroup>
      <ListRow title="Do not import" isSelected={!source} onPress={() => onSelect(null)} />
      {columns.map(({ examples }, index) => (
        <ListRow
          key={index}
          leading={<ShelfTag code={formatColumnLetters(index)} />}
          title={getColumnName(columns, index)}
          subtitle={joinDetails(...examples) || 'Empty'}
          isSelected={index === selectedIndex}
          onPress={() => onSelect({ column_index: index })}
        />
      ))}
    </RowGroup>
  );
}

function LocationSuggestions({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (source: FieldSource) => void;
}): ReactNode {
  const locations = filterByWords(listLocations(useSnapshot()), query, (location) => location.name);
  if (locations.length === 0) return null;
  return (
    <RowGroup>
      {locations.slice(0, MAX_SUGGESTION_COUNT).map(({ id, name, kind }) => (
        <ListRow
          key={id}
          icon={getLocationGlyph(kind)}
          title={name}
          onPress={() => onSelect({ value: name })}
        />
      ))}
    </RowGroup>
  );
}

/** Chooses the column that a field is read from, or one value for the whole file. */
export function SourceSheet({
  field,
  preview,
  options,
  onChangeOptions,
  onClose,
}: ReviewProps & { field: ImportField; onClose: () => void }): ReactNode {
  const source = { ...preview.sources, ...options.sources }[field];
  const savedValue = source && 'value' in source ? source.value : '';
  const [value, setValue] = useState(savedValue);
  // A file without a location column is usually one van's list.
  const [mode, setMode] = useState<SourceMode>(
    savedValue || (field === 'location' && !source) ? 'value' : 'column',
  );

  function selectSource(newSource: FieldSource): void {
    onClose();
    onChangeOptions({
      ...options,
      sources: { ...options.sources, [field]: newSource },
      decimal_marks: { ...options.decimal_marks, [field]: undefined },
    });
  }

  const footer = mode === 'value' && (
    <Button
      label="Use for every row"
      blockedReason={value.trim() === '' ? 'Enter a value' : undefined}
      onPress={() => selectSource({ value: value.trim() })}
    />
  );
  return (
    <Sheet title={FIELD_LABELS[field]} onClose={onClose} footer={footer}>
      {!IDENTITY_FIELDS.some((identityField) => identityField === field) && (
        <Choice label="Source" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      )}
      {mode === 'column' ? (
        <ColumnList columns={preview.columns} source={source} onSelect={selectSource} />
      ) : (
        <TextField
          label={`${FIELD_LABELS[field]} for every row`}
          inputMode={isNumberField(field) ? 'decimal' : 'text'}
          value={value}
          onChangeText={setValue}
        />
      )}
      {mode === 'value' && field === 'location' && (
        <LocationSuggestions query={value} onSelect={selectSource} />
      )}
    </Sheet>
  );
}
