import type { ReviewedLine } from '@fti/domain/commands/receipts/reviewed-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Section } from '@/ui/panel';
import { LineCard } from './line-card';
import { LineSheet } from './line-sheet';
import { createDecidedLine, listLineProducts, type DraftLine, type ReviewValues } from './review-values';

interface ReviewLinesProps {
  locationId: string;
  values: ReviewValues;
  addsStock: boolean;
  onChange: (lines: DraftLine[]) => void;
}

export function ReviewLines({ locationId, values, addsStock, onChange }: ReviewLinesProps): ReactNode {
  const { lines, propertyId } = values;
  const lineProducts = listLineProducts(useSnapshot(), values);
  const [isAdding, setIsAdding] = useState(false);

  function replaceLine(lineIndex: number, newLine: DraftLine): void {
    onChange(lines.map((line, index) => (index === lineIndex ? newLine : line)));
  }

  function appendLine(line: ReviewedLine): void {
    onChange([...lines, createDecidedLine(line)]);
  }

  return (
    <Section title="Lines">
      {/* Lines are only appended, never removed or reordered, so the index is a stable key. */}
      {lines.map((draftLine, index) => (
        <LineCard
          key={index}
          draftLine={draftLine}
          locationId={locationId}
          productId={(addsStock ? lineProducts[index]?.productId : draftLine.line.product_id) ?? ''}
          propertyId={addsStock ? propertyId : null}
          addsStock={addsStock}
          onChange={(newLine) => replaceLine(index, newLine)}
        />
      ))}
      <Button label="Add a line by hand" icon={Plus} variant="secondary" onPress={() => setIsAdding(true)} />
      {isAdding && (
        <LineSheet
          locationId={locationId}
          addsStock={addsStock}
          onSave={appendLine}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
