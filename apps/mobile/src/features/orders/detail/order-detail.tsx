import { findProductBins } from '@fti/domain/ledger/bins';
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
import { OrderActions } from './order-actions';
import { OrderHistory } from './order-history';
import { ProposalLineSheet, type ProposalPart } from './proposal-line-sheet';

function OrderSummary({ order, lines }: OrderWithLines): ReactNode {
  return (
    <>
      <Row padding="lg" tabIndex={0}>
        <Column fill gap="xs">
          <Row wrap gap="xs">
            <OrderBadges order={order} />
          </Row>
          {order.status === 'proposed' && lines.length > 0 && (
            <Text variant="caption" color="muted">
              Tap a part to change or remove it
            </Text>
          )}
        </Column>
        <OrderTotals lines={lines} />
      </Row>
      <Divider />
    </>
  );
}

export function OrderDetail({ order, lines, isPane }: OrderWithLines & { isPane: boolean }): ReactNode {
  const snapshot = useSnapshot();
  const [editedPart, setEditedPart] = useState<ProposalPart>();
  const views = listLineViews(snapshot, lines);
  const isProposal = order.status === 'proposed';

  function editProduct(product: Product, quantity: number): void {
    const view = views.find((candidate) => candidate.product.id === product.id);
    const [bin] = findProductBins(snapshot, order.location_id, product.id);
    // The camera keeps scanning behind the sheet, and must not replace the part that is being edited.
    setEditedPart((current) => current ?? view ?? { product, bin, initialQuantity: quantity });
  }

  const footer = order.closed_at === null && (
    <>
      {isProposal && <ProductInputBar locationId={order.location_id} onProduct={editProduct} />}
      <OrderActions order={order} lines={lines} />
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
        header={<OrderSummary order={order} lines={lines} />}
        renderItem={(view) => (
          <OrderLineRow view={view} onEdit={isProposal ? () => setEditedPart(view) : undefined} />
        )}
        empty={
          <EmptyState
            icon={PackageOpen}
            title="No parts"
            message={isProposal ? 'Search or scan to add one.' : 'Every line was removed.'}
          />
        }
        footer={<OrderHistory order={order} />}
      />
      {editedPart && (
        <ProposalLineSheet
          locationId={order.location_id}
          part={editedPart}
          onClose={() => setEditedPart(undefined)}
        />
      )}
    </DetailFrame>
  );
}
