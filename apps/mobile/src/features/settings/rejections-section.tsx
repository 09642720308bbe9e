import type { Command } from '@fti/domain/commands/registry';
import { formatDateTime } from '@fti/domain/primitives/time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { listOwnOpenRejections, type RejectedChange } from '@/data/queries/rejections';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Panel, Section } from '@/ui/panel';
import { ConfirmSheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { EDIT_ROUTES } from './edit-routes';

const MAX_LISTED_REJECTIONS = 20;

function RejectionCard({ change: { result, command, description } }: { change: RejectedChange }): ReactNode {
  const submitCommand = useSubmitCommand();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const discard = useAction(() =>
    submitCommand({ kind: 'discard_rejection', rejected_client_id: result.id }),
  );
  const resend = useAction((original: Command) =>
    submitCommand({ ...original, client_id: undefined, replaces_client_id: result.id }),
  );
  const isLocationUnavailable = result.code === 'location_unavailable';
  const canResend = command !== undefined && result.code !== 'already_resolved';
  const editRoute = canResend && !isLocationUnavailable ? EDIT_ROUTES[command.kind] : undefined;
  return (
    <Panel>
      <Column>
        <Text variant="label">{description}</Text>
        <Text variant="detail" color="muted">
          {formatDateTime(result.occurred_at)}
        </Text>
      </Column>
      <Notice
        tone="danger"
        title={result.reason ?? 'Rejected'}
        message={
          isLocationUnavailable
            ? 'If it was reassigned after you did this, a manager can apply it for you.'
            : undefined
        }
      />
      <ErrorNotice message={resend.error && `Still not possible: ${resend.error}`} />
      <Row>
        <Button label="Discard" variant="secondary" onPress={() => setIsConfirmingDiscard(true)} />
        {editRoute && (
          <Button
            fill
            label="Change and resend"
            onPress={() => router.push(`${editRoute}?replaces=${result.id}`)}
          />
        )}
        {canResend && !editRoute && <Button fill label="Send again" onPress={() => resend.run(command)} />}
      </Row>
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title="Discard this change?"
          message="It will not be recorded. Your manager can still see that it was rejected."
          confirmLabel="Discard change"
          error={discard.error}
          onConfirm={discard.run}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Panel>
  );
}

export function RejectionsSection(): ReactNode {
  const changes = listOwnOpenRejections(useSnapshot());
  if (changes.length === 0) return null;
  return (
    <Section title={`Rejected changes (${changes.length})`}>
      {changes.slice(0, MAX_LISTED_REJECTIONS).map((change) => (
        <RejectionCard key={change.result.id} change={change} />
      ))}
    </Section>
  );
}
