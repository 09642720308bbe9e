import { cleanBarcode, isBarcodeLike } from '@fti/domain/codes/barcode';
import type { CodeMatch } from '@fti/domain/codes/barcode-lookup';
import { parseShelfLabel } from '@fti/domain/codes/shelf-label';
import { formatQuantity, sumQuantities } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import PackageSearch from 'lucide-react-native/icons/package-search';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useMemo, useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useProductSearch } from '@/data/hooks/use-product-search';
import { listBinViews } from '@/data/queries/bins';
import { MAX_SEARCH_RESULTS } from '@/data/queries/products';
import { AddButtonRow, SideButtonRow } from '@/ui/add-button-row';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState, LoadingState } from '@/ui/empty-state';
import { Figure } from '@/ui/figure';
import { Column } from '@/ui/layout';
import { ListHeading } from '@/ui/list-heading';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useDelayedValue } from '@/ui/use-delayed-value';
import { VirtualList } from '@/ui/virtual-list';
import { NewProductSheet } from './new-product-sheet';
import { useIncompleteCatalogText } from './use-incomplete-catalog-text';

const MAX_BIN_BADGES = 8;
const NO_MATCH_TEXT = { title: 'No part found', message: 'Try other words, scan its barcode, or add it.' };
const EMPTY_CATALOG_TEXT = { title: 'No parts yet', message: 'Scan a barcode, or add the first part.' };

interface ProductRowProps {
  product: Product;
  quantity: number;
  /** Limits the bins to one location. */
  locationId: string | undefined;
  hidesQuantities: boolean;
  outOfStock: ProductResultsProps['outOfStock'];
  isSelected: boolean;
  onPress: () => void;
}

/** For example "PEX-EL-10 · pack of 10". */
export function describeCodeMatch({ product, quantity }: CodeMatch): string {
  return joinDetails(product.sku, quantity !== 1 && `pack of ${formatQuantity(quantity)}`);
}

function ProductRow({
  product,
  quantity,
  locationId,
  hidesQuantities,
  outOfStock,
  isSelected,
  onPress,
}: ProductRowProps): ReactNode {
  const snapshot = useSnapshot();
  const binViews = useMemo(
    () => listBinViews(snapshot, { product_id: product.id, ...(locationId && { location_id: locationId }) }),
    [snapshot, product.id, locationId],
  );
  const total = sumQuantities(binViews.map(({ bin }) => bin.quantity));
  const isOutOfStock = outOfStock !== undefined && total === 0;
  const onRequest = isOutOfStock && !product.archived ? outOfStock.onRequest : undefined;
  const row = (
    <ListRow
      title={product.name}
      subtitle={describeCodeMatch({ product, quantity })}
      trailing={
        !hidesQuantities &&
        !onRequest && (
          <Figure value={formatQuantity(total)} label={product.unit} color={total === 0 ? 'muted' : 'text'} />
        )
      }
      isSelected={isSelected}
      onPress={onPress}
    >
      {isOutOfStock && <Badge label={outOfStock.label} />}
      {binViews.slice(0, MAX_BIN_BADGES).map(({ bin, location }) => (
        <Badge
          key={bin.id}
          label={`${location.name} ${bin.code}${hidesQuantities ? '' : `: ${formatQuantity(bin.quantity)}`}`}
        />
      ))}
      {binViews.length > MAX_BIN_BADGES && <Badge label={`${binViews.length - MAX_BIN_BADGES} more`} />}
    </ListRow>
  );
  if (!onRequest) return row;
  return (
    <SideButtonRow
      label={`Request ${product.name}`}
      icon={HandHelping}
      caption="Request"
      onPress={() => onRequest(product)}
    >
      {row}
    </SideButtonRow>
  );
}

export interface ProductResultsProps {
  query: string;
  /** The location whose stock ranks first. */
  locationId: string | undefined;
  /** Shows the quantities in every location instead of only in `locationId`. */
  showsAllLocations?: boolean;
  /** Leaves out the quantities on hand, for a blind count. */
  hidesQuantities?: boolean;
  selectedId?: string;
  /** `quantity` is 1 unless the query is the barcode of a pack. */
  onSelect: (product: Product, quantity: number) => void;
  /** When given, each row has a button that adds its part to a list, and shows how many the list has. */
  list?: { quantities: ReadonlyMap<string, number>; onAdd: (product: Product, quantity: number) => void };
  /** When given, a part with no stock shows `label`, and with `onRequest` also a button to request it. */
  outOfStock?: { label: string; onRequest?: (product: Product) => void };
  /** When given, a query that is an unknown barcode offers to link it. */
  onLinkBarcode?: (barcode: string) => void;
}

export function ProductResults({
  query,
  locationId,
  showsAllLocations,
  hidesQuantities = false,
  selectedId,
  onSelect,
  list,
  outOfStock,
  onLinkBarcode,
}: ProductResultsProps): ReactNode {
  const shownQuery = useDelayedValue(query.trim());
  const { items, unknownBarcode, isProvisional } = useProductSearch(shownQuery, locationId);
  const incompleteCatalogText = useIncompleteCatalogText();
  const [isCreating, setIsCreating] = useState(false);

  function selectNewProduct({ product, quantity }: CodeMatch): void {
    setIsCreating(false);
    onSelect(product, quantity);
  }

  function renderRow(product: Product, quantity: number): ReactNode {
    const row = (
      <ProductRow
        product={product}
        quantity={quantity}
        locationId={showsAllLocations ? undefined : locationId}
        hidesQuantities={hidesQuantities}
        outOfStock={outOfStock}
        isSelected={product.id === selectedId}
        onPress={() => onSelect(product, quantity)}
      />
    );
    if (!list) return row;
    return (
      <AddButtonRow
        label={`Add ${product.name} and keep searching`}
        addedQuantity={list.quantities.get(product.id) ?? 0}
        onAdd={() => list.onAdd(product, quantity)}
      >
        {row}
      </AddButtonRow>
    );
  }

  if (parseShelfLabel(shownQuery))
    return (
      <EmptyState
        icon={ScanBarcode}
        title="That is a shelf label"
        message="Scan the part, or type its name."
      />
    );

  const createButton = (
    <Button label="Create off-catalog product" variant="secondary" onPress={() => setIsCreating(true)} />
  );
  const unknownBarcodeState = unknownBarcode !== undefined && (
    <EmptyState
      icon={ScanBarcode}
      title="No part has this barcode"
      message={unknownBarcode}
      {...incompleteCatalogText}
    >
      {onLinkBarcode && (
        <Button label="Link to an existing part" onPress={() => onLinkBarcode(unknownBarcode)} />
      )}
      {createButton}
    </EmptyState>
  );
  const emptyState = unknownBarcodeState || (
    <EmptyState
      icon={PackageSearch}
      {...(shownQuery === '' ? EMPTY_CATALOG_TEXT : NO_MATCH_TEXT)}
      {...incompleteCatalogText}
    >
      {createButton}
    </EmptyState>
  );
  const footer = (
    <Column padding="lg" gap="md" align="center">
      {items.length === MAX_SEARCH_RESULTS && (
        <Text variant="detail" color="muted" align="center">
          {`These are the first ${MAX_SEARCH_RESULTS}. Type more to narrow them.`}
        </Text>
      )}
      {shownQuery !== '' && items.length > 0 && !unknownBarcodeState && createButton}
    </Column>
  );
  return (
    <>
      <VirtualList
        // A new query starts at the top, where its best matches are.
        scrollResetKey={shownQuery}
        header={(items.length > 0 && unknownBarcodeState) || undefined}
        items={items}
        getKey={({ product }) => product.id}
        renderItem={({ product, quantity = 1, heading }) => (
          <>
            {heading !== undefined && <ListHeading title={heading} />}
            {renderRow(product, quantity)}
          </>
        )}
        empty={isProvisional ? <LoadingState label="Searching the catalog" /> : emptyState}
        footer={footer}
      />
      {isCreating && (
        <NewProductSheet
          {...(isBarcodeLike(query) ? { initialBarcode: cleanBarcode(query) } : { initialName: query })}
          onCreate={selectNewProduct}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
