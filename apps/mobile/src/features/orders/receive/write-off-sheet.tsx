import { LIMITS } from '@fti/domain/primitives/limits';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { capitalizeText, trimToNull } from '@fti/domain/primitives/text';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import type { DeliveryView } from './delivery-values';

const OTHER_REASON = 'other';
const REASON_OPTIONS = ['short shipped', 'damaged', 'wrong part', 'cancelled', OTHER_REASON].map(
  (reason) => ({
    value: reason,
    label: capitalizeText(reason),
  }),
);

interface WriteOffSheetProps {
  view: DeliveryView;
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

export function WriteOffSheet({ view, onSubmit, onClose }: WriteOffSheetProps): ReactNode {
  const [chosenReason, setChosenReason] = useState<string | null>(null);
  const [typedReason, setTypedReason] = useState('');
  const reason = chosenReason === OTHER_REASON ? trimToNull(typedReason) : chosenReason;

  function submitReason(): void {
    if (reason === null) return;
    onSubmit(reason);
    onClose();
  }

  return (
    <Sheet
      title={view.product.name}
      onClose={onClose}
      footer={
        <Button
          label={`Write off ${formatQuantity(view.missingQty)}`}
          blockedReason={reason === null ? 'Give a reason' : undefined}
          onPress={submitReason}
        />
      }
    >
      <Text>Write off only what will never arrive. If it is coming later, leave it open.</Text>
      <Choice
        label="Reason"
        layout="wrap"
        options={REASON_OPTIONS}
        value={chosenReason}
        onChange={setChosenReason}
      />
      {chosenReason === OTHER_REASON && (
        <TextField
          autoFocus
          label="What happened?"
          value={typedReason}
          onChangeText={setTypedReason}
          maxLength={LIMITS.noteLength}
        />
      )}
    </Sheet>
  );
}
