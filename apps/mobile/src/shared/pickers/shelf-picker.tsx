import { normalizeShelfCode } from '@fti/domain/codes/shelf-code';
import { LIMITS } from '@fti/domain/primitives/limits';
import { filterByWords } from '@fti/domain/search/word-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { SearchField } from '@/ui/text-field';
import { VirtualList } from '@/ui/virtual-list';
import type { PickerOption } from './picker-sheet';

export const USUAL_SHELF_OPTION: PickerOption = {
  id: '',
  title: 'Usual shelf',
  subtitle: 'Each part goes where it is already kept',
};

function listShelfOptions(shelfCodes: string[], typedCode: string): PickerOption[] {
  const options = filterByWords(shelfCodes, typedCode, (code) => code).map((code) => ({
    id: code,
    title: `Shelf ${code}`,
  }));
  if (typedCode === '') return [USUAL_SHELF_OPTION, ...options];
  const isKnown = shelfCodes.includes(typedCode);
  return isKnown ? options : [...options, { id: typedCode, title: `New shelf ${typedCode}`, icon: Plus }];
}

interface ShelfPickerProps {
  shelfCodes: string[];
  /** Null is each part's usual shelf. */
  value: string | null;
  onSelect: (code: string | null) => void;
  onClose: () => void;
}

/** Picks an existing shelf or names a new one, and closes. */
export function ShelfPicker({ shelfCodes, value, onSelect, onClose }: ShelfPickerProps): ReactNode {
  const [query, setQuery] = useState('');

  function selectShelf(code: string): void {
    onClose();
    onSelect(code === USUAL_SHELF_OPTION.id ? null : code);
  }

  const footer = (
    <SearchField
      label="Find or name a shelf"
      value={query}
      onChangeText={setQuery}
      maxLength={LIMITS.codeLength}
    />
  );
  return (
    <Sheet title="Put on which shelf?" onClose={onClose} layout="fill" footer={footer}>
      <VirtualList
        items={listShelfOptions(shelfCodes, normalizeShelfCode(query))}
        getKey={({ id }) => id}
        renderItem={({ id, ...option }) => (
          <ListRow
            {...option}
            isSelected={id === (value ?? USUAL_SHELF_OPTION.id)}
            onPress={() => selectShelf(id)}
          />
        )}
        empty={<></>}
      />
    </Sheet>
  );
}
