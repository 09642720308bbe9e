import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

interface RestoredEditsNoticeProps {
  /** Read once, on mount, when any edit must have come from a saved draft. */
  hasEdits: boolean;
  onDiscard: () => void;
}

/** Keeps an abandoned edit, such as a ticked Admin box, from being mistaken for the saved state or a default. */
export function RestoredEditsNotice({ hasEdits, onDiscard }: RestoredEditsNoticeProps): ReactNode {
  const [isVisible, setIsVisible] = useState(hasEdits);
  if (!isVisible) return null;

  function discardEdits(): void {
    onDiscard();
    setIsVisible(false);
  }

  return (
    <Notice tone="accent" title="Your earlier changes are not saved yet">
      <Button label="Discard changes" variant="secondary" shape="compact" onPress={discardEdits} />
    </Notice>
  );
}
