import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/sheet';

/** A title band button that asks before it calls `onClear`. */
export function ClearFormButton({ onClear }: { onClear: () => void }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function clearForm(): void {
    setIsConfirming(false);
    onClear();
  }

  return (
    <>
      <Button label="Clear" variant="onBrand" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Clear this form?"
          message="What you entered here is removed. No stock changes."
          confirmLabel="Clear form"
          onConfirm={clearForm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
