import { validateEntryCount } from '@fti/domain/commands/counts/count-entries';
import { formatCount } from '@fti/domain/primitives/text';
import { useState, type ReactNode } from 'react';
import { DelayedButton } from '@/ui/delayed-button';
import { ErrorNotice } from '@/ui/notice';
import { ConfirmSheet } from '@/ui/sheet';
import type { CountForm } from './use-count-form';

/** Asks first when some of the count's `binCount` bins are blank, because Submit ends the blind entry. */
export function SubmitButton({ form, binCount }: { form: CountForm; binCount: number }): ReactNode {
  const { values, submit } = form;
  const [isAsking, setIsAsking] = useState(false);
  const entryCount = Object.keys(values.entries).length;
  const blankCount = binCount - entryCount;
  const label = `Submit ${formatCount(entryCount, 'bin')}`;
  return (
    <>
      {!isAsking && <ErrorNotice message={submit.error} />}
      <DelayedButton
        label={label}
        blockedReason={validateEntryCount(entryCount)}
        onPress={blankCount > 0 ? () => setIsAsking(true) : submit.run}
      />
      {isAsking && (
        <ConfirmSheet
          title={`${formatCount(blankCount, 'bin is', 'bins are')} not counted`}
          message="A blank bin keeps its quantity. If a bin is empty, go back and enter 0."
          confirmLabel={label}
          error={submit.error}
          onConfirm={submit.run}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
