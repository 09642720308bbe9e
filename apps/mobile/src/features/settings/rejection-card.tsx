import { describeCommand } from '@fti/domain/commands/registry';
import { formatDateTime } from '@fti/domain/primitives/time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { CommandInput } from '@/data/client';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { RejectedChange } from '@/data/queries/rejections';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { DiscardRejectionSheet } from './discard-rejection-sheet';
import type { RejectionAdvice } from './rejection-advice';

export function RejectionCard({
  change,
  advice,
}: {
  change: RejectedChange;
  advice: RejectionAdvice;
}): ReactNode {
  const snapshot = useSnapshot();
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const send = useAction(async (command: CommandInput) => {
    await submitCommand(command);
    showToast({ message: `Resent: ${describeCommand(command, snapshot)}` });
  });
  const { title, problems, resend, editHref } = advice;
  return (
    <Panel>
      <Column>
        <Text variant="label">{title}</Text>
        <Text variant="detail" color="muted">
          {formatDateTime(change.occurredAt)}
        </Text>
      </Column>
      {problems.map((problem, index) => (
        <Notice key={index} tone="danger" {...problem} />
      ))}
      <ErrorNotice message={send.error && `Still not possible: ${send.error}`} />
      <Row>
        <Button label="Discard" variant="secondary" onPress={() => setIsDiscarding(true)} />
        {editHref && (
          <Button
            fill
            label="Change and resend"
            variant={resend ? 'secondary' : 'primary'}
            onPress={() => router.push(editHref)}
          />
        )}
        {resend && !editHref && <Button fill label={resend.label} onPress={() => send.run(resend.command)} />}
      </Row>
      {resend && editHref && <Button label={resend.label} onPress={() => send.run(resend.command)} />}
      {isDiscarding && <DiscardRejectionSheet change={change} onClose={() => setIsDiscarding(false)} />}
    </Panel>
  );
}
