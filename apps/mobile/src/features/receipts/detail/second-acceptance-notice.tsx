import type { Receipt } from '@fti/domain/rows/receipts';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { Button } from '@/ui/button';
import { ErrorNotice, Notice } from '@/ui/notice';
import { ChargeJobButton } from '../charge-job-button';
import type { RejectedAcceptance } from '../rejected-acceptance';

/** Says that the member's own review came second, and offers to charge the job that it named. */
export function SecondAcceptanceNotice({
  receipt,
  command,
  reason,
}: RejectedAcceptance & { receipt: Receipt }): ReactNode {
  const submitCommand = useSubmitCommand();
  const discardReview = useAction(() =>
    submitCommand({ kind: 'discard_rejection', rejected_client_id: command.client_id }),
  );
  return (
    <Notice tone="warning" title="Your review was not saved" message={`${reason}.`}>
      <ChargeJobButton receipt={receipt} review={command} replacesClientId={command.client_id} />
      <ErrorNotice message={discardReview.error} />
      <Button label="Discard my review" variant="secondary" onPress={discardReview.run} />
    </Notice>
  );
}
