import { formatQuantity } from '@fti/domain/primitives/quantity';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { RowGroup } from '@/ui/panel';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { PickerSheet } from '../pickers/picker-sheet';
import { ShortageNotice } from './shortage-notice';
import { resolveStockLines, type ResolvedStockLine, type StockLine } from './stock-lines';

interface StockLineRowProps {
  locationId: string;
  resolvedLine: ResolvedStockLine;
  onChange: (line: StockLine) => void;
  onRemove: () => void;
}

function StockLineRow({ locationId, resolvedLine, onChange, onRemove }: StockLineRowProps): ReactNode {
  const { line, product, bins, bin, onHand, isShort } = resolvedLine;
  const [isChoosingShelf, setIsChoosingShelf] = useState(false);
  return (
    <Column padding="md" gap="sm">
      <Text variant="label">{product.name}</Text>
      <Row>
        <Column fill>
          <Text variant="detail" color="muted">
            {bin ? `Shelf ${bin.code}` : 'No bin here'}
          </Text>
          <Text variant="detail" color="muted">{`${formatQuantity(onHand)} ${product.unit} in stock`}</Text>
        </Column>
        <Stepper
          label={product.name}
          value={line.qty}
          isInvalid={isShort}
          onChange={(qty) => onChange({ ...line, qty })}
          onRemove={onRemove}
        />
      </Row>
      {bins.length > 1 && (
        <Button
          label="Take from another shelf"
          variant="plain"
          shape="compact"
          onPress={() => setIsChoosingShelf(true)}
        />
      )}
      {isShort && (
        <ShortageNotice
          locationId={locationId}
          productId={product.id}
          bin={bin}
          requestedQuantity={line.qty}
        />
      )}
      {isChoosingShelf && (
        <PickerSheet
          title="Choose a shelf"
          options={bins.map(({ id, code, quantity }) => ({
            id,
            title: `Shelf ${code}`,
            subtitle: `${formatQuantity(quantity)} on hand`,
          }))}
          selectedId={bin?.id}
          onSelect={(binId) => onChange({ ...line, binId })}
          onClose={() => setIsChoosingShelf(false)}
        />
      )}
    </Column>
  );
}

interface StockLineEditorProps {
  locationId: string;
  lines: StockLine[];
  onChange: (lines: StockLine[]) => void;
}

/** The parts being taken from a location, each with its shelf, a stepper and any shortage. */
export function StockLineEditor({ locationId, lines, onChange }: StockLineEditorProps): ReactNode {
  const snapshot = useSnapshot();
  return (
    <RowGroup>
      {resolveStockLines(snapshot, locationId, lines).map((resolvedLine) => (
        <StockLineRow
          key={resolvedLine.line.productId}
          locationId={locationId}
          resolvedLine={resolvedLine}
          onChange={(changedLine) =>
            onChange(lines.map((line) => (line === resolvedLine.line ? changedLine : line)))
          }
          onRemove={() => onChange(lines.filter((line) => line !== resolvedLine.line))}
        />
      ))}
    </RowGroup>
  );
}
