import type { LabelFormat } from '@fti/domain/labels/label-formats';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

interface StartPositionRowProps {
  format: LabelFormat;
  /** 1-based. */
  startPosition: number;
  onChange: (startPosition: number) => void;
}

/** Opens a map of the sheet, on which the first unused label is picked. */
export function StartPositionRow({ format, startPosition, onChange }: StartPositionRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { columnCount, rowCount } = format;
  const rowNumber = Math.ceil(startPosition / columnCount);
  const columnNumber = ((startPosition - 1) % columnCount) + 1;

  function renderPosition(position: number): ReactElement {
    return (
      <Button
        key={position}
        fill
        shape="compact"
        label={String(position)}
        variant={position === startPosition ? 'primary' : 'secondary'}
        onPress={() => {
          onChange(position);
          setIsOpen(false);
        }}
      />
    );
  }

  return (
    <>
      <ListRow
        icon={Grid3x3}
        title={`Start at label ${startPosition}`}
        subtitle={
          startPosition === 1
            ? 'Change this for a partly used sheet'
            : `Row ${rowNumber}, column ${columnNumber}`
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Choose the first unused label" onClose={() => setIsOpen(false)}>
          <Column gap="xs">
            {Array.from({ length: rowCount }, (_row, rowIndex) => (
              <Row key={rowIndex}>
                {Array.from({ length: columnCount }, (_column, columnIndex) =>
                  renderPosition(rowIndex * columnCount + columnIndex + 1),
                )}
              </Row>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
