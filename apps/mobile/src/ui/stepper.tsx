import { addQuantities } from '@fti/domain/primitives/quantity';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Row } from './layout';
import type { QuantityControlProps } from './quantity-button';
import { QuantityControl } from './quantity-control';

interface StepperProps extends QuantityControlProps {
  /** When given, the minus button removes the item once it cannot step lower. */
  onRemove?: () => void;
}

/** Minus, the quantity and plus. */
export function Stepper({ onRemove, ...props }: StepperProps): ReactNode {
  const { label, value, onChange, allowsZero } = props;
  const canDecrease = allowsZero ? value > 0 : value > 1;
  return (
    <Row gap="none" role="group" aria-label={label}>
      {!canDecrease && onRemove ? (
        <IconButton label="Remove" icon={Trash} onPress={onRemove} />
      ) : (
        <IconButton
          label="One less"
          icon={Minus}
          blockedReason={canDecrease ? undefined : 'Already the lowest quantity'}
          onPress={() => onChange(Math.max(addQuantities(value, -1), 0))}
        />
      )}
      <QuantityControl {...props} />
      <IconButton label="One more" icon={Plus} onPress={() => onChange(addQuantities(value, 1))} />
    </Row>
  );
}
