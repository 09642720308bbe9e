import { isAwaitingDelivery } from '@fti/domain/orders/delivery';
import type { OrderWithLines } from '@fti/domain/wire/orders';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { MarkSentSheet, RejectSheet } from './order-sheets';
import { useOrderCommand } from './use-order-command';

function ManagerActions({ order, lines }: OrderWithLines): ReactNode {
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'reject' | 'markSent'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const seenLines = lines.map((line) => ({ bin_id: line.bin_id, qty: line.qty_ordered }));
  const approval = useOrderCommand(
    { kind: 'approve_order', order_id: order.id, lines: seenLines },
    'Order approved',
  );
  const { blockedReason } = approval.buttonProps;
  return (
    <>
      <ErrorNotice message={approval.error} />
      <Row align="stretch">
        {!isOffline && <Button label="Reject" variant="danger" onPress={() => setOpenSheet('reject')} />}
        {order.status === 'proposed' ? (
          <Button
            fill
            label="Approve"
            {...approval.buttonProps}
            blockedReason={lines.length === 0 ? 'Add a part first' : blockedReason}
          />
        ) : (
          <Button
            fill
            label="Mark as sent"
            blockedReason={blockedReason}
            onPress={() => setOpenSheet('markSent')}
          />
        )}
      </Row>
      {openSheet === 'reject' && <RejectSheet orderId={order.id} onClose={closeSheet} />}
      {openSheet === 'markSent' && <MarkSentSheet orderId={order.id} onClose={closeSheet} />}
    </>
  );
}

/** The next step for an order that is still open. */
export function OrderActions({ order, lines }: OrderWithLines): ReactNode {
  const { actor } = useSnapshot();
  if (isAwaitingDelivery(order)) {
    return <Button label="Receive this order" onPress={() => router.push(`/receive?order=${order.id}`)} />;
  }
  // The key closes the sheet and clears the error of the previous status.
  if (actor.role === 'manager') return <ManagerActions key={order.status} order={order} lines={lines} />;
  return (
    <Text variant="detail" color="muted" align="center">
      {order.status === 'proposed'
        ? 'You can change it until a manager approves.'
        : 'Waiting for a manager to send it.'}
    </Text>
  );
}
