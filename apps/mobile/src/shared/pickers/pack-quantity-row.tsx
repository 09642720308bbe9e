import type { ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';

interface PackQuantityRowProps {
  unit: string;
  value: number;
  onChange: (value: number) => void;
}

/** Sets how many units a barcode stands for. */
export function PackQuantityRow({ unit, value, onChange }: PackQuantityRowProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="caption" color="muted">
        One scan counts as
      </Text>
      <Row gap="md" wrap>
        <Stepper label="One scan counts as" value={value} onChange={onChange} />
        <Text>{unit}</Text>
      </Row>
      <Text variant="detail" color="muted">
        For the code on a box or bag, enter how many it holds.
      </Text>
    </Column>
  );
}
