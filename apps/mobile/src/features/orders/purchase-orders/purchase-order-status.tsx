import { formatMoney } from '@fti/domain/money';
import type { MailFailure, PurchaseOrder } from '@fti/domain/rows/purchasing';
import { joinDetails } from '@fti/domain/text';
import { formatDate } from '@fti/domain/time';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { useFastPolling } from '@/shared/use-fast-polling';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/tokens';

const MAIL_FAILURE_TEXTS: Record<MailFailure, { label: string; tone: Tone; title: string; message: string }> =
  {
    unreachable: {
      label: 'Email delayed',
      tone: 'warning',
      title: "Not sent yet: the mail server can't be reached",
      message: 'The order stays approved, and goes out by itself when the mail server is back.',
    },
    refused: {
      label: 'Email refused',
      tone: 'danger',
      title: 'Not sent: the mail server refused it',
      message: "The order stays approved. Check the supplier's email address, then email it again.",
    },
    unconfirmed: {
      label: 'Not confirmed',
      tone: 'danger',
      title: 'There is no record that this was emailed',
      message:
        'Sending was interrupted, or the server was restored from a backup. Ask the supplier if they have it, then email it or mark it as sent.',
    },
  };

function getMailFailure({ status, mail_failure }: PurchaseOrder): MailFailure | null {
  return mail_failure ?? (status === 'unsent' ? 'unconfirmed' : null);
}

/** Pulls quickly while any of `purchaseOrders` waits for the mail server. */
export function useMailPolling(purchaseOrders: readonly PurchaseOrder[]): void {
  useFastPolling(purchaseOrders.some(({ status }) => status === 'queued' || status === 'sending'));
}

export function MailFailureNotice({ purchaseOrder }: { purchaseOrder: PurchaseOrder }): ReactNode {
  const failure = getMailFailure(purchaseOrder);
  return failure && <Notice {...MAIL_FAILURE_TEXTS[failure]} />;
}

export function PurchaseOrderBadge({ purchaseOrder }: { purchaseOrder: PurchaseOrder }): ReactNode {
  const failure = getMailFailure(purchaseOrder);
  if (failure) return <Badge {...MAIL_FAILURE_TEXTS[failure]} />;
  if (purchaseOrder.status === 'sent') return <Badge label="Sent" tone="success" />;
  return purchaseOrder.status === 'cancelled' ? (
    <Badge label="Withdrawn" />
  ) : (
    <Badge label="Sending" tone="accent" />
  );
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
