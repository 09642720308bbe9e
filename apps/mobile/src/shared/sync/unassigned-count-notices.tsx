import { formatCount } from '@fti/domain/primitives/text';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { listUnassignedCounts, type UnassignedCount } from '@/data/queries/counts';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ConfirmSheet } from '@/ui/sheet';

function UnassignedCountNotice({ draftKey, binCount }: UnassignedCount): ReactNode {
  const { drafts } = useClient().replica;
  const [state, setState] = useState<'kept' | 'confirming' | 'discarded'>('kept');
  const discard = useAction(() => drafts.saveDraft(draftKey, undefined).then(() => setState('discarded')));
  if (state === 'discarded') return null;
  return (
    <Notice
      tone="warning"
      title={`Your count of ${formatCount(binCount, 'bin')} is unfinished`}
      message="Its location is no longer assigned to you. The count stays on this device, and you can finish it if an admin assigns you again."
    >
      <Button label="Discard" variant="secondary" shape="compact" onPress={() => setState('confirming')} />
      {state === 'confirming' && (
        <ConfirmSheet
          isDestructive
          title="Discard this count?"
          message="The quantities that you entered are removed. No stock changes."
          confirmLabel="Discard count"
          error={discard.error}
          onConfirm={discard.run}
          onClose={() => setState('kept')}
        />
      )}
    </Notice>
  );
}

/** Tells the member of each count that a reassignment has interrupted. */
export function UnassignedCountNotices(): ReactNode {
  const counts = listUnassignedCounts(useClient().replica, useSnapshot());
  return counts.map((count) => <UnassignedCountNotice key={count.draftKey} {...count} />);
}
