import { isAwaitingDelivery, isEditableExternalOrder } from '@fti/domain/orders/delivery';
import type { Order } from '@fti/domain/rows/orders';
import type { PurchaseOrder } from '@fti/domain/rows/purchasing';
import type { OrderWithLines } from '@fti/domain/wire/orders';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { useOnlineCommand } from '@/shared/use-online-command';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { MailFailureNotice, useMailPolling } from '../purchase-orders/purchase-order-status';
import { WarehouseOffers } from '../warehouse-offers';
import { CancelSheet, MarkSentSheet, ReferenceSheet, RejectSheet } from './order-sheets';

function ManagerActions({ order, lines }: OrderWithLines): ReactNode {
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'reject' | 'markSent'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const seenLines = lines.map((line) => ({ bin_id: line.bin_id, qty: line.qty_ordered }));
  const approval = useOnlineCommand(
    { kind: 'approve_order', order_id: order.id, lines: seenLines },
    'Order approved',
  );
  const { blockedReason } = approval.buttonProps;
  return (
    <>
      <ErrorNotice message={approval.error} />
      {order.status === 'approved' && !isOffline && (
        <>
          <WarehouseOffers lines={lines} />
          <Button
            label="Email to suppliers"
            icon={Mail}
            variant="secondary"
            onPress={() => router.push(`/orders?stage=send&only=${order.id}`)}
          />
        </>
      )}
      <Row align="stretch">
        {!isOffline && <Button label="Reject" variant="danger" onPress={() => setOpenSheet('reject')} />}
        {order.status === 'proposed' ? (
          <Button fill label="Approve" {...approval.buttonProps} />
        ) : (
          <Button
            fill
            label="Mark as sent"
            blockedReason={blockedReason}
            onPress={() => setOpenSheet('markSent')}
          />
        )}
      </Row>
      {openSheet === 'reject' && <RejectSheet order={order} onClose={closeSheet} />}
      {openSheet === 'markSent' && <MarkSentSheet order={order} onClose={closeSheet} />}
    </>
  );
}

function ExternalOrderActions({ order }: { order: Order }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'cancel' | 'reference'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <Row align="stretch">
        <Button
          fill
          label="Cancel order"
          variant="danger"
          shape="compact"
          onPress={() => setOpenSheet('cancel')}
        />
        <Button
          fill
          label="Edit number"
          variant="secondary"
          shape="compact"
          onPress={() => setOpenSheet('reference')}
        />
      </Row>
      {openSheet === 'cancel' && <CancelSheet order={order} onClose={closeSheet} />}
      {openSheet === 'reference' && <ReferenceSheet order={order} onClose={closeSheet} />}
    </>
  );
}

function PurchaseOrderLink({ purchaseOrder }: { purchaseOrder: PurchaseOrder }): ReactNode {
  useMailPolling([purchaseOrder]);
  return (
    <>
      <MailFailureNotice purchaseOrder={purchaseOrder} />
      <Button
        label={`Open ${purchaseOrder.number}`}
        variant="secondary"
        onPress={() => router.push(`/orders?purchase_order=${purchaseOrder.id}`)}
      />
    </>
  );
}

function describeWait({ status, warehouse_id, purchase_order_id }: Order): string {
  if (status === 'proposed') return 'You can change it until a manager approves.';
  if (warehouse_id) return 'Collect it at the warehouse, which confirms the handover.';
  return purchase_order_id
    ? 'Waiting for the email to the supplier to go out.'
    : 'Waiting for a manager to send it.';
}

/** The next step for an order that is still open. */
export function OrderActions({ order, lines }: OrderWithLines): ReactNode {
  const snapshot = useSnapshot();
  const isManager = snapshot.actor.role === 'manager';
  const purchaseOrder = snapshot.getRow('purchase_orders', order.purchase_order_id ?? '');
  const purchaseOrderLink = purchaseOrder && <PurchaseOrderLink purchaseOrder={purchaseOrder} />;
  if (isAwaitingDelivery(order)) {
    return (
      <>
        {purchaseOrderLink}
        {isManager && isEditableExternalOrder(order) && <ExternalOrderActions order={order} />}
        <Button label="Receive this order" onPress={() => router.push(`/receive?order=${order.id}`)} />
      </>
    );
  }
  if (purchaseOrderLink) return purchaseOrderLink;
  if (isManager && order.warehouse_id) {
    return (
      <Button
        label="Open the pick list"
        onPress={() => router.push(`/orders/pick-list?warehouse=${order.warehouse_id}`)}
      />
    );
  }
  // The key closes the sheet and clears the error of the previous status.
  if (isManager) return <ManagerActions key={order.status} order={order} lines={lines} />;
  return (
    <Text variant="detail" color="muted" align="center">
      {describeWait(order)}
    </Text>
  );
}
