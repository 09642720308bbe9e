import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { AdminForm } from './use-admin-form';

/** Keeps an abandoned edit, such as a ticked Admin box, from being mistaken for the saved state. */
export function RestoredEditsNotice({
  form,
}: {
  form: Pick<AdminForm<object>, 'hasRestoredEdits' | 'discardEdits'>;
}): ReactNode {
  if (!form.hasRestoredEdits) return null;
  return (
    <Notice tone="accent" title="Your earlier changes are not saved yet">
      <Button label="Discard changes" variant="secondary" shape="compact" onPress={form.discardEdits} />
    </Notice>
  );
}
