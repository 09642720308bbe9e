import { formatCount } from '@fti/domain/primitives/text';
import { ENCODING_LABELS, TEXT_ENCODINGS } from '@fti/domain/wire/import-encodings';
import Languages from 'lucide-react-native/icons/languages';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ReactNode } from 'react';
import { PickerSheet, type PickerOption } from '@/shared/pickers/picker-sheet';
import type { Glyph } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { KindChoice } from '../kinds';
import type { ReviewProps } from './review-props';

const ENCODING_OPTIONS: PickerOption[] = [
  { id: 'detected', title: 'Automatic', subtitle: 'Choose another if letters in the preview look wrong' },
  ...TEXT_ENCODINGS.map((encoding) => ({
    id: encoding,
    title: ENCODING_LABELS[encoding],
    subtitle: encoding,
  })),
];

interface PickerRowProps {
  title: string;
  icon: Glyph;
  options: PickerOption[];
  selectedId: string;
  onSelect: (id: string) => void;
}

function PickerRow({ title, icon, options, selectedId, onSelect }: PickerRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const subtitle = options.find((option) => option.id === selectedId)?.title;
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={title}
          options={options}
          selectedId={selectedId}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Each of these choices changes what the columns are, so it discards the choices made about columns. */
export function FileSection({ preview, options, onChangeOptions }: ReviewProps): ReactNode {
  const { kind, sheet_index, encoding } = options;
  // Only a workbook names its sheets.
  const isTextFile = preview.sheets[0]?.name === '';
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
      <KindChoice
        value={kind}
        onChange={(newKind) => onChangeOptions({ kind: newKind, sheet_index, encoding })}
      />
      <RowGroup>
        {sheetOptions.length > 1 && (
          <PickerRow
            title="Sheet"
            icon={Table2}
            options={sheetOptions}
            selectedId={String(preview.sheet_index)}
            onSelect={(id) => onChangeOptions({ kind, sheet_index: Number(id) })}
          />
        )}
        <PickerRow
          title="Header row"
          icon={Rows3}
          options={[{ id: '0', title: 'No header row' }, ...headerOptions]}
          selectedId={String(preview.header_row)}
          onSelect={(id) => onChangeOptions({ kind, sheet_index, encoding, header_row: Number(id) })}
        />
        {isTextFile && (
          <PickerRow
            title="Character set"
            icon={Languages}
            options={ENCODING_OPTIONS}
            selectedId={encoding ?? 'detected'}
            onSelect={(id) => onChangeOptions({ kind, encoding: TEXT_ENCODINGS.find((name) => name === id) })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
