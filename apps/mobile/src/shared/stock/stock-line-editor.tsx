import { formatQuantity } from '@fti/domain/primitives/quantity';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Column, ControlRow } from '@/ui/layout';
import { RowGroup } from '@/ui/panel';
import { ScrollTarget } from '@/ui/scroll-target';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { PickerSheet } from '../pickers/picker-sheet';
import { ShortageNotice } from './shortage-notice';
import type { ResolvedStockLine, StockLine } from './stock-lines';

interface StockLineRowProps extends Pick<StockLineEditorProps, 'locationId' | 'jobNumber'> {
  resolvedLine: ResolvedStockLine;
  onChange: (line: StockLine) => void;
  onRemove: () => void;
}

/** For example "Shelf A", or "5 from A, 1 from B". */
function describeShelves({ bins, bin, allocations, isShort }: ResolvedStockLine): string {
  if (!bin) return 'No bin here';
  if (isShort && bins.length > 1) return `Shelves ${bins.map(({ code }) => code).join(', ')}`;
  if (allocations.length < 2) return `Shelf ${bin.code}`;
  return allocations
    .map((allocation) => `${formatQuantity(allocation.qty)} from ${allocation.bin.code}`)
    .join(', ');
}

function StockLineRow({
  locationId,
  jobNumber,
  resolvedLine,
  onChange,
  onRemove,
}: StockLineRowProps): ReactNode {
  const { line, product, bins, bin, onHand, isShort } = resolvedLine;
  const [isChoosingShelf, setIsChoosingShelf] = useState(false);
  return (
    <Column padding="md" gap="sm">
      <Text variant="label">{product.name}</Text>
      <ControlRow
        control={
          <Stepper
            label={product.name}
            value={line.qty}
            isInvalid={isShort}
            onChange={(qty) => onChange({ ...line, qty })}
            onRemove={onRemove}
          />
        }
      >
        <Text variant="detail" color="muted">
          {describeShelves(resolvedLine)}
        </Text>
        <Text variant="detail" color="muted">{`${formatQuantity(onHand)} ${product.unit} on hand`}</Text>
      </ControlRow>
      {bins.length > 1 && (
        <Button
          label="Take from another shelf"
          variant="plain"
          shape="compact"
          onPress={() => setIsChoosingShelf(true)}
        />
      )}
      {isShort && (
        <ShortageNotice locationId={locationId} jobNumber={jobNumber} resolvedLine={resolvedLine} />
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
  /** The job that a request for a short part is for. */
  jobNumber?: string | null;
  resolvedLines: ResolvedStockLine[];
  onChange: (lines: StockLine[]) => void;
}

/** The parts being taken from a location, each with its shelf, a stepper and any shortage. It opens at the first shortage. */
export function StockLineEditor({
  locationId,
  jobNumber,
  resolvedLines,
  onChange,
}: StockLineEditorProps): ReactNode {
  const lines = resolvedLines.map(({ line }) => line);
  const firstShortLine = resolvedLines.find(({ isShort }) => isShort);
  return (
    <RowGroup>
      {resolvedLines.map((resolvedLine) => (
        <ScrollTarget key={resolvedLine.line.productId} isActive={resolvedLine === firstShortLine}>
          <StockLineRow
            locationId={locationId}
            jobNumber={jobNumber}
            resolvedLine={resolvedLine}
            onChange={(changedLine) =>
              onChange(lines.map((line) => (line === resolvedLine.line ? changedLine : line)))
            }
            onRemove={() => onChange(lines.filter((line) => line !== resolvedLine.line))}
          />
        </ScrollTarget>
      ))}
    </RowGroup>
  );
}
