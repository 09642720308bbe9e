import { formatQuantity } from '@fti/domain/primitives/quantity';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { QuantitySheet } from './quantity-sheet';
import { Text } from './text';
import { SIZE, SPACE } from './tokens';
import { Touchable } from './touchable';

export interface QuantityControlProps {
  /** What is being counted, for example the part's name. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  allowsZero?: boolean;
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

/** A quantity that opens the keypad when it is tapped. */
export function QuantityButton({
  label,
  value,
  onChange,
  allowsZero,
  isInvalid,
}: QuantityControlProps): ReactNode {
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Quantity ${formatQuantity(value)}`}
        onPress={() => setIsKeypadOpen(true)}
        style={styles.value}
      >
        <Text variant="quantity" color={isInvalid ? 'danger' : 'text'} align="center">
          {formatQuantity(value)}
        </Text>
      </Touchable>
      {isKeypadOpen && (
        <QuantitySheet
          title={label}
          value={value}
          allowsZero={allowsZero}
          onSubmit={onChange}
          onClose={() => setIsKeypadOpen(false)}
        />
      )}
    </>
  );
}
