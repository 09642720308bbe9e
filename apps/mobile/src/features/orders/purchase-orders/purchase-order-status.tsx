import { isLateOrder } from '@fti/domain/orders/delivery';
import { createLookup } from '@fti/domain/primitives/lookup';
import type { MailFailure, PurchaseOrder, PurchaseOrderStatus } from '@fti/domain/rows/purchasing';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { useFastPolling } from '@/shared/use-fast-polling';
import { Badge, UNKNOWN_STATUS_BADGE, type BadgeProps } from '@/ui/badge';
import { Notice } from '@/ui/notice';
import type { Tone } from '@/ui/tokens';
import { getOrderStatusBadge } from '../order-row';
import { findUndeliveredOrders } from '../order-views';

const getMailFailureTexts = createLookup<
  MailFailure,
  { label: string; tone: Tone; title: string; message: string }
>(
  {
    unreachable: {
      label: 'Email delayed',
      tone: 'warning',
      title: 'Not sent yet: the mail server has a problem',
      message:
        'The order stays approved, and goes out by itself once that is fixed. An admin can see the cause in Settings.',
    },
    refused: {
      label: 'Email refused',
      tone: 'danger',
      title: 'Not sent: the mail server refused it',
      message:
        "The order stays approved. Check the supplier's email address, then email it again. If it is right, tell an admin.",
    },
    unconfirmed: {
      label: 'Not confirmed',
      tone: 'danger',
      title: 'There is no record that this was emailed',
      message:
        'Sending was interrupted, or the server was restored from a backup. Ask the supplier if they have it, then email it or mark it as sent.',
    },
  },
  { label: 'Not sent', tone: 'danger', title: 'Not sent', message: 'Update the app to see why.' },
);

const getStatusBadge = createLookup<Exclude<PurchaseOrderStatus, 'sent'>, BadgeProps>(
  {
    unsent: { label: 'Not sent', tone: 'danger' },
    queued: { label: 'Sending', tone: 'accent' },
    sending: { label: 'Sending', tone: 'accent' },
    cancelled: { label: 'Withdrawn' },
  },
  UNKNOWN_STATUS_BADGE,
);

function getMailFailure({ status, mail_failure }: PurchaseOrder): MailFailure | null {
  return mail_failure ?? (status === 'unsent' ? 'unconfirmed' : null);
}

/** Pulls quickly while any of `purchaseOrders` waits for the mail server. */
export function useMailPolling(purchaseOrders: readonly PurchaseOrder[]): void {
  useFastPolling(purchaseOrders.some(({ status }) => status === 'queued' || status === 'sending'));
}

export function MailFailureNotice({ purchaseOrder }: { purchaseOrder: PurchaseOrder }): ReactNode {
  const failure = getMailFailure(purchaseOrder);
  return failure && <Notice {...getMailFailureTexts(failure)} />;
}

/** Once it is sent, it has the status that its orders have together. */
export function PurchaseOrderBadges({ purchaseOrder }: { purchaseOrder: PurchaseOrder }): ReactNode {
  const openOrders = findUndeliveredOrders(useSnapshot(), purchaseOrder.id);
  const now = useNow();
  const failure = getMailFailure(purchaseOrder);
  if (failure) return <Badge {...getMailFailureTexts(failure)} />;
  if (purchaseOrder.status !== 'sent') return <Badge {...getStatusBadge(purchaseOrder.status)} />;
  if (openOrders.length === 0) return <Badge {...getOrderStatusBadge('closed')} />;
  const closedCount =
    purchaseOrder.location_count - new Set(openOrders.map((order) => order.location_id)).size;
  const isStarted = closedCount > 0 || openOrders.some(({ status }) => status === 'partially_received');
  return (
    <>
      <Badge {...getOrderStatusBadge(isStarted ? 'partially_received' : 'sent')} />
      {closedCount > 0 && (
        <Badge label={`${closedCount} of ${purchaseOrder.location_count} locations done`} />
      )}
      {openOrders.some((order) => isLateOrder(order, now)) && <Badge label="Late" tone="danger" />}
    </>
  );
}
