import { formatUnitCost } from '@fti/domain/primitives/money';
import type { Product } from '@fti/domain/rows/catalog';
import { calculateProductStock } from '@fti/domain/rows/product-stock';
import Boxes from 'lucide-react-native/icons/boxes';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { listBinViews } from '@/data/queries/bins';
import { OpenRequests } from '@/shared/requests/request-row';
import { describeNoStock } from '@/shared/requests/request-text';
import { SharedStock } from '@/shared/requests/shared-stock';
import { BinRow } from '@/shared/stock/bin-row';
import { describeUnitCost } from '@/shared/stock/stock-descriptions';
import { Badge, PendingBadge } from '@/ui/badge';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider, Row } from '@/ui/layout';
import { DetailRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';
import { ProductChangesRow } from './changes/product-changes-row';
import { formatNicknames } from './nicknames-field';
import { ProductBarcodes } from './product-barcodes';

/** A product's facts, bins and barcodes. It fills its parent. */
export function ProductDetails({ product, actions }: { product: Product; actions?: ReactNode }): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const hasStock = calculateProductStock(snapshot, product).quantity > 0;
  const isTechnician = snapshot.actor.role === 'technician';
  const header = (
    <>
      <Column padding="lg" gap="md">
        <Text variant="title" role="heading" aria-level={2}>
          {product.name}
        </Text>
        <Row wrap>
          <Badge label={product.off_catalog ? 'Off-catalog' : 'In the catalog'} />
          {product.archived && <Badge label="Archived" tone="warning" />}
          {snapshot.isPending('products', product.id) && <PendingBadge />}
        </Row>
        {actions}
        {!hasStock && <Notice tone="warning" title={describeNoStock(snapshot.actor)} />}
        {!hasStock && isTechnician && <SharedStock product={product} />}
        <OpenRequests productId={product.id} />
        <RowGroup>
          {product.nicknames.length > 0 && (
            <DetailRow label="Nicknames" value={formatNicknames(product.nicknames)} />
          )}
          <DetailRow label="SKU" value={product.sku} isCode />
          <DetailRow label="Unit" value={product.unit} />
          <DetailRow label="Unit cost" value={describeUnitCost(product, currency)} />
          {product.sell_price !== null && (
            <DetailRow label="Sell price" value={formatUnitCost(product.sell_price, currency)} />
          )}
          {snapshot.actor.role === 'manager' && <ProductChangesRow productId={product.id} />}
        </RowGroup>
        <ProductBarcodes product={product} />
        <Text variant="overline" color="muted" role="heading" aria-level={3}>
          Bins
        </Text>
      </Column>
      <Divider />
    </>
  );
  return (
    <VirtualList
      header={header}
      items={listBinViews(snapshot, { product_id: product.id })}
      getKey={({ bin }) => bin.id}
      renderItem={(view) => <BinRow view={view} titleBy="location" />}
      footer={
        hasStock && isTechnician ? (
          <Column padding="lg">
            <SharedStock isOptional product={product} />
          </Column>
        ) : undefined
      }
      empty={
        <EmptyState
          icon={Boxes}
          title="No bins yet"
          message="A bin is created when this part is first received, transferred or found."
        />
      }
    />
  );
}
