import { formatCount } from '@fti/domain/primitives/text';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ReactNode } from 'react';
import { PickerSheet, type PickerOption } from '@/shared/pickers/picker-sheet';
import type { Glyph } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { KindChoice } from '../kinds';
import type { ReviewProps } from './review-props';

interface IndexPickerRowProps {
  title: string;
  icon: Glyph;
  /** Each `id` is a number. */
  options: PickerOption[];
  index: number;
  onChange: (index: number) => void;
}

function IndexPickerRow({ title, icon, options, index, onChange }: IndexPickerRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedId = String(index);
  const subtitle = options.find((option) => option.id === selectedId)?.title;
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={title}
          options={options}
          selectedId={selectedId}
          onSelect={(id) => onChange(Number(id))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Each of these choices changes what the columns are, so it discards the choices made about columns. */
export function FileSection({ preview, options, onChangeOptions }: ReviewProps): ReactNode {
  const { kind, sheet_index } = options;
  const sheetOptions = preview.sheets.map(({ name, row_count }, index) => ({
    id: String(index),
    title: name,
    subtitle: formatCount(row_count, 'row'),
  }));
  const headerOptions = preview.leading_rows
    .map((text, index) => ({ id: String(index + 1), title: `Row ${index + 1}`, subtitle: text }))
    .filter(({ subtitle }) => subtitle !== '');
  return (
    <Section title="Import as">
      <KindChoice value={kind} onChange={(newKind) => onChangeOptions({ kind: newKind, sheet_index })} />
      <RowGroup>
        {sheetOptions.length > 1 && (
          <IndexPickerRow
            title="Sheet"
            icon={Table2}
            options={sheetOptions}
            index={preview.sheet_index}
            onChange={(index) => onChangeOptions({ kind, sheet_index: index })}
          />
        )}
        <IndexPickerRow
          title="Header row"
          icon={Rows3}
          options={[{ id: '0', title: 'No header row' }, ...headerOptions]}
          index={preview.header_row}
          onChange={(row) => onChangeOptions({ kind, sheet_index, header_row: row })}
        />
      </RowGroup>
    </Section>
  );
}
