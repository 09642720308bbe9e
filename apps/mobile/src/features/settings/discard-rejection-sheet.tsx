import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { buildCountDraftKey } from '@/data/queries/counts';
import type { RejectedChange } from '@/data/queries/rejections';
import { listCommandEntries } from '@/shared/stock/command-entries';
import { EntryList } from '@/shared/stock/entry-list';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function DiscardRejectionSheet({
  change,
  onClose,
}: {
  change: RejectedChange;
  onClose: () => void;
}): ReactNode {
  const snapshot = useSnapshot();
  const submitCommand = useSubmitCommand();
  const { id } = change.result;
  const entries = listCommandEntries(snapshot, change.command);
  // The draft of a reopened count would go on raising count questions.
  const discard = useAction(() =>
    submitCommand({ kind: 'discard_rejection', rejected_client_id: id }, buildCountDraftKey(id)),
  );
  const footer = (
    <>
      <Button label="Cancel" variant="plain" onPress={onClose} />
      <Button label="Discard change" variant="danger" onPress={discard.run} />
    </>
  );
  return (
    <Sheet title="Discard this change?" footer={footer} onClose={onClose}>
      <Text>None of this will be recorded. Your manager can still see that it was rejected.</Text>
      <EntryList entries={entries.length > 0 ? entries : [change.description]} />
      <ErrorNotice message={discard.error} />
    </Sheet>
  );
}
