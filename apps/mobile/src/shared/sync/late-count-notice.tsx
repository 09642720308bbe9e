import { formatCount } from '@fti/domain/primitives/text';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useAskCountQuestions } from '@/data/hooks/use-submit-command';
import { answerLateCountQuestions, listOwnLateCountQuestions } from '@/data/late-count-answers';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

/** Offers the count questions that no form could ask, because the count or the change had not synced. */
export function LateCountNotice(): ReactNode {
  const client = useClient();
  const askQuestions = useAskCountQuestions();
  const answer = useAction(() => answerLateCountQuestions(client, askQuestions));
  const changeCount = listOwnLateCountQuestions(useSnapshot()).length;
  if (changeCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatCount(changeCount, 'change')} may already be in a count`}
      message={answer.error ?? 'If so, its parts are booked twice.'}
      action={<Button label="Check" variant="secondary" shape="compact" onPress={answer.run} />}
    />
  );
}
