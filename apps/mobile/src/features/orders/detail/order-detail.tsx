import { findProductBins } from '@fti/domain/ledger/bins';
import { isEditableExternalOrder, isEmptiedOrder } from '@fti/domain/orders/delivery';
import { listStaleLines } from '@fti/domain/orders/stale-lines';
import type { Product } from '@fti/domain/rows/catalog';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { OrderWithLines } from '@fti/domain/wire/orders';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { ProductInputBar } from '@/shared/scanner/product-input-bar';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider, Row } from '@/ui/layout';
import { DetailFrame } from '@/ui/pane';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';
import { OrderLineRow } from '../order-line-row';
import { OrderBadges, OrderTotals } from '../order-row';
import { getOrderName } from '../order-text';
import { listLineViews } from '../order-views';
import { StaleLinesSummary } from '../stale-lines';
import { OrderActions } from './order-actions';
import { OrderHistory } from './order-history';
import { ProposalLineSheet, type ProposalPart } from './proposal-line-sheet';

function OrderSummary({ order, lines, isEditable }: OrderWithLines & { isEditable: boolean }): ReactNode {
  const staleLines = listStaleLines(useSnapshot(), lines);
  return (
    <>
      <Column padding="lg" gap="md" tabIndex={0}>
        <Row>
          <Column fill gap="xs">
            <Row wrap gap="xs">
              <OrderBadges order={order} />
            </Row>
            {isEditable && lines.length > 0 && (
              <Text variant="caption" color="muted">
                Tap a part to change or remove it
              </Text>
            )}
          </Column>
          <OrderTotals lines={lines} />
        </Row>
        {lines.length > 1 && <StaleLinesSummary staleLines={staleLines} />}
      </Column>
      <Divider />
    </>
  );
}

export function OrderDetail({ order, lines, isPane }: OrderWithLines & { isPane: boolean }): ReactNode {
  const snapshot = useSnapshot();
  const [editedPart, setEditedPart] = useState<ProposalPart>();
  const views = listLineViews(snapshot, lines);
  const editsExternalOrder = isEditableExternalOrder(order) && snapshot.actor.role === 'manager';
  const isEditable = order.status === 'proposed' || editsExternalOrder;
  const isOpen = order.closed_at === null;
  const acceptsParts = isEditable || isEmptiedOrder(order);

  function editProduct(product: Product, quantity: number): void {
    const view = views.find((candidate) => candidate.product.id === product.id);
    const [bin] = findProductBins(snapshot, order.location_id, product.id);
    // The camera keeps scanning behind the sheet, and must not replace the part that is being edited.
    setEditedPart((current) => current ?? view ?? { product, bin, initialQuantity: quantity });
  }

  const footer = (isOpen || acceptsParts) && (
    <>
      {acceptsParts && <ProductInputBar locationId={order.location_id} onProduct={editProduct} />}
      {isOpen && <OrderActions order={order} lines={lines} />}
    </>
  );
  return (
    <DetailFrame
      title={getOrderName(order)}
      subtitle={describeLocation(snapshot, order.location_id)}
      isPane={isPane}
      footer={footer}
    >
      <VirtualList
        items={views}
        getKey={(view) => view.line.id}
        header={<OrderSummary order={order} lines={lines} isEditable={isEditable} />}
        renderItem={(view) => (
          <OrderLineRow
            view={view}
            onEdit={isEditable && view.line.qty_written_off === 0 ? () => setEditedPart(view) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon={PackageOpen}
            title="No parts"
            message="Every part was removed, so nothing is ordered. Search or scan to start a new proposal."
          />
        }
        footer={<OrderHistory order={order} />}
      />
      {editedPart && (
        <ProposalLineSheet
          locationId={order.location_id}
          externalOrderId={editsExternalOrder ? order.id : undefined}
          part={editedPart}
          onClose={() => setEditedPart(undefined)}
        />
      )}
    </DetailFrame>
  );
}
