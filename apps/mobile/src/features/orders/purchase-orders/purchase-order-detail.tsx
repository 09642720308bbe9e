import { isAwaitingDelivery } from '@fti/domain/orders/delivery';
import { formatPacks } from '@fti/domain/orders/packs';
import { formatMoney } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import type { PurchaseOrder, PurchaseOrderLine } from '@fti/domain/rows/purchasing';
import type { PurchaseOrderDetail as Detail, SettledQuantities } from '@fti/domain/wire/purchase-orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { getMemberName } from '@/data/queries/members';
import { OrderDocuments } from '@/shared/documents/order-documents';
import { Button } from '@/ui/button';
import { Figure } from '@/ui/figure';
import { Column, Row } from '@/ui/layout';
import { ListHeading } from '@/ui/list-heading';
import { ListRow } from '@/ui/list-row';
import { DetailFrame } from '@/ui/pane';
import { QueryState } from '@/ui/query-state';
import { Text } from '@/ui/text';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { buildDeliveryBadges } from '../order-line-row';
import { findUndeliveredOrders } from '../order-views';
import { DownloadButtons, UnsentActions } from './purchase-order-actions';
import { MailFailureNotice, PurchaseOrderBadges, useMailPolling } from './purchase-order-status';

interface PrintedLine {
  line: PurchaseOrderLine;
  delivery: SettledQuantities | undefined;
}

function PurchaseOrderSummary({
  purchaseOrder,
  lines,
}: {
  purchaseOrder: PurchaseOrder;
  lines: PrintedLine[];
}): ReactNode {
  useMailPolling([purchaseOrder]);
  const arrivedCount = lines.filter(
    ({ line, delivery }) => delivery && delivery.qty_received >= line.qty,
  ).length;
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const { status, total, line_count, location_count, created_by, sent_to, settled_at, mail_failure } =
    purchaseOrder;
  return (
    <Column padding="lg" gap="md" tabIndex={0}>
      <Row justify="space-between">
        <Column fill>
          <Row wrap gap="xs">
            <PurchaseOrderBadges purchaseOrder={purchaseOrder} />
          </Row>
        </Column>
        <Text variant="heading">{formatMoney(total, currency)}</Text>
      </Row>
      <Text variant="detail" color="muted">
        {formatCount(line_count, 'line')} for {formatCount(location_count, 'location')}, ordered by{' '}
        {getMemberName(snapshot, created_by)}.
        {status === 'sent' &&
          settled_at &&
          ` ${sent_to ? `Emailed to ${sent_to}` : 'Marked as sent'} on ${formatDateTime(settled_at)}.`}
      </Text>
      {arrivedCount > 0 && (
        <Text variant="label">
          {arrivedCount === line_count
            ? 'Everything has arrived'
            : `${arrivedCount} of ${line_count} lines arrived in full`}
        </Text>
      )}
      {status === 'sent' && <OrderDocuments supplierOrderId={purchaseOrder.id} />}
      <MailFailureNotice purchaseOrder={purchaseOrder} />
      {(status === 'unsent' || mail_failure !== null) && <UnsentActions purchaseOrder={purchaseOrder} />}
    </Column>
  );
}

function PrintedLineRow({ line, delivery }: PrintedLine): ReactNode {
  const { currency } = useOrganization();
  return (
    <ListRow
      title={line.product_name}
      subtitle={joinDetails(
        line.part_number ?? line.sku,
        line.pack_size !== null && formatPacks(line.qty, line.pack_size),
        line.unit_cost > 0 && formatMoney(line.amount, currency),
      )}
      trailing={<Figure value={formatQuantity(line.qty)} label={line.unit} />}
    >
      {delivery && buildDeliveryBadges(delivery)}
    </ListRow>
  );
}

export function PurchaseOrderDetail({ id }: { id: string }): ReactNode {
  const { currency } = useOrganization();
  const { data, error, refetch } = useServerQuery<Detail>(`/api/purchase-orders/${encodeURIComponent(id)}`);
  const snapshot = useSnapshot();
  const purchaseOrder = snapshot.getRow('purchase_orders', id) ?? data?.purchase_order;
  const items = (data?.sections ?? []).flatMap(({ location_name, subtotal, lines }) =>
    lines.map((line, index) => ({
      line,
      delivery: data?.deliveries?.[line.id],
      heading: index === 0 && joinDetails(location_name, formatMoney(subtotal, currency)),
    })),
  );
  const footer = purchaseOrder && (
    <>
      <DownloadButtons purchaseOrderId={purchaseOrder.id} />
      {findUndeliveredOrders(snapshot, id).some(isAwaitingDelivery) && (
        <Button
          label="Receive the whole order"
          onPress={() => router.push(`/receive?purchase_order=${id}`)}
        />
      )}
    </>
  );
  return (
    <DetailFrame
      isPane={useIsDesk()}
      title={purchaseOrder?.number ?? 'Purchase order'}
      subtitle={purchaseOrder?.supplier_name}
      footer={footer}
    >
      <VirtualList
        items={items}
        getKey={({ line }) => line.id}
        header={purchaseOrder && <PurchaseOrderSummary purchaseOrder={purchaseOrder} lines={items} />}
        renderItem={({ heading, ...printedLine }) => (
          <>
            {heading !== false && <ListHeading title={heading} />}
            <PrintedLineRow {...printedLine} />
          </>
        )}
        empty={<QueryState subject="the purchase order" error={error} onRetry={refetch} />}
      />
    </DetailFrame>
  );
}
