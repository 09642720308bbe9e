import type { SearchFields } from '@fti/domain/search/word-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Snapshot } from '@/data/replica/snapshot';
import { EmptyState } from '@/ui/empty-state';
import type { Glyph } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { SearchField } from '@/ui/text-field';
import { VirtualList } from '@/ui/virtual-list';
import { useWordFilter } from '../use-word-filter';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface PickerOption {
  id: string;
  title: string;
  subtitle?: string;
  icon?: Glyph;
  /** By default, a search matches the title and the subtitle. */
  getSearchFields?: (snapshot: Snapshot) => SearchFields;
}

interface PickerSheetProps {
  title: string;
  options: PickerOption[];
  selectedId?: string | null;
  onSelect: (id: string) => void;
  onClose: () => void;
}

function getOptionFields(
  { title, subtitle = '', getSearchFields }: PickerOption,
  snapshot: Snapshot,
): SearchFields {
  return getSearchFields?.(snapshot) ?? { text: `${title}\n${subtitle}` };
}

/** Picks one option and closes. A long list gets a search field. */
export function PickerSheet({ title, options, selectedId, onSelect, onClose }: PickerSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const matches = useWordFilter(options, query, getOptionFields);

  function renderOption({ id, ...option }: PickerOption): ReactElement {
    const selectOption = (): void => {
      onClose();
      onSelect(id);
    };
    return <ListRow key={id} {...option} isSelected={id === selectedId} onPress={selectOption} />;
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      layout="fill"
      footer={<SearchField label="Search" value={query} onChangeText={setQuery} />}
    >
      <VirtualList
        items={matches}
        getKey={(option) => option.id}
        renderItem={renderOption}
        empty={<EmptyState icon={SearchX} title="Nothing matches" message="Try fewer words." />}
      />
    </Sheet>
  );
}
