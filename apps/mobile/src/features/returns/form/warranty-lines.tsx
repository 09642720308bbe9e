import type { ReactNode } from 'react';
import type { ResolvedStockLine, StockLine } from '@/shared/stock/stock-lines';
import { Column, ControlRow } from '@/ui/layout';
import { RowGroup } from '@/ui/panel';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';

interface WarrantyLinesProps {
  resolvedLines: ResolvedStockLine[];
  onChange: (lines: StockLine[]) => void;
}

/** The failed parts, each with a stepper. They come from no shelf, so none can be short. */
export function WarrantyLines({ resolvedLines, onChange }: WarrantyLinesProps): ReactNode {
  const lines = resolvedLines.map(({ line }) => line);
  return (
    <RowGroup>
      {resolvedLines.map(({ line, product }) => (
        <Column key={line.productId} padding="md" gap="sm">
          <Text variant="label">{product.name}</Text>
          <ControlRow
            control={
              <Stepper
                label={product.name}
                value={line.qty}
                onChange={(qty) =>
                  onChange(lines.map((other) => (other === line ? { ...line, qty } : other)))
                }
                onRemove={() => onChange(lines.filter((other) => other !== line))}
              />
            }
          >
            <Text variant="detail" color="muted">
              Not taken from stock
            </Text>
          </ControlRow>
        </Column>
      ))}
    </RowGroup>
  );
}
