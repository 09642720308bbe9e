import { LIMITS } from '@fti/domain/primitives/limits';
import type { Order } from '@fti/domain/rows/orders';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { useOnlineCommand } from '@/shared/use-online-command';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { ReferenceField } from '../reference-field';
import { usePackRounding } from '../use-pack-rounding';
import { isRoundedLine, listWaitingLines } from '../waiting-lines';

interface OrderSheetProps {
  order: Order;
  onClose: () => void;
}

function ReasonField(props: Pick<TextFieldProps, 'value' | 'onChangeText'>): ReactNode {
  return <TextField {...props} label="Reason (optional)" maxLength={LIMITS.noteLength} />;
}

export function RejectSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const [reason, setReason] = useState('');
  const rejection = useOnlineCommand({ kind: 'reject_order', order_id: order.id, reason }, 'Order rejected');
  return (
    <Sheet
      title="Reject this order?"
      onClose={onClose}
      footer={<Button label="Reject order" variant="danger" {...rejection.buttonProps} />}
    >
      <Text>Nothing is ordered. Bins that are still low come up in the next proposal.</Text>
      <ReasonField value={reason} onChangeText={setReason} />
      <ErrorNotice message={rejection.error} />
    </Sheet>
  );
}

export function CancelSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const submitCommand = useSubmitCommand();
  const [reason, setReason] = useState('');
  const cancel = useAction(() =>
    submitCommand({ kind: 'cancel_external_order', order_id: order.id, reason }),
  );
  return (
    <Sheet
      title="Cancel this order?"
      onClose={onClose}
      footer={<Button label="Yes, cancel it" variant="danger" onPress={cancel.run} />}
    >
      <Text>It leaves Receive Orders, and nothing is written off. The supplier is not told.</Text>
      <ReasonField value={reason} onChangeText={setReason} />
      <ErrorNotice message={cancel.error} />
    </Sheet>
  );
}

export function MarkSentSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const [reference, setReference] = useState('');
  const rounding = usePackRounding(listWaitingLines(useSnapshot(), [order]));
  const sending = useOnlineCommand(
    {
      kind: 'mark_order_sent',
      order_id: order.id,
      reference,
      rounds_up_to_packs: rounding.lines.some(isRoundedLine),
    },
    'Order marked as sent',
  );
  return (
    <Sheet
      title="Has this order been placed?"
      onClose={onClose}
      footer={<Button label="Yes, it was sent" {...sending.buttonProps} />}
    >
      <Text>It then appears in Receive Orders.</Text>
      <ReferenceField value={reference} onChangeText={setReference} />
      {rounding.checkbox}
      <ErrorNotice message={sending.error} />
    </Sheet>
  );
}

export function ReferenceSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const submitCommand = useSubmitCommand();
  const [reference, setReference] = useState(order.reference ?? '');
  const save = useAction(async () => {
    await submitCommand({ kind: 'edit_external_order', order_id: order.id, reference });
    onClose();
  });
  return (
    <Sheet title="Edit number" onClose={onClose} footer={<Button label="Save" onPress={save.run} />}>
      <ReferenceField value={reference} onChangeText={setReference} />
      <ErrorNotice message={save.error} />
    </Sheet>
  );
}
