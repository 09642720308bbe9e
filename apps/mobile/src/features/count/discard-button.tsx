import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { IconButton } from '@/ui/button';
import { navigateBack } from '@/ui/navigation';
import { ConfirmSheet } from '@/ui/sheet';
import type { CountForm } from './use-count-form';

const BEFORE_SUBMIT = { verb: 'Discard', message: 'What you entered is deleted. No stock changes.' };
const AFTER_SUBMIT = {
  verb: 'Abandon',
  message: 'No stock changes. Managers still see what you submitted.',
};

export function DiscardButton({ form }: { form: CountForm }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const discard = useAction(async () => {
    await form.discardDraft();
    setIsAsking(false);
    navigateBack();
  });
  const { verb, message } = form.step === 'review' ? AFTER_SUBMIT : BEFORE_SUBMIT;
  return (
    <>
      <IconButton label={`${verb} count`} icon={Trash} variant="onBrand" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={`${verb} this count?`}
          message={message}
          confirmLabel={`${verb} count`}
          isDestructive
          error={discard.error}
          onConfirm={discard.run}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
