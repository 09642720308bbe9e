import { addQuantities, formatQuantity } from '@fti/domain/primitives/quantity';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './button';
import { Row } from './layout';
import { QuantitySheet } from './quantity-sheet';
import { Text } from './text';
import { SIZE, SPACE } from './tokens';
import { Touchable } from './touchable';

interface StepperProps {
  /** What is being counted, for example the part's name. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  allowsZero?: boolean;
  /** When given, the minus button removes the item once it cannot step lower. */
  onRemove?: () => void;
  isInvalid?: boolean;
}

const styles = StyleSheet.create({
  value: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
  },
});

/** Minus, the quantity and plus. Tapping the quantity opens the keypad. */
export function Stepper({
  label,
  value,
  onChange,
  allowsZero,
  onRemove,
  isInvalid,
}: StepperProps): ReactNode {
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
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
      <Touchable
        aria-label={`Quantity ${formatQuantity(value)}`}
        onPress={() => setIsKeypadOpen(true)}
        style={styles.value}
      >
        <Text variant="quantity" color={isInvalid ? 'danger' : 'text'} align="center">
          {formatQuantity(value)}
        </Text>
      </Touchable>
      <IconButton label="One more" icon={Plus} onPress={() => onChange(addQuantities(value, 1))} />
      {isKeypadOpen && (
        <QuantitySheet
          title={label}
          value={value}
          allowsZero={allowsZero}
          onSubmit={onChange}
          onClose={() => setIsKeypadOpen(false)}
        />
      )}
    </Row>
  );
}
