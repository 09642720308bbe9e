import { createLookup } from '@fti/domain/primitives/lookup';
import { formatMoney } from '@fti/domain/primitives/money';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import type { MailFailure, PurchaseOrder, PurchaseOrderStatus } from '@fti/domain/rows/purchasing';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { useFastPolling } from '@/shared/use-fast-polling';
import { Badge, UNKNOWN_STATUS_BADGE, type BadgeProps } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/tokens';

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

const getStatusBadge = createLookup<PurchaseOrderStatus, BadgeProps>(
  {
    unsent: { label: 'Not sent', tone: 'danger' },
    queued: { label: 'Sending', tone: 'accent' },
    sending: { label: 'Sending', tone: 'accent' },
    sent: { label: 'Sent', tone: 'success' },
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

export function PurchaseOrderBadge({ purchaseOrder }: { purchaseOrder: PurchaseOrder }): ReactNode {
  const failure = getMailFailure(purchaseOrder);
  return <Badge {...(failure ? getMailFailureTexts(failure) : getStatusBadge(purchaseOrder.status))} />;
}

interface PurchaseOrderRowProps {
  purchaseOrder: PurchaseOrder;
  isSelected?: boolean;
  onPress: () => void;
}

export function PurchaseOrderRow({ purchaseOrder, ...rowProps }: PurchaseOrderRowProps): ReactNode {
  const { currency } = useOrganization();
  const { supplier_name, number, created_at, total } = purchaseOrder;
  return (
    <ListRow
      {...rowProps}
      title={supplier_name}
      subtitle={joinDetails(number, formatDate(created_at))}
      trailing={<Text variant="label">{formatMoney(total, currency)}</Text>}
    >
      <PurchaseOrderBadge purchaseOrder={purchaseOrder} />
    </ListRow>
  );
}
