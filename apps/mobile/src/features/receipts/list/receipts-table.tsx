import { formatMoney } from '@fti/domain/primitives/money';
import { formatDateTime } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Receipt } from '@fti/domain/rows/receipts';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { Row } from '@/ui/layout';
import { TwoLineCell } from '@/ui/two-line-cell';
import { ReceiptBadges } from '../receipt-badges';
import { describeSupplierDocument, describeVendor } from '../receipt-text';

export function ReceiptsTable({ receipts, empty }: { receipts: Receipt[]; empty: ReactElement }): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const columns: TableColumn<Receipt>[] = [
    {
      title: 'Store',
      weight: 1.8,
      getValue: describeVendor,
      render: (receipt) => (
        <TwoLineCell text={describeVendor(receipt)} detail={describeSupplierDocument(receipt)} />
      ),
    },
    { title: 'Location', getValue: (receipt) => describeLocation(snapshot, receipt.location_id) },
    { title: 'Scanned by', weight: 1.2, getValue: (receipt) => getMemberName(snapshot, receipt.member_id) },
    {
      title: 'Uploaded',
      weight: 1.2,
      getValue: (receipt) => receipt.uploaded_at,
      render: (receipt) => formatDateTime(receipt.uploaded_at),
    },
    {
      title: 'Status',
      weight: 1.8,
      getValue: (receipt) => receipt.status,
      render: (receipt) => (
        <Row fill wrap gap="xs">
          <ReceiptBadges receipt={receipt} />
        </Row>
      ),
    },
    {
      title: 'Total',
      weight: 0.8,
      isNumeric: true,
      getValue: ({ total }) => total ?? 0,
      render: ({ total }) => (total === null ? '' : formatMoney(total, currency)),
    },
  ];
  return (
    <DataTable
      label="Receipts"
      columns={columns}
      items={receipts}
      getKey={(receipt) => receipt.id}
      empty={empty}
      onPressItem={(receipt) => router.push(`/receipts/${receipt.id}`)}
    />
  );
}
