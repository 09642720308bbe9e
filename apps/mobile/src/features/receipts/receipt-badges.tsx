import { createLookup } from '@fti/domain/primitives/lookup';
import type { Receipt, ReceiptStatus } from '@fti/domain/rows/receipts';
import { getReceiptDeadline } from '@fti/domain/score/window';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { InvoiceStatusBadge } from '@/shared/documents/document-labels';
import { Badge, PendingBadge, UNKNOWN_STATUS_BADGE, type BadgeProps } from '@/ui/badge';

const URGENT_HOURS = 12;

const getStatusBadge = createLookup<ReceiptStatus, BadgeProps>(
  {
    uploaded: { label: 'Uploaded', tone: 'neutral' },
    parsing: { label: 'Parsing', tone: 'neutral' },
    review: { label: 'Ready for review', tone: 'accent' },
    accepted: { label: 'Accepted', tone: 'success' },
    failed: { label: 'Failed to read', tone: 'danger' },
  },
  UNKNOWN_STATUS_BADGE,
);

function DeadlineBadge({ receipt }: { receipt: Receipt }): ReactNode {
  const now = useNow();
  const deadline = getReceiptDeadline(receipt.uploaded_at);
  if (receipt.accepted_at) return receipt.accepted_at > deadline && <Badge label="Late" tone="warning" />;
  const { hours } = DateTime.fromISO(deadline).diff(DateTime.fromISO(now), 'hours');
  if (hours < 0) return <Badge label="Overdue" tone="danger" />;
  const label = hours < 1 ? 'Under 1 h left' : `${Math.floor(hours)} h left`;
  return <Badge label={label} tone={hours < URGENT_HOURS ? 'warning' : 'neutral'} />;
}

/** The receipt's status, and the time left to accept it before it costs score points. */
export function ReceiptBadges({ receipt }: { receipt: Receipt }): ReactNode {
  const isPending = useSnapshot().isPending('receipts', receipt.id);
  return (
    <>
      {receipt.invoice_status ? (
        <InvoiceStatusBadge status={receipt.invoice_status} />
      ) : (
        <Badge {...getStatusBadge(receipt.status)} />
      )}
      <DeadlineBadge receipt={receipt} />
      {receipt.flags.length > 0 && <Badge label="Possible duplicate" tone="warning" />}
      {isPending && <PendingBadge />}
    </>
  );
}
