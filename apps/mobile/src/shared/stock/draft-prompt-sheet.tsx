import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigation';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { EntryList } from './entry-list';
import type { DraftPrompt } from './use-stock-form';

/** Closing it leaves the form, and keeps the saved draft as it was. */
export function DraftPromptSheet({
  noun,
  prompt,
}: {
  noun: 'issue' | 'transfer' | 'return';
  prompt: DraftPrompt;
}): ReactNode {
  const footer = (
    <>
      <Button label={`Continue that ${noun}`} variant="secondary" onPress={prompt.continueDraft} />
      <Button label={`Start a new ${noun}`} onPress={prompt.replaceDraft} />
    </>
  );
  return (
    <Sheet title={`You have an unfinished ${noun}`} footer={footer} onClose={navigateBack}>
      <EntryList entries={prompt.entries} />
      <Text color="muted">{`It was never confirmed. Starting a new ${noun} discards it.`}</Text>
    </Sheet>
  );
}
