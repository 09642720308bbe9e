import { LIMITS } from '@fti/domain/primitives/limits';
import { useState, type ReactNode } from 'react';
import { useOnlineCommand } from '@/shared/use-online-command';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { ReferenceField } from '../reference-field';

interface OrderSheetProps {
  orderId: string;
  onClose: () => void;
}

export function RejectSheet({ orderId, onClose }: OrderSheetProps): ReactNode {
  const [reason, setReason] = useState('');
  const rejection = useOnlineCommand({ kind: 'reject_order', order_id: orderId, reason }, 'Order rejected');
  return (
    <Sheet
      title="Reject this order?"
      onClose={onClose}
      footer={<Button label="Reject order" variant="danger" {...rejection.buttonProps} />}
    >
      <Text>Nothing is ordered. Bins that are still low come up in the next proposal.</Text>
      <TextField
        label="Reason (optional)"
        value={reason}
        onChangeText={setReason}
        maxLength={LIMITS.noteLength}
      />
      <ErrorNotice message={rejection.error} />
    </Sheet>
  );
}

export function MarkSentSheet({ orderId, onClose }: OrderSheetProps): ReactNode {
  const [reference, setReference] = useState('');
  const sending = useOnlineCommand(
    { kind: 'mark_order_sent', order_id: orderId, reference },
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
      <ErrorNotice message={sending.error} />
    </Sheet>
  );
}
