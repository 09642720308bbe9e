import type { Product } from '@fti/domain/rows/catalog';
import Boxes from 'lucide-react-native/icons/boxes';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { listBinViews } from '@/data/queries/bins';
import { BinRow } from '@/shared/stock/bin-row';
import { describeUnitCost } from '@/shared/stock/stock-descriptions';
import { Badge, PendingBadge } from '@/ui/badge';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider, Row } from '@/ui/layout';
import { DetailRow } from '@/ui/list-row';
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
        <RowGroup>
          {product.nicknames.length > 0 && (
            <DetailRow label="Nicknames" value={formatNicknames(product.nicknames)} />
          )}
          <DetailRow label="SKU" value={product.sku} isCode />
          <DetailRow label="Unit" value={product.unit} />
          <DetailRow label="Unit cost" value={describeUnitCost(product, currency)} />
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
      empty={
        <EmptyState
          icon={Boxes}
          title="Not stocked"
          message="A bin is created when this part is first received, transferred or found."
        />
      }
    />
  );
}
