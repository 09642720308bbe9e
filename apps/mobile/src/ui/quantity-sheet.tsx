import { formatQuantity, parseDecimal, validateQuantity } from '@fti/domain/primitives/quantity';
import { useState, type ReactNode } from 'react';
import { Button } from './button';
import { Keypad } from './keypad';
import { applyKeypadKey } from './keypad-input';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';
import { useIsDesk } from './theme';

interface QuantitySheetProps {
  title: string;
  value: number;
  allowsZero?: boolean;
  onSubmit: (quantity: number) => void;
  onClose: () => void;
}

/** Asks for a quantity: by keypad on a phone, by keyboard at a desk. The first digit replaces `value`. */
export function QuantitySheet({
  title,
  value,
  allowsZero,
  onSubmit,
  onClose,
}: QuantitySheetProps): ReactNode {
  const isDesk = useIsDesk();
  const [typedText, setTypedText] = useState<string>();
  const text = typedText ?? formatQuantity(value);
  const quantity = parseDecimal(text);
  const error = validateQuantity(quantity, allowsZero ? 'nonNegative' : 'positive');

  function submitQuantity(): void {
    if (error) return;
    onSubmit(quantity);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {!isDesk && (
            <Keypad onKeyPress={(key) => setTypedText((current) => applyKeypadKey(current ?? '', key))} />
          )}
          <Button
            label={`Set to ${formatQuantity(quantity)}`}
            blockedReason={error}
            onPress={submitQuantity}
          />
        </>
      }
    >
      {isDesk ? (
        <TextField
          label="Quantity"
          value={text}
          onChangeText={setTypedText}
          onSubmitEditing={submitQuantity}
          inputMode="decimal"
          autoFocus
          selectTextOnFocus
        />
      ) : (
        <Text variant="display" color={typedText ? 'text' : 'muted'} align="center" aria-live="polite">
          {text || '0'}
        </Text>
      )}
    </Sheet>
  );
}
