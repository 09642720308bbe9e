import { canManagerApply } from '@fti/domain/commands/rejections/apply-rejection';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import type { CommandResult } from '@fti/domain/rows/command-results';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import type { RejectedChange } from '@/data/queries/rejections';
import { listCommandEntries } from '@/shared/stock/command-entries';
import { EntryList } from '@/shared/stock/entry-list';
import { useOnlineCommand } from '@/shared/use-online-command';
import { ShelfTag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Figure } from '@/ui/figure';
import { Column, Row } from '@/ui/layout';
import { DetailRow, ListRow } from '@/ui/list-row';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Text } from '@/ui/text';
import { listRejectedLines } from './rejected-lines';
import { describeRejectionReason, RejectionStatus } from './rejection-status';

function describeOutcome(result: CommandResult, authorName: string): string {
  if (canManagerApply(result))
    return `If ${authorName} did this before being reassigned, apply it. It keeps their name and time.`;
  if (result.resolution === 'applied_by_manager') return `It is now recorded under ${authorName}'s name.`;
  if (result.resolution === 'replaced') return `${authorName} sent a new change in its place.`;
  if (result.resolution === 'discarded')
    return `${authorName} discarded it. If the parts did move, count the bin.`;
  return `${authorName} can change and resend it, or discard it, in Settings.`;
}

export function RejectionDetail({ change }: { change: RejectedChange }): ReactNode {
  const snapshot = useSnapshot();
  const { result, command, description, occurredAt } = change;
  const authorName = getMemberName(snapshot, result.member_id);
  const lines = listRejectedLines(snapshot, command);
  const entries = lines.length > 0 ? [] : listCommandEntries(snapshot, command);
  return (
    <>
      <Column gap="sm">
        <Text variant="heading">{description}</Text>
        <Row wrap gap="xs">
          <RejectionStatus result={result} />
        </Row>
      </Column>
      <Notice
        tone={result.resolution === null ? 'warning' : 'neutral'}
        title={describeRejectionReason(result)}
        message={describeOutcome(result, authorName)}
      />
      {lines.length > 0 && (
        <RowGroup>
          {lines.map(({ bin, product, location, quantityText }, index) => (
            <ListRow
              key={index}
              leading={<ShelfTag code={bin.code} />}
              title={product.name}
              subtitle={joinDetails(location.name, `${formatQuantity(bin.quantity)} on hand now`)}
              trailing={<Figure value={quantityText} label={product.unit} />}
            />
          ))}
        </RowGroup>
      )}
      {entries.length > 0 && <EntryList entries={entries} />}
      <RowGroup>
        <DetailRow label="By" value={authorName} />
        <DetailRow label="Happened" value={formatDateTime(occurredAt)} />
        <DetailRow label="Rejected" value={formatDateTime(result.received_at)} />
        {result.resolved_at !== null && (
          <DetailRow label="Dealt with" value={formatDateTime(result.resolved_at)} />
        )}
      </RowGroup>
    </>
  );
}

export function ApplyButton({ result }: { result: CommandResult }): ReactNode {
  const apply = useOnlineCommand(
    { kind: 'apply_rejection', rejected_client_id: result.id },
    'Change applied',
  );
  return (
    <Column gap="sm">
      <ErrorNotice message={apply.error && `Not applied: ${apply.error}`} />
      <Button label="Apply this change" {...apply.buttonProps} />
    </Column>
  );
}
