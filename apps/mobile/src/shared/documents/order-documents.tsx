import { formatMoney } from '@fti/domain/primitives/money';
import { compareTimestamps, formatDate } from '@fti/domain/primitives/time';
import { findAttachedDocuments } from '@fti/domain/receipts/supplier-orders';
import type { RowReader } from '@fti/domain/rows/row-store';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { Text } from '@/ui/text';
import { describeDocument, InvoiceStatusBadge } from './document-labels';
import { useSupplierOrderRows } from './use-supplier-order-rows';

interface OrderDocumentsProps {
  supplierOrderId: string;
}

function DocumentSection({ rows, supplierOrderId }: OrderDocumentsProps & { rows: RowReader }): ReactNode {
  const { currency } = useOrganization();
  const documents = findAttachedDocuments(rows, supplierOrderId).sort((left, right) =>
    compareTimestamps(left.uploaded_at, right.uploaded_at),
  );
  if (documents.length === 0) return null;
  return (
    <Section title="Documents">
      <RowGroup>
        {documents.map((document) => (
          <ListRow
            key={document.id}
            icon={FileText}
            title={describeDocument(document)}
            subtitle={formatDate(document.uploaded_at)}
            trailing={
              document.total === null ? undefined : (
                <Text variant="label">{formatMoney(document.total, currency)}</Text>
              )
            }
            onPress={() => router.push(`/receipts/${document.id}`)}
          >
            {document.invoice_status && <InvoiceStatusBadge status={document.invoice_status} />}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

function ManagerDocuments({ supplierOrderId }: OrderDocumentsProps): ReactNode {
  return (
    <DocumentSection rows={useSupplierOrderRows(supplierOrderId).rows} supplierOrderId={supplierOrderId} />
  );
}

/** Lists the invoices, packing slips and credit memos of an order. It is absent when there are none. */
export function OrderDocuments(props: OrderDocumentsProps): ReactNode {
  const snapshot = useSnapshot();
  return snapshot.actor.role === 'manager' ? (
    <ManagerDocuments {...props} />
  ) : (
    <DocumentSection {...props} rows={snapshot} />
  );
}
