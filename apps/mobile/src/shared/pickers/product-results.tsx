import { formatQuantity, sumQuantities } from '@fti/domain/quantity';
import type { Product } from '@fti/domain/rows/catalog';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { useMemo, useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listBinViews } from '@/data/queries/bins';
import { searchProducts } from '@/data/queries/products';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Figure } from '@/ui/figure';
import { ListRow } from '@/ui/list-row';
import { VirtualList } from '@/ui/virtual-list';
import { NewProductSheet } from './new-product-sheet';

const MAX_BIN_BADGES = 8;

interface ProductRowProps {
  product: Product;
  /** Limits the bins to one location. */
  locationId: string | undefined;
  hidesQuantities: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function ProductRow({
  product,
  locationId,
  hidesQuantities,
  isSelected,
  onPress,
}: ProductRowProps): ReactNode {
  const binViews = listBinViews(useSnapshot(), {
    product_id: product.id,
    ...(locationId && { location_id: locationId }),
  });
  const total = sumQuantities(binViews.map(({ bin }) => bin.quantity));
  return (
    <ListRow
      title={product.name}
      subtitle={product.sku}
      trailing={
        !hidesQuantities && (
          <Figure value={formatQuantity(total)} label={product.unit} color={total === 0 ? 'muted' : 'text'} />
        )
      }
      isSelected={isSelected}
      onPress={onPress}
    >
      {binViews.slice(0, MAX_BIN_BADGES).map(({ bin, location }) => (
        <Badge
          key={bin.id}
          label={`${location.name} ${bin.code}${hidesQuantities ? '' : `: ${formatQuantity(bin.quantity)}`}`}
        />
      ))}
      {binViews.length > MAX_BIN_BADGES && <Badge label={`${binViews.length - MAX_BIN_BADGES} more`} />}
    </ListRow>
  );
}

interface ProductResultsProps {
  query: string;
  /** The location whose stock ranks first. */
  locationId: string | undefined;
  /** Shows the quantities in every location instead of only in `locationId`. */
  showsAllLocations?: boolean;
  /** Leaves out the quantities on hand, for a blind count. */
  hidesQuantities?: boolean;
  selectedId?: string;
  onSelect: (product: Product) => void;
}

export function ProductResults({
  query,
  locationId,
  showsAllLocations,
  hidesQuantities = false,
  selectedId,
  onSelect,
}: ProductResultsProps): ReactNode {
  const snapshot = useSnapshot();
  const products = useMemo(() => searchProducts(snapshot, query, locationId), [snapshot, query, locationId]);
  const [isCreating, setIsCreating] = useState(false);

  function selectNewProduct(product: Product): void {
    setIsCreating(false);
    onSelect(product);
  }

  return (
    <>
      <VirtualList
        items={products}
        getKey={(product) => product.id}
        renderItem={(product) => (
          <ProductRow
            product={product}
            locationId={showsAllLocations ? undefined : locationId}
            hidesQuantities={hidesQuantities}
            isSelected={product.id === selectedId}
            onPress={() => onSelect(product)}
          />
        )}
        empty={
          <EmptyState
            icon={PackageSearch}
            title="No part found"
            message="Try fewer words, scan its barcode, or add it."
          >
            <Button
              label="Create off-catalog product"
              variant="secondary"
              onPress={() => setIsCreating(true)}
            />
          </EmptyState>
        }
      />
      {isCreating && (
        <NewProductSheet
          initialName={query}
          onCreate={selectNewProduct}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
