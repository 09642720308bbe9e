import type { ReactNode } from 'react';
import { Column, ControlRow } from '@/ui/layout';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import type { StockLine } from './stock-lines';

interface LineStepperRowProps {
  title: string;
  detail: string;
  /** One of `lines`. */
  line: StockLine;
  lines: StockLine[];
  onChange: (lines: StockLine[]) => void;
}

/** A line that takes nothing from a shelf, so that it cannot be short. */
export function LineStepperRow({ title, detail, line, lines, onChange }: LineStepperRowProps): ReactNode {
  const stepper = (
    <Stepper
      label={title}
      value={line.qty}
      onChange={(qty) => onChange(lines.map((other) => (other === line ? { ...line, qty } : other)))}
      onRemove={() => onChange(lines.filter((other) => other !== line))}
    />
  );
  return (
    <Column padding="md" gap="sm">
      <Text variant="label">{title}</Text>
      <ControlRow control={stepper}>
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      </ControlRow>
    </Column>
  );
}
