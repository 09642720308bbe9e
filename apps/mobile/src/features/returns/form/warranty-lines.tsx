import type { ReactNode } from 'react';
import { LineStepperRow } from '@/shared/stock/line-stepper-row';
import type { ResolvedStockLine, StockLine } from '@/shared/stock/stock-lines';
import { RowGroup } from '@/ui/panel';

interface WarrantyLinesProps {
  resolvedLines: ResolvedStockLine[];
  onChange: (lines: StockLine[]) => void;
}

export function WarrantyLines({ resolvedLines, onChange }: WarrantyLinesProps): ReactNode {
  const lines = resolvedLines.map(({ line }) => line);
  return (
    <RowGroup>
      {resolvedLines.map(({ line, product }) => (
        <LineStepperRow
          key={line.productId}
          title={product.name}
          detail="Not taken from stock"
          line={line}
          lines={lines}
          onChange={onChange}
        />
      ))}
    </RowGroup>
  );
}
