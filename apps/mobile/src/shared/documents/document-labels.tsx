import { createLookup } from '@fti/domain/primitives/lookup';
import { capitalizeText } from '@fti/domain/primitives/text';
import { getDocumentName } from '@fti/domain/receipts/receipt';
import type { InvoiceStatus, Receipt } from '@fti/domain/rows/receipts';
import type { ReactNode } from 'react';
import { Badge, UNKNOWN_STATUS_BADGE, type BadgeProps } from '@/ui/badge';

const getStatusBadge = createLookup<InvoiceStatus, BadgeProps>(
  {
    unchecked: { label: 'To check', tone: 'accent' },
    accepted: { label: 'Accepted', tone: 'success' },
    disputed: { label: 'Disputed', tone: 'danger' },
    cancelled: { label: 'Cancelled' },
  },
  UNKNOWN_STATUS_BADGE,
);

/** For example "Invoice S1042". */
export function describeDocument({
  document_kind,
  invoice_number,
}: Pick<Receipt, 'document_kind' | 'invoice_number'>): string {
  return `${capitalizeText(getDocumentName(document_kind))}${invoice_number ? ` ${invoice_number}` : ''}`;
}

export function InvoiceStatusBadge({ status }: { status: InvoiceStatus }): ReactNode {
  return <Badge {...getStatusBadge(status)} />;
}
