import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigation';
import { ConfirmSheet } from '@/ui/sheet';
import type { PhotoSource } from '../receipt-photo';

interface DiscardPhotoButtonProps {
  source: PhotoSource;
  variant?: 'primary' | 'plain';
}

export function DiscardPhotoButton({ source, variant = 'plain' }: DiscardPhotoButtonProps): ReactNode {
  const noun = source.is_pdf ? 'PDF' : 'photo';
  const { photoStore } = useClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const discardPhoto = useAction(() => photoStore.deletePhoto(source.photo_id).then(navigateBack));
  return (
    <>
      <Button label={`Discard ${noun}`} variant={variant} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Discard this ${noun}?`}
          message="It has not been uploaded, so its parts will not be added to stock."
          confirmLabel="Discard"
          isBusy={discardPhoto.isRunning}
          error={discardPhoto.error}
          onConfirm={discardPhoto.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
