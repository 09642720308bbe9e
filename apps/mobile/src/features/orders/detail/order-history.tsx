import { formatDateTime } from '@fti/domain/primitives/time';
import { getSupplierOrderId, isSentToSupplier } from '@fti/domain/receipts/supplier-orders';
import type { Order } from '@fti/domain/rows/orders';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { OrderDocuments } from '@/shared/documents/order-documents';
import { Column } from '@/ui/layout';
import { DetailRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { describeEnding } from '../order-text';

export function OrderHistory({ order }: { order: Order }): ReactNode {
  const snapshot = useSnapshot();
  const facts = [
    { label: 'Started on', value: formatDateTime(order.created_at) },
    {
      label: order.source === 'external' ? 'Entered by' : 'Approved by',
      value: order.approved_by && getMemberName(snapshot, order.approved_by),
    },
    { label: 'Sent on', value: order.sent_at && formatDateTime(order.sent_at) },
    {
      label: `${describeEnding(order)} on`,
      value: order.closed_at && formatDateTime(order.closed_at),
    },
    {
      label: `${describeEnding(order)} by`,
      value: order.rejected_by && getMemberName(snapshot, order.rejected_by),
    },
    { label: 'Reason', value: order.rejection_reason },
  ];
  return (
    <Column padding="lg" gap="lg">
      {isSentToSupplier(order) && <OrderDocuments supplierOrderId={getSupplierOrderId(order)} />}
      <Section title="History">
        <RowGroup>
          {facts.map(({ label, value }) =>
            value ? <DetailRow key={label} label={label} value={value} /> : null,
          )}
        </RowGroup>
      </Section>
    </Column>
  );
}
