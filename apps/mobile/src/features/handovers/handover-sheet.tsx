import { findLocationName } from '@fti/domain/commands/transfers/transfer';
import { describePartQuantity } from '@fti/domain/orders/request-descriptions';
import { formatDateTime } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { HandoverAnswer } from '@fti/domain/rows/handovers';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { HandoverButtons } from '@/shared/requests/handover-buttons';
import { getAnswerBadge } from '@/shared/requests/handover-text';
import { Button } from '@/ui/button';
import { DetailRow, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { RowGroup, Section } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import type { HandoverView } from './handover-views';
import { SettleSheet } from './settle-sheet';

function AnswerNotice({ answer }: { answer: HandoverAnswer }): ReactNode {
  const snapshot = useSnapshot();
  const { label, tone = 'neutral' } = getAnswerBadge(answer);
  const describeEntry = (memberId: string, note: string | null): string =>
    `${getMemberName(snapshot, memberId)}${note ? `: ${note}` : ''}`;
  const entries = [
    `Answered by ${describeEntry(answer.member_id, answer.note)}`,
    ...(answer.settled_by ? [`Settled by ${describeEntry(answer.settled_by, answer.settlement_note)}`] : []),
  ];
  return <Notice tone={tone} title={label} message={entries.join('\n')} />;
}

export function HandoverSheet({ view, onClose }: { view: HandoverView; onClose: () => void }): ReactNode {
  const snapshot = useSnapshot();
  const [isSettling, setIsSettling] = useState(false);
  const { answer, handover, parts } = view;
  const canSettle = snapshot.actor.role === 'manager' && answer?.closed_at === null;
  const canAnswer = handover !== undefined && !answer?.settlement;

  function openMovement(id: string): void {
    onClose();
    router.push(`/movements/${id}`);
  }

  if (canSettle && isSettling) return <SettleSheet answer={answer} onClose={() => setIsSettling(false)} />;
  const footer = (canAnswer || canSettle) && (
    <>
      {canAnswer && <HandoverButtons handover={handover} />}
      {canSettle && <Button label="Settle" onPress={() => setIsSettling(true)} />}
    </>
  );
  return (
    <Sheet
      title={`Handover to ${describeLocation(snapshot, view.locationId)}`}
      onClose={onClose}
      footer={footer}
    >
      {answer && <AnswerNotice answer={answer} />}
      <Section title={answer?.missing_lines.length ? 'Missing parts' : 'Parts'}>
        <PagedRowGroup>
          {parts.map(({ movement_id, product_id, qty }) => (
            <ListRow
              key={movement_id}
              title={describePartQuantity(snapshot, product_id, qty)}
              onPress={() => openMovement(movement_id)}
            />
          ))}
        </PagedRowGroup>
      </Section>
      <RowGroup>
        <DetailRow
          label="From"
          value={findLocationName(snapshot, view.sourceLocationId) ?? 'Another location'}
        />
        <DetailRow label="Moved by" value={getMemberName(snapshot, view.senderId)} />
        <DetailRow label="When" value={formatDateTime(view.handedOverAt)} />
      </RowGroup>
    </Sheet>
  );
}
