import { LIMITS } from '@fti/domain/primitives/limits';
import { formatDateTime } from '@fti/domain/primitives/time';
import type { Receipt } from '@fti/domain/rows/receipts';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { OnlineCommandButton } from '@/shared/online-command';
import { useOnlineCommand } from '@/shared/use-online-command';
import { Button } from '@/ui/button';
import { DelayedButton } from '@/ui/delayed-button';
import { Row } from '@/ui/layout';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

function DisputeSheet({ invoice, onClose }: { invoice: Receipt; onClose: () => void }): ReactNode {
  const [note, setNote] = useState(invoice.invoice_decision?.note ?? '');
  const { buttonProps, error } = useOnlineCommand(
    { kind: 'decide_invoice', receipt_id: invoice.id, status: 'disputed', note },
    'Marked disputed',
    onClose,
  );
  const effectText = invoice.invoice_status === 'accepted' ? " Its parts go back to the order's cost." : '';
  return (
    <Sheet
      title="Dispute this invoice"
      onClose={onClose}
      footer={<Button {...buttonProps} label="Mark disputed" />}
    >
      <TextField
        label="Note"
        hint={`Optional. Nothing is sent to the supplier.${effectText}`}
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.noteLength}
      />
      <ErrorNotice message={error} />
    </Sheet>
  );
}

/** The footer of an open invoice. */
export function InvoiceActions({ invoice }: { invoice: Receipt }): ReactNode {
  const [isDisputing, setIsDisputing] = useState(false);
  const { buttonProps, error } = useOnlineCommand(
    {
      kind: 'decide_invoice',
      receipt_id: invoice.id,
      status: 'accepted',
      note: invoice.invoice_decision?.note,
    },
    'Invoice accepted',
  );
  return (
    <>
      <ErrorNotice message={error} />
      <Row>
        <Button
          fill
          label={invoice.invoice_status === 'disputed' ? 'Edit note' : 'Dispute'}
          variant="secondary"
          onPress={() => setIsDisputing(true)}
        />
        <DelayedButton {...buttonProps} fill isIrreversible label="Accept invoice" />
      </Row>
      {isDisputing && <DisputeSheet invoice={invoice} onClose={() => setIsDisputing(false)} />}
    </>
  );
}

/** Says who decided what. From it, a manager can end a dispute or reopen a settled invoice. */
export function DecisionNotice({ invoice }: { invoice: Receipt }): ReactNode {
  const snapshot = useSnapshot();
  const { id, invoice_status, invoice_decision } = invoice;
  const isManager = snapshot.actor.role === 'manager';
  const [isDisputing, setIsDisputing] = useState(false);
  if (!invoice_decision)
    return !isManager && <Notice tone="neutral" title="A manager checks it against the order" />;
  const { member_id, decided_at, note } = invoice_decision;
  const isDisputed = invoice_status === 'disputed';
  return (
    <Notice
      tone={isDisputed ? 'warning' : 'neutral'}
      title={`${getMemberName(snapshot, member_id)} marked it ${invoice_status} on ${formatDateTime(decided_at)}`}
      message={note ?? undefined}
    >
      {isDisputed && isManager && (
        <OnlineCommandButton
          command={{ kind: 'decide_invoice', receipt_id: id, status: 'cancelled', note }}
          label="Mark cancelled"
          message="Do this when the supplier has withdrawn or replaced it. It then bills nothing, and no stock changes."
          successMessage="Marked cancelled"
        />
      )}
      {!isDisputed && isManager && (
        <Button
          label="Reopen as disputed"
          variant="plain"
          shape="compact"
          onPress={() => setIsDisputing(true)}
        />
      )}
      {isDisputing && <DisputeSheet invoice={invoice} onClose={() => setIsDisputing(false)} />}
    </Notice>
  );
}
