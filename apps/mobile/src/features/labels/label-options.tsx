import { countLabelsPerPage, LABEL_FORMAT_IDS, LABEL_FORMATS } from '@fti/domain/labels/label-formats';
import type { LabelRequest } from '@fti/domain/wire/labels';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listShelfCodes } from '@/data/queries/bins';
import { PickerSheet } from '@/shared/pickers/picker-sheet';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Choice } from '@/ui/choice';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { Text } from '@/ui/text';
import { StartPositionRow } from './start-position-row';

const FORMAT_OPTIONS = LABEL_FORMAT_IDS.map((value) => ({ value, label: LABEL_FORMATS[value].name }));
/** A shelf's code is never empty, so this id cannot collide with one. */
const ALL_SHELVES_OPTION = { id: '', title: 'All shelves' };

interface OptionsProps {
  request: LabelRequest;
  onChange: (changes: Partial<LabelRequest>) => void;
}

function ShelfRow({ request: { location_ids, shelf_code }, onChange }: OptionsProps): ReactNode {
  const snapshot = useSnapshot();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Rows3}
        title={shelf_code === null ? ALL_SHELVES_OPTION.title : `Only shelf ${shelf_code}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title="Choose a shelf"
          options={[
            ALL_SHELVES_OPTION,
            ...listShelfCodes(snapshot, location_ids).map((code) => ({ id: code, title: `Shelf ${code}` })),
          ]}
          selectedId={shelf_code ?? ALL_SHELVES_OPTION.id}
          onSelect={(id) => onChange({ shelf_code: id === ALL_SHELVES_OPTION.id ? null : id })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function LabelOptions({ request, onChange }: OptionsProps): ReactNode {
  const format = LABEL_FORMATS[request.format];
  return (
    <>
      <Section title="What to label">
        <RowGroup>
          <ShelfRow request={request} onChange={onChange} />
          <CheckboxRow
            title="Shelves"
            subtitle="Scanning one opens that shelf"
            isChecked={request.includes_shelves}
            onChange={(isChecked) => onChange({ includes_shelves: isChecked })}
          />
          <CheckboxRow
            title="Parts"
            subtitle="One label for each bin"
            isChecked={request.parts !== 'none'}
            onChange={(isChecked) => onChange({ parts: isChecked ? 'all' : 'none' })}
          />
          {request.parts !== 'none' && (
            <CheckboxRow
              title="Only parts without a barcode"
              isChecked={request.parts === 'without_barcode'}
              onChange={(isChecked) => onChange({ parts: isChecked ? 'without_barcode' : 'all' })}
            />
          )}
        </RowGroup>
      </Section>
      <Section title="Paper">
        <Choice
          label="Paper"
          options={FORMAT_OPTIONS}
          value={request.format}
          onChange={(value) => onChange({ format: value, start_position: 1 })}
        />
        <Text variant="detail" color="muted">
          {format.description}
        </Text>
        {countLabelsPerPage(format) > 1 && (
          <RowGroup>
            <StartPositionRow
              format={format}
              startPosition={request.start_position}
              onChange={(position) => onChange({ start_position: position })}
            />
          </RowGroup>
        )}
        <Text variant="detail" color="muted">
          Print at actual size (100%). “Fit to page” shifts the labels.
        </Text>
      </Section>
    </>
  );
}
