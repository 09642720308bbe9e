import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { Handover } from '@/data/queries/handovers';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { useShowToast } from '@/ui/toast';
import { DisputeSheet } from './dispute-sheet';

/** A recipient's answers to a handover that no manager has settled. */
export function HandoverButtons({ handover }: { handover: Handover }): ReactNode {
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const { memberId } = useSnapshot().actor;
  const [isDisputing, setIsDisputing] = useState(false);
  const { id, movement, answer } = handover;
  const confirmation = useAction(async () => {
    await submitCommand({ kind: 'answer_handover', movement_id: movement.id, lines: [] });
    const action = { label: 'View', onPress: () => router.navigate(`/handovers?selected=${id}`) };
    showToast({ message: 'Marked as received', action });
  });
  const isDisputed = answer?.closed_at === null;
  const canConfirm = !answer || (isDisputed && answer.member_id === memberId);
  return (
    <>
      <ErrorNotice message={confirmation.error} />
      <Row align="stretch">
        <Button
          fill
          isNarrow
          label={isDisputed ? 'Change report' : 'I did not get this'}
          variant="secondary"
          shape="compact"
          onPress={() => setIsDisputing(true)}
        />
        {canConfirm && (
          <Button
            fill
            label={isDisputed ? 'I found it' : 'Got it'}
            variant="secondary"
            shape="compact"
            onPress={confirmation.run}
          />
        )}
      </Row>
      {isDisputing && <DisputeSheet handover={handover} onClose={() => setIsDisputing(false)} />}
    </>
  );
}
